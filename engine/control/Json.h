#pragma once

#include <cstddef>
#include <functional>
#include <nlohmann/json.hpp>
#include <span>
#include <string>
#include <string_view>

namespace gyrefold {

using Json = nlohmann::json;

/// Takes one message for the interface, as JSON on one line.
using MessageSink = std::function<void(std::string)>;

/// Room for the largest preset file, 10 MB, escaped inside a message.
inline constexpr std::size_t kMaxJsonBytes = std::size_t{32} << 20U;
inline constexpr int kMaxJsonDepth = 16;
inline constexpr int kMaxJsonValues = 200'000;

/// Like every reader here, throws a `std::exception` that names the fault.
Json readJson(std::string_view text, std::size_t maxBytes = kMaxJsonBytes);

/// Bytes that are not UTF-8 become U+FFFD.
std::string writeJson(const Json& json);

/// The number with the fewest digits that reads back as this float: 0.8, not 0.800000012.
Json shortestNumber(float value);

/// A whole number from `min` to `max`.
int readInteger(const Json& json, int min, int max);
const std::string& readText(const Json& json);
const Json::array_t& readArray(const Json& json);
const Json::object_t& readObject(const Json& json);

/// The index of a text among `names`.
std::size_t readChoice(const Json& json, std::span<const std::string_view> names);

}  // namespace gyrefold

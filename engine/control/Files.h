#pragma once

#include <cstddef>
#include <filesystem>
#include <optional>
#include <string>
#include <string_view>

// Each of these throws a `std::exception` that names the cause when the system refuses.
namespace gyrefold {

/// Where the desktop app and every plugin instance keep presets and settings. iOS uses its App Group instead.
std::filesystem::path userDataFolder();

std::filesystem::path pathFromUtf8(std::string_view text);
std::string utf8Of(const std::filesystem::path& path);

/// A file name that no other thread or process will choose.
std::string uniqueFileName(std::string_view extension);

/// Nothing when there is no such file. Throws `std::length_error`, without reading, past `maxBytes`.
std::optional<std::string> readFile(const std::filesystem::path& file, std::size_t maxBytes);

}  // namespace gyrefold

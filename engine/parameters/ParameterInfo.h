#pragma once

#include <cstddef>
#include <cstdint>
#include <span>
#include <string_view>

namespace gyrefold {

/// The value of a choice is its index, and that of a toggle 0 or 1.
enum class ParameterKind : std::uint8_t { range, choice, toggle };

/// A fader is linear, with silence (minus infinity) as one more stop below its minimum.
enum class Taper : std::uint8_t { linear, log, fader };

/// One row of the parameter table.
struct ParameterInfo {
  std::string_view id;
  std::string_view name;
  std::string_view unit;
  ParameterKind kind;
  Taper taper;
  float min;
  float max;
  float defaultValue;
  std::span<const std::string_view> choices;
};

}  // namespace gyrefold

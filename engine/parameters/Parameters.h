#pragma once

#include <array>
#include <cstddef>
#include <optional>
#include <string_view>

#include "parameters/ParameterTable.h"

namespace gyrefold {

inline constexpr std::size_t kParameterCount = kParameters.size();

/// One value for each parameter, in its own unit, at `indexOf(id)`.
using ParameterValues = std::array<float, kParameterCount>;

constexpr std::size_t indexOf(ParameterId id) noexcept { return static_cast<std::size_t>(id); }

constexpr const ParameterInfo& infoOf(ParameterId id) noexcept { return kParameters[indexOf(id)]; }

/// Bands count from 0 here, and from 1 in IDs and names.
constexpr ParameterId bandParameter(std::size_t band, BandField field) noexcept {
  constexpr std::size_t kGlobalCount = kParameterCount - kBandCount * kBandFieldCount;
  return static_cast<ParameterId>(kGlobalCount + band * kBandFieldCount + static_cast<std::size_t>(field));
}

inline constexpr auto kParameterIds = [] {
  std::array<ParameterId, kParameterCount> ids{};
  for (std::size_t index = 0; index < ids.size(); ++index) ids[index] = static_cast<ParameterId>(index);
  return ids;
}();

inline constexpr auto kDefaultValues = [] {
  ParameterValues values{};
  for (const ParameterId id : kParameterIds) values[indexOf(id)] = infoOf(id).defaultValue;
  return values;
}();

constexpr std::optional<ParameterId> findParameter(std::string_view text) noexcept {
  for (const ParameterId id : kParameterIds) {
    if (infoOf(id).id == text) return id;
  }
  return std::nullopt;
}

}  // namespace gyrefold

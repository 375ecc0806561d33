#pragma once

#include <bitset>
#include <cstddef>

#include "parameters/Parameters.h"

namespace gyrefold {

/// Everything that the user has set. Each value is within its range.
struct Controls {
  ParameterValues values = kDefaultValues;
  std::bitset<kBandCount> solo;

  [[nodiscard]] float value(ParameterId id) const noexcept { return values[indexOf(id)]; }

  [[nodiscard]] float value(std::size_t band, BandField field) const noexcept {
    return value(bandParameter(band, field));
  }

  /// A percentage, with 100 as 1.
  [[nodiscard]] float share(ParameterId id) const noexcept { return value(id) / 100.0F; }

  [[nodiscard]] bool isOn(ParameterId id) const noexcept { return value(id) != 0.0F; }

  [[nodiscard]] bool isHeard(std::size_t band) const noexcept { return solo.none() || solo[band]; }

  template <class Choice>
  [[nodiscard]] Choice choice(ParameterId id) const noexcept {
    return static_cast<Choice>(static_cast<int>(value(id)));
  }
};

}  // namespace gyrefold

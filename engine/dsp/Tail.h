#pragma once

#include "dsp/Controls.h"
#include "dsp/design/RoomPlan.h"

namespace gyrefold {

/// The slowest filter, which takes DC out of the amp, falls by 120 dB in this time.
inline constexpr double kFilterTailSeconds = 0.5;

/// A room falls by 120 dB in twice its decay time.
constexpr double tailSecondsWith(RoomSize size) noexcept {
  return kFilterTailSeconds + 2.0 * kRoomDecaySeconds[static_cast<std::size_t>(size)];
}

inline double tailSecondsOf(const Controls& controls) noexcept {
  if (!controls.isOn(ParameterId::roomMixPct)) return kFilterTailSeconds;
  return tailSecondsWith(controls.choice<RoomSize>(ParameterId::roomSize));
}

}  // namespace gyrefold

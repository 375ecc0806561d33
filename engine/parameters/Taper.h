#pragma once

#include <algorithm>
#include <cmath>
#include <limits>

#include "parameters/Parameters.h"

namespace gyrefold {

inline constexpr float kSilenceDb = -std::numeric_limits<float>::infinity();

/// The nearest legal value. NaN has no nearest, and becomes the default.
inline float clampValue(const ParameterInfo& info, float value) noexcept {
  if (std::isnan(value)) return info.defaultValue;
  if (info.taper == Taper::fader && value == kSilenceDb) return value;
  return std::clamp(info.kind == ParameterKind::range ? value : std::round(value), info.min, info.max);
}

/// Where a value lies along its control's travel, from 0 to 1.
inline float positionOf(const ParameterInfo& info, float value) noexcept {
  const float legal = clampValue(info, value);
  if (info.taper == Taper::log) return std::log(legal / info.min) / std::log(info.max / info.min);
  const float share = (legal - info.min) / (info.max - info.min);
  if (info.taper == Taper::linear) return share;
  return std::max(0.0F, kFaderMuteTravel + (1.0F - kFaderMuteTravel) * share);
}

inline float valueAt(const ParameterInfo& info, float position) noexcept {
  if (info.taper == Taper::log) return clampValue(info, info.min * std::pow(info.max / info.min, position));
  const float span = info.max - info.min;
  if (info.taper == Taper::linear) return clampValue(info, info.min + span * position);
  if (position < kFaderMuteTravel / 2.0F) return kSilenceDb;
  return clampValue(info, info.min + span * (position - kFaderMuteTravel) / (1.0F - kFaderMuteTravel));
}

}  // namespace gyrefold

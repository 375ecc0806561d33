#pragma once

#include <algorithm>
#include <array>

#include "parameters/Parameters.h"

namespace gyrefold {

using CrossoversHz = std::array<float, kBandCount - 1>;

/// A third of an octave: the cube root of two.
inline constexpr double kCrossoverSpacing = 1.2599210498948732;

/// Puts a whole set in range, in order and a third of an octave apart. Lower points push higher ones up.
constexpr CrossoversHz limitCrossovers(CrossoversHz crossoversHz) noexcept {
  double lowestHz = infoOf(ParameterId::crossover1Hz).min;
  double highestHz = infoOf(ParameterId::crossover3Hz).max / (kCrossoverSpacing * kCrossoverSpacing);
  for (float& hz : crossoversHz) {
    const double limitedHz = std::min(highestHz, std::max(lowestHz, static_cast<double>(hz)));
    hz = static_cast<float>(limitedHz);
    lowestHz = limitedHz * kCrossoverSpacing;
    highestHz *= kCrossoverSpacing;
  }
  return crossoversHz;
}

}  // namespace gyrefold

#pragma once

#include <array>

#include "parameters/Parameters.h"

namespace gyrefold {

struct RotorState {
  float currentHz = 0.0F;
  float phaseRad = 0.0F;  ///< From 0, facing front, up to two pi.
  float envelopeDb = 0.0F;
};

/// What the meters and rotor graphics show. Peaks are linear, of the louder channel.
struct Readings {
  float inputPeak = 0.0F;  ///< After the input gain.
  float outputPeak = 0.0F;
  std::array<float, kBandCount> bandPeaks{};
  std::array<RotorState, kBandCount> rotors{};
};

}  // namespace gyrefold

#pragma once

#include "dsp/parts/DelayBank.h"

namespace gyrefold::GYREFOLD_BUILD {

static_assert(kBandCount == 4, "A Quad holds one value for each band.");

/// What the crossover hands to the rotors.
struct Bands {
  /// A rotor's delay changes by well under half a frame each frame, so it reads under two blocks in one.
  static constexpr std::size_t kReadableFrames = 2 * kBlockFrames;

  /// The recent past of band 0 left, band 0 right, band 1 left and so on.
  DelayBank<2 * kBandCount, kReadableFrames> lines;

  /// Where each band ends, in cycles a frame.
  Quad upperEdgeCycles{};
};

}  // namespace gyrefold::GYREFOLD_BUILD

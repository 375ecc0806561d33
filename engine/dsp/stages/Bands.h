#pragma once

#include "dsp/parts/DelayBank.h"

namespace gyrefold::GYREFOLD_BUILD {

static_assert(kBandCount == 4, "A Quad holds one value for each band.");

/// What the crossover hands to the rotors.
struct Bands {
  /// The recent past of band 0 left, band 0 right, band 1 left and so on.
  DelayBank<2 * kBandCount> lines;

  /// Each band's highest level in this block so far, of the louder side.
  Quad peaks{};

  /// Where each band ends, in cycles a frame.
  Quad upperEdgeCycles{};
};

}  // namespace gyrefold::GYREFOLD_BUILD

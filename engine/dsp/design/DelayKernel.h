#pragma once

#include <array>
#include <cstddef>

namespace gyrefold {

/// Reads between two samples: a straight line, plus a correction from the pairs of samples around them.
///
/// With `offset` from -1/2 at one sample to 1/2 at the next, and `bow = offset² - 1/4`, a pair's two samples
/// are weighted by `bow × (even ± offset × odd)`. The bow is zero at a sample, so a whole delay is exact.
struct DelayKernel {
  static constexpr std::size_t kMostPairs = 6;

  /// From this many pairs on, `even` and `odd` change with the bow, which makes the taps quintic.
  static constexpr std::size_t kFewestQuinticPairs = 4;

  struct Pair {
    float even = 0.0F;
    float odd = 0.0F;
    float evenPerBow = 0.0F;
    float oddPerBow = 0.0F;
  };

  std::array<Pair, kMostPairs> pairs;  ///< The innermost first.
};

/// The best kernel for a band under a Linkwitz-Riley split, whose frequency is in cycles a frame.
DelayKernel designDelayKernel(std::size_t pairCount, double splitCycles);

}  // namespace gyrefold

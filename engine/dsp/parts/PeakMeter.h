#pragma once

#include "dsp/parts/Simd.h"

namespace gyrefold::GYREFOLD_BUILD {

/// The highest level since it was last read.
class PeakMeter {
 public:
  void note(Floats levels) noexcept { store(peaks_.data(), max(load(peaks_.data()), levels)); }

  float take() noexcept {
    const float peak = largestLane(load(peaks_.data()));
    store(peaks_.data(), Floats{});
    return peak;
  }

 private:
  alignas(sizeof(Floats)) std::array<float, kLanes> peaks_{};
};

}  // namespace gyrefold::GYREFOLD_BUILD

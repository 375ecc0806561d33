#pragma once

#include "dsp/parts/Maths.h"

namespace gyrefold::GYREFOLD_BUILD {

/// First-order all-pass sections in series, for four signals.
template <std::size_t kSectionCount>
class AllPassChain {
 public:
  using Coefficients = std::array<Quad, kSectionCount>;

  /// As if the input had always been at this level.
  void settleAt(Quad level) noexcept { previous_.fill(level); }

  Quad process(Quad signal, const Coefficients& coefficients) noexcept {
    GYREFOLD_UNROLL
    for (std::size_t section = 0; section < kSectionCount; ++section) {
      // The section's own last output comes in last, so that the next frame waits for one operation only.
      const Quad forward = previous_[section] + coefficients[section] * signal;
      previous_[section] = signal;
      signal = forward - coefficients[section] * previous_[section + 1];
    }
    previous_[kSectionCount] = signal;
    return signal;
  }

  void flush() noexcept {
    for (Quad& value : previous_) value = flushTiny(value);
  }

 private:
  /// The last input, then each section's last output.
  std::array<Quad, kSectionCount + 1> previous_{};
};

}  // namespace gyrefold::GYREFOLD_BUILD

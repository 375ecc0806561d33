#pragma once

#include "dsp/parts/Block.h"
#include "dsp/parts/Maths.h"

namespace gyrefold::GYREFOLD_BUILD {

/// Subtracts a signal's slow average. Three poles, unlike the usual one, leave the phase of the bass alone,
/// which Clean's residual needs in order to cancel against the linear path.
class DcRemover {
 public:
  void prepare(double sampleRateHz) noexcept {
    kept_ = static_cast<float>(std::exp(-2.0 * std::numbers::pi * kCornerHz / sampleRateHz));
  }

  void reset() noexcept {
    averages_ = {};
    isRunning_ = false;
  }

  /// It stops once it has had no signal for a block, and adds less than -140 dBFS of its own.
  void beginBlock() noexcept {
    if (!isRunning_) return;
    Quad largest{};
    for (Quad& average : averages_) {
      average = flushTiny(average);
      largest = max(largest, abs(average));
    }
    if (!hadSignal_ && largest[0] + largest[1] < 1e-7F) reset();
    hadSignal_ = false;
  }

  void process(Interleaved& frames, bool hasSignal, Span span) noexcept {
    if (hasSignal) isRunning_ = hadSignal_ = true;
    if (!isRunning_) return;

    auto averages = averages_;
    const float kept = kept_;
    for (std::size_t frame = 0; frame < span.count; ++frame) {
      const Quad input = loadFrame(&frames[2 * frame]);
      Quad slow = input;
      GYREFOLD_UNROLL
      for (Quad& average : averages) slow = average = kept * average + (1.0F - kept) * slow;
      storeFrame(&frames[2 * frame], input - slow);
    }
    averages_ = averages;
  }

 private:
  /// Settles in a fifth of a second, and changes 40 Hz by under 0.05 dB.
  static constexpr double kCornerHz = 7.0;

  std::array<Quad, 3> averages_{};
  float kept_ = 0.0F;
  bool hadSignal_ = false;
  bool isRunning_ = false;
};

}  // namespace gyrefold::GYREFOLD_BUILD

#pragma once

#include "dsp/parts/DelayBank.h"
#include "dsp/parts/Glide.h"
#include "dsp/parts/Maths.h"
#include "dsp/parts/PeakMeter.h"

namespace gyrefold::GYREFOLD_BUILD {

/// Makes the host's samples safe, keeps them for the bypass, and applies the input gain.
class Input {
 public:
  void prepare(std::size_t latencyFrames) {
    latencyFrames_ = latencyFrames;
    untouched_.prepare(latencyFrames);
  }

  void reset() noexcept {
    untouched_.reset();
    meter_.take();
    hasSound_ = false;
  }

  void aim(const Controls& controls, int blocks) noexcept {
    gain_.aim(gainOf(controls.value(ParameterId::inputDb)), blocks);
  }

  void beginBlock() noexcept {
    gain_.advance();
    untouched_.beginBlock();
  }

  void process(const float* left, const float* right, Stereo& audio, Span span) noexcept {
    const Floats peaks = max(processSide(left, untouched_.write(0, span), audio.left.data(), span),
                             processSide(right, untouched_.write(1, span), audio.right.data(), span));
    untouched_.commit(span);
    meter_.note(peaks);
    hasSound_ = lanesWhere(peaks > 0.0F) != 0;
  }

  /// Whether the last span held anything but silence.
  [[nodiscard]] bool hasSound() const noexcept { return hasSound_; }

  /// One side before the gain, delayed by the latency.
  [[nodiscard]] const float* untouched(std::size_t side, Span span) const noexcept {
    return untouched_.read(side, span, latencyFrames_);
  }

  float takePeak() noexcept { return meter_.take(); }

 private:
  /// +24 dBFS.
  static constexpr float kLimit = 15.848932F;

  static Floats sanitiseSamples(Floats samples) noexcept {
    const Floats limited = clamp(samples, broadcast(-kLimit), broadcast(kLimit));
    return abs(samples) <= std::numeric_limits<float>::max() ? limited : Floats{};
  }

  Floats processSide(const float* source, float* untouched, float* output, Span span) const noexcept {
    const Ramp gain = gain_.ramp();
    Floats peaks{};
    for (const auto [index, time] : Vectors(span)) {
      Floats safe = loadAtMost(source + index, span.count - index);
      if (lanesWhere(abs(safe) <= kLimit) != kAllLanes) [[unlikely]]
        safe = sanitiseSamples(safe);
      const Floats gained = flushTiny(safe) * gain.at(time);
      store(untouched + index, safe);
      store(output + index, gained);
      peaks = max(peaks, abs(gained));
    }
    return peaks;
  }

  PeakMeter meter_;
  DelayBank<2> untouched_;
  std::size_t latencyFrames_ = 0;
  Glide gain_;
  bool hasSound_ = false;
};

}  // namespace gyrefold::GYREFOLD_BUILD

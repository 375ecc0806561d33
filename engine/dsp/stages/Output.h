#pragma once

#include "dsp/stages/Input.h"

namespace gyrefold::GYREFOLD_BUILD {

/// Applies the output gain, fades to the untouched input for the bypass, and hands the result to the host.
class Output {
 public:
  void reset() noexcept { meter_.take(); }

  void aim(const Controls& controls, int blocks) noexcept {
    const bool isBypassed = controls.isOn(ParameterId::bypass);
    effectGain_.aim(isBypassed ? 0.0F : gainOf(controls.value(ParameterId::outputDb)), blocks);
    bypassGain_.aim(isBypassed ? 1.0F : 0.0F, blocks);
  }

  void beginBlock() noexcept {
    effectGain_.advance();
    bypassGain_.advance();
  }

  /// A mono output has no right side.
  void process(const Stereo& audio, const Input& input, float* left, float* right, Span span) noexcept {
    processSide(audio.left.data(), input.untouched(0, span), left, span);
    if (right != nullptr) processSide(audio.right.data(), input.untouched(1, span), right, span);
  }

  float takePeak() noexcept { return meter_.take(); }

 private:
  void processSide(const float* effect, const float* untouched, float* output, Span span) noexcept {
    const Ramp effectGain = effectGain_.ramp();
    const Ramp bypassGain = bypassGain_.ramp();
    const bool hasBypass = !bypassGain.staysAt(0.0F);
    Floats peaks{};
    Floats latest{};
    for (const auto [index, time] : Vectors(span)) {
      Floats samples = effectGain.at(time) * load(effect + index);
      if (hasBypass) samples += bypassGain.at(time) * load(untouched + index);
      storeAtMost(output + index, samples, span.count - index);
      peaks = max(peaks, latest);
      latest = abs(samples);
    }
    meter_.note(max(peaks, withoutSpareLanes(latest, span)));
  }

  PeakMeter meter_;
  Glide effectGain_;
  Glide bypassGain_;
};

}  // namespace gyrefold::GYREFOLD_BUILD

#pragma once

#include "dsp/parts/Glide.h"

namespace gyrefold::GYREFOLD_BUILD {

/// Scales the difference between the sides.
class Width {
 public:
  void aim(const Controls& controls, int blocks) noexcept {
    width_.aim(controls.share(ParameterId::widthPct), blocks);
  }

  void beginBlock() noexcept { width_.advance(); }

  void process(Stereo& audio, Span span) const noexcept {
    const Ramp width = width_.ramp();
    if (width.staysAt(1.0F)) return;
    for (const auto [index, time] : Vectors(span)) {
      const Floats left = load(&audio.left[index]);
      const Floats right = load(&audio.right[index]);
      const Floats mid = 0.5F * (left + right);
      const Floats side = 0.5F * (left - right) * width.at(time);
      store(&audio.left[index], mid + side);
      store(&audio.right[index], mid - side);
    }
  }

 private:
  Glide width_;
};

}  // namespace gyrefold::GYREFOLD_BUILD

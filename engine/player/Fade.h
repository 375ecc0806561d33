#pragma once

#include <algorithm>
#include <cstddef>
#include <span>

namespace gyrefold {

/// A gain that takes 20 ms from 0 to 1, so that nothing starts or stops with a click.
class Fade {
 public:
  /// Starts from silence.
  void prepare(double sampleRateHz) noexcept {
    constexpr double kFadeSeconds = 0.02;
    lengthFrames_ = static_cast<std::size_t>(sampleRateHz * kFadeSeconds);
    gain_ = 0.0F;
  }

  [[nodiscard]] std::size_t lengthFrames() const noexcept { return lengthFrames_; }
  [[nodiscard]] bool isSilent() const noexcept { return gain_ == 0.0F; }

  /// Scales both sides while the gain moves toward 1 or 0.
  void apply(bool isOpen, std::span<float> left, std::span<float> right) noexcept {
    if (isOpen && gain_ == 1.0F) return;
    const float step = (isOpen ? 1.0F : -1.0F) / static_cast<float>(lengthFrames_);
    for (std::size_t frame = 0; frame < left.size(); ++frame) {
      gain_ = std::clamp(gain_ + step, 0.0F, 1.0F);
      left[frame] *= gain_;
      right[frame] *= gain_;
    }
  }

 private:
  std::size_t lengthFrames_ = 1;
  float gain_ = 0.0F;
};

}  // namespace gyrefold

#pragma once

#include <cstddef>
#include <cstdint>
#include <span>
#include <vector>

#include "player/files/Recording.h"

namespace gyrefold {

/// Reads a recording at another sample rate, through a windowed sinc.
/// JUCE's interpolators will not do, since they alias whenever the rate goes down.
class Resampler {
 public:
  Resampler(Recording& recording, std::uint32_t sampleRateHz);

  [[nodiscard]] std::uint32_t sampleRateHz() const noexcept { return toHz_; }
  void read(std::span<float> left, std::span<float> right);

 private:
  void readAhead(std::size_t outputFrames);
  void blendKernel(double fraction);

  Recording& recording_;
  std::uint32_t fromHz_;
  std::uint32_t toHz_;
  std::vector<float> kernels_;
  std::vector<float> kernel_;
  std::vector<float> sourceLeft_;
  std::vector<float> sourceRight_;

  /// In source frames times `toHz_`: whole numbers, so that the pitch never drifts.
  std::uint64_t position_ = 0;
};

}  // namespace gyrefold

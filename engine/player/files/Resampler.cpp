#include "player/files/Resampler.h"

#include <algorithm>
#include <array>
#include <cmath>
#include <numbers>
#include <numeric>

namespace gyrefold {
namespace {

// Together these keep 44.1 kHz flat to 19 kHz, and images and aliases 100 dB down.
constexpr double kTapsAtLowerRate = 96.0;
constexpr double kCutoffShareOfNyquist = 0.93;
constexpr std::size_t kKernelsPerFrame = 512;

constexpr std::size_t kLaneCount = 8;

/// `place` runs from -1 to 1.
double blackmanHarris(double place) {
  const double angle = std::numbers::pi * place;
  return 0.35875 + 0.48829 * std::cos(angle) + 0.14128 * std::cos(2.0 * angle) +
         0.01168 * std::cos(3.0 * angle);
}

double sinc(double place) {
  const double angle = std::numbers::pi * place;
  return angle == 0.0 ? 1.0 : std::sin(angle) / angle;
}

/// One row of taps for each step from one source frame to the next, both ends included.
std::vector<float> designKernels(std::size_t tapCount, double cutoff) {
  const double halfLength = static_cast<double>(tapCount) / 2.0;
  std::vector<float> kernels;
  for (std::size_t step = 0; step <= kKernelsPerFrame; ++step) {
    for (std::size_t tap = 1; tap <= tapCount; ++tap) {
      const double distance =
          static_cast<double>(tap) - halfLength - static_cast<double>(step) / kKernelsPerFrame;
      kernels.push_back(
          static_cast<float>(cutoff * sinc(cutoff * distance) * blackmanHarris(distance / halfLength)));
    }
  }
  return kernels;
}

/// Keeps a sum for each lane, which lets the compiler use vectors.
float convolve(std::span<const float> kernel, const float* samples) {
  std::array<float, kLaneCount> sums{};
  for (std::size_t tap = 0; tap < kernel.size(); tap += kLaneCount) {
    for (std::size_t lane = 0; lane < kLaneCount; ++lane)
      sums[lane] += kernel[tap + lane] * samples[tap + lane];
  }
  return std::accumulate(sums.begin(), sums.end(), 0.0F);
}

}  // namespace

Resampler::Resampler(Recording& recording, std::uint32_t sampleRateHz)
    : recording_(recording), fromHz_(recording.sampleRateHz()), toHz_(sampleRateHz) {
  if (fromHz_ == toHz_) return;
  const double bandwidth = std::min(1.0, static_cast<double>(toHz_) / fromHz_);
  const auto tapCount =
      kLaneCount * static_cast<std::size_t>(std::ceil(kTapsAtLowerRate / bandwidth / kLaneCount));
  kernels_ = designKernels(tapCount, kCutoffShareOfNyquist * bandwidth);
  kernel_.resize(tapCount);

  // Silence before the start puts the recording's first frame under the kernel's centre.
  sourceLeft_.resize(tapCount / 2 - 1);
  sourceRight_.resize(tapCount / 2 - 1);
}

void Resampler::read(std::span<float> left, std::span<float> right) {
  if (fromHz_ == toHz_) return recording_.read(left, right);

  readAhead(left.size());
  for (std::size_t frame = 0; frame < left.size(); ++frame) {
    const auto sourceFrame = static_cast<std::size_t>(position_ / toHz_);
    blendKernel(static_cast<double>(position_ % toHz_) / toHz_);
    left[frame] = convolve(kernel_, &sourceLeft_[sourceFrame]);
    right[frame] = convolve(kernel_, &sourceRight_[sourceFrame]);
    position_ += fromHz_;
  }
}

void Resampler::readAhead(std::size_t outputFrames) {
  const auto usedFrames = static_cast<std::ptrdiff_t>(position_ / toHz_);
  position_ %= toHz_;
  const std::size_t keptFrames = sourceLeft_.size() - static_cast<std::size_t>(usedFrames);
  const auto lastFrame =
      static_cast<std::size_t>((position_ + std::uint64_t{fromHz_} * outputFrames) / toHz_);
  for (std::vector<float>* source : {&sourceLeft_, &sourceRight_}) {
    source->erase(source->begin(), source->begin() + usedFrames);
    source->resize(lastFrame + kernel_.size());
  }
  recording_.read(std::span(sourceLeft_).subspan(keptFrames), std::span(sourceRight_).subspan(keptFrames));
}

void Resampler::blendKernel(double fraction) {
  const double step = fraction * kKernelsPerFrame;
  const auto row = static_cast<std::size_t>(step);
  const auto share = static_cast<float>(step - static_cast<double>(row));
  const float* const before = &kernels_[row * kernel_.size()];
  const float* const after = before + kernel_.size();
  for (std::size_t tap = 0; tap < kernel_.size(); ++tap) {
    kernel_[tap] = before[tap] + share * (after[tap] - before[tap]);
  }
}

}  // namespace gyrefold

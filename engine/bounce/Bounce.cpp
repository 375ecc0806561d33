#include "bounce/Bounce.h"

#include <algorithm>
#include <cmath>

#include "bounce/WavFormat.h"

namespace gyrefold {
namespace {

constexpr std::size_t kChunkFrames = 32768;

// -0.1 dBFS, because meters count a sample at full scale as clipped.
constexpr float kLoweredPeak = 0.98855F;

void silence(std::span<float> samples) { std::fill(samples.begin(), samples.end(), 0.0F); }

}  // namespace

Bounce::Bounce(const ParameterValues& patch, std::uint32_t sampleRateHz, std::uint64_t sourceFrames)
    : sampleRateHz_(sampleRateHz), sourceFrames_(sourceFrames), left_(kChunkFrames), right_(kChunkFrames) {
  engine_.prepare(sampleRateHz);
  engine_.setParameters(patch);
  engine_.setParameter(ParameterId::bypass, 0.0F);  // Bypass is no part of a patch.
  fileFrames_ = sourceFrames + static_cast<std::uint64_t>(std::ceil(engine_.tailSeconds() * sampleRateHz));
  passFrames_ = engine_.latencyFrames() + fileFrames_;
}

bool Bounce::isTooLong() const noexcept { return fileFrames_ > wav::kMaxFrames; }

bool Bounce::isDone() const noexcept { return isTooLong() || position_ == passFrames_; }

float Bounce::gainDb() const noexcept { return 20.0F * std::log10(gain_); }

Bounce::Input Bounce::nextInput() noexcept {
  const std::size_t frameCount = framesUntil(sourceFrames_);
  return {position_, std::span(left_).first(frameCount), std::span(right_).first(frameCount)};
}

Bounce::Output Bounce::render() {
  const std::size_t frameCount = framesUntil(passFrames_);
  const auto left = std::span(left_).first(frameCount);
  const auto right = std::span(right_).first(frameCount);
  silence(left.subspan(framesUntil(sourceFrames_)));
  silence(right.subspan(framesUntil(sourceFrames_)));
  engine_.process(left.data(), right.data(), left.data(), right.data(), frameCount);
  peak_ = std::max(peak_, engine_.takeReadings().outputPeak);

  // Most exports take one pass. From a clip on, the rest of that pass only looks for the highest peak.
  const std::size_t earlyFrames = framesUntil(engine_.latencyFrames());
  const bool startsFile = position_ == 0;
  bytes_.clear();
  if (startsFile) wav::appendHeader(bytes_, sampleRateHz_, static_cast<std::uint32_t>(fileFrames_));
  if (!clips()) wav::appendFrames(bytes_, left.subspan(earlyFrames), right.subspan(earlyFrames), gain_);

  advance(frameCount);
  return {startsFile, bytes_};
}

std::size_t Bounce::framesUntil(std::uint64_t frame) const noexcept {
  return static_cast<std::size_t>(std::clamp(frame, position_, position_ + kChunkFrames) - position_);
}

void Bounce::advance(std::size_t frameCount) noexcept {
  position_ += frameCount;
  const auto framesLeft = static_cast<double>((clips() ? 2 : 1) * passFrames_ - position_);
  progress_ = 1.0 - (1.0 - progress_) * framesLeft / (framesLeft + static_cast<double>(frameCount));

  if (position_ == passFrames_ && clips()) {
    gain_ = kLoweredPeak / peak_;
    position_ = 0;
    engine_.reset();
  }
}

}  // namespace gyrefold

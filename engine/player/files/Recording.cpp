#include "player/files/Recording.h"

#include <algorithm>
#include <cmath>
#include <utility>

namespace gyrefold {
namespace {

constexpr std::size_t kChunkFrames = 4096;
constexpr double kLowestRateHz = 4000.0;
constexpr double kHighestRateHz = 768000.0;

// +18 dBFS. Lossy codecs and float mixes overshoot by a few decibels, and garbage by dozens.
constexpr float kLoudestSample = 8.0F;

bool holdsGarbage(std::span<const float> samples) {
  // Counts, so that it vectorises, and asks this way round so that NaN fails.
  int soundCount = 0;
  for (const float sample : samples) soundCount += static_cast<int>(std::abs(sample) <= kLoudestSample);
  return std::cmp_not_equal(soundCount, samples.size());
}

}  // namespace

Recording::Recording(std::unique_ptr<Decoder> decoder)
    : decoder_(std::move(decoder)), format_(decoder_->format()) {
  const bool hasRate = format_.sampleRateHz >= kLowestRateHz && format_.sampleRateHz <= kHighestRateHz;
  const bool hasChannels = format_.channelCount >= 1 && format_.channelCount <= kMostChannels;
  if (!hasRate || !hasChannels || format_.frameCount == 0)
    throw std::runtime_error("The file holds no audio.");
  if (durationSeconds() > kMaxSeconds) throw RecordingTooLong();

  mix_ = stereoMixOf(format_.channelCount, format_.channelOrder);
  samples_.resize(format_.channelCount * kChunkFrames);
  for (std::size_t channel = 0; channel < format_.channelCount; ++channel) {
    channels_.push_back(&samples_[channel * kChunkFrames]);
  }
}

std::uint32_t Recording::sampleRateHz() const noexcept {
  return static_cast<std::uint32_t>(std::lround(format_.sampleRateHz));
}

double Recording::durationSeconds() const noexcept {
  return static_cast<double>(format_.frameCount) / format_.sampleRateHz;
}

void Recording::read(std::span<float> left, std::span<float> right) {
  for (std::size_t done = 0; done < left.size();) {
    if (position_ == format_.frameCount) {
      decoder_->rewind();
      position_ = 0;
    }
    const auto frameCount = static_cast<std::size_t>(
        std::min<std::uint64_t>({left.size() - done, kChunkFrames, format_.frameCount - position_}));
    readChunk(left.subspan(done, frameCount), right.subspan(done, frameCount));
    position_ += frameCount;
    done += frameCount;
  }
}

void Recording::trimToDecodedLength() {
  format_ = decoder_->format();
  if (format_.frameCount == 0) throw std::runtime_error("The file decodes to 0 frames.");
  position_ = format_.frameCount;
}

void Recording::readChunk(std::span<float> left, std::span<float> right) {
  decoder_->read(channels_, left.size());
  std::fill(left.begin(), left.end(), 0.0F);
  std::fill(right.begin(), right.end(), 0.0F);
  for (std::size_t channel = 0; channel < channels_.size(); ++channel) {
    const std::span samples(channels_[channel], left.size());
    if (holdsGarbage(samples)) throw std::runtime_error("The file is damaged.");
    const Placement placement = mix_[channel];
    for (std::size_t frame = 0; frame < samples.size(); ++frame) {
      left[frame] += placement.left * samples[frame];
      right[frame] += placement.right * samples[frame];
    }
  }
}

}  // namespace gyrefold

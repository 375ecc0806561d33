#pragma once

#include <stdexcept>
#include <vector>

#include "player/files/Decoder.h"
#include "player/files/StereoMix.h"

namespace gyrefold {

class RecordingTooLong : public std::runtime_error {
 public:
  RecordingTooLong() : std::runtime_error("The recording is too long.") {}
};

/// An audio file as an endless stereo loop, from which no garbage can come.
class Recording {
 public:
  static constexpr double kMaxSeconds = 4 * 60 * 60;

  /// Throws `RecordingTooLong`, or another error if the format makes no sense.
  explicit Recording(std::unique_ptr<Decoder> decoder);

  [[nodiscard]] std::uint32_t sampleRateHz() const noexcept;
  [[nodiscard]] std::uint64_t frameCount() const noexcept { return format_.frameCount; }
  [[nodiscard]] double durationSeconds() const noexcept;

  /// The first frame follows the last. Throws where the file is damaged.
  void read(std::span<float> left, std::span<float> right);

  /// Rewinds after a full pass and adopts the decoded length, so that the loop has no padding.
  void trimToDecodedLength();

 private:
  void readChunk(std::span<float> left, std::span<float> right);

  std::unique_ptr<Decoder> decoder_;
  AudioFormat format_;
  std::vector<Placement> mix_;
  std::vector<float> samples_;
  std::vector<float*> channels_;
  std::uint64_t position_ = 0;
};

}  // namespace gyrefold

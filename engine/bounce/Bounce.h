#pragma once

#include <cstddef>
#include <cstdint>
#include <span>
#include <vector>

#include "dsp/Engine.h"

namespace gyrefold {

/// Turns a recording into a 24-bit stereo WAV file of it through a patch: aligned with the original,
/// followed by its tail, and brought down if it would clip. The shell only reads frames and writes bytes:
///
///     while (!bounce.isDone()) {
///       read(bounce.nextInput());
///       write(bounce.render());
///     }
class Bounce {
 public:
  /// The frames to fill in. Both sides are empty during the tail. A mono recording goes on both.
  struct Input {
    std::uint64_t firstFrame;
    std::span<float> left;
    std::span<float> right;
  };

  /// The bytes to append, valid until the next `render`.
  struct Output {
    bool startsFile;  ///< Discard all earlier bytes: an export that clipped begins again, quieter.
    std::span<const std::uint8_t> bytes;
  };

  Bounce(const ParameterValues& patch, std::uint32_t sampleRateHz, std::uint64_t sourceFrames);

  /// Ask first. Past the 4 GB that a WAV file can hold, a bounce is done before it starts.
  [[nodiscard]] bool isTooLong() const noexcept;
  [[nodiscard]] bool isDone() const noexcept;

  Input nextInput() noexcept;
  Output render();

  /// Rises from 0 to 1, and never falls.
  [[nodiscard]] double progress() const noexcept { return progress_; }

  /// Once done: 0, or below 0 when the file was brought down.
  [[nodiscard]] float gainDb() const noexcept;

 private:
  [[nodiscard]] std::size_t framesUntil(std::uint64_t frame) const noexcept;
  [[nodiscard]] bool clips() const noexcept { return peak_ * gain_ > 1.0F; }
  void advance(std::size_t frameCount) noexcept;

  Engine engine_;
  std::uint32_t sampleRateHz_;
  std::uint64_t sourceFrames_;
  std::uint64_t fileFrames_ = 0;
  std::uint64_t passFrames_ = 0;
  std::uint64_t position_ = 0;
  float peak_ = 0.0F;
  float gain_ = 1.0F;
  double progress_ = 0.0;
  std::vector<float> left_;
  std::vector<float> right_;
  std::vector<std::uint8_t> bytes_;
};

}  // namespace gyrefold

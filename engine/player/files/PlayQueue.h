#pragma once

#include <atomic>
#include <cstdint>
#include <span>
#include <vector>

#include "player/Fade.h"

namespace gyrefold {

/// Carries a file's frames from the thread that reads it to the audio thread, which never waits.
/// The sound fades out before the frames run dry or the file changes, and fades in after.
class PlayQueue {
 public:
  // For the thread that reads the file.

  [[nodiscard]] bool hasRoomFor(std::size_t frameCount) const noexcept;
  void push(std::span<const float> left, std::span<const float> right) noexcept;

  /// Makes way for another file.
  void dropQueued() noexcept { droppedUntil_ = pushed_.load(); }

  // For the audio thread.

  void prepare(double sampleRateHz) noexcept { fade_.prepare(sampleRateHz); }
  void pull(std::span<float> left, std::span<float> right) noexcept;

 private:
  struct Frame {
    float left;
    float right;
  };

  /// 1.4 s at 48 kHz. A file fills only half the queue, so that the next can be read while it fades.
  static constexpr std::size_t kLeadFrames = 65536;
  static constexpr std::size_t kCapacity = 2 * kLeadFrames;

  std::vector<Frame> frames_ = std::vector<Frame>(kCapacity);
  std::atomic<std::uint64_t> pushed_{0};
  std::atomic<std::uint64_t> pulled_{0};
  std::atomic<std::uint64_t> droppedUntil_{0};
  Fade fade_;
};

}  // namespace gyrefold

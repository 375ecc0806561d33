#pragma once

#include <array>
#include <atomic>
#include <cstdint>

#include "control/SharedEngine.h"
#include "player/AudioDevices.h"
#include "player/LiveInput.h"
#include "player/MidiQueue.h"
#include "player/files/PlayQueue.h"

namespace gyrefold {

/// All that the device's callback does: input or file, then the effect, then a fade to the outputs.
class AudioPath final : public AudioDevices::Callback {
 public:
  AudioPath(SharedEngine& engine, PlayQueue& file, MidiQueue& midi);

  void prepare(double sampleRateHz) override;

  /// The source is the input if the device has any open, and otherwise the file.
  void process(std::span<const float* const> inputs, std::span<float* const> outputs,
               std::size_t frameCount) noexcept override;

  void routeLost() noexcept override { routeLost_ = true; }

  // For any thread.

  void setInputChannels(InputChannels channels) noexcept { input_.choose(channels); }

  /// Fades. The effect runs and the meters move either way.
  void setAudible(bool audible) noexcept { audible_ = audible; }

  /// Silences the very next block, and all others until each hold has been released.
  void hold() noexcept { ++holdCount_; }
  void release() noexcept { --holdCount_; }

  /// A lost route keeps the path silent until it is forgotten.
  [[nodiscard]] bool hasLostRoute() const noexcept { return routeLost_; }
  void forgetLostRoute() noexcept { routeLost_ = false; }

  /// Whether the device has asked for audio since the last call.
  bool takeSignOfLife() noexcept { return alive_.exchange(false); }

  [[nodiscard]] std::uint32_t sampleRateHz() const noexcept { return sampleRateHz_; }
  [[nodiscard]] std::size_t latencyFrames() const noexcept { return latencyFrames_; }
  [[nodiscard]] bool isSilentFor(std::size_t frameCount) const noexcept {
    return isMuted() || silentFrames_ > frameCount;
  }

 private:
  static constexpr std::size_t kChunkFrames = 512;

  [[nodiscard]] bool isMuted() const noexcept { return holdCount_ > 0 || routeLost_; }
  void processChunk(std::span<const float* const> inputs, std::span<float* const> outputs,
                    std::size_t firstFrame, std::size_t frameCount) noexcept;

  SharedEngine& engine_;
  PlayQueue& file_;
  MidiQueue& midi_;
  LiveInput input_;
  Fade fade_;
  std::array<float, kChunkFrames> left_{};
  std::array<float, kChunkFrames> right_{};

  std::atomic<bool> audible_{false};
  std::atomic<int> holdCount_{0};
  std::atomic<bool> routeLost_{false};
  std::atomic<bool> alive_{false};
  std::atomic<std::uint32_t> sampleRateHz_{0};
  std::atomic<std::size_t> latencyFrames_{0};
  std::atomic<std::size_t> silentFrames_{0};
};

}  // namespace gyrefold

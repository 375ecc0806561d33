#pragma once

#include <algorithm>
#include <atomic>
#include <bitset>
#include <cstdint>
#include <mutex>
#include <optional>
#include <span>

#include "control/Mailbox.h"
#include "control/SharedParameters.h"
#include "dsp/Engine.h"
#include "midi/MidiMapper.h"

namespace gyrefold {

/// The arguments of `Engine::process`.
struct AudioBlock {
  const float* inputLeft;
  const float* inputRight;
  float* outputLeft;
  float* outputRight;
  std::size_t frameCount;
};

/// The engine and the MIDI mapper on the audio thread, which never waits, and other threads' way to them.
class SharedEngine {
 public:
  // For the audio thread, or for any one thread while that is at rest.

  void prepare(double sampleRateHz);
  void reset() noexcept;
  [[nodiscard]] std::size_t latencyFrames() const noexcept { return engine_.latencyFrames(); }
  void setTransport(const HostTransport& transport) noexcept;

  /// Applies each MIDI event at its frame, and returns the parameters that they moved.
  /// The events are in order, and shaped like those of a `juce::MidiBuffer`.
  template <typename MidiEvents>
  ParameterSet process(const AudioBlock& block, const MidiEvents& events) noexcept {
    applyChanges();
    ParameterSet moved;
    std::size_t frame = 0;
    for (const auto& event : events) {
      const auto position = static_cast<std::size_t>(std::max(0, event.samplePosition));
      frame = render(block, frame, std::clamp(position, frame, block.frameCount));
      handleMidi({&event.data[0], static_cast<std::size_t>(event.numBytes)}, moved);
    }
    render(block, frame, block.frameCount);
    postReadings(block.frameCount);
    return moved;
  }

  // For any thread.

  SharedParameters& parameters() noexcept { return parameters_; }
  [[nodiscard]] const SharedParameters& parameters() const noexcept { return parameters_; }
  void setSolo(std::bitset<kBandCount> bands) noexcept;
  void setMidiLearning(bool learning) noexcept;
  [[nodiscard]] std::optional<float> hostTempoBpm() const noexcept;

  // For any thread but the audio thread.

  void setMidiSettings(const MidiSettings& settings);
  [[nodiscard]] MidiSettings midiSettings() const;

  // For the one thread that reports. Each is empty when nothing happened since the last call.

  /// The highest peaks since the last call, and the rotors as they are now.
  std::optional<Readings> takeReadings() noexcept;
  std::optional<int> takeLearnedController() noexcept;
  std::optional<int> takeProgramChange() noexcept;

 private:
  static constexpr int kNothing = -1;
  static std::optional<int> take(std::atomic<int>& slot) noexcept;

  void applyChanges() noexcept;
  std::size_t render(const AudioBlock& block, std::size_t firstFrame, std::size_t endFrame) noexcept;
  void handleMidi(std::span<const std::uint8_t> message, ParameterSet& moved) noexcept;
  void postReadings(std::size_t frameCount) noexcept;

  Engine engine_;
  MidiMapper mapper_;
  ParameterValues changedValues_{};
  Readings postedReadings_;
  std::size_t framesPerReading_ = 0;
  std::size_t framesSinceReading_ = 0;

  SharedParameters parameters_;
  std::atomic<int> solo_{kNothing};
  std::atomic<int> learning_{kNothing};
  mutable std::mutex midiSettingsMutex_;
  MidiSettings midiSettings_;
  Mailbox<MidiSettings> newMidiSettings_;

  Mailbox<Readings> readings_;
  std::atomic<float> hostTempoBpm_{0.0F};
  std::atomic<int> learnedController_{kNothing};
  std::atomic<int> programChange_{kNothing};
};

}  // namespace gyrefold

#pragma once

#include <juce_audio_processors/juce_audio_processors.h>

#include <cstdint>
#include <memory>
#include <mutex>
#include <string>
#include <vector>

#include "processor/HostState.h"
#include "tests/support/Signals.h"

namespace gyrefold::test {

enum class Format : std::uint8_t { vst3, lv2 };

/// The built plugin, loaded from its bundle by JUCE's host code. It starts unprepared.
class HostedPlugin final : private juce::AudioPlayHead, private juce::AudioProcessorListener {
 public:
  explicit HostedPlugin(Format format = Format::vst3);
  ~HostedPlugin() override;
  HostedPlugin(const HostedPlugin&) = delete;
  HostedPlugin& operator=(const HostedPlugin&) = delete;

  juce::AudioPluginInstance* operator->() const { return instance_.get(); }
  [[nodiscard]] juce::AudioProcessorParameter& getParameter(ParameterId id) const;
  [[nodiscard]] float getValue(ParameterId id) const {
    return valueAt(infoOf(id), getParameter(id).getValue());
  }
  void setValue(ParameterId id, float value) const {
    getParameter(id).setValue(positionOf(infoOf(id), value));
  }

  void prepareToPlay(double rateHz = kRateHz, int blockFrames = kBlockFrames) const;
  void startTransport(double tempoBpm, double positionBeats = 0);
  void stopTransport() { position_.setIsPlaying(false); }
  Audio processAudio(Audio audio, int blockFrames = kBlockFrames);

  /// Queues a MIDI control change for the next block.
  void queueControlChange(int controller, int value);

  // VST3 only: the processor's state, without the wrapping that JUCE's host and client add.
  [[nodiscard]] std::string getStateText() const;
  [[nodiscard]] HostState getState() const { return decodeHostState(getStateText()).value(); }
  void setStateText(const std::string& text) const;
  void setState(const HostState& state) const { setStateText(encodeHostState(state)); }
  void setPatch(const ParameterValues& values) const;

  /// The notifications that the host has received: "begin", "change" and "end". Repeats of "change" are
  /// merged.
  [[nodiscard]] std::vector<std::string> getEditLog() const;

 private:
  [[nodiscard]] juce::Optional<PositionInfo> getPosition() const override { return position_; }
  void audioProcessorChanged(juce::AudioProcessor*, const ChangeDetails&) override {}
  void audioProcessorParameterChanged(juce::AudioProcessor*, int, float) override { logEdit("change"); }
  void audioProcessorParameterChangeGestureBegin(juce::AudioProcessor*, int) override { logEdit("begin"); }
  void audioProcessorParameterChangeGestureEnd(juce::AudioProcessor*, int) override { logEdit("end"); }
  void logEdit(const std::string& edit);

  std::unique_ptr<juce::AudioPluginInstance> instance_;
  std::array<juce::AudioProcessorParameter*, kParameterCount> parameters_{};
  PositionInfo position_;
  juce::MidiBuffer midi_;
  mutable std::mutex editLogMutex_;
  std::vector<std::string> editLog_;
};

}  // namespace gyrefold::test

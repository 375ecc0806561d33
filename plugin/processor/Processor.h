#pragma once

#include <juce_audio_processors/juce_audio_processors.h>

#include <array>
#include <atomic>
#include <mutex>

#include "control/SharedEngine.h"
#include "processor/HostParameter.h"
#include "processor/HostState.h"
#include "processor/HostTimeline.h"
#include "processor/OfflineBounce.h"

namespace gyrefold {

/// The engine as a plugin. It has no timer and no thread, so without its editor it costs only its audio.
class Processor final : public juce::AudioProcessor {
 public:
  Processor();

  [[nodiscard]] bool isBusesLayoutSupported(const BusesLayout& layout) const override;
  void prepareToPlay(double sampleRateHz, int maxFrameCount) override;
  void releaseResources() override {}
  void reset() override { needsReset_ = true; }
  /// Hosts call this before every block, and the base class's atomic store is a full memory barrier.
  void setNonRealtime(bool isOffline) noexcept override {
    if (isOffline != isNonRealtime()) AudioProcessor::setNonRealtime(isOffline);
  }
  using AudioProcessor::processBlock;
  void processBlock(juce::AudioBuffer<float>& audio, juce::MidiBuffer& midi) override;
  using AudioProcessor::processBlockBypassed;
  void processBlockBypassed(juce::AudioBuffer<float>& audio, juce::MidiBuffer& midi) override;
  [[nodiscard]] double getTailLengthSeconds() const override { return Engine::longestTailSeconds(); }
  [[nodiscard]] HostParameter* getBypassParameter() const override;

  void getStateInformation(juce::MemoryBlock& bytes) override;
  void setStateInformation(const void* bytes, int byteCount) override;

  [[nodiscard]] const juce::String getName() const override { return "Gyrefold"; }
  [[nodiscard]] bool acceptsMidi() const override { return true; }
  [[nodiscard]] bool producesMidi() const override { return false; }
  [[nodiscard]] bool hasEditor() const override { return true; }
  juce::AudioProcessorEditor* createEditor() override;

  // Presets are the interface's. Hosts expect at least one program.
  int getNumPrograms() override { return 1; }
  int getCurrentProgram() override { return 0; }
  void setCurrentProgram(int /*index*/) override {}
  const juce::String getProgramName(int /*index*/) override { return "Default"; }
  void changeProgramName(int /*index*/, const juce::String& /*name*/) override {}

  // For the editor.

  SharedEngine& engine() noexcept { return engine_; }
  [[nodiscard]] HostParameter& parameter(ParameterId id) const noexcept { return *parameters_[indexOf(id)]; }
  [[nodiscard]] HostState state() const;
  void setPreset(const std::optional<PresetLabel>& preset);
  void setEditorSize(EditorSize size);
  void markProjectChanged() { updateHostDisplay(ChangeDetails().withNonParameterStateChanged(true)); }

  /// Whether the host has loaded a state since the last call.
  bool takeRestored() noexcept { return wasRestored_.exchange(false); }

 private:
  void addParameters();
  void renderBlock(juce::AudioBuffer<float>& audio, juce::MidiBuffer& midi);
  void applyLv2Bypass(bool isBypassed) noexcept;
  void restore(const HostState& state);
  void tellHost(const ParameterSet& changed) const;

  SharedEngine engine_;
  std::array<HostParameter*, kParameterCount> parameters_{};
  double secondsPerFrame_ = 0.0;
  bool isLv2Bypassed_ = false;
  HostTimeline timeline_;
  OfflineBounce bounce_{engine_};
  std::atomic<bool> needsReset_{false};
  std::atomic<bool> wasRestored_{false};

  /// The audio thread never takes this.
  mutable std::mutex stateMutex_;
  std::optional<PresetLabel> preset_;
  EditorSize editorSize_ = kDefaultEditor;
};

}  // namespace gyrefold

#include "processor/Processor.h"

#include <memory>
#include <utility>

#include "editor/Editor.h"

namespace gyrefold {
namespace {

/// Some hosts ask for the latency, or even for audio, before they prepare.
constexpr double kAssumedRateHz = 48000.0;
constexpr int kAssumedFrameCount = 512;

/// `band2.fastHz` is in the group `band2`.
juce::String groupIdOf(ParameterId parameter) {
  const juce::String id = std::string(infoOf(parameter).id);
  if (id.contains(".")) return id.upToFirstOccurrenceOf(".", false, false);
  return id.startsWith("crossover") ? "crossovers" : "global";
}

/// The group `band2` is named "Band 2".
std::unique_ptr<juce::AudioProcessorParameterGroup> createGroup(const juce::String& id) {
  const juce::String word = id.trimCharactersAtEnd("0123456789");
  const juce::String name =
      word.substring(0, 1).toUpperCase() + word.substring(1) + " " + id.substring(word.length());
  return std::make_unique<juce::AudioProcessorParameterGroup>(id, name.trimEnd(), "|");
}

}  // namespace

Processor::Processor()
    : AudioProcessor(BusesProperties()
                         .withInput("Input", juce::AudioChannelSet::stereo())
                         .withOutput("Output", juce::AudioChannelSet::stereo())) {
  addParameters();
  prepareToPlay(kAssumedRateHz, kAssumedFrameCount);
}

void Processor::addParameters() {
  juce::StringArray groupIds;
  for (const ParameterId id : kParameterIds) groupIds.addIfNotAlreadyThere(groupIdOf(id));
  for (const juce::String& groupId : groupIds) {
    auto group = createGroup(groupId);
    for (const ParameterId id : kParameterIds) {
      if (groupIdOf(id) != groupId) continue;
      auto hostParameter = std::make_unique<HostParameter>(id, engine_.parameters());
      parameters_[indexOf(id)] = hostParameter.get();
      group->addChild(std::move(hostParameter));
    }
    addParameterGroup(std::move(group));
  }
}

bool Processor::isBusesLayoutSupported(const BusesLayout& layout) const {
  const auto isMonoOrStereo = [](const juce::AudioChannelSet& channels) {
    return channels == juce::AudioChannelSet::mono() || channels == juce::AudioChannelSet::stereo();
  };
  return isMonoOrStereo(layout.getMainInputChannelSet()) &&
         isMonoOrStereo(layout.getMainOutputChannelSet()) &&
         layout.getMainInputChannels() <= layout.getMainOutputChannels();
}

void Processor::prepareToPlay(double sampleRateHz, int /*maxFrameCount*/) {
  if (!std::isfinite(sampleRateHz) || sampleRateHz <= 0.0) return;
  secondsPerFrame_ = 1.0 / sampleRateHz;
  engine_.prepare(sampleRateHz);
  setLatencySamples(static_cast<int>(engine_.latencyFrames()));
  reset();
}

// Given a bypass parameter, JUCE's LV2 client sends its value to the host in every block. Without one, it
// reports the `enabled` port by calling processBlockBypassed.
HostParameter* Processor::getBypassParameter() const {
  return wrapperType == wrapperType_LV2 ? nullptr : &parameter(ParameterId::bypass);
}

// While the port stays enabled, the `bypass` parameter is left to automation.
void Processor::applyLv2Bypass(bool isBypassed) noexcept {
  if (wrapperType != wrapperType_LV2) return;
  const bool wasBypassed = std::exchange(isLv2Bypassed_, isBypassed);
  if (isBypassed || wasBypassed)
    engine_.parameters().set(ParameterId::bypass, static_cast<float>(isBypassed));
}

void Processor::processBlock(juce::AudioBuffer<float>& audio, juce::MidiBuffer& midi) {
  applyLv2Bypass(false);
  renderBlock(audio, midi);
}

void Processor::processBlockBypassed(juce::AudioBuffer<float>& audio, juce::MidiBuffer& midi) {
  applyLv2Bypass(true);
  renderBlock(audio, midi);
}

void Processor::renderBlock(juce::AudioBuffer<float>& audio, juce::MidiBuffer& midi) {
  if (audio.getNumChannels() == 0) return;
  if (needsReset_ && needsReset_.exchange(false)) {
    tellHost(bounce_.finish());
    engine_.reset();
  }
  const HostTransport transport = timeline_.advance(getPlayHead(), audio.getNumSamples() * secondsPerFrame_);
  tellHost(bounce_.follow(isNonRealtime(), transport.positionBeats.has_value()));
  engine_.setTransport(transport);

  float* const left = audio.getArrayOfWritePointers()[0];
  const bool isStereoOut = std::min(audio.getNumChannels(), getTotalNumOutputChannels()) > 1;
  float* const right = isStereoOut ? audio.getArrayOfWritePointers()[1] : nullptr;
  const AudioBlock block{.inputLeft = left,
                         .inputRight = isStereoOut && getTotalNumInputChannels() > 1 ? right : left,
                         .outputLeft = left,
                         .outputRight = right,
                         .frameCount = static_cast<std::size_t>(audio.getNumSamples())};
  const ParameterSet movedByMidi = engine_.process(block, midi);
  bounce_.noteMidiMoves(movedByMidi);
  tellHost(movedByMidi);
  midi.clear();
}

void Processor::tellHost(const ParameterSet& changed) const {
  if (changed.none()) return;
  for (const ParameterId id : kParameterIds) {
    if (changed[indexOf(id)]) parameter(id).tellHost();
  }
}

void Processor::getStateInformation(juce::MemoryBlock& bytes) {
  const std::string text = encodeHostState(state());
  bytes.replaceAll(text.data(), text.size());
}

void Processor::setStateInformation(const void* bytes, int byteCount) {
  if (bytes == nullptr || byteCount <= 0) return;
  const std::string_view text(static_cast<const char*>(bytes), static_cast<std::size_t>(byteCount));
  if (const auto stored = decodeHostState(text)) restore(*stored);
}

HostState Processor::state() const {
  const std::scoped_lock lock(stateMutex_);
  return {engine_.parameters().values(), preset_, engine_.midiSettings(), editorSize_};
}

void Processor::restore(const HostState& state) {
  ParameterSet changed;
  {
    const std::scoped_lock lock(stateMutex_);
    const SharedParameters::Batch batch(engine_.parameters());
    for (const ParameterId id : kParameterIds) {
      changed[indexOf(id)] = engine_.parameters().get(id) != state.values[indexOf(id)];
      engine_.parameters().set(id, state.values[indexOf(id)]);
    }
    engine_.setMidiSettings(state.midi);
    preset_ = state.preset;
    editorSize_ = state.editorSize;
  }
  bounce_.keepValues();
  wasRestored_ = true;
  // Outside the lock, since a host may answer by asking for the state.
  tellHost(changed);
}

void Processor::setPreset(const std::optional<PresetLabel>& preset) {
  std::unique_lock lock(stateMutex_);
  const bool isNew = std::exchange(preset_, preset) != preset;
  lock.unlock();
  if (isNew) markProjectChanged();
}

void Processor::setEditorSize(EditorSize size) {
  const std::scoped_lock lock(stateMutex_);
  editorSize_ = size;
}

juce::AudioProcessorEditor* Processor::createEditor() { return new Editor(*this); }

}  // namespace gyrefold

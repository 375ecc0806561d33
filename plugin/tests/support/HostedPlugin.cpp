#include "tests/support/HostedPlugin.h"

#include <stdexcept>

#include "tests/support/MessageThread.h"

namespace gyrefold::test {
namespace {

std::unique_ptr<juce::AudioPluginInstance> createInstance(juce::AudioPluginFormat& format,
                                                          const char* identifier) {
  juce::OwnedArray<juce::PluginDescription> descriptions;
  format.findAllTypesForFile(descriptions, identifier);
  if (descriptions.size() != 1) throw std::runtime_error(std::string("Expected 1 plugin in ") + identifier);
  juce::String error;
  auto instance = format.createInstanceFromDescription(*descriptions[0], kRateHz, kBlockFrames, error);
  if (instance == nullptr) throw std::runtime_error(error.toStdString());
  return instance;
}

std::unique_ptr<juce::AudioPluginInstance> loadPlugin(Format format) {
  if (format == Format::vst3) {
    juce::VST3PluginFormat vst3;
    return createInstance(vst3, GYREFOLD_VST3);
  }
  juce::LV2PluginFormat lv2;
  const juce::FileSearchPath searchPath(juce::File(GYREFOLD_LV2).getParentDirectory().getFullPathName());
  lv2.searchPathsForPlugins(searchPath, false, false);
  return createInstance(lv2, "urn:gyrefold:rotary");
}

}  // namespace

HostedPlugin::HostedPlugin(Format format) {
  runOnMessageThread([&] { instance_ = loadPlugin(format); });
  instance_->setPlayHead(this);
  instance_->addListener(this);
  for (auto* parameter : instance_->getParameters()) {
    const std::string name = parameter->getName(100).toStdString();
    for (const ParameterId id : kParameterIds) {
      if (infoOf(id).name == name) parameters_[indexOf(id)] = parameter;
    }
  }
}

HostedPlugin::~HostedPlugin() {
  runOnMessageThread([this] { instance_.reset(); });
}

juce::AudioProcessorParameter& HostedPlugin::getParameter(ParameterId id) const {
  if (auto* parameter = parameters_[indexOf(id)]) return *parameter;
  throw std::runtime_error("The host lists no parameter named " + std::string(infoOf(id).name));
}

void HostedPlugin::prepareToPlay(double rateHz, int blockFrames) const {
  runOnMessageThread([&] {
    instance_->releaseResources();
    instance_->setRateAndBufferSizeDetails(rateHz, blockFrames);
    instance_->prepareToPlay(rateHz, blockFrames);
  });
}

void HostedPlugin::startTransport(double tempoBpm, double positionBeats) {
  position_.setIsPlaying(true);
  position_.setBpm(tempoBpm);
  position_.setPpqPosition(positionBeats);
}

Audio HostedPlugin::processAudio(Audio audio, int blockFrames) {
  for (int startFrame = 0; startFrame < audio.getNumSamples(); startFrame += blockFrames) {
    const int frameCount = std::min(blockFrames, audio.getNumSamples() - startFrame);
    Audio block(audio.getArrayOfWritePointers(), instance_->getTotalNumOutputChannels(), startFrame,
                frameCount);
    instance_->processBlock(block, midi_);
    midi_.clear();
    if (!position_.getIsPlaying()) continue;
    const double minutes = frameCount / instance_->getSampleRate() / 60;
    position_.setPpqPosition(*position_.getPpqPosition() + minutes * *position_.getBpm());
  }
  return audio;
}

void HostedPlugin::queueControlChange(int controller, int value) {
  midi_.addEvent(juce::MidiMessage::controllerEvent(1, controller, value), 0);
}

std::string HostedPlugin::getStateText() const {
  juce::MemoryBlock wrapped;
  runOnMessageThread([&] { instance_->getStateInformation(wrapped); });
  const auto xml =
      juce::AudioProcessor::getXmlFromBinary(wrapped.getData(), static_cast<int>(wrapped.getSize()));
  juce::MemoryBlock bytes;
  bytes.fromBase64Encoding(xml->getChildElementAllSubText("IComponent", {}));
  // JUCE's client appends its own data after a null byte.
  return static_cast<const char*>(bytes.getData());
}

void HostedPlugin::setStateText(const std::string& text) const {
  juce::XmlElement xml("VST3PluginState");
  xml.createNewChildElement("IComponent")
      ->addTextElement(juce::MemoryBlock(text.data(), text.size()).toBase64Encoding());
  juce::MemoryBlock wrapped;
  juce::AudioProcessor::copyXmlToBinary(xml, wrapped);
  runOnMessageThread(
      [&] { instance_->setStateInformation(wrapped.getData(), static_cast<int>(wrapped.getSize())); });
}

void HostedPlugin::setPatch(const ParameterValues& values) const {
  HostState state;
  state.values = values;
  setState(state);
}

std::vector<std::string> HostedPlugin::getEditLog() const {
  const std::scoped_lock lock(editLogMutex_);
  return editLog_;
}

void HostedPlugin::logEdit(const std::string& edit) {
  const std::scoped_lock lock(editLogMutex_);
  const bool isRepeatedChange = edit == "change" && !editLog_.empty() && editLog_.back() == edit;
  if (!isRepeatedChange) editLog_.push_back(edit);
}

}  // namespace gyrefold::test

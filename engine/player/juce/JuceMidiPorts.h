#pragma once

#include <juce_audio_devices/juce_audio_devices.h>

#include "player/MidiPorts.h"

namespace gyrefold {

class JuceMidiPorts final : public MidiPorts {
 public:
  std::vector<Device> list() override {
    std::vector<Device> ports;
    for (const juce::MidiDeviceInfo& port : juce::MidiInput::getAvailableDevices()) {
      ports.push_back({port.identifier.toStdString(), port.name.toStdString()});
    }
    return ports;
  }

  Connection open(const Device& port, MidiQueue& queue) override {
    auto listener = std::make_shared<Listener>(queue);
    return listener->listenTo(port) ? listener : nullptr;
  }

 private:
  class Listener final : public juce::MidiInputCallback {
   public:
    explicit Listener(MidiQueue& queue) : queue_(queue) {}

    bool listenTo(const Device& port) {
      input_ = juce::MidiInput::openDevice(port.id, this);
      if (input_) input_->start();
      return input_ != nullptr;
    }

    void handleIncomingMidiMessage(juce::MidiInput* /*source*/, const juce::MidiMessage& message) override {
      queue_.push({message.getRawData(), static_cast<std::size_t>(message.getRawDataSize())});
    }

   private:
    MidiQueue& queue_;
    std::unique_ptr<juce::MidiInput> input_;
  };
};

}  // namespace gyrefold

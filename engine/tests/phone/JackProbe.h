#pragma once

#include <jack/jack.h>

#include <array>
#include <cmath>
#include <mutex>
#include <numbers>
#include <span>
#include <stdexcept>
#include <utility>
#include <vector>

#include "player/files/UniqueHandle.h"

namespace gyrefold::test {

/// A JACK client that JUCE lists as the device "JACK/probe". It records what it receives, and outputs a
/// 400 Hz tone on its first channel and silence on its second.
class JackProbe {
 public:
  using StereoSamples = std::array<std::vector<float>, 2>;

  JackProbe() : client_(jack_client_open("probe", JackNoStartServer, nullptr)) {
    if (!client_) throw std::runtime_error("No JACK server is running.");
    inputs_ = {registerPort("in_1", JackPortIsInput), registerPort("in_2", JackPortIsInput)};
    outputs_ = {registerPort("out_1", JackPortIsOutput), registerPort("out_2", JackPortIsOutput)};
    const auto onProcess = [](jack_nframes_t frameCount, void* probe) {
      static_cast<JackProbe*>(probe)->processBlock(frameCount);
      return 0;
    };
    jack_set_process_callback(client_.get(), onProcess, this);
    jack_activate(client_.get());
  }

  /// Everything received since the previous call.
  StereoSamples takeRecording() {
    const std::scoped_lock lock(recordingMutex_);
    return std::exchange(recording_, {});
  }

 private:
  static constexpr double kToneHz = 400;
  static constexpr double kToneLevel = 0.25;

  jack_port_t* registerPort(const char* name, JackPortFlags direction) {
    return jack_port_register(client_.get(), name, JACK_DEFAULT_AUDIO_TYPE, direction, 0);
  }

  static std::span<float> getBuffer(jack_port_t* port, jack_nframes_t frameCount) {
    return {static_cast<float*>(jack_port_get_buffer(port, frameCount)), frameCount};
  }

  void processBlock(jack_nframes_t frameCount) {
    const double radiansPerFrame = 2 * std::numbers::pi * kToneHz / jack_get_sample_rate(client_.get());
    for (float& sample : getBuffer(outputs_[0], frameCount)) {
      phaseRad_ += radiansPerFrame;
      sample = static_cast<float>(kToneLevel * std::sin(phaseRad_));
    }
    for (float& sample : getBuffer(outputs_[1], frameCount)) sample = 0;

    const std::scoped_lock lock(recordingMutex_);
    for (std::size_t channel = 0; channel < inputs_.size(); ++channel) {
      const std::span<float> samples = getBuffer(inputs_[channel], frameCount);
      recording_[channel].insert(recording_[channel].end(), samples.begin(), samples.end());
    }
  }

  std::array<jack_port_t*, 2> inputs_{};
  std::array<jack_port_t*, 2> outputs_{};
  double phaseRad_ = 0;
  std::mutex recordingMutex_;
  StereoSamples recording_;
  // Declared last, so that the callback stops before the members above are destroyed.
  UniqueHandle<jack_client_t, jack_client_close> client_;
};

}  // namespace gyrefold::test

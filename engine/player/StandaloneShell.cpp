#include "player/StandaloneShell.h"

#include <array>
#include <utility>

#include "control/FileUri.h"
#include "player/DeviceMessages.h"

namespace gyrefold {

StandaloneShell::StandaloneShell(PlayerPlatform platform, AudioDevices& devices, MidiPorts& midiPorts,
                                 OpenDecoder openDecoder)
    : platform_(std::move(platform)),
      openDecoder_(std::move(openDecoder)),
      playback_(devices, path_, platform_),
      midiInputs_(midiPorts, midiQueue_) {}

void StandaloneShell::connect() {
  stopEverything();
  refreshDevices();
}

void StandaloneShell::disconnect() {
  stopEverything();
  dispatcher_.disconnect();
}

void StandaloneShell::stopEverything() {
  playback_.stop();
  playback_.setMonitor(false);
  playback_.useInput(false);
  file_.clear();
  runningExport_.reset();
  midiSettingsChanged(false);
}

void StandaloneShell::handleCommand(std::string_view type, const Json& command) {
  if (type == "start") {
    changePlayback([this] { playback_.start(); });
  } else if (type == "stop") {
    changePlayback([this] { playback_.stop(); });
  } else if (type == "setSource") {
    setSource(command);
  } else if (type == "setMonitor") {
    playback_.setMonitor(command.at("on").get<bool>());
  } else if (type == "setDevices") {
    setDevices(command.at("choice"));
  } else if (type == "exportAudio") {
    runningExport_ = std::make_unique<AudioExport>(openDecoder_, readText(command.at("uri")),
                                                   engine_.parameters().values(), platform_.exportFolder);
  } else if (type == "cancelExport") {
    runningExport_.reset();
  }
}

void StandaloneShell::setSource(const Json& command) {
  constexpr std::array<std::string_view, 2> kSources{"input", "file"};
  const bool isInput = readChoice(command.at("source"), kSources) == 0;
  if (isInput || command.at("uri").is_null()) {
    file_.clear();
  } else {
    file_.choose(readText(command.at("uri")));
  }
  changePlayback([&] { playback_.useInput(isInput); });
}

void StandaloneShell::setDevices(const Json& choice) {
  const DeviceChoice devices = decodeDeviceChoice(choice);
  path_.setInputChannels(decodeInputChannels(choice));
  changePlayback([&] { playback_.chooseDevices(devices); });
}

void StandaloneShell::halt(HaltCause cause) {
  playback_.stop();
  playback_.setMonitor(false);
  path_.release();
  dispatcher_.reportRunning();
  dispatcher_.send({{"type", cause == HaltCause::routeChanged ? "routeChanged" : "interrupted"}});
  refreshDevices();
}

void StandaloneShell::refreshDevices() {
  changePlayback([this] { playback_.rescanIfStopped(); });
}

/// Makes a change that may open or close the device, and reports all that came of it.
void StandaloneShell::changePlayback(const std::function<void()>& change) {
  try {
    change();
  } catch (const InputUnavailable&) {
    dispatcher_.send({{"type", "inputError"}, {"reason", "unavailable"}});
  } catch (const std::exception& error) {
    dispatcher_.send({{"type", "failed"}, {"message", error.what()}});
  }
  updateFile();
  DeviceReport devices = playback_.report();
  platform_.amendDeviceReport(devices);
  const Json report = encodeDeviceReport(devices, path_.latencyFrames(), platform_.feedbackRisk());
  dispatcher_.send({{"type", "devices"}, {"report", report}});
  dispatcher_.reportRunning();
}

void StandaloneShell::tick() {
  if (playback_.hasLostRoute()) {
    muteForHalt();
    halt(HaltCause::routeChanged);
  }
  updateFile();

  // JUCE 7 does not say when MIDI devices come and go.
  if (midiEnabled_ && ++ticksSinceMidiScan_ >= kReportsPerSecond) updateMidiInputs();
  // With the device closed, this thread stands in for the audio thread, so that MIDI still works.
  if (!playback_.isRunning()) engine_.process({}, midiQueue_.take());

  if (platform_.isBacklogged()) return;
  if (runningExport_) updateExport();
  dispatcher_.report();
}

void StandaloneShell::updateFile() {
  try {
    if (const auto seconds = file_.update(playback_.isRunning() ? path_.sampleRateHz() : 0)) {
      dispatcher_.send({{"type", "fileLoaded"}, {"uri", file_.uri()}, {"durationS", *seconds}});
    }
  } catch (const RecordingTooLong&) {
    dispatcher_.send({{"type", "fileError"}, {"uri", file_.uri()}, {"reason", "tooLong"}});
  } catch (const std::exception&) {
    dispatcher_.send({{"type", "fileError"}, {"uri", file_.uri()}, {"reason", "unplayable"}});
  }
}

void StandaloneShell::updateExport() {
  const bool isDone = runningExport_->isDone();
  dispatcher_.send({{"type", "exportProgress"}, {"share", shortestNumber(runningExport_->progress())}});
  if (!isDone) return;

  finishedExport_ = std::move(runningExport_);
  try {
    const Json reducedByDb = shortestNumber(finishedExport_->takeReductionDb());
    dispatcher_.send({{"type", "exportFinished"},
                      {"uri", uriOfFile(finishedExport_->file())},
                      {"reducedByDb", reducedByDb}});
  } catch (const std::exception& error) {
    finishedExport_.reset();
    dispatcher_.send({{"type", "exportFailed"}, {"message", error.what()}});
  }
}

void StandaloneShell::midiSettingsChanged(bool enabled) {
  midiEnabled_ = enabled;
  reportedMidiNames_.reset();
  if (enabled) {
    updateMidiInputs();
  } else {
    midiInputs_.closeAll();
  }
}

void StandaloneShell::updateMidiInputs() {
  ticksSinceMidiScan_ = 0;
  const std::vector<std::string> names = midiInputs_.refresh();
  if (std::exchange(reportedMidiNames_, names) == names) return;
  dispatcher_.send({{"type", "midiDevices"}, {"access", "granted"}, {"names", names}});
}

}  // namespace gyrefold

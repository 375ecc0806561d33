#pragma once

#include <memory>
#include <optional>
#include <string>
#include <vector>

#include "control/Dispatcher.h"
#include "player/MidiInputs.h"
#include "player/Playback.h"
#include "player/PlayerPlatform.h"
#include "player/files/AudioExport.h"
#include "player/files/FileSource.h"

namespace gyrefold {

enum class HaltCause : std::uint8_t { routeChanged, interrupted };

/// The protocol's standalone commands and events. All but `muteForHalt` belongs to one thread.
class StandaloneShell final : private Shell {
 public:
  StandaloneShell(PlayerPlatform platform, AudioDevices& devices, MidiPorts& midiPorts,
                  OpenDecoder openDecoder);

  void receive(std::string_view command) { dispatcher_.receive(command); }
  Requests& requests() noexcept { return dispatcher_.requests(); }

  /// Call `kReportsPerSecond` times a second.
  void tick();

  /// For any thread. Nothing sounds from now until the `halt` that must follow.
  void muteForHalt() noexcept { path_.hold(); }
  void halt(HaltCause cause);

  void refreshDevices();
  void disconnect();

 private:
  void connect() override;
  void setParameter(ParameterId id, float value) override { engine_.parameters().set(id, value); }
  void midiSettingsChanged(bool enabled) override;
  void handleCommand(std::string_view type, const Json& command) override;
  [[nodiscard]] bool isRunning(bool /*audioIsFlowing*/) const override { return playback_.isRunning(); }

  void stopEverything();
  void setSource(const Json& command);
  void setDevices(const Json& choice);
  void changePlayback(const std::function<void()>& change);
  void updateFile();
  void updateExport();
  void updateMidiInputs();

  PlayerPlatform platform_;
  OpenDecoder openDecoder_;
  SharedEngine engine_;
  PlayQueue playQueue_;
  MidiQueue midiQueue_;
  AudioPath path_{engine_, playQueue_, midiQueue_};
  FileSource file_{openDecoder_, playQueue_};
  Playback playback_;
  MidiInputs midiInputs_;
  bool midiEnabled_ = false;
  int ticksSinceMidiScan_ = 0;
  std::optional<std::vector<std::string>> reportedMidiNames_;
  std::unique_ptr<AudioExport> runningExport_;
  std::unique_ptr<AudioExport> finishedExport_;
  Dispatcher dispatcher_{engine_, *this, platform_.emit};
};

}  // namespace gyrefold

#pragma once

#include "player/AudioPath.h"
#include "player/PlayerPlatform.h"

namespace gyrefold {

/// Holds the audio device while the player runs, and its input only while that is the source.
/// A call that opens the device throws what `AudioDevices::open` throws, and leaves the player stopped.
class Playback {
 public:
  Playback(AudioDevices& devices, AudioPath& path, const PlayerPlatform& platform);
  ~Playback() { stop(); }
  Playback(const Playback&) = delete;
  Playback& operator=(const Playback&) = delete;

  void start();

  /// Waits for the sound to fade, which takes some hundredths of a second.
  void stop();

  void useInput(bool usesInput);
  void chooseDevices(const DeviceChoice& choice);
  void setMonitor(bool monitor);

  [[nodiscard]] bool isRunning() const noexcept { return running_; }
  [[nodiscard]] DeviceReport report() const { return devices_.report(choice_); }
  void rescanIfStopped();

  /// Ask once a report, because a device that is unplugged may simply stop calling.
  bool hasLostRoute();

 private:
  void restartIfRunning();
  void waitForSilence() const;

  AudioDevices& devices_;
  AudioPath& path_;
  const PlayerPlatform& platform_;
  DeviceChoice choice_;
  bool usesInput_ = false;
  bool monitor_ = false;
  bool running_ = false;
  int reportsWithoutAudio_ = 0;
};

}  // namespace gyrefold

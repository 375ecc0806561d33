#pragma once

#include <memory>
#include <string>

#include "player/PlayerPlatform.h"

namespace gyrefold {

class Requests;

/// The engine with its own devices, files, MIDI inputs and export, behind the interface's protocol.
/// Make and destroy it on JUCE's message thread. It holds an audio device only while it plays.
class Player {
 public:
  explicit Player(const PlayerPlatform& platform);
  ~Player();
  Player(const Player&) = delete;
  Player& operator=(const Player&) = delete;

  /// For the message thread.
  Requests& requests();

  // For any thread.

  /// Queues one JSON command. A file's URI is `demo:<name>`, or `file://` and a percent-encoded path.
  void send(std::string command);

  /// These two mute at once, and then stop, turn the monitor off and report.
  /// Only a `start` that is sent after them resumes.
  void routeChanged();
  void interrupted();

  /// Sends a new `devices` report, for a change that leaves the route alone.
  void devicesChanged();

  /// The interface is gone, and with it the Stop button: falls silent until the next one connects.
  void pageLost();

 private:
  class Runner;
  std::unique_ptr<Runner> runner_;
};

}  // namespace gyrefold

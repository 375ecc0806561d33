#pragma once

#include <cstdint>
#include <filesystem>
#include <functional>
#include <memory>
#include <string>

namespace juce {
class AudioFormatManager;
}

namespace gyrefold {

class Requests;
class StandaloneShell;

enum class FeedbackRisk : std::uint8_t { likely, unknown, none };

/// What the desktop app or the phone hands the player. All are called on JUCE's message thread.
struct PlayerPlatform {
  /// Takes each event, as JSON.
  std::function<void(std::string)> emit;

  /// The player's own: it makes the folder when it needs it, and removes it when it is destroyed.
  std::filesystem::path exportFolder;

  /// While this is true, the events that recur are held back and merged, so that none pile up.
  std::function<bool()> isBacklogged = [] { return false; };

  std::function<FeedbackRisk()> feedbackRisk = [] { return FeedbackRisk::unknown; };

  /// Registers more formats. They get the files that start like none of WAV, AIFF, FLAC, Ogg Vorbis and MP3,
  /// as a `juce::FileInputStream`, and their readers are used on other threads, one at a time.
  std::function<void(juce::AudioFormatManager&)> addFormats = [](juce::AudioFormatManager&) {};

  /// Follows each opening of the device, when JUCE has just set up the system's audio session its own way.
  std::function<void(bool withInput)> deviceOpened = [](bool) {};
};

/// The engine with its own devices, files, MIDI inputs and export, behind the interface's protocol.
/// Make and destroy it on JUCE's message thread. It holds an audio device only while it plays.
class Player {
 public:
  explicit Player(PlayerPlatform platform);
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

 private:
  std::shared_ptr<StandaloneShell> shell_;
};

}  // namespace gyrefold

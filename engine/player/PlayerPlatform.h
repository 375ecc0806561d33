#pragma once

#include <cstdint>
#include <filesystem>
#include <functional>
#include <string>

namespace juce {
class AudioFormatManager;
}

namespace gyrefold {

enum class FeedbackRisk : std::uint8_t { likely, unknown, none };

/// What the desktop app or the phone hands the player. All are called on JUCE's message thread.
struct PlayerPlatform {
  /// Takes each event, as JSON.
  std::function<void(std::string)> emit;

  /// Made when needed. An export stays there until the next one, or the player's end.
  std::filesystem::path exportFolder;

  /// While this is true, the events that recur are held back and merged, so that none pile up.
  std::function<bool()> isBacklogged = [] { return false; };

  std::function<FeedbackRisk()> feedbackRisk = [] { return FeedbackRisk::unknown; };

  /// Registers more formats. They get the files that are none of WAV, AIFF, FLAC, Ogg Vorbis and MP3,
  /// as a `juce::FileInputStream`, and their readers are used on other threads, one at a time.
  std::function<void(juce::AudioFormatManager&)> addFormats = [](juce::AudioFormatManager&) {};

  /// Follows each opening of the device, when JUCE has just set up the system's audio session its own way.
  std::function<void(bool withInput)> deviceOpened = [](bool) {};
};

}  // namespace gyrefold

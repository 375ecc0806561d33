#pragma once

#include <cstdint>
#include <filesystem>
#include <functional>
#include <string>

#include "control/FileUri.h"
#include "player/AudioDevices.h"
#include "player/files/Decoder.h"

namespace gyrefold {

enum class FeedbackRisk : std::uint8_t { likely, unknown, none };

/// What the desktop app or the phone hands the player. Calls come on JUCE's message thread unless noted.
struct PlayerPlatform {
  /// Takes each event, as JSON.
  std::function<void(std::string)> emit;

  /// Made when needed. An export stays there until the next one, or the player's end.
  std::filesystem::path exportFolder;

  /// While this is true, the events that recur are held back and merged, so that none pile up.
  std::function<bool()> isBacklogged = [] { return false; };

  std::function<FeedbackRisk()> feedbackRisk = [] { return FeedbackRisk::unknown; };

  /// May edit each report before it is sent.
  std::function<void(DeviceReport&)> amendDeviceReport = [](DeviceReport&) {};

  /// Maps a source's URI to its path, on background threads. Throws on an unknown scheme.
  std::function<std::filesystem::path(std::string_view uri)> resolveFileUri = fileOfUri;

  /// Gets the files that JUCE cannot decode on this system, on background threads. Null if it cannot either.
  std::function<std::unique_ptr<Decoder>(const std::filesystem::path&)> openOtherFormat =
      [](const std::filesystem::path&) { return nullptr; };

  /// Follows each opening of the device, when JUCE has just set up the system's audio session its own way.
  std::function<void(bool withInput)> deviceOpened = [](bool) {};
  std::function<void()> deviceClosed = [] {};
};

}  // namespace gyrefold

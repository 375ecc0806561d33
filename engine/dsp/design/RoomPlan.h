#pragma once

#include <array>
#include <cstddef>

namespace gyrefold {

/// The time in which each room falls by 60 dB at 1 kHz, in the order of `RoomSize`.
inline constexpr std::array<double, 3> kRoomDecaySeconds{0.5, 1.2, 2.6};

/// The lengths and gains of the room's delay lines at one sample rate.
///
/// The three sizes are one room at three scales, with the same walls. So only the lengths differ, and a
/// change of size keeps the tail and its loudness.
struct RoomPlan {
  static constexpr std::size_t kGroupSize = 4;
  static constexpr std::size_t kLineCount = kGroupSize * kGroupSize;
  static constexpr std::size_t kDiffuserCount = 8;
  static constexpr std::size_t kMostDampingFrames = 8;

  /// Even entries serve the left side and odd ones the right.
  std::array<std::size_t, kDiffuserCount> diffuserFrames{};
  std::array<std::array<std::size_t, kLineCount>, kRoomDecaySeconds.size()> lineFrames{};

  /// A line feeds back `gain × (echo + dampingShare × the echo dampingFrames earlier)`.
  std::array<float, kLineCount> lineGains{};
  float dampingShare = 0.0F;
  std::size_t dampingFrames = 0;

  /// Makes the room as loud as its input.
  float outputGain = 0.0F;
};

/// No delay is shorter than `fewestFrames`.
RoomPlan planRoom(double sampleRateHz, std::size_t fewestFrames);

}  // namespace gyrefold

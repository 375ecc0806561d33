#pragma once

#include <atomic>
#include <cstdint>
#include <span>

#include "player/Fade.h"

namespace gyrefold {

/// `both` sums the first two channels, so an instrument in either jack is heard on both sides.
enum class InputChannels : std::uint8_t { both, first, second, stereo };

/// Takes the chosen channels of the input device to the effect's two sides.
class LiveInput {
 public:
  /// For any thread.
  void choose(InputChannels channels) noexcept { chosen_ = channels; }

  void prepare(double sampleRateHz) noexcept { fade_.prepare(sampleRateHz); }

  /// Reads from `firstFrame` of one or more channels. A single one is heard on both sides, whatever the
  /// choice.
  void read(std::span<const float* const> channels, std::size_t firstFrame, std::span<float> left,
            std::span<float> right) noexcept;

 private:
  std::atomic<InputChannels> chosen_{InputChannels::both};
  InputChannels heard_ = InputChannels::both;
  Fade fade_;
};

}  // namespace gyrefold

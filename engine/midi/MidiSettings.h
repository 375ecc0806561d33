#pragma once

#include <array>
#include <cstddef>
#include <cstdint>

#include "parameters/Parameters.h"

namespace gyrefold {

/// Controllers 120 to 127 are channel mode messages, such as the All Notes Off that hosts send on stop.
inline constexpr std::size_t kControllerCount = 120;
inline constexpr std::uint8_t kModWheelController = 1;
inline constexpr std::uint8_t kSustainController = 64;
inline constexpr std::uint8_t kAnyChannel = 0;

/// What the speed pedal does: swap Slow and Fast at each press, hold Fast, or hold the brake.
enum class PedalMode : std::uint8_t { toggle, momentary, brake };

/// What one controller moves.
struct MidiTarget {
  enum class Kind : std::uint8_t { none, pedal, brake, parameter };

  Kind kind = Kind::none;
  ParameterId parameter{};

  bool operator==(const MidiTarget&) const = default;
};

using MidiTargets = std::array<MidiTarget, kControllerCount>;

inline constexpr auto kDefaultMidiTargets = [] {
  MidiTargets targets{};
  targets[kSustainController] = {MidiTarget::Kind::pedal};
  targets[kModWheelController] = {MidiTarget::Kind::parameter, ParameterId::speedMode};
  return targets;
}();

struct MidiSettings {
  std::uint8_t channel = kAnyChannel;  ///< Otherwise 1 to 16.
  PedalMode pedalMode = PedalMode::toggle;
  bool pedalReversed = false;
  MidiTargets targets = kDefaultMidiTargets;  ///< By controller number.

  bool operator==(const MidiSettings&) const = default;
};

}  // namespace gyrefold

#pragma once

#include <bitset>
#include <cstdint>
#include <optional>
#include <span>
#include <variant>

#include "midi/MidiSettings.h"

namespace gyrefold {

struct ParameterChange {
  ParameterId id;
  float value;
};

struct ControllerLearned {
  std::uint8_t controller;
};

struct ProgramChange {
  std::uint8_t program;  ///< From 0.
};

using MidiOutcome = std::variant<std::monostate, ParameterChange, ControllerLearned, ProgramChange>;

/// Turns MIDI messages into changes that the shell applies like knob moves. Safe on the audio thread.
class MidiMapper {
 public:
  void configure(const MidiSettings& settings) noexcept;

  /// Forgets which pedals are down.
  void reset() noexcept;

  /// While learning, the next controller that moves is reported instead of obeyed.
  void setLearning(bool learning) noexcept { learning_ = learning; }

  /// Takes one whole message. Pedals act on `speedMode`, which the screen or the host may have changed.
  MidiOutcome handle(std::span<const std::uint8_t> message, SpeedMode speedMode) noexcept;

 private:
  MidiOutcome moveController(std::uint8_t controller, std::uint8_t value, SpeedMode speedMode) noexcept;
  std::optional<SpeedMode> movePedal(std::uint8_t controller, std::uint8_t value, PedalMode pedalMode,
                                     SpeedMode speedMode) noexcept;
  SpeedMode brake(bool pressed, SpeedMode speedMode) noexcept;

  MidiSettings settings_;
  std::bitset<kControllerCount> pedalsDown_;
  std::optional<SpeedMode> speedBeforeBrake_;
  bool learning_ = false;
};

}  // namespace gyrefold

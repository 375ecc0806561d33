#pragma once

#include <atomic>

#include "control/SharedEngine.h"

namespace gyrefold {

/// Makes every offline render of a passage the same. Each starts from silence, even in a host that sends no
/// reset. Afterwards what its MIDI moved goes back, or a pedal's toggle would start the next at the other
/// speed.
class OfflineBounce {
 public:
  explicit OfflineBounce(SharedEngine& engine) noexcept : engine_(engine) {}

  // For the audio thread. The first two return the parameters that they put back.

  /// Called before each block.
  ParameterSet follow(bool isOffline, bool isPlaying) noexcept;
  ParameterSet finish() noexcept;
  void noteMidiMoves(const ParameterSet& moved) noexcept;

  /// For any thread: the host has loaded a state, which nothing may undo.
  void keepValues() noexcept { keepsValues_ = true; }

 private:
  void startFromCurrentValues() noexcept;

  SharedEngine& engine_;
  bool isOffline_ = false;
  bool isPlaying_ = false;
  ParameterValues atStart_{};
  ParameterValues leftByMidi_{};
  ParameterSet movedByMidi_;
  std::atomic<bool> keepsValues_{false};
};

}  // namespace gyrefold

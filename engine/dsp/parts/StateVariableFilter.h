#pragma once

#include "dsp/parts/Maths.h"
#include "dsp/parts/Ramp.h"

namespace gyrefold::GYREFOLD_BUILD {

/// One over the Q of a Butterworth section.
inline constexpr float kButterworthDamping = std::numbers::sqrt2_v<float>;

/// The integrator gain that puts a filter's corner at a frequency, which is kept below Nyquist.
inline float warp(float cyclesPerFrame) noexcept {
  constexpr float kHighestCycles = 0.45F;
  return std::tan(std::numbers::pi_v<float> * std::min(cyclesPerFrame, kHighestCycles));
}

/// The coefficients of a `StateVariableFilter` across one block.
struct FilterTuning {
  Ramp<Quad> pull;
  Ramp<Quad> carry;

  void moveTo(Quad warped, Quad damping) noexcept {
    const Quad scale = 2.0F / (1.0F + warped * (warped + damping));
    pull.moveTo(warped * warped * scale);
    carry.moveTo(scale);
  }
};

/// Four trapezoidal two-pole filters. Their state is the low-pass output's level and slope, which stay
/// continuous when the tuning moves.
class StateVariableFilter {
 public:
  /// Both are doubled, which saves a product here and costs the callers none.
  struct Outputs {
    Quad low;
    Quad slope;  ///< The band-pass output times the integrator gain.
  };

  template <class Time>
  Outputs process(Quad input, const FilterTuning& tuning, Time time) noexcept {
    const Quad before = level_;
    const Quad slope = momentum_ + tuning.pull.at(time) * (input - before);
    momentum_ = tuning.carry.at(time) * slope - momentum_;
    level_ += slope;
    return {before + level_, slope};
  }

  void flush() noexcept {
    level_ = flushTiny(level_);
    momentum_ = flushTiny(momentum_);
  }

 private:
  Quad level_{};
  Quad momentum_{};
};

}  // namespace gyrefold::GYREFOLD_BUILD

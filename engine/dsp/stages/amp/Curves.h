#pragma once

#include "dsp/parts/Maths.h"

namespace gyrefold::GYREFOLD_BUILD {

// Both curves bend by x / √(1 + x²). Drive does not raise the signal: it lowers the `knee`, the level at
// which a curve bends, which gives the same shape and leaves quiet signals at their level.
//
// `mean` is the curve's average along the line between two samples (antiderivative anti-aliasing). For this
// bend that is (a + b) / (√(1 + a²) + √(1 + b²)), which holds even when the two are equal.

/// What Clean adds to the signal: nothing up to the knee, and then enough to level off at twice the knee.
struct CleanResidual {
  struct Point {
    Floats within;
    Floats excess;
    Floats root;
  };

  static constexpr bool kAddsToInput = true;
  static constexpr float kSilentUpToKnees = 1.0F;

  static float kneeAt(float driveDb) noexcept { return gainOf(-driveDb); }

  static Point point(Floats value, Floats knee) noexcept {
    const Floats within = clamp(value, -knee, knee);
    const Floats excess = value - within;
    return {within, excess, sqrt(knee * knee + excess * excess)};
  }

  static Floats mean(const Point& from, const Point& to, Floats knee) noexcept {
    // Only the part of the way beyond the knee counts. The nudge makes that all of it for equal samples.
    constexpr float kNudge = 1e-12F;
    const Floats wayBeyond = abs(to.excess - from.excess) + kNudge;
    const Floats way = abs(to.within - from.within) + wayBeyond;
    const Floats roots = from.root + to.root;
    return (from.excess + to.excess) * (knee - 0.5F * roots) * wayBeyond / (roots * way);
  }
};

/// Hot bends everywhere, and off centre, which gives the even harmonics.
struct HotCurve {
  struct Point {
    Floats biased;
    Floats root;
  };

  static constexpr bool kAddsToInput = false;
  static constexpr float kSilentUpToKnees = 0.0F;
  static constexpr float kPreGainDb = 12.0F;

  /// Hot levels off where Clean does, at twice full scale.
  static constexpr float kCeiling = 2.0F;

  // The bias, and the bend's value there. 9, 40 and 41 make a right triangle, so both are exact. At Drive 0,
  // a -12 dBFS sine gains a second harmonic at about -23 dB.
  static constexpr float kBias = 9.0F / 40.0F;
  static constexpr float kBentBias = 9.0F / 41.0F;

  static float kneeAt(float driveDb) noexcept { return kCeiling * gainOf(-driveDb - kPreGainDb); }

  static Point point(Floats value, Floats knee) noexcept {
    const Floats biased = value + kBias * knee;
    return {biased, sqrt(knee * knee + biased * biased)};
  }

  static Floats mean(const Point& from, const Point& to, Floats knee) noexcept {
    return knee * ((from.biased + to.biased) / (from.root + to.root) - kBentBias);
  }
};

}  // namespace gyrefold::GYREFOLD_BUILD

#pragma once

#include "dsp/parts/Simd.h"

namespace gyrefold::GYREFOLD_BUILD {

inline constexpr float kRadiansPerTurn = 2.0F * std::numbers::pi_v<float>;

inline float gainOf(float decibels) noexcept {
  return std::exp(decibels * (std::numbers::ln10_v<float> / 20.0F));
}

inline float decibelsOf(float gain) noexcept {
  return std::log(gain) * (20.0F / std::numbers::ln10_v<float>);
}

/// Exact at both ends.
inline Floats crossfade(Floats from, Floats to, Floats share) noexcept {
  return (1.0F - share) * from + share * to;
}

/// Zero under -300 dBFS. WebAssembly has no flush-to-zero mode, so whatever decays passes through here long
/// before it could become denormal.
template <class Vector>
inline Vector flushTiny(Vector vector) noexcept {
  const auto keepMask = abs(vector) > 1e-15F;
  return __builtin_bit_cast(Vector, __builtin_bit_cast(decltype(keepMask), vector) & keepMask);
}

/// The sine of an angle within three quarters of a turn of zero. Six terms of Taylor's series leave an error
/// of (π/2)¹³ / 13!, which is under a float's rounding.
inline Quad sineOfTurns(Quad turns) noexcept {
  const Quad radians = kRadiansPerTurn * max(min(turns, 0.5F - turns), -0.5F - turns);
  const Quad square = radians * radians;
  Quad sum = broadcast<Quad>(1.0F);
  GYREFOLD_UNROLL
  for (int power = 11; power > 1; power -= 2) {
    sum = 1.0F - sum * (square * (1.0F / static_cast<float>(power * (power - 1))));
  }
  return radians * sum;
}

/// The cosine of an angle within a turn of zero.
inline Quad cosineOfTurns(Quad turns) noexcept { return sineOfTurns(0.25F - abs(turns)); }

}  // namespace gyrefold::GYREFOLD_BUILD

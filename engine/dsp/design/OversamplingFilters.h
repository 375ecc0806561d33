#pragma once

#include <array>
#include <cstddef>

namespace gyrefold {

/// The filters that take the amp to four times the rate and back, in two doublings.
///
/// The first must be steep, so it is recursive; there and back it acts as its all-pass sections in series.
/// The second can be gentle, so it is symmetric; there and back it acts as a whole delay.
struct OversamplingFilters {
  static constexpr std::size_t kSectionCount = 6;
  static constexpr std::size_t kSymmetricDelayFrames = 3;

  /// First-order all-pass coefficients. The even ones form one branch of a half-band filter, the odd the
  /// other.
  std::array<float, kSectionCount> sections{};

  /// Half of the taps that find the point midway between two samples, the innermost first.
  std::array<float, 3> midpoint{};

  /// Half of the taps that halve the rate again. They also lift the treble that the shaper's averaging dulls.
  std::array<float, 6> decimator{};

  /// Of the whole way there and back, at low frequencies.
  std::size_t delayFrames = 0;
};

OversamplingFilters designOversamplingFilters(double sampleRateHz);

}  // namespace gyrefold

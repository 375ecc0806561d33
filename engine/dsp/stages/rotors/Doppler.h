#pragma once

#include "dsp/stages/Bands.h"
#include "dsp/stages/rotors/Arc.h"

namespace gyrefold::GYREFOLD_BUILD {

/// Reads a band at a moving delay: the centre plus the swing on the left, and minus it on the right.
class Doppler {
 public:
  /// Half of the 3 ms that the largest rotor swings from peak to peak.
  static constexpr double kLargestSwingSeconds = 0.0015;

  Doppler() {
    for (std::size_t grade = 0; grade < kGrades.size(); ++grade) {
      const DelayKernel kernel =
          designDelayKernel(kGrades[grade].pairCount, kGrades[grade].highestEdgeCycles);
      for (std::size_t pair = 0; pair < DelayKernel::kMostPairs; ++pair) {
        const auto [even, odd, evenPerBow, oddPerBow] = kernel.pairs[pair];
        kernels_[grade][pair] = {broadcast(even), broadcast(odd), broadcast(evenPerBow),
                                 broadcast(oddPerBow)};
      }
    }
  }

  void prepare(double sampleRateHz) noexcept {
    centreFrames_ =
        static_cast<std::size_t>(std::lround(kLargestSwingSeconds * sampleRateHz)) + DelayKernel::kMostPairs;
  }

  /// The delay of a rotor that faces front or rests.
  [[nodiscard]] std::size_t centreFrames() const noexcept { return centreFrames_; }
  [[nodiscard]] std::size_t longestDelayFrames() const noexcept { return 2 * (centreFrames_ + kLanes); }

  template <std::size_t kGrade = 0>
  void read(const Bands& bands, std::size_t band, Cubic swingFrames, Stereo& output,
            Span span) const noexcept {
    if constexpr (kGrade + 1 < kGrades.size()) {
      if (bands.upperEdgeCycles[band] > kGrades[kGrade].highestEdgeCycles) {
        return read<kGrade + 1>(bands, band, swingFrames, output, span);
      }
    }
    readWith<kGrades[kGrade].pairCount>(kernels_[kGrade], bands, band, swingFrames, output, span);
  }

 private:
  struct Grade {
    std::size_t pairCount;
    float highestEdgeCycles;
  };

  /// A band with less treble needs fewer taps. Each grade ends where its error would pass about -85 dB.
  static constexpr std::array<Grade, 5> kGrades{
      {{0, 0.005F}, {2, 0.04F}, {3, 0.095F}, {4, 0.16F}, {DelayKernel::kMostPairs, 0.5F}}};

  // The two middle samples, counted from the oldest tap.
  static constexpr std::size_t kNewer = DelayKernel::kMostPairs;
  static constexpr std::size_t kOlder = kNewer - 1;

  struct Pair {
    Floats even;
    Floats odd;
    Floats evenPerBow;
    Floats oddPerBow;
  };
  using Kernel = std::array<Pair, DelayKernel::kMostPairs>;

  template <std::size_t kPairs>
  void readWith(const Kernel& kernel, const Bands& bands, std::size_t band, Cubic swingFrames, Stereo& output,
                Span span) const noexcept {
    swingFrames.terms[0] -= 0.5F;  // Rounding then finds the sample before, and the offset from the middle.
    const std::int32_t firstWhole = roundToWhole(swingFrames.at(Vectors(span).begin().time)).whole[0];
    const float* const leftStart = oldestTap(bands, 2 * band, firstWhole + 1, span);
    const float* const rightStart = oldestTap(bands, 2 * band + 1, -firstWhole, span);

    for (const auto [index, time] : Vectors(span)) {
      const auto [whole, offset] = roundToWhole(swingFrames.at(time));
      const float* const left = leftStart + index;
      const float* const right = rightStart + index;

      // Lanes with the same whole delay read consecutive samples. Mostly that is all of them.
      std::int32_t moved = whole[0] - firstWhole;
      FloatsPair sides = interpolate<kPairs>(kernel, offset, left - moved, right + moved);
      for (unsigned lanes = lanesWhere(whole == whole[0]); __builtin_expect(lanes != kAllLanes, 0);) {
        const std::int32_t other = whole[std::countr_one(lanes)];
        moved = other - firstWhole;
        const FloatsPair more = interpolate<kPairs>(kernel, offset, left - moved, right + moved);
        sides = {whole == other ? more.first : sides.first, whole == other ? more.second : sides.second};
        lanes |= lanesWhere(whole == other);
      }
      store(&output.left[index], sides.first);
      store(&output.right[index], sides.second);
    }
  }

  /// Of the longest kernel, when the older of its two middle samples is delayed by the centre and
  /// `extraFrames`.
  [[nodiscard]] const float* oldestTap(const Bands& bands, std::size_t line, std::int32_t extraFrames,
                                       Span span) const noexcept {
    // A later lane with a longer delay loads its vector from a little before.
    const std::size_t delayFrames = centreFrames_ + static_cast<std::size_t>(extraFrames) + kOlder;
    return bands.lines.read(line, span, delayFrames + kLanes) + kLanes;
  }

  /// The left side moves back in time as the right moves forward, so they share their taps, mirrored.
  template <std::size_t kPairs>
  [[gnu::always_inline]] static FloatsPair interpolate(const Kernel& kernel, Floats offset, const float* left,
                                                       const float* right) noexcept {
    const Floats share = offset + 0.5F;
    FloatsPair sides{load(left + kNewer) + share * (load(left + kOlder) - load(left + kNewer)),
                     load(right + kOlder) + share * (load(right + kNewer) - load(right + kOlder))};
    if constexpr (kPairs > 0) {
      const Floats bow = offset * offset - 0.25F;
      Floats leftSum = emptySum();
      Floats rightSum = emptySum();
      GYREFOLD_UNROLL
      for (std::size_t pair = 0; pair < kPairs; ++pair) {
        Floats even = kernel[pair].even;
        Floats odd = kernel[pair].odd;
        if constexpr (kPairs >= DelayKernel::kFewestQuinticPairs) {
          even += bow * kernel[pair].evenPerBow;
          odd += bow * kernel[pair].oddPerBow;
        }
        const Floats behind = even - offset * odd;
        const Floats ahead = even + offset * odd;
        leftSum += behind * load(left + kNewer + pair);
        leftSum += ahead * load(left + kOlder - pair);
        rightSum += behind * load(right + kOlder - pair);
        rightSum += ahead * load(right + kNewer + pair);
      }
      sides.first += bow * leftSum;
      sides.second += bow * rightSum;
    }
    return sides;
  }

  std::array<Kernel, kGrades.size()> kernels_{};
  std::size_t centreFrames_ = 0;
};

}  // namespace gyrefold::GYREFOLD_BUILD

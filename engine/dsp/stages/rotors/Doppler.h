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

  [[nodiscard]] std::size_t centreFrames() const noexcept { return centreFrames_; }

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
    constexpr std::size_t kReach = std::max<std::size_t>(kPairs, 1);
    swingFrames.terms[0] -= 0.5F;  // Rounding then finds the sample before, and the offset from the middle.

    for (const auto [index, time] : Vectors(span)) {
      const auto [whole, offset] = roundToWhole(swingFrames.at(time));
      const std::size_t frame = span.offset + index;
      Floats left{};
      Floats right{};

      // Lanes with the same whole delay read consecutive samples. Mostly that is all of them.
      std::int32_t shared = whole[0];
      unsigned lanesLeft = lanesWhere(whole != shared);
      {
        const auto frames = static_cast<std::size_t>(shared);
        const auto sides = interpolate<kPairs>(
            kernel, offset, bands.lines.read(2 * band, frame, centreFrames_ + frames + kReach) + kReach,
            bands.lines.read(2 * band + 1, frame, centreFrames_ - frames + kReach) + kReach);
        left = sides.first;
        right = sides.second;
      }
      while (lanesLeft != 0) {
        shared = whole[std::countr_zero(lanesLeft)];
        const auto frames = static_cast<std::size_t>(shared);
        const auto sides = interpolate<kPairs>(
            kernel, offset, bands.lines.read(2 * band, frame, centreFrames_ + frames + kReach) + kReach,
            bands.lines.read(2 * band + 1, frame, centreFrames_ - frames + kReach) + kReach);
        left = whole == shared ? sides.first : left;
        right = whole == shared ? sides.second : right;
        lanesLeft &= ~lanesWhere(whole == shared);
      }
      store(&output.left[index], left);
      store(&output.right[index], right);
    }
  }

  /// The left side steps back in time from its sample and the right side forward, so they share their taps.
  template <std::size_t kPairs>
  [[gnu::always_inline]] static FloatsPair interpolate(const Kernel& kernel, Floats offset, const float* left,
                                                       const float* right) noexcept {
    const Floats bow = offset * offset - 0.25F;
    const Floats share = offset + 0.5F;
    const FloatsPair line{load(left) + share * (load(left - 1) - load(left)),
                          load(right) + share * (load(right + 1) - load(right))};
    if constexpr (kPairs == 0) {
      return line;
    } else {
      Floats leftSum = -Floats{};
      Floats rightSum = -Floats{};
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
        leftSum += behind * load(left + pair) + ahead * load(left - 1 - pair);
        rightSum += behind * load(right - pair) + ahead * load(right + 1 + pair);
      }
      return {line.first + bow * leftSum, line.second + bow * rightSum};
    }
  }

  std::array<Kernel, kGrades.size()> kernels_{};
  std::size_t centreFrames_ = 0;
};

}  // namespace gyrefold::GYREFOLD_BUILD

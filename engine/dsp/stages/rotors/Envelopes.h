#pragma once

#include "dsp/parts/PeakMeter.h"
#include "dsp/stages/Bands.h"

namespace gyrefold::GYREFOLD_BUILD {

/// A peak envelope follower for each band's louder channel, with instant attack and exponential release.
class Envelopes {
 public:
  void prepare(double sampleRateHz) noexcept {
    decayPerBlock_ = static_cast<float>(std::exp(-double{kBlockFrames} / (kReleaseSeconds * sampleRateHz)));
  }

  void reset() noexcept {
    blockPeaks_ = {};
    levels_ = broadcast<Quad>(kFloor);
    meterPeaks_ = Quad{};
  }

  void beginBlock() noexcept {
    const Quad peaks = takeBlockPeaks();
    meterPeaks_ = max(meterPeaks_, peaks);
    levels_ = max(max(peaks, levels_ * decayPerBlock_), broadcast<Quad>(kFloor));
  }

  void measurePeaks(const Bands& bands, std::size_t band, Span span) noexcept {
    const float* left = bands.lines.read(2 * band, span, 0);
    const float* right = bands.lines.read(2 * band + 1, span, 0);
    Floats peaks{};
    Floats latest{};
    for (const auto [index, time] : Vectors(span)) {
      peaks = max(peaks, latest);
      latest = max(abs(load(left + index)), abs(load(right + index)));
    }
    blockPeaks_[band].note(max(peaks, withoutSpareLanes(latest, span)));
  }

  /// Samples can miss the crests of a tone at a sixth, a quarter or a third of the rate by up to 3 dB, which
  /// would change a rotor's speed. The midpoints catch the first two, and the steps between samples the last.
  void measureIntersamplePeaks(const Bands& bands, std::size_t band, Span span) noexcept {
    if (bands.upperEdgeCycles[band] < kIntersampleThresholdCycles) return;
    for (const std::size_t line : {2 * band, 2 * band + 1}) {
      const float* samples = bands.lines.read(line, span, 3);
      Floats peaks{};
      Floats latest{};
      for (const auto [index, time] : Vectors(span)) {
        const Floats before = load(samples + index + 1);
        const Floats after = load(samples + index + 2);
        const Floats outer = load(samples + index) + load(samples + index + 3);
        const Floats midpoint = (0.5F + kMidpointBow) * (before + after) - kMidpointBow * outer;
        peaks = max(peaks, latest);
        latest = max(abs(midpoint), kStepGain * abs(after - before));
      }
      blockPeaks_[band].note(max(peaks, withoutSpareLanes(latest, span)));
    }
  }

  [[nodiscard]] float getLevel(std::size_t band) const noexcept { return levels_[band]; }

  /// The highest levels in the blocks that have ended since the last call.
  Quad takeMeterPeaks() noexcept { return std::exchange(meterPeaks_, Quad{}); }

 private:
  static constexpr double kReleaseSeconds = 0.2;

  /// -120 dBFS, where the release ends.
  static constexpr float kFloor = 1e-6F;

  /// With ten samples a cycle, one of them is within 0.45 dB of the crest.
  static constexpr float kIntersampleThresholdCycles = 0.1F;

  // Each estimate is within half a decibel of the tones it is for, and overrates no tone by a whole one.
  static constexpr float kMidpointBow = 0.09F;
  static constexpr float kStepGain = 0.55F;

  Quad takeBlockPeaks() noexcept {
    return Quad{blockPeaks_[0].take(), blockPeaks_[1].take(), blockPeaks_[2].take(), blockPeaks_[3].take()};
  }

  std::array<PeakMeter, kBandCount> blockPeaks_;
  Quad levels_{};
  Quad meterPeaks_{};
  float decayPerBlock_ = 0.0F;
};

}  // namespace gyrefold::GYREFOLD_BUILD

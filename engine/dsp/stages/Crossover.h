#pragma once

#include "dsp/parts/Glide.h"
#include "dsp/parts/StateVariableFilter.h"
#include "dsp/stages/Bands.h"

namespace gyrefold::GYREFOLD_BUILD {

/// Splits the sound into four bands that sum to an all-pass.
///
/// The middle split comes first. Each half then passes the all-pass of the other half's split, which keeps
/// the two in phase, and is split again. The lanes are low left, low right, high left and high right.
class Crossover {
 public:
  void prepare(double sampleRateHz) noexcept { secondsPerFrame_ = static_cast<float>(1.0 / sampleRateHz); }

  void reset() noexcept { filters_ = {}; }

  void aim(const Controls& controls, int blocks) noexcept {
    const CrossoversHz splitsHz =
        limitCrossovers({controls.value(ParameterId::crossover1Hz), controls.value(ParameterId::crossover2Hz),
                         controls.value(ParameterId::crossover3Hz)});
    for (std::size_t split = 0; split < splitsHz.size(); ++split) {
      logCycles_[split].aim(std::log(splitsHz[split] * secondsPerFrame_), blocks);
    }
  }

  void beginBlock() noexcept {
    for (StateVariableFilter& filter : filters_) filter.flush();
    isMoving_ = logCycles_.advance();
    if (!isMoving_) return;

    Quad warped{};
    for (std::size_t split = 0; split < logCycles_.size(); ++split) {
      edgeCycles_[split] = std::exp(logCycles_[split].value());
      warped[split] = warp(edgeCycles_[split]);
    }
    middle_.moveTo(shuffle<1, 1, 1, 1>(warped));
    opposite_.moveTo(shuffle<2, 2, 0, 0>(warped));
    outer_.moveTo(shuffle<0, 0, 2, 2>(warped));
  }

  void process(const Stereo& audio, Bands& bands, Span span) noexcept {
    interleave(audio, input_.data(), span);
    if (isMoving_) {
      filter(span, startOf(span));
    } else {
      filter(span, Steady{});
    }
    deliver(lower_, 0, bands, span);
    deliver(upper_, 1, bands, span);
    bands.lines.commit();
    bands.upperEdgeCycles = edgeCycles_;
    const Quad lower = max(lowerPeaks_, shuffle<1, 0, 3, 2>(lowerPeaks_));
    const Quad upper = max(upperPeaks_, shuffle<1, 0, 3, 2>(upperPeaks_));
    bands.peaks = max(bands.peaks, Quad{lower[0], upper[1], lower[2], upper[3]});
  }

 private:
  using Instants = std::array<Quad, kBlockFrames>;

  struct SplitTuning {
    FilterTuning filter;
    Ramp<Quad> slopeToAllPass;

    void moveTo(Quad warped) noexcept {
      filter.moveTo(warped, broadcast<Quad>(kButterworthDamping));
      slopeToAllPass.moveTo(-2.0F * kButterworthDamping / warped);
    }
  };

  struct Section {
    Quad low;
    Quad allPass;
  };

  template <class Time>
  static Section butterworth(Quad input, StateVariableFilter& filter, const SplitTuning& tuning,
                             Time time) noexcept {
    const auto [low, slope] = filter.process(input, tuning.filter, time);
    return {low, input + tuning.slopeToAllPass.at(time) * slope};
  }

  /// The high-pass needs no filters of its own: it is the all-pass less the low-pass.
  template <class Time>
  static Section linkwitzRiley(Quad input, StateVariableFilter& first, StateVariableFilter& second,
                               const SplitTuning& tuning, Time time) noexcept {
    const auto [low, allPass] = butterworth(input, first, tuning, time);
    return {butterworth(low, second, tuning, time).low, allPass};
  }

  template <class Time>
  void filter(Span span, Time time) noexcept {
    auto filters = filters_;
    Quad lowerPeaks{};
    Quad upperPeaks{};
    for (std::size_t frame = 0; frame < span.count; ++frame, time += 1.0F) {
      const Section middle =
          linkwitzRiley(loadFrame(&input_[2 * frame]), filters[0], filters[1], middle_, time);
      const Quad halves = middle.allPass * Quad{0, 0, 1, 1} + middle.low * Quad{1, 1, -1, -1};
      const Quad inPhase = butterworth(halves, filters[2], opposite_, time).allPass;
      const Section outer = linkwitzRiley(inPhase, filters[3], filters[4], outer_, time);
      lower_[frame] = outer.low;
      upper_[frame] = outer.allPass - outer.low;
      lowerPeaks = max(lowerPeaks, abs(lower_[frame]));
      upperPeaks = max(upperPeaks, abs(upper_[frame]));
    }
    filters_ = filters;
    lowerPeaks_ = lowerPeaks;
    upperPeaks_ = upperPeaks;
  }

  /// The lanes hold `band` and the band two above it.
  static void deliver(const Instants& instants, std::size_t band, Bands& bands, Span span) noexcept {
    const std::array<float*, 4> lines{
        bands.lines.write(2 * band, span), bands.lines.write(2 * band + 1, span),
        bands.lines.write(2 * band + 4, span), bands.lines.write(2 * band + 5, span)};
    for (const auto [index, time] : Vectors(span)) {
      const auto signals = transpose(&instants[index]);
      GYREFOLD_UNROLL
      for (std::size_t lane = 0; lane < 4; ++lane) store(lines[lane] + index, signals[lane]);
    }
  }

  Interleaved input_{};
  Instants lower_{};
  Instants upper_{};
  Quad lowerPeaks_{};
  Quad upperPeaks_{};
  std::array<StateVariableFilter, 5> filters_;
  SplitTuning middle_;
  SplitTuning opposite_;
  SplitTuning outer_;
  Quad edgeCycles_{0.0F, 0.0F, 0.0F, 0.5F};
  Glides<kBandCount - 1> logCycles_;
  float secondsPerFrame_ = 0.0F;
  bool isMoving_ = false;
};

}  // namespace gyrefold::GYREFOLD_BUILD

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
    bands.lines.commit(span);
    bands.upperEdgeCycles = edgeCycles_;
  }

 private:
  using Instants = std::array<Quad, kBlockFrames>;

  /// Each split runs this many frames behind the previous one, so the CPU can overlap their dependency
  /// chains.
  static constexpr std::size_t kLag = 2;

  struct SplitTuning {
    FilterTuning filter;
    Ramp<Quad> slopeToAllPass;

    void moveTo(Quad warped) noexcept {
      filter.moveTo(warped, broadcast<Quad>(kButterworthDamping));
      slopeToAllPass.moveTo(-kButterworthDamping / warped);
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
    for (std::size_t step = 0; step < span.count + 2 * kLag; ++step, time += 1.0F) {
      if (const std::size_t frame = step; frame < span.count) [[likely]] {
        const Section middle =
            linkwitzRiley(loadFrame(&input_[2 * frame]), filters[0], filters[1], middle_, time);
        halves_[frame] = middle.allPass * Quad{0, 0, 1, 1} + middle.low * (Quad{1, 1, -1, -1} / 4.0F);
      }
      if (const std::size_t frame = step - kLag; frame < span.count) [[likely]] {
        halves_[frame] = butterworth(halves_[frame], filters[2], opposite_, time - float{kLag}).allPass;
      }
      if (const std::size_t frame = step - 2 * kLag; frame < span.count) [[likely]] {
        const Section outer =
            linkwitzRiley(halves_[frame], filters[3], filters[4], outer_, time - float{2 * kLag});
        lower_[frame] = outer.low / 4.0F;
        upper_[frame] = outer.allPass - outer.low / 4.0F;
      }
    }
    filters_ = filters;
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
  Instants halves_{};
  Instants lower_{};
  Instants upper_{};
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

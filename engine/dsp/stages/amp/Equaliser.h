#pragma once

#include "dsp/parts/Glide.h"
#include "dsp/parts/StateVariableFilter.h"

namespace gyrefold::GYREFOLD_BUILD {

/// A low shelf, a peak and a high shelf. A shelf has half its gain at its stated frequency. Flat, it does not
/// run.
class Equaliser {
 public:
  void prepare(double sampleRateHz) noexcept {
    lowWarped_ = warp(static_cast<float>(kLowHz / sampleRateHz));
    midWarped_ = warp(static_cast<float>(kMidHz / sampleRateHz));
    highWarped_ = warp(static_cast<float>(kHighHz / sampleRateHz));
  }

  void reset() noexcept { filters_ = {}; }

  void aim(const Controls& controls, int blocks) noexcept {
    gainsDb_[0].aim(controls.value(ParameterId::ampLowDb), blocks);
    gainsDb_[1].aim(controls.value(ParameterId::ampMidDb), blocks);
    gainsDb_[2].aim(controls.value(ParameterId::ampHighDb), blocks);
  }

  void beginBlock() noexcept {
    isMoving_ = gainsDb_.advance();
    if (isMoving_) retune();
    if (isFlat_) return;
    for (StateVariableFilter& filter : filters_) filter.flush();
  }

  void process(Interleaved& frames, Span span) noexcept {
    if (isFlat_) return;
    if (isMoving_) {
      filter(frames, span, startOf(span));
    } else {
      filter(frames, span, Steady{});
    }
  }

 private:
  static constexpr std::size_t kSectionCount = 3;
  static constexpr double kLowHz = 120.0;
  static constexpr double kMidHz = 800.0;
  static constexpr double kHighHz = 6000.0;

  /// A filter's low-pass, band-pass and high-pass outputs add up to its input. A section weights the three.
  struct Weights {
    float low;
    float band;
    float high;
  };

  struct Section {
    FilterTuning tuning;
    Ramp<Quad> ofInput;
    Ramp<Quad> ofSlope;
    Ramp<Quad> ofLow;

    void moveTo(float warped, float damping, Weights weights) noexcept {
      tuning.moveTo(broadcast<Quad>(warped), broadcast<Quad>(damping));
      ofInput.moveTo(broadcast<Quad>(weights.high));
      ofSlope.moveTo(broadcast<Quad>((weights.band - weights.high) * damping / (2.0F * warped)));
      ofLow.moveTo(broadcast<Quad>((weights.low - weights.high) / 2.0F));
    }
  };

  void retune() noexcept {
    isFlat_ = gainsDb_[0].staysAt(0.0F) && gainsDb_[1].staysAt(0.0F) && gainsDb_[2].staysAt(0.0F);
    if (isFlat_) reset();

    // Half of each gain, in decibels. Moving the poles by it makes a cut the mirror image of a boost.
    const float low = gainOf(gainsDb_[0].value() / 2.0F);
    const float mid = gainOf(gainsDb_[1].value() / 2.0F);
    const float high = gainOf(gainsDb_[2].value() / 2.0F);
    sections_[0].moveTo(lowWarped_ / std::sqrt(low), kButterworthDamping, {low * low, low, 1.0F});
    sections_[1].moveTo(midWarped_, kButterworthDamping / mid, {1.0F, mid * mid, 1.0F});
    sections_[2].moveTo(highWarped_ * std::sqrt(high), kButterworthDamping, {1.0F, high, high * high});
  }

  template <class Time>
  void filter(Interleaved& frames, Span span, Time time) noexcept {
    auto filters = filters_;
    for (std::size_t frame = 0; frame < span.count; ++frame, time += 1.0F) {
      Quad signal = loadFrame(&frames[2 * frame]);
      GYREFOLD_UNROLL
      for (std::size_t index = 0; index < kSectionCount; ++index) {
        const Section& section = sections_[index];
        const auto [low, slope] = filters[index].process(signal, section.tuning, time);
        signal = section.ofInput.at(time) * signal + section.ofSlope.at(time) * slope +
                 section.ofLow.at(time) * low;
      }
      storeFrame(&frames[2 * frame], signal);
    }
    filters_ = filters;
  }

  std::array<Section, kSectionCount> sections_;
  std::array<StateVariableFilter, kSectionCount> filters_;
  Glides<kSectionCount> gainsDb_;
  float lowWarped_ = 0.0F;
  float midWarped_ = 0.0F;
  float highWarped_ = 0.0F;
  bool isMoving_ = false;
  bool isFlat_ = true;
};

}  // namespace gyrefold::GYREFOLD_BUILD

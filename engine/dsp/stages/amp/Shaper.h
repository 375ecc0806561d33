#pragma once

#include "dsp/parts/AllPassChain.h"
#include "dsp/parts/History.h"
#include "dsp/parts/Ramp.h"

namespace gyrefold::GYREFOLD_BUILD {

/// How much of the past a shaper needs in order to start in the middle of a sound.
inline constexpr std::size_t kRunUpFrames = 16;

/// Applies a curve to interleaved frames at four times their rate.
template <class Curve>
class Shaper {
 public:
  void prepare(const OversamplingFilters& filters) noexcept {
    for (std::size_t section = 0; section < upSections_.size(); ++section) {
      const float first = filters.sections[2 * section];
      const float second = filters.sections[2 * section + 1];
      upSections_[section] = Quad{first, first, second, second};
      downSections_[section] = Quad{second, second, first, first};
    }
    for (std::size_t tap = 0; tap < midpoint_.size(); ++tap)
      midpoint_[tap] = broadcast(filters.midpoint[tap]);
    for (std::size_t tap = 0; tap < decimator_.size(); ++tap)
      decimator_[tap] = broadcast(filters.decimator[tap]);
  }

  /// Starts afresh, with a run-up over the frames before `input`.
  void start(const float* input, float knee) noexcept {
    const float* past = input - 2 * kRunUpFrames;
    doubled_.reset();
    early_.reset();
    late_.reset();
    up_.settleAt(loadFrame(past));
    down_.settleAt(Quad{});
    std::array<float, 2 * kRunUpFrames> unheard{};
    process(past, unheard.data(), Ramp(knee), {0, kRunUpFrames});
  }

  void beginBlock() noexcept {
    up_.flush();
    down_.flush();
  }

  void process(const float* input, float* output, Ramp<float> knee, Span span) noexcept {
    doubleRate(input, span);
    shape(knee, span);
    decimate(span);
    halveRate(output, span);
    doubled_.advance(span);
    early_.advance(span);
    late_.advance(span);
  }

 private:
  using HalfBand = AllPassChain<OversamplingFilters::kSectionCount / 2>;

  /// At the doubled rate a frame is a Quad: left and right, then left and right half a frame later.
  static constexpr std::size_t kValuesPerFrame = 4;
  using Doubled = History<4, kValuesPerFrame>;

  /// Each symmetric filter reaches this many doubled samples either way, and so delays by as many.
  static constexpr std::size_t kReach = OversamplingFilters::kSymmetricDelayFrames;

  static Floats before(const float* now, std::size_t doubledSamples) noexcept {
    return load(now - 2 * doubledSamples);
  }

  void doubleRate(const float* input, Span span) noexcept {
    HalfBand up = up_;
    const auto sections = upSections_;
    for (std::size_t frame = 0; frame < span.count; ++frame) {
      store(doubled_.now() + kValuesPerFrame * frame, up.process(loadFrame(input + 2 * frame), sections));
    }
    up_ = up;
  }

  /// Doubles the rate again: each step from one sample to the next becomes an early and a late half.
  void shape(Ramp<float> knees, Span span) noexcept {
    for (const auto [index, time] : Vectors<kValuesPerFrame>(span)) {
      const float* now = doubled_.now() + index;
      Floats midway = emptySum();
      GYREFOLD_UNROLL
      for (std::size_t tap = 0; tap < kReach; ++tap) {
        midway += midpoint_[tap] * (before(now, kReach + 1 + tap) + before(now, kReach - tap));
      }
      const Floats knee = knees.at(time);
      const auto middle = Curve::point(midway, knee);
      store(early_.now() + index, Curve::mean(Curve::point(before(now, kReach + 1), knee), middle, knee));
      store(late_.now() + index, Curve::mean(middle, Curve::point(before(now, kReach), knee), knee));
    }
  }

  void decimate(Span span) noexcept {
    for (const auto [index, time] : Vectors<kValuesPerFrame>(span)) {
      const float* early = early_.now() + index;
      const float* late = late_.now() + index;
      Floats sum = emptySum();
      GYREFOLD_UNROLL
      for (std::size_t step = 0; step < kReach; ++step) {
        const std::size_t newer = kReach - 1 - step;
        const std::size_t older = kReach + step;
        sum += decimator_[2 * step] * (before(early, newer) + before(late, older)) +
               decimator_[2 * step + 1] * (before(late, newer) + before(early, older));
      }
      store(&shaped_[index], sum);
    }
  }

  void halveRate(float* output, Span span) noexcept {
    HalfBand down = down_;
    const auto sections = downSections_;
    for (std::size_t frame = 0; frame < span.count; ++frame) {
      const Quad branches = down.process(load<Quad>(&shaped_[kValuesPerFrame * frame]), sections);
      storeFrame(output + 2 * frame, 0.5F * (branches + shuffle<2, 3, 0, 1>(branches)));
    }
    down_ = down;
  }

  Doubled doubled_;
  Doubled early_;
  Doubled late_;
  alignas(sizeof(Floats)) std::array<float, kValuesPerFrame * kBlockFrames> shaped_{};
  std::array<Floats, kReach> midpoint_{};
  std::array<Floats, 2 * kReach> decimator_{};
  HalfBand::Coefficients upSections_{};
  HalfBand::Coefficients downSections_{};
  HalfBand up_;
  HalfBand down_;
};

}  // namespace gyrefold::GYREFOLD_BUILD

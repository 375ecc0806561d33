#pragma once

#include "dsp/parts/Block.h"
#include "dsp/parts/Maths.h"

namespace gyrefold::GYREFOLD_BUILD {

/// Has the phase of a `Shaper` at a fraction of its cost, so that the two can be added or crossfaded.
///
/// That is a short delay and six all-pass sections. Half of the sections run in the upper lanes, and the
/// other half in the lower lanes, on what the upper ones gave one delay ago.
class LinearPath {
 public:
  void prepare(const OversamplingFilters& filters) noexcept {
    scale_ = broadcast<Quad>(1.0F);
    for (std::size_t section = 0; section < kSectionCount; ++section) {
      const float upper = filters.sections[2 * section];
      const float lower = filters.sections[2 * section + 1];
      feedback_[section] = Quad{lower, lower, upper, upper};
      echo_[section] = 1.0F / feedback_[section] - feedback_[section];
      scale_ *= upper * lower;
    }
  }

  /// The next span starts it afresh, as if its first frame had always been there.
  void stop() noexcept { isRunning_ = false; }

  void beginBlock() noexcept {
    for (Quad& memory : state_.memories) memory = flushTiny(memory);
  }

  /// Takes interleaved frames, in place or not.
  void process(const float* input, Interleaved& output, Span span) noexcept {
    if (!isRunning_) start(loadFrame(input));
    State state = state_;
    const Sections feedback = feedback_;
    const Sections echo = echo_;
    for (std::size_t frame = 0; frame < span.count; ++frame) {
      Quad signal = upperHalves(state.delayed[2], loadFrame(input + 2 * frame));
      GYREFOLD_UNROLL
      for (std::size_t section = 0; section < kSectionCount; ++section) {
        // An all-pass divided by its coefficient, which saves a product. `scale_` restores the gain.
        const Quad memory = state.memories[section];
        state.memories[section] = signal - feedback[section] * memory;
        signal += echo[section] * memory;
      }
      state.delayed = {signal, state.delayed[0], state.delayed[1]};
      storeFrame(&output[2 * frame], scale_ * signal);
    }
    state_ = state;
  }

 private:
  static constexpr std::size_t kSectionCount = OversamplingFilters::kSectionCount / 2;
  using Sections = std::array<Quad, kSectionCount>;

  struct State {
    Sections memories{};
    std::array<Quad, OversamplingFilters::kSymmetricDelayFrames> delayed{};
  };

  void start(Quad level) noexcept {
    Quad halfway = level;
    for (const Quad coefficient : feedback_) halfway /= coefficient;
    state_.delayed.fill(halfway);
    Quad signal = upperHalves(halfway, level);
    for (std::size_t section = 0; section < kSectionCount; ++section) {
      state_.memories[section] = signal / (1.0F + feedback_[section]);
      signal /= feedback_[section];
    }
    isRunning_ = true;
  }

  Sections feedback_{};
  Sections echo_{};
  Quad scale_{};
  State state_;
  bool isRunning_ = false;
};

}  // namespace gyrefold::GYREFOLD_BUILD

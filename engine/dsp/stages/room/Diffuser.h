#pragma once

#include "dsp/parts/DelayBank.h"
#include "dsp/parts/Ramp.h"

namespace gyrefold::GYREFOLD_BUILD {

/// Smears each side through Schroeder all-passes in series, so that the room's first echoes are already
/// dense.
class Diffuser {
 public:
  static constexpr std::size_t kLineCount = RoomPlan::kDiffuserCount;

  void prepare(const RoomPlan& plan) {
    delayFrames_ = plan.diffuserFrames;
    lines_.prepare(delayFrames_.back());
  }

  void clear(std::size_t line) noexcept { lines_.clear(line); }

  void beginBlock() noexcept { lines_.beginBlock(); }

  void process(const Stereo& input, Ramp<float> gain, Stereo& output, Span span) noexcept {
    processSide(0, input.left.data(), gain, output.left.data(), span);
    processSide(1, input.right.data(), gain, output.right.data(), span);
    lines_.commit(span);
  }

 private:
  static constexpr std::size_t kStageCount = kLineCount / 2;

  /// At the golden ratio the direct sound and the first echo are equally loud, which gives the lowest peak.
  static constexpr float kFeedback = std::numbers::phi_v<float> - 1.0F;

  /// An offset of -400 dBFS, which keeps a dying tail out of the denormal range.
  static constexpr float kFloor = 1e-20F;

  void processSide(std::size_t side, const float* input, Ramp<float> gain, float* output,
                   Span span) noexcept {
    std::array<const float*, kStageCount> reads{};
    std::array<float*, kStageCount> writes{};
    GYREFOLD_UNROLL
    for (std::size_t stage = 0; stage < kStageCount; ++stage) {
      const std::size_t line = 2 * stage + side;
      reads[stage] = lines_.read(line, span, delayFrames_[line]);
      writes[stage] = lines_.write(line, span);
    }
    for (const auto [index, time] : Vectors(span)) {
      Floats signal = gain.at(time) * load(input + index) + kFloor;
      GYREFOLD_UNROLL
      for (std::size_t stage = 0; stage < kStageCount; ++stage) {
        const Floats echo = load(reads[stage] + index);
        const Floats fed = signal + kFeedback * echo;
        store(writes[stage] + index, fed);
        signal = echo - kFeedback * fed;
      }
      store(output + index, signal);
    }
  }

  DelayBank<kLineCount> lines_;
  std::array<std::size_t, kLineCount> delayFrames_{};
};

}  // namespace gyrefold::GYREFOLD_BUILD

#pragma once

#include "dsp/parts/DelayBank.h"
#include "dsp/parts/Glide.h"

namespace gyrefold::GYREFOLD_BUILD {

/// The room's tail: delay lines whose damped echoes a Hadamard matrix scatters back into all of them.
/// Every line is longer than a block, so a vector holds consecutive frames.
class FeedbackNetwork {
 public:
  static constexpr std::size_t kLineCount = RoomPlan::kLineCount;

  void prepare(const RoomPlan& plan) {
    plan_ = plan;
    lines_.prepare(plan.lineFrames.back().back() + plan.dampingFrames);
    for (std::size_t line = 0; line < kLineCount; ++line) gains_[line] = broadcast(plan.lineGains[line]);
  }

  void clear(std::size_t line) noexcept { lines_.clear(line); }

  /// A change of size crossfades each line to its new length, once the last such fade has ended.
  void beginBlock(std::size_t size, int fadeBlocks) noexcept {
    if (fadeBlocks == 0 || (size != size_ && formerShare_.value() == 0.0F)) {
      formerSize_ = std::exchange(size_, size);
      formerShare_.aim(1.0F, 0);
      formerShare_.aim(0.0F, fadeBlocks);
    }
    formerShare_.advance();
    lines_.beginBlock();
  }

  void process(Stereo& audio, Span span) noexcept {
    Echoes echoes;
    GYREFOLD_UNROLL
    for (std::size_t line = 0; line < kLineCount; ++line) echoes[line] = echoOf(line, size_, span);
    if (!formerShare_.staysAt(0.0F)) fadeFromFormerSize(echoes, span);
    circulate(echoes, audio, span);
    lines_.commit();
  }

 private:
  /// Each line's output, from `dampingFrames` before the span.
  using Echoes = std::array<const float*, kLineCount>;

  // The matrix columns by which the sides enter. Their signs vary along the lines that either side hears,
  // so the first echoes do not pile up in the bass.
  static constexpr std::size_t kLeftColumn = 6;
  static constexpr std::size_t kRightColumn = 11;

  [[nodiscard]] const float* echoOf(std::size_t line, std::size_t size, Span span) const noexcept {
    return lines_.read(line, span.offset, plan_.lineFrames[size][line] + plan_.dampingFrames);
  }

  void fadeFromFormerSize(Echoes& echoes, Span span) noexcept {
    const Ramp share = formerShare_.ramp();
    const auto lead = static_cast<float>(plan_.dampingFrames);
    for (std::size_t line = 0; line < kLineCount; ++line) {
      const float* former = echoOf(line, formerSize_, span);
      const float* current = std::exchange(echoes[line], faded_[line].data());
      for (const auto [index, time] : Vectors({span.offset, span.count + plan_.dampingFrames})) {
        const Floats echo = load(current + index);
        store(&faded_[line][index], echo + share.at(time - lead) * (load(former + index) - echo));
      }
    }
  }

  void circulate(const Echoes& echoes, Stereo& audio, Span span) noexcept {
    const std::size_t dampingFrames = plan_.dampingFrames;
    const float dampingShare = plan_.dampingShare;
    float* const firstLine = lines_.write(0, span);
    const std::ptrdiff_t lineStride = lines_.write(1, span) - firstLine;

    for (const auto [index, time] : Vectors(span)) {
      std::array<Floats, 2> heard{-Floats{}, -Floats{}};
      std::array<Floats, kLineCount> fed;
      GYREFOLD_UNROLL
      for (std::size_t line = 0; line < kLineCount; ++line) {
        const Floats echo = load(echoes[line] + index + dampingFrames);
        heard[line % 2] += echo;
        fed[line] = gains_[line] * (echo + dampingShare * load(echoes[line] + index));
      }
      fed[kLeftColumn] += load(&audio.left[index]);
      fed[kRightColumn] += load(&audio.right[index]);
      store(&audio.left[index], heard[0]);
      store(&audio.right[index], heard[1]);

      scatter<kLineCount>(fed.data());
      float* write = firstLine + index;
      GYREFOLD_UNROLL
      for (std::size_t line = 0; line < kLineCount; ++line)
        store(write + static_cast<std::ptrdiff_t>(line) * lineStride, fed[line]);
    }
  }

  /// The fast Hadamard transform.
  template <std::size_t kCount>
  [[gnu::always_inline]] static void scatter(Floats* lines) noexcept {
    if constexpr (kCount > 1) {
      constexpr std::size_t kHalf = kCount / 2;
      scatter<kHalf>(lines);
      scatter<kHalf>(lines + kHalf);
      GYREFOLD_UNROLL
      for (std::size_t line = 0; line < kHalf; ++line) {
        const Floats other = lines[kHalf + line];
        lines[kHalf + line] = lines[line] - other;
        lines[line] += other;
      }
    }
  }

  std::array<Floats, kLineCount> gains_{};
  std::array<std::array<float, kBlockFrames + RoomPlan::kMostDampingFrames>, kLineCount> faded_{};
  RoomPlan plan_;
  DelayBank<kLineCount> lines_;
  std::size_t size_ = 0;
  std::size_t formerSize_ = 0;
  Glide formerShare_;
};

}  // namespace gyrefold::GYREFOLD_BUILD

#pragma once

#include "dsp/parts/DelayBank.h"
#include "dsp/parts/Glide.h"
#include "dsp/parts/Maths.h"

namespace gyrefold::GYREFOLD_BUILD {

/// The room's tail: four groups of four delay lines, whose damped echoes are scattered among the groups.
/// Every line is longer than a block, so a vector holds consecutive frames.
class FeedbackNetwork {
 public:
  static constexpr std::size_t kLineCount = RoomPlan::kLineCount;

  void prepare(const RoomPlan& plan) {
    plan_ = plan;
    lines_.prepare(plan.lineFrames.back().back() + plan.dampingFrames);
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

  void process(const Stereo& input, Stereo& output, Span span) noexcept {
    silence(output, span);
    for (std::size_t group = 0; group < kGroupSize; ++group) scatter(group, input, output, span);
    lines_.commit(span);
  }

 private:
  static constexpr std::size_t kGroupSize = RoomPlan::kGroupSize;

  /// A group feeds one line of every group. Without this turn, each path would have a twin of equal length
  /// running backwards, and together they would stand out as resonances.
  static constexpr std::size_t kRouteTurn = 5;

  [[nodiscard]] const float* read(std::size_t line, std::size_t size, Span span) const noexcept {
    return lines_.read(line, span, plan_.lineFrames[size][line] + plan_.dampingFrames);
  }

  const float* readFading(std::size_t line, Span span) noexcept {
    const Ramp share = formerShare_.ramp();
    const auto lead = static_cast<float>(plan_.dampingFrames);
    const float* current = read(line, size_, span);
    const float* former = read(line, formerSize_, span);
    float* faded = faded_[line % kGroupSize].data();
    for (const auto [index, time] : Vectors({span.offset, span.count + plan_.dampingFrames})) {
      store(faded + index, crossfade(load(current + index), load(former + index), share.at(time - lead)));
    }
    return faded;
  }

  void scatter(std::size_t group, const Stereo& input, Stereo& output, Span span) noexcept {
    const bool isFading = !formerShare_.staysAt(0.0F);
    const std::size_t dampingFrames = plan_.dampingFrames;
    const float dampingShare = plan_.dampingShare;
    std::array<const float*, kGroupSize> reads{};  // From `dampingFrames` before the span.
    std::array<float*, kGroupSize> writes{};
    std::array<float, kGroupSize> gains{};
    GYREFOLD_UNROLL
    for (std::size_t member = 0; member < kGroupSize; ++member) {
      const std::size_t line = kGroupSize * group + member;
      reads[member] = isFading ? readFading(line, span) : read(line, size_, span);
      writes[member] = lines_.write((kGroupSize * member + group + kRouteTurn) % kLineCount, span);
      gains[member] = plan_.lineGains[line];
    }

    for (const auto [index, time] : Vectors(span)) {
      std::array<Floats, kGroupSize> echoes{};
      GYREFOLD_UNROLL
      for (std::size_t member = 0; member < kGroupSize; ++member) {
        echoes[member] = load(reads[member] + index + dampingFrames);
      }
      add(&output.left[index], echoes[0] + echoes[2]);
      add(&output.right[index], echoes[1] + echoes[3]);
      GYREFOLD_UNROLL
      for (std::size_t member = 0; member < kGroupSize; ++member) {
        echoes[member] = gains[member] * (echoes[member] + dampingShare * load(reads[member] + index));
      }

      // A Hadamard matrix. The sides enter with mixed signs, so that their echoes do not pile up in the bass.
      const Floats firstSum = echoes[0] + echoes[1];
      const Floats firstDifference = echoes[0] - echoes[1];
      const Floats withLeft = echoes[2] + load(&input.left[index]);
      const Floats withRight = echoes[3] + load(&input.right[index]);
      store(writes[0] + index, firstSum + (withLeft + withRight));
      store(writes[1] + index, firstDifference + (withLeft - withRight));
      store(writes[2] + index, firstSum - (withLeft + withRight));
      store(writes[3] + index, firstDifference - (withLeft - withRight));
    }
  }

  std::array<std::array<float, kBlockFrames + RoomPlan::kMostDampingFrames>, kGroupSize> faded_{};
  RoomPlan plan_;
  DelayBank<kLineCount> lines_;
  std::size_t size_ = 0;
  std::size_t formerSize_ = 0;
  Glide formerShare_;
};

}  // namespace gyrefold::GYREFOLD_BUILD

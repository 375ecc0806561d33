#pragma once

#include "dsp/parts/Block.h"

namespace gyrefold::GYREFOLD_BUILD {

/// Delay lines that advance together. Each is a ring of whole blocks followed by a copy of its beginning,
/// so a span can be written or read without wrapping.
template <std::size_t kLineCount>
class DelayBank {
 public:
  void prepare(std::size_t longestDelayFrames) {
    ringFrames_ = ((longestDelayFrames + kMarginFrames) / kBlockFrames + 2) * kBlockFrames;
    lineFrames_ = ringFrames_ + kCopiedFrames;
    memory_.resize(kLineCount * lineFrames_ / kMarginFrames);
  }

  void reset() noexcept {
    for (std::size_t line = 0; line < kLineCount; ++line) clear(line);
    blockStart_ = 0;
  }

  void clear(std::size_t line) noexcept { std::fill_n(samples() + line * lineFrames_, lineFrames_, 0.0F); }

  [[nodiscard]] float* write(std::size_t line, Span span) noexcept {
    return samples() + line * lineFrames_ + blockStart_ + span.offset;
  }

  /// Call once the span is written. Until then, only delays of a block or more can be read.
  void commit() noexcept {
    if (blockStart_ >= kCopiedFrames) return;
    for (std::size_t line = 0; line < kLineCount; ++line) {
      float* ring = samples() + line * lineFrames_;
      const std::size_t end = std::min(blockStart_ + kBlockFrames, kCopiedFrames);
      for (std::size_t index = blockStart_; index < end; index += kLanes) {
        store(ring + ringFrames_ + index, load(ring + index));
      }
    }
  }

  /// A block's worth of samples and the margin, from `delayFrames` before a frame of this block.
  [[nodiscard]] const float* read(std::size_t line, std::size_t frame,
                                  std::size_t delayFrames) const noexcept {
    const std::size_t now = blockStart_ + frame;
    return samples() + line * lineFrames_ + (now < delayFrames ? now + ringFrames_ : now) - delayFrames;
  }

  void beginBlock() noexcept {
    blockStart_ += kBlockFrames;
    if (blockStart_ == ringFrames_) blockStart_ = 0;
  }

 private:
  /// Room for spare lanes and short filters. As one cache line, it also keeps the lines in different sets.
  static constexpr std::size_t kMarginFrames = 16;
  static constexpr std::size_t kCopiedFrames = kBlockFrames + kMarginFrames;

  struct alignas(kMarginFrames * sizeof(float)) CacheLine : std::array<float, kMarginFrames> {};

  [[nodiscard]] float* samples() noexcept { return reinterpret_cast<float*>(memory_.data()); }
  [[nodiscard]] const float* samples() const noexcept {
    return reinterpret_cast<const float*>(memory_.data());
  }

  std::vector<CacheLine> memory_;
  std::size_t ringFrames_ = 0;
  std::size_t lineFrames_ = 0;
  std::size_t blockStart_ = 0;
};

}  // namespace gyrefold::GYREFOLD_BUILD

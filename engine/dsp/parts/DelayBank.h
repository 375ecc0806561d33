#pragma once

#include "dsp/parts/Block.h"

namespace gyrefold::GYREFOLD_BUILD {

inline constexpr std::size_t kCacheLineFloats = 16;

/// Delay lines that advance together. Each is a ring of whole blocks followed by a copy of its beginning, so
/// that a span can be written, and `kReadableFrames` read, without wrapping.
template <std::size_t kLineCount, std::size_t kReadableFrames = kBlockFrames + kCacheLineFloats>
class DelayBank {
 public:
  void prepare(std::size_t longestDelayFrames) {
    // A span and its spare lanes are written before the oldest samples are read.
    const std::size_t neededFrames = longestDelayFrames + kBlockFrames + kLanes;
    ringFrames_ = (neededFrames / kBlockFrames + 1) * kBlockFrames;
    lineFrames_ = ringFrames_ + kReadableFrames;
    memory_ = std::vector<CacheLine>(kLineCount * lineFrames_ / kCacheLineFloats);
    blockStart_ = 0;
  }

  void reset() noexcept {
    for (std::size_t line = 0; line < kLineCount; ++line) clear(line);
  }

  void clear(std::size_t line) noexcept { std::fill_n(samples() + line * lineFrames_, lineFrames_, 0.0F); }

  void beginBlock() noexcept {
    blockStart_ += kBlockFrames;
    if (blockStart_ == ringFrames_) blockStart_ = 0;
  }

  [[nodiscard]] float* write(std::size_t line, Span span) noexcept {
    return samples() + line * lineFrames_ + blockStart_ + span.offset;
  }

  /// Call once the span is written. Until then, only delays of a block or more can be read.
  void commit(Span span) noexcept {
    if (blockStart_ >= kReadableFrames) return;
    const std::size_t ringFrames = ringFrames_;
    const std::size_t end = std::min(blockStart_ + span.end(), kReadableFrames);
    for (std::size_t index = blockStart_ + span.offset / kLanes * kLanes; index < end; index += kLanes) {
      float* sample = samples() + index;
      GYREFOLD_UNROLL
      for (std::size_t line = 0; line < kLineCount; ++line) {
        float* const original = sample + line * (ringFrames + kReadableFrames);
        store(original + ringFrames, load(original));
      }
    }
  }

  [[nodiscard]] const float* read(std::size_t line, Span span, std::size_t delayFrames) const noexcept {
    const std::size_t now = blockStart_ + span.offset;
    return samples() + line * lineFrames_ + ((now < delayFrames ? now + ringFrames_ : now) - delayFrames);
  }

 private:
  static_assert(kReadableFrames % kCacheLineFloats == 0 && kReadableFrames <= 2 * kBlockFrames);

  struct alignas(kCacheLineFloats * sizeof(float)) CacheLine : std::array<float, kCacheLineFloats> {};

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

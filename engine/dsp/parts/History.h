#pragma once

#include "dsp/parts/Block.h"

namespace gyrefold::GYREFOLD_BUILD {

/// A span's values, with the last few frames before it at negative indices.
template <std::size_t kPastFrames, std::size_t kValuesPerFrame>
class History {
 public:
  void reset() noexcept { values_.fill(0.0F); }

  [[nodiscard]] float* now() noexcept { return values_.data() + kPastValues; }

  /// Makes the span part of the past.
  void advance(Span span) noexcept {
    const float* kept = values_.data() + span.count * kValuesPerFrame;
    GYREFOLD_UNROLL
    for (std::size_t index = 0; index < kPastValues; index += kLanes)
      store(&values_[index], load(kept + index));
  }

 private:
  static constexpr std::size_t kPastValues = kPastFrames * kValuesPerFrame;
  static_assert(kPastValues % kLanes == 0);

  alignas(sizeof(Floats)) std::array<float, kPastValues + kBlockFrames * kValuesPerFrame> values_{};
};

}  // namespace gyrefold::GYREFOLD_BUILD

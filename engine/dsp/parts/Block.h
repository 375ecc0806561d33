#pragma once

#include "dsp/parts/Simd.h"

namespace gyrefold::GYREFOLD_BUILD {

/// Controls move once a block. Blocks are counted across calls, so a host's buffer size changes nothing.
inline constexpr std::size_t kBlockFrames = 64;

/// The frames of one block that one call covers.
struct Span {
  std::size_t offset;
  std::size_t count;

  [[nodiscard]] std::size_t end() const noexcept { return offset + count; }
};

/// A span's samples, from index 0. The last vector may run past the span: its spare lanes hold finite
/// leftovers, which nothing may keep.
struct alignas(sizeof(Floats)) Stereo {
  std::array<float, kBlockFrames> left{};
  std::array<float, kBlockFrames> right{};
};

/// The same with the sides in turn, as recursive filters want them.
struct alignas(sizeof(Floats)) Interleaved : std::array<float, 2 * kBlockFrames + kLanes> {};

/// Walks a span a vector at a time: `for (const auto [index, time] : Vectors(span))`.
template <std::size_t kValuesPerFrame = 1>
class Vectors {
 public:
  struct Step {
    std::size_t index;  ///< Of the first lane, in the span's buffers.
    Floats time;        ///< Of each lane, in frames since the block began.

    Step operator*() const noexcept { return *this; }
    bool operator!=(std::size_t end) const noexcept { return index < end; }
    void operator++() noexcept {
      index += kLanes;
      time += float{kLanes} / kValuesPerFrame;
    }
  };

  explicit Vectors(Span span) noexcept : span_(span) {}

  [[nodiscard]] Step begin() const noexcept {
    const auto frames = __builtin_convertvector(laneNumbers() / int{kValuesPerFrame}, Floats);
    return {0, frames + static_cast<float>(static_cast<int>(span_.offset))};
  }

  [[nodiscard]] std::size_t end() const noexcept { return span_.count * kValuesPerFrame; }

 private:
  Span span_;
};

/// A span's last vector, with zeros in the lanes that run past the span.
inline Floats withoutSpareLanes(Floats last, Span span) noexcept {
  const auto lastLane = static_cast<std::int32_t>((span.count - 1) % kLanes);
  return laneNumbers() > lastLane ? Floats{} : last;
}

inline void silence(Stereo& audio, Span span) noexcept {
  for (const auto [index, time] : Vectors(span)) {
    store(&audio.left[index], Floats{});
    store(&audio.right[index], Floats{});
  }
}

inline void interleave(const Stereo& audio, float* frames, Span span) noexcept {
  for (const auto [index, time] : Vectors(span)) {
    const auto [early, late] = zip(load(&audio.left[index]), load(&audio.right[index]));
    store(frames + 2 * index, early);
    store(frames + 2 * index + kLanes, late);
  }
}

inline void deinterleave(const Interleaved& frames, Stereo& audio, Span span) noexcept {
  for (const auto [index, time] : Vectors(span)) {
    const auto [left, right] = unzip(load(&frames[2 * index]), load(&frames[2 * index + kLanes]));
    store(&audio.left[index], left);
    store(&audio.right[index], right);
  }
}

}  // namespace gyrefold::GYREFOLD_BUILD

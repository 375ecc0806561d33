#pragma once

#include "dsp/parts/Block.h"

namespace gyrefold::GYREFOLD_BUILD {

/// Stands in for the time in a block where nothing moves, so that one loop compiles with and without ramps.
struct Steady {
  void operator+=(float /*frames*/) const noexcept {}
  Steady operator-(float /*frames*/) const noexcept { return {}; }
};

/// The time at a span's first frame, for loops that go a frame at a time.
inline Quad startOf(Span span) noexcept { return broadcast<Quad>(static_cast<float>(span.offset)); }

/// A straight line across one block, which starts where the last one ended.
template <class Value>
class Ramp {
 public:
  Ramp() = default;
  explicit Ramp(Value level) noexcept : start_(level), end_(level) {}

  void moveTo(Value end) noexcept {
    start_ = end_;
    end_ = end;
    perFrame_ = (end_ - start_) / float{kBlockFrames};
  }

  [[nodiscard]] Value start() const noexcept { return start_; }
  [[nodiscard]] Value end() const noexcept { return end_; }
  [[nodiscard]] bool staysAt(Value level) const noexcept { return start_ == level && end_ == level; }

  [[nodiscard]] Value at(Steady /*time*/) const noexcept { return end_; }

  template <class Time>
  [[nodiscard]] Time at(Time time) const noexcept {
    return start_ + perFrame_ * time;
  }

 private:
  Value start_{};
  Value end_{};
  Value perFrame_{};
};

inline void addFrames(float* sum, const Interleaved& frames, Ramp<float> gain, Span span) noexcept {
  for (const auto [index, time] : Vectors<2>(span)) add(sum + index, gain.at(time) * load(&frames[index]));
}

}  // namespace gyrefold::GYREFOLD_BUILD

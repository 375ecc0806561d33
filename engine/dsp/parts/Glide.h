#pragma once

#include "dsp/parts/Ramp.h"

namespace gyrefold::GYREFOLD_BUILD {

/// Takes a control to its target in a set number of blocks, easing in and out. A new target keeps the speed
/// reached, so steady automation is followed without stops.
class Glide {
 public:
  /// With no blocks, it jumps.
  void aim(float target, int blocks) noexcept {
    if (blocks == 0) {
      ramp_ = Ramp(target);
    } else if (target == target_) {
      return;
    }
    target_ = target;
    blocksLeft_ = std::max(blocks, 1);
  }

  /// Moves on a block. True while it moves and for one block more, in which ramps that follow it level out.
  bool advance() noexcept {
    if (blocksLeft_ < 0) [[likely]]
      return false;
    ramp_.moveTo(blocksLeft_ > 1 ? value() + nextStep() : target_);
    --blocksLeft_;
    return true;
  }

  /// At the end of this block.
  [[nodiscard]] float value() const noexcept { return ramp_.end(); }
  [[nodiscard]] Ramp<float> ramp() const noexcept { return ramp_; }
  [[nodiscard]] bool staysAt(float level) const noexcept { return ramp_.staysAt(level); }

 private:
  /// The steps lie on a parabola that runs from the last step to zero and adds up to the distance.
  [[nodiscard]] float nextStep() const noexcept {
    const auto blocks = static_cast<float>(blocksLeft_);
    const float distance = target_ - value();
    const float lastStep = ramp_.end() - ramp_.start();
    const float step =
        (6.0F * distance + lastStep * blocks * (blocks - 1.0F)) / ((blocks + 1.0F) * (blocks + 2.0F));
    return clamp(step, min(distance, 0.0F), max(distance, 0.0F));
  }

  Ramp<float> ramp_;
  float target_ = 0.0F;
  int blocksLeft_ = -1;
};

/// Glides that feed one calculation.
template <std::size_t kCount>
struct Glides : std::array<Glide, kCount> {
  bool advance() noexcept {
    bool isMoving = false;
    for (Glide& glide : *this) isMoving |= glide.advance();
    return isMoving;
  }

  [[nodiscard]] Quad values() const noexcept {
    static_assert(kCount == 4);
    return Quad{(*this)[0].value(), (*this)[1].value(), (*this)[2].value(), (*this)[3].value()};
  }
};

}  // namespace gyrefold::GYREFOLD_BUILD

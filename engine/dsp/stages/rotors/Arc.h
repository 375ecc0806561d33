#pragma once

#include "dsp/parts/Block.h"

namespace gyrefold::GYREFOLD_BUILD {

/// A cubic in the time since the block began.
struct Cubic {
  std::array<float, 4> terms;

  [[nodiscard]] Floats at(Floats time) const noexcept {
    return terms[0] + time * (terms[1] + time * (terms[2] + time * terms[3]));
  }
};

/// For each rotor, one block of a sinusoid around a centre, from its values at the block's ends alone.
/// A sinusoid bends in proportion to its value, so the ends give the curvature as well.
class Arc {
 public:
  void moveTo(Quad centre, Quad wave, Quad radiansPerBlock) noexcept {
    // The middle of an arc bends more than its ends tell; the second factor makes up for that.
    const Quad square = radiansPerBlock * radiansPerBlock;
    const Quad bend = square * (1.0F + square * 0.1F) * (1.0F / 6.0F);
    const Quad end = centre + wave;
    constexpr float kPerFrame = 1.0F / kBlockFrames;
    terms_[0] = end_;
    terms_[1] = (end - end_ + bend * (2.0F * wave_ + wave)) * kPerFrame;
    terms_[2] = bend * wave_ * (-3.0F * kPerFrame * kPerFrame);
    terms_[3] = bend * (wave_ - wave) * (kPerFrame * kPerFrame * kPerFrame);
    end_ = end;
    wave_ = wave;
  }

  [[nodiscard]] Cubic of(std::size_t band) const noexcept {
    return {{terms_[0][band], terms_[1][band], terms_[2][band], terms_[3][band]}};
  }

 private:
  std::array<Quad, 4> terms_{};
  Quad end_{};
  Quad wave_{};
};

}  // namespace gyrefold::GYREFOLD_BUILD

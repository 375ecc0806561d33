#pragma once

#include <algorithm>
#include <array>
#include <cmath>
#include <limits>
#include <random>
#include <span>
#include <vector>

#include "dsp/Engine.h"
#include "parameters/Taper.h"

namespace gyrefold {

/// A seeded host that does everything a host may, and sends values that none should.
class RandomSession {
 public:
  RandomSession(Engine& engine, unsigned seed) : engine_(engine), random_(seed) {}

  /// Changes something, processes a block and returns its left side. Allocates nothing.
  std::span<const float> step() noexcept {
    change();

    // Each block ends where its buffer does, so that a sanitizer sees one frame too many.
    const std::size_t frameCount = below(oneIn(8) ? kMaxFrames : 80);
    const auto left = std::span(left_).last(frameCount);
    const auto right = std::span(right_).last(frameCount);
    fill(left);
    fill(right);
    const bool isMonoInput = oneIn(4);
    const bool isMonoOutput = isMonoInput && oneIn(2);
    engine_.process(left.data(), isMonoInput ? left.data() : right.data(), left.data(),
                    isMonoOutput ? nullptr : right.data(), frameCount);
    return left;
  }

 private:
  using Limits = std::numeric_limits<float>;
  static constexpr std::size_t kMaxFrames = 3000;
  static constexpr std::array kWildValues{Limits::quiet_NaN(),
                                          Limits::infinity(),
                                          -Limits::infinity(),
                                          Limits::max(),
                                          Limits::lowest(),
                                          Limits::denorm_min(),
                                          0.0F};

  std::size_t below(std::size_t limit) noexcept { return random_() % limit; }
  bool oneIn(std::size_t count) noexcept { return below(count) == 0; }
  float between(float low, float high) noexcept { return std::uniform_real_distribution(low, high)(random_); }
  float sometimesWild(float value) noexcept {
    return oneIn(20) ? kWildValues[below(kWildValues.size())] : value;
  }
  float valueFor(ParameterId id) noexcept {
    return sometimesWild(valueAt(infoOf(id), between(-0.25F, 1.25F)));
  }

  void change() noexcept {
    if (oneIn(3)) {
      const ParameterId id = kParameterIds[below(kParameterCount)];
      engine_.setParameter(id, valueFor(id));
    }
    if (oneIn(60)) {
      ParameterValues patch{};
      for (const ParameterId id : kParameterIds) patch[indexOf(id)] = valueFor(id);
      engine_.setParameters(patch);
    }
    if (oneIn(20)) engine_.setTransport({sometimesWild(between(1, 999)), sometimesWild(between(-8, 1e5F))});
    if (oneIn(80)) engine_.setTransport({});
    if (oneIn(80)) engine_.setSolo(oneIn(2) ? 0 : random_());
    if (oneIn(100)) amplitude_ = oneIn(2) ? 0.0F : between(0, 2);
    if (oneIn(500)) engine_.reset();
  }

  void fill(std::span<float> samples) noexcept {
    for (float& sample : samples) sample = amplitude_ * between(-1, 1);
    if (!samples.empty() && amplitude_ > 0) samples.back() = sometimesWild(samples.back());
  }

  Engine& engine_;
  std::minstd_rand random_;
  float amplitude_ = 0.5F;
  std::vector<float> left_ = std::vector<float>(kMaxFrames);
  std::vector<float> right_ = std::vector<float>(kMaxFrames);
};

}  // namespace gyrefold

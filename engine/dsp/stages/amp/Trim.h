#pragma once

#include "dsp/parts/Maths.h"

namespace gyrefold::GYREFOLD_BUILD {

/// The gain after a curve that keeps a -12 dBFS sine as loud as it came in, measured for each decibel of
/// Drive.
template <class Curve>
class Trim {
 public:
  Trim() noexcept {
    Cycle sine{};
    for (std::size_t index = 0; index < kCycleFrames; ++index) {
      sine[index] =
          gainOf(kReferenceDb) * std::sin(kRadiansPerTurn * static_cast<float>(index) / kCycleFrames);
    }
    for (std::size_t driveDb = 0; driveDb < gains_.size(); ++driveDb) {
      gains_[driveDb] =
          static_cast<float>(loudness(sine) / loudness(shape(sine, static_cast<float>(driveDb))));
    }
  }

  [[nodiscard]] float at(float driveDb) const noexcept {
    const auto below = static_cast<unsigned>(driveDb);
    return gains_[below] + (driveDb - static_cast<float>(below)) * (gains_[below + 1] - gains_[below]);
  }

 private:
  static constexpr float kReferenceDb = -12.0F;
  static constexpr std::size_t kCycleFrames = 256;
  using Cycle = std::array<float, kCycleFrames>;

  static Cycle shape(Cycle cycle, float driveDb) noexcept {
    const Floats knee = broadcast(Curve::kneeAt(driveDb));
    for (std::size_t index = 0; index < kCycleFrames; index += kLanes) {
      const Floats input = load(&cycle[index]);
      const auto point = Curve::point(input, knee);
      store(&cycle[index], Curve::mean(point, point, knee) + (Curve::kAddsToInput ? input : Floats{}));
    }
    return cycle;
  }

  /// Without its DC, which the amp removes.
  static double loudness(const Cycle& cycle) noexcept {
    double sum = 0.0;
    double sumOfSquares = 0.0;
    for (const double sample : cycle) {
      sum += sample;
      sumOfSquares += sample * sample;
    }
    return std::sqrt(sumOfSquares - sum * sum / kCycleFrames);
  }

  std::array<float, static_cast<std::size_t>(infoOf(ParameterId::ampDriveDb).max) + 2> gains_{};
};

}  // namespace gyrefold::GYREFOLD_BUILD

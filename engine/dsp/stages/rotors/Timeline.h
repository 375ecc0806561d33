#pragma once

#include "dsp/parts/Simd.h"

namespace gyrefold::GYREFOLD_BUILD {

/// The host's tempo and position, carried on to wherever a block begins.
class Timeline {
 public:
  void prepare(double sampleRateHz) noexcept { minutesPerFrame_ = 1.0 / (60.0 * sampleRateHz); }

  void aim(const Controls& controls) noexcept { ownTempoBpm_ = controls.value(ParameterId::tempoBpm); }

  void set(const HostTransport& transport) noexcept {
    host_ = transport;
    framesSinceSet_ = 0.0;
    const double tempoBpm = host_.tempoBpm.value_or(0.0);
    const bool isTempoSane = tempoBpm >= kSlowestBpm && tempoBpm <= kFastestBpm;
    const bool isPositionSane = std::abs(host_.positionBeats.value_or(0.0)) <= kFurthestBeats;
    if (!isTempoSane) host_.tempoBpm.reset();
    if (!isPositionSane) host_.positionBeats.reset();
  }

  void advance(std::size_t frameCount) noexcept { framesSinceSet_ += static_cast<int>(frameCount); }

  [[nodiscard]] double tempoBpm() const noexcept { return host_.tempoBpm.value_or(ownTempoBpm_); }

  /// Present only while the host plays.
  [[nodiscard]] std::optional<double> positionBeats() const noexcept {
    if (!host_.positionBeats) return std::nullopt;
    return *host_.positionBeats + framesSinceSet_ * minutesPerFrame_ * tempoBpm();
  }

 private:
  // Beyond any music. Values outside these, and NaN, count as missing.
  static constexpr double kSlowestBpm = 1.0;
  static constexpr double kFastestBpm = 10000.0;
  static constexpr double kFurthestBeats = 1e9;

  HostTransport host_;
  double ownTempoBpm_ = 0.0;
  double framesSinceSet_ = 0.0;
  double minutesPerFrame_ = 0.0;
};

}  // namespace gyrefold::GYREFOLD_BUILD

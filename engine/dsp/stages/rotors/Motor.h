#pragma once

#include "dsp/parts/Block.h"
#include "dsp/parts/Maths.h"
#include "dsp/stages/rotors/Timeline.h"

namespace gyrefold::GYREFOLD_BUILD {

/// One rotor's speed and angle, a block at a time. Doubles keep the slowest ramps and turns from stalling.
class Motor {
 public:
  void prepare(double sampleRateHz) noexcept { blockSeconds_ = kBlockFrames / sampleRateHz; }

  void aim(const Controls& controls, std::size_t band) noexcept {
    const auto mode = controls.choice<SpeedMode>(ParameterId::speedMode);
    const bool isFast = mode == SpeedMode::fast;
    const ParameterId note = bandParameter(band, isFast ? BandField::fastNote : BandField::slowNote);
    isOff_ = mode == SpeedMode::off;
    isSynced_ = !isOff_ && controls.isOn(ParameterId::sync);
    freeHz_ = isOff_ ? 0.0F : controls.value(band, isFast ? BandField::fastHz : BandField::slowHz);
    noteBeats_ = kNoteBeats[controls.choice<std::size_t>(note)];
    velocity_ = controls.share(bandParameter(band, BandField::velocityPct));
    riseShare_ = shareOfGapPerBlock(controls.value(band, BandField::accelS));
    fallShare_ = shareOfGapPerBlock(controls.value(band, BandField::decelS));
  }

  /// Faces front, already at the mode's speed.
  void start(const Timeline& timeline) noexcept {
    speedHz_ = modeHz(timeline);
    catchUpHz_ = 0.0;
    turns_ = 0.0;
    presence_ = isOff_ ? 0.0 : 1.0;
  }

  /// Moves to the end of the block that begins now. The envelope is the band's linear level.
  void advance(float envelope, const Timeline& timeline) noexcept {
    const double targetHz = std::min(modeHz(timeline) * velocityFactor(envelope), kFastestHz);
    speedHz_ += (targetHz - speedHz_) * (targetHz > speedHz_ ? riseShare_ : fallShare_);
    if (isOff_ && speedHz_ < kStopHz) speedHz_ = 0.0;

    catchUpHz_ =
        approach(catchUpHz_, catchUpGoalHz(targetHz, timeline), kMostCatchUpHz / kCatchUpOnsetSeconds);
    presence_ = approach(presence_, presenceGoal(), 1.0 / kFadeSeconds);

    turns_ += turnsPerBlock();
    if (std::abs(turns_) > 0.5) turns_ -= std::copysign(1.0, turns_);
  }

  [[nodiscard]] bool hasVelocity() const noexcept { return velocity_ != 0.0F; }
  [[nodiscard]] double speedHz() const noexcept { return speedHz_; }
  [[nodiscard]] double turnsPerBlock() const noexcept { return (speedHz_ + catchUpHz_) * blockSeconds_; }

  /// The angle from the front at the block's end, within half a turn.
  [[nodiscard]] double turns() const noexcept { return turns_; }

  /// How much of the rotor's modulation is heard: 1 while it runs, 0 at rest.
  [[nodiscard]] double presence() const noexcept { return presence_; }

 private:
  static constexpr double kFastestHz = 20.0;
  static constexpr double kStopHz = 0.05;

  // In Off, modulation fades with the speed from here down, but never faster than this.
  static constexpr double kFadeFromHz = 0.4;
  static constexpr double kFadeSeconds = 0.25;

  // Velocity has no effect at the pivot, and doubles or halves the speed one range away from it.
  static constexpr float kVelocityPivotDb = -24.0F;
  static constexpr float kVelocityRangeDb = 24.0F;

  // A rotor this near its speed is drawn to the bar. The worst jump, half a turn, takes under a second.
  static constexpr double kSettledShare = 0.02;
  static constexpr double kLockSeconds = 0.12;
  static constexpr double kMostCatchUpHz = 1.5;
  static constexpr double kCatchUpOnsetSeconds = 0.05;

  /// 1 - exp(-x) by its Padé approximant, since a block is far shorter than any ramp.
  [[nodiscard]] double shareOfGapPerBlock(double timeConstantSeconds) const noexcept {
    return blockSeconds_ / (timeConstantSeconds + blockSeconds_ / 2.0);
  }

  [[nodiscard]] double approach(double value, double goal, double mostPerSecond) const noexcept {
    if (value == goal) [[likely]]
      return goal;
    return std::clamp(goal, value - mostPerSecond * blockSeconds_, value + mostPerSecond * blockSeconds_);
  }

  [[nodiscard]] double beatsPerTurn(const Timeline& timeline) const noexcept {
    double beats = noteBeats_;
    while (timeline.tempoBpm() > 60.0 * kFastestHz * beats) beats *= 2.0;
    return beats;
  }

  [[nodiscard]] double modeHz(const Timeline& timeline) const noexcept {
    return isSynced_ ? timeline.tempoBpm() / (60.0 * beatsPerTurn(timeline)) : freeHz_;
  }

  [[nodiscard]] double velocityFactor(float envelope) const noexcept {
    if (!hasVelocity()) return 1.0;
    const float loudness = (decibelsOf(envelope) - kVelocityPivotDb) / kVelocityRangeDb;
    return std::exp2(static_cast<double>(velocity_ * std::clamp(loudness, -1.0F, 1.0F)));
  }

  [[nodiscard]] double catchUpGoalHz(double targetHz, const Timeline& timeline) const noexcept {
    if (!isSynced_ || hasVelocity()) return 0.0;
    const std::optional<double> positionBeats = timeline.positionBeats();
    if (!positionBeats || std::abs(speedHz_ - targetHz) > std::max(kSettledShare * targetHz, kStopHz))
      return 0.0;
    const double turnsBehind = *positionBeats / beatsPerTurn(timeline) - turns_;
    return std::clamp((turnsBehind - std::rint(turnsBehind)) / kLockSeconds, -kMostCatchUpHz, kMostCatchUpHz);
  }

  [[nodiscard]] double presenceGoal() const noexcept {
    return isOff_ ? std::clamp((speedHz_ - kStopHz) / (kFadeFromHz - kStopHz), 0.0, 1.0) : 1.0;
  }

  double blockSeconds_ = 0.0;
  double freeHz_ = 0.0;
  double noteBeats_ = 1.0;
  double riseShare_ = 0.0;
  double fallShare_ = 0.0;
  float velocity_ = 0.0F;
  bool isOff_ = false;
  bool isSynced_ = false;

  double speedHz_ = 0.0;
  double catchUpHz_ = 0.0;
  double turns_ = 0.0;
  double presence_ = 0.0;
};

}  // namespace gyrefold::GYREFOLD_BUILD

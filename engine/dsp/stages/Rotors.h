#pragma once

#include "dsp/parts/Glide.h"
#include "dsp/stages/rotors/Doppler.h"
#include "dsp/stages/rotors/Envelopes.h"
#include "dsp/stages/rotors/Motor.h"

namespace gyrefold::GYREFOLD_BUILD {

/// Gives each band its rotor's Doppler shift and tremolo, then its level, and sums the four.
class Rotors {
 public:
  void prepare(double sampleRateHz) noexcept {
    for (Motor& motor : motors_) motor.prepare(sampleRateHz);
    doppler_.prepare(sampleRateHz);
    largestSwingFrames_ = static_cast<float>(Doppler::kLargestSwingSeconds * sampleRateHz);
    envelopes_.prepare(sampleRateHz);
  }

  void reset() noexcept { envelopes_.reset(); }

  [[nodiscard]] const Doppler& doppler() const noexcept { return doppler_; }

  void aim(const Controls& controls, int blocks) noexcept {
    for (std::size_t band = 0; band < kBandCount; ++band) {
      motors_[band].aim(controls, band);
      sizes_[band].aim(controls.share(bandParameter(band, BandField::sizePct)), blocks);
      depths_[band].aim(controls.share(bandParameter(band, BandField::modPct)), blocks);
      pans_[band].aim(controls.share(bandParameter(band, BandField::panPct)), blocks);
      levels_[band].aim(controls.isHeard(band) ? gainOf(controls.value(band, BandField::levelDb)) : 0.0F,
                        blocks);
    }
  }

  void start(const Timeline& timeline) noexcept {
    for (Motor& motor : motors_) motor.start(timeline);
    drawArcs();
  }

  void beginBlock(const Timeline& timeline) noexcept {
    envelopes_.beginBlock();
    for (std::size_t band = 0; band < kBandCount; ++band)
      motors_[band].advance(envelopes_.getLevel(band), timeline);
    sizes_.advance();
    depths_.advance();
    pans_.advance();
    levels_.advance();
    drawArcs();
  }

  void process(const Bands& bands, Stereo& sum, Span span) noexcept {
    silence(sum, span);
    for (std::size_t band = 0; band < kBandCount; ++band) {
      envelopes_.measurePeaks(bands, band, span);
      if (motors_[band].hasVelocity()) envelopes_.measureIntersamplePeaks(bands, band, span);
      doppler_.read(bands, band, swingFrames_.of(band), shifted_, span);
      addWithTremolo(band, sum, span);
    }
  }

  /// The motors stand at the block's end, so their angles are turned back by the frames still to come.
  void report(Readings& readings, std::size_t framesToCome) noexcept {
    const Quad peaks = envelopes_.takeMeterPeaks();
    for (std::size_t band = 0; band < kBandCount; ++band) {
      const Motor& motor = motors_[band];
      const double turns =
          motor.turns() - motor.turnsPerBlock() * static_cast<double>(framesToCome) / kBlockFrames;
      const float radians = kRadiansPerTurn * static_cast<float>(turns - std::floor(turns));
      readings.bandPeaks[band] = peaks[band];
      readings.rotors[band] = {.currentHz = static_cast<float>(motor.speedHz()),
                               .phaseRad = radians < kRadiansPerTurn ? radians : 0.0F,
                               .envelopeDb = decibelsOf(envelopes_.getLevel(band))};
    }
  }

 private:
  /// Full Pan shifts each side's tremolo by a quarter turn.
  static constexpr float kWidestPanTurns = 0.25F;

  void addWithTremolo(std::size_t band, Stereo& sum, Span span) const noexcept {
    const Cubic leftGains = leftGains_.of(band);
    const Cubic rightGains = rightGains_.of(band);
    const bool isCentred = pans_[band].staysAt(0.0F);
    for (const auto [index, time] : Vectors(span)) {
      Floats gain = leftGains.at(time);
      add(&sum.left[index], gain * load(&shifted_.left[index]));
      if (!isCentred) [[unlikely]]
        gain = rightGains.at(time);
      add(&sum.right[index], gain * load(&shifted_.right[index]));
    }
  }

  template <double (Motor::*kRead)() const noexcept>
  [[nodiscard]] Quad gather() const noexcept {
    return Quad{static_cast<float>((motors_[0].*kRead)()), static_cast<float>((motors_[1].*kRead)()),
                static_cast<float>((motors_[2].*kRead)()), static_cast<float>((motors_[3].*kRead)())};
  }

  void drawArcs() noexcept {
    const Quad turns = gather<&Motor::turns>();
    const Quad radiansPerBlock = kRadiansPerTurn * gather<&Motor::turnsPerBlock>();
    const Quad presence = gather<&Motor::presence>();
    const Quad eased = presence * presence * (3.0F - 2.0F * presence);

    const Quad swing = largestSwingFrames_ * sizes_.values() * eased;
    swingFrames_.moveTo(Quad{}, swing * sineOfTurns(turns), radiansPerBlock);

    const Quad level = levels_.values();
    const Quad tremolo = level * 0.5F * depths_.values() * eased;
    const Quad panTurns = kWidestPanTurns * pans_.values();
    leftGains_.moveTo(level - tremolo, tremolo * cosineOfTurns(turns + panTurns), radiansPerBlock);
    rightGains_.moveTo(level - tremolo, tremolo * cosineOfTurns(turns - panTurns), radiansPerBlock);
  }

  Doppler doppler_;
  Envelopes envelopes_;
  Stereo shifted_;
  Arc swingFrames_;
  Arc leftGains_;
  Arc rightGains_;
  std::array<Motor, kBandCount> motors_;
  Glides<kBandCount> sizes_;
  Glides<kBandCount> depths_;
  Glides<kBandCount> pans_;
  Glides<kBandCount> levels_;
  float largestSwingFrames_ = 0.0F;
};

}  // namespace gyrefold::GYREFOLD_BUILD

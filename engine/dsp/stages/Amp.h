#pragma once

#include "dsp/stages/amp/CleanChannel.h"
#include "dsp/stages/amp/Drive.h"
#include "dsp/stages/amp/Equaliser.h"
#include "dsp/stages/amp/HotChannel.h"

namespace gyrefold::GYREFOLD_BUILD {

/// Clean or Hot drive, then the equaliser. The two channels are in phase, so a change of type is a crossfade.
class Amp {
 public:
  void prepare(const OversamplingFilters& filters, double sampleRateHz) noexcept {
    clean_.prepare(filters, sampleRateHz);
    hot_.prepare(filters, sampleRateHz);
    equaliser_.prepare(sampleRateHz);
  }

  void reset() noexcept {
    input_.reset();
    clean_.reset();
    hot_.reset();
    equaliser_.reset();
  }

  void aim(const Controls& controls, int blocks) noexcept {
    driveDb_.aim(controls.value(ParameterId::ampDriveDb), blocks);
    hotShare_.aim(controls.choice<AmpType>(ParameterId::ampType) == AmpType::hot ? 1.0F : 0.0F, blocks);
    equaliser_.aim(controls, blocks);
  }

  void beginBlock() noexcept {
    const bool isDriveMoving = driveDb_.advance();
    const bool isTypeMoving = hotShare_.advance();
    if (isDriveMoving || isTypeMoving) {
      clean_.moveTo(driveDb_.value(), 1.0F - hotShare_.value());
      hot_.moveTo(driveDb_.value(), hotShare_.value());
    }
    clean_.beginBlock();
    hot_.beginBlock();
    equaliser_.beginBlock();
  }

  void process(Stereo& audio, Span span) noexcept {
    interleave(audio, input_.now(), span);
    for (const auto [index, time] : Vectors<2>(span)) store(&output_[index], Floats{});
    clean_.addTo(output_, input_.now(), span);
    hot_.addTo(output_, input_.now(), span);
    equaliser_.process(output_, span);
    input_.advance(span);
    deinterleave(output_, audio, span);
  }

 private:
  History<kRunUpFrames, 2> input_;
  Interleaved output_{};
  Drive<CleanChannel> clean_;
  Drive<HotChannel> hot_;
  Equaliser equaliser_;
  Glide driveDb_;
  Glide hotShare_;
};

}  // namespace gyrefold::GYREFOLD_BUILD

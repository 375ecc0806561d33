#pragma once

#include "dsp/stages/amp/Curves.h"
#include "dsp/stages/amp/DcRemover.h"
#include "dsp/stages/amp/Drive.h"
#include "dsp/stages/amp/Equaliser.h"
#include "dsp/stages/amp/LinearPath.h"

namespace gyrefold::GYREFOLD_BUILD {

/// Clean or Hot drive, then the equaliser. Clean is the linear path plus a residual, and Hot a curve alone.
/// All three are in phase, so a change of type is a crossfade.
class Amp {
 public:
  void prepare(const OversamplingFilters& filters, double sampleRateHz) noexcept {
    clean_.prepare(filters);
    hot_.prepare(filters);
    dcRemover_.prepare(sampleRateHz);
    linearPath_.prepare(filters);
    equaliser_.prepare(sampleRateHz);
  }

  void reset() noexcept {
    input_.reset();
    clean_.reset();
    hot_.reset();
    dcRemover_.reset();
    linearPath_.stop();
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
    dcRemover_.beginBlock();
    linearPath_.beginBlock();
    equaliser_.beginBlock();
  }

  void process(Stereo& audio, Span span) noexcept {
    interleave(audio, input_.now(), span);
    for (const auto [index, time] : Vectors<2>(span)) store(&output_[index], Floats{});
    const bool isClipping = clean_.addTo(output_, input_.now(), span);
    const bool isHot = hot_.addTo(output_, input_.now(), span);
    dcRemover_.process(output_, isClipping || isHot, span);
    addLinearPath(span);
    equaliser_.process(output_, span);
    input_.advance(span);
    deinterleave(output_, audio, span);
  }

 private:
  void addLinearPath(Span span) noexcept {
    if (clean_.gain().staysAt(0.0F)) return linearPath_.stop();
    linearPath_.process(input_.now(), linear_, span);
    addFrames(output_.data(), linear_, clean_.gain(), span);
  }

  History<kRunUpFrames, 2> input_;
  Interleaved linear_{};
  Interleaved output_{};
  Drive<CleanResidual> clean_;
  Drive<HotCurve> hot_;
  DcRemover dcRemover_;
  LinearPath linearPath_;
  Equaliser equaliser_;
  Glide driveDb_;
  Glide hotShare_;
};

}  // namespace gyrefold::GYREFOLD_BUILD

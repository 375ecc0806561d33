#pragma once

#include "dsp/stages/amp/Curves.h"
#include "dsp/stages/amp/DcRemover.h"
#include "dsp/stages/amp/Shaper.h"

namespace gyrefold::GYREFOLD_BUILD {

/// Hot is never linear, so the whole signal takes the oversampled way.
class HotChannel {
 public:
  using Curve = HotCurve;

  void prepare(const OversamplingFilters& filters, double sampleRateHz) noexcept {
    shaper_.prepare(filters);
    dcRemover_.prepare(sampleRateHz);
  }

  void start(const float* input, float knee) noexcept {
    shaper_.start(input, knee);
    dcRemover_.reset();
  }

  void beginBlock() noexcept {
    shaper_.beginBlock();
    dcRemover_.beginBlock();
  }

  void process(const float* input, Interleaved& output, Ramp<float> knee, Span span) noexcept {
    shaper_.process(input, output.data(), knee, span);
    dcRemover_.process(output, span);
  }

 private:
  Shaper<Curve> shaper_;
  DcRemover dcRemover_;
};

}  // namespace gyrefold::GYREFOLD_BUILD

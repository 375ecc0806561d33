#pragma once

#include "dsp/stages/amp/Curves.h"
#include "dsp/stages/amp/DcRemover.h"
#include "dsp/stages/amp/LinearPath.h"
#include "dsp/stages/amp/Shaper.h"

namespace gyrefold::GYREFOLD_BUILD {

/// The linear path, plus an oversampled residual that runs only around samples which pass the knee.
class CleanChannel {
 public:
  using Curve = CleanResidual;

  void prepare(const OversamplingFilters& filters, double sampleRateHz) noexcept {
    linearPath_.prepare(filters);
    shaper_.prepare(filters);
    dcRemover_.prepare(sampleRateHz);
  }

  void start(const float* input, float /*knee*/) noexcept {
    linearPath_.start(input - 2 * LinearPath::kInputDelayFrames);
    blocksToShape_ = 0;
    hasResidual_ = false;
  }

  void beginBlock() noexcept {
    linearPath_.beginBlock();
    if (!hasResidual_) return;
    shaper_.beginBlock();
    dcRemover_.beginBlock();
    if (blocksToShape_ > 0) --blocksToShape_;
    hasResidual_ = blocksToShape_ > 0 || !dcRemover_.isSpent();
  }

  void process(const float* input, Interleaved& output, Ramp<float> knee, Span span) noexcept {
    linearPath_.process(input - 2 * LinearPath::kInputDelayFrames, output, span);
    const std::size_t firstOver = firstFrameOver(input, knee, span);
    if (!hasResidual_ && firstOver == span.count) return;

    findResidual(input, firstOver, knee, span);
    for (const auto [index, time] : Vectors<2>(span)) {
      store(&output[index], load(&output[index]) + load(&residual_[index]));
    }
  }

 private:
  /// The block of the last loud sample, and time for the half-band filter to ring down by 120 dB.
  static constexpr int kRingingBlocks = 4;

  /// The span's length if there is none.
  static std::size_t firstFrameOver(const float* input, Ramp<float> knee, Span span) noexcept {
    for (const auto [index, time] : Vectors<2>(span)) {
      const unsigned lanes = lanesWhere(abs(load(input + index)) > knee.at(time));
      if (lanes != 0)
        return std::min((index + static_cast<std::size_t>(std::countr_zero(lanes))) / 2, span.count);
    }
    return span.count;
  }

  /// The shaper starts on the very frame that needs it, so that it cannot matter where spans begin.
  void findResidual(const float* input, std::size_t firstOver, Ramp<float> knee, Span span) noexcept {
    const bool wasShaping = blocksToShape_ > 0;
    const std::size_t first = wasShaping ? 0 : firstOver;
    const Span shaped{span.offset + first, span.count - first};
    if (firstOver < span.count) {
      if (!wasShaping) shaper_.start(input + 2 * first, knee.at(static_cast<float>(shaped.offset)));
      if (!hasResidual_) dcRemover_.reset();
      blocksToShape_ = kRingingBlocks;
      hasResidual_ = true;
    }
    std::fill_n(residual_.begin(), 2 * first, 0.0F);
    if (shaped.count > 0) shaper_.process(input + 2 * first, &residual_[2 * first], knee, shaped);
    dcRemover_.process(residual_, span);
  }

  Shaper<Curve> shaper_;
  Interleaved residual_{};
  LinearPath linearPath_;
  DcRemover dcRemover_;
  int blocksToShape_ = 0;
  bool hasResidual_ = false;
};

}  // namespace gyrefold::GYREFOLD_BUILD

#pragma once

#include "dsp/stages/amp/Shaper.h"
#include "dsp/stages/amp/Trim.h"

namespace gyrefold::GYREFOLD_BUILD {

/// One curve at the current Drive, trimmed and faded. Its shaper runs only around samples to which the curve
/// has something to give: for Clean, those above the knee.
template <class Curve>
class Drive {
 public:
  void prepare(const OversamplingFilters& filters) noexcept { shaper_.prepare(filters); }

  void reset() noexcept { blocksToRun_ = 0; }

  void moveTo(float driveDb, float share) noexcept {
    knee_.moveTo(Curve::kneeAt(driveDb));
    gain_.moveTo(share * trim_.at(driveDb));
  }

  [[nodiscard]] Ramp<float> gain() const noexcept { return gain_; }

  void beginBlock() noexcept {
    if (gain_.staysAt(0.0F)) reset();
    if (blocksToRun_ == 0) return;
    --blocksToRun_;
    shaper_.beginBlock();
  }

  /// The input is interleaved, with `kRunUpFrames` of its past before it. False if there was nothing to add.
  bool addTo(Interleaved& sum, const float* input, Span span) noexcept {
    if (gain_.staysAt(0.0F)) return false;
    const bool wasRunning = blocksToRun_ > 0;
    const std::size_t firstNeeded = firstFrameToShape(input, span);
    if (firstNeeded < span.count) blocksToRun_ = kRingingBlocks;
    if (blocksToRun_ == 0) return false;

    // It starts on the very frame that needs it, so that it cannot matter where spans begin.
    const std::size_t skipped = wasRunning ? 0 : firstNeeded;
    const Span rest{span.offset + skipped, span.count - skipped};
    if (!wasRunning) shaper_.start(input + 2 * skipped, knee_.at(static_cast<float>(rest.offset)));
    shaper_.process(input + 2 * skipped, shaped_.data(), knee_, rest);
    addFrames(&sum[2 * skipped], shaped_, gain_, rest);
    return true;
  }

 private:
  /// The block of the last such sample, and time for the half-band filter to ring down by 120 dB.
  static constexpr int kRingingBlocks = 4;

  /// Beyond the span if there is none.
  std::size_t firstFrameToShape(const float* input, Span span) const noexcept {
    for (const auto [index, time] : Vectors<2>(span)) {
      const unsigned lanes = lanesWhere(abs(load(input + index)) > Curve::kSilentUpToKnees * knee_.at(time));
      if (lanes != 0) return (index + static_cast<std::size_t>(std::countr_zero(lanes))) / 2;
    }
    return span.count;
  }

  Shaper<Curve> shaper_;
  Interleaved shaped_{};
  Trim<Curve> trim_;
  Ramp<float> knee_;
  Ramp<float> gain_;
  int blocksToRun_ = 0;
};

}  // namespace gyrefold::GYREFOLD_BUILD

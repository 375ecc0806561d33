#pragma once

#include "dsp/parts/Glide.h"
#include "dsp/stages/Bands.h"
#include "dsp/stages/amp/LinearPath.h"

namespace gyrefold::GYREFOLD_BUILD {

/// Mixes the dry sound back in. So that nothing cancels, "dry" is the sum of the bands at the rotors' centre
/// delay, through the amp's linear path.
class Blend {
 public:
  void prepare(const OversamplingFilters& filters, std::size_t centreFrames) noexcept {
    linearPath_.prepare(filters);
    centreFrames_ = centreFrames;
  }

  void reset() noexcept { linearPath_.stop(); }

  void aim(const Controls& controls, int blocks) noexcept {
    dryShare_.aim(1.0F - controls.share(ParameterId::blendPct), blocks);
    for (std::size_t band = 0; band < kBandCount; ++band)
      solo_[band].aim(controls.isHeard(band) ? 1.0F : 0.0F, blocks);
  }

  void beginBlock() noexcept {
    dryShare_.advance();
    solo_.advance();
    if (dryShare_.staysAt(0.0F)) linearPath_.stop();
    linearPath_.beginBlock();
  }

  void process(const Bands& bands, Stereo& audio, Span span) noexcept {
    const Ramp dryShare = dryShare_.ramp();
    if (dryShare.staysAt(0.0F)) return;

    sumBands(bands, span);
    linearPath_.process(dry_.data(), dry_, span);

    for (const auto [index, time] : Vectors(span)) {
      const auto [left, right] = unzip(load(&dry_[2 * index]), load(&dry_[2 * index + kLanes]));
      store(&audio.left[index], crossfade(load(&audio.left[index]), left, dryShare.at(time)));
      store(&audio.right[index], crossfade(load(&audio.right[index]), right, dryShare.at(time)));
    }
  }

 private:
  void sumBands(const Bands& bands, Span span) noexcept {
    std::array<const float*, 2 * kBandCount> lines{};
    for (std::size_t line = 0; line < lines.size(); ++line) {
      lines[line] = bands.lines.read(line, span, centreFrames_);
    }
    for (const auto [index, time] : Vectors(span)) {
      Floats left{};
      Floats right{};
      GYREFOLD_UNROLL
      for (std::size_t band = 0; band < kBandCount; ++band) {
        const Floats gain = solo_[band].ramp().at(time);
        left += gain * load(lines[2 * band] + index);
        right += gain * load(lines[2 * band + 1] + index);
      }
      const auto [early, late] = zip(left, right);
      store(&dry_[2 * index], early);
      store(&dry_[2 * index + kLanes], late);
    }
  }

  Interleaved dry_{};
  LinearPath linearPath_;
  std::size_t centreFrames_ = 0;
  Glide dryShare_;
  Glides<kBandCount> solo_;
};

}  // namespace gyrefold::GYREFOLD_BUILD

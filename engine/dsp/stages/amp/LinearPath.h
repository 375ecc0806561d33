#pragma once

#include "dsp/parts/AllPassChain.h"
#include "dsp/parts/Block.h"

namespace gyrefold::GYREFOLD_BUILD {

/// Has the phase of a `Shaper` at a fraction of its cost, so that the two can be added or crossfaded.
class LinearPath {
 public:
  /// The caller delays the input by this much, which costs it nothing.
  static constexpr std::size_t kInputDelayFrames = OversamplingFilters::kSymmetricDelayFrames;

  void prepare(const OversamplingFilters& filters) noexcept {
    for (std::size_t section = 0; section < sections_.size(); ++section) {
      sections_[section] = broadcast<Quad>(filters.sections[section]);
    }
  }

  /// Starts afresh in the middle of a sound.
  void start(const float* input) noexcept { chain_.settleAt(loadFrame(input)); }

  void beginBlock() noexcept { chain_.flush(); }

  void process(const float* input, Interleaved& output, Span span) noexcept {
    Sections chain = chain_;
    const auto sections = sections_;
    for (std::size_t frame = 0; frame < span.count; ++frame) {
      storeFrame(&output[2 * frame], chain.process(loadFrame(input + 2 * frame), sections));
    }
    chain_ = chain;
  }

 private:
  using Sections = AllPassChain<OversamplingFilters::kSectionCount>;

  Sections::Coefficients sections_{};
  Sections chain_;
};

}  // namespace gyrefold::GYREFOLD_BUILD

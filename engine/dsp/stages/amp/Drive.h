#pragma once

#include "dsp/parts/Ramp.h"
#include "dsp/stages/amp/Trim.h"

namespace gyrefold::GYREFOLD_BUILD {

/// One of the amp's two channels at the current Drive, trimmed and faded. It runs only while it is heard.
template <class Channel>
class Drive {
 public:
  void prepare(const OversamplingFilters& filters, double sampleRateHz) noexcept {
    channel_.prepare(filters, sampleRateHz);
  }

  void reset() noexcept { isRunning_ = false; }

  void moveTo(float driveDb, float share) noexcept {
    knee_.moveTo(Channel::Curve::kneeAt(driveDb));
    gain_.moveTo(share * trim_.at(driveDb));
  }

  void beginBlock() noexcept {
    if (gain_.staysAt(0.0F)) isRunning_ = false;
    if (isRunning_) channel_.beginBlock();
  }

  /// The input is interleaved, with `kRunUpFrames` of its past before it.
  void addTo(Interleaved& sum, const float* input, Span span) noexcept {
    const Ramp gain = gain_;
    if (gain.staysAt(0.0F)) return;
    if (!isRunning_) channel_.start(input, knee_.start());
    isRunning_ = true;

    channel_.process(input, output_, knee_, span);
    for (const auto [index, time] : Vectors<2>(span)) {
      store(&sum[index], load(&sum[index]) + gain.at(time) * load(&output_[index]));
    }
  }

 private:
  Channel channel_;
  Interleaved output_{};
  Trim<typename Channel::Curve> trim_;
  Ramp<float> knee_;
  Ramp<float> gain_;
  bool isRunning_ = false;
};

}  // namespace gyrefold::GYREFOLD_BUILD

#pragma once

#include <juce_audio_basics/juce_audio_basics.h>

#include "dsp/HostTransport.h"

namespace gyrefold {

/// The host's tempo and position. An LV2 host reports them only when they change, so in between this counts.
class HostTimeline {
 public:
  /// Gives the transport at the start of a block, and moves on by the block's length.
  HostTransport advance(const juce::AudioPlayHead* playHead, double blockSeconds) noexcept;

 private:
  HostTransport next_;
};

}  // namespace gyrefold

#pragma once

#include <vector>

#include "player/files/Decoder.h"

namespace gyrefold {

/// How much of one channel goes to each side.
struct Placement {
  float left;
  float right;
};

/// One placement a channel, scaled so that all channels at full level cannot clip.
std::vector<Placement> stereoMixOf(std::size_t channelCount, ChannelOrder order);

}  // namespace gyrefold

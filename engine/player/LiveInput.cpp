#include "player/LiveInput.h"

#include <algorithm>
#include <functional>

namespace gyrefold {

void LiveInput::read(std::span<const float* const> channels, std::size_t firstFrame, std::span<float> left,
                     std::span<float> right) noexcept {
  const InputChannels chosen = channels.size() == 1 ? InputChannels::first : chosen_.load();
  if (fade_.isSilent()) heard_ = chosen;

  const float* const first = channels[0] + firstFrame;
  const float* const second = channels[channels.size() == 1 ? 0 : 1] + firstFrame;
  if (heard_ == InputChannels::both) {
    std::transform(first, first + left.size(), second, left.begin(), std::plus());
    std::copy(left.begin(), left.end(), right.begin());
  } else {
    std::copy_n(heard_ == InputChannels::second ? second : first, left.size(), left.begin());
    std::copy_n(heard_ == InputChannels::first ? first : second, right.size(), right.begin());
  }
  fade_.apply(heard_ == chosen, left, right);
}

}  // namespace gyrefold

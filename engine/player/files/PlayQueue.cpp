#include "player/files/PlayQueue.h"

#include <algorithm>

namespace gyrefold {

bool PlayQueue::hasRoomFor(std::size_t frameCount) const noexcept {
  const std::uint64_t pulled = pulled_;
  const std::uint64_t end = pushed_ + frameCount;
  return end <= pulled + kCapacity && end <= std::max(pulled, droppedUntil_.load()) + kLeadFrames;
}

void PlayQueue::push(std::span<const float> left, std::span<const float> right) noexcept {
  const std::uint64_t first = pushed_;
  for (std::size_t frame = 0; frame < left.size(); ++frame) {
    frames_[(first + frame) % kCapacity] = {left[frame], right[frame]};
  }
  pushed_ = first + left.size();
}

void PlayQueue::pull(std::span<float> left, std::span<float> right) noexcept {
  const std::uint64_t droppedUntil = droppedUntil_;
  const std::uint64_t first = fade_.isSilent() ? std::max(pulled_.load(), droppedUntil) : pulled_.load();
  const bool isDropped = first < droppedUntil;
  const auto queued = static_cast<std::size_t>((isDropped ? droppedUntil : pushed_.load()) - first);
  const bool isOpen = !isDropped && queued >= left.size() + fade_.lengthFrames();

  const std::size_t frameCount = isOpen || !fade_.isSilent() ? std::min(queued, left.size()) : 0;
  for (std::size_t frame = 0; frame < left.size(); ++frame) {
    const Frame next = frame < frameCount ? frames_[(first + frame) % kCapacity] : Frame{};
    left[frame] = next.left;
    right[frame] = next.right;
  }
  pulled_ = first + frameCount;
  fade_.apply(isOpen, left, right);
}

}  // namespace gyrefold

#pragma once

#include <algorithm>
#include <array>
#include <atomic>
#include <cstdint>
#include <mutex>
#include <span>

namespace gyrefold {

/// Carries short MIDI messages from the devices' threads to the audio thread, which never waits.
class MidiQueue {
 public:
  /// As `SharedEngine::process` takes it. A live message applies as soon as it can: at the first frame.
  struct Event {
    std::array<std::uint8_t, 3> data;
    int numBytes;
    int samplePosition = 0;
  };

  /// Drops system-exclusive messages, and whatever finds the queue full.
  void push(std::span<const std::uint8_t> message) {
    const std::scoped_lock lock(pushing_);
    Event& event = queued_[pushedCount_ % kCapacity];
    if (message.size() > event.data.size() || pushedCount_ - takenCount_ == kCapacity) return;
    std::copy(message.begin(), message.end(), event.data.begin());
    event.numBytes = static_cast<int>(message.size());
    ++pushedCount_;
  }

  /// The events are valid until the next call.
  std::span<const Event> take() noexcept {
    const std::size_t first = takenCount_;
    const std::size_t count = pushedCount_ - first;
    for (std::size_t index = 0; index < count; ++index) taken_[index] = queued_[(first + index) % kCapacity];
    takenCount_ = first + count;
    return std::span(taken_).first(count);
  }

 private:
  /// A second's worth of a MIDI cable at full speed.
  static constexpr std::size_t kCapacity = 1024;

  std::mutex pushing_;
  std::array<Event, kCapacity> queued_{};
  std::array<Event, kCapacity> taken_{};
  std::atomic<std::size_t> pushedCount_{0};
  std::atomic<std::size_t> takenCount_{0};
};

}  // namespace gyrefold

#pragma once

#include <array>
#include <atomic>

namespace gyrefold {

/// A triple buffer: hands the latest value from one thread to one other, and neither ever waits.
template <typename Value>
class Mailbox {
 public:
  /// Replaces a value that was not taken.
  void post(const Value& value) noexcept {
    slots_[writing_] = value;
    writing_ = between_.exchange(writing_ | kUnread) & ~kUnread;
  }

  [[nodiscard]] bool hasUnread() const noexcept { return (between_.load() & kUnread) != 0; }

  /// Null when nothing was posted since the last call. The value is valid until the next.
  const Value* take() noexcept {
    if (!hasUnread()) return nullptr;
    reading_ = between_.exchange(reading_) & ~kUnread;
    return &slots_[reading_];
  }

 private:
  static constexpr unsigned kUnread = 4;

  std::array<Value, 3> slots_{};
  unsigned writing_ = 0;
  std::atomic<unsigned> between_{1};
  unsigned reading_ = 2;
};

}  // namespace gyrefold

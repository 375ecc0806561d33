#pragma once

#include <chrono>
#include <functional>
#include <thread>

namespace gyrefold::test {

/// Polls `condition`, and returns false on timeout. The timeout allows for a heavily loaded machine.
inline bool waitUntil(const std::function<bool()>& condition) {
  constexpr std::chrono::seconds kTimeout{40};
  const auto deadline = std::chrono::steady_clock::now() + kTimeout;
  while (!condition()) {
    if (std::chrono::steady_clock::now() > deadline) return false;
    std::this_thread::sleep_for(std::chrono::milliseconds(10));
  }
  return true;
}

}  // namespace gyrefold::test

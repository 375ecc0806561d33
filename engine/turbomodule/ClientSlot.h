#pragma once

#include <cstdint>
#include <mutex>
#include <string>
#include <utility>

#include "turbomodule/ShellClient.h"

namespace gyrefold {

/// Thread-safe access to the current `ShellClient`, which each JavaScript reload replaces.
class ClientSlot {
 public:
  /// Increases with each `attachClient`.
  using Generation = std::uint64_t;

  void attachClient(ShellClient& client) {
    const std::scoped_lock lock(mutex_);
    client_ = &client;
    ++generation_;
  }

  /// Returns false if a newer client is attached: React Native may destroy the old module after creating the
  /// new.
  bool detachClient(const ShellClient& client) {
    const std::scoped_lock lock(mutex_);
    if (client_ != &client) return false;
    client_ = nullptr;
    return true;
  }

  [[nodiscard]] Generation getGeneration() const {
    const std::scoped_lock lock(mutex_);
    return generation_;
  }

  void sendEvent(std::string json) const {
    const std::scoped_lock lock(mutex_);
    if (client_ != nullptr) client_->receiveMessage(std::move(json));
  }

  /// Drops a reply to an earlier client, because each client numbers its requests from 1.
  void sendReply(Generation generation, std::string json) const {
    const std::scoped_lock lock(mutex_);
    if (client_ != nullptr && generation == generation_) client_->receiveMessage(std::move(json));
  }

  [[nodiscard]] bool sendKeyPress(const KeyPress& press) const {
    const std::scoped_lock lock(mutex_);
    return client_ != nullptr && client_->receiveKeyPress(press);
  }

  [[nodiscard]] bool isBacklogged() const {
    const std::scoped_lock lock(mutex_);
    return client_ != nullptr && client_->isBacklogged();
  }

 private:
  mutable std::mutex mutex_;
  ShellClient* client_ = nullptr;
  Generation generation_ = 0;
};

}  // namespace gyrefold

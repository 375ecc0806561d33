#pragma once

#include <GyrefoldSpecsJSI.h>

#include <atomic>
#include <memory>
#include <mutex>
#include <set>
#include <string>
#include <utility>

#include "turbomodule/PhoneShell.h"

template <>
struct facebook::react::Bridging<gyrefold::KeyPress> : NativeGyrefoldKeyPressBridging<gyrefold::KeyPress> {};

namespace gyrefold {

/// The TurboModule. React Native creates one per JavaScript runtime, and all share the app's `PhoneShell`.
/// Header-only, so that each platform compiles one file against React Native: the one that registers it.
class NativeGyrefold final : public facebook::react::NativeGyrefoldCxxSpec<NativeGyrefold>,
                             private ShellClient {
 public:
  using Runtime = facebook::jsi::Runtime;

  NativeGyrefold(std::shared_ptr<facebook::react::CallInvoker> invoker, PhoneShell& shell)
      : NativeGyrefoldCxxSpec(std::move(invoker)), shell_(shell) {
    shell_.attachClient(*this);
  }

  ~NativeGyrefold() override { shell_.detachClient(*this); }

  void sendCommand(Runtime& /*runtime*/, std::string json) { shell_.queueCommand(std::move(json)); }
  void sendRequest(Runtime& /*runtime*/, const std::string& json) { shell_.queueRequest(json); }

  void reserveKeys(Runtime& /*runtime*/, std::set<std::string> keys) {
    const std::scoped_lock lock(reservedKeysMutex_);
    reservedKeys_ = std::move(keys);
  }

 private:
  void receiveMessage(std::string json) override {
    emitOnMessage(std::move(json));
    // The invoker runs calls in order, so the decrement follows the delivery of the message.
    ++*pendingCount_;
    jsInvoker_->invokeAsync([pendingCount = pendingCount_](Runtime&) { --*pendingCount; });
  }

  bool receiveKeyPress(const KeyPress& press) override {
    emitOnKeyPress(press);
    const std::scoped_lock lock(reservedKeysMutex_);
    return reservedKeys_.contains(press.key);
  }

  [[nodiscard]] bool isBacklogged() const override { return *pendingCount_ > 0; }

  PhoneShell& shell_;
  std::shared_ptr<std::atomic<int>> pendingCount_ = std::make_shared<std::atomic<int>>(0);
  std::mutex reservedKeysMutex_;
  std::set<std::string> reservedKeys_;
};

}  // namespace gyrefold

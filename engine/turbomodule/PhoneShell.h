#pragma once

#include <memory>
#include <string>

#include "turbomodule/PhonePlatform.h"
#include "turbomodule/ShellClient.h"

namespace gyrefold {

/// The phone app's player, file requests and key input. It outlives JavaScript reloads, and is the only
/// class exported from the library that contains JUCE. Construct and destroy it on the main thread.
class __attribute__((visibility("default"))) PhoneShell {
 public:
  PhoneShell(PhonePlatform& platform, const PhoneDirectories& directories);
  ~PhoneShell();
  PhoneShell(const PhoneShell&) = delete;
  PhoneShell& operator=(const PhoneShell&) = delete;

  // Called on the JavaScript thread. None of these blocks.

  void attachClient(ShellClient& client);
  void detachClient(const ShellClient& client);
  void queueCommand(std::string json);

  /// Throws if `json` has no `requestId`. Every other error is reported in the reply.
  void queueRequest(const std::string& json);

  // Called by the platform on any thread.

  /// Both mute the next audio block and stop playback until the user restarts it.
  void notifyRouteChanged();
  void notifyInterrupted();

  /// Sends a `devices` event without affecting playback.
  void reportDevices();

  // Called by the platform on the main thread.

  /// For a platform that reports added and removed devices, but not whether the route changed.
  void notifyDevicesChanged();

  /// Returns true if the system must not handle the key.
  bool dispatchKeyPress(const KeyPress& press);

 private:
  struct Impl;
  std::unique_ptr<Impl> impl_;
};

/// The app's only instance, which each platform defines and creates at launch.
[[gnu::visibility("default")]] PhoneShell& getAppShell();

}  // namespace gyrefold

#pragma once

#include <string>

namespace gyrefold {

/// Mirrors `KeyPress` in src/services/platform/HardwareKeyboard.ts.
struct KeyPress {
  std::string key;
  bool withCommand;
  bool withShift;
};

/// One JavaScript runtime, as `PhoneShell` sees it. No method blocks, and any thread may call them.
class ShellClient {
 public:
  virtual ~ShellClient() = default;

  /// Queues one engine event or one reply to a request.
  virtual void receiveMessage(std::string json) = 0;

  /// Returns true if the key is reserved, in which case the system must not handle it.
  virtual bool receiveKeyPress(const KeyPress& press) = 0;

  /// True while any queued message has not yet reached JavaScript.
  [[nodiscard]] virtual bool isBacklogged() const = 0;
};

}  // namespace gyrefold

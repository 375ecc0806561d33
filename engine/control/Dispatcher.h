#pragma once

#include <optional>
#include <string_view>

#include "control/ParameterLink.h"
#include "control/ReportRate.h"
#include "control/Requests.h"
#include "control/SharedEngine.h"

namespace gyrefold {

/// Speaks the protocol of src/services/engine/protocol.ts for every native shell, on one thread.
class Dispatcher {
 public:
  /// The engine and the shell must outlive it.
  Dispatcher(SharedEngine& engine, Shell& shell, MessageSink sink);
  ~Dispatcher();
  Dispatcher(const Dispatcher&) = delete;
  Dispatcher& operator=(const Dispatcher&) = delete;

  /// Takes one command or request. A damaged one changes nothing, and gives false.
  bool receive(std::string_view message);

  /// Call `kReportsPerSecond` times a second. Nothing piles up, or is lost, while calls are skipped.
  void report();

  /// Sends `running` now if it changed, for a shell that starts and stops the audio itself.
  void reportRunning();

  /// For the shell's own events.
  void send(const Json& event) const;

  /// The page is gone: ends its gestures, solo and learning, and reports nothing until the next `connect`.
  void disconnect();

  Requests& requests() noexcept { return requests_; }

 private:
  void handle(const Json& command);
  void connect();
  void forgetPage();
  void reportReadings(const Readings& readings) const;
  void reportHostTempo();

  SharedEngine& engine_;
  Shell& shell_;
  MessageSink sink_;
  ParameterLink link_;
  Requests requests_;
  bool connected_ = false;
  bool reporting_ = false;
  bool running_ = false;
  int reportsUntilIdle_ = 0;
  std::optional<float> hostTempoBpm_;
};

}  // namespace gyrefold

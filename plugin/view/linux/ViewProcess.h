#pragma once

#include <juce_events/juce_events.h>
#include <sys/types.h>

#include <condition_variable>
#include <functional>
#include <mutex>
#include <thread>

#include "view/linux/Frames.h"

namespace gyrefold {

/// One run of the view program. The message thread never waits for it, whether it is slow, hung or dead.
class ViewProcess final : private juce::AsyncUpdater {
 public:
  /// Both are called on the message thread.
  struct Callbacks {
    std::function<void(const Frame&)> onFrame;
    /// The program died, hung or never started. This may destroy the `ViewProcess`.
    std::function<void()> onEnded;
  };

  ViewProcess(std::uintptr_t parentWindow, Callbacks callbacks);
  ~ViewProcess() override;
  ViewProcess(const ViewProcess&) = delete;
  ViewProcess& operator=(const ViewProcess&) = delete;

  void send(FrameKind kind, std::string_view text);

 private:
  void readUntilEnded();
  void writeUntilEnded();
  void end();
  void handleAsyncUpdate() override;

  Callbacks callbacks_;
  int socket_ = -1;
  pid_t processId_ = 0;

  std::mutex mutex_;
  std::condition_variable hasWork_;
  std::string outbox_;
  std::vector<Frame> inbox_;
  bool hasEnded_ = false;

  std::thread reader_;
  std::thread writer_;
};

}  // namespace gyrefold

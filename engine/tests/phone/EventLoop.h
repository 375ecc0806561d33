#pragma once

#include <ReactCommon/CallInvoker.h>

#include <chrono>
#include <condition_variable>
#include <map>
#include <mutex>
#include <stdexcept>

namespace gyrefold::test {

/// The JavaScript thread's task queue, with timers. Any thread may post to it.
class EventLoop final : public facebook::react::CallInvoker {
 public:
  using Task = facebook::react::CallFunc;

  void invokeAsync(Task&& task) noexcept override { postTask(std::move(task), {}); }
  void invokeSync(Task&& /*task*/) override { throw std::logic_error("invokeSync is not supported."); }

  void postTask(Task task, std::chrono::milliseconds delay) {
    const std::scoped_lock lock(mutex_);
    tasksByDueTime_.emplace(Clock::now() + delay, std::move(task));
    taskPosted_.notify_one();
  }

  Task waitForTask() {
    std::unique_lock lock(mutex_);
    taskPosted_.wait(lock, [this] { return !tasksByDueTime_.empty(); });
    while (Clock::now() < tasksByDueTime_.begin()->first)
      taskPosted_.wait_until(lock, tasksByDueTime_.begin()->first);
    return std::move(tasksByDueTime_.extract(tasksByDueTime_.begin()).mapped());
  }

  /// Tasks hold JSI values, which must be destroyed before their runtime.
  void clearTasks() {
    const std::scoped_lock lock(mutex_);
    tasksByDueTime_.clear();
  }

 private:
  using Clock = std::chrono::steady_clock;

  std::mutex mutex_;
  std::condition_variable taskPosted_;
  std::multimap<Clock::time_point, Task> tasksByDueTime_;
};

}  // namespace gyrefold::test

#pragma once

#include <chrono>
#include <future>
#include <utility>

namespace gyrefold {

/// How a job learns that its result is no longer wanted.
class Cancellation {
 public:
  explicit Cancellation(std::future<void> signal) : signal_(std::move(signal)) {}

  /// Sleeps for `time`, unless the job is cancelled sooner.
  [[nodiscard]] bool comesWithin(std::chrono::milliseconds time) const {
    return signal_.wait_for(time) == std::future_status::ready;
  }

  [[nodiscard]] bool hasCome() const { return comesWithin({}); }

 private:
  std::future<void> signal_;
};

/// Work on a thread of its own. Destroying the job cancels it, and waits for it to end.
template <typename Result>
class BackgroundJob {
 public:
  /// `work` takes a `Cancellation`.
  template <typename Work>
  explicit BackgroundJob(Work work)
      : result_(std::async(std::launch::async, std::move(work), Cancellation(cancel_.get_future()))) {}

  ~BackgroundJob() { cancel_.set_value(); }
  BackgroundJob(const BackgroundJob&) = delete;
  BackgroundJob& operator=(const BackgroundJob&) = delete;

  [[nodiscard]] bool isDone() const {
    return result_.wait_for(std::chrono::seconds(0)) == std::future_status::ready;
  }

  /// Once only. Throws what the work threw.
  Result takeResult() { return result_.get(); }

 private:
  std::promise<void> cancel_;
  std::future<Result> result_;
};

}  // namespace gyrefold

#pragma once

#include <juce_events/juce_events.h>

#include <functional>
#include <future>

namespace gyrefold::test {

/// Runs `work` on a worker thread while this thread runs JUCE's message loop. Returns the result of `work`.
inline int runWithMessageLoop(const std::function<int()>& work) {
  const juce::ScopedJuceInitialiser_GUI juceInitialiser;
  std::packaged_task<int()> task(work);
  std::future<int> result = task.get_future();
  std::thread worker([&] {
    task();
    juce::MessageManager::getInstance()->stopDispatchLoop();
  });
  juce::MessageManager::getInstance()->runDispatchLoop();
  worker.join();
  return result.get();
}

inline std::future<void> postToMessageThread(const std::function<void()>& work) {
  const auto task = std::make_shared<std::packaged_task<void()>>(work);
  auto completion = task->get_future();
  juce::MessageManager::callAsync([task] { (*task)(); });
  return completion;
}

/// Blocks until `work` has run, and rethrows its exception.
inline void runOnMessageThread(const std::function<void()>& work) { postToMessageThread(work).get(); }

}  // namespace gyrefold::test

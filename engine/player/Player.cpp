#include "player/Player.h"

#include <mutex>
#include <utility>
#include <vector>

#include "player/StandaloneShell.h"
#include "player/juce/JuceAudioDevices.h"
#include "player/juce/JuceDecoders.h"
#include "player/juce/JuceMidiPorts.h"

namespace gyrefold {

/// Runs the shell on JUCE's message thread. Commands and halts share one queue, and so keep their order.
class Player::Runner final : private juce::Timer, private juce::AsyncUpdater {
 public:
  using Task = std::function<void(StandaloneShell&)>;

  explicit Runner(const PlayerPlatform& platform)
      : shell_(platform, *devices_, midiPorts_, makeJuceDecoders(platform)) {
    startTimerHz(kReportsPerSecond);
  }

  ~Runner() override {
    stopTimer();
    cancelPendingUpdate();
  }

  StandaloneShell& shell() noexcept { return shell_; }

  void post(Task task) {
    const std::scoped_lock lock(tasksMutex_);
    tasks_.push_back(std::move(task));
    triggerAsyncUpdate();
  }

 private:
  std::vector<Task> takeTasks() {
    const std::scoped_lock lock(tasksMutex_);
    return std::exchange(tasks_, {});
  }

  void handleAsyncUpdate() override {
    for (const Task& task : takeTasks()) task(shell_);
  }

  void timerCallback() override { shell_.tick(); }

  std::unique_ptr<AudioDevices> devices_ = makeJuceAudioDevices();
  JuceMidiPorts midiPorts_;
  StandaloneShell shell_;
  std::mutex tasksMutex_;
  std::vector<Task> tasks_;
};

Player::Player(const PlayerPlatform& platform) : runner_(std::make_unique<Runner>(platform)) {}

Player::~Player() = default;

Requests& Player::requests() { return runner_->shell().requests(); }

void Player::send(std::string command) {
  runner_->post([command = std::move(command)](StandaloneShell& shell) { shell.receive(command); });
}

void Player::routeChanged() {
  runner_->shell().muteForHalt();
  runner_->post([](StandaloneShell& shell) { shell.halt(HaltCause::routeChanged); });
}

void Player::interrupted() {
  runner_->shell().muteForHalt();
  runner_->post([](StandaloneShell& shell) { shell.halt(HaltCause::interrupted); });
}

void Player::devicesChanged() { runner_->post(&StandaloneShell::refreshDevices); }

void Player::pageLost() { runner_->post(&StandaloneShell::disconnect); }

}  // namespace gyrefold

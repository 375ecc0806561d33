#include "player/Playback.h"

#include <chrono>
#include <thread>
#include <utility>

#include "control/ReportRate.h"

namespace gyrefold {
namespace {

// Longer than a Bluetooth route takes to wake, and shorter than the interface waits before it complains.
constexpr int kMostReportsWithoutAudio = 2 * kReportsPerSecond;

constexpr std::chrono::milliseconds kLongestFadeWait{300};
constexpr std::chrono::milliseconds kFadePoll{2};

}  // namespace

Playback::Playback(AudioDevices& devices, AudioPath& path, const PlayerPlatform& platform)
    : devices_(devices), path_(path), platform_(platform) {}

void Playback::start() {
  if (running_) return;
  path_.forgetLostRoute();
  devices_.rescan();
  devices_.open(choice_, usesInput_, path_);
  running_ = true;
  reportsWithoutAudio_ = 0;
  platform_.deviceOpened(usesInput_);
  setMonitor(monitor_);
}

void Playback::stop() {
  if (!std::exchange(running_, false)) return;
  path_.setAudible(false);
  waitForSilence();
  devices_.close();
  platform_.deviceClosed();
}

void Playback::useInput(bool usesInput) {
  if (std::exchange(usesInput_, usesInput) != usesInput) restartIfRunning();
}

void Playback::chooseDevices(const DeviceChoice& choice) {
  if (std::exchange(choice_, choice) != choice) restartIfRunning();
}

void Playback::setMonitor(bool monitor) {
  monitor_ = monitor;
  path_.setAudible(running_ && (monitor || !usesInput_));
}

void Playback::rescanIfStopped() {
  if (!running_) devices_.rescan();
}

bool Playback::hasLostRoute() {
  if (!running_) return false;
  reportsWithoutAudio_ = path_.takeSignOfLife() ? 0 : reportsWithoutAudio_ + 1;
  return path_.hasLostRoute() || reportsWithoutAudio_ > kMostReportsWithoutAudio;
}

void Playback::restartIfRunning() {
  if (!running_) return;
  path_.setAudible(false);
  waitForSilence();
  // A route that was lost up to now stays lost, for the next report to find.
  if (path_.hasLostRoute()) return;
  stop();
  start();
}

void Playback::waitForSilence() const {
  // Closing throws away what the device has yet to play, so the end of the fade must have left it.
  const auto framesInDevice = static_cast<std::size_t>(report().latencyFrames);
  const auto deadline = std::chrono::steady_clock::now() + kLongestFadeWait;
  while (!path_.isSilentFor(framesInDevice) && std::chrono::steady_clock::now() < deadline) {
    std::this_thread::sleep_for(kFadePoll);
  }
}

}  // namespace gyrefold

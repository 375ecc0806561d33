#pragma once

#include <optional>

#include "player/AudioDevices.h"
#include "player/PlayerPlatform.h"
#include "turbomodule/PhonePlatform.h"

namespace gyrefold {

/// Derives route changes, feedback risk and device names from the platform's current route.
class RouteMonitor {
 public:
  explicit RouteMonitor(const PhonePlatform& platform) : platform_(platform) {}

  void beginPlayback(bool withInput) {
    routeAtStart_ = platform_.getRoute();
    usesInput_ = withInput;
  }

  void endPlayback() { routeAtStart_.reset(); }

  [[nodiscard]] bool hasChangedDuringPlayback() const {
    if (!routeAtStart_) return false;
    const AudioRoute route = platform_.getRoute();
    return route.output != routeAtStart_->output || (usesInput_ && route.input != routeAtStart_->input);
  }

  [[nodiscard]] FeedbackRisk getFeedbackRisk() const {
    const auto [input, output] = platform_.getRoute();
    if (output.kind == PortKind::headphones) return FeedbackRisk::none;
    const bool isAllBuiltIn = input.kind == PortKind::builtIn && output.kind == PortKind::builtIn;
    return isAllBuiltIn ? FeedbackRisk::likely : FeedbackRisk::unknown;
  }

  /// JUCE lists the system's default device first, and names it only "iOS Audio" or "System Default".
  void addPortNames(DeviceReport& report) const {
    const auto [input, output] = platform_.getRoute();
    if (report.output) report.output->name = output.name;
    if (report.input && !report.inputs.empty() && report.input->id == report.inputs.front().id) {
      report.input->name = input.name;
    }
    // `getFeedbackRisk` describes the system's output, so the user must not be able to select another.
    report.outputs.clear();
  }

 private:
  const PhonePlatform& platform_;
  std::optional<AudioRoute> routeAtStart_;
  bool usesInput_ = false;
};

}  // namespace gyrefold

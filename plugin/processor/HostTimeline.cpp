#include "processor/HostTimeline.h"

#include <cmath>

namespace gyrefold {
namespace {

constexpr double kSecondsPerMinute = 60.0;

HostTransport transportAt(const juce::AudioPlayHead::PositionInfo& position) {
  const double tempoBpm = position.getBpm().orFallback(0.0);
  if (!std::isfinite(tempoBpm) || tempoBpm <= 0.0) return {};
  // Some LV2 hosts give only the time.
  const double seconds = position.getTimeInSeconds().orFallback(std::nan(""));
  const double beats = position.getPpqPosition().orFallback(seconds * tempoBpm / kSecondsPerMinute);
  return {tempoBpm, position.getIsPlaying() && std::isfinite(beats) ? std::optional(beats) : std::nullopt};
}

}  // namespace

HostTransport HostTimeline::advance(const juce::AudioPlayHead* playHead, double blockSeconds) noexcept {
  if (playHead == nullptr) return {};
  const auto position = playHead->getPosition();
  if (!position && !next_.tempoBpm) return {};
  const HostTransport now = position ? transportAt(*position) : next_;
  next_ = now;
  if (now.tempoBpm && now.positionBeats) {
    next_.positionBeats = *now.positionBeats + blockSeconds * *now.tempoBpm / kSecondsPerMinute;
  }
  return now;
}

}  // namespace gyrefold

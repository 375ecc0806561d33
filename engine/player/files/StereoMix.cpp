#include "player/files/StereoMix.h"

#include <numbers>

namespace gyrefold {
namespace {

constexpr float kHalfPower = std::numbers::sqrt2_v<float> / 2.0F;

constexpr Placement kLeft{1.0F, 0.0F};
constexpr Placement kRight{0.0F, 1.0F};
constexpr Placement kCentre{kHalfPower, kHalfPower};
constexpr Placement kRearLeft{kHalfPower, 0.0F};
constexpr Placement kRearRight{0.0F, kHalfPower};
constexpr Placement kEffects{0.0F, 0.0F};  // Left out, as in every standard fold-down.

std::vector<Placement> speakersInWavOrder(std::size_t channelCount) {
  const std::vector<std::vector<Placement>> layouts{
      {kCentre},
      {kLeft, kRight},
      {kLeft, kRight, kCentre},
      {kLeft, kRight, kRearLeft, kRearRight},
      {kLeft, kRight, kCentre, kRearLeft, kRearRight},
      {kLeft, kRight, kCentre, kEffects, kRearLeft, kRearRight},
      {kLeft, kRight, kCentre, kEffects, kCentre, kRearLeft, kRearRight},
      {kLeft, kRight, kCentre, kEffects, kRearLeft, kRearRight, kRearLeft, kRearRight}};
  if (channelCount <= layouts.size()) return layouts[channelCount - 1];

  std::vector<Placement> pairs(channelCount, kLeft);
  for (std::size_t channel = 1; channel < channelCount; channel += 2) pairs[channel] = kRight;
  return pairs;
}

std::vector<Placement> speakersInVorbisOrder(std::size_t channelCount) {
  const std::vector<std::vector<Placement>> layouts{
      {kLeft, kCentre, kRight},
      {kLeft, kCentre, kRight, kRearLeft, kRearRight},
      {kLeft, kCentre, kRight, kRearLeft, kRearRight, kEffects},
      {kLeft, kCentre, kRight, kRearLeft, kRearRight, kCentre, kEffects},
      {kLeft, kCentre, kRight, kRearLeft, kRearRight, kRearLeft, kRearRight, kEffects}};
  for (const auto& layout : layouts) {
    if (layout.size() == channelCount) return layout;
  }
  return speakersInWavOrder(channelCount);
}

}  // namespace

std::vector<Placement> stereoMixOf(std::size_t channelCount, ChannelOrder order) {
  std::vector<Placement> mix =
      order == ChannelOrder::vorbis ? speakersInVorbisOrder(channelCount) : speakersInWavOrder(channelCount);
  float total = 0.0F;
  for (const Placement placement : mix) total += placement.left;
  for (Placement& placement : mix) placement = {placement.left / total, placement.right / total};
  return mix;
}

}  // namespace gyrefold

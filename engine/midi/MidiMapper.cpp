#include "midi/MidiMapper.h"

#include <algorithm>
#include <array>
#include <utility>

#include "parameters/Taper.h"

namespace gyrefold {
namespace {

constexpr std::uint8_t kControlChange = 0xB0;
constexpr std::uint8_t kProgramChange = 0xC0;
constexpr std::uint8_t kCentre = 64;
constexpr std::uint8_t kTop = 127;

// A continuous pedal trembles around the centre, so it must rise well past it to count as released.
constexpr std::uint8_t kReleasedBelow = 40;

// A half-moon switch has its stop in the middle.
constexpr std::array kSpeedByThird{SpeedMode::slow, SpeedMode::off, SpeedMode::fast};

std::size_t zoneOf(std::uint8_t value, std::size_t zoneCount) { return value * zoneCount / (kTop + 1); }

ParameterChange speedChange(SpeedMode speedMode) {
  return {ParameterId::speedMode, static_cast<float>(speedMode)};
}

ParameterChange parameterChange(ParameterId id, std::uint8_t value) {
  if (id == ParameterId::speedMode) return speedChange(kSpeedByThird[zoneOf(value, kSpeedByThird.size())]);
  const ParameterInfo& info = infoOf(id);
  if (info.kind == ParameterKind::choice) return {id, static_cast<float>(zoneOf(value, info.choices.size()))};

  // Each half has its own step, so that a knob's centre detent lands on the exact middle.
  const auto halfSteps = static_cast<float>(value <= kCentre ? kCentre : kTop - kCentre);
  return {id, valueAt(info, 0.5F + 0.5F * static_cast<float>(value - kCentre) / halfSteps)};
}

}  // namespace

void MidiMapper::configure(const MidiSettings& settings) noexcept {
  // A pedal that was down under other settings may never report its release under these.
  if (settings != settings_) reset();
  settings_ = settings;
}

void MidiMapper::reset() noexcept {
  pedalsDown_.reset();
  speedBeforeBrake_.reset();
}

MidiOutcome MidiMapper::handle(std::span<const std::uint8_t> message, SpeedMode speedMode) noexcept {
  if (message.size() < 2) return {};
  const auto data = message.subspan(1);
  if (std::any_of(data.begin(), data.end(), [](std::uint8_t byte) { return byte > kTop; })) return {};

  const int channel = (message[0] & 0x0F) + 1;
  if (settings_.channel != kAnyChannel && settings_.channel != channel) return {};

  const int kind = message[0] & 0xF0;
  if (kind == kProgramChange) return ProgramChange{data[0]};
  if (kind != kControlChange || data.size() < 2 || data[0] >= kControllerCount) return {};
  if (std::exchange(learning_, false)) return ControllerLearned{data[0]};
  return moveController(data[0], data[1], speedMode);
}

MidiOutcome MidiMapper::moveController(std::uint8_t controller, std::uint8_t value,
                                       SpeedMode speedMode) noexcept {
  const MidiTarget target = settings_.targets[controller];
  if (target.kind == MidiTarget::Kind::none) return {};
  if (target.kind == MidiTarget::Kind::parameter) return parameterChange(target.parameter, value);

  const PedalMode pedalMode = target.kind == MidiTarget::Kind::brake ? PedalMode::brake : settings_.pedalMode;
  const std::optional<SpeedMode> next = movePedal(controller, value, pedalMode, speedMode);
  if (!next || *next == speedMode) return {};
  return speedChange(*next);
}

std::optional<SpeedMode> MidiMapper::movePedal(std::uint8_t controller, std::uint8_t value,
                                               PedalMode pedalMode, SpeedMode speedMode) noexcept {
  const int depth = settings_.pedalReversed ? kTop - value : value;
  const bool wasDown = pedalsDown_[controller];
  const bool down = depth >= (wasDown ? kReleasedBelow : kCentre);
  if (down == wasDown) return std::nullopt;
  pedalsDown_[controller] = down;

  if (pedalMode == PedalMode::brake) return brake(down, speedMode);
  if (pedalMode == PedalMode::momentary) return down ? SpeedMode::fast : SpeedMode::slow;
  if (!down) return std::nullopt;
  return speedMode == SpeedMode::fast ? SpeedMode::slow : SpeedMode::fast;
}

SpeedMode MidiMapper::brake(bool pressed, SpeedMode speedMode) noexcept {
  if (pressed) {
    if (speedMode != SpeedMode::off) speedBeforeBrake_ = speedMode;
    return SpeedMode::off;
  }
  // A speed chosen while the brake was held is newer than the one remembered.
  const SpeedMode earlier = std::exchange(speedBeforeBrake_, std::nullopt).value_or(speedMode);
  return speedMode == SpeedMode::off ? earlier : speedMode;
}

}  // namespace gyrefold

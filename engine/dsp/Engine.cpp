#include "dsp/Engine.h"

#include <algorithm>

#include "dsp/AnyChain.h"
#include "dsp/Tail.h"
#include "parameters/Taper.h"

namespace gyrefold {
namespace {

constexpr double kUsualRateHz = 48000.0;

// Wider than any audio device, so that only nonsense from a host is clamped.
constexpr double kLowestRateHz = 4000.0;
constexpr double kHighestRateHz = 1536000.0;

}  // namespace

Engine::Engine() : Engine(InstructionSet::best) {}

Engine::Engine(InstructionSet instructionSet) {
  if (instructionSet == InstructionSet::best) chain_ = makeAvx2Chain();
  usesAvx2_ = chain_ != nullptr;
  if (!usesAvx2_) chain_ = makeBaselineChain();
  prepare(kUsualRateHz);
}

Engine::~Engine() = default;

void Engine::prepare(double sampleRateHz) {
  chain_->prepare(sampleRateHz > 0.0 ? std::clamp(sampleRateHz, kLowestRateHz, kHighestRateHz)
                                     : kUsualRateHz);
  reset();
}

void Engine::reset() noexcept { chain_->reset(); }

void Engine::setParameter(ParameterId id, float value) noexcept {
  const float legal = clampValue(infoOf(id), value);
  controlsChanged_ |= legal != parameter(id);
  controls_.values[indexOf(id)] = legal;
}

void Engine::setParameters(const ParameterValues& values) noexcept {
  for (const ParameterId id : kParameterIds) setParameter(id, values[indexOf(id)]);
}

float Engine::parameter(ParameterId id) const noexcept { return controls_.value(id); }

void Engine::setSolo(std::bitset<kBandCount> bands) noexcept {
  controlsChanged_ |= bands != controls_.solo;
  controls_.solo = bands;
}

void Engine::setTransport(const HostTransport& transport) noexcept { chain_->setTransport(transport); }

void Engine::process(const float* inputLeft, const float* inputRight, float* outputLeft, float* outputRight,
                     std::size_t frameCount) noexcept {
  handOverControls();
  chain_->process(inputLeft, inputRight, outputLeft, outputRight, frameCount);
}

Readings Engine::takeReadings() noexcept {
  handOverControls();
  return chain_->takeReadings();
}

std::size_t Engine::latencyFrames() const noexcept { return chain_->latencyFrames(); }

double Engine::tailSeconds() const noexcept { return tailSecondsOf(controls_); }

double Engine::longestTailSeconds() noexcept { return tailSecondsWith(RoomSize::big); }

// All at once, so that the order of a patch's values cannot matter.
void Engine::handOverControls() noexcept {
  if (controlsChanged_) chain_->setControls(controls_);
  controlsChanged_ = false;
}

}  // namespace gyrefold

#include "control/SharedEngine.h"

#include <cmath>

namespace gyrefold {
namespace {

// Far more often than reports, so that a report never shows a rotor more than a few milliseconds late.
constexpr double kReadingsPerSecond = 200.0;

void keepPeaks(Readings& readings, const Readings& earlier) {
  readings.inputPeak = std::max(readings.inputPeak, earlier.inputPeak);
  readings.outputPeak = std::max(readings.outputPeak, earlier.outputPeak);
  for (std::size_t band = 0; band < kBandCount; ++band) {
    readings.bandPeaks[band] = std::max(readings.bandPeaks[band], earlier.bandPeaks[band]);
  }
}

}  // namespace

void SharedEngine::prepare(double sampleRateHz) {
  engine_.prepare(sampleRateHz);
  framesPerReading_ = static_cast<std::size_t>(sampleRateHz / kReadingsPerSecond);
}

void SharedEngine::reset() noexcept {
  engine_.reset();
  mapper_.reset();
}

void SharedEngine::setTransport(const HostTransport& transport) noexcept {
  engine_.setTransport(transport);
  hostTempoBpm_.store(static_cast<float>(transport.tempoBpm.value_or(0.0)), std::memory_order_relaxed);
}

void SharedEngine::setSolo(std::bitset<kBandCount> bands) noexcept {
  solo_ = static_cast<int>(bands.to_ulong());
}

void SharedEngine::setMidiLearning(bool learning) noexcept { learning_ = static_cast<int>(learning); }

std::optional<float> SharedEngine::hostTempoBpm() const noexcept {
  const float tempoBpm = hostTempoBpm_;
  if (!std::isfinite(tempoBpm) || tempoBpm <= 0.0F) return std::nullopt;
  return tempoBpm;
}

void SharedEngine::setMidiSettings(const MidiSettings& settings) {
  const std::scoped_lock lock(midiSettingsMutex_);
  midiSettings_ = settings;
  newMidiSettings_.post(settings);
}

MidiSettings SharedEngine::midiSettings() const {
  const std::scoped_lock lock(midiSettingsMutex_);
  return midiSettings_;
}

std::optional<Readings> SharedEngine::takeReadings() noexcept {
  const Readings* readings = readings_.take();
  if (readings == nullptr) return std::nullopt;
  return *readings;
}

std::optional<int> SharedEngine::takeLearnedController() noexcept { return take(learnedController_); }

std::optional<int> SharedEngine::takeProgramChange() noexcept { return take(programChange_); }

std::optional<int> SharedEngine::take(std::atomic<int>& slot) noexcept {
  if (slot == kNothing) return std::nullopt;
  return slot.exchange(kNothing);
}

void SharedEngine::applyChanges() noexcept {
  if (const ParameterSet changes = parameters_.takeChanges(changedValues_); changes.any()) {
    for (const ParameterId id : kParameterIds) {
      if (changes[indexOf(id)]) engine_.setParameter(id, changedValues_[indexOf(id)]);
    }
  }
  if (const auto bands = take(solo_)) engine_.setSolo(static_cast<unsigned>(*bands));
  if (const auto learning = take(learning_)) mapper_.setLearning(*learning != 0);
  if (const MidiSettings* settings = newMidiSettings_.take()) mapper_.configure(*settings);
}

std::size_t SharedEngine::render(const AudioBlock& block, std::size_t firstFrame,
                                 std::size_t endFrame) noexcept {
  if (endFrame > firstFrame) {
    float* const outputRight = block.outputRight == nullptr ? nullptr : block.outputRight + firstFrame;
    engine_.process(block.inputLeft + firstFrame, block.inputRight + firstFrame,
                    block.outputLeft + firstFrame, outputRight, endFrame - firstFrame);
  }
  return endFrame;
}

void SharedEngine::handleMidi(std::span<const std::uint8_t> message, ParameterSet& moved) noexcept {
  const auto speedMode = static_cast<SpeedMode>(engine_.parameter(ParameterId::speedMode));
  const MidiOutcome outcome = mapper_.handle(message, speedMode);
  if (const auto* change = std::get_if<ParameterChange>(&outcome)) {
    engine_.setParameter(change->id, change->value);
    parameters_.set(change->id, change->value);
    moved[indexOf(change->id)] = true;
  } else if (const auto* learned = std::get_if<ControllerLearned>(&outcome)) {
    learnedController_ = learned->controller;
  } else if (const auto* programChange = std::get_if<ProgramChange>(&outcome)) {
    programChange_ = programChange->program;
  }
}

void SharedEngine::postReadings(std::size_t frameCount) noexcept {
  framesSinceReading_ += frameCount;
  if (framesSinceReading_ <= framesPerReading_) return;
  framesSinceReading_ = 0;

  Readings readings = engine_.takeReadings();
  // If the earlier readings are taken just after this test, a peak shows twice. None is ever lost.
  if (readings_.hasUnread()) keepPeaks(readings, postedReadings_);
  postedReadings_ = readings;
  readings_.post(readings);
}

}  // namespace gyrefold

// The engine and its MIDI mapper, as src/services/engine/wasm/wasmExports.ts declares them.
// Each instance of the module is one effect.
#include <array>
#include <cmath>
#include <cstdint>
#include <optional>
#include <span>
#include <variant>

#include "dsp/Engine.h"
#include "midi/MidiMapper.h"

namespace gyrefold::wasm {
namespace {

constexpr std::size_t kMaxBlockFrames = 65536;

/// A `MidiOutcome` in floats, so that one view reads it.
struct FlatOutcome {
  float number = 0.0F;  ///< Of the parameter, controller or program.
  float value = 0.0F;
};

static_assert(sizeof(Readings) == (2 + 4 * kBandCount) * sizeof(float), "WasmEngine.ts reads this layout");

struct Effect {
  Engine engine;
  MidiMapper mapper;
  MidiTargets midiTargets{};
  Readings readings;
  FlatOutcome outcome;
};

Effect effect;
std::array<float, kMaxBlockFrames> left;
std::array<float, kMaxBlockFrames> right;

std::optional<double> unlessNan(double value) {
  return std::isnan(value) ? std::nullopt : std::optional(value);
}

FlatOutcome flatten(const MidiOutcome& outcome) {
  if (const auto* change = std::get_if<ParameterChange>(&outcome)) {
    return {static_cast<float>(change->id), change->value};
  }
  if (const auto* learned = std::get_if<ControllerLearned>(&outcome)) {
    return {static_cast<float>(learned->controller)};
  }
  if (const auto* change = std::get_if<ProgramChange>(&outcome)) return {static_cast<float>(change->program)};
  return {};
}

}  // namespace

[[clang::export_name("prepare")]] void prepare(double sampleRateHz) { effect.engine.prepare(sampleRateHz); }

[[clang::export_name("reset")]] void reset() { effect.engine.reset(); }

[[clang::export_name("setParameter")]] void setParameter(ParameterId id, float value) {
  effect.engine.setParameter(id, value);
}

[[clang::export_name("setParameters")]] void setParameters(const ParameterValues& values) {
  effect.engine.setParameters(values);
}

[[clang::export_name("valuesBuffer")]] ParameterValues* valuesBuffer() {
  static ParameterValues values;
  return &values;
}

[[clang::export_name("parameter")]] float parameter(ParameterId id) { return effect.engine.parameter(id); }

[[clang::export_name("setSolo")]] void setSolo(std::uint32_t bandBits) { effect.engine.setSolo(bandBits); }

[[clang::export_name("setTransport")]] void setTransport(double tempoBpm, double positionBeats) {
  effect.engine.setTransport({unlessNan(tempoBpm), unlessNan(positionBeats)});
}

[[clang::export_name("maxBlockFrames")]] std::size_t maxBlockFrames() { return kMaxBlockFrames; }

[[clang::export_name("leftBuffer")]] float* leftBuffer() { return left.data(); }

[[clang::export_name("rightBuffer")]] float* rightBuffer() { return right.data(); }

[[clang::export_name("process")]] void process(std::size_t frameCount) {
  effect.engine.process(left.data(), right.data(), left.data(), right.data(), frameCount);
}

[[clang::export_name("takeReadings")]] const Readings* takeReadings() {
  effect.readings = effect.engine.takeReadings();
  return &effect.readings;
}

[[clang::export_name("latencyFrames")]] std::size_t latencyFrames() { return effect.engine.latencyFrames(); }

[[clang::export_name("tailSeconds")]] double tailSeconds() { return effect.engine.tailSeconds(); }

/// Takes effect at the next `configureMidi`.
[[clang::export_name("setMidiTarget")]] void setMidiTarget(std::size_t controller, MidiTarget::Kind kind,
                                                           ParameterId id) {
  if (controller < kControllerCount) effect.midiTargets[controller] = {kind, id};
}

[[clang::export_name("configureMidi")]] void configureMidi(std::uint8_t channel, PedalMode pedalMode,
                                                           bool pedalReversed) {
  effect.mapper.configure({channel, pedalMode, pedalReversed, effect.midiTargets});
  effect.midiTargets = {};
}

[[clang::export_name("setMidiLearning")]] void setMidiLearning(bool learning) {
  effect.mapper.setLearning(learning);
}

/// Returns which alternative of `MidiOutcome` now stands in `outcomeBuffer`.
[[clang::export_name("handleMidi")]] std::size_t handleMidi(std::uint8_t status, std::uint8_t first,
                                                            std::uint8_t second, std::size_t byteCount) {
  const std::array bytes{status, first, second};
  if (byteCount > bytes.size()) return MidiOutcome{}.index();
  const auto speedMode = static_cast<SpeedMode>(effect.engine.parameter(ParameterId::speedMode));
  const MidiOutcome outcome = effect.mapper.handle(std::span(bytes).first(byteCount), speedMode);
  effect.outcome = flatten(outcome);
  return outcome.index();
}

[[clang::export_name("outcomeBuffer")]] const void* outcomeBuffer() { return &effect.outcome; }

}  // namespace gyrefold::wasm

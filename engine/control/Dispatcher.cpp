#include "control/Dispatcher.h"

#include <cmath>
#include <stdexcept>
#include <utility>

namespace gyrefold {
namespace {

constexpr float kMeterFloorDb = -100.0F;

// Half a second, which outlasts the largest blocks that hosts use.
constexpr int kReportsUntilIdle = kReportsPerSecond / 2;

Json meterDb(float peak) { return shortestNumber(std::max(kMeterFloorDb, 20.0F * std::log10(peak))); }

ParameterId readParameterId(const Json& command) {
  if (const auto id = findParameter(readText(command.at("id")))) return *id;
  throw std::invalid_argument("Unknown parameter.");
}

ParameterChange readParameterChange(const Json& command) {
  const ParameterId id = readParameterId(command);
  if (const auto value = decodeValue(id, command.at("value"))) return {id, *value};
  throw std::invalid_argument("The parameter cannot hold this value.");
}

std::bitset<kBandCount> readBands(const Json& numbers) {
  std::bitset<kBandCount> bands;
  for (const Json& number : readArray(numbers)) {
    bands.set(static_cast<std::size_t>(readInteger(number, 1, kBandCount) - 1));
  }
  return bands;
}

}  // namespace

Dispatcher::Dispatcher(SharedEngine& engine, Shell& shell, MessageSink sink)
    : engine_(engine),
      shell_(shell),
      sink_(std::move(sink)),
      link_(engine.parameters(), shell),
      requests_(sink_) {}

Dispatcher::~Dispatcher() { disconnect(); }

bool Dispatcher::receive(std::string_view message) {
  try {
    handle(readJson(message));
    return true;
  } catch (const std::exception&) {
    return false;
  }
}

void Dispatcher::send(const Json& event) const { sink_(writeJson(event)); }

void Dispatcher::handle(const Json& command) {
  const std::string& type = readText(command.at("type"));
  if (type == "setParam") {
    link_.edit(readParameterChange(command));
  } else if (type == "beginGesture") {
    link_.beginGesture(readParameterId(command));
  } else if (type == "endGesture") {
    link_.endGesture(readParameterId(command));
  } else if (type == "setState") {
    link_.editAtOnce(decodeValues(command.at("values")));
  } else if (type == "getState") {
    send({{"type", "state"}, {"values", encodeValues(engine_.parameters().values())}});
  } else if (type == "setPreset") {
    shell_.setPreset(decodePresetLabel(command.at("preset")));
  } else if (type == "setSolo") {
    engine_.setSolo(readBands(command.at("bands")));
  } else if (type == "setReporting") {
    reporting_ = command.at("on").get<bool>();
  } else if (type == "setMidi") {
    const bool enabled = command.at("settings").at("enabled").get<bool>();
    engine_.setMidiSettings(decodeMidiSettings(command.at("settings")));
    shell_.midiSettingsChanged(enabled);
  } else if (type == "setMidiLearning") {
    engine_.setMidiLearning(command.at("on").get<bool>());
  } else if (type == "connect") {
    connect();
  } else if (type == "request") {
    requests_.handle(command);
  } else {
    shell_.handleCommand(type, command);
  }
}

void Dispatcher::connect() {
  forgetPage();
  // What happened while no page was open is old news.
  engine_.takeReadings();
  engine_.takeLearnedController();
  engine_.takeProgramChange();
  try {
    shell_.connect();
  } catch (const std::exception& error) {
    send({{"type", "failed"}, {"message", error.what()}});
    return;
  }
  connected_ = true;
  reporting_ = true;
  send({{"type", "ready"}});
}

void Dispatcher::disconnect() {
  forgetPage();
  requests_.dropUnanswered();
}

void Dispatcher::forgetPage() {
  link_.reset();
  engine_.setSolo({});
  engine_.setMidiLearning(false);
  connected_ = false;
  running_ = false;
  reportsUntilIdle_ = 0;
  hostTempoBpm_.reset();
}

void Dispatcher::report() {
  if (!connected_) return;
  const std::optional<Readings> readings = engine_.takeReadings();
  reportsUntilIdle_ = readings ? kReportsUntilIdle : std::max(0, reportsUntilIdle_ - 1);
  reportRunning();
  if (readings && reporting_ && running_) reportReadings(*readings);

  if (const Json values = link_.takeUnseen(); !values.empty()) {
    send({{"type", "paramsChanged"}, {"values", values}});
  }
  if (const auto controller = engine_.takeLearnedController()) {
    send({{"type", "midiLearned"}, {"controller", *controller}});
  }
  if (const auto program = engine_.takeProgramChange()) {
    send({{"type", "programChange"}, {"program", *program}});
  }
  reportHostTempo();
}

void Dispatcher::reportRunning() {
  const bool running = shell_.isRunning(reportsUntilIdle_ > 0);
  if (std::exchange(running_, running) != running) send({{"type", "running"}, {"on", running}});
}

void Dispatcher::reportReadings(const Readings& readings) const {
  Json bandsDb = Json::array();
  for (const float peak : readings.bandPeaks) bandsDb.push_back(meterDb(peak));
  send({{"type", "meters"},
        {"inputDb", meterDb(readings.inputPeak)},
        {"outputDb", meterDb(readings.outputPeak)},
        {"bandsDb", bandsDb}});

  Json rotors = Json::array();
  for (const RotorState& rotor : readings.rotors) {
    rotors.push_back(
        {{"currentHz", shortestNumber(rotor.currentHz)}, {"phaseRad", shortestNumber(rotor.phaseRad)}});
  }
  send({{"type", "rotors"}, {"rotors", rotors}});
}

void Dispatcher::reportHostTempo() {
  const std::optional<float> tempoBpm = engine_.hostTempoBpm();
  if (std::exchange(hostTempoBpm_, tempoBpm) == tempoBpm) return;
  send({{"type", "hostTempo"}, {"tempoBpm", tempoBpm ? shortestNumber(*tempoBpm) : Json()}});
}

}  // namespace gyrefold

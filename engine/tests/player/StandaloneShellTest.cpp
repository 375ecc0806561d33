// What a dummy JACK server cannot produce: MIDI hot-plugging and failing audio hardware.
#include <gtest/gtest.h>

#include "player/StandaloneShell.h"

namespace gyrefold::test {
namespace {

/// Opens successfully unless `openError` is set, and never requests audio.
struct StalledDevices final : AudioDevices {
  void rescan() override {}
  void open(const DeviceChoice& /*choice*/, bool /*withInput*/, Callback& /*callback*/) override {
    if (openError) std::rethrow_exception(openError);
  }
  void close() override {}
  [[nodiscard]] DeviceReport report(const DeviceChoice& /*choice*/) const override { return {}; }

  std::exception_ptr openError;
};

struct FakeMidiPorts final : MidiPorts {
  std::vector<Device> list() override { return ports; }
  Connection open(const Device& /*port*/, MidiQueue& openedQueue) override {
    queue = &openedQueue;
    return std::make_shared<int>();
  }

  std::vector<Device> ports{{"1", "Pedal"}};
  MidiQueue* queue = nullptr;
};

class Standalone : public testing::Test {
 protected:
  void SetUp() override { shell.receive(R"({"type":"connect"})"); }

  PlayerPlatform createPlatform() {
    PlayerPlatform platform;
    platform.emit = [this](const std::string& json) {
      lastEventByType[readText(readJson(json).at("type"))] = json;
    };
    return platform;
  }

  void enableMidi() { shell.receive(writeJson({{"type", "setMidi"}, {"settings", encodeMidiSettings({})}})); }

  void advanceSeconds(int seconds) {
    for (int tick = 0; tick < seconds * kReportsPerSecond; ++tick) shell.tick();
  }

  std::map<std::string, std::string> lastEventByType;
  StalledDevices devices;
  FakeMidiPorts midiPorts;
  StandaloneShell shell{createPlatform(), devices, midiPorts, {}};
};

TEST_F(Standalone, PedalChangesSpeedWhileStopped) {
  enableMidi();
  midiPorts.queue->push(std::array<std::uint8_t, 3>{0xB0, 64, 127});
  shell.tick();
  EXPECT_EQ(lastEventByType["paramsChanged"], R"({"type":"paramsChanged","values":{"speedMode":"fast"}})");
}

TEST_F(Standalone, ForwardsProgramChanges) {
  enableMidi();
  midiPorts.queue->push(std::array<std::uint8_t, 2>{0xC0, 5});
  shell.tick();
  EXPECT_EQ(lastEventByType["programChange"], R"({"program":5,"type":"programChange"})");
}

TEST_F(Standalone, ReportsHotPluggedMidiDevices) {
  enableMidi();
  midiPorts.ports = {{"1", "Organ"}};
  advanceSeconds(1);
  EXPECT_EQ(lastEventByType["midiDevices"], R"({"access":"granted","names":["Organ"],"type":"midiDevices"})");
}

TEST_F(Standalone, TreatsAStalledDeviceAsARouteChange) {
  shell.receive(R"({"type":"start"})");
  advanceSeconds(3);
  EXPECT_TRUE(lastEventByType.contains("routeChanged"));
  EXPECT_EQ(lastEventByType["running"], R"({"on":false,"type":"running"})");
}

TEST_F(Standalone, ReportsAnUnavailableInput) {
  devices.openError = std::make_exception_ptr(InputUnavailable("busy"));
  shell.receive(R"({"type":"start"})");
  EXPECT_EQ(lastEventByType["inputError"], R"({"reason":"unavailable","type":"inputError"})");
}

TEST_F(Standalone, ReportsAnOutputThatFailsToOpen) {
  devices.openError = std::make_exception_ptr(std::runtime_error("busy"));
  shell.receive(R"({"type":"start"})");
  EXPECT_EQ(lastEventByType["failed"], R"({"message":"busy","type":"failed"})");
}

}  // namespace
}  // namespace gyrefold::test

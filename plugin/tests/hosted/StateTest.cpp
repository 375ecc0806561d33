#include <gtest/gtest.h>

#include <fstream>

#include "tests/support/HostedPlugin.h"
#include "tests/support/MessageThread.h"

namespace gyrefold::test {
namespace {

Json readVersion1State() { return Json::parse(std::ifstream("test/fixtures/version1/hostState.json")); }

std::string editVersion1State(const char* jsonPointer, const Json& value) {
  Json state = readVersion1State();
  state[Json::json_pointer(jsonPointer)] = value;
  return state.dump();
}

ParameterValues getPositions(const HostedPlugin& plugin) {
  ParameterValues positions{};
  for (const ParameterId id : kParameterIds) positions[indexOf(id)] = plugin.getParameter(id).getValue();
  return positions;
}

void automateRandomPatch(HostedPlugin& plugin, int seed) {
  const ParameterValues patch = createRandomPatch(seed);
  for (const ParameterId id : kParameterIds) plugin.setValue(id, patch[indexOf(id)]);
  plugin.processAudio(createNoise(kBlockFrames));
}

TEST(State, Version1RestoresHostParameters) {
  const HostedPlugin plugin;
  plugin.setStateText(readVersion1State().dump());
  EXPECT_EQ(plugin.getParameter(ParameterId::roomSize).getCurrentValueAsText(), "Big");
  EXPECT_EQ(plugin.getParameter(ParameterId::roomMixPct).getCurrentValueAsText(), "60");
  EXPECT_EQ(plugin.getValue(bandParameter(3, BandField::levelDb)), kSilenceDb);
}

TEST(State, Version1RoundTripsUnchanged) {
  const HostedPlugin plugin;
  plugin.setStateText(readVersion1State().dump());
  EXPECT_EQ(Json::diff(readVersion1State(), Json::parse(plugin.getStateText())).dump(), "[]");
}

TEST(State, RestoredBeforePrepareAppliesFromTheFirstFrame) {
  HostedPlugin plugin;
  plugin.setPatch(createRandomPatch(3));
  plugin.prepareToPlay();
  const Audio input = createNoise(6000);
  EXPECT_EQ(getMaxDifference(plugin.processAudio(input), renderWithEngine(createRandomPatch(3), input)), 0);
}

TEST(State, RestoredAfterPrepareAppliesFromTheFirstFrame) {
  HostedPlugin plugin;
  plugin.prepareToPlay();
  plugin.setPatch(createRandomPatch(3));
  const Audio input = createNoise(6000);
  EXPECT_EQ(getMaxDifference(plugin.processAudio(input), renderWithEngine(createRandomPatch(3), input)), 0);
}

TEST(State, RestoresEveryParameterPosition) {
  for (const Format format : {Format::vst3, Format::lv2}) {
    HostedPlugin plugin(format);
    plugin.prepareToPlay();
    automateRandomPatch(plugin, 4);
    const ParameterValues expected = getPositions(plugin);
    juce::MemoryBlock saved;
    runOnMessageThread([&] { plugin->getStateInformation(saved); });
    automateRandomPatch(plugin, 5);
    ASSERT_NE(getPositions(plugin), expected);

    runOnMessageThread(
        [&] { plugin->setStateInformation(saved.getData(), static_cast<int>(saved.getSize())); });
    plugin.processAudio(createNoise(kBlockFrames));
    for (const ParameterId id : kParameterIds) {
      EXPECT_NEAR(plugin.getParameter(id).getValue(), expected[indexOf(id)], 1e-5F) << infoOf(id).id;
    }
  }
}

TEST(State, CorruptOrForeignDataChangesNothing) {
  const HostedPlugin plugin;
  plugin.setPatch(createRandomPatch(5));
  const std::string expected = plugin.getStateText();
  const std::vector<std::string> invalidStates{
      "{}",
      "<Reverb mix='1'/>",
      std::string(100000, '['),
      readVersion1State().dump().substr(0, 900),
      editVersion1State("/product", "Another"),
      editVersion1State("/schemaVersion", 2),
      editVersion1State("/values", Json::array()),
      editVersion1State("/values/outputDb", nullptr),
      editVersion1State("/values/outputDc", -20),
      editVersion1State("/values/room.size", "bog"),
      editVersion1State("/midi/channel", 17),
      editVersion1State("/editor/width", -1),
  };
  for (const std::string& text : invalidStates) {
    plugin.setStateText(text);
    EXPECT_EQ(plugin.getStateText(), expected) << text.substr(0, 2000);
  }
}

}  // namespace
}  // namespace gyrefold::test

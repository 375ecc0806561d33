#include <gtest/gtest.h>

#include <fstream>

#include "tests/support/HostedPlugin.h"

namespace gyrefold::test {
namespace {

constexpr int kMaxTextLength = 100;

juce::String getHostId(const juce::AudioProcessorParameter& parameter) {
  return dynamic_cast<const juce::HostedAudioProcessorParameter&>(parameter).getParameterID();
}

class Parameters : public testing::Test {
 protected:
  [[nodiscard]] std::string parseAndFormat(ParameterId id, const std::string& text) const {
    const juce::AudioProcessorParameter& parameter = plugin.getParameter(id);
    return parameter.getText(parameter.getValueForText(text), kMaxTextLength).toStdString();
  }

  [[nodiscard]] std::string getGroupName(ParameterId id) const {
    return plugin->getParameterTree()
        .getGroupsForParameter(&plugin.getParameter(id))
        .getLast()
        ->getName()
        .toStdString();
  }

  HostedPlugin plugin;
};

TEST_F(Parameters, IdentityMatchesTheReleasedFixture) {
  const HostedPlugin lv2(Format::lv2);
  const juce::PluginDescription description = plugin->getPluginDescription();
  Json hostIds;
  for (const ParameterId id : kParameterIds) {
    const juce::String lv2Symbol = getHostId(lv2.getParameter(id)).fromLastOccurrenceOf(":", false, false);
    hostIds[std::string(infoOf(id).id)] = {getHostId(plugin.getParameter(id)).toStdString(),
                                           lv2Symbol.toStdString()};
  }
  const Json identity{{"name", description.name.toStdString()},
                      {"manufacturer", description.manufacturerName.toStdString()},
                      {"vst3ClassHash", description.uniqueId},
                      {"lv2Uri", lv2->getPluginDescription().fileOrIdentifier.toStdString()},
                      {"acceptsMidi", plugin->acceptsMidi()},
                      {"vst3AndLv2Ids", hostIds}};
  EXPECT_EQ(identity.dump(), Json::parse(std::ifstream("test/fixtures/pluginIdentity.json")).dump());
}

TEST_F(Parameters, UnitsDefaultsAndStepsMatchTheTable) {
  for (const ParameterId id : kParameterIds) {
    const ParameterInfo& info = infoOf(id);
    const juce::AudioProcessorParameter& parameter = plugin.getParameter(id);
    SCOPED_TRACE(info.id);
    EXPECT_TRUE(parameter.isAutomatable());
    EXPECT_EQ(parameter.getLabel().toStdString(), info.unit);
    EXPECT_EQ(parameter.getDefaultValue(), positionOf(info, info.defaultValue));
    EXPECT_EQ(parameter.getValue(), parameter.getDefaultValue());
    EXPECT_EQ(parameter.isDiscrete(), info.kind != ParameterKind::range);
  }
}

TEST_F(Parameters, SpeedModeIsIndexed) {
  const juce::AudioProcessorParameter& speedMode = plugin.getParameter(ParameterId::speedMode);
  EXPECT_EQ(speedMode.getNumSteps(), 3);
  EXPECT_EQ(speedMode.getText(0.0F, kMaxTextLength), "Slow");
  EXPECT_EQ(speedMode.getText(0.5F, kMaxTextLength), "Fast");
  EXPECT_EQ(speedMode.getText(1.0F, kMaxTextLength), "Off");
}

TEST_F(Parameters, HostBypassIsTheBypassParameter) {
  EXPECT_EQ(plugin->getBypassParameter(), &plugin.getParameter(ParameterId::bypass));
}

TEST_F(Parameters, GroupsMatchTheMainScreen) {
  EXPECT_EQ(getGroupName(ParameterId::speedMode), "Global");
  EXPECT_EQ(getGroupName(ParameterId::crossover2Hz), "Crossovers");
  EXPECT_EQ(getGroupName(ParameterId::ampDriveDb), "Amp");
  EXPECT_EQ(getGroupName(ParameterId::roomMixPct), "Room");
  EXPECT_EQ(getGroupName(bandParameter(1, BandField::fastHz)), "Band 2");
  EXPECT_EQ(plugin->getParameterTree().getSubgroups(true).size(), 8);
}

TEST_F(Parameters, TextEntryAcceptsUnitsAndClamps) {
  EXPECT_EQ(parseAndFormat(ParameterId::ampDriveDb, "99"), "36.0");
  EXPECT_EQ(parseAndFormat(ParameterId::inputDb, "\u22126 dB"), "-6.0");
  EXPECT_EQ(parseAndFormat(ParameterId::crossover2Hz, "1,2k"), "1.20 k");
  EXPECT_EQ(parseAndFormat(ParameterId::roomSize, " BIG "), "Big");
  EXPECT_EQ(parseAndFormat(bandParameter(0, BandField::levelDb), "-inf"), "-inf");
  EXPECT_EQ(parseAndFormat(bandParameter(0, BandField::fastNote), "1/8d"), "1/8D");
}

TEST_F(Parameters, InvalidTextKeepsTheCurrentValue) {
  EXPECT_EQ(parseAndFormat(ParameterId::roomMixPct, "loud"), "20");
}

TEST_F(Parameters, DisplayedTextRoundTrips) {
  for (const ParameterId id : kParameterIds) {
    for (const float position : {0.0F, 0.03F, 0.37F, 0.81F, 1.0F}) {
      const std::string text = plugin.getParameter(id).getText(position, kMaxTextLength).toStdString();
      EXPECT_EQ(parseAndFormat(id, text), text) << infoOf(id).id;
    }
  }
}

}  // namespace
}  // namespace gyrefold::test

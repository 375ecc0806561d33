#include <gtest/gtest.h>

#include <initializer_list>
#include <random>
#include <vector>

#include "midi/MidiMapper.h"
#include "parameters/Taper.h"

namespace gyrefold {
namespace {

constexpr std::uint8_t kSoftPedal = 67;
constexpr std::uint8_t kKnob = 74;

/// A mapper in a shell that applies its changes.
class MidiMapperTest : public testing::Test {
 public:
  MidiOutcome send(const std::vector<std::uint8_t>& message) {
    mapper.configure(settings);
    const MidiOutcome outcome = mapper.handle(message, speed());
    if (const auto* change = std::get_if<ParameterChange>(&outcome))
      values[indexOf(change->id)] = change->value;
    return outcome;
  }

  SpeedMode speedAfter(std::uint8_t controller, std::initializer_list<std::uint8_t> positions) {
    for (const std::uint8_t position : positions) send({0xB0, controller, position});
    return speed();
  }

  float valueAfterKnob(ParameterId id, std::uint8_t position) {
    settings.targets[kKnob] = {MidiTarget::Kind::parameter, id};
    send({0xB0, kKnob, position});
    return values[indexOf(id)];
  }

  [[nodiscard]] SpeedMode speed() const {
    return static_cast<SpeedMode>(values[indexOf(ParameterId::speedMode)]);
  }

  MidiMapper mapper;
  MidiSettings settings;
  ParameterValues values = kDefaultValues;
};

TEST_F(MidiMapperTest, EachSustainPressTogglesTheSpeed) {
  EXPECT_EQ(speedAfter(kSustainController, {127}), SpeedMode::fast);
  EXPECT_EQ(speedAfter(kSustainController, {0}), SpeedMode::fast);
  EXPECT_EQ(speedAfter(kSustainController, {127, 0}), SpeedMode::slow);
}

TEST_F(MidiMapperTest, AContinuousPedalThatTremblesTogglesOnce) {
  EXPECT_EQ(speedAfter(kSustainController, {20, 63, 64, 62, 65, 90, 127, 66, 63, 64, 60, 65, 30, 0}),
            SpeedMode::fast);
  EXPECT_EQ(speedAfter(kSustainController, {40, 80, 120, 0}), SpeedMode::slow);
}

TEST_F(MidiMapperTest, TheModWheelPicksTheSpeedByThirds) {
  EXPECT_EQ(speedAfter(kModWheelController, {42}), SpeedMode::slow);
  EXPECT_EQ(speedAfter(kModWheelController, {43}), SpeedMode::off);
  EXPECT_EQ(speedAfter(kModWheelController, {85}), SpeedMode::off);
  EXPECT_EQ(speedAfter(kModWheelController, {86}), SpeedMode::fast);
}

TEST_F(MidiMapperTest, AReversedMomentaryPedalIsFastWhileItSendsZero) {
  settings.pedalMode = PedalMode::momentary;
  settings.pedalReversed = true;
  EXPECT_EQ(speedAfter(kSustainController, {0}), SpeedMode::fast);
  EXPECT_EQ(speedAfter(kSustainController, {127}), SpeedMode::slow);
}

TEST_F(MidiMapperTest, TheBrakeReturnsToTheEarlierSpeed) {
  settings.targets[kSoftPedal] = {MidiTarget::Kind::brake};
  speedAfter(kSustainController, {127, 0});
  EXPECT_EQ(speedAfter(kSoftPedal, {127}), SpeedMode::off);
  EXPECT_EQ(speedAfter(kSoftPedal, {0}), SpeedMode::fast);
}

TEST_F(MidiMapperTest, ASpeedChosenUnderTheBrakeOutlastsIt) {
  settings.pedalMode = PedalMode::brake;
  speedAfter(kSustainController, {127});
  speedAfter(kModWheelController, {127});
  EXPECT_EQ(speedAfter(kSustainController, {0}), SpeedMode::fast);
}

TEST_F(MidiMapperTest, OnlyTheChosenChannelIsHeard) {
  settings.channel = 3;
  EXPECT_TRUE(std::holds_alternative<std::monostate>(send({0xB0, kSustainController, 127})));
  EXPECT_TRUE(std::holds_alternative<std::monostate>(send({0xC0, 5})));
  EXPECT_TRUE(std::holds_alternative<ParameterChange>(send({0xB2, kSustainController, 127})));
  EXPECT_EQ(std::get<ProgramChange>(send({0xC2, 5})).program, 5);
}

TEST_F(MidiMapperTest, AKnobReachesBothEndsAndTheExactMiddle) {
  EXPECT_EQ(valueAfterKnob(ParameterId::band1PanPct, 0), -100.0F);
  EXPECT_EQ(valueAfterKnob(ParameterId::band1PanPct, 64), 0.0F);
  EXPECT_EQ(valueAfterKnob(ParameterId::band1PanPct, 127), 100.0F);
  EXPECT_EQ(valueAfterKnob(ParameterId::band1LevelDb, 0), kSilenceDb);
  EXPECT_EQ(valueAfterKnob(ParameterId::bypass, 63), 0.0F);
  EXPECT_EQ(valueAfterKnob(ParameterId::bypass, 64), 1.0F);
  EXPECT_EQ(valueAfterKnob(ParameterId::roomSize, 127), static_cast<float>(RoomSize::big));
}

TEST_F(MidiMapperTest, LearningTakesOneRealControllerAndChangesNothing) {
  constexpr std::uint8_t kAllNotesOff = 123;
  mapper.setLearning(true);
  send({0x90, 60, 100});
  send({0xB0, kAllNotesOff, 0});
  EXPECT_EQ(std::get<ControllerLearned>(send({0xB0, kModWheelController, 127})).controller,
            kModWheelController);
  EXPECT_EQ(speed(), SpeedMode::slow);
  EXPECT_EQ(speedAfter(kModWheelController, {127}), SpeedMode::fast);
}

TEST_F(MidiMapperTest, RandomBytesOnlyEverGiveLegalValues) {
  for (const ParameterId id : kParameterIds)
    settings.targets[indexOf(id)] = {MidiTarget::Kind::parameter, id};
  std::mt19937 random(64);
  for (int round = 0; round < 100'000; ++round) {
    std::vector<std::uint8_t> message(random() % 5);
    for (std::uint8_t& byte : message) byte = static_cast<std::uint8_t>(random());
    send(message);
    for (const ParameterId id : kParameterIds)
      ASSERT_EQ(values[indexOf(id)], clampValue(infoOf(id), values[indexOf(id)]));
  }
  EXPECT_NE(values, kDefaultValues);
}

}  // namespace
}  // namespace gyrefold

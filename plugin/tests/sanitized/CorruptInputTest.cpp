// Seeded fuzzing of everything that the processor parses, under AddressSanitizer and UBSan.
#include <gtest/gtest.h>

#include "editor/PluginShell.h"
#include "processor/ValueText.h"
#include "tests/support/Signals.h"

namespace gyrefold::test {
namespace {

/// Applies one to three bit flips, deletions or token insertions.
std::string mutateText(std::string text, juce::Random& random) {
  constexpr std::array kTokens{
      "null", "1e999", "-", "\"", "[", "{}", "\\ud800", "\xff", "99999999999999999999"};
  const auto pickIndex = [&](std::size_t count) {
    return static_cast<std::size_t>(random.nextInt(static_cast<int>(count)));
  };
  for (int mutationCount = 1 + random.nextInt(3); mutationCount > 0 && !text.empty(); --mutationCount) {
    const std::size_t index = pickIndex(text.size());
    if (random.nextBool()) {
      text[index] = static_cast<char>(text[index] ^ (1 << random.nextInt(8)));
    } else {
      const std::size_t length = pickIndex(6);
      text.replace(index, length, random.nextBool() ? kTokens[pickIndex(kTokens.size())] : "");
    }
  }
  return text;
}

class CorruptInput : public testing::Test {
 protected:
  /// Whatever it was given, the processor must still save a valid state and output finite audio.
  void TearDown() override {
    EXPECT_EQ(decodeHostState(encodeHostState(processor.state())), processor.state());
    Audio audio = createNoise(1000);
    juce::MidiBuffer midi;
    processor.processBlock(audio, midi);
    EXPECT_TRUE(std::isfinite(audio.getRMSLevel(0, 0, 1000)));
  }

  void setStateText(const std::string& text) {
    processor.setStateInformation(text.data(), static_cast<int>(text.size()));
  }

  Processor processor;
  juce::Random random{1};
};

TEST_F(CorruptInput, StateAppliesCompletelyOrNotAtAll) {
  const HostState initial{createRandomPatch(1), PresetLabel{"a", "Initial"}, {}, {800, 600}};
  const std::string incoming =
      encodeHostState({createRandomPatch(2), PresetLabel{"b", "Órgano 🎹"}, {}, {900, 700}});
  const std::string initialText = encodeHostState(initial);
  int rejectedCount = 0;
  setStateText(initialText);
  for (int iteration = 0; iteration < 500; ++iteration) {
    const std::string text = mutateText(incoming, random);
    setStateText(text);
    // A mutation inside a number or a name leaves a valid state.
    const std::optional<HostState> decoded = decodeHostState(text);
    ASSERT_EQ(processor.state(), decoded.value_or(initial)) << text;
    if (decoded) {
      setStateText(initialText);
    } else {
      ++rejectedCount;
    }
  }
  EXPECT_GT(rejectedCount, 400);
}

TEST_F(CorruptInput, RejectedMessageChangesNothing) {
  PluginShell shell(processor, [](const std::string& json) { ASSERT_NO_THROW(readJson(json)); });
  const std::vector<std::string> messages{
      R"({"type":"connect"})",
      R"({"type":"beginGesture","id":"band2.fastHz"})",
      R"({"type":"setParam","id":"band2.fastHz","value":7.25})",
      R"({"type":"setPreset","preset":{"id":"a","name":"Wide Organ"}})",
      writeJson({{"type", "setState"}, {"values", encodeValues(createRandomPatch(3))}}),
      writeJson({{"type", "setMidi"}, {"settings", encodeMidiSettings({})}}),
  };
  for (const std::string& message : messages) {
    ASSERT_TRUE(shell.dispatcher().receive(message));
    for (int iteration = 0; iteration < 200; ++iteration) {
      const HostState before = processor.state();
      const bool isAccepted = shell.dispatcher().receive(mutateText(message, random));
      ASSERT_TRUE(isAccepted || processor.state() == before);
      shell.dispatcher().report();
    }
  }
}

TEST_F(CorruptInput, TypedTextParsesToAValueInRangeOrFails) {
  for (const ParameterId id : kParameterIds) {
    const ParameterInfo& info = infoOf(id);
    for (int iteration = 0; iteration < 50; ++iteration) {
      const auto value =
          parseValue(info, mutateText(formatValue(info, valueAt(info, random.nextFloat())), random));
      ASSERT_TRUE(!value || *value == clampValue(info, *value));
    }
  }
}

TEST_F(CorruptInput, InvalidPositionStaysInRange) {
  constexpr float kInfinity = std::numeric_limits<float>::infinity();
  for (const ParameterId id : kParameterIds) {
    for (const float position : {std::nanf(""), kInfinity, -kInfinity, 2.0F, -1.0F}) {
      processor.parameter(id).setValue(position);
      ASSERT_NEAR(processor.parameter(id).getValue(), 0.5F, 0.5F);
      ASSERT_TRUE(processor.parameter(id).getText(position, 8).isNotEmpty());
    }
  }
}

}  // namespace
}  // namespace gyrefold::test

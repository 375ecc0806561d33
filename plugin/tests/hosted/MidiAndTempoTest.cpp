// MIDI, tempo sync and offline bounces, with the editor closed.
#include <gtest/gtest.h>

#include <numbers>

#include "tests/support/HostedPlugin.h"
#include "tests/support/WaitUntil.h"

namespace gyrefold::test {
namespace {

constexpr int kFramesPerCycle = 24;
constexpr float kToneLevel = 0.1F;

Audio createTone(int seconds) {
  Audio audio(2, seconds * kRateHz);
  for (int frame = 0; frame < audio.getNumSamples(); ++frame) {
    const double phase = 2 * std::numbers::pi * frame / kFramesPerCycle;
    for (const int channel : {0, 1})
      audio.setSample(channel, frame, kToneLevel * static_cast<float>(std::sin(phase)));
  }
  return audio;
}

/// The times in seconds at which the tone's envelope rises through half of `kToneLevel`.
std::vector<double> findRisingEdges(const Audio& audio) {
  std::vector<double> edgeSeconds;
  bool wasLow = false;
  for (int frame = 1000; frame + kFramesPerCycle <= audio.getNumSamples(); frame += kFramesPerCycle) {
    const float envelope = audio.getMagnitude(0, frame, kFramesPerCycle) / kToneLevel;
    if (envelope > 0.5F && std::exchange(wasLow, false)) edgeSeconds.push_back(1.0 * frame / kRateHz);
    if (envelope < 0.2F) wasLow = true;
  }
  return edgeSeconds;
}

/// Sets full tremolo, the shortest ramps, and no Doppler or room.
void prepareTremoloPatch(const HostedPlugin& plugin) {
  plugin.prepareToPlay();
  plugin.getParameter(ParameterId::roomMixPct).setValue(0);
  for (std::size_t band = 0; band < kBandCount; ++band) {
    plugin.getParameter(bandParameter(band, BandField::modPct)).setValue(1);
    for (const BandField field : {BandField::sizePct, BandField::accelS, BandField::decelS}) {
      plugin.getParameter(bandParameter(band, field)).setValue(0);
    }
  }
}

void pressPedal(HostedPlugin& plugin) {
  for (const int value : {127, 0}) {
    plugin.queueControlChange(kSustainController, value);
    plugin.processAudio(createNoise(kBlockFrames));
  }
}

class MidiAndTempo : public testing::TestWithParam<Format> {
 protected:
  void SetUp() override { prepareTremoloPatch(plugin); }

  double measureSettledSpeedHz() {
    plugin.processAudio(createTone(1));
    const std::vector<double> edgeSeconds = findRisingEdges(plugin.processAudio(createTone(4)));
    if (edgeSeconds.size() < 2) return 0;
    return static_cast<double>(edgeSeconds.size() - 1) / (edgeSeconds.back() - edgeSeconds.front());
  }

  HostedPlugin plugin{GetParam()};
};

TEST_P(MidiAndTempo, SustainPedalTogglesSpeed) {
  pressPedal(plugin);
  EXPECT_NEAR(measureSettledSpeedHz(), 6.5, 0.02);
  pressPedal(plugin);
  EXPECT_NEAR(measureSettledSpeedHz(), 0.8, 0.02);
}

TEST_P(MidiAndTempo, CentredModWheelStopsRotors) {
  plugin.queueControlChange(kModWheelController, 64);
  EXPECT_EQ(measureSettledSpeedHz(), 0);
}

TEST_P(MidiAndTempo, HostTempoIsIgnoredWithSyncOff) {
  plugin.startTransport(150);
  EXPECT_NEAR(measureSettledSpeedHz(), 0.8, 0.01);
}

TEST_P(MidiAndTempo, SyncedRotorsFollowHostTempo) {
  constexpr double kBeatsPerTurn = 2;
  plugin.setValue(ParameterId::sync, 1);
  for (const double tempoBpm : {150.0, 90.0}) {
    plugin.startTransport(tempoBpm);
    plugin.processAudio(createTone(4));
    EXPECT_NEAR(measureSettledSpeedHz(), tempoBpm / 60 / kBeatsPerTurn, 0.01);
  }
}

TEST_P(MidiAndTempo, SyncedRotorsLockToTheBarAfterAJump) {
  plugin.setValue(ParameterId::sync, 1);
  for (const double startBeats : {0.0, 16.6}) {
    plugin.startTransport(120, startBeats);
    plugin.processAudio(createTone(6));
    const double edgeBeats = startBeats + 2 * findRisingEdges(plugin.processAudio(createTone(2))).at(0);
    // The envelope rises a quarter turn, or half a beat, before phase 0.
    EXPECT_NEAR(std::fmod(edgeBeats, 2), 1.5, 0.02);
  }
}

TEST_P(MidiAndTempo, TwoBouncesAreIdenticalWithoutAHostReset) {
  plugin.setValue(ParameterId::sync, 1);
  plugin.setValue(ParameterId::roomMixPct, 50);
  const auto renderBounce = [&](int precedingFrames) {
    plugin.processAudio(createNoise(precedingFrames));
    plugin->setNonRealtime(true);
    plugin.processAudio(createNoise(precedingFrames / 2));
    plugin.startTransport(133, 8);
    pressPedal(plugin);
    Audio bounce = plugin.processAudio(createNoise(kRateHz));
    plugin.stopTransport();
    plugin->setNonRealtime(false);
    return bounce;
  };
  const Audio firstBounce = renderBounce(5000);
  ASSERT_GT(firstBounce.getMagnitude(0, kRateHz), 0.05F);
  EXPECT_EQ(getMaxDifference(renderBounce(7777), firstBounce), 0);
}

INSTANTIATE_TEST_SUITE_P(Formats, MidiAndTempo, testing::Values(Format::vst3, Format::lv2),
                         [](const auto& format) { return format.param == Format::vst3 ? "Vst3" : "Lv2"; });

// LV2 only: JUCE 7's host does not read a VST3's output parameter changes back into its own values.
TEST(MidiControl, HostParameterFollowsThePedal) {
  HostedPlugin plugin(Format::lv2);
  plugin.prepareToPlay();
  pressPedal(plugin);
  EXPECT_TRUE(waitUntil(
      [&] { return plugin.getValue(ParameterId::speedMode) == static_cast<float>(SpeedMode::fast); }));
}

TEST(MidiControl, MappingsAreRestoredWithTheState) {
  HostState state;
  state.midi.targets[20] = {MidiTarget::Kind::parameter, ParameterId::ampDriveDb};
  HostedPlugin plugin;
  plugin.setState(state);
  plugin.prepareToPlay();
  plugin.queueControlChange(20, 127);
  plugin.processAudio(createNoise(kBlockFrames));
  EXPECT_EQ(plugin.getState().values[indexOf(ParameterId::ampDriveDb)], 36);
}

}  // namespace
}  // namespace gyrefold::test

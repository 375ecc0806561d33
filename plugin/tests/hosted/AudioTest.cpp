#include <gtest/gtest.h>

#include <list>

#include "processor/Processor.h"
#include "tests/hosted/AllocationCount.h"
#include "tests/support/HostedPlugin.h"
#include "tests/support/MessageThread.h"
#include "tests/support/WaitUntil.h"

namespace gyrefold::test {
namespace {

bool setChannelCounts(HostedPlugin& plugin, int inputCount, int outputCount) {
  juce::AudioProcessor::BusesLayout layout;
  layout.inputBuses.add(juce::AudioChannelSet::canonicalChannelSet(inputCount));
  layout.outputBuses.add(juce::AudioChannelSet::canonicalChannelSet(outputCount));
  bool isAccepted = false;
  runOnMessageThread(
      [&] { isAccepted = plugin->checkBusesLayoutSupported(layout) && plugin->setBusesLayout(layout); });
  plugin.prepareToPlay();
  return isAccepted;
}

/// False if any sample is NaN, infinite or denormal.
bool hasOnlyNormalSamples(const Audio& audio) {
  const auto isNormal = [](float sample) { return sample == 0 || std::isnormal(sample); };
  const int frameCount = audio.getNumSamples();
  return std::all_of(audio.getReadPointer(0), audio.getReadPointer(0) + frameCount, isNormal) &&
         std::all_of(audio.getReadPointer(1), audio.getReadPointer(1) + frameCount, isNormal);
}

TEST(PluginAudio, Vst3EqualsEngineAtAnyRateAndBlockSize) {
  HostedPlugin plugin;
  const Audio input = createNoise(12000);
  int seed = 0;
  for (const double rateHz : {8000.0, 44100.0, 48000.0, 96000.0, 192000.0}) {
    for (const int blockFrames : {1, 37, 1024}) {
      const ParameterValues patch = createRandomPatch(++seed);
      plugin.setPatch(patch);
      plugin.prepareToPlay(rateHz, blockFrames);
      EXPECT_EQ(
          getMaxDifference(plugin.processAudio(input, blockFrames), renderWithEngine(patch, input, rateHz)),
          0)
          << rateHz << " Hz in blocks of " << blockFrames;
    }
  }
}

TEST(PluginAudio, Lv2EqualsEngine) {
  HostedPlugin plugin(Format::lv2);
  plugin.prepareToPlay();
  ParameterValues patch = kDefaultValues;
  for (const auto [id, value] : {ParameterChange{ParameterId::roomMixPct, 60},
                                 {ParameterId::crossover2Hz, 1500},
                                 {bandParameter(1, BandField::levelDb), -6},
                                 {bandParameter(2, BandField::levelDb), kSilenceDb}}) {
    patch[indexOf(id)] = value;
    // LV2 parameters are linear in their own unit, and a fader's minimum means silence.
    juce::AudioProcessorParameter& parameter = plugin.getParameter(id);
    parameter.setValue(value == kSilenceDb ? 0 : parameter.getValueForText(juce::String(value)));
  }
  const Audio input = createNoise(12000);
  EXPECT_LT(getMaxDifference(plugin.processAudio(input), renderWithEngine(patch, input)), 1e-5F);
}

TEST(PluginAudio, EmptyBlockDoesNotAffectOutput) {
  for (const Format format : {Format::vst3, Format::lv2}) {
    HostedPlugin plugin(format);
    plugin.prepareToPlay();
    Audio emptyBlock(2, 0);
    juce::MidiBuffer midi;
    plugin->processBlock(emptyBlock, midi);
    const Audio input = createNoise(6000);
    EXPECT_EQ(getMaxDifference(plugin.processAudio(input), renderWithEngine(kDefaultValues, input)), 0);
  }
}

// Calls the processor directly: JUCE's VST3 client copies each block into a buffer of the prepared size.
TEST(PluginAudio, ProcessorAcceptsBlocksLargerThanPrepared) {
  Processor processor;
  processor.prepareToPlay(kRateHz, 64);
  Audio audio = createNoise(16384);
  const Audio expected = renderWithEngine(kDefaultValues, audio);
  juce::MidiBuffer midi;
  processor.processBlock(audio, midi);
  EXPECT_EQ(getMaxDifference(audio, expected), 0);
}

TEST(PluginAudio, MonoInputFeedsBothEngineChannels) {
  const Audio input = createNoise(6000);
  Audio dualMono = input;
  dualMono.copyFrom(1, 0, input, 0, 0, input.getNumSamples());
  const Audio expected = renderWithEngine(kDefaultValues, dualMono);
  for (const int outputCount : {1, 2}) {
    HostedPlugin plugin;
    ASSERT_TRUE(setChannelCounts(plugin, 1, outputCount));
    EXPECT_EQ(getMaxDifference(plugin.processAudio(input), expected, outputCount), 0);
  }
}

TEST(PluginAudio, RejectsDownmixAndSurroundLayouts) {
  HostedPlugin downmix;
  EXPECT_FALSE(setChannelCounts(downmix, 2, 1));
  HostedPlugin surround;
  EXPECT_FALSE(setChannelCounts(surround, 6, 6));
}

TEST(PluginAudio, HostBypassOutputsInputDelayedByReportedLatency) {
  constexpr int kFrameCount = 4096;
  for (const auto& [format, rateHz] : {std::pair{Format::vst3, 44100.0}, std::pair{Format::lv2, 96000.0}}) {
    HostedPlugin plugin(format);
    const int latencyAtDefaultRate = static_cast<int>(Engine().latencyFrames());
    plugin.prepareToPlay(rateHz, kFrameCount);
    const Audio input = createNoise(kFrameCount);
    Audio output = input;
    juce::MidiBuffer midi;
    plugin->getBypassParameter()->setValue(1);
    plugin->processBlockBypassed(output, midi);

    // Hosts learn of a new latency asynchronously.
    ASSERT_TRUE(waitUntil([&] { return plugin->getLatencySamples() != latencyAtDefaultRate; }));
    const int latencyFrames = plugin->getLatencySamples();
    Audio expected(2, kFrameCount);
    expected.clear();
    for (const int channel : {0, 1})
      expected.copyFrom(channel, latencyFrames, input, channel, 0, kFrameCount - latencyFrames);
    EXPECT_EQ(getMaxDifference(output, expected), 0);
  }
}

TEST(PluginAudio, Lv2BypassParameterMatchesTheEnabledPort) {
  HostedPlugin byParameter(Format::lv2);
  HostedPlugin byPort(Format::lv2);
  byParameter.prepareToPlay();
  byPort.prepareToPlay();
  byParameter.setValue(ParameterId::bypass, 1);
  byPort->getBypassParameter()->setValue(1);
  const Audio input = createNoise(kRateHz);
  EXPECT_EQ(getMaxDifference(byParameter.processAudio(input), byPort.processAudio(input)), 0);
}

TEST(PluginAudio, OutputIsSilentAfterReportedTail) {
  HostedPlugin plugin;
  plugin.setValue(ParameterId::roomSize, static_cast<float>(RoomSize::big));
  plugin.setValue(ParameterId::roomMixPct, 100);
  plugin.prepareToPlay();
  plugin.processAudio(createNoise(kRateHz));
  Audio silence(2, juce::roundToInt(plugin->getTailLengthSeconds() * kRateHz));
  silence.clear();
  const Audio tail = plugin.processAudio(silence);
  EXPECT_GT(tail.getMagnitude(kRateHz, 1000), 1e-3F);
  EXPECT_LT(tail.getMagnitude(tail.getNumSamples() - 1000, 1000), 1e-5F);
}

TEST(PluginAudio, TwentyConcurrentInstancesAreIndependent) {
  const Audio input = createNoise(kRateHz / 2);
  std::list<HostedPlugin> plugins(20);
  for (int seed = 0; HostedPlugin & plugin : plugins) {
    plugin.setPatch(createRandomPatch(++seed));
    plugin.prepareToPlay();
  }
  std::list<std::future<Audio>> outputs;
  for (HostedPlugin& plugin : plugins) {
    outputs.push_back(std::async(std::launch::async, [&] { return plugin.processAudio(input); }));
  }
  for (int seed = 0; auto& output : outputs) {
    EXPECT_EQ(getMaxDifference(output.get(), renderWithEngine(createRandomPatch(++seed), input)), 0);
  }
}

TEST(PluginAudio, OutputStaysNormalUnderRandomAutomationAndRepeatedPrepare) {
  HostedPlugin plugin;
  juce::Random random(2);
  for (const double rateHz : {44100.0, 48000.0, 96000.0}) {
    for (const int blockFrames : {32, 256, 1024}) {
      // Some hosts omit releaseResources between calls.
      runOnMessageThread([&] { plugin->prepareToPlay(rateHz, blockFrames); });
      for (int block = 0; block < 40; ++block) {
        for (const ParameterId id : kParameterIds) plugin.getParameter(id).setValue(random.nextFloat());
        ASSERT_TRUE(hasOnlyNormalSamples(plugin.processAudio(createNoise(blockFrames), blockFrames)));
      }
    }
  }
}

// Calls the processor directly, because JUCE's host code allocates in every block.
TEST(PluginAudio, ProcessorDoesNotAllocateUnderAutomationAndMidi) {
  Processor processor;
  juce::Random random(2);
  for (int block = 0; block < 200; ++block) {
    const std::size_t countBeforeBuffers = getAllocationCount();
    Audio audio = createNoise(kBlockFrames);
    juce::MidiBuffer midi(juce::MidiMessage::controllerEvent(1, kSustainController, block % 2 * 127));
    const std::size_t countBeforeBlock = getAllocationCount();
    ASSERT_GT(countBeforeBlock, countBeforeBuffers) << "getAllocationCount missed the buffers' allocations.";

    for (const ParameterId id : kParameterIds) processor.parameter(id).setValue(random.nextFloat());
    processor.processBlock(audio, midi);
    ASSERT_EQ(getAllocationCount(), countBeforeBlock);
  }
}

}  // namespace
}  // namespace gyrefold::test

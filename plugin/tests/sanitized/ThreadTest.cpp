// Every call that a host may make concurrently, under ThreadSanitizer.
#include <gtest/gtest.h>

#include <future>

#include "editor/PluginShell.h"
#include "tests/support/Signals.h"

namespace gyrefold::test {
namespace {

void processAudio(Processor& processor, int iteration) {
  Audio audio = createNoise(kBlockFrames);
  juce::MidiBuffer midi(juce::MidiMessage::controllerEvent(1, kSustainController, iteration % 2 * 127));
  processor.setNonRealtime(iteration % 20 < 5);
  processor.parameter(ParameterId::ampDriveDb).setValue(static_cast<float>(iteration % 10) / 10);
  processor.processBlock(audio, midi);
  EXPECT_TRUE(std::isfinite(audio.getRMSLevel(0, 0, kBlockFrames)));
}

void automateParameters(Processor& processor, int iteration) {
  juce::Random random(iteration);
  for (auto* parameter : processor.getParameters()) parameter->setValueNotifyingHost(random.nextFloat());
  if (iteration % 50 == 0) processor.reset();
}

void restoreAndSaveState(Processor& processor, int iteration) {
  const std::string text =
      encodeHostState({createRandomPatch(iteration), PresetLabel{"a", "Host"}, {}, {800, 600}});
  processor.setStateInformation(text.data(), static_cast<int>(text.size()));
  juce::MemoryBlock saved;
  processor.getStateInformation(saved);
  EXPECT_TRUE(decodeHostState({saved.begin(), saved.getSize()}));
}

void editThroughShell(Processor& processor, int iteration) {
  PluginShell shell(processor, [](const std::string&) {});
  for (const char* message : {R"({"type":"connect"})", R"({"type":"setParam","id":"widthPct","value":150})",
                              R"({"type":"setPreset","preset":{"id":"b","name":"Editor"}})"}) {
    EXPECT_TRUE(shell.dispatcher().receive(message));
  }
  processor.setEditorSize({900, 500 + iteration % 100});
  if (processor.takeRestored()) shell.sendState();
  shell.dispatcher().report();
}

TEST(Threads, AudioParameterStateAndEditorCallsDoNotRace) {
  constexpr int kMinIterations = 100;
  constexpr std::array kWorkloads{restoreAndSaveState, restoreAndSaveState, editThroughShell, processAudio,
                                  automateParameters};
  Processor processor;
  std::atomic<std::size_t> unfinishedCount{kWorkloads.size()};
  std::array<std::future<void>, kWorkloads.size()> threads;
  for (std::size_t index = 0; index < threads.size(); ++index) {
    threads[index] = std::async(std::launch::async, [&, runWorkload = kWorkloads[index]] {
      // Each thread runs until the slowest has finished, so that all of them overlap.
      for (int iteration = 0; unfinishedCount > 0; ++iteration) {
        runWorkload(processor, iteration);
        if (iteration == kMinIterations) --unfinishedCount;
        std::this_thread::yield();
      }
    });
  }
  for (auto& thread : threads) thread.get();
}

}  // namespace
}  // namespace gyrefold::test

#include <gtest/gtest.h>
#include <unistd.h>

#include <csignal>
#include <mutex>
#include <utility>
#include <vector>

#include "RandomSession.h"
#include "RealtimeGuard.h"

namespace gyrefold {
namespace {

template <typename Work>
void runInRealtime(Work work) {
  enterRealtime();
  work();
  _exit(0);
}

TEST(RealtimeDeathTest, NothingButPrepareAllocatesLocksOrCallsTheSystem) {
  for (const auto& [instructionSet, sampleRateHz] :
       {std::pair(InstructionSet::best, 8000.0), std::pair(InstructionSet::best, 192000.0),
        std::pair(InstructionSet::baseline, 48000.0)}) {
    Engine engine(instructionSet);
    engine.prepare(sampleRateHz);
    RandomSession session(engine, static_cast<unsigned>(sampleRateHz));
    const auto play = [&] {
      for (int step = 0; step < 20000; ++step) {
        session.step();
        engine.takeReadings();
      }
    };
    EXPECT_EXIT(runInRealtime(play), testing::ExitedWithCode(0), "");
  }
}

TEST(RealtimeDeathTest, TheGuardCatchesEachOfThem) {
  std::vector<float> samples;
  std::mutex mutex;
  EXPECT_DEATH(runInRealtime([&] { samples.resize(100); }), "");
  EXPECT_DEATH(runInRealtime([&] { mutex.lock(); }), "");
  EXPECT_EXIT(runInRealtime(getppid), testing::KilledBySignal(SIGSYS), "");
}

}  // namespace
}  // namespace gyrefold

// What only a native build can show. test/sound measures the sound itself.
#include <gtest/gtest.h>

#include <algorithm>
#include <cmath>
#include <limits>
#include <vector>

#include "RandomSession.h"
#include "dsp/Engine.h"

namespace gyrefold {
namespace {

class EngineTest : public testing::TestWithParam<InstructionSet> {};

INSTANTIATE_TEST_SUITE_P(EachInstructionSet, EngineTest,
                         testing::Values(InstructionSet::best, InstructionSet::baseline));

std::vector<float> tone() {
  std::vector<float> samples(5001);
  std::generate(samples.begin(), samples.end(),
                [phase = 0.0F]() mutable { return 0.5F * std::sin(phase += 0.1F); });
  return samples;
}

TEST_P(EngineTest, RandomPatchesAndAutomationStayBounded) {
  // Input at its limit of +24 dBFS, and every gain at its top.
  const auto isBounded = [](float sample) { return std::abs(sample) < 4000.0F; };
  Engine engine(GetParam());
  for (const double sampleRateHz : {48000.0, 8000.0, 192000.0, 11025.0, 44100.0, 384000.0, 96000.0}) {
    engine.prepare(sampleRateHz);
    RandomSession session(engine, static_cast<unsigned>(sampleRateHz));
    for (int step = 0; step < 4000; ++step) {
      const auto output = session.step();
      ASSERT_TRUE(std::all_of(output.begin(), output.end(), isBounded))
          << sampleRateHz << " Hz, step " << step;
      for (const RotorState& rotor : engine.takeReadings().rotors) {
        ASSERT_NEAR(rotor.currentHz, 10.0F, 10.0F) << sampleRateHz << " Hz, step " << step;
        ASSERT_NEAR(rotor.phaseRad, 3.1416F, 3.1416F) << sampleRateHz << " Hz, step " << step;
      }
    }
  }
}

TEST_P(EngineTest, AMonoOutputIsTheLeftSideEvenInPlace) {
  std::vector<float> mono = tone();
  std::vector<float> left(mono.size());
  std::vector<float> right(mono.size());
  Engine(GetParam()).process(mono.data(), mono.data(), left.data(), right.data(), mono.size());
  Engine(GetParam()).process(mono.data(), mono.data(), mono.data(), nullptr, mono.size());
  EXPECT_EQ(mono, left);
  EXPECT_NE(mono, right);
}

TEST_P(EngineTest, AMonoInputMayShareItsBufferWithTheLeftOutput) {
  std::vector<float> mono = tone();
  std::vector<float> left(mono.size());
  std::vector<float> right(mono.size());
  std::vector<float> rightInPlace(mono.size());
  Engine(GetParam()).process(mono.data(), mono.data(), left.data(), right.data(), mono.size());
  Engine(GetParam()).process(mono.data(), mono.data(), mono.data(), rightInPlace.data(), mono.size());
  EXPECT_EQ(mono, left);
  EXPECT_EQ(rightInPlace, right);
}

TEST_P(EngineTest, AnEmptyBlockNeedsNoBuffers) {
  Engine engine(GetParam());
  engine.process(nullptr, nullptr, nullptr, nullptr, 0);
  EXPECT_EQ(engine.takeReadings().outputPeak, 0.0F);
}

TEST_P(EngineTest, TheHostKeepsItsDenormalMode) {
  std::vector<float> samples = tone();
  Engine(GetParam()).process(samples.data(), samples.data(), samples.data(), nullptr, samples.size());
  const volatile float smallest = std::numeric_limits<float>::min();
  EXPECT_GT(smallest / 2, 0.0F);
}

}  // namespace
}  // namespace gyrefold

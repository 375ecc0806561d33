#pragma once

#include <juce_audio_basics/juce_audio_basics.h>

#include <cmath>

#include "dsp/Engine.h"
#include "parameters/Taper.h"

namespace gyrefold::test {

using Audio = juce::AudioBuffer<float>;

inline constexpr int kRateHz = 48000;
inline constexpr int kBlockFrames = 128;

inline Audio createNoise(int frameCount) {
  Audio audio(2, frameCount);
  juce::Random random(1);
  for (int channel = 0; channel < 2; ++channel) {
    for (int frame = 0; frame < frameCount; ++frame)
      audio.setSample(channel, frame, random.nextFloat() / 2 - 0.25F);
  }
  return audio;
}

inline ParameterValues createRandomPatch(int seed) {
  juce::Random random(seed);
  ParameterValues values{};
  for (const ParameterId id : kParameterIds) values[indexOf(id)] = valueAt(infoOf(id), random.nextFloat());
  values[indexOf(ParameterId::bypass)] = 0;
  return values;
}

inline Audio renderWithEngine(const ParameterValues& values, Audio audio, double rateHz = kRateHz) {
  Engine engine;
  engine.prepare(rateHz);
  engine.setParameters(values);
  float* const* channels = audio.getArrayOfWritePointers();
  engine.process(channels[0], channels[1], channels[0], channels[1],
                 static_cast<std::size_t>(audio.getNumSamples()));
  return audio;
}

/// Returns NaN if either buffer contains NaN.
inline float getMaxDifference(const Audio& actual, const Audio& expected, int channelCount = 2) {
  float maxDifference = 0;
  for (int channel = 0; channel < channelCount; ++channel) {
    for (int frame = 0; frame < actual.getNumSamples(); ++frame) {
      const float difference =
          std::abs(actual.getSample(channel, frame) - expected.getSample(channel, frame));
      if (std::isnan(difference)) return difference;
      maxDifference = std::max(maxDifference, difference);
    }
  }
  return maxDifference;
}

}  // namespace gyrefold::test

#include "dsp/design/DelayKernel.h"

#include <cmath>
#include <numbers>
#include <vector>

#include "dsp/design/LeastSquares.h"

namespace gyrefold {
namespace {

using std::numbers::pi;

/// 13 kHz at 44.1 kHz. Reaching higher would cost accuracy below, where hearing is keener.
constexpr double kHighestCycles = 0.3;

constexpr int kFrequencySteps = 48;
constexpr int kOffsetSteps = 4;

/// How much of a frequency the band holds, tilted to the low end as music is.
double importance(double cycles, double splitCycles) {
  const double ratio = std::tan(pi * cycles) / std::tan(pi * splitCycles);
  return 1.0 / ((1.0 + ratio * ratio * ratio * ratio) * std::sqrt(cycles));
}

}  // namespace

// The even weights rebuild a cosine that peaks between the two samples, and the odd ones a sine.
DelayKernel designDelayKernel(std::size_t pairCount, double splitCycles) {
  const bool isQuintic = pairCount >= DelayKernel::kFewestQuinticPairs;
  const std::size_t termCount = isQuintic ? 2 * pairCount : pairCount;
  LeastSquares evenFit(termCount);
  LeastSquares oddFit(termCount);
  std::vector<double> evenTerms(termCount);
  std::vector<double> oddTerms(termCount);

  for (int frequencyStep = 0; frequencyStep < kFrequencySteps; ++frequencyStep) {
    const double cycles = kHighestCycles * (frequencyStep + 0.5) / kFrequencySteps;
    const double radians = 2.0 * pi * cycles;
    const double weight = importance(cycles, splitCycles);
    for (int offsetStep = 0; offsetStep < kOffsetSteps; ++offsetStep) {
      const double offset = 0.5 * (offsetStep + 0.5) / kOffsetSteps;
      const double bow = offset * offset - 0.25;
      for (std::size_t term = 0; term < termCount; ++term) {
        const double distance = static_cast<double>(term % pairCount) + 0.5;
        const double scale = 2.0 * (term < pairCount ? bow : bow * bow);
        evenTerms[term] = scale * std::cos(radians * distance);
        oddTerms[term] = scale * offset * std::sin(radians * distance);
      }
      evenFit.wish(evenTerms, std::cos(radians * offset) - std::cos(radians / 2.0), weight);
      oddFit.wish(oddTerms, std::sin(radians * offset) - 2.0 * offset * std::sin(radians / 2.0), weight);
    }
  }

  std::vector<float> even = evenFit.solve();
  std::vector<float> odd = oddFit.solve();
  even.resize(2 * pairCount);
  odd.resize(2 * pairCount);
  DelayKernel kernel;
  for (std::size_t pair = 0; pair < pairCount; ++pair) {
    kernel.pairs[pair] = {even[pair], odd[pair], even[pairCount + pair], odd[pairCount + pair]};
  }
  return kernel;
}

}  // namespace gyrefold

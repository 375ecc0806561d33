#include "dsp/design/OversamplingFilters.h"

#include <algorithm>
#include <cmath>
#include <numbers>
#include <vector>

#include "dsp/design/LeastSquares.h"

namespace gyrefold {
namespace {

using std::numbers::pi;

constexpr double kAudibleHz = 20000.0;

/// Lower rates keep this one's filters, and so the same share of their spectrum.
constexpr double kLowestFullRateHz = 44100.0;

constexpr int kFrequencySteps = 64;

/// One all-pass coefficient of an elliptic half-band filter, by Valenzuela and Constantinides' closed form.
double halfBandSection(std::size_t section, double passCycles) {
  const double selectivity = std::pow(std::tan(pi * passCycles), 2.0);
  const double root = std::pow(1.0 - selectivity * selectivity, 0.25);
  const double seed = 0.5 * (1.0 - root) / (1.0 + root);
  const double nome = seed + 2.0 * std::pow(seed, 5.0) + 15.0 * std::pow(seed, 9.0);
  const double angle = pi * static_cast<double>(section + 1) / (2 * OversamplingFilters::kSectionCount + 1);

  // Jacobi's elliptic sine as a ratio of theta series, which a nome this small ends within a few terms.
  double numerator = 0.0;
  double denominator = 0.0;
  for (int term = -4; term <= 4; ++term) {
    const double sign = term % 2 == 0 ? 1.0 : -1.0;
    numerator += sign * std::pow(nome, (term + 0.5) * (term + 0.5)) * std::sin((2 * term + 1) * angle);
    denominator += sign * std::pow(nome, term * term) * std::cos(2 * term * angle);
  }
  const double square = std::pow(numerator / denominator, 2.0);
  const double delay =
      std::sqrt((1.0 - square * selectivity) * (1.0 - square / selectivity)) / (1.0 + square);
  return (1.0 - delay) / (1.0 + delay);
}

/// What each pair of taps of an even-length symmetric filter adds to its gain at a frequency.
std::vector<double> pairGains(std::size_t pairCount, double cycles) {
  std::vector<double> gains(pairCount);
  for (std::size_t pair = 0; pair < pairCount; ++pair) {
    gains[pair] = 2.0 * std::cos(pi * cycles * static_cast<double>(2 * pair + 1));
  }
  return gains;
}

void designSymmetricFilters(OversamplingFilters& filters, double passCycles) {
  const std::size_t midpointPairs = filters.midpoint.size();
  const std::size_t decimatorPairs = filters.decimator.size();
  LeastSquares midpoint(midpointPairs);
  LeastSquares decimator(decimatorPairs);
  for (int step = 0; step < kFrequencySteps; ++step) {
    const double doubledCycles = passCycles * (step + 0.5) / kFrequencySteps;
    const double quadrupledCycles = doubledCycles / 2.0;
    const double weight = 1.0 / std::sqrt(doubledCycles);  // Each octave counts alike.
    const double averagingGain = std::cos(pi * quadrupledCycles);
    midpoint.wish(pairGains(midpointPairs, doubledCycles), 1.0, weight);
    decimator.wish(pairGains(decimatorPairs, quadrupledCycles), 1.0 / averagingGain, weight);
    decimator.wish(pairGains(decimatorPairs, 0.5 - quadrupledCycles), 0.0, weight);
  }
  std::copy_n(midpoint.solve().begin(), midpointPairs, filters.midpoint.begin());
  std::copy_n(decimator.solve().begin(), decimatorPairs, filters.decimator.begin());
}

}  // namespace

OversamplingFilters designOversamplingFilters(double sampleRateHz) {
  const double passCycles = kAudibleHz / (2.0 * std::max(sampleRateHz, kLowestFullRateHz));
  OversamplingFilters filters;
  double delayFrames = OversamplingFilters::kSymmetricDelayFrames;
  for (std::size_t section = 0; section < filters.sections.size(); ++section) {
    const double coefficient = halfBandSection(section, passCycles);
    filters.sections[section] = static_cast<float>(coefficient);
    delayFrames += (1.0 - coefficient) / (1.0 + coefficient);
  }
  filters.delayFrames = static_cast<std::size_t>(std::lround(delayFrames));
  designSymmetricFilters(filters, passCycles);
  return filters;
}

}  // namespace gyrefold

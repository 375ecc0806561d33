#include "dsp/design/RoomPlan.h"

#include <algorithm>
#include <cmath>
#include <numbers>

namespace gyrefold {
namespace {

// As shares of the decay time. The lines add up to 0.37 of it, and by Schroeder's rule resonances overlap
// too closely to ring from 0.15 on.
constexpr double kShortestLineShare = 0.0125;
constexpr double kLongestLineShare = 0.038;

// Long enough to fill the gaps between the lines' first echoes, and too short to be heard as echoes.
constexpr double kShortestDiffuserSeconds = 0.0017;
constexpr double kLongestDiffuserSeconds = 0.011;

/// Damping is as strong as the mean of two samples at this rate, which about halves the decay time at 8 kHz.
constexpr double kDampingRateHz = 48000.0;

constexpr double kDecayReferenceHz = 1000.0;

/// Damping leaves bright sounds 2.6 dB quieter than dark ones. One decibel up puts them either side of dry.
constexpr double kDampingMakeup = 1.122;

bool isPrime(std::size_t number) {
  for (std::size_t divisor = 2; divisor * divisor <= number; ++divisor) {
    if (number % divisor == 0) return false;
  }
  return true;
}

/// Distinct primes in equal ratios, so that echoes seldom coincide.
template <std::size_t kCount>
std::array<std::size_t, kCount> spreadPrimes(double first, double last, std::size_t least) {
  std::array<std::size_t, kCount> primes{};
  for (std::size_t index = 0; index < kCount; ++index) {
    const double ideal = first * std::pow(last / first, static_cast<double>(index) / (kCount - 1));
    std::size_t candidate = std::max(least, static_cast<std::size_t>(std::lround(ideal)));
    while (!isPrime(candidate)) ++candidate;
    primes[index] = candidate;
    least = candidate + 1;
  }
  return primes;
}

/// Sets the damping filter, and returns its gain where the decay time is stated.
double planDamping(RoomPlan& plan, double sampleRateHz) {
  const double idealFrames = std::min(sampleRateHz / kDampingRateHz, double{RoomPlan::kMostDampingFrames});
  const double frames = std::ceil(idealFrames);

  // Taps further apart than the ideal are made unequal, until they dull the audible range by as much.
  const double imbalance = std::sqrt(1.0 - std::pow(idealFrames / frames, 2.0));
  const double share = (1.0 - imbalance) / (1.0 + imbalance);
  plan.dampingFrames = static_cast<std::size_t>(frames);
  plan.dampingShare = static_cast<float>(share);

  const double radians = 2.0 * std::numbers::pi * kDecayReferenceHz * frames / sampleRateHz;
  return std::sqrt(1.0 + 2.0 * share * std::cos(radians) + share * share);
}

}  // namespace

RoomPlan planRoom(double sampleRateHz, std::size_t fewestFrames) {
  constexpr double kLineCount = RoomPlan::kLineCount;
  RoomPlan plan;
  plan.diffuserFrames = spreadPrimes<RoomPlan::kDiffuserCount>(
      kShortestDiffuserSeconds * sampleRateHz, kLongestDiffuserSeconds * sampleRateHz, fewestFrames);
  for (std::size_t size = 0; size < kRoomDecaySeconds.size(); ++size) {
    const double decayFrames = kRoomDecaySeconds[size] * sampleRateHz;
    plan.lineFrames[size] = spreadPrimes<RoomPlan::kLineCount>(kShortestLineShare * decayFrames,
                                                               kLongestLineShare * decayFrames, fewestFrames);
  }

  const double dampingGain = planDamping(plan, sampleRateHz);
  const double mixingGain = std::sqrt(double{RoomPlan::kGroupSize});
  double powerKept = 0.0;
  for (std::size_t line = 0; line < RoomPlan::kLineCount; ++line) {
    const double seconds = static_cast<double>(plan.lineFrames.back()[line]) / sampleRateHz;
    const double gain = std::pow(0.001, seconds / kRoomDecaySeconds.back());
    plan.lineGains[line] = static_cast<float>(gain / (dampingGain * mixingGain));
    powerKept += gain * gain / kLineCount;
  }

  // Both sides enter every line and each listens to half of them. The trips add up as a geometric series.
  plan.outputGain = static_cast<float>(kDampingMakeup * std::sqrt((1.0 - powerKept) / kLineCount));
  return plan;
}

}  // namespace gyrefold

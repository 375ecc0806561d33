#pragma once

#include <bitset>
#include <cstddef>
#include <memory>

#include "dsp/HostTransport.h"
#include "dsp/Readings.h"
#include "parameters/Parameters.h"

namespace gyrefold {

/// The whole effect. One thread uses it at a time, and only construction and `prepare` allocate.
class Engine {
 public:
  Engine();
  ~Engine();

  /// Takes 8 to 192 kHz and beyond, keeps the parameters, and resets.
  void prepare(double sampleRateHz);

  /// Forgets all sound. Whatever is set before the next `process` holds from its first frame.
  void reset() noexcept;

  /// Values are in the parameter's own unit, and are clamped.
  void setParameter(ParameterId id, float value) noexcept;
  void setParameters(const ParameterValues& values) noexcept;
  [[nodiscard]] float parameter(ParameterId id) const noexcept;

  /// While any band is soloed, the others are silent.
  void setSolo(std::bitset<kBandCount> bands) noexcept;

  /// A host calls this before each `process`.
  void setTransport(const HostTransport& transport) noexcept;

  /// Takes any number of frames, in place or not. A mono input passes one pointer twice.
  /// A mono output passes null for the right side.
  void process(const float* inputLeft, const float* inputRight, float* outputLeft, float* outputRight,
               std::size_t frameCount) noexcept;

  /// Peaks since the last call, and the rotors as they are now.
  Readings takeReadings() noexcept;

  /// Constant for a sample rate.
  [[nodiscard]] std::size_t latencyFrames() const noexcept;

  /// How long the current patch rings on after its input ends.
  [[nodiscard]] double tailSeconds() const noexcept;

  /// The longest tail of any patch, for hosts that ask once.
  static double longestTailSeconds() noexcept;
};

}  // namespace gyrefold

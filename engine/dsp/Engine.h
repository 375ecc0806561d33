#pragma once

#include <bitset>
#include <cstddef>
#include <cstdint>
#include <memory>

#include "dsp/Controls.h"
#include "dsp/HostTransport.h"
#include "dsp/Readings.h"
#include "parameters/Parameters.h"

namespace gyrefold {

class AnyChain;

/// The baseline is SSE2, NEON or WebAssembly SIMD. The best is AVX2 with FMA on a processor that has them.
enum class InstructionSet : std::uint8_t { best, baseline };

/// The whole effect; Chain.h shows its signal flow. One thread uses it at a time, and only construction
/// and `prepare` allocate.
class Engine {
 public:
  /// Starts with the default patch, prepared for 48 kHz.
  Engine();
  explicit Engine(InstructionSet instructionSet);
  ~Engine();

  [[nodiscard]] bool usesAvx2() const noexcept { return usesAvx2_; }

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

 private:
  void handOverControls() noexcept;

  std::unique_ptr<AnyChain> chain_;
  Controls controls_;
  bool controlsChanged_ = true;
  bool usesAvx2_ = false;
};

}  // namespace gyrefold

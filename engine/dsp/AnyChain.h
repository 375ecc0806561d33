#pragma once

#include <cstddef>
#include <memory>

#include "dsp/Controls.h"
#include "dsp/HostTransport.h"
#include "dsp/Readings.h"

namespace gyrefold {

/// The signal chain, whichever instruction set it was compiled for. Engine.h describes the calls.
class AnyChain {
 public:
  virtual ~AnyChain() = default;

  virtual void prepare(double sampleRateHz) = 0;
  virtual void reset() noexcept = 0;
  virtual void setControls(const Controls& controls) noexcept = 0;
  virtual void setTransport(const HostTransport& transport) noexcept = 0;
  virtual void process(const float* inputLeft, const float* inputRight, float* outputLeft, float* outputRight,
                       std::size_t frameCount) noexcept = 0;
  virtual Readings takeReadings() noexcept = 0;
  [[nodiscard]] virtual std::size_t latencyFrames() const noexcept = 0;
};

std::unique_ptr<AnyChain> makeBaselineChain();

/// Null on a processor without AVX2 and FMA.
std::unique_ptr<AnyChain> makeAvx2Chain();

}  // namespace gyrefold

#pragma once

#include <array>
#include <atomic>
#include <bitset>
#include <cstdint>

#include "parameters/Parameters.h"

namespace gyrefold {

/// One flag for each parameter, at `indexOf(id)`.
using ParameterSet = std::bitset<kParameterCount>;

/// The current value of every parameter. Any thread may read and write, and none ever waits.
class SharedParameters {
 public:
  /// While one of these lives, changes are held back from the audio thread. They then apply at once.
  class Batch {
   public:
    explicit Batch(SharedParameters& parameters) noexcept;
    ~Batch();
    Batch(const Batch&) = delete;
    Batch& operator=(const Batch&) = delete;

   private:
    SharedParameters& parameters_;
  };

  SharedParameters() noexcept;

  /// Values are in the parameter's own unit, and are clamped.
  void set(ParameterId id, float value) noexcept;
  [[nodiscard]] float get(ParameterId id) const noexcept { return values_[indexOf(id)].load(); }
  [[nodiscard]] ParameterValues values() const noexcept;

  /// For the audio thread alone. Copies into `values` those that changed since the last call.
  ParameterSet takeChanges(ParameterValues& values) noexcept;

 private:
  using Flags = std::uint32_t;
  static constexpr std::size_t kFlagsPerWord = 32;
  static constexpr std::size_t kWordCount = (kParameterCount + kFlagsPerWord - 1) / kFlagsPerWord;

  std::array<std::atomic<float>, kParameterCount> values_{};
  std::array<std::atomic<Flags>, kWordCount> changed_{};
  std::atomic<std::uint32_t> batchesBegun_{0};
  std::atomic<std::uint32_t> batchesEnded_{0};
  std::array<Flags, kWordCount> unapplied_{};
};

}  // namespace gyrefold

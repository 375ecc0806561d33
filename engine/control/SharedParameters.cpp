#include "control/SharedParameters.h"

#include <bit>

#include "parameters/Taper.h"

namespace gyrefold {

static_assert(std::atomic<float>::is_always_lock_free);

SharedParameters::Batch::Batch(SharedParameters& parameters) noexcept : parameters_(parameters) {
  ++parameters_.batchesBegun_;
}

SharedParameters::Batch::~Batch() { ++parameters_.batchesEnded_; }

SharedParameters::SharedParameters() noexcept {
  for (const ParameterId id : kParameterIds) values_[indexOf(id)] = infoOf(id).defaultValue;
}

void SharedParameters::set(ParameterId id, float value) noexcept {
  const std::size_t index = indexOf(id);
  values_[index].store(clampValue(infoOf(id), value), std::memory_order_release);
  changed_[index / kFlagsPerWord] |= Flags{1} << (index % kFlagsPerWord);
}

ParameterValues SharedParameters::values() const noexcept {
  ParameterValues values{};
  for (const ParameterId id : kParameterIds) values[indexOf(id)] = get(id);
  return values;
}

ParameterSet SharedParameters::takeChanges(ParameterValues& values) noexcept {
  const std::uint32_t batchesEnded = batchesEnded_;
  ParameterSet changes;
  for (std::size_t word = 0; word < kWordCount; ++word) {
    if (changed_[word] != 0) unapplied_[word] |= changed_[word].exchange(0);
    for (Flags flags = unapplied_[word]; flags != 0; flags &= flags - 1) {
      const std::size_t index = word * kFlagsPerWord + static_cast<std::size_t>(std::countr_zero(flags));
      values[index] = values_[index];
      changes[index] = true;
    }
  }
  // A batch that was open at any time since the first line may be half read. The next block tries again.
  if (batchesBegun_ != batchesEnded) return {};
  unapplied_ = {};
  return changes;
}

}  // namespace gyrefold

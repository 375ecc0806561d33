#include "processor/OfflineBounce.h"

namespace gyrefold {

ParameterSet OfflineBounce::follow(bool isOffline, bool isPlaying) noexcept {
  if (!isOffline) return isOffline_ ? finish() : ParameterSet();
  if (keepsValues_.exchange(false) || !isOffline_) startFromCurrentValues();
  // Hosts run any number of empty blocks before their transport starts.
  if (!isOffline_ || (isPlaying && !isPlaying_)) engine_.reset();
  isOffline_ = true;
  isPlaying_ = isPlaying;
  return {};
}

ParameterSet OfflineBounce::finish() noexcept {
  ParameterSet restored;
  for (const ParameterId id : kParameterIds) {
    const std::size_t index = indexOf(id);
    // A later change by the user or the host stays.
    restored[index] =
        movedByMidi_[index] && !keepsValues_ && engine_.parameters().get(id) == leftByMidi_[index];
    if (restored[index]) engine_.parameters().set(id, atStart_[index]);
  }
  movedByMidi_.reset();
  isOffline_ = false;
  return restored;
}

void OfflineBounce::noteMidiMoves(const ParameterSet& moved) noexcept {
  if (!isOffline_ || moved.none()) return;
  movedByMidi_ |= moved;
  for (const ParameterId id : kParameterIds) {
    if (moved[indexOf(id)]) leftByMidi_[indexOf(id)] = engine_.parameters().get(id);
  }
}

void OfflineBounce::startFromCurrentValues() noexcept {
  atStart_ = engine_.parameters().values();
  movedByMidi_.reset();
}

}  // namespace gyrefold

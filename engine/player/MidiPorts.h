#pragma once

#include <memory>
#include <vector>

#include "player/AudioDevices.h"
#include "player/MidiQueue.h"

namespace gyrefold {

/// The system's MIDI inputs.
class MidiPorts {
 public:
  /// Keeps a port open for as long as it is held.
  using Connection = std::shared_ptr<void>;

  virtual ~MidiPorts() = default;

  virtual std::vector<Device> list() = 0;

  /// Null when the port will not open, as when another program has it.
  virtual Connection open(const Device& port, MidiQueue& queue) = 0;
};

}  // namespace gyrefold

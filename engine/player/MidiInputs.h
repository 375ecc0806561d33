#pragma once

#include <map>
#include <string>
#include <utility>
#include <vector>

#include "player/MidiPorts.h"

namespace gyrefold {

/// Listens to every MIDI input there is, as they come and go.
class MidiInputs {
 public:
  MidiInputs(MidiPorts& ports, MidiQueue& queue) : ports_(ports), queue_(queue) {}

  /// Opens the new ports, closes those that are gone, and gives the names of all that are open.
  std::vector<std::string> refresh() {
    Connections connections;
    std::vector<std::string> names;
    for (const Device& port : ports_.list()) {
      // Linux gives the ID of an unplugged device to the next one, so the name counts too.
      const std::pair key{port.id, port.name};
      MidiPorts::Connection connection = open_.contains(key) ? open_[key] : ports_.open(port, queue_);
      if (!connection) continue;
      connections[key] = std::move(connection);
      names.push_back(port.name);
    }
    open_ = std::move(connections);
    return names;
  }

  void closeAll() { open_.clear(); }

 private:
  using Connections = std::map<std::pair<std::string, std::string>, MidiPorts::Connection>;

  MidiPorts& ports_;
  MidiQueue& queue_;
  Connections open_;
};

}  // namespace gyrefold

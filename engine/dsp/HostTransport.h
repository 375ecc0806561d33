#pragma once

#include <optional>

namespace gyrefold {

/// A host's timeline at the first frame of a block. A beat is a quarter note.
struct HostTransport {
  std::optional<double> tempoBpm;       ///< Takes the place of the Tempo parameter.
  std::optional<double> positionBeats;  ///< Present only while the host plays.
};

}  // namespace gyrefold

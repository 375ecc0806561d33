#pragma once

#include <cstdint>
#include <istream>
#include <optional>

namespace gyrefold {

/// Where the music lies in an MP3 file.
struct Mp3Layout {
  std::int64_t firstByte;
  std::int64_t byteCount;
  std::int64_t leadInFrames;  ///< What the encoder and the decoder put before the music.
  std::int64_t frameCount;
};

/// Follows the chain of packets. JUCE's decoder takes any bytes for MP3, guesses the length, and plays the
/// encoder's padding as a gap, so it needs this. Nothing for another kind of file. Throws if the chain
/// breaks.
std::optional<Mp3Layout> findMp3Layout(std::istream& file);

}  // namespace gyrefold

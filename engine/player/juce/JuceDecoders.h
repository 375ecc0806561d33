#pragma once

#include "player/PlayerPlatform.h"
#include "player/files/Decoder.h"

namespace gyrefold {

/// Opens demo loops, and files by their content: WAV, AIFF, FLAC, Ogg Vorbis, MP3, then the platform's
/// formats.
OpenDecoder makeJuceDecoders(const PlayerPlatform& platform);

}  // namespace gyrefold

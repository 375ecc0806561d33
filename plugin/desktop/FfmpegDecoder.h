#pragma once

#include <filesystem>

#include "player/files/Decoder.h"

namespace gyrefold {

/// Decodes M4A, Opus and the WAV and AIFF encodings that JUCE lacks on Linux. Throws for any other file.
std::unique_ptr<Decoder> openWithFfmpeg(const std::filesystem::path& file);

}  // namespace gyrefold

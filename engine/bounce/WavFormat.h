#pragma once

#include <cstddef>
#include <cstdint>
#include <limits>
#include <span>
#include <vector>

/// The bytes of a 24-bit stereo WAV file.
namespace gyrefold::wav {

inline constexpr std::uint32_t kHeaderBytes = 44;
inline constexpr std::uint32_t kFrameBytes = 6;

/// The format counts its bytes in 32 bits, which holds about four hours at 48 kHz.
inline constexpr std::uint32_t kMaxFrames =
    (std::numeric_limits<std::uint32_t>::max() - kHeaderBytes) / kFrameBytes;

void appendHeader(std::vector<std::uint8_t>& bytes, std::uint32_t sampleRateHz, std::uint32_t frameCount);

void appendFrames(std::vector<std::uint8_t>& bytes, std::span<const float> left, std::span<const float> right,
                  float gain);

}  // namespace gyrefold::wav

#pragma once

#include <cstddef>
#include <cstdint>
#include <functional>
#include <memory>
#include <span>
#include <string>

namespace gyrefold {

inline constexpr std::size_t kMostChannels = 32;

/// Surround channels come in WAV's order in every format but Ogg Vorbis.
enum class ChannelOrder : std::uint8_t { wav, vorbis };

struct AudioFormat {
  double sampleRateHz;
  std::size_t channelCount;
  std::uint64_t frameCount;
  ChannelOrder channelOrder;
};

/// An open audio file, read from its start to its end.
class Decoder {
 public:
  virtual ~Decoder() = default;

  /// `frameCount` may be slightly too high until the file has been read to its end.
  [[nodiscard]] virtual AudioFormat format() const = 0;

  /// Fills each channel with the next frames. Throws if they are damaged or missing.
  virtual void read(std::span<float* const> channels, std::size_t frameCount) = 0;

  virtual void rewind() = 0;
};

/// Throws when the file is not audio that can be decoded. Several threads may call it at once.
using OpenDecoder = std::function<std::unique_ptr<Decoder>(const std::string& uri)>;

}  // namespace gyrefold

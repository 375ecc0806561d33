#pragma once

#include <functional>
#include <memory>
#include <optional>
#include <vector>

#include "player/files/Decoder.h"

namespace gyrefold {

struct AudioPacket {
  int sampleRateHz = 0;
  int channelCount = 0;
  std::vector<float> samples;  ///< Interleaved, in WAV channel order.
};

/// One pass over a file through a system codec that returns packets of its own size.
class PacketStream {
 public:
  virtual ~PacketStream() = default;

  /// Returns nothing at the end of the stream. Throws on a decoding error.
  virtual std::optional<AudioPacket> readPacket() = 0;

  /// The duration that the container states. Valid after the first `readPacket`.
  [[nodiscard]] virtual double getDurationSeconds() const = 0;
};

/// Adapts a `PacketStream` to `Decoder`. Each rewind calls `openStream` again, since seeks are not
/// sample-exact.
std::unique_ptr<Decoder> createPacketDecoder(std::function<std::unique_ptr<PacketStream>()> openStream);

}  // namespace gyrefold

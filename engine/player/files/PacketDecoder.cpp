#include "player/files/PacketDecoder.h"

#include <algorithm>
#include <cmath>
#include <stdexcept>
#include <utility>

namespace gyrefold {
namespace {

/// A container's duration may include the encoder's delay and padding, which the codec does not output.
constexpr std::uint64_t kMaxMissingFrames = 8192;

class PacketDecoder final : public Decoder {
 public:
  explicit PacketDecoder(std::function<std::unique_ptr<PacketStream>()> openStream)
      : openStream_(std::move(openStream)), stream_(openStream_()) {
    packet_ = stream_->readPacket().value_or(AudioPacket{});
    const double frameCount = std::round(std::max(0.0, stream_->getDurationSeconds()) * packet_.sampleRateHz);
    format_ = {static_cast<double>(packet_.sampleRateHz), static_cast<std::size_t>(packet_.channelCount),
               static_cast<std::uint64_t>(frameCount), ChannelOrder::wav};
  }

  [[nodiscard]] AudioFormat format() const override { return format_; }

  void read(std::span<float* const> channels, std::size_t frameCount) override {
    for (std::size_t frame = 0; frame < frameCount; ++frame) {
      const bool hasFrame = bufferNextFrame();
      for (float* const channel : channels)
        channel[frame] = hasFrame ? packet_.samples.at(sampleIndex_++) : 0.0F;
      ++frameIndex_;
    }
  }

  void rewind() override {
    stream_ = openStream_();
    sampleIndex_ = packet_.samples.size();
    frameIndex_ = 0;
  }

 private:
  /// Returns false past the end of the stream, and shortens `format_.frameCount` to the decoded length.
  bool bufferNextFrame() {
    while (frameIndex_ < format_.frameCount && sampleIndex_ == packet_.samples.size()) {
      if (std::optional<AudioPacket> packet = stream_->readPacket()) {
        acceptPacket(std::move(*packet));
      } else if (format_.frameCount - frameIndex_ <= kMaxMissingFrames) {
        format_.frameCount = frameIndex_;
      } else {
        throw std::runtime_error("The stream ended before the duration that its container states.");
      }
    }
    return frameIndex_ < format_.frameCount;
  }

  void acceptPacket(AudioPacket packet) {
    if (packet.sampleRateHz != packet_.sampleRateHz || packet.channelCount != packet_.channelCount) {
      throw std::runtime_error("The sample rate or channel count changes within the stream.");
    }
    packet_ = std::move(packet);
    sampleIndex_ = 0;
  }

  std::function<std::unique_ptr<PacketStream>()> openStream_;
  std::unique_ptr<PacketStream> stream_;
  AudioFormat format_{};
  AudioPacket packet_;
  std::size_t sampleIndex_ = 0;
  std::uint64_t frameIndex_ = 0;
};

}  // namespace

std::unique_ptr<Decoder> createPacketDecoder(std::function<std::unique_ptr<PacketStream>()> openStream) {
  return std::make_unique<PacketDecoder>(std::move(openStream));
}

}  // namespace gyrefold

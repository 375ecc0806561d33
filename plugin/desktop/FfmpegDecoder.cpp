#include "desktop/FfmpegDecoder.h"

extern "C" {
#include <libavcodec/avcodec.h>
#include <libavformat/avformat.h>
#include <libswresample/swresample.h>
}

#include <stdexcept>

#include "player/files/PacketDecoder.h"
#include "player/files/UniqueHandle.h"

namespace gyrefold {
namespace {

/// FFmpeg's free functions take the address of the pointer.
template <typename Object, void (*kFree)(Object**)>
void freeByAddress(Object* object) {
  kFree(&object);
}

template <typename Object, void (*kFree)(Object**)>
using FfmpegHandle = UniqueHandle<Object, freeByAddress<Object, kFree>>;

int checkResult(int result) {
  if (result < 0) throw std::runtime_error("FFmpeg returned error " + std::to_string(result) + ".");
  return result;
}

AVFormatContext* openContainer(const std::filesystem::path& file) {
  // Other demuxers follow playlists onto the network, or accept random bytes as headerless audio.
  AVDictionary* options = nullptr;
  av_dict_set(&options, "format_whitelist", "mov,ogg,wav,aiff", 0);
  AVFormatContext* container = nullptr;
  const int result = avformat_open_input(&container, file.c_str(), nullptr, &options);
  av_dict_free(&options);
  checkResult(result);
  return container;
}

class FfmpegStream final : public PacketStream {
 public:
  explicit FfmpegStream(const std::filesystem::path& file) : container_(openContainer(file)) {
    checkResult(avformat_find_stream_info(container_.get(), nullptr));
    const AVCodec* codec = nullptr;
    track_ = container_->streams[checkResult(
        av_find_best_stream(container_.get(), AVMEDIA_TYPE_AUDIO, -1, -1, &codec, 0))];
    decoder_.reset(avcodec_alloc_context3(codec));
    checkResult(avcodec_parameters_to_context(decoder_.get(), track_->codecpar));
    decoder_->pkt_timebase = track_->time_base;
    checkResult(avcodec_open2(decoder_.get(), codec, nullptr));
  }

  std::optional<AudioPacket> readPacket() override {
    const FfmpegHandle<AVFrame, av_frame_free> frame(av_frame_alloc());
    int result = 0;
    while ((result = avcodec_receive_frame(decoder_.get(), frame.get())) == AVERROR(EAGAIN)) feedDecoder();
    if (result == AVERROR_EOF) return std::nullopt;
    checkResult(result);
    return interleaveFrame(*frame);
  }

  [[nodiscard]] double getDurationSeconds() const override {
    return static_cast<double>(track_->duration) * av_q2d(track_->time_base);
  }

 private:
  void feedDecoder() {
    const FfmpegHandle<AVPacket, av_packet_free> packet(av_packet_alloc());
    if (av_read_frame(container_.get(), packet.get()) < 0) {
      // A null packet flushes the decoder.
      checkResult(avcodec_send_packet(decoder_.get(), nullptr));
    } else if (packet->stream_index == track_->index) {
      checkResult(avcodec_send_packet(decoder_.get(), packet.get()));
    }
  }

  AudioPacket interleaveFrame(const AVFrame& frame) {
    if (!converter_) {
      SwrContext* converter = nullptr;
      checkResult(swr_alloc_set_opts2(&converter, &decoder_->ch_layout, AV_SAMPLE_FMT_FLT, frame.sample_rate,
                                      &decoder_->ch_layout, decoder_->sample_fmt, frame.sample_rate, 0,
                                      nullptr));
      converter_.reset(converter);
      checkResult(swr_init(converter));
      channelCount_ = frame.ch_layout.nb_channels;
    }
    if (frame.ch_layout.nb_channels != channelCount_) throw std::runtime_error("The channel count changes.");

    AudioPacket packet{frame.sample_rate, channelCount_, {}};
    packet.samples.resize(static_cast<std::size_t>(frame.nb_samples) *
                          static_cast<std::size_t>(channelCount_));
    auto* output = reinterpret_cast<std::uint8_t*>(packet.samples.data());
    checkResult(swr_convert(converter_.get(), &output, frame.nb_samples,
                            const_cast<const std::uint8_t**>(frame.extended_data), frame.nb_samples));
    return packet;
  }

  FfmpegHandle<AVFormatContext, avformat_close_input> container_;
  const AVStream* track_ = nullptr;
  FfmpegHandle<AVCodecContext, avcodec_free_context> decoder_;
  FfmpegHandle<SwrContext, swr_free> converter_;
  int channelCount_ = 0;
};

}  // namespace

std::unique_ptr<Decoder> openWithFfmpeg(const std::filesystem::path& file) {
  return createPacketDecoder([file] { return std::make_unique<FfmpegStream>(file); });
}

}  // namespace gyrefold

#include "player/juce/JuceDecoders.h"

#include <juce_audio_formats/juce_audio_formats.h>

#include <fstream>
#include <stdexcept>
#include <utility>

#include "control/Files.h"
#include "player/files/DemoLoops.h"
#include "player/files/Mp3Layout.h"

namespace gyrefold {
namespace {

using Reader = std::unique_ptr<juce::AudioFormatReader>;

juce::File juceFile(const std::filesystem::path& path) { return {juce::String(utf8Of(path))}; }

/// Notices when a decoder asks for more than there is.
class WatchedFile : public juce::FileInputStream {
 public:
  explicit WatchedFile(const std::filesystem::path& path) : FileInputStream(juceFile(path)) {
    if (failedToOpen()) throw std::runtime_error(getStatus().getErrorMessage().toStdString());
  }

  bool isExhausted() override { return ranOut_ = FileInputStream::isExhausted(); }
  bool takeRanOut() { return std::exchange(ranOut_, false); }

 private:
  bool ranOut_ = false;
};

/// Records whether JUCE's AIFF reader, which reads each chunk ID with `readInt`, found the sample chunk.
class AiffFile final : public WatchedFile {
 public:
  using WatchedFile::WatchedFile;

  int readInt() override {
    const int value = WatchedFile::readInt();
    if (value == static_cast<int>(juce::ByteOrder::littleEndianInt("SSND"))) hasSampleChunk_ = true;
    return value;
  }

  [[nodiscard]] bool hasSampleChunk() const { return hasSampleChunk_; }

 private:
  bool hasSampleChunk_ = false;
};

/// Null when the stream is not of this format.
template <typename Format>
Reader readerOf(std::unique_ptr<juce::InputStream> stream) {
  return Reader(Format().createReaderFor(stream.release(), /*deleteStreamIfOpeningFails=*/true));
}

class JuceDecoder : public Decoder {
 public:
  explicit JuceDecoder(Reader reader, ChannelOrder order = ChannelOrder::wav)
      : reader_(std::move(reader)), order_(order) {}

  [[nodiscard]] AudioFormat format() const override {
    const auto frameCount = static_cast<std::uint64_t>(std::max<juce::int64>(0, reader_->lengthInSamples));
    return {reader_->sampleRate, reader_->numChannels, frameCount, order_};
  }

  void read(std::span<float* const> channels, std::size_t frameCount) override {
    if (!reader_->read(channels.data(), static_cast<int>(channels.size()), position_,
                       static_cast<int>(frameCount))) {
      throw std::runtime_error("The file is damaged.");
    }
    position_ += static_cast<juce::int64>(frameCount);
  }

  void rewind() override { position_ = 0; }

 private:
  Reader reader_;
  ChannelOrder order_;
  juce::int64 position_ = 0;
};

/// JUCE fills in whatever a FLAC file lacks with silence, and says nothing.
class FlacDecoder final : public JuceDecoder {
 public:
  FlacDecoder(Reader reader, WatchedFile& file) : JuceDecoder(std::move(reader)), file_(file) {
    file_.takeRanOut();  // A file that does not state its length was just read to its end.
  }

  void read(std::span<float* const> channels, std::size_t frameCount) override {
    JuceDecoder::read(channels, frameCount);
    if (file_.takeRanOut()) throw std::runtime_error("The file is cut short.");
  }

 private:
  WatchedFile& file_;
};

class Mp3Decoder final : public Decoder {
 public:
  Mp3Decoder(const std::filesystem::path& path, const Mp3Layout& layout) : file_(path), layout_(layout) {
    rewind();
  }

  [[nodiscard]] AudioFormat format() const override {
    return {reader_->sampleRate, reader_->numChannels, static_cast<std::uint64_t>(layout_.frameCount),
            ChannelOrder::wav};
  }

  // A file cut from a stream decodes a little short, since its first packets lean on earlier ones.
  // JUCE then reports a failure, and rightly gives silence.
  void read(std::span<float* const> channels, std::size_t frameCount) override {
    reader_->read(channels.data(), static_cast<int>(channels.size()), position_,
                  static_cast<int>(frameCount));
    position_ += static_cast<juce::int64>(frameCount);
  }

  /// Starts a new reader, because JUCE's does not seek to the exact frame.
  void rewind() override {
    reader_ = readerOf<juce::MP3AudioFormat>(
        std::make_unique<juce::SubregionStream>(&file_, layout_.firstByte, layout_.byteCount, false));
    if (!reader_) throw std::runtime_error("The file is damaged.");
    juce::AudioBuffer<float> leadIn(1, static_cast<int>(layout_.leadInFrames));
    position_ = 0;
    read({leadIn.getArrayOfWritePointers(), 1}, static_cast<std::size_t>(layout_.leadInFrames));
  }

 private:
  WatchedFile file_;
  Mp3Layout layout_;
  Reader reader_;
  juce::int64 position_ = 0;
};

/// Null unless there is a reader, with whole bytes a sample.
std::unique_ptr<Decoder> createPcmDecoder(Reader reader) {
  if (!reader || reader->numChannels > kMostChannels) return nullptr;
  if (reader->bitsPerSample == 0 || reader->bitsPerSample > 32 || reader->bitsPerSample % 8 != 0)
    return nullptr;

  // A recorder that was cut off, or wrote to a pipe, states more frames than follow the first.
  juce::AudioBuffer<float> firstFrame(1, 1);
  reader->read(firstFrame.getArrayOfWritePointers(), 1, 0, 1);
  const unsigned frameBytes = reader->numChannels * reader->bitsPerSample / 8;
  const juce::int64 framesAfterFirst = reader->input->getNumBytesRemaining() / frameBytes;
  // JUCE reports success for a missing first frame, and reads a WAV without a data chunk from offset 0.
  const bool hasData = framesAfterFirst > 0 && reader->input->getPosition() > frameBytes;
  reader->lengthInSamples = hasData ? std::min(reader->lengthInSamples, 1 + framesAfterFirst) : 0;
  return std::make_unique<JuceDecoder>(std::move(reader));
}

std::unique_ptr<Decoder> openWav(const std::filesystem::path& path) {
  return createPcmDecoder(readerOf<juce::WavAudioFormat>(std::make_unique<WatchedFile>(path)));
}

std::unique_ptr<Decoder> openAiff(const std::filesystem::path& path) {
  auto stream = std::make_unique<AiffFile>(path);
  const AiffFile& file = *stream;
  Reader reader = readerOf<juce::AiffAudioFormat>(std::move(stream));
  // JUCE accepts such a file, and would read its samples from an uninitialised offset.
  if (reader && !file.hasSampleChunk()) throw std::runtime_error("The AIFF file has no SSND chunk.");
  return createPcmDecoder(std::move(reader));
}

std::unique_ptr<Decoder> openFlac(const std::filesystem::path& path) {
  auto stream = std::make_unique<WatchedFile>(path);
  WatchedFile& file = *stream;
  Reader reader = readerOf<juce::FlacAudioFormat>(std::move(stream));
  return reader ? std::make_unique<FlacDecoder>(std::move(reader), file) : nullptr;
}

std::unique_ptr<Decoder> openVorbis(const std::filesystem::path& path) {
  Reader reader = readerOf<juce::OggVorbisAudioFormat>(std::make_unique<WatchedFile>(path));
  return reader ? std::make_unique<JuceDecoder>(std::move(reader), ChannelOrder::vorbis) : nullptr;
}

std::unique_ptr<Decoder> openMp3(const std::filesystem::path& path) {
  std::ifstream file(path, std::ios::binary);
  const std::optional<Mp3Layout> layout = findMp3Layout(file);
  return layout ? std::make_unique<Mp3Decoder>(path, *layout) : nullptr;
}

/// M4A and more, where JUCE wraps the system's own decoders.
std::unique_ptr<Decoder> openWithSystem([[maybe_unused]] const std::filesystem::path& path) {
#if JUCE_MAC || JUCE_IOS
  Reader reader = readerOf<juce::CoreAudioFormat>(std::make_unique<WatchedFile>(path));
  if (reader) return std::make_unique<JuceDecoder>(std::move(reader));
#endif
  return nullptr;
}

std::unique_ptr<Decoder> openDemoLoop(std::string_view bytes) {
  auto stream = std::make_unique<juce::MemoryInputStream>(bytes.data(), bytes.size(), false);
  return std::make_unique<JuceDecoder>(readerOf<juce::FlacAudioFormat>(std::move(stream)));
}

}  // namespace

OpenDecoder makeJuceDecoders(const PlayerPlatform& platform) {
  return [platform](const std::string& uri) {
    if (const std::string_view loop = demoLoopBytes(uri); !loop.empty()) return openDemoLoop(loop);

    const std::filesystem::path path = platform.resolveFileUri(uri);
    if (!std::filesystem::is_regular_file(path)) throw std::runtime_error("The file is gone.");
    // FLAC comes late, because its decoder searches a whole file before it gives up.
    for (const auto open : {openWav, openAiff, openMp3, openVorbis, openFlac, openWithSystem}) {
      if (auto decoder = open(path)) return decoder;
    }
    if (auto decoder = platform.openOtherFormat(path)) return decoder;
    throw std::runtime_error("The file is not audio of a known kind.");
  };
}

}  // namespace gyrefold

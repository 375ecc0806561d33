#include "player/files/Mp3Layout.h"

#include <algorithm>
#include <array>
#include <stdexcept>
#include <string>
#include <string_view>

namespace gyrefold {
namespace {

constexpr std::int64_t kHeaderBytes = 4;
constexpr std::int64_t kDecoderDelayFrames = 529;

// Taggers and stream recorders leave a little junk before and after the music.
constexpr std::int64_t kMostJunkBytes = 8192;

// Random bytes look like this many packets in a row about once in 2^50 places.
constexpr int kPacketsToBelieve = 3;

/// The file's bytes by position, fastest when read forward.
class Bytes {
 public:
  explicit Bytes(std::istream& file) : file_(file), size_(file.seekg(0, std::ios::end).tellg()) {}

  [[nodiscard]] std::int64_t size() const { return size_; }

  /// Zeros past the end. Valid until the next call.
  std::string_view at(std::int64_t position, std::int64_t count) {
    constexpr std::int64_t kWindowBytes = 65536;
    if (position < windowStart_ || position + count > windowStart_ + std::ssize(window_)) {
      window_.assign(kWindowBytes, '\0');
      file_.clear();
      file_.seekg(position).read(window_.data(), kWindowBytes);
      windowStart_ = position;
    }
    return {window_.data() + (position - windowStart_), static_cast<std::size_t>(count)};
  }

  std::uint32_t bigEndianAt(std::int64_t position, std::int64_t count, unsigned bitsPerByte = 8) {
    std::uint32_t number = 0;
    for (const char byte : at(position, count))
      number = number << bitsPerByte | static_cast<unsigned char>(byte);
    return number;
  }

  bool hasAt(std::int64_t position, std::string_view text) { return at(position, std::ssize(text)) == text; }

 private:
  std::istream& file_;
  std::int64_t size_;
  std::int64_t windowStart_ = 0;
  std::string window_;
};

/// What the standard calls a frame: a header, and the data of 576 or 1152 audio frames.
struct Packet {
  int sampleRateHz;
  bool isMono;
  int frameCount;
  int byteCount;
  int sideInfoBytes;
};

std::optional<Packet> packetAt(Bytes& bytes, std::int64_t position) {
  constexpr unsigned kSync = 0x7FF;
  constexpr unsigned kLayer3 = 1;
  constexpr unsigned kMpeg1 = 3;
  // A zero stands for a code that is reserved, or for the free format, which JUCE cannot decode.
  constexpr std::array kRateDivisorByVersion{4, 0, 2, 1};
  constexpr std::array kRatesHz{44100, 48000, 32000, 0};
  constexpr std::array kMpeg1Kilobits{0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320, 0};
  constexpr std::array kMpeg2Kilobits{0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160, 0};

  const std::uint32_t header = bytes.bigEndianAt(position, kHeaderBytes);
  const auto field = [header](unsigned lowBit, unsigned bitCount) {
    return header >> lowBit & ((1U << bitCount) - 1);
  };
  const bool isMpeg1 = field(19, 2) == kMpeg1;
  const int rateDivisor = kRateDivisorByVersion[field(19, 2)];
  const int kilobits = (isMpeg1 ? kMpeg1Kilobits : kMpeg2Kilobits)[field(12, 4)];
  const int fullRateHz = kRatesHz[field(10, 2)];
  if (field(21, 11) != kSync || field(17, 2) != kLayer3 || rateDivisor * kilobits * fullRateHz == 0) {
    return std::nullopt;
  }

  const int sampleRateHz = fullRateHz / rateDivisor;
  const int frameCount = isMpeg1 ? 1152 : 576;
  const int byteCount = frameCount / 8 * kilobits * 1000 / sampleRateHz + static_cast<int>(field(9, 1));
  if (position + byteCount > bytes.size()) return std::nullopt;

  const bool isMono = field(6, 2) == 3;
  const std::array sideInfoBytes = isMpeg1 ? std::array{32, 17} : std::array{17, 9};
  return Packet{sampleRateHz, isMono, frameCount, byteCount, sideInfoBytes[isMono ? 1 : 0]};
}

/// The run of packets like the first, which starts at `firstByte`.
Mp3Layout followChain(Bytes& bytes, std::int64_t firstByte, const Packet& first) {
  Mp3Layout chain{firstByte, 0, 0, 0};
  for (std::optional packet = first;
       packet && packet->sampleRateHz == first.sampleRateHz && packet->isMono == first.isMono;
       packet = packetAt(bytes, firstByte + chain.byteCount)) {
    chain.byteCount += packet->byteCount;
    chain.frameCount += packet->frameCount;
  }
  return chain;
}

std::int64_t endOfLeadingTags(Bytes& bytes) {
  constexpr std::int64_t kTagHeaderBytes = 10;
  constexpr std::int64_t kTagSizeOffset = 6;
  std::int64_t position = 0;
  while (bytes.hasAt(position, "ID3")) {
    position += kTagHeaderBytes + bytes.bigEndianAt(position + kTagSizeOffset, 4, /*bitsPerByte=*/7);
  }
  return position;
}

bool isEndOfMusic(Bytes& bytes, std::int64_t position) {
  return bytes.size() - position <= kMostJunkBytes || bytes.hasAt(position, "APETAGEX") ||
         bytes.hasAt(position, "LYRICSBEGIN");
}

/// An encoder's first packet may hold no music, but say how much silence it added at each end.
Mp3Layout withoutPadding(Bytes& bytes, Mp3Layout chain, const Packet& first) {
  const std::int64_t tag = chain.firstByte + kHeaderBytes + first.sideInfoBytes;
  if (!bytes.hasAt(tag, "Xing") && !bytes.hasAt(tag, "Info")) return chain;
  chain.firstByte += first.byteCount;
  chain.byteCount -= first.byteCount;
  chain.frameCount -= first.frameCount;

  // LAME's extension follows the tag's four optional fields, and those who write it write them all.
  constexpr std::uint32_t kAllFields = 0xF;
  constexpr std::int64_t kPaddingOffset = 141;
  if (bytes.bigEndianAt(tag + 4, 4) != kAllFields) return chain;
  const std::uint32_t padding = bytes.bigEndianAt(tag + kPaddingOffset, 3);
  chain.leadInFrames = (padding >> 12U) + kDecoderDelayFrames;
  const std::int64_t leadOutFrames = std::max<std::int64_t>(0, (padding & 0xFFFU) - kDecoderDelayFrames);
  chain.frameCount = std::max<std::int64_t>(0, chain.frameCount - chain.leadInFrames - leadOutFrames);
  return chain;
}

}  // namespace

std::optional<Mp3Layout> findMp3Layout(std::istream& file) {
  Bytes bytes(file);
  const std::int64_t searchStart = endOfLeadingTags(bytes);
  for (std::int64_t position = searchStart; position <= searchStart + kMostJunkBytes; ++position) {
    const std::optional<Packet> first = packetAt(bytes, position);
    if (!first) continue;
    const Mp3Layout chain = followChain(bytes, position, *first);
    if (chain.frameCount / first->frameCount < kPacketsToBelieve) continue;
    if (!isEndOfMusic(bytes, position + chain.byteCount)) throw std::runtime_error("The file is damaged.");
    return withoutPadding(bytes, chain, *first);
  }
  return std::nullopt;
}

}  // namespace gyrefold

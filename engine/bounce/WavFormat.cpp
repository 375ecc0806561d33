#include "bounce/WavFormat.h"

#include <algorithm>
#include <cmath>
#include <iterator>
#include <string_view>

namespace gyrefold::wav {
namespace {

constexpr std::uint32_t kChannelCount = 2;
constexpr std::uint32_t kSampleBytes = kFrameBytes / kChannelCount;
constexpr std::uint32_t kSampleBits = 8 * kSampleBytes;
constexpr std::uint32_t kChunkHeaderBytes = 8;
constexpr std::uint32_t kFormatChunkBytes = 16;
constexpr std::uint32_t kIntegerPcm = 1;

template <std::size_t kByteCount, typename Iterator>
Iterator writeLittleEndian(Iterator next, std::uint32_t value) {
  for (std::size_t byte = 0; byte < kByteCount; ++byte)
    *next++ = static_cast<std::uint8_t>(value >> (8 * byte));
  return next;
}

std::uint32_t quantise(float sample) {
  constexpr float kFullScale = 1U << (kSampleBits - 1);
  const float rounded = sample * kFullScale + std::copysign(0.5F, sample);
  return static_cast<std::uint32_t>(
      static_cast<std::int32_t>(std::clamp(rounded, -kFullScale, kFullScale - 1)));
}

}  // namespace

void appendHeader(std::vector<std::uint8_t>& bytes, std::uint32_t sampleRateHz, std::uint32_t frameCount) {
  const auto end = std::back_inserter(bytes);
  const auto writeTag = [end](std::string_view tag) { std::copy(tag.begin(), tag.end(), end); };
  const std::uint32_t dataBytes = frameCount * kFrameBytes;

  writeTag("RIFF");
  writeLittleEndian<4>(end, kHeaderBytes - kChunkHeaderBytes + dataBytes);
  writeTag("WAVE");

  writeTag("fmt ");
  writeLittleEndian<4>(end, kFormatChunkBytes);
  writeLittleEndian<2>(end, kIntegerPcm);
  writeLittleEndian<2>(end, kChannelCount);
  writeLittleEndian<4>(end, sampleRateHz);
  writeLittleEndian<4>(end, sampleRateHz * kFrameBytes);
  writeLittleEndian<2>(end, kFrameBytes);
  writeLittleEndian<2>(end, kSampleBits);

  writeTag("data");
  writeLittleEndian<4>(end, dataBytes);
}

void appendFrames(std::vector<std::uint8_t>& bytes, std::span<const float> left, std::span<const float> right,
                  float gain) {
  const std::size_t start = bytes.size();
  bytes.resize(start + left.size() * kFrameBytes);
  auto next = std::span(bytes).subspan(start).begin();
  for (std::size_t frame = 0; frame < left.size(); ++frame) {
    next = writeLittleEndian<kSampleBytes>(next, quantise(left[frame] * gain));
    next = writeLittleEndian<kSampleBytes>(next, quantise(right[frame] * gain));
  }
}

}  // namespace gyrefold::wav

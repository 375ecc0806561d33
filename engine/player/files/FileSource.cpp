#include "player/files/FileSource.h"

#include <algorithm>
#include <array>
#include <utility>

namespace gyrefold {
namespace {

using Chunk = std::array<float, 4096>;

constexpr std::chrono::milliseconds kFeedInterval{40};

void readThrough(Recording& recording, const Cancellation& cancellation) {
  Chunk left{};
  Chunk right{};
  for (std::uint64_t framesLeft = recording.frameCount(); framesLeft > 0 && !cancellation.hasCome();) {
    const auto frameCount = static_cast<std::size_t>(std::min<std::uint64_t>(framesLeft, left.size()));
    recording.read(std::span(left).first(frameCount), std::span(right).first(frameCount));
    framesLeft -= frameCount;
  }
}

void keepFilled(PlayQueue& queue, Resampler& resampler, const Cancellation& cancellation) {
  Chunk left{};
  Chunk right{};
  do {
    while (queue.hasRoomFor(left.size()) && !cancellation.hasCome()) {
      resampler.read(left, right);
      queue.push(left, right);
    }
  } while (!cancellation.comesWithin(kFeedInterval));
}

}  // namespace

FileSource::FileSource(OpenDecoder openDecoder, PlayQueue& queue)
    : openDecoder_(std::move(openDecoder)), queue_(queue) {}

void FileSource::choose(const std::string& uri) {
  clear();
  uri_ = uri;
  check_.emplace([openDecoder = openDecoder_, uri](const Cancellation& cancellation) {
    Recording recording(openDecoder(uri));
    readThrough(recording, cancellation);
    recording.trimToDecodedLength();
    return recording;
  });
}

void FileSource::clear() {
  check_.reset();
  feeder_.reset();
  resampler_.reset();
  recording_.reset();
  queue_.dropQueued();
}

std::optional<double> FileSource::update(std::uint32_t sampleRateHz) {
  try {
    std::optional<double> loadedSeconds;
    if (check_ && check_->isDone()) {
      loadedSeconds = recording_.emplace(check_->takeResult()).durationSeconds();
      check_.reset();
    }
    if (feeder_ && feeder_->isDone()) feeder_->takeResult();
    if (recording_) feed(*recording_, sampleRateHz);
    return loadedSeconds;
  } catch (const std::exception&) {
    clear();
    throw;
  }
}

void FileSource::feed(Recording& recording, std::uint32_t sampleRateHz) {
  if (sampleRateHz == 0) return feeder_.reset();

  if (!resampler_ || resampler_->sampleRateHz() != sampleRateHz) {
    feeder_.reset();
    queue_.dropQueued();
    resampler_.emplace(recording, sampleRateHz);
  }
  if (feeder_) return;
  feeder_.emplace([&queue = queue_, &resampler = *resampler_](const Cancellation& cancellation) {
    keepFilled(queue, resampler, cancellation);
  });
}

}  // namespace gyrefold

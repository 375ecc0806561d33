#pragma once

#include <optional>
#include <string>

#include "player/BackgroundJob.h"
#include "player/files/PlayQueue.h"
#include "player/files/Resampler.h"

namespace gyrefold {

/// Checks all of the chosen file in the background, and then streams it into the play queue, looped.
class FileSource {
 public:
  FileSource(OpenDecoder openDecoder, PlayQueue& queue);

  /// The earlier file falls silent at once.
  void choose(const std::string& uri);
  void clear();

  [[nodiscard]] const std::string& uri() const noexcept { return uri_; }

  /// Call often, with the device's rate, or with 0 while it is closed. Gives the file's length in seconds,
  /// once, when it has passed its check. Throws once if it is refused, then or in the middle of playing.
  std::optional<double> update(std::uint32_t sampleRateHz);

 private:
  void feed(Recording& recording, std::uint32_t sampleRateHz);

  OpenDecoder openDecoder_;
  PlayQueue& queue_;
  std::string uri_;
  std::optional<BackgroundJob<Recording>> check_;
  std::optional<Recording> recording_;
  std::optional<Resampler> resampler_;
  std::optional<BackgroundJob<void>> feeder_;
};

}  // namespace gyrefold

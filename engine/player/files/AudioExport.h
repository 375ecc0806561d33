#pragma once

#include <atomic>
#include <filesystem>
#include <string>

#include "control/Files.h"
#include "parameters/Parameters.h"
#include "player/BackgroundJob.h"
#include "player/files/Recording.h"

namespace gyrefold {

/// Renders a file through a patch, in the background. Destroying it cancels, and removes the result.
class AudioExport {
 public:
  AudioExport(const OpenDecoder& openDecoder, const std::string& uri, const ParameterValues& patch,
              const std::filesystem::path& folder);

  /// From 0 to 1.
  [[nodiscard]] float progress() const noexcept { return progress_; }
  [[nodiscard]] bool isDone() const { return job_.isDone(); }
  [[nodiscard]] const std::filesystem::path& file() const noexcept { return file_.path(); }

  /// Once, when done: how far the level was brought down, in decibels. Throws if the export failed.
  float takeReductionDb() { return job_.takeResult(); }

 private:
  float render(Recording recording, const ParameterValues& patch, const Cancellation& cancellation);

  TemporaryFile file_;
  std::atomic<float> progress_{0.0F};
  BackgroundJob<float> job_;
};

}  // namespace gyrefold

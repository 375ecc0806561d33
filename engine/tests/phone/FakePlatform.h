#pragma once

#include <functional>
#include <utility>

#include "desktop/FfmpegDecoder.h"
#include "turbomodule/PhonePlatform.h"

namespace gyrefold::test {

/// Replaces iOS and Android. FFmpeg takes the role of the system's codecs. Main thread only.
struct FakePlatform final : PhonePlatform {
  [[nodiscard]] AudioRoute getRoute() const override { return route; }

  bool beginPlayback(bool /*withInput*/) override {
    if (const auto callback = std::exchange(onNextBeginPlayback, nullptr)) callback();
    isPlaying = !refusesPlayback;
    return isPlaying;
  }

  void endPlayback() override { isPlaying = false; }

  [[nodiscard]] std::unique_ptr<Decoder> openDecoder(const std::filesystem::path& file) const override {
    return openWithFfmpeg(file);
  }

  AudioRoute route{{"Microphone", PortKind::builtIn}, {"Speaker", PortKind::builtIn}};
  bool refusesPlayback = false;
  bool isPlaying = false;
  std::function<void()> onNextBeginPlayback;
};

}  // namespace gyrefold::test

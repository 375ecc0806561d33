#include "player/AudioPath.h"

#include <algorithm>
#include <cmath>

namespace gyrefold {

AudioPath::AudioPath(SharedEngine& engine, PlayQueue& file, MidiQueue& midi)
    : engine_(engine), file_(file), midi_(midi) {}

void AudioPath::prepare(double sampleRateHz) {
  input_.prepare(sampleRateHz);
  file_.prepare(sampleRateHz);
  engine_.prepare(sampleRateHz);
  fade_.prepare(sampleRateHz);
  sampleRateHz_ = static_cast<std::uint32_t>(std::lround(sampleRateHz));
  latencyFrames_ = engine_.latencyFrames();
}

void AudioPath::process(std::span<const float* const> inputs, std::span<float* const> outputs,
                        std::size_t frameCount) noexcept {
  alive_ = true;
  for (std::size_t frame = 0; frame < frameCount; frame += kChunkFrames) {
    processChunk(inputs, outputs, frame, std::min(kChunkFrames, frameCount - frame));
  }
}

void AudioPath::processChunk(std::span<const float* const> inputs, std::span<float* const> outputs,
                             std::size_t firstFrame, std::size_t frameCount) noexcept {
  const auto left = std::span(left_).first(frameCount);
  const auto right = std::span(right_).first(frameCount);
  if (inputs.empty()) {
    file_.pull(left, right);
  } else {
    input_.read(inputs, firstFrame, left, right);
  }
  engine_.process({left.data(), right.data(), left.data(), right.data(), frameCount}, midi_.take());

  const bool wasSilent = fade_.isSilent();
  fade_.apply(audible_, left, right);
  silentFrames_ = wasSilent && fade_.isSilent() ? silentFrames_ + frameCount : 0;

  const std::array sides{left, right};
  const bool muted = isMuted();
  for (std::size_t channel = 0; channel < outputs.size(); ++channel) {
    if (muted || channel >= sides.size()) {
      std::fill_n(outputs[channel] + firstFrame, frameCount, 0.0F);
    } else {
      std::copy_n(sides[channel].begin(), frameCount, outputs[channel] + firstFrame);
    }
  }
}

}  // namespace gyrefold

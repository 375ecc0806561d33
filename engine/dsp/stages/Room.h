#pragma once

#include "dsp/parts/Maths.h"
#include "dsp/stages/room/Diffuser.h"
#include "dsp/stages/room/FeedbackNetwork.h"

namespace gyrefold::GYREFOLD_BUILD {

/// The reverb and its mix. Once Mix has faded to 0 the room is emptied, and then it does not run.
class Room {
 public:
  void prepare(double sampleRateHz) {
    const RoomPlan plan = planRoom(sampleRateHz, kBlockFrames);
    diffuser_.prepare(plan);
    network_.prepare(plan);
    outputGain_ = plan.outputGain;
  }

  void reset() noexcept {
    close();
    while (linesToClear_ > 0) clearNextLine();
  }

  void aim(const Controls& controls, int blocks) noexcept {
    size_ = controls.choice<std::size_t>(ParameterId::roomSize);
    wantedMix_ = controls.share(ParameterId::roomMixPct);
    fadeBlocks_ = blocks;
  }

  void beginBlock() noexcept {
    if (linesToClear_ > 0) return clearNextLine();
    if (!isOpen_ && wantedMix_ == 0.0F) return;

    network_.beginBlock(size_, isOpen_ ? fadeBlocks_ : 0);
    diffuser_.beginBlock();
    if (!isOpen_) open();
    send_.advance();
    mix_.aim(wantedMix_, fadeBlocks_);
    if (mix_.advance()) moveGains();
    if (mix_.staysAt(0.0F)) close();
  }

  void process(Stereo& audio, Span span) noexcept {
    if (!isOpen_) return;
    diffuser_.process(audio, send_.ramp(), diffused_, span);
    network_.process(diffused_, wet_, span);

    const Ramp dryGain = dryGain_;
    const Ramp wetGain = wetGain_;
    for (const auto [index, time] : Vectors(span)) {
      const Floats dry = dryGain.at(time);
      const Floats wet = wetGain.at(time);
      store(&audio.left[index], dry * load(&audio.left[index]) + wet * flushTiny(load(&wet_.left[index])));
      store(&audio.right[index], dry * load(&audio.right[index]) + wet * flushTiny(load(&wet_.right[index])));
    }
  }

 private:
  /// The input fades in too, or its sudden start would come back as an echo after the mix has risen.
  void open() noexcept {
    isOpen_ = true;
    send_.aim(1.0F, fadeBlocks_);
  }

  void close() noexcept {
    isOpen_ = false;
    linesToClear_ = FeedbackNetwork::kLineCount;
    send_.aim(0.0F, 0);
    mix_.aim(0.0F, 0);
    moveGains();
  }

  /// One line a block, since all of them at once would cost many blocks' time.
  void clearNextLine() noexcept {
    --linesToClear_;
    network_.clear(linesToClear_);
    if (linesToClear_ < Diffuser::kLineCount) diffuser_.clear(linesToClear_);
  }

  /// The room and the dry sound are unrelated, so equal power keeps the loudness.
  void moveGains() noexcept {
    const Quad gains = sineOfTurns(0.25F * Quad{1.0F - mix_.value(), mix_.value()});
    dryGain_.moveTo(gains[0]);
    wetGain_.moveTo(gains[1] * outputGain_);
  }

  FeedbackNetwork network_;
  Stereo diffused_;
  Stereo wet_;
  Diffuser diffuser_;
  Glide send_;
  Glide mix_;
  Ramp<float> dryGain_;
  Ramp<float> wetGain_;
  float outputGain_ = 0.0F;
  float wantedMix_ = 0.0F;
  std::size_t size_ = 0;
  std::size_t linesToClear_ = 0;
  int fadeBlocks_ = 0;
  bool isOpen_ = false;
};

}  // namespace gyrefold::GYREFOLD_BUILD

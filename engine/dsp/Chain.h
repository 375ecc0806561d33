#pragma once

#include "dsp/stages/Amp.h"
#include "dsp/stages/Blend.h"
#include "dsp/stages/Crossover.h"
#include "dsp/stages/Input.h"
#include "dsp/stages/Output.h"
#include "dsp/stages/Room.h"
#include "dsp/stages/Rotors.h"
#include "dsp/stages/Width.h"

namespace gyrefold::GYREFOLD_BUILD {

/// The signal chain. Each stage takes new targets in `aim`, moves towards them in `beginBlock`, and runs over
/// a span of that block in `process`.
class Chain final : public AnyChain {
  void processSpan(const float* inputLeft, const float* inputRight, float* outputLeft, float* outputRight,
                   Span span) noexcept {
    input_.process(inputLeft, inputRight, audio_, span);
    if (input_.hasSound()) tailLeft_ = 1.0;
    if (tailLeft_ > 0.0) {
      crossover_.process(audio_, bands_, span);
      rotors_.process(bands_, audio_, span);  // With the band levels and their sum.
      amp_.process(audio_, span);
      room_.process(audio_, span);
      width_.process(audio_, span);
      blend_.process(bands_, audio_, span);
    }
    output_.process(audio_, input_, outputLeft, outputRight, span);
  }

 public:
  void prepare(double sampleRateHz) override {
    const OversamplingFilters filters = designOversamplingFilters(sampleRateHz);
    blockSeconds_ = kBlockFrames / sampleRateHz;
    glideBlocks_ = static_cast<int>(std::lround(kGlideSeconds / blockSeconds_));
    timeline_.prepare(sampleRateHz);
    crossover_.prepare(sampleRateHz);
    rotors_.prepare(sampleRateHz);
    bands_.lines.prepare(rotors_.doppler().longestDelayFrames());
    amp_.prepare(filters, sampleRateHz);
    room_.prepare(sampleRateHz);
    blend_.prepare(filters, rotors_.doppler().centreFrames());
    latencyFrames_ = rotors_.doppler().centreFrames() + filters.delayFrames;
    input_.prepare(latencyFrames_);
  }

  void reset() noexcept override {
    input_.reset();
    crossover_.reset();
    bands_.lines.reset();
    rotors_.reset();
    amp_.reset();
    room_.reset();
    blend_.reset();
    output_.reset();
    framesToCome_ = 0;
    tailLeft_ = 0.0;
    hasStarted_ = false;
  }

  void setControls(const Controls& controls) noexcept override {
    controls_ = controls;
    controlsChanged_ = true;
  }

  void setTransport(const HostTransport& transport) noexcept override { timeline_.set(transport); }

  void process(const float* inputLeft, const float* inputRight, float* outputLeft, float* outputRight,
               std::size_t frameCount) noexcept override {
    for (std::size_t done = 0; done < frameCount;) {
      if (framesToCome_ == 0) beginBlock();
      const Span span{kBlockFrames - framesToCome_, std::min(framesToCome_, frameCount - done)};
      processSpan(inputLeft + done, inputRight + done, outputLeft + done,
                  outputRight != nullptr ? outputRight + done : nullptr, span);
      timeline_.advance(span.count);
      framesToCome_ -= span.count;
      done += span.count;
    }
  }

  Readings takeReadings() noexcept override {
    Readings readings{.inputPeak = input_.takePeak(), .outputPeak = output_.takePeak()};
    if (!hasStarted_) startRotors();
    rotors_.report(readings, framesToCome_);
    return readings;
  }

  [[nodiscard]] std::size_t latencyFrames() const noexcept override { return latencyFrames_; }

 private:
  static constexpr double kGlideSeconds = 0.02;

  void beginBlock() noexcept {
    if (!hasStarted_) start();
    if (controlsChanged_) aim(glideBlocks_);
    rotors_.beginBlock(timeline_);
    beginStages();
    tailLeft_ -= tailPerBlock_;
    framesToCome_ = kBlockFrames;
  }

  /// Every control jumps to its value, and an empty block carries it to the start of each ramp.
  void start() noexcept {
    startRotors();
    beginStages();
    aim(glideBlocks_);
    hasStarted_ = true;
  }

  void startRotors() noexcept {
    aim(0);
    rotors_.start(timeline_);
  }

  void aim(int blocks) noexcept {
    timeline_.aim(controls_);
    input_.aim(controls_, blocks);
    crossover_.aim(controls_, blocks);
    rotors_.aim(controls_, blocks);
    amp_.aim(controls_, blocks);
    room_.aim(controls_, blocks);
    width_.aim(controls_, blocks);
    blend_.aim(controls_, blocks);
    output_.aim(controls_, blocks);
    tailPerBlock_ = blockSeconds_ / tailSecondsOf(controls_);
    controlsChanged_ = false;
  }

  void beginStages() noexcept {
    input_.beginBlock();
    crossover_.beginBlock();
    bands_.lines.beginBlock();
    amp_.beginBlock();
    room_.beginBlock();
    width_.beginBlock();
    blend_.beginBlock();
    output_.beginBlock();
  }

  Input input_;
  Crossover crossover_;
  Rotors rotors_;
  Amp amp_;
  Room room_;
  Blend blend_;
  Output output_;
  Stereo audio_;
  Bands bands_;
  Width width_;

  Controls controls_;
  Timeline timeline_;
  double blockSeconds_ = 0.0;
  std::size_t latencyFrames_ = 0;
  std::size_t framesToCome_ = 0;  ///< In the current block.

  /// The share of the tail still to ring. Once it is spent, the stages have only silence to give, and rest.
  double tailLeft_ = 0.0;
  double tailPerBlock_ = 0.0;

  int glideBlocks_ = 0;
  bool controlsChanged_ = false;
  bool hasStarted_ = false;
};

}  // namespace gyrefold::GYREFOLD_BUILD

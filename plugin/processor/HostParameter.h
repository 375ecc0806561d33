#pragma once

#include <juce_audio_processors/juce_audio_processors.h>

#include <atomic>

#include "control/SharedParameters.h"

namespace gyrefold {

/// One row of the parameter table as a host sees it: a position from 0 to 1. The engine holds the value.
class HostParameter final : public juce::RangedAudioParameter {
 public:
  HostParameter(ParameterId id, SharedParameters& values);

  /// For a change that the host did not make itself.
  void tellHost() { sendValueChangedMessageToListeners(getValue()); }

  [[nodiscard]] float getValue() const override;
  void setValue(float position) override;
  [[nodiscard]] float getDefaultValue() const override { return defaultPosition_; }
  [[nodiscard]] const juce::NormalisableRange<float>& getNormalisableRange() const override { return range_; }

  [[nodiscard]] juce::String getText(float position, int maxLength) const override;
  [[nodiscard]] float getValueForText(const juce::String& text) const override;

  [[nodiscard]] bool isDiscrete() const override { return info_.kind != ParameterKind::range; }
  [[nodiscard]] bool isBoolean() const override { return info_.kind == ParameterKind::toggle; }

 private:
  struct alignas(8) Setting {
    float position;
    float value;
  };

  ParameterId id_;
  const ParameterInfo& info_;
  SharedParameters& values_;
  juce::NormalisableRange<float> range_;
  float defaultPosition_;
  /// Lets a host read back exactly what it wrote, which a trip through the taper would round.
  std::atomic<Setting> lastFromHost_;
};

}  // namespace gyrefold

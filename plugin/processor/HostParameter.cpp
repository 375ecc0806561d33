#include "processor/HostParameter.h"

#include "parameters/Taper.h"
#include "processor/ValueText.h"

namespace gyrefold {
namespace {

/// Audio Unit hosts keep automation by order, so a parameter added in a later release needs a higher one.
constexpr int kVersionHint = 1;

/// LV2 hosts show and store the values of this range.
juce::NormalisableRange<float> rangeOf(const ParameterInfo& info) {
  if (info.kind != ParameterKind::range) return {info.min, info.max, 1.0F};
  // They must be finite, so a fader's scale runs on through its silent stop.
  if (info.taper == Taper::fader)
    return {info.max - (info.max - info.min) / (1 - kFaderMuteTravel), info.max};
  return {info.min, info.max, [&info](float, float, float position) { return valueAt(info, position); },
          [&info](float, float, float value) { return positionOf(info, value); }};
}

}  // namespace

HostParameter::HostParameter(ParameterId id, SharedParameters& values)
    : RangedAudioParameter(
          {std::string(infoOf(id).id), kVersionHint}, std::string(infoOf(id).name),
          juce::AudioProcessorParameterWithIDAttributes().withLabel(std::string(infoOf(id).unit))),
      id_(id),
      info_(infoOf(id)),
      values_(values),
      range_(rangeOf(info_)),
      defaultPosition_(positionOf(info_, info_.defaultValue)),
      lastFromHost_({defaultPosition_, info_.defaultValue}) {}

float HostParameter::getValue() const {
  const float value = values_.get(id_);
  const Setting last = lastFromHost_.load(std::memory_order_relaxed);
  return value == last.value ? last.position : positionOf(info_, value);
}

void HostParameter::setValue(float position) {
  // A host that plays our own change back must not round it, nor the default.
  if (position == getValue() || std::isnan(position)) return;
  const float legal = std::clamp(position, 0.0F, 1.0F);
  const float value = legal == defaultPosition_ ? info_.defaultValue : valueAt(info_, legal);
  // Many positions stand for one step, or for silence, and those always read back as the same one.
  if (!isDiscrete() && value != kSilenceDb) lastFromHost_.store({legal, value}, std::memory_order_relaxed);
  values_.set(id_, value);
}

juce::String HostParameter::getText(float position, int maxLength) const {
  // The host adds the unit.
  const juce::String withUnit = formatValue(info_, valueAt(info_, position));
  const juce::String text = withUnit.dropLastCharacters(label.length()).trimEnd();
  return maxLength > 0 ? text.substring(0, maxLength) : text;
}

float HostParameter::getValueForText(const juce::String& text) const {
  const std::optional<float> value = parseValue(info_, text.toRawUTF8());
  return value ? positionOf(info_, *value) : getValue();
}

}  // namespace gyrefold

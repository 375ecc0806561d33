#include "control/StoredForms.h"

#include <algorithm>
#include <array>
#include <stdexcept>

#include "parameters/Taper.h"

namespace gyrefold {
namespace {

// JSON writes minus infinity as null, which would bring a muted band back at full level.
constexpr std::string_view kSilence = "-inf";

constexpr int kMidiChannelCount = 16;
constexpr std::array<std::string_view, 3> kPedalModes{"toggle", "momentary", "brake"};
constexpr std::string_view kPedalTarget = "pedal";
constexpr std::string_view kBrakeTarget = "brake";

// A name has 40 characters, but one emoji can take dozens of bytes.
constexpr std::size_t kMaxLabelBytes = 4096;

std::optional<float> decodeWord(const ParameterInfo& info, std::string_view word) {
  if (info.kind == ParameterKind::range && word == kSilence) return clampValue(info, kSilenceDb);
  const auto choice = std::find(info.choices.begin(), info.choices.end(), word);
  if (choice == info.choices.end()) return std::nullopt;
  return static_cast<float>(choice - info.choices.begin());
}

std::string_view nameOf(MidiTarget target) {
  if (target.kind == MidiTarget::Kind::parameter) return infoOf(target.parameter).id;
  return target.kind == MidiTarget::Kind::pedal ? kPedalTarget : kBrakeTarget;
}

MidiTarget targetNamed(std::string_view name) {
  if (name == kPedalTarget) return {MidiTarget::Kind::pedal};
  if (name == kBrakeTarget) return {MidiTarget::Kind::brake};
  if (const auto id = findParameter(name)) return {MidiTarget::Kind::parameter, *id};
  throw std::invalid_argument("Unknown MIDI target.");
}

}  // namespace

Json encodeValue(ParameterId id, float value) {
  const ParameterInfo& info = infoOf(id);
  const float legal = clampValue(info, value);
  if (info.kind == ParameterKind::choice) return info.choices[static_cast<std::size_t>(legal)];
  if (info.kind == ParameterKind::toggle) return legal != 0.0F;
  return legal == kSilenceDb ? Json(kSilence) : shortestNumber(legal);
}

std::optional<float> decodeValue(ParameterId id, const Json& stored) {
  const ParameterInfo& info = infoOf(id);
  if (stored.is_string()) return decodeWord(info, readText(stored));
  if (stored.is_boolean() && info.kind == ParameterKind::toggle) return stored.get<bool>() ? 1.0F : 0.0F;
  if (!stored.is_number()) return std::nullopt;
  // Clamped while it is a double, since a huge one would turn into an infinite float.
  return clampValue(info, static_cast<float>(std::clamp<double>(stored.get<double>(), info.min, info.max)));
}

Json encodeValues(const ParameterValues& values) {
  Json::object_t stored;
  for (const ParameterId id : kParameterIds)
    stored.emplace(infoOf(id).id, encodeValue(id, values[indexOf(id)]));
  return stored;
}

std::vector<ParameterChange> decodeValues(const Json& stored) {
  std::vector<ParameterChange> changes;
  for (const auto& [name, storedValue] : readObject(stored)) {
    const std::optional<ParameterId> id = findParameter(name);
    if (!id) continue;
    if (const auto value = decodeValue(*id, storedValue)) changes.push_back({*id, *value});
  }
  return changes;
}

Json encodeMidiSettings(const MidiSettings& settings) {
  Json mappings = Json::array();
  for (std::size_t controller = 0; controller < kControllerCount; ++controller) {
    const MidiTarget target = settings.targets[controller];
    if (target.kind == MidiTarget::Kind::none) continue;
    mappings.push_back({{"controller", controller}, {"target", nameOf(target)}});
  }
  return {{"enabled", true},
          {"channel", settings.channel},
          {"pedalMode", kPedalModes[static_cast<std::size_t>(settings.pedalMode)]},
          {"pedalReversed", settings.pedalReversed},
          {"mappings", mappings}};
}

MidiSettings decodeMidiSettings(const Json& stored) {
  MidiSettings settings{
      .channel = static_cast<std::uint8_t>(readInteger(stored.at("channel"), kAnyChannel, kMidiChannelCount)),
      .pedalMode = static_cast<PedalMode>(readChoice(stored.at("pedalMode"), kPedalModes)),
      .pedalReversed = stored.at("pedalReversed").get<bool>(),
      .targets = {}};
  for (const Json& mapping : readArray(stored.at("mappings"))) {
    const int controller = readInteger(mapping.at("controller"), 0, kControllerCount - 1);
    settings.targets[static_cast<std::size_t>(controller)] = targetNamed(readText(mapping.at("target")));
  }
  return settings;
}

Json encodePresetLabel(const std::optional<PresetLabel>& preset) {
  if (!preset) return nullptr;
  return {{"id", preset->id}, {"name", preset->name}};
}

std::optional<PresetLabel> decodePresetLabel(const Json& stored) {
  if (stored.is_null()) return std::nullopt;
  PresetLabel preset{readText(stored.at("id")), readText(stored.at("name"))};
  if (preset.id.size() + preset.name.size() > kMaxLabelBytes) {
    throw std::length_error("The preset's name is too long.");
  }
  return preset;
}

}  // namespace gyrefold

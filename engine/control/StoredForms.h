#pragma once

#include <optional>
#include <string>
#include <vector>

#include "control/Json.h"
#include "midi/MidiMapper.h"

// The JSON forms that messages and host state share with the TypeScript side.
namespace gyrefold {

struct PresetLabel {
  std::string id;
  std::string name;

  bool operator==(const PresetLabel&) const = default;
};

/// A choice by name, a toggle as a boolean, and silence as "-inf".
Json encodeValue(ParameterId id, float value);

/// The clamped value, or nothing when this parameter cannot hold anything like it.
std::optional<float> decodeValue(ParameterId id, const Json& stored);

Json encodeValues(const ParameterValues& values);

/// Leaves out unknown IDs and unreadable values. Throws unless given an object.
std::vector<ParameterChange> decodeValues(const Json& stored);

/// `enabled` is a standalone shell's own affair, and is written as true.
Json encodeMidiSettings(const MidiSettings& settings);

/// Throws on anything that the interface's schema would refuse.
MidiSettings decodeMidiSettings(const Json& stored);

Json encodePresetLabel(const std::optional<PresetLabel>& preset);

/// Throws unless given a label or null.
std::optional<PresetLabel> decodePresetLabel(const Json& stored);

}  // namespace gyrefold

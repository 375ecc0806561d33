#include "processor/HostState.h"

#include <stdexcept>

namespace gyrefold {
namespace {

constexpr const char* kProduct = "Gyrefold";
constexpr int kHostStateVersion = 1;

/// A state with every controller mapped takes under 16 KB.
constexpr std::size_t kMaxHostStateBytes = std::size_t{1} << 20U;

/// A missing parameter is newer than the state, and takes its default. An unknown one can only be damage.
ParameterValues decodeWholePatch(const Json& stored) {
  const std::vector<ParameterChange> changes = decodeValues(stored);
  if (changes.size() != stored.size()) throw std::invalid_argument("A parameter is damaged.");
  ParameterValues values = kDefaultValues;
  for (const auto [id, value] : changes) values[indexOf(id)] = value;
  return values;
}

EditorSize decodeEditorSize(const Json& stored) {
  return {readInteger(stored.at("width"), kSmallestEditor.width, kLargestEditor.width),
          readInteger(stored.at("height"), kSmallestEditor.height, kLargestEditor.height)};
}

/// A host may force a window past the editor's limits, and the state must still read back.
Json encodeEditorSize(EditorSize size) {
  return {{"width", std::clamp(size.width, kSmallestEditor.width, kLargestEditor.width)},
          {"height", std::clamp(size.height, kSmallestEditor.height, kLargestEditor.height)}};
}

}  // namespace

std::string encodeHostState(const HostState& state) {
  return writeJson({{"product", kProduct},
                    {"schemaVersion", kHostStateVersion},
                    {"values", encodeValues(state.values)},
                    {"preset", encodePresetLabel(state.preset)},
                    {"midi", encodeMidiSettings(state.midi)},
                    {"editor", encodeEditorSize(state.editorSize)}});
}

std::optional<HostState> decodeHostState(std::string_view text) {
  try {
    const Json stored = readJson(text, kMaxHostStateBytes);
    if (stored.at("product") != kProduct || stored.at("schemaVersion") != kHostStateVersion)
      return std::nullopt;
    HostState state;
    state.values = decodeWholePatch(stored.at("values"));
    state.preset = decodePresetLabel(stored.at("preset"));
    state.midi = decodeMidiSettings(stored.at("midi"));
    state.editorSize = decodeEditorSize(stored.at("editor"));
    return state;
  } catch (const std::exception&) {
    return std::nullopt;
  }
}

}  // namespace gyrefold

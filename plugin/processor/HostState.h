#pragma once

#include <optional>
#include <string>
#include <string_view>

#include "control/StoredForms.h"

namespace gyrefold {

struct EditorSize {
  int width;
  int height;

  bool operator==(const EditorSize&) const = default;
};

inline constexpr EditorSize kSmallestEditor{320, 320};
inline constexpr EditorSize kDefaultEditor{1200, 760};
inline constexpr EditorSize kLargestEditor{7680, 4320};

/// All that a host's project holds for one instance.
struct HostState {
  ParameterValues values = kDefaultValues;
  std::optional<PresetLabel> preset;
  MidiSettings midi;
  EditorSize editorSize = kDefaultEditor;

  bool operator==(const HostState&) const = default;
};

std::string encodeHostState(const HostState& state);

/// Nothing when the state is damaged, another plugin's, or from a newer format.
std::optional<HostState> decodeHostState(std::string_view text);

}  // namespace gyrefold

#pragma once

#include <optional>
#include <string_view>

#include "control/StoredForms.h"

namespace gyrefold {

/// What the dispatcher leaves to the plugin or the standalone player.
class Shell {
 public:
  virtual ~Shell() = default;

  /// A page has loaded. What is sent from here reaches it before `ready`; a throw sends `failed` instead.
  virtual void connect() = 0;

  /// Must reach the engine's `SharedParameters` before it returns. Always comes inside a gesture.
  virtual void setParameter(ParameterId id, float value) = 0;

  /// Each begin gets exactly one end, even when the page dies in the middle of a drag.
  virtual void beginGesture(ParameterId /*id*/) {}
  virtual void endGesture(ParameterId /*id*/) {}

  virtual void setPreset(const std::optional<PresetLabel>& /*preset*/) {}

  /// The engine already has the new settings.
  virtual void midiSettingsChanged(bool /*enabled*/) {}

  /// Takes the commands that the dispatcher does not know. It may throw on a damaged one.
  virtual void handleCommand(std::string_view /*type*/, const Json& /*command*/) {}

  /// A host starts and stops without a word, so by default the flow of audio decides.
  [[nodiscard]] virtual bool isRunning(bool audioIsFlowing) const { return audioIsFlowing; }
};

}  // namespace gyrefold

#pragma once

#include "control/Dispatcher.h"
#include "processor/Processor.h"

namespace gyrefold {

/// Joins one page to the processor for as long as an editor is open.
class PluginShell final : private Shell {
 public:
  PluginShell(Processor& processor, MessageSink sink);

  Dispatcher& dispatcher() noexcept { return dispatcher_; }

  /// Replaces all that the page holds with the processor's state.
  void sendState() const;

 private:
  void connect() override { sendState(); }
  void setParameter(ParameterId id, float value) override;
  void beginGesture(ParameterId id) override { processor_.parameter(id).beginChangeGesture(); }
  void endGesture(ParameterId id) override { processor_.parameter(id).endChangeGesture(); }
  void setPreset(const std::optional<PresetLabel>& preset) override { processor_.setPreset(preset); }
  void midiSettingsChanged(bool /*enabled*/) override { processor_.markProjectChanged(); }

  Processor& processor_;
  Dispatcher dispatcher_;
};

}  // namespace gyrefold

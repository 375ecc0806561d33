#include "editor/PluginShell.h"

#include <utility>

namespace gyrefold {

PluginShell::PluginShell(Processor& processor, MessageSink sink)
    : processor_(processor), dispatcher_(processor.engine(), *this, std::move(sink)) {}

void PluginShell::sendState() const {
  const HostState state = processor_.state();
  dispatcher_.send({{"type", "restored"},
                    {"values", encodeValues(state.values)},
                    {"preset", encodePresetLabel(state.preset)},
                    {"midi", encodeMidiSettings(state.midi)}});
}

void PluginShell::setParameter(ParameterId id, float value) {
  processor_.engine().parameters().set(id, value);
  processor_.parameter(id).tellHost();
}

}  // namespace gyrefold

#pragma once

#include "editor/PluginShell.h"
#include "view/InterfaceView.h"

namespace gyrefold {

/// The plugin's window: the app's own interface, in a web view.
class Editor final : public juce::AudioProcessorEditor, private juce::Timer {
 public:
  explicit Editor(Processor& plugin);

  void resized() override;

 private:
  void timerCallback() override;
  void takeStoredSize();

  Processor& processor_;
  PluginShell shell_;
  InterfaceView view_;
};

}  // namespace gyrefold

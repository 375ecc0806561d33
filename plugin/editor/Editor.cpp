#include "editor/Editor.h"

namespace gyrefold {

Editor::Editor(Processor& plugin)
    : AudioProcessorEditor(plugin),
      processor_(plugin),
      shell_(plugin, [this](const std::string& json) { view_.post(json); }),
      view_({.onMessage = [this](std::string_view json) { shell_.dispatcher().receive(json); },
             .onPageLost = [this] { shell_.dispatcher().disconnect(); }}) {
  view_.serve(shell_.dispatcher().requests(), ShellKind::plugin);
  addAndMakeVisible(view_);

  takeStoredSize();
  // A corner to drag would lie hidden under the web view, so resizing is left to the host's window.
  setResizable(true, false);
  setResizeLimits(kSmallestEditor.width, kSmallestEditor.height, kLargestEditor.width, kLargestEditor.height);
  startTimerHz(kReportsPerSecond);
}

void Editor::resized() {
  view_.setBounds(getLocalBounds());
  processor_.setEditorSize({getWidth(), getHeight()});
}

void Editor::timerCallback() {
  if (processor_.takeRestored()) {
    takeStoredSize();
    shell_.sendState();
  }
  shell_.dispatcher().report();
}

void Editor::takeStoredSize() {
  const EditorSize size = processor_.state().editorSize;
  setSize(size.width, size.height);
}

}  // namespace gyrefold

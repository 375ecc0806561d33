#pragma once

#include <juce_gui_basics/juce_gui_basics.h>

namespace gyrefold {

/// The main window, with a native title bar.
class DesktopWindow final : public juce::DocumentWindow {
 public:
  DesktopWindow(const juce::String& title, juce::Component& content, std::function<void()> onActivated)
      : DocumentWindow(title, juce::Colours::black, allButtons), onActivated_(std::move(onActivated)) {
    setUsingNativeTitleBar(true);
    setContentNonOwned(&content, /*resizeToFitWhenContentChangesSize=*/false);
    setResizable(true, /*useBottomRightCornerResizer=*/false);
    setResizeLimits(kMinSidePixels, kMinSidePixels, kMaxSidePixels, kMaxSidePixels);
    const juce::Rectangle<int> screen = getParentMonitorArea();
    centreWithSize(std::min(kWidthPixels, screen.getWidth()), std::min(kHeightPixels, screen.getHeight()));
  }

  void closeButtonPressed() override { juce::JUCEApplication::getInstance()->systemRequestedQuit(); }

  void activeWindowStatusChanged() override {
    DocumentWindow::activeWindowStatusChanged();
    if (isActiveWindow()) onActivated_();
  }

 private:
  static constexpr int kWidthPixels = 1280;
  static constexpr int kHeightPixels = 800;
  static constexpr int kMinSidePixels = 320;
  static constexpr int kMaxSidePixels = 8192;

  std::function<void()> onActivated_;
};

}  // namespace gyrefold

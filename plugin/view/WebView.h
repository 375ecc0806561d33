#pragma once

#include <juce_gui_basics/juce_gui_basics.h>

#include <functional>
#include <memory>
#include <string_view>

#include "control/FileDialogs.h"

namespace gyrefold {

/// Shows the embedded page, and gives it the `gyrefoldView` of src/services/engine/editor/ViewBridge.ts.
/// Every call and callback is on the message thread.
class WebView : public juce::Component, public FileDialogs {
 public:
  struct Callbacks {
    std::function<void(std::string_view json)> onMessage;
    std::function<void()> onPageLost;
  };

  /// Defined by the one implementation that this platform builds.
  static std::unique_ptr<WebView> create(Callbacks callbacks);

  /// Starts the page afresh.
  virtual void reload() = 0;

  /// The page receives the text as a string, never as script.
  virtual void post(std::string_view json) = 0;
};

}  // namespace gyrefold

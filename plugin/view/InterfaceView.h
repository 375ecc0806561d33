#pragma once

#include <cstdint>

#include "control/Requests.h"
#include "view/WebView.h"

namespace gyrefold {

enum class ShellKind : std::uint8_t { plugin, standalone };

/// The interface of the plugin's editor and of the desktop app. If its page is lost, it offers to reload.
class InterfaceView final : public juce::Component {
 public:
  explicit InterfaceView(WebView::Callbacks callbacks);

  /// Answers what the page asks of every shell: which kind it is, its storage, and preset files.
  void serve(Requests& requests, ShellKind kind);

  void post(std::string_view json) { webView_->post(json); }
  FileDialogs& dialogs() noexcept { return *webView_; }

  void paint(juce::Graphics& graphics) override;
  void resized() override;

 private:
  void offerReload(bool isOffered);

  juce::Label notice_;
  juce::TextButton reloadButton_;
  std::unique_ptr<WebView> webView_;
};

}  // namespace gyrefold

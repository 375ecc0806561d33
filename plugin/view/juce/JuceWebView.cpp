// The view on macOS, iOS and Windows: JUCE 8's, over WKWebView or WebView2.
#include <juce_gui_extra/juce_gui_extra.h>

#include <optional>
#include <span>
#include <utility>

#include "control/Files.h"
#include "view/Page.h"
#include "view/WebView.h"

#if JUCE_WINDOWS
#include <windows.h>
#endif

namespace gyrefold {
namespace {

using Browser = juce::WebBrowserComponent;

// WKWebView hands a key that nothing used to the host by itself, so Space must only miss the focused control.
constexpr const char* kBridgeScript = R"(window.gyrefoldView = {
  send: (json) => __JUCE__.backend.emitEvent('fromPage', json),
  listen: (listener) => __JUCE__.backend.addEventListener('toPage', listener),
  passSpaceToHost(event) {
    event.target.blur();
    __JUCE__.backend.emitEvent('space', null);
  },
};)";

std::optional<Browser::Resource> servePage(const juce::String& path) {
  if (path != "/") return std::nullopt;
  const auto bytes = std::as_bytes(std::span(pageHtml()));
  return Browser::Resource{{bytes.begin(), bytes.end()}, "text/html"};
}

/// Goes nowhere but to the page and the manual's inline frames.
class PageBrowser final : public Browser {
 public:
  using Browser::Browser;

  bool pageAboutToLoad(const juce::String& url) override {
    return url == getResourceProviderRoot() || url.startsWith("about:");
  }
};

class JuceWebView final : public WebView {
 public:
  explicit JuceWebView(Callbacks callbacks) : callbacks_(std::move(callbacks)), browser_(browserOptions()) {
    addAndMakeVisible(browser_);
    reload();
  }

  void reload() override { browser_.goToURL(Browser::getResourceProviderRoot()); }

  void post(std::string_view json) override {
    browser_.emitEventIfBrowserIsVisible("toPage",
                                         juce::String::fromUTF8(json.data(), static_cast<int>(json.size())));
  }

  void chooseToOpen(const std::string& pattern, Chosen chosen) override {
    choose({}, pattern, juce::FileBrowserComponent::openMode, std::move(chosen));
  }

  void chooseToSave(const std::string& fileName, Chosen chosen) override {
    const auto folder = juce::File::getSpecialLocation(juce::File::userDocumentsDirectory);
    const auto file = folder.getChildFile(juce::String::fromUTF8(fileName.c_str()));
    choose(file, "*" + file.getFileExtension(),
           juce::FileBrowserComponent::saveMode | juce::FileBrowserComponent::warnAboutOverwriting,
           std::move(chosen));
  }

  void resized() override { browser_.setBounds(getLocalBounds()); }

 private:
  Browser::Options browserOptions() {
    // WebView2's default folder lies beside the host's program, where a plugin may not write.
    const auto webView2 = Browser::Options::WinWebView2{}
                              .withUserDataFolder(juce::File::getSpecialLocation(juce::File::tempDirectory))
                              .withBackgroundColour(juce::Colour(kGroundColour))
                              .withStatusBarDisabled();
    return Browser::Options{}
        .withBackend(Browser::Options::Backend::webview2)
        .withWinWebView2Options(webView2)
        .withKeepPageLoadedWhenBrowserIsHidden()
        .withNativeIntegrationEnabled()
        .withUserScript(kBridgeScript)
        .withResourceProvider(servePage)
        .withEventListener(
            "fromPage", [this](const juce::var& json) { callbacks_.onMessage(json.toString().toRawUTF8()); })
        .withEventListener("space", [this](const juce::var&) { passSpaceToHost(); });
  }

  void passSpaceToHost() const {
#if JUCE_WINDOWS
    const HWND host = GetParent(static_cast<HWND>(getWindowHandle()));
    for (const UINT message : {WM_KEYDOWN, WM_KEYUP}) PostMessage(host, message, VK_SPACE, 0);
#endif
  }

  void choose(const juce::File& suggestion, const juce::String& pattern, int mode, Chosen chosen) {
    // An AUv3 has no window of its own, so its dialog needs a parent.
    chooser_.emplace("Gyrefold", suggestion, pattern, true, false, this);
    chooser_->launchAsync(
        mode | juce::FileBrowserComponent::canSelectFiles,
        [chosen = std::move(chosen)](const juce::FileChooser& chooser) {
          const juce::String path = chooser.getResult().getFullPathName();
          chosen(path.isEmpty() ? std::nullopt : std::optional(pathFromUtf8(path.toRawUTF8())));
        });
  }

  Callbacks callbacks_;
  PageBrowser browser_;
  std::optional<juce::FileChooser> chooser_;
};

}  // namespace

std::unique_ptr<WebView> WebView::create(Callbacks callbacks) {
  return std::make_unique<JuceWebView>(std::move(callbacks));
}

}  // namespace gyrefold

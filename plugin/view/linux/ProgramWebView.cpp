// The view on Linux. WebKit needs GTK 3, which cannot share a process with a host's GTK 2,
// so a program of ours draws the page, in a child of the editor's window.
#include <optional>
#include <utility>

#include "view/WebView.h"
#include "view/linux/ViewProcess.h"

namespace gyrefold {
namespace {

class ProgramWebView final : public WebView, private juce::ComponentMovementWatcher {
 public:
  explicit ProgramWebView(Callbacks callbacks)
      : ComponentMovementWatcher(this), callbacks_(std::move(callbacks)) {
    setWantsKeyboardFocus(true);
  }

  void reload() override {
    stop();
    const auto* peer = getPeer();
    if (peer == nullptr || !isVisible()) return;
    process_.emplace(reinterpret_cast<std::uintptr_t>(peer->getNativeHandle()),
                     ViewProcess::Callbacks{.onFrame = [this](const Frame& frame) { receive(frame); },
                                            .onEnded = [this] { losePage(); }});
    place();
  }

  void post(std::string_view json) override { send(FrameKind::message, json); }

  void chooseToOpen(const std::string& pattern, Chosen chosen) override {
    choose(FrameKind::openDialog, pattern, std::move(chosen));
  }

  void chooseToSave(const std::string& fileName, Chosen chosen) override {
    choose(FrameKind::saveDialog, fileName, std::move(chosen));
  }

 private:
  using ComponentMovementWatcher::componentMovedOrResized;
  using ComponentMovementWatcher::componentVisibilityChanged;

  void componentPeerChanged() override { reload(); }
  void componentMovedOrResized(bool /*wasMoved*/, bool /*wasResized*/) override { place(); }
  void componentVisibilityChanged() override { place(); }
  void focusGained(FocusChangeType /*cause*/) override { send(FrameKind::focus, {}); }

  void send(FrameKind kind, std::string_view text) {
    if (process_) process_->send(kind, text);
  }

  void place() {
    if (!isShowing() || getLocalBounds().isEmpty()) {
      send(FrameKind::placement, {});
      return;
    }
    const auto* peer = getPeer();
    const auto pixels =
        (peer->getAreaCoveredBy(*this).toDouble() * peer->getPlatformScaleFactor()).toNearestInt();
    send(FrameKind::placement, (pixels.toString() + " " + juce::String(getWidth())).toRawUTF8());
  }

  void choose(FrameKind dialog, const std::string& text, Chosen chosen) {
    if (chosen_) {
      chosen(std::nullopt);
      return;
    }
    chosen_ = std::move(chosen);
    send(dialog, text);
  }

  void receive(const Frame& frame) {
    if (frame.kind == FrameKind::message) callbacks_.onMessage(frame.text);
    if (frame.kind == FrameKind::chosenFile && chosen_) {
      std::exchange(chosen_, nullptr)(frame.text.empty() ? std::nullopt : std::optional(frame.text));
    }
  }

  void stop() {
    process_.reset();
    chosen_ = nullptr;
  }

  void losePage() {
    stop();
    callbacks_.onPageLost();
  }

  Callbacks callbacks_;
  Chosen chosen_;
  std::optional<ViewProcess> process_;
};

}  // namespace

std::unique_ptr<WebView> WebView::create(Callbacks callbacks) {
  return std::make_unique<ProgramWebView>(std::move(callbacks));
}

}  // namespace gyrefold

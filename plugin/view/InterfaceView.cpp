#include "view/InterfaceView.h"

#include <array>
#include <utility>

#include "control/Files.h"
#include "control/PageServices.h"
#include "view/Page.h"

namespace gyrefold {
namespace {

// From src/components/theme.ts.
constexpr std::uint32_t kTextColour = 0xFFF2EDE4;
constexpr int kButtonHeight = 44;
constexpr int kButtonWidth = 160;

/// The page holds the app's translations, and is not there when these are needed.
struct LostPageText {
  const char* language;
  const char* notice;
  const char* reload;
};

constexpr std::array<LostPageText, 4> kLostPageTexts{{
    {"en", "The interface has stopped. The sound is not affected.", "Reload"},
    {"de", "Die Oberfläche wurde beendet. Der Klang ist nicht betroffen.", "Neu laden"},
    {"es", "La interfaz se ha detenido. El sonido no se ve afectado.", "Recargar"},
    {"fr", "L’interface s’est arrêtée. Le son n’est pas affecté.", "Recharger"},
}};

const LostPageText& lostPageText() {
  const juce::String language = juce::SystemStats::getUserLanguage();
  for (const LostPageText& text : kLostPageTexts) {
    if (language == text.language) return text;
  }
  return kLostPageTexts.front();
}

std::filesystem::path sharedDataFolder() {
#if JUCE_IOS
  const auto container = juce::File::getContainerForSecurityApplicationGroupIdentifier("group.app.gyrefold");
  return pathFromUtf8(container.getFullPathName().toRawUTF8());
#else
  return userDataFolder();
#endif
}

}  // namespace

InterfaceView::InterfaceView(WebView::Callbacks callbacks)
    : webView_(WebView::create({
          .onMessage = std::move(callbacks.onMessage),
          .onPageLost =
              [this, onPageLost = std::move(callbacks.onPageLost)] {
                onPageLost();
                offerReload(true);
              },
      })) {
  const LostPageText& text = lostPageText();
  notice_.setText(juce::String::fromUTF8(text.notice), juce::dontSendNotification);
  notice_.setJustificationType(juce::Justification::centred);
  notice_.setColour(juce::Label::textColourId, juce::Colour(kTextColour));

  reloadButton_.setButtonText(juce::String::fromUTF8(text.reload));
  reloadButton_.setColour(juce::TextButton::buttonColourId, juce::Colour(kTextColour));
  reloadButton_.setColour(juce::TextButton::textColourOffId, juce::Colour(kGroundColour));
  reloadButton_.onClick = [this] {
    offerReload(false);
    webView_->reload();
  };

  setOpaque(true);
  addChildComponent(notice_);
  addChildComponent(reloadButton_);
  addAndMakeVisible(*webView_);
}

void InterfaceView::serve(Requests& requests, ShellKind kind) {
  const bool isStandalone = kind == ShellKind::standalone;
  requests.add("describeShell", [isStandalone](const Json&) { return Json{{"standalone", isStandalone}}; });
  serveStorage(requests, sharedDataFolder());
  serveUserFiles(requests, dialogs());
}

void InterfaceView::paint(juce::Graphics& graphics) { graphics.fillAll(juce::Colour(kGroundColour)); }

void InterfaceView::resized() {
  const auto area = getLocalBounds();
  webView_->setBounds(area);
  reloadButton_.setBounds(area.withSizeKeepingCentre(kButtonWidth, kButtonHeight));
  notice_.setBounds(area.withBottom(reloadButton_.getY()).removeFromBottom(2 * kButtonHeight));
}

void InterfaceView::offerReload(bool isOffered) {
  webView_->setVisible(!isOffered);
  notice_.setVisible(isOffered);
  reloadButton_.setVisible(isOffered);
}

}  // namespace gyrefold

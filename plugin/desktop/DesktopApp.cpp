#include <memory>

#include "control/Files.h"
#include "control/PageServices.h"
#include "desktop/DesktopWindow.h"
#include "desktop/FfmpegDecoder.h"
#include "player/Player.h"
#include "view/InterfaceView.h"

namespace gyrefold {
namespace {

/// Connects the web view to the player.
class Desktop {
 public:
  explicit Desktop(const juce::String& title)
      // ALSA has no hot-plug notification, so devices are rescanned whenever the window is activated.
      : window_(title, view_, [this] { player_.devicesChanged(); }) {
    view_.serve(player_.requests(), ShellKind::standalone);
    serveAudioFiles(player_.requests(), view_.dialogs(), exportDirectory_);
    window_.setVisible(true);
  }

 private:
  PlayerPlatform createPlayerPlatform() {
    PlayerPlatform platform{.emit = [this](const std::string& event) { view_.post(event); },
                            .exportFolder = exportDirectory_};
#if JUCE_LINUX
    platform.openOtherFormat = openWithFfmpeg;
#endif
    return platform;
  }

  // Usually on the same file system as the destination, so saving is a rename. /tmp may be a tmpfs.
  std::filesystem::path exportDirectory_ = userDataFolder() / "exports";
  InterfaceView view_{{.onMessage = [this](std::string_view command) { player_.send(std::string(command)); },
                       .onPageLost = [this] { player_.pageLost(); }}};
  Player player_{createPlayerPlatform()};
  DesktopWindow window_;
};

class DesktopApp final : public juce::JUCEApplication {
 public:
  const juce::String getApplicationName() override { return "Gyrefold"; }
  const juce::String getApplicationVersion() override { return GYREFOLD_VERSION; }

  void initialise(const juce::String& /*commandLine*/) override {
    desktop_ = std::make_unique<Desktop>(getApplicationName());
  }

  void shutdown() override { desktop_.reset(); }

 private:
  std::unique_ptr<Desktop> desktop_;
};

}  // namespace
}  // namespace gyrefold

START_JUCE_APPLICATION(gyrefold::DesktopApp)

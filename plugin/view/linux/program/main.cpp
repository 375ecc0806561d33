// gyrefold-view <X window>: draws the interface inside that window until the socket to its editor closes.
#include <glib-unix.h>

#include <cstdlib>
#include <sstream>

#include "view/linux/Frames.h"
#include "view/linux/program/FileChooser.h"
#include "view/linux/program/PageView.h"
#include "view/linux/program/PlugWindow.h"

namespace gyrefold {
namespace {

template <FrameKind kind>
void sendToEditor(const char* text) {
  if (!sendAll(kViewSocket, encodeFrame(kind, text))) gtk_main_quit();
}

class ViewProgram {
 public:
  explicit ViewProgram(Window editorWindow)
      : page_({.onMessage = sendToEditor<FrameKind::message>,
               .onSpaceForHost = [this] { window_.passSpaceToHost(); }}),
        window_(editorWindow, page_.widget()) {
    g_unix_fd_add(kViewSocket, G_IO_IN, readSocket, this);
  }

 private:
  static gboolean readSocket(int socket, GIOCondition /*condition*/, gpointer self) {
    auto& program = *static_cast<ViewProgram*>(self);
    std::vector<Frame> frames;
    if (!program.reader_.read(socket, frames)) gtk_main_quit();
    for (const Frame& frame : frames) program.obey(frame);
    return G_SOURCE_CONTINUE;
  }

  void obey(const Frame& frame) const {
    switch (frame.kind) {
      case FrameKind::message:
        return page_.post(frame.text);
      case FrameKind::placement:
        return place(frame.text);
      case FrameKind::focus:
        return window_.takeKeyboard();
      case FrameKind::openDialog:
        return showOpenDialog(frame.text, sendToEditor<FrameKind::chosenFile>);
      case FrameKind::saveDialog:
        return showSaveDialog(frame.text, sendToEditor<FrameKind::chosenFile>);
      case FrameKind::chosenFile:
        return;
    }
  }

  void place(const std::string& placement) const {
    GdkRectangle area{};
    int pageWidth = 0;
    if (std::istringstream(placement) >> area.x >> area.y >> area.width >> area.height >> pageWidth) {
      page_.setZoom(static_cast<double>(area.width) / pageWidth);
      window_.show(area);
    } else {
      window_.hide();
    }
  }

  FrameReader reader_;
  PageView page_;
  PlugWindow window_;
};

/// JavaScriptCore sizes its heap by the machine's RAM, and would let 300 MB of garbage accumulate.
void limitScriptHeapGrowth() {
  constexpr unsigned kAssumedRamBytes = 256U << 20U;
  g_setenv("JSC_forceRAMSize", std::to_string(kAssumedRamBytes).c_str(), FALSE);
}

/// The editor's window is an X window even on Wayland, and the editor decides the scale.
void startGtk() {
  constexpr int kUnscaledDpi = 96 * 1024;
  g_setenv("GDK_SCALE", "1", TRUE);
  g_unsetenv("GDK_DPI_SCALE");
  gdk_set_allowed_backends("x11");
  gtk_init(nullptr, nullptr);
  g_object_set(gtk_settings_get_default(), "gtk-xft-dpi", kUnscaledDpi, "gtk-application-prefer-dark-theme",
               TRUE, nullptr);
}

}  // namespace
}  // namespace gyrefold

int main(int argumentCount, char** arguments) {
  if (argumentCount != 2) {
    g_printerr("Gyrefold's plugin and desktop app start this program themselves.\n");
    return EXIT_FAILURE;
  }
  gyrefold::limitScriptHeapGrowth();
  gyrefold::startGtk();
  gyrefold::ViewProgram program(std::strtoul(arguments[1], nullptr, 10));
  gtk_main();
}

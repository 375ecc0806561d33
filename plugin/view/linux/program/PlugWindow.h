#pragma once

#include <gtk/gtk.h>
#include <gtk/gtkx.h>

namespace gyrefold {

/// The program's window, inside the editor's. No XEmbed socket manages it, since JUCE's takes the host down
/// when its client dies, so it places itself and takes the keyboard itself.
class PlugWindow {
 public:
  PlugWindow(Window editorWindow, GtkWidget* content);
  PlugWindow(const PlugWindow&) = delete;
  PlugWindow& operator=(const PlugWindow&) = delete;

  void show(const GdkRectangle& area) const;
  void hide() const;
  void takeKeyboard() const;

  /// Presses Space in the host's window, with the modifier keys that are held.
  void passSpaceToHost() const;

 private:
  Display* display_;
  Window editorWindow_;
  GtkWidget* content_;
  GtkWidget* plug_;
  Window window_;
};

}  // namespace gyrefold

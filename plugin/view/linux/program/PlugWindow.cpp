#include "view/linux/program/PlugWindow.h"

#include <X11/keysym.h>

#include <initializer_list>

namespace gyrefold {
namespace {

// From the XEmbed specification.
constexpr long kXEmbedWindowActivate = 1;
constexpr long kXEmbedFocusIn = 4;

gboolean takeKeyboardOnClick(GtkWidget* /*content*/, GdkEvent* /*click*/, const PlugWindow* window) {
  window->takeKeyboard();
  return GDK_EVENT_PROPAGATE;
}

/// `None` for the root window.
Window getParentWindow(Display* display, Window window) {
  Window root = None;
  Window parent = None;
  Window* children = nullptr;
  unsigned childCount = 0;
  XQueryTree(display, window, &root, &parent, &children, &childCount);
  XFree(children);
  return parent;
}

/// The nearest ancestor that selects key events. XSendEvent's own propagation does not update the event's
/// `window` field, by which toolkits dispatch it.
Window findKeyListener(Display* display, Window editorWindow) {
  const Window hostWindow = getParentWindow(display, editorWindow);
  for (Window window = hostWindow; window != None; window = getParentWindow(display, window)) {
    XWindowAttributes attributes{};
    XGetWindowAttributes(display, window, &attributes);
    if ((attributes.all_event_masks & KeyPressMask) != 0) return window;
  }
  return hostWindow;
}

}  // namespace

PlugWindow::PlugWindow(Window editorWindow, GtkWidget* content)
    : display_(gdk_x11_get_default_xdisplay()),
      editorWindow_(editorWindow),
      content_(content),
      plug_(gtk_plug_new(editorWindow)),
      window_(gtk_plug_get_id(GTK_PLUG(plug_))) {
  gtk_container_add(GTK_CONTAINER(plug_), content);
  g_signal_connect(plug_, "destroy", gtk_main_quit, nullptr);
  // A window manager answers the press by focusing the host's window, so the release takes the keyboard
  // again.
  for (const char* click : {"button-press-event", "button-release-event"}) {
    g_signal_connect(content, click, G_CALLBACK(takeKeyboardOnClick), this);
  }
}

void PlugWindow::show(const GdkRectangle& area) const {
  // Not XResizeWindow: GTK would restore the size that it last asked for.
  gtk_window_resize(GTK_WINDOW(plug_), area.width, area.height);
  gtk_widget_show_all(plug_);
  XMoveWindow(display_, window_, area.x, area.y);
  XMapWindow(display_, window_);
}

// WebKit then tells the page that it is hidden, and the page stops animating.
void PlugWindow::hide() const { gtk_widget_hide(content_); }

void PlugWindow::takeKeyboard() const {
  // X refuses while the window is off screen, which is no reason to stop.
  GdkDisplay* display = gtk_widget_get_display(plug_);
  gdk_x11_display_error_trap_push(display);
  XSetInputFocus(display_, window_, RevertToParent, CurrentTime);
  gdk_x11_display_error_trap_pop_ignored(display);

  for (const long message : {kXEmbedWindowActivate, kXEmbedFocusIn}) {
    XEvent event{};
    event.xclient.type = ClientMessage;
    event.xclient.window = window_;
    event.xclient.message_type = gdk_x11_get_xatom_by_name("_XEMBED");
    event.xclient.format = 32;
    event.xclient.data.l[1] = message;
    XSendEvent(display_, window_, False, NoEventMask, &event);
  }
  gtk_widget_grab_focus(content_);
}

void PlugWindow::passSpaceToHost() const {
  XEvent event{};
  event.xkey.window = findKeyListener(display_, editorWindow_);
  event.xkey.root = gdk_x11_get_default_root_xwindow();
  event.xkey.same_screen = True;
  event.xkey.keycode = XKeysymToKeycode(display_, XK_space);
  event.xkey.state = gdk_keymap_get_modifier_state(gdk_keymap_get_for_display(gtk_widget_get_display(plug_)));
  for (const int type : {KeyPress, KeyRelease}) {
    event.type = type;
    XSendEvent(display_, event.xkey.window, False, KeyPressMask | KeyReleaseMask, &event);
  }
}

}  // namespace gyrefold

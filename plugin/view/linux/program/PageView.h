#pragma once

#include <webkit2/webkit2.h>

#include <functional>
#include <string>

namespace gyrefold {

/// A WebKit view that shows the embedded page, keeps nothing on disk, and goes nowhere else.
class PageView {
 public:
  struct Callbacks {
    std::function<void(const char* json)> onMessage;
    std::function<void()> onSpaceForHost;
  };

  explicit PageView(Callbacks callbacks);
  PageView(const PageView&) = delete;
  PageView& operator=(const PageView&) = delete;

  [[nodiscard]] GtkWidget* widget() const { return GTK_WIDGET(view_); }
  void setZoom(double zoom) const { webkit_web_view_set_zoom_level(view_, zoom); }
  void post(const std::string& json) const;

 private:
  void installBridge();

  Callbacks callbacks_;
  WebKitWebView* view_;
};

}  // namespace gyrefold

#include "view/linux/program/PageView.h"

#include <initializer_list>
#include <string_view>
#include <utility>

#include "view/Page.h"

namespace gyrefold {
namespace {

constexpr const char* kScheme = "gyrefold";
constexpr const char* kPageAddress = "gyrefold://interface/";

constexpr const char* kBridgeScript = R"(window.gyrefoldView = {
  send: (json) => webkit.messageHandlers.message.postMessage(json),
  listen: (listener) => (gyrefoldView.listener = listener),
  passSpaceToHost(event) {
    event.preventDefault();
    if (!event.repeat) webkit.messageHandlers.space.postMessage(null);
  },
};)";

void servePage(WebKitURISchemeRequest* request, gpointer /*unused*/) {
  const std::string_view html = pageHtml();
  const auto size = static_cast<gssize>(html.size());
  g_autoptr(GInputStream) stream = g_memory_input_stream_new_from_data(html.data(), size, nullptr);
  webkit_uri_scheme_request_finish(request, stream, size, "text/html");
}

WebKitWebView* createView() {
  g_autoptr(WebKitWebContext) context = webkit_web_context_new_ephemeral();
  webkit_web_context_set_cache_model(context, WEBKIT_CACHE_MODEL_DOCUMENT_VIEWER);
  webkit_web_context_register_uri_scheme(context, kScheme, servePage, nullptr, nullptr);
  webkit_security_manager_register_uri_scheme_as_secure(webkit_web_context_get_security_manager(context),
                                                        kScheme);
  return WEBKIT_WEB_VIEW(webkit_web_view_new_with_context(context));
}

/// Lets through only the page and the manual's inline frames: not a file that is dropped on the window.
gboolean guardNavigation(WebKitWebView* /*view*/, WebKitPolicyDecision* decision,
                         WebKitPolicyDecisionType type) {
  if (type == WEBKIT_POLICY_DECISION_TYPE_RESPONSE) return FALSE;
  auto* action =
      webkit_navigation_policy_decision_get_navigation_action(WEBKIT_NAVIGATION_POLICY_DECISION(decision));
  const std::string_view address = webkit_uri_request_get_uri(webkit_navigation_action_get_request(action));
  if (address == kPageAddress || address.starts_with("about:")) return FALSE;
  webkit_policy_decision_ignore(decision);
  return TRUE;
}

/// Text fields keep their Cut, Copy and Paste. Elsewhere the menu would offer a browser's Back and Reload.
gboolean guardMenu(WebKitWebView* /*view*/, WebKitContextMenu* /*menu*/, GdkEvent* /*click*/,
                   WebKitHitTestResult* target) {
  return webkit_hit_test_result_context_is_editable(target) == FALSE ? TRUE : FALSE;
}

void reportMessage(const PageView::Callbacks* callbacks, WebKitJavascriptResult* message) {
  g_autofree char* json = jsc_value_to_string(webkit_javascript_result_get_js_value(message));
  callbacks->onMessage(json);
}

void reportSpace(const PageView::Callbacks* callbacks) { callbacks->onSpaceForHost(); }

GdkRGBA groundColour() {
  const auto channel = [](unsigned shift) { return ((kGroundColour >> shift) & 0xFFU) / 255.0; };
  return {channel(16), channel(8), channel(0), 1.0};
}

}  // namespace

PageView::PageView(Callbacks callbacks) : callbacks_(std::move(callbacks)), view_(createView()) {
  // Drawing in software asks nothing of the graphics driver, inside a window that another process made.
  webkit_settings_set_hardware_acceleration_policy(webkit_web_view_get_settings(view_),
                                                   WEBKIT_HARDWARE_ACCELERATION_POLICY_NEVER);
  const GdkRGBA ground = groundColour();
  webkit_web_view_set_background_color(view_, &ground);
  g_signal_connect(view_, "decide-policy", G_CALLBACK(guardNavigation), nullptr);
  g_signal_connect(view_, "context-menu", G_CALLBACK(guardMenu), nullptr);
  g_signal_connect(view_, "web-process-terminated", gtk_main_quit, nullptr);
  installBridge();
  webkit_web_view_load_uri(view_, kPageAddress);
}

void PageView::installBridge() {
  WebKitUserContentManager* content = webkit_web_view_get_user_content_manager(view_);
  g_signal_connect_swapped(content, "script-message-received::message", G_CALLBACK(reportMessage),
                           &callbacks_);
  g_signal_connect_swapped(content, "script-message-received::space", G_CALLBACK(reportSpace), &callbacks_);
  for (const char* handler : {"message", "space"}) {
    webkit_user_content_manager_register_script_message_handler(content, handler);
  }
  g_autoptr(WebKitUserScript) script =
      webkit_user_script_new(kBridgeScript, WEBKIT_USER_CONTENT_INJECT_TOP_FRAME,
                             WEBKIT_USER_SCRIPT_INJECT_AT_DOCUMENT_START, nullptr, nullptr);
  webkit_user_content_manager_add_script(content, script);
}

void PageView::post(const std::string& json) const {
  webkit_web_view_call_async_javascript_function(view_, "gyrefoldView.listener?.(json)", -1,
                                                 g_variant_new_parsed("{'json': <%s>}", json.c_str()),
                                                 nullptr, nullptr, nullptr, nullptr, nullptr);
}

}  // namespace gyrefold

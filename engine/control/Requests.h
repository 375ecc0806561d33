#pragma once

#include <functional>
#include <map>
#include <memory>
#include <string>

#include "control/Json.h"

namespace gyrefold {

/// Answers a page's `{type: 'request', requestId, method, params}`
/// with `{type: 'reply', requestId, result}`, or with the text `error` in place of `result`.
class Requests {
 public:
  /// Answers with what `work` returns or throws. It may be kept, and does nothing once the page is gone.
  using Reply = std::function<void(const std::function<Json()>& work)>;
  using Method = std::function<Json(const Json& params)>;
  using DeferredMethod = std::function<void(const Json& params, const Reply& reply)>;

  explicit Requests(MessageSink sink);

  void add(const std::string& name, Method method);
  void addDeferred(const std::string& name, DeferredMethod method);

  void handle(const Json& request) const;

  /// A new page counts its requests from the start, so it must not get the old one's replies.
  void dropUnanswered();

 private:
  std::shared_ptr<const MessageSink> sink_;
  std::map<std::string, DeferredMethod> methods_;
};

}  // namespace gyrefold

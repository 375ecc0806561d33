#include "control/Requests.h"

#include <stdexcept>
#include <utility>

namespace gyrefold {

Requests::Requests(MessageSink sink) : sink_(std::make_shared<const MessageSink>(std::move(sink))) {}

void Requests::add(const std::string& name, Method method) {
  addDeferred(name, [method = std::move(method)](const Json& params, const Reply& reply) {
    reply([&] { return method(params); });
  });
}

void Requests::addDeferred(const std::string& name, DeferredMethod method) {
  methods_[name] = std::move(method);
}

void Requests::handle(const Json& request) const {
  const Reply reply = [page = std::weak_ptr(sink_),
                       requestId = request.at("requestId")](const std::function<Json()>& work) {
    const auto sink = page.lock();
    if (!sink) return;
    Json answer{{"type", "reply"}, {"requestId", requestId}};
    try {
      answer["result"] = work();
    } catch (const std::exception& error) {
      answer["error"] = error.what();
    }
    (*sink)(writeJson(answer));
  };

  try {
    const auto method = methods_.find(readText(request.at("method")));
    if (method == methods_.end()) throw std::invalid_argument("Unknown method.");
    method->second(request.at("params"), reply);
  } catch (const std::exception&) {
    reply([]() -> Json { throw; });
  }
}

void Requests::dropUnanswered() { sink_ = std::make_shared<const MessageSink>(*sink_); }

}  // namespace gyrefold

// Runs a JavaScript bundle against the real TurboModule: `phone_host <bundle> <data directory> <options
// JSON>`. test/native/phone/host.ts declares the `host` object that the bundle receives.
#include <ReactCommon/TurboModuleBinding.h>
#include <jsc/JSCRuntime.h>

#include <iostream>

#include "control/Files.h"
#include "tests/phone/EventLoop.h"
#include "tests/phone/FakePlatform.h"
#include "tests/phone/JackProbe.h"
#include "tests/support/MessageThread.h"
#include "turbomodule/NativeGyrefold.h"

namespace gyrefold::test {
namespace {

namespace jsi = facebook::jsi;
namespace react = facebook::react;

constexpr std::size_t kMaxBundleBytes = 10'000'000;

/// Everything that survives a JavaScript reload.
struct AppProcess {
  FakePlatform platform;
  JackProbe probe;
  std::unique_ptr<PhoneShell> shell;
  std::optional<int> exitCode;
};

/// One JavaScript runtime, from load until `host.exit` or `host.reload`.
class JsSession {
 public:
  JsSession(AppProcess& app, const std::string& optionsJson, int loadIndex) : app_(app) {
    host_.setProperty(*runtime_, "optionsJson", optionsJson);
    host_.setProperty(*runtime_, "loadIndex", loadIndex);
    defineRuntimeFunctions();
    definePlatformFunctions();
    runtime_->global().setProperty(*runtime_, "host", host_);
    runtime_->global().setProperty(*runtime_, "RN$Bridgeless", true);
    react::TurboModuleBinding::install(*runtime_,
                                       [this](jsi::Runtime&, const std::string&) { return module_; });
  }

  ~JsSession() {
    eventLoop_->clearTasks();
    react::LongLivedObjectCollection::get(*runtime_).clear();
  }

  void runBundle(const std::string& path) {
    runtime_->evaluateJavaScript(std::make_shared<jsi::StringBuffer>(readFile(path, kMaxBundleBytes).value()),
                                 path);
    while (!app_.exitCode && !isReloading_) eventLoop_->waitForTask()(*runtime_);
  }

 private:
  using Arguments = const jsi::Value*;

  void defineGetter(const char* name, std::function<jsi::Value(Arguments)> getValue) {
    const auto call = [getValue = std::move(getValue)](jsi::Runtime&, const jsi::Value&, Arguments arguments,
                                                       std::size_t) { return getValue(arguments); };
    const auto id = jsi::PropNameID::forAscii(*runtime_, name);
    host_.setProperty(*runtime_, id, jsi::Function::createFromHostFunction(*runtime_, id, 0, call));
  }

  void defineAction(const char* name, std::function<void(Arguments)> runAction) {
    defineGetter(name, [runAction = std::move(runAction)](Arguments arguments) {
      runAction(arguments);
      return jsi::Value();
    });
  }

  /// Defines a function of one boolean that runs on the main thread.
  void defineSwitch(const char* name, std::function<void(bool)> setState) {
    defineAction(name, [setState = std::move(setState)](Arguments arguments) {
      runOnMessageThread([&] { setState(arguments[0].asBool()); });
    });
  }

  std::string toString(const jsi::Value& value) { return value.asString(*runtime_).utf8(*runtime_); }

  void defineRuntimeFunctions() {
    defineAction("reload", [this](Arguments) { isReloading_ = true; });
    defineAction("exit", [this](Arguments arguments) {
      app_.exitCode = static_cast<int>(arguments[0].asNumber());
      (app_.exitCode == 0 ? std::cout : std::cerr) << toString(arguments[1]) << '\n';
    });
    defineAction("postTimer", [this](Arguments arguments) {
      const auto callback =
          std::make_shared<jsi::Function>(arguments[0].asObject(*runtime_).asFunction(*runtime_));
      eventLoop_->postTask([callback](jsi::Runtime& runtime) { callback->call(runtime); },
                           std::chrono::milliseconds(static_cast<int>(arguments[1].asNumber())));
    });
  }

  void definePlatformFunctions() {
    defineAction("notifyInterrupted", [this](Arguments) { app_.shell->notifyInterrupted(); });
    defineAction("notifyRouteChanged", [this](Arguments) { app_.shell->notifyRouteChanged(); });
    defineAction("changeRouteDuringNextOpen", [&app = app_](Arguments) {
      runOnMessageThread(
          [&] { app.platform.onNextBeginPlayback = [&app] { app.shell->notifyRouteChanged(); }; });
    });
    defineSwitch("setPlaybackRefused", [this](bool isRefused) { app_.platform.refusesPlayback = isRefused; });
    defineSwitch("setHeadphonesConnected", [this](bool isConnected) {
      app_.platform.route.output =
          isConnected ? AudioPort{"Headphones", PortKind::headphones} : FakePlatform().route.output;
      app_.shell->notifyDevicesChanged();
    });
    defineGetter("isPlatformPlaying", [this](Arguments) {
      bool isPlaying = false;
      runOnMessageThread([&] { isPlaying = app_.platform.isPlaying; });
      return jsi::Value(isPlaying);
    });
    defineGetter("pressKey", [this](Arguments arguments) {
      return jsi::Value(app_.shell->dispatchKeyPress({toString(arguments[0]), false, true}));
    });
    defineGetter("takeRecording", [this](Arguments) {
      return jsi::Value(react::bridging::toJs(*runtime_, app_.probe.takeRecording(), eventLoop_));
    });
  }

  AppProcess& app_;
  std::shared_ptr<EventLoop> eventLoop_ = std::make_shared<EventLoop>();
  std::unique_ptr<jsi::Runtime> runtime_ = facebook::jsc::makeJSCRuntime();
  std::shared_ptr<NativeGyrefold> module_ = std::make_shared<NativeGyrefold>(eventLoop_, *app_.shell);
  jsi::Object host_{*runtime_};
  bool isReloading_ = false;
};

int runHost(const std::string& bundlePath, const std::filesystem::path& dataDirectory,
            const std::string& optionsJson) {
  AppProcess app;
  const PhoneDirectories directories{dataDirectory / "documents", dataDirectory / "caches",
                                     dataDirectory / "stores"};
  runOnMessageThread([&] { app.shell = std::make_unique<PhoneShell>(app.platform, directories); });
  for (int loadIndex = 0; !app.exitCode; ++loadIndex)
    JsSession(app, optionsJson, loadIndex).runBundle(bundlePath);
  runOnMessageThread([&] { app.shell.reset(); });
  return *app.exitCode;
}

}  // namespace
}  // namespace gyrefold::test

int main(int argumentCount, char** argumentValues) {
  const std::vector<std::string> arguments(argumentValues, argumentValues + argumentCount);
  return gyrefold::test::runWithMessageLoop(
      [&] { return gyrefold::test::runHost(arguments.at(1), arguments.at(2), arguments.at(3)); });
}

#include "turbomodule/PhoneShell.h"

#include <juce_events/juce_events.h>

#include <stdexcept>
#include <utility>

#include "control/PageServices.h"
#include "player/Player.h"
#include "turbomodule/ClientSlot.h"
#include "turbomodule/PhoneFiles.h"
#include "turbomodule/RouteMonitor.h"

namespace gyrefold {

struct PhoneShell::Impl {
  Impl(PhonePlatform& phonePlatform, PhoneDirectories phoneDirectories)
      : platform(phonePlatform), directories(std::move(phoneDirectories)) {
    // The system kills apps without notice, so the previous run may have left an export behind.
    std::error_code ignored;
    std::filesystem::remove_all(exportDirectory, ignored);
  }

  PlayerPlatform createPlayerPlatform() {
    PlayerPlatform hooks;
    hooks.emit = [this](std::string event) { client.sendEvent(std::move(event)); };
    hooks.exportFolder = exportDirectory;
    hooks.isBacklogged = [this] { return client.isBacklogged(); };
    hooks.feedbackRisk = [this] { return routeMonitor.getFeedbackRisk(); };
    hooks.amendDeviceReport = [this](DeviceReport& report) { routeMonitor.addPortNames(report); };
    hooks.resolveFileUri = [this](std::string_view uri) { return resolvePhoneUri(directories, uri); };
    hooks.openOtherFormat = [this](const std::filesystem::path& file) { return platform.openDecoder(file); };
    hooks.deviceOpened = [this](bool withInput) {
      if (!platform.beginPlayback(withInput)) player.interrupted();
      routeMonitor.beginPlayback(withInput);
    };
    hooks.deviceClosed = [this] {
      routeMonitor.endPlayback();
      platform.endPlayback();
    };
    return hooks;
  }

  void handleRequest(const Json& request, ClientSlot::Generation generation) const {
    Requests requests(
        [this, generation](std::string reply) { client.sendReply(generation, std::move(reply)); });
    serveStorage(requests, directories.stores);
    servePhoneFiles(requests, directories);
    requests.handle(request);
  }

  PhonePlatform& platform;
  PhoneDirectories directories;
  std::filesystem::path exportDirectory = directories.caches / "export";
  juce::ScopedJuceInitialiser_GUI juceInitialiser;
  ClientSlot client;
  RouteMonitor routeMonitor{platform};
  Player player{createPlayerPlatform()};
  // One thread keeps writes in order, and keeps disk I/O off the main thread, which animates the rotors.
  juce::ThreadPool requestThread{1};
};

PhoneShell::PhoneShell(PhonePlatform& platform, const PhoneDirectories& directories)
    : impl_(std::make_unique<Impl>(platform, directories)) {}

PhoneShell::~PhoneShell() = default;

void PhoneShell::attachClient(ShellClient& client) {
  impl_->player.pageLost();
  impl_->client.attachClient(client);
}

void PhoneShell::detachClient(const ShellClient& client) {
  if (impl_->client.detachClient(client)) impl_->player.pageLost();
}

void PhoneShell::queueCommand(std::string json) { impl_->player.send(std::move(json)); }

void PhoneShell::queueRequest(const std::string& json) {
  Json request = readJson(json);
  if (!request.contains("requestId")) throw std::invalid_argument("The request has no requestId field.");
  impl_->requestThread.addJob(
      [&impl = *impl_, request = std::move(request), generation = impl_->client.getGeneration()] {
        impl.handleRequest(request, generation);
      });
}

void PhoneShell::notifyRouteChanged() { impl_->player.routeChanged(); }

void PhoneShell::notifyInterrupted() { impl_->player.interrupted(); }

void PhoneShell::reportDevices() { impl_->player.devicesChanged(); }

void PhoneShell::notifyDevicesChanged() {
  if (impl_->routeMonitor.hasChangedDuringPlayback()) {
    notifyRouteChanged();
  } else {
    reportDevices();
  }
}

bool PhoneShell::dispatchKeyPress(const KeyPress& press) { return impl_->client.sendKeyPress(press); }

}  // namespace gyrefold

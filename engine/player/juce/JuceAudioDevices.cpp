#include "player/juce/JuceAudioDevices.h"

#include <juce_audio_devices/juce_audio_devices.h>

#include <algorithm>
#include <array>

namespace gyrefold {
namespace {

using Driver = juce::AudioIODeviceType;

// On a phone JUCE stops the device and reports errors for harmless reasons too, such as the app's own
// change of audio category. There the platform code says when the route changed.
#if JUCE_IOS || JUCE_ANDROID
constexpr bool kStopMeansLostRoute = false;
#else
constexpr bool kStopMeansLostRoute = true;
#endif

// A running JACK server holds the sound card, so whoever started one wants it used.
constexpr std::string_view kJackHardwareId = "JACK/system";

std::vector<Device> devicesOf(const Driver& driver, bool inputs) {
  std::vector<Device> devices;
  for (const juce::String& name : driver.getDeviceNames(inputs)) {
    devices.push_back({(driver.getTypeName() + "/" + name).toStdString(), name.toStdString()});
  }
  return devices;
}

std::optional<Device> findDevice(const Driver& driver, bool input, std::string_view id) {
  for (const Device& device : devicesOf(driver, input)) {
    if (device.id == id) return device;
  }
  return std::nullopt;
}

std::optional<Device> chosenOrDefault(const Driver& driver, bool input, std::string_view id) {
  const std::vector<Device> devices = devicesOf(driver, input);
  if (devices.empty()) return std::nullopt;
  const auto defaultIndex = static_cast<std::size_t>(std::max(0, driver.getDefaultDeviceIndex(input)));
  return findDevice(driver, input, id).value_or(devices.at(defaultIndex));
}

template <typename Number>
Number nearestOf(const juce::Array<Number>& choices, Number wanted) {
  const auto* nearest = std::min_element(
      choices.begin(), choices.end(),
      [wanted](Number first, Number second) { return std::abs(first - wanted) < std::abs(second - wanted); });
  return nearest == choices.end() ? wanted : *nearest;
}

/// Keeps the rate that other programs may be using, unless it is a telephone's.
double sampleRateFor(juce::AudioIODevice& device) {
  constexpr double kLowestMusicRateHz = 44100.0;
  constexpr double kUsualRateHz = 48000.0;
  const double currentHz = device.getCurrentSampleRate();
  return nearestOf(device.getAvailableSampleRates(),
                   currentHz >= kLowestMusicRateHz ? currentHz : kUsualRateHz);
}

/// Some drivers list fifty sizes. One an octave is choice enough.
std::vector<int> bufferChoicesAmong(const juce::Array<int>& sizes) {
  std::vector<int> choices{32, 64, 128, 256, 512, 1024, 2048};
  for (int& choice : choices) choice = nearestOf(sizes, choice);
  choices.erase(std::unique(choices.begin(), choices.end()), choices.end());
  return choices;
}

class JuceAudioDevices final : public AudioDevices, private juce::AudioIODeviceCallback {
 public:
  ~JuceAudioDevices() override { close(); }

  // ALSA's and Android's drivers list their devices only once, so all are made anew.
  void rescan() override {
    drivers_.clear();
    for (Driver* driver :
         {Driver::createAudioIODeviceType_ALSA(), Driver::createAudioIODeviceType_JACK(),
          Driver::createAudioIODeviceType_CoreAudio(), Driver::createAudioIODeviceType_iOSAudio(),
          Driver::createAudioIODeviceType_WASAPI(juce::WASAPIDeviceMode::shared),
          Driver::createAudioIODeviceType_Oboe()}) {
      if (driver != nullptr) drivers_.emplace_back(driver)->scanForDevices();
    }
    std::erase_if(drivers_, [](const auto& driver) { return driver->getDeviceNames(false).isEmpty(); });
  }

  void open(const DeviceChoice& choice, bool withInput, Callback& callback) override {
    Driver* const driver = driverFor(choice);
    const auto output = driver == nullptr ? std::nullopt : chosenOrDefault(*driver, false, choice.outputId);
    if (!output) throw std::runtime_error("There is no audio output.");
    const auto input = withInput ? chosenOrDefault(*driver, true, choice.inputId) : std::nullopt;
    if (withInput && !input) throw InputUnavailable("There is no audio input.");

    std::unique_ptr<juce::AudioIODevice> device(driver->createDevice(output->name, input ? input->name : ""));
    const std::string error = device ? configure(*device, choice, withInput) : "The audio device is in use.";
    if (!error.empty() && withInput) throw InputUnavailable(error);
    if (!error.empty()) throw std::runtime_error(error);

    device_ = std::move(device);
    opened_.input = input;
    callback_ = &callback;
    device_->start(this);
  }

  void close() override {
    if (!device_) return;
    opened_ = withCurrentFigures(opened_);
    opened_.input.reset();
    device_.reset();
  }

  [[nodiscard]] DeviceReport report(const DeviceChoice& choice) const override {
    DeviceReport report = device_ ? withCurrentFigures(opened_) : opened_;
    for (const auto& driver : drivers_) {
      for (const Device& output : devicesOf(*driver, false)) report.outputs.push_back(output);
    }
    // One driver runs both directions, so the output decides which inputs there are.
    if (const Driver* driver = driverFor(choice)) {
      report.output = chosenOrDefault(*driver, false, choice.outputId);
      report.inputs = devicesOf(*driver, true);
    }
    return report;
  }

 private:
  [[nodiscard]] Driver* driverFor(const DeviceChoice& choice) const {
    for (const std::string_view id : {std::string_view(choice.outputId), kJackHardwareId}) {
      for (const auto& driver : drivers_) {
        if (findDevice(*driver, false, id)) return driver.get();
      }
    }
    return drivers_.empty() ? nullptr : drivers_.front().get();
  }

  /// Gives the reason if the device will not open.
  std::string configure(juce::AudioIODevice& device, const DeviceChoice& choice, bool withInput) {
    const juce::BigInteger firstTwoChannels(0b11);
    const juce::Array<int> bufferSizes = device.getAvailableBufferSizes();
    opened_.bufferFrameChoices = bufferChoicesAmong(bufferSizes);
    const juce::String error = device.open(
        withInput ? firstTwoChannels : juce::BigInteger(), firstTwoChannels, sampleRateFor(device),
        choice.bufferFrames == 0 ? device.getDefaultBufferSize()
                                 : nearestOf(bufferSizes, choice.bufferFrames));
    if (error.isNotEmpty()) return error.toStdString();
    if (withInput && device.getActiveInputChannels().isZero()) return "The input has no channels.";

    // Voice processing ruins an instrument. Without it an iPhone's speaker is quieter, so files keep it.
    device.setAudioPreprocessingEnabled(!withInput);
    return {};
  }

  [[nodiscard]] DeviceReport withCurrentFigures(DeviceReport report) const {
    report.sampleRateHz = device_->getCurrentSampleRate();
    report.bufferFrames = device_->getCurrentBufferSizeSamples();
    // Android says -1 until it has measured, and no device is quicker than its buffer.
    report.latencyFrames = std::max(report.bufferFrames, device_->getOutputLatencyInSamples());
    if (report.input) report.latencyFrames += std::max(0, device_->getInputLatencyInSamples());
    return report;
  }

  void audioDeviceAboutToStart(juce::AudioIODevice* device) override {
    callback_->prepare(device->getCurrentSampleRate());
  }

  void audioDeviceIOCallbackWithContext(const float* const* inputs, int inputCount, float* const* outputs,
                                        int outputCount, int frameCount,
                                        const juce::AudioIODeviceCallbackContext& /*context*/) override {
    callback_->process({inputs, static_cast<std::size_t>(inputCount)},
                       {outputs, static_cast<std::size_t>(outputCount)},
                       static_cast<std::size_t>(frameCount));
  }

  void audioDeviceStopped() override {
    if (kStopMeansLostRoute) callback_->routeLost();
  }

  void audioDeviceError(const juce::String& /*message*/) override { audioDeviceStopped(); }

  std::vector<std::unique_ptr<Driver>> drivers_;
  std::unique_ptr<juce::AudioIODevice> device_;
  Callback* callback_ = nullptr;
  DeviceReport opened_;
};

}  // namespace

std::unique_ptr<AudioDevices> makeJuceAudioDevices() { return std::make_unique<JuceAudioDevices>(); }

}  // namespace gyrefold

#include "player/DeviceMessages.h"

#include <array>

namespace gyrefold {
namespace {

constexpr std::array<std::string_view, 4> kInputChannels{"both", "first", "second", "stereo"};
constexpr std::array<std::string_view, 3> kFeedbackRisks{"likely", "unknown", "none"};
constexpr int kMostBufferFrames = 65536;

std::string decodeId(const Json& id) { return id.is_null() ? "" : readText(id); }

Json encodeDevice(const std::optional<Device>& device) {
  if (!device) return nullptr;
  return {{"id", device->id}, {"name", device->name}};
}

Json encodeDevices(const std::vector<Device>& devices) {
  Json list = Json::array();
  for (const Device& device : devices) list.push_back(encodeDevice(device));
  return list;
}

Json emptyUnlessAChoice(const Json& list) { return list.size() > 1 ? list : Json::array(); }

}  // namespace

DeviceChoice decodeDeviceChoice(const Json& choice) {
  const Json& bufferFrames = choice.at("bufferFrames");
  DeviceChoice decoded;
  decoded.inputId = decodeId(choice.at("inputId"));
  decoded.outputId = decodeId(choice.at("outputId"));
  decoded.bufferFrames = bufferFrames.is_null() ? 0 : readInteger(bufferFrames, 1, kMostBufferFrames);
  return decoded;
}

InputChannels decodeInputChannels(const Json& choice) {
  return static_cast<InputChannels>(readChoice(choice.at("inputChannels"), kInputChannels));
}

Json encodeDeviceReport(const DeviceReport& report, std::size_t effectLatencyFrames, FeedbackRisk risk) {
  const bool hasOpened = report.sampleRateHz > 0.0;
  const double latencyFrames = report.latencyFrames + static_cast<double>(effectLatencyFrames);
  return {{"input", encodeDevice(report.input)},
          {"output", encodeDevice(report.output)},
          {"inputs", emptyUnlessAChoice(encodeDevices(report.inputs))},
          {"outputs", emptyUnlessAChoice(encodeDevices(report.outputs))},
          {"sampleRateHz", report.sampleRateHz},
          {"latencyMs", hasOpened ? 1000.0 * latencyFrames / report.sampleRateHz : 0.0},
          {"bufferFrames", hasOpened ? Json(report.bufferFrames) : Json()},
          {"bufferFrameChoices", emptyUnlessAChoice(report.bufferFrameChoices)},
          {"feedbackRisk", kFeedbackRisks[static_cast<std::size_t>(risk)]}};
}

}  // namespace gyrefold

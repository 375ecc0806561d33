#pragma once

#include "control/Json.h"
#include "player/AudioDevices.h"
#include "player/LiveInput.h"
#include "player/PlayerPlatform.h"

// The protocol's `DeviceChoice` and `DeviceReport`. The readers throw on a damaged choice.
namespace gyrefold {

DeviceChoice decodeDeviceChoice(const Json& choice);
InputChannels decodeInputChannels(const Json& choice);
Json encodeDeviceReport(const DeviceReport& report, std::size_t effectLatencyFrames, FeedbackRisk risk);

}  // namespace gyrefold

#pragma once

#include <memory>

#include "player/AudioDevices.h"

namespace gyrefold {

/// JUCE's devices without its device manager, which locks in the callback and moves to another device
/// unasked.
std::unique_ptr<AudioDevices> makeJuceAudioDevices();

}  // namespace gyrefold

#include "processor/Processor.h"

juce::AudioProcessor* JUCE_CALLTYPE createPluginFilter() { return new gyrefold::Processor(); }

#pragma once

#include <string_view>

namespace gyrefold {

/// The bytes of the FLAC file in assets/loops that a `demo:<name>` URI stands for. Empty for any other URI.
std::string_view demoLoopBytes(std::string_view uri);

}  // namespace gyrefold

#pragma once

#include <optional>
#include <string>
#include <string_view>

#include "parameters/ParameterInfo.h"

// The twin of formatValue.ts and parseValue.ts, for hosts. test/fixtures/valueText.json holds both to one
// rule. Neither function depends on the locale, which is the host's to set.
namespace gyrefold {

/// A number with its unit, or the name of a choice, in plain ASCII.
std::string formatValue(const ParameterInfo& info, float value);

/// Reads UTF-8 as people type it, and clamps it. Nothing when it is unreadable or ambiguous.
std::optional<float> parseValue(const ParameterInfo& info, std::string_view typed);

}  // namespace gyrefold

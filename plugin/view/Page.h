#pragma once

#include <cstdint>
#include <string_view>

namespace gyrefold {

/// The page's background as ARGB, for the moment before it has drawn itself.
inline constexpr std::uint32_t kGroundColour = 0xFF131215;

/// The whole interface as one HTML file. scripts/embedPage.ts writes the definition.
std::string_view pageHtml();

}  // namespace gyrefold

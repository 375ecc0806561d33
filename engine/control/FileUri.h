#pragma once

#include <filesystem>
#include <string>
#include <string_view>

namespace gyrefold {

/// Leaves only digits, lower-case letters and `alsoKept` as they are.
std::string percentEncode(std::string_view text, std::string_view alsoKept);

/// A percent sign that starts no escape stays.
std::string percentDecode(std::string_view text);

std::string uriOfFile(const std::filesystem::path& file);

/// Throws unless given `file://` and an absolute path.
std::filesystem::path fileOfUri(std::string_view uri);

}  // namespace gyrefold

#include "control/FileUri.h"

#include <charconv>
#include <stdexcept>

#include "control/Files.h"

namespace gyrefold {
namespace {

constexpr std::string_view kFileScheme = "file://";
constexpr std::string_view kHexDigits = "0123456789ABCDEF";

}  // namespace

std::string percentEncode(std::string_view text, std::string_view alsoKept) {
  std::string encoded;
  for (const char character : text) {
    const bool isPlain = (character >= '0' && character <= '9') || (character >= 'a' && character <= 'z');
    if (isPlain || alsoKept.find(character) != std::string_view::npos) {
      encoded += character;
    } else {
      const auto byte = static_cast<unsigned char>(character);
      encoded += {'%', kHexDigits[byte / kHexDigits.size()], kHexDigits[byte % kHexDigits.size()]};
    }
  }
  return encoded;
}

std::string percentDecode(std::string_view text) {
  constexpr std::size_t kEscapeSize = 3;
  std::string decoded;
  while (!text.empty()) {
    unsigned char byte = 0;
    const bool isEscape =
        text.front() == '%' && text.size() >= kEscapeSize &&
        std::from_chars(&text[1], text.data() + kEscapeSize, byte, 16).ptr == text.data() + kEscapeSize;
    decoded += isEscape ? static_cast<char>(byte) : text.front();
    text.remove_prefix(isEscape ? kEscapeSize : 1);
  }
  return decoded;
}

std::string uriOfFile(const std::filesystem::path& file) {
  // A Windows path starts with its drive or server, and the URI puts a slash before that.
  const std::string path = (file.has_root_name() ? "/" : "") + utf8Of(file);
  return std::string(kFileScheme) + percentEncode(path, "ABCDEFGHIJKLMNOPQRSTUVWXYZ-._~/:");
}

std::filesystem::path fileOfUri(std::string_view uri) {
  const std::string path = uri.starts_with(kFileScheme) ? percentDecode(uri.substr(kFileScheme.size())) : "";
  if (!path.starts_with('/') || path.find('\0') != std::string::npos) {
    throw std::invalid_argument("This is not the address of a file.");
  }
  std::filesystem::path windowsPath = pathFromUtf8(path.substr(1));
  return windowsPath.has_root_name() ? windowsPath : pathFromUtf8(path);
}

}  // namespace gyrefold

#include "control/KeyValueStore.h"

#include <stdexcept>

#include "control/FileUri.h"
#include "control/Files.h"

namespace gyrefold {
namespace {

constexpr std::string_view kValueExtension = ".json";

// Capitals are escaped too, since macOS and Windows take names that differ only in case for one.
std::string fileNameOfKey(std::string_view key) {
  return percentEncode(key, "-_") + std::string(kValueExtension);
}

}  // namespace

std::optional<std::string> KeyValueStore::get(std::string_view key) const {
  if (key.size() > kMaxKeyBytes) return std::nullopt;
  return readFile(folder_ / fileNameOfKey(key), kMaxValueBytes);
}

std::vector<std::string> KeyValueStore::keys() const {
  std::vector<std::string> keys;
  if (!std::filesystem::exists(folder_)) return keys;
  for (const auto& entry : std::filesystem::directory_iterator(folder_)) {
    const std::string name = utf8Of(entry.path().filename());
    std::string key = percentDecode(name.substr(0, name.rfind(kValueExtension)));
    // Passes over unfinished writes, and whatever else the user or the system keeps here.
    if (fileNameOfKey(key) == name) keys.push_back(std::move(key));
  }
  return keys;
}

void KeyValueStore::set(const std::map<std::string, std::string>& entries) const {
  std::vector<FileContent> files;
  for (const auto& [key, value] : entries) {
    if (key.size() > kMaxKeyBytes) throw std::length_error("The key is too long.");
    if (value.size() > kMaxValueBytes) throw std::length_error("The value is too large.");
    files.push_back({fileNameOfKey(key), value});
  }
  std::filesystem::create_directories(folder_);
  replaceFiles(folder_, files);
}

void KeyValueStore::remove(std::string_view key) const {
  if (key.size() <= kMaxKeyBytes) std::filesystem::remove(folder_ / fileNameOfKey(key));
}

}  // namespace gyrefold

#pragma once

#include <cstddef>
#include <filesystem>
#include <optional>
#include <span>
#include <string>
#include <string_view>

// Each of these throws a `std::exception` that names the cause when the system refuses.
namespace gyrefold {

/// Where the desktop app and every plugin instance keep presets and settings. iOS uses its App Group instead.
std::filesystem::path userDataFolder();

std::filesystem::path pathFromUtf8(std::string_view text);
std::string utf8Of(const std::filesystem::path& path);

/// A file name that no other thread or process will choose.
std::string uniqueFileName(std::string_view extension);

/// Nothing when there is no such file. Throws `std::length_error`, without reading, past `maxBytes`.
std::optional<std::string> readFile(const std::filesystem::path& file, std::size_t maxBytes);

struct FileContent {
  std::filesystem::path name;
  std::string_view bytes;
};

/// Returns once all are on disk. A reader, or a crash, finds each file whole: the old one or the new.
void replaceFiles(const std::filesystem::path& folder, std::span<const FileContent> files);

/// Also from one disk to another. A failure leaves both files as they were.
void moveFile(const std::filesystem::path& source, const std::filesystem::path& destination);

/// A new name in a folder. Whatever still has that name at the end is removed.
class TemporaryFile {
 public:
  explicit TemporaryFile(const std::filesystem::path& folder, std::string_view extension = ".tmp");
  ~TemporaryFile();
  TemporaryFile(const TemporaryFile&) = delete;
  TemporaryFile& operator=(const TemporaryFile&) = delete;

  [[nodiscard]] const std::filesystem::path& path() const noexcept { return path_; }

 private:
  std::filesystem::path path_;
};

}  // namespace gyrefold

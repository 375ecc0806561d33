#include "control/Files.h"

#include <fcntl.h>

#include <cerrno>
#include <cstdlib>
#include <fstream>
#include <list>
#include <random>
#include <stdexcept>
#include <system_error>

#ifdef _WIN32
#include <io.h>
#else
#include <unistd.h>
#endif

namespace gyrefold {
namespace {

namespace fs = std::filesystem;

[[noreturn]] void throwLastError(const std::string& action, const fs::path& file) {
  throw fs::filesystem_error(action, file, {errno, std::generic_category()});
}

/// Waits until a file's bytes, or a folder's names, are on the disk.
void flushToDisk(const fs::path& path) {
#ifdef _WIN32
  if (fs::is_directory(path)) return;  // Windows journals names by itself, and cannot open a folder so.
  const int descriptor = _wopen(path.c_str(), _O_WRONLY);
  const bool flushed = descriptor >= 0 && _commit(descriptor) == 0;
  if (descriptor >= 0) _close(descriptor);
#else
  const int descriptor = open(path.c_str(), O_RDONLY | O_CLOEXEC);
  const bool flushed = descriptor >= 0 && (fsync(descriptor) == 0 || errno == EINVAL);
  if (descriptor >= 0) close(descriptor);
#endif
  if (!flushed) throwLastError("cannot save", path);
}

fs::path folderFromEnvironment(const fs::path& variable) {
#ifdef _WIN32
  const auto* folder = _wgetenv(variable.c_str());
#else
  const auto* folder = std::getenv(variable.c_str());
#endif
  return folder == nullptr ? fs::path() : fs::path(folder);
}

}  // namespace

fs::path userDataFolder() {
#if defined(_WIN32)
  const fs::path base = folderFromEnvironment("APPDATA");
#elif defined(__APPLE__)
  const fs::path base = folderFromEnvironment("HOME") / "Library/Application Support";
#else
  const fs::path chosen = folderFromEnvironment("XDG_DATA_HOME");
  const fs::path base = chosen.is_absolute() ? chosen : folderFromEnvironment("HOME") / ".local/share";
#endif
  return base / "Gyrefold";
}

fs::path pathFromUtf8(std::string_view text) { return std::u8string(text.begin(), text.end()); }

std::string utf8Of(const fs::path& path) {
  const std::u8string text = path.generic_u8string();
  return {text.begin(), text.end()};
}

std::string uniqueFileName(std::string_view extension) {
  std::random_device random;
  return "gyrefold-" + std::to_string(random()) + "-" + std::to_string(random()) + std::string(extension);
}

std::optional<std::string> readFile(const fs::path& file, std::size_t maxBytes) {
  if (!fs::is_regular_file(file)) return std::nullopt;
  // The size is the open file's, since another process may replace the file at any time.
  std::ifstream stream(file, std::ios::binary | std::ios::ate);
  if (!stream && errno == ENOENT) return std::nullopt;
  if (!stream) throwLastError("cannot open", file);
  const std::streamsize size = stream.tellg();
  if (static_cast<std::uintmax_t>(size) > maxBytes) throw std::length_error("The file is too large.");

  std::string bytes(static_cast<std::size_t>(size), '\0');
  if (!stream.seekg(0).read(bytes.data(), size)) throwLastError("cannot read", file);
  return bytes;
}

void replaceFiles(const fs::path& folder, std::span<const FileContent> files) {
  // Nothing is replaced until all are written, so a full disk changes none.
  std::list<TemporaryFile> drafts;
  for (const FileContent& file : files) {
    std::ofstream stream(drafts.emplace_back(folder).path(), std::ios::binary);
    stream << file.bytes;
    stream.close();
    if (!stream) throwLastError("cannot write", folder / file.name);
  }
  for (const TemporaryFile& draft : drafts) flushToDisk(draft.path());

  auto draft = drafts.begin();
  for (const FileContent& file : files) fs::rename((draft++)->path(), folder / file.name);
  flushToDisk(folder);
}

void moveFile(const fs::path& source, const fs::path& destination) {
  flushToDisk(source);
  std::error_code isOnAnotherDisk;
  fs::rename(source, destination, isOnAnotherDisk);
  if (!isOnAnotherDisk) return;

  const TemporaryFile copy(destination.parent_path());
  fs::copy_file(source, copy.path());
  flushToDisk(copy.path());
  fs::rename(copy.path(), destination);
  fs::remove(source);
}

TemporaryFile::TemporaryFile(const fs::path& folder, std::string_view extension)
    : path_(folder / uniqueFileName(extension)) {}

TemporaryFile::~TemporaryFile() {
  std::error_code ignored;
  fs::remove(path_, ignored);
}

}  // namespace gyrefold

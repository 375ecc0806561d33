#pragma once

#include <filesystem>
#include <functional>
#include <optional>
#include <string>

namespace gyrefold {

/// The system's open and save dialogs, which whoever owns the window supplies.
class FileDialogs {
 public:
  /// Called on the dispatcher's thread, with nothing when the user cancels.
  using Chosen = std::function<void(const std::optional<std::filesystem::path>&)>;

  virtual ~FileDialogs() = default;

  /// `pattern` is "*.json" or "*".
  virtual void chooseToOpen(const std::string& pattern, Chosen chosen) = 0;

  /// Suggests `fileName`, which is UTF-8 and names no folder, and asks before replacing a file.
  virtual void chooseToSave(const std::string& fileName, Chosen chosen) = 0;
};

}  // namespace gyrefold

#pragma once

#include <filesystem>

#include "control/FileDialogs.h"
#include "control/Requests.h"

// The native half of the services that a web view cannot supply itself.
namespace gyrefold {

std::size_t readMaxBytes(const Json& params);

/// Returns the file's text, or null if it exceeds `maxBytes`. Throws if the file does not exist.
Json readTextFile(const std::filesystem::path& file, std::size_t maxBytes);

/// Returns `params.fileName` with path separators and other reserved characters replaced.
std::string readFileName(const Json& params);

/// `storage.getMany {store, keys}`, `storage.setMany {store, entries}`, `storage.removeMany {store, keys}`
/// and `storage.getAllKeys {store}`, where the store is "presets" or "settings".
void serveStorage(Requests& requests, const std::filesystem::path& dataFolder);

/// `userFiles.openText {maxBytes}` and `userFiles.saveText {fileName, text}`.
void serveUserFiles(Requests& requests, FileDialogs& dialogs);

/// `audioFiles.pick {}` and `audioFiles.saveExport {fileName, uri}`, which moves a file of `exportFolder`.
void serveAudioFiles(Requests& requests, FileDialogs& dialogs, const std::filesystem::path& exportFolder);

}  // namespace gyrefold

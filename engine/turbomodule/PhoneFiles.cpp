#include "turbomodule/PhoneFiles.h"

#include <array>
#include <functional>
#include <stdexcept>

#include "control/FileUri.h"
#include "control/Files.h"
#include "control/PageServices.h"

namespace gyrefold {
namespace {

namespace fs = std::filesystem;

/// The picker and the exporter put each file in a direct subdirectory of `documents` or `caches`.
fs::path resolveOwnedFile(const PhoneDirectories& directories, const Json& params) {
  const std::string& uri = readText(params.at("uri"));
  fs::path file = fs::weakly_canonical(resolvePhoneUri(directories, uri));
  const fs::path root = file.parent_path().parent_path();
  if (root != fs::canonical(directories.documents) && root != fs::canonical(directories.caches)) {
    throw std::invalid_argument("The uri " + uri + " is outside the app's documents and caches directories.");
  }
  return file;
}

fs::path createStagingPath(const PhoneDirectories& directories, const Json& params) {
  const fs::path directory = directories.caches / uniqueFileName("");
  fs::create_directories(directory);
  return directory / pathFromUtf8(readFileName(params));
}

Json readOwnedText(const PhoneDirectories& directories, const Json& params) {
  return readTextFile(resolveOwnedFile(directories, params), readMaxBytes(params));
}

Json stageText(const PhoneDirectories& directories, const Json& params) {
  const fs::path file = createStagingPath(directories, params);
  replaceFiles(file.parent_path(), std::array{FileContent{file.filename(), readText(params.at("text"))}});
  return uriOfFile(file);
}

Json stageExport(const PhoneDirectories& directories, const Json& params) {
  const fs::path exported = resolveOwnedFile(directories, params);
  const fs::path file = createStagingPath(directories, params);
  fs::rename(exported, file);
  return uriOfFile(file);
}

Json removeOwnedFile(const PhoneDirectories& directories, const Json& params) {
  const fs::path file = resolveOwnedFile(directories, params);
  fs::remove(file);
  // Fails harmlessly if the export directory already holds the next export.
  std::error_code notEmpty;
  fs::remove(file.parent_path(), notEmpty);
  return nullptr;
}

}  // namespace

fs::path resolvePhoneUri(const PhoneDirectories& directories, std::string_view uri) {
  constexpr std::string_view kDocumentsScheme = "documents:";
  if (!uri.starts_with(kDocumentsScheme)) return fileOfUri(uri);
  return directories.documents / pathFromUtf8(uri.substr(kDocumentsScheme.size()));
}

void servePhoneFiles(Requests& requests, const PhoneDirectories& directories) {
  requests.add("phoneFiles.readText", std::bind_front(readOwnedText, directories));
  requests.add("phoneFiles.stageText", std::bind_front(stageText, directories));
  requests.add("phoneFiles.stageExport", std::bind_front(stageExport, directories));
  requests.add("phoneFiles.remove", std::bind_front(removeOwnedFile, directories));
}

}  // namespace gyrefold

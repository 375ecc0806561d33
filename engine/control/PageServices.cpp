#include "control/PageServices.h"

#include <algorithm>
#include <array>
#include <stdexcept>

#include "control/FileUri.h"
#include "control/Files.h"
#include "control/KeyValueStore.h"

namespace gyrefold {
namespace {

using Path = std::filesystem::path;

constexpr std::array<std::string_view, 2> kStores{"presets", "settings"};

KeyValueStore storeOf(const Path& dataFolder, const Json& params) {
  return KeyValueStore(dataFolder / kStores[readChoice(params.at("store"), kStores)]);
}

/// A file that cannot be read comes back empty: one damaged record, which hides none of the others.
Json storedValue(const KeyValueStore& store, const std::string& key) {
  try {
    const std::optional<std::string> value = store.get(key);
    return value ? Json(*value) : Json();
  } catch (const std::exception&) {
    return "";
  }
}

/// Replies with what `use` makes of the chosen file, or with `ifCancelled`.
FileDialogs::Chosen replyWith(const Requests::Reply& reply, const Json& ifCancelled,
                              const std::function<Json(const Path&)>& use) {
  return [=](const std::optional<Path>& file) { reply([&] { return file ? use(*file) : ifCancelled; }); };
}

}  // namespace

std::size_t readMaxBytes(const Json& params) {
  return static_cast<std::size_t>(readInteger(params.at("maxBytes"), 0, kMaxJsonBytes));
}

Json readTextFile(const Path& file, std::size_t maxBytes) {
  try {
    if (const auto text = readFile(file, maxBytes)) return *text;
  } catch (const std::length_error&) {
    return nullptr;
  }
  throw std::runtime_error("The file is gone.");
}

std::string readFileName(const Json& params) {
  constexpr std::string_view kReserved = "/\\:*?\"<>|";
  const auto isReserved = [kReserved](char character) {
    return static_cast<unsigned char>(character) < ' ' || kReserved.find(character) != std::string_view::npos;
  };
  std::string name = readText(params.at("fileName"));
  std::replace_if(name.begin(), name.end(), isReserved, '_');
  return name;
}

void serveStorage(Requests& requests, const Path& dataFolder) {
  requests.add("storage.getMany", [dataFolder](const Json& params) {
    const KeyValueStore store = storeOf(dataFolder, params);
    Json values = Json::object();
    for (const Json& key : readArray(params.at("keys"))) {
      values[readText(key)] = storedValue(store, readText(key));
    }
    return values;
  });
  requests.add("storage.setMany", [dataFolder](const Json& params) {
    storeOf(dataFolder, params).set(params.at("entries").get<std::map<std::string, std::string>>());
    return Json();
  });
  requests.add("storage.removeMany", [dataFolder](const Json& params) {
    const KeyValueStore store = storeOf(dataFolder, params);
    for (const Json& key : readArray(params.at("keys"))) store.remove(readText(key));
    return Json();
  });
  requests.add("storage.getAllKeys",
               [dataFolder](const Json& params) { return Json(storeOf(dataFolder, params).keys()); });
}

void serveUserFiles(Requests& requests, FileDialogs& dialogs) {
  requests.addDeferred("userFiles.openText", [&dialogs](const Json& params, const Requests::Reply& reply) {
    const auto read = [maxBytes = readMaxBytes(params)](const Path& file) {
      return Json{{"name", utf8Of(file.filename())}, {"text", readTextFile(file, maxBytes)}};
    };
    dialogs.chooseToOpen("*.json", replyWith(reply, nullptr, read));
  });
  requests.addDeferred("userFiles.saveText", [&dialogs](const Json& params, const Requests::Reply& reply) {
    const auto write = [text = readText(params.at("text"))](const Path& file) {
      replaceFiles(file.parent_path(), std::array{FileContent{file.filename(), text}});
      return true;
    };
    dialogs.chooseToSave(readFileName(params), replyWith(reply, false, write));
  });
}

void serveAudioFiles(Requests& requests, FileDialogs& dialogs, const Path& exportFolder) {
  requests.addDeferred("audioFiles.pick", [&dialogs](const Json& /*params*/, const Requests::Reply& reply) {
    const auto describe = [](const Path& file) {
      return Json{{"uri", uriOfFile(file)}, {"name", utf8Of(file.filename())}};
    };
    // The player goes by content, so a file with a wrong or missing extension must be on offer too.
    dialogs.chooseToOpen("*", replyWith(reply, nullptr, describe));
  });
  requests.addDeferred(
      "audioFiles.saveExport", [&dialogs, exportFolder](const Json& params, const Requests::Reply& reply) {
        // Only the name counts, so a page cannot have any other file moved or removed.
        const Path exported = exportFolder / fileOfUri(readText(params.at("uri"))).filename();
        if (!std::filesystem::is_regular_file(exported))
          throw std::invalid_argument("There is no such export.");
        dialogs.chooseToSave(readFileName(params), [reply, exported](const std::optional<Path>& file) {
          reply([&] {
            if (file) moveFile(exported, *file);
            std::filesystem::remove(exported);
            return file.has_value();
          });
        });
      });
}

}  // namespace gyrefold

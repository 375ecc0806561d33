#pragma once

#include <string_view>

#include "control/Requests.h"
#include "turbomodule/PhonePlatform.h"

namespace gyrefold {

/// Accepts `file://` URIs and `documents:<path>`, which is relative to `directories.documents`. Settings
/// store the relative form, because iOS moves an app's container on each update.
std::filesystem::path resolvePhoneUri(const PhoneDirectories& directories, std::string_view uri);

/// The document picker only copies files into and out of the app's directories. These requests do the rest:
/// - `phoneFiles.readText {uri, maxBytes}` returns the text, or null if the file exceeds `maxBytes`.
/// - `phoneFiles.stageText {fileName, text}` and `phoneFiles.stageExport {fileName, uri}` return the URI of
///   a temporary file named `fileName`, for the save dialog.
/// - `phoneFiles.remove {uri}` deletes one of the app's copies.
void servePhoneFiles(Requests& requests, const PhoneDirectories& directories);

}  // namespace gyrefold

#pragma once

#include <string>

// GTK's file dialogs. The page goes on running behind them.
namespace gyrefold {

/// The path is empty when the user cancels.
using FileChosen = void (*)(const char* path);

void showOpenDialog(const std::string& pattern, FileChosen chosen);
void showSaveDialog(const std::string& fileName, FileChosen chosen);

}  // namespace gyrefold

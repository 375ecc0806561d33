#include "view/linux/program/FileChooser.h"

#include <gtk/gtk.h>

namespace gyrefold {
namespace {

const char* inGtksLanguage(const char* label) { return g_dgettext("gtk30", label); }

void closeDialog(GtkWidget* dialog, int response, FileChosen chosen) {
  g_autofree char* path = gtk_file_chooser_get_filename(GTK_FILE_CHOOSER(dialog));
  chosen(response == GTK_RESPONSE_ACCEPT && path != nullptr ? path : "");
  gtk_widget_destroy(dialog);
}

GtkFileChooser* showDialog(GtkFileChooserAction action, const char* acceptLabel, FileChosen chosen) {
  GtkWidget* dialog =
      gtk_file_chooser_dialog_new("Gyrefold", nullptr, action, inGtksLanguage("_Cancel"), GTK_RESPONSE_CANCEL,
                                  inGtksLanguage(acceptLabel), GTK_RESPONSE_ACCEPT, nullptr);
  gtk_dialog_set_default_response(GTK_DIALOG(dialog), GTK_RESPONSE_ACCEPT);
  gtk_window_set_modal(GTK_WINDOW(dialog), TRUE);
  // Hosts keep a plugin's window on top, where it would cover the dialog.
  gtk_window_set_keep_above(GTK_WINDOW(dialog), TRUE);
  gtk_window_set_position(GTK_WINDOW(dialog), GTK_WIN_POS_MOUSE);
  gtk_file_chooser_set_current_folder(GTK_FILE_CHOOSER(dialog), g_get_home_dir());
  g_signal_connect(dialog, "response", G_CALLBACK(closeDialog), reinterpret_cast<gpointer>(chosen));
  gtk_window_present(GTK_WINDOW(dialog));
  return GTK_FILE_CHOOSER(dialog);
}

}  // namespace

void showOpenDialog(const std::string& pattern, FileChosen chosen) {
  GtkFileChooser* chooser = showDialog(GTK_FILE_CHOOSER_ACTION_OPEN, "_Open", chosen);
  if (pattern == "*") return;
  // The second filter is for a file that has lost its extension, or has it in capitals.
  for (const char* listed : {pattern.c_str(), "*"}) {
    GtkFileFilter* filter = gtk_file_filter_new();
    gtk_file_filter_set_name(filter, listed);
    gtk_file_filter_add_pattern(filter, listed);
    gtk_file_chooser_add_filter(chooser, filter);
  }
}

void showSaveDialog(const std::string& fileName, FileChosen chosen) {
  GtkFileChooser* chooser = showDialog(GTK_FILE_CHOOSER_ACTION_SAVE, "_Save", chosen);
  gtk_file_chooser_set_do_overwrite_confirmation(chooser, TRUE);
  gtk_file_chooser_set_current_name(chooser, fileName.c_str());
}

}  // namespace gyrefold

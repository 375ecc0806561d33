export interface PickedTextFile {
  name: string;
  /** Null when the file is over the limit, and so was never read. */
  text: string | null;
}

/** The system's open and save dialogs. Each rejects on a failure, but not when the user cancels. */
export interface UserFiles {
  /** Reads a JSON file as UTF-8. Null when the user cancels. */
  openText: (maxBytes: number) => Promise<PickedTextFile | null>;
  /** False when the user cancels. */
  saveText: (fileName: string, text: string) => Promise<boolean>;
}

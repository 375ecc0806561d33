export interface AudioFile {
  uri: string;
  name: string;
}

export interface AudioFiles {
  /** Lets the user choose a file, under a URI that still opens after a restart. Null when they cancel. */
  pick: () => Promise<AudioFile | null>;
  /** Frees the app's own copy, if it made one. The user's file is never touched. */
  discard: (uri: string) => Promise<void>;
  /** Hands a finished export to the user and frees it. False when they cancel. */
  saveExport: (fileName: string, uri: string) => Promise<boolean>;
}

export interface Microphone {
  /** Asks the user only if the system has no answer yet. */
  request: () => Promise<'granted' | 'denied'>;
  /** Null where the app cannot open the system's settings. */
  openSettings: (() => Promise<void>) | null;
}

/** What a shell adds when it makes its own sound, with no host around it. */
export interface StandaloneServices {
  audioFiles: AudioFiles;
  microphone: Microphone;
  midiNeedsPermission: boolean;
}

/** Sound that is flowing now. */
export interface Feed {
  node: AudioNode;
  close: () => void;
}

/** Something that can sound. It holds a device, or costs time, only while a feed is open. */
export interface Source {
  /** Null when it cannot sound. The source has then said why. */
  open: () => Promise<Feed | null>;
}

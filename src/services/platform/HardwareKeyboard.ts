export interface KeyPress {
  /** As in `KeyboardEvent.key`: "ArrowLeft", "PageDown", " ", "z". */
  key: string;
  /** Control, or Command on Apple systems. */
  withCommand: boolean;
  withShift: boolean;
}

/** Keyboards and page-turner pedals. Typing into a text field and auto-repeat are not reported. */
export interface HardwareKeyboard {
  /**
   * The listener says whether it used the press. A phone would learn that too late, so it keeps
   * `reservedKeys` from the system instead. Returns the function that removes the listener.
   */
  onKeyPress: (listener: (press: KeyPress) => boolean, reservedKeys?: readonly string[]) => () => void;
}

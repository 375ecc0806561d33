export interface KeyPress {
  /** As in `KeyboardEvent.key`: "ArrowLeft", "PageDown", " ", "z". */
  key: string;
  /** Control, or Command on Apple systems. */
  withCommand: boolean;
  withShift: boolean;
}

/** Keyboards and page-turner pedals. Typing into a text field and auto-repeat are not reported. */
export interface HardwareKeyboard {
  /** The listener says whether it used the press. Returns the function that removes it. */
  onKeyPress: (listener: (press: KeyPress) => boolean) => () => void;
}

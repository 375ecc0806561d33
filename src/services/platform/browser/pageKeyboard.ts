import type { HardwareKeyboard } from '../HardwareKeyboard';

export const pageKeyboard: HardwareKeyboard = {
  onKeyPress(listener) {
    let isHeldKeyUsed = false;

    function report(event: KeyboardEvent): void {
      if (event.altKey || event.target instanceof HTMLInputElement) return;
      const press = {
        key: event.key,
        withCommand: event.ctrlKey || event.metaKey,
        withShift: event.shiftKey,
      };
      if (!event.repeat) isHeldKeyUsed = listener(press);
      if (!isHeldKeyUsed) return;
      event.preventDefault();
      event.stopPropagation();
    }

    // A pedal must do the same whichever control was tapped last, so it comes before the focused one.
    document.addEventListener('keydown', report, { capture: true });
    return () => document.removeEventListener('keydown', report, { capture: true });
  },
};

import type { HardwareKeyboard } from '../HardwareKeyboard';

export const pageKeyboard: HardwareKeyboard = {
  onKeyPress(listener) {
    function report(event: KeyboardEvent): void {
      if (event.repeat || event.defaultPrevented || event.altKey) return;
      if (event.target instanceof HTMLInputElement) return;
      const press = {
        key: event.key,
        withCommand: event.ctrlKey || event.metaKey,
        withShift: event.shiftKey,
      };
      if (listener(press)) event.preventDefault();
    }
    document.addEventListener('keydown', report);
    return () => document.removeEventListener('keydown', report);
  },
};

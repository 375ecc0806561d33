import { useEffect, type RefObject } from 'react';
import { Platform, type View } from 'react-native';

/** A mouse's notch is two steps, and a trackpad gets there gradually. */
const PIXELS_PER_STEP = 50;

/** React's own wheel listener is passive, and could not keep the page from scrolling as well. */
export function useWheel(view: RefObject<View | null>, onSteps: (steps: number, isFine: boolean) => void) {
  useEffect(() => {
    const element = view.current;
    if (Platform.OS !== 'web' || !(element instanceof HTMLElement)) return undefined;
    let pixels = 0;

    function turn(event: WheelEvent): void {
      // The page is scrolling already, and has only carried this control under the pointer.
      if (!event.cancelable || event.ctrlKey) return;
      event.preventDefault();
      // Some systems turn the wheel sideways while Shift is held.
      pixels -= event.deltaY || event.deltaX;
      const steps = Math.trunc(pixels / PIXELS_PER_STEP);
      if (steps === 0) return;
      pixels = 0;
      onSteps(event.shiftKey ? Math.sign(steps) : steps, event.shiftKey);
    }

    const target: HTMLElement = element;
    target.addEventListener('wheel', turn, { passive: false });
    return () => target.removeEventListener('wheel', turn);
  }, [view, onSteps]);
}

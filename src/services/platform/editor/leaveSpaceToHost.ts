import type { ViewBridge } from '../../engine/editor/ViewBridge';

/** In a host, Space starts and stops playback. No control of ours gets it, unless the user is typing. */
export function leaveSpaceToHost(view: ViewBridge): void {
  function divert(event: KeyboardEvent): void {
    if (event.key !== ' ' || event.target instanceof HTMLInputElement) return;
    event.stopPropagation();
    view.passSpaceToHost(event);
  }
  window.addEventListener('keydown', divert, { capture: true });
}

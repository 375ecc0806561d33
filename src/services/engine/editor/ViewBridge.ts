/** What each web view of plugin/view gives the page before it starts. */
export interface ViewBridge {
  send: (json: string) => void;
  /** Takes the page's one listener. */
  listen: (listener: (json: string) => void) => void;
  passSpaceToHost: (keyDown: KeyboardEvent) => void;
}

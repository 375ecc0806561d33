// A browser may read the address only once the user has answered its own save dialog.
const DOWNLOAD_GRACE_MS = 60_000;

/** Null when the user cancels. Browsers open the dialog only during a tap or a key press. */
export function chooseFile(accept = ''): Promise<File | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept, hidden: true });
  // Safari sends no events to an input that is outside the page.
  document.body.append(input);
  return new Promise<File | null>((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0] ?? null);
    input.click();
  }).finally(() => input.remove());
}

/** Saves what an object URL holds, and then frees it. */
export function download(fileName: string, objectUrl: string): void {
  Object.assign(document.createElement('a'), { download: fileName, href: objectUrl }).click();
  setTimeout(() => URL.revokeObjectURL(objectUrl), DOWNLOAD_GRACE_MS);
}

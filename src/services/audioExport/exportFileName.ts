/** In code points. With the ending, this stays within the 255 bytes that file systems allow. */
const MAX_STEM_LENGTH = 56;

/** The name to offer for a source's export. It holds nothing that a file system would take as a path. */
export function exportFileName(sourceName: string): string {
  const stem = sourceName
    .replace(/\.[a-z][a-z\d]{1,3}$/i, '')
    .replace(/[\p{Cc}\s\\/:*?"<>|]+/gu, ' ')
    .replace(/^[ .]+/, '');
  return `${Array.from(stem).slice(0, MAX_STEM_LENGTH).join('').trim()} (Gyrefold).wav`.trim();
}

/** File systems allow 255 bytes. A code point takes up to four, and the rest is for a prefix and a suffix. */
const MAX_CODE_POINTS = 56;

/** Makes a user's text safe inside a file name: no separator, reserved or invisible character, or leading dot. */
export function sanitiseFileStem(text: string): string {
  const stem = text.replace(/[\p{Cc}\p{Cf}\s\\/:*?"<>|]+/gu, ' ').replace(/^[ .]+/, '');
  return Array.from(stem).slice(0, MAX_CODE_POINTS).join('').trim();
}

import deburr from 'lodash-es/deburr';

/** Text without the differences that a search should ignore: case, accents and typographic marks. */
export function foldForSearch(text: string): string {
  return deburr(text.normalize('NFKD').toLowerCase())
    .replace(/[‘’]/g, "'")
    .replace(/[‐‑–−]/g, '-');
}

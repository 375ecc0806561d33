import deburr from 'lodash-es/deburr';
import uniq from 'lodash-es/uniq';

/** Text without the differences that a search should ignore: case, accents and typographic marks. */
export function foldForSearch(text: string): string {
  return deburr(text.normalize('NFKD').toLowerCase())
    .replace(/[‘’]/g, "'")
    .replace(/[‐‑–−]/g, '-');
}

/** The distinct folded words of a query. They are compared as plain text, never as a pattern. */
export const splitSearchTerms = (query: string) => uniq(foldForSearch(query).split(/\s+/).filter(Boolean));

import memoize from 'lodash-es/memoize';
import { foldForSearch } from '../language/foldForSearch';

export interface TextRun {
  text: string;
  isMatch: boolean;
}

const foldCharacter = memoize(foldForSearch);

/** Splits text into the runs that match a term and those between. */
export function markMatches(text: string, terms: readonly string[]): TextRun[] {
  // Folding changes lengths ("ß" becomes "ss"), so each character is folded and counted by itself.
  const characters = Array.from(text);
  const folded = characters.map((character) => foldCharacter(character)).join('');
  const covered = new Uint8Array(folded.length);
  for (const term of terms) {
    for (let start = folded.indexOf(term); start >= 0; start = folded.indexOf(term, start + 1)) {
      covered.fill(1, start, start + term.length);
    }
  }

  const runs: TextRun[] = [];
  let offset = 0;
  for (const character of characters) {
    const end = offset + foldCharacter(character).length;
    const isMatch = covered[offset] === 1 || covered[end - 1] === 1;
    const lastRun = runs.at(-1);
    if (lastRun?.isMatch === isMatch) lastRun.text += character;
    else runs.push({ text: character, isMatch });
    offset = end;
  }
  return runs;
}

import { collectGraphemes, countGraphemes } from 'unicode-segmenter/grapheme';

/** Characters as a reader counts them: an emoji, or a letter with its marks, is one. */
const MAX_CHARACTERS = 40;
/** Room for 40 of the longest emoji, but not for endless marks stacked on one letter. */
const MAX_CODE_UNITS = MAX_CHARACTERS * 16;

const SPACES = /[\s\p{Cc}]+/gu;
const LONE_SURROGATES = /\p{Cs}/gu;
const INVISIBLE = /^[ \p{Cf}]*$/u;

/** One trimmed line of well-formed text. */
export function tidyName(typed: string): string {
  return typed.replace(LONE_SURROGATES, '\uFFFD').replace(SPACES, ' ').trim().normalize('NFC');
}

export function findNameProblem(name: string): 'empty' | 'tooLong' | null {
  if (name.length > MAX_CODE_UNITS || countGraphemes(name) > MAX_CHARACTERS) return 'tooLong';
  return INVISIBLE.test(name) ? 'empty' : null;
}

function leaveRoom(name: string, suffixLength: number): string {
  const characters = collectGraphemes(name).slice(0, MAX_CHARACTERS - suffixLength);
  return tidyName(characters.join('').slice(0, MAX_CODE_UNITS - suffixLength));
}

/** Returns a function that hands each name out once, whatever its case: "Organ", "Organ 2", "Organ 3". */
export function createNamer(namesInUse: readonly string[]): (wanted: string) => string {
  const taken = new Set(namesInUse.map((name) => name.toLowerCase()));
  // Each stem's count goes on where it stopped, or a file of equal names would take quadratic time.
  const nextNumbers = new Map<string, number>();

  function claim(name: string): boolean {
    const isFree = !taken.has(name.toLowerCase());
    taken.add(name.toLowerCase());
    return isFree;
  }

  return (wanted) => {
    if (claim(wanted)) return wanted;
    for (let digits = 1; ; digits += 1) {
      const stem = leaveRoom(wanted, digits + 1);
      const series = `${digits} ${stem}`;
      const first = nextNumbers.get(series) ?? Math.max(2, 10 ** (digits - 1));
      for (let number = first; number < 10 ** digits; number += 1) {
        nextNumbers.set(series, number + 1);
        if (claim(`${stem} ${number}`)) return `${stem} ${number}`;
      }
    }
  };
}

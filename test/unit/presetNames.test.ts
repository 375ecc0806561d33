import fc from 'fast-check';
import { createNamer, findNameProblem, tidyName } from '../../src/services/presets/presetNames';

fc.configureGlobal({ seed: 32 });

test.each([
  ['  Wide Organ\u00a0', 'Wide Organ'],
  ['Two\r\nlines\tand\0more', 'Two lines and more'],
  ['Cafe\u0301', 'Café'],
  ['half \ud83c', 'half \ufffd'],
  ['<b>$t(x) {{y}}', '<b>$t(x) {{y}}'],
])('%j is tidied to %j', (typed, name) => expect(tidyName(typed)).toBe(name));

test.each(['', '   ', '\u200b \u2060', '\u3000'])('%j is no name', (typed) => {
  expect(findNameProblem(tidyName(typed))).toBe('empty');
});

test.each(['a', '夜', '𠮷', 'कि', 'กี่', '🇪🇸', '👨‍👩‍👧‍👦'])('a name holds 40 of %s, and not 41', (character) => {
  expect(findNameProblem(tidyName(character.repeat(40)))).toBeNull();
  expect(findNameProblem(tidyName(character.repeat(41)))).toBe('tooLong');
  expect(createNamer([character.repeat(40)])(character.repeat(40))).toBe(`${character.repeat(38)} 2`);
});

test('endless marks on one letter are too long', () => {
  expect(findNameProblem(`a${'\u0301'.repeat(1000)}`)).toBe('tooLong');
});

test('a taken name gets the lowest free number, whatever its case', () => {
  const freeName = createNamer(['Organ', 'Organ 3']);
  expect(['Organ', 'ORGAN', 'Piano'].map(freeName)).toEqual(['Organ 2', 'ORGAN 4', 'Piano']);
});

test('a longer number takes more of the name', () => {
  const names = Array(100).fill('x'.repeat(40)).map(createNamer([]));
  expect([names[8], names[9], names[99]]).toEqual([
    `${'x'.repeat(38)} 9`,
    `${'x'.repeat(37)} 10`,
    `${'x'.repeat(36)} 100`,
  ]);
});

test('names that are handed out are valid, tidy and distinct', () => {
  const anyName = fc
    .oneof(
      ...['grapheme', 'binary', fc.constantFrom('a', 'A', ' ', '2')].map((unit) =>
        fc.string({ unit, maxLength: 42, size: 'max' }),
      ),
    )
    .map(tidyName)
    .filter((name) => findNameProblem(name) === null);
  fc.assert(
    fc.property(fc.array(anyName, { maxLength: 4 }), fc.integer({ min: 1, max: 12 }), (wanted, times) => {
      const names = Array(times).fill(wanted).flat().map(createNamer([]));
      expect(names.filter((name) => findNameProblem(name) || tidyName(name) !== name)).toEqual([]);
      expect(new Set(names.map((name) => name.toLowerCase())).size).toBe(names.length);
    }),
  );
});

import fc from 'fast-check';
import { foldForSearch, splitSearchTerms } from '../../src/services/language/foldForSearch';
import { LANGUAGES } from '../../src/services/language/languages';
import { markMatches } from '../../src/services/manual/markMatches';
import { readManual } from '../../src/services/manual/readManual';
import { renderChapter } from '../../src/services/manual/renderChapter';
import { excerptOf, searchManual } from '../../src/services/manual/searchManual';

const english = readManual('en');
const matchesIn = (runs) => runs.filter((run) => run.isMatch).map((run) => run.text);
const withoutMarks = (html) => html.replace(/<\/?mark( id="match")?>/g, '');

test('the manual has its seven chapters', () => {
  expect(Object.values(english).map(({ title }) => title)).toEqual([
    'Overview',
    'Bands and Rotors',
    'Speed and Velocity',
    'Amp',
    'Room',
    'Crossovers',
    'Plugin Use',
  ]);
});

test.each(LANGUAGES)('the %s manual has every section, paragraph and step', (language) => {
  const outlineOf = (manual) =>
    Object.values(manual).map((chapter) => renderChapter(chapter).match(/<(h\d|p|li)\b/g));
  expect(outlineOf(readManual(language))).toEqual(outlineOf(english));
});

test("a chapter's own title ranks first", () => {
  expect(searchManual(english, ' CROSSOVER ')[0]).toMatchObject({ chapterId: 'crossovers', sectionIndex: 0 });
});

test('matches ignore case and accents, and keep the original letters', () => {
  expect(
    matchesIn(markMatches('Größe und Vélocité, l’écho', splitSearchTerms("GROSSE velocite l'e\u0301cho"))),
  ).toEqual(['Größe', 'Vélocité', 'l’écho']);
});

test('any word of any section is found, shown in its excerpt and anchored in its chapter', () => {
  const pick = (items, index) => items[index % items.length];
  fc.assert(
    fc.property(fc.constantFrom(...LANGUAGES), fc.nat(), fc.nat(), fc.nat(), (language, ...picks) => {
      const manual = readManual(language);
      const chapter = pick(Object.values(manual), picks[0]);
      const section = pick(chapter.sections, picks[1]);
      const query = pick(section.text.match(/\p{L}{3,}/gu), picks[2]).toUpperCase();

      const hit = searchManual(manual, query).find((found) => found.section === section);
      expect(matchesIn(excerptOf(section.text, query)).map(foldForSearch)).toContain(foldForSearch(query));
      const [beforeAnchor, afterAnchor] = renderChapter(chapter, query, hit.sectionIndex).split('id="match"');
      expect(afterAnchor).toBeDefined();
      expect(beforeAnchor.match(/<h\d/g)).toHaveLength(hit.sectionIndex + 1);
    }),
    { seed: 11, numRuns: 150 },
  );
});

test('a query never becomes markup or a pattern', () => {
  const hostile = fc.array(
    fc.constantFrom('<b>', '(*', '&', 'amp', '#39', '"', "'", '\\', 'strong', '$&', ' '),
  );
  fc.assert(
    fc.property(hostile, (parts) => {
      const query = parts.join('');
      expect(() => searchManual(english, query)).not.toThrow();
      expect(withoutMarks(renderChapter(english.overview, query, 0))).toBe(renderChapter(english.overview));
    }),
    { seed: 12, numRuns: 60 },
  );
});

import memoize from 'lodash-es/memoize';
import orderBy from 'lodash-es/orderBy';
import truncate from 'lodash-es/truncate';
import { foldForSearch, splitSearchTerms } from '../language/foldForSearch';
import { CHAPTER_IDS, type ChapterId } from './chapterIds';
import { markMatches, type TextRun } from './markMatches';
import type { Manual, ManualSection } from './readManual';

export interface SearchHit {
  chapterId: ChapterId;
  sectionIndex: number;
  section: ManualSection;
}

const WORDS_BEFORE_MATCH = 6;
const EXCERPT_LENGTH = 150;

const foldManualText = memoize(foldForSearch);

/** The sections that hold every word of the query: titles first, then headings, then whole phrases. */
export function searchManual(manual: Manual, query: string): SearchHit[] {
  const terms = splitSearchTerms(query);
  if (terms.length === 0) return [];
  const holdsAll = (...texts: string[]) =>
    terms.every((term) => texts.some((text) => foldManualText(text).includes(term)));

  const hits = CHAPTER_IDS.flatMap((chapterId) =>
    manual[chapterId].sections.map((section, sectionIndex) => ({ chapterId, sectionIndex, section })),
  ).filter(({ section }) => holdsAll(section.heading, section.text));

  return orderBy(
    hits,
    [
      ({ chapterId }) => holdsAll(manual[chapterId].title),
      ({ section }) => holdsAll(section.heading),
      ({ section }) => foldManualText(section.text).includes(terms.join(' ')),
    ],
    ['desc', 'desc', 'desc'],
  );
}

/** A line or two of the text, starting shortly before its first match. */
export function excerptOf(text: string, query: string): TextRun[] {
  const terms = splitSearchTerms(query);
  const [firstRun, secondRun] = markMatches(text, terms);
  const lead = firstRun && secondRun?.isMatch ? firstRun.text : '';
  const skipped = lead.split(' ').slice(0, -WORDS_BEFORE_MATCH).join(' ');
  const excerpt = (skipped && '…') + text.slice(skipped.length);
  return markMatches(truncate(excerpt, { length: EXCERPT_LENGTH, separator: ' ', omission: ' …' }), terms);
}

import memoize from 'lodash-es/memoize';
import zipObject from 'lodash-es/zipObject';
import { lexer, type MarkedToken, type Token } from 'marked';
import de from '../../../assets/manual/de.md';
import en from '../../../assets/manual/en.md';
import es from '../../../assets/manual/es.md';
import fr from '../../../assets/manual/fr.md';
import type { Language } from '../language/languages';
import { CHAPTER_IDS, type ChapterId } from './chapterIds';

/** A heading and what stands under it. */
export interface ManualSection {
  heading: string;
  /** The words under the heading, without markup. */
  text: string;
  tokens: Token[];
}

/** Its first section carries the chapter's title. */
export interface Chapter {
  title: string;
  summary: string;
  sections: ManualSection[];
}

export type Manual = Record<ChapterId, Chapter>;

const SOURCES: Record<Language, string> = { en, de, es, fr };

function plainText(tokens: readonly Token[], separator = ''): string {
  return (tokens as MarkedToken[]).map(wordsOf).filter(Boolean).join(separator);
}

function wordsOf(token: MarkedToken): string {
  if (token.type === 'list') return plainText(token.items, ' ');
  if ('tokens' in token && token.tokens) return plainText(token.tokens);
  return 'text' in token && token.type !== 'code' ? token.text : '';
}

function readSection(markdown: string): ManualSection {
  const tokens = lexer(markdown);
  return { heading: plainText(tokens.slice(0, 1)), text: plainText(tokens.slice(1), ' '), tokens };
}

function readChapter(markdown: string): Chapter {
  const [opening = '', ...rest] = markdown.split(/^(?=## )/m);
  const first = readSection(opening);
  return {
    title: first.heading,
    summary: first.text.slice(0, first.text.indexOf('.') + 1),
    sections: [first, ...rest.map(readSection)],
  };
}

/** A language's file holds the chapters in the order of `CHAPTER_IDS`, each under a top-level heading. */
export const readManual = memoize(
  (language: Language) =>
    zipObject(CHAPTER_IDS, SOURCES[language].split(/^(?=# )/m).map(readChapter)) as Manual,
);

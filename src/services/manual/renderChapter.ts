import escape from 'lodash-es/escape';
import { Marked } from 'marked';
import { splitSearchTerms } from '../language/foldForSearch';
import { markMatches } from './markMatches';
import type { Chapter } from './readManual';

export const MATCH_ANCHOR_ID = 'match';

/** A `flow` block is a picture: each line is a stage, and `|` parts stages that run side by side. */
function renderFlow(source: string): string {
  const stages = source.split('\n').map((line) => {
    const boxes = line.split('|').map((name) => `<span>${escape(name.trim())}</span>`);
    return `<li${boxes.length > 1 ? ' class="bands"' : ''}>${boxes.join('')}</li>`;
  });
  return `<ol class="flow">${stages.join('')}</ol>`;
}

/** The chapter as HTML with the query's words marked. The first mark of one section gets the anchor. */
export function renderChapter(chapter: Chapter, query = '', anchoredSectionIndex?: number): string {
  const terms = splitSearchTerms(query);
  const marked = new Marked({
    renderer: {
      code: ({ lang, text }) => lang === 'flow' && renderFlow(text),
      text: (token) =>
        !('tokens' in token && token.tokens) &&
        markMatches(token.text, terms)
          .map(({ text, isMatch }) => (isMatch ? `<mark>${escape(text)}</mark>` : escape(text)))
          .join(''),
    },
  });
  return chapter.sections
    .map(({ tokens }, index) => {
      const html = marked.parser(tokens);
      return index === anchoredSectionIndex ? html.replace('<mark>', `<mark id="${MATCH_ANCHOR_ID}">`) : html;
    })
    .join('');
}

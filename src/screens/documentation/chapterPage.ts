import escape from 'lodash-es/escape';
import { bandColors, colors, fonts } from '../../components/theme';
import type { Language } from '../../services/language/languages';
import { BANDS } from '../../services/patch/parameters';

const STYLE = `
  html { color-scheme: dark; scrollbar-color: ${colors.line} transparent; -webkit-text-size-adjust: 100%; }
  body { margin: 0; padding: 0 4px 32px; font: 17px/1.55 ${fonts.regular}, sans-serif;
    color: ${colors.text}; background: ${colors.ground}; overflow-wrap: break-word; }
  h1, h2, strong, code { font-family: ${fonts.semiBold}, sans-serif; font-weight: normal; }
  h1 { margin: 4px 0 12px; font-size: 30px; line-height: 1.2; }
  h2 { margin: 28px 0 8px; padding-top: 20px; border-top: 1px solid ${colors.line}; font-size: 20px; }
  p, ul, ol { margin: 0 0 12px; }
  ul, ol { padding-left: 22px; }
  li { margin-bottom: 6px; }
  li::marker { color: ${colors.quiet}; }
  code { padding: 1px 6px; border-radius: 5px; background: ${colors.raised}; font-size: 15px; }
  mark { border-radius: 3px; color: ${colors.ground}; background: ${colors.text}; }
  .flow { padding: 20px 12px; border-radius: 12px; background: ${colors.panel}; list-style: none; }
  .flow li { position: relative; display: flex; justify-content: center; gap: 6px; margin: 0; }
  .flow li + li { margin-top: 22px; }
  .flow span { position: relative; flex: 0 1 200px; padding: 6px 4px; border: 1px solid ${colors.quiet};
    border-radius: 9px; font: 15px/1.3 ${fonts.semiBold}, sans-serif; text-align: center; }
  .flow li + li span::before { content: ''; position: absolute; top: -19px; left: calc(50% - 4px);
    padding: 3px; border: solid; border-width: 0 2px 2px 0; transform: rotate(45deg); }
  .flow .bands span { flex: 0 1 100px; border-color: currentColor; }
  .flow li:has(+ .bands) span, .flow .bands + li span { flex-basis: 448px; }
  ${BANDS.map((band) => `.bands span:nth-child(${band}) { color: ${bandColors[band]}; }`).join('\n')}
`;

/** Dresses a chapter's HTML as a whole page in the app's look. */
export function chapterPage(language: Language, title: string, body: string): string {
  return `<!doctype html><html lang="${language}"><head><meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${escape(title)}</title><style>${STYLE}</style></head><body><main>${body}</main></body></html>`;
}

import type { SyntheticEvent } from 'react';
import { FONT_FACES } from '../../platform/fontFaces';
import type { HtmlViewProps } from '../HtmlViewProps';

export function FrameHtmlView({ html, title, anchorId }: HtmlViewProps) {
  async function revealAnchor({
    currentTarget: { contentDocument: page },
  }: SyntheticEvent<HTMLIFrameElement>) {
    if (page === null || anchorId === null) return;
    // The text moves when its font arrives.
    await page.fonts.ready;
    page.getElementById(anchorId)?.scrollIntoView({ block: 'center' });
  }

  return (
    <iframe
      title={title}
      // No script can run in the frame. Sharing the origin lets this page scroll it.
      sandbox="allow-same-origin"
      srcDoc={html.replace('</head>', `<style>${FONT_FACES}</style></head>`)}
      onLoad={(event) => void revealAnchor(event)}
      style={{ flex: 1, minHeight: 0, border: 0 }}
    />
  );
}

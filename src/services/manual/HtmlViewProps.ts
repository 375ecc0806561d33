export interface HtmlViewProps {
  /** A whole page with no script and no links. It names the fonts Barlow-Regular and Barlow-SemiBold. */
  html: string;
  title: string;
  /** The element to bring into view once the page has loaded. */
  anchorId: string | null;
}

import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import { FONT_FACES } from '../../platform/fontFaces';
import type { HtmlViewProps } from '../HtmlViewProps';

const CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'; font-src data:";
const HEAD_ELEMENTS = `<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}"><style>${FONT_FACES}</style>`;

/** Waits for the fonts, because loading them reflows the text. */
const createScrollScript = (anchorId: string) =>
  `document.fonts.ready.then(() => document.getElementById(${JSON.stringify(anchorId)})?.scrollIntoView({ block: 'center' })); true;`;

export function PhoneHtmlView({ html, title, anchorId }: HtmlViewProps) {
  return (
    <WebView
      aria-label={title}
      source={{ html: html.replace('</head>', `${HEAD_ELEMENTS}</head>`) }}
      // A URL outside originWhitelist opens in the system browser, so all URLs go to the handler instead.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      injectedJavaScript={anchorId === null ? undefined : createScrollScript(anchorId)}
      dataDetectorTypes={['none']}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({ webView: { backgroundColor: 'transparent' } });

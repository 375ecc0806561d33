// Styles that cut a browser's work for each animated frame, and do not change what is drawn.
import { Platform, StyleSheet } from 'react-native';

/** React Native's style types lack these CSS values. */
const onWeb = (css: object) => (Platform.OS === 'web' ? css : {});

export const renderHints = StyleSheet.create({
  /** A change inside a flex item lays out every ancestor again. A block's Svg or fixed-size child does not. */
  block: onWeb({ display: 'block', position: 'static' }),
  centredBlock: onWeb({ display: 'block', marginHorizontal: 'auto' }),
  /** For a text in a `block`: its content cannot change its size. */
  fixedLine: onWeb({ display: 'block', height: '1lh', contain: 'size layout' }),
  /** Each clip adds a paint chunk, and Chromium processes all chunks in every frame. */
  unclipped: onWeb({ overflow: 'visible' }),
  /** A compositor layer that is transformed without a repaint. */
  movingLayer: onWeb({ willChange: 'transform' }),
  /** A compositor layer that is reused while its neighbours repaint. Unlike the above, it stays sharp when zoomed. */
  cachedLayer: onWeb({ willChange: 'opacity' }),
});

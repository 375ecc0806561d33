// Styles that cut a browser's work for each animated frame, and do not change what is drawn.
import { Platform, StyleSheet } from 'react-native';

/** React Native's style types lack these CSS values. */
const selectOnWeb = (css: object) => (Platform.OS === 'web' ? css : {});

export const renderHints = StyleSheet.create({
  /** A change inside a flex item lays out every ancestor again. A block's Svg or fixed-size child does not. */
  block: selectOnWeb({ display: 'block', position: 'static' }),
  centredBlock: selectOnWeb({ display: 'block', marginHorizontal: 'auto' }),
  /** Each clip adds a paint chunk, and Chromium processes all chunks in every frame. */
  unclipped: selectOnWeb({ overflow: 'visible' }),
  /** A compositor layer that is transformed without a repaint. */
  movingLayer: selectOnWeb({ willChange: 'transform' }),
  /** A compositor layer that is reused while its neighbours repaint. Unlike the above, it stays sharp when zoomed. */
  cachedLayer: selectOnWeb({ willChange: 'opacity' }),
});

/** For a text in a `block`: its content cannot change its size. */
export const createFixedHeightHint = (height: number) =>
  selectOnWeb({ display: 'block', height, contain: 'size layout' });

import type { TextStyle } from 'react-native';
import type { Band } from '../services/patch/parameters';

export const colors = {
  ground: '#131215',
  panel: '#1D1C20',
  raised: '#29272D',
  line: '#323036',
  text: '#F2EDE4',
  quiet: '#A39E95',
  /** Kept for clipping and errors. */
  danger: '#FF6B6B',
  scrim: '#000000B3',
} as const;

/** Colour means a band, and nothing else. */
export const bandColors: Record<Band, string> = { 1: '#FF8A5B', 2: '#F5C752', 3: '#5FD4B0', 4: '#7FB2FF' };

// Named as the font files are, which is how both phone systems find them.
export const fonts = {
  regular: 'Barlow-Regular',
  medium: 'Barlow-Medium',
  semiBold: 'Barlow-SemiBold',
} as const;

export const typography = {
  display: { fontFamily: fonts.medium, fontSize: 34 },
  title: { fontFamily: fonts.semiBold, fontSize: 20 },
  heading: { fontFamily: fonts.semiBold, fontSize: 16 },
  item: { fontFamily: fonts.medium, fontSize: 16 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  control: { fontFamily: fonts.semiBold, fontSize: 14 },
  value: { fontFamily: fonts.medium, fontSize: 13 },
  note: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.medium, fontSize: 11, letterSpacing: 0.8, textTransform: 'uppercase' },
} as const satisfies Record<string, TextStyle>;

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24 } as const;
export const radius = { inner: 9, control: 12, panel: 12, sheet: 18 } as const;

export const TOUCH_TARGET = 44;
export const READING_WIDTH = 720;

import type { ComponentProps } from 'react';
import { renderHints } from './renderHints';
import { Text } from './Text';

/** One line printed on the instrument's panel, where large system text has little room to grow. */
export function PanelText({ style, ...rest }: ComponentProps<typeof Text>) {
  return (
    <Text
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={1.3}
      style={[renderHints.unclipped, style]}
      {...rest}
    />
  );
}

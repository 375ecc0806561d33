import type { ComponentProps } from 'react';
import { Text } from './Text';

/** One line printed on the instrument's panel, where large system text has little room to grow. */
export function PanelText(props: ComponentProps<typeof Text>) {
  return <Text numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1.3} {...props} />;
}

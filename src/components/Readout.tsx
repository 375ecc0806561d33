import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { PanelText } from './PanelText';
import { createFixedHeightHint, renderHints } from './renderHints';

interface Props extends ComponentProps<typeof PanelText> {
  lineHeight?: number;
}

/** A full-width line of panel text that changes many times a second, without a layout of the screen. */
export function Readout({ lineHeight = 16, style, ...rest }: Props) {
  return (
    <View style={[renderHints.block, styles.fullWidth]}>
      <PanelText style={[{ lineHeight }, createFixedHeightHint(lineHeight), style]} {...rest} />
    </View>
  );
}

const styles = StyleSheet.create({ fullWidth: { alignSelf: 'stretch' } });

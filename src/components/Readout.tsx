import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { PanelText } from './PanelText';
import { renderHints } from './renderHints';

/** A full-width line of panel text that changes many times a second, without a layout of the screen. */
export function Readout({ style, ...rest }: ComponentProps<typeof PanelText>) {
  return (
    <View style={[renderHints.block, styles.fullWidth]}>
      <PanelText style={[renderHints.fixedLine, style]} {...rest} />
    </View>
  );
}

const styles = StyleSheet.create({ fullWidth: { alignSelf: 'stretch' } });

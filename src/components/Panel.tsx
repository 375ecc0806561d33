import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radius } from './theme';

export function Panel({ style, ...rest }: ViewProps) {
  return <View style={[styles.panel, style]} {...rest} />;
}

const styles = StyleSheet.create({ panel: { borderRadius: radius.panel, backgroundColor: colors.panel } });

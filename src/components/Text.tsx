import mapValues from 'lodash-es/mapValues';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { colors, typography } from './theme';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  tone?: keyof typeof colors;
}

export function Text({ variant = 'body', tone = 'text', style, ...rest }: Props) {
  return <NativeText style={[styles.base, variants[variant], tones[tone], style]} {...rest} />;
}

const variants = StyleSheet.create(typography);
const tones = StyleSheet.create(mapValues(colors, (color) => ({ color })));
// Without a minimum width, a browser lets one long word push its row off the screen.
const styles = StyleSheet.create({ base: { minWidth: 0, fontVariant: ['tabular-nums'] } });

import { mapValues } from 'lodash-es';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { colors, typography } from './theme';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  tone?: keyof typeof colors;
}

export function Text({ variant = 'body', tone = 'text', style, ...rest }: Props) {
  return <NativeText style={[styles.figures, variants[variant], tones[tone], style]} {...rest} />;
}

const variants = StyleSheet.create(typography);
const tones = StyleSheet.create(mapValues(colors, (color) => ({ color })));
const styles = StyleSheet.create({ figures: { fontVariant: ['tabular-nums'] } });

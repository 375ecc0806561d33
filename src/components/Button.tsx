import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { colors, radius, space } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

const TONES = { primary: 'ground', secondary: 'text', plain: 'text', danger: 'ground' } as const;

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  kind?: keyof typeof TONES;
}

export function Button({ label, icon, kind = 'secondary', style, ...rest }: Props) {
  return (
    <Touchable style={[styles.button, styles[kind], style]} {...rest}>
      {icon && <Icon name={icon} size={20} color={colors[TONES[kind]]} />}
      <Text variant="control" tone={TONES[kind]} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: colors.text },
  secondary: { backgroundColor: colors.line },
  plain: { paddingHorizontal: space.s },
  danger: { backgroundColor: colors.danger },
});

import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { colors, radius, space, TOUCH_TARGET, typography } from './theme';

interface Props extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  /** Stands for the label, which then only screen readers get. */
  icon?: IconName;
  error?: string;
  /** Sits inside the field, after the text. */
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({ label, icon, error, accessory, ...rest }: Props) {
  const [isFocused, setFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!icon && (
        <Text variant="label" tone="quiet" aria-hidden>
          {label}
        </Text>
      )}
      <View style={[styles.box, isFocused && styles.focused, error !== undefined && styles.invalid]}>
        {icon && <Icon name={icon} size={20} color={colors.quiet} />}
        <TextInput
          aria-label={label}
          keyboardAppearance="dark"
          placeholderTextColor={colors.quiet}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={styles.input}
          {...rest}
        />
        {accessory}
      </View>
      {error !== undefined && (
        <Text role="alert" variant="note" tone="danger">
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingLeft: space.m,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.control,
    backgroundColor: colors.ground,
  },
  focused: { borderColor: colors.text },
  invalid: { borderColor: colors.danger },
  // The box's border shows the focus, in place of the browser's ring.
  input: {
    ...typography.item,
    flex: 1,
    minWidth: 0,
    paddingRight: space.s,
    minHeight: TOUCH_TARGET,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});

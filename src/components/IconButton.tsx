import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { colors, radius } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  /** Makes the button a switch, which is lit while on. */
  isOn?: boolean;
}

export function IconButton({ icon, label, isOn, style, ...rest }: Props) {
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      style={[styles.button, isOn && styles.on, style]}
      {...rest}
    >
      <Icon name={icon} color={isOn ? colors.ground : colors.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
  on: { backgroundColor: colors.text },
});

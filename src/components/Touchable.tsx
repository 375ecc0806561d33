import type { KeyboardEvent, ReactNode, Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { TOUCH_TARGET } from './theme';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress' | 'onLongPress'
> {
  onPress: () => void;
  /** F2 does the same from a keyboard. */
  onLongPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

/** The base of everything that can be pressed: large enough for a thumb, and it shows the press. */
export function Touchable({ role = 'button', style, onKeyDown, ...rest }: TouchableProps) {
  // react-native-web answers Space for buttons only, but radios, tabs and switches need it too.
  function handleKey(event: KeyboardEvent): void {
    onKeyDown?.(event);
    if (event.key === 'F2') rest.onLongPress?.();
    if (event.key !== ' ' || role === 'button' || rest.disabled) return;
    event.preventDefault();
    if (!event.repeat) rest.onPress();
  }

  return (
    <Pressable
      role={role}
      onKeyDown={handleKey}
      style={({ pressed, hovered }) => [
        styles.target,
        style,
        hovered && styles.hovered,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, userSelect: 'none' },
  hovered: { opacity: 0.88 },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.35 },
});

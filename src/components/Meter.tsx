import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { PanelText } from './PanelText';
import { renderHints } from './renderHints';
import { colors } from './theme';

const THICKNESS = 7;
const UNLIT_OPACITY = 0.2;

interface Props {
  label: string;
  /** Says which meter this is, to a screen reader. */
  name: string;
  /** From 0 to 1, which is full scale. */
  level: SharedValue<number>;
  isClipping: SharedValue<boolean>;
}

export function Meter({ label, name, level, isClipping }: Props) {
  const filling = useAnimatedStyle(() => ({ transform: [{ scaleX: level.get() }] }));
  const glowing = useAnimatedStyle(() => ({ opacity: isClipping.get() ? 1 : UNLIT_OPACITY }));
  return (
    <View role="img" aria-label={name} style={styles.meter}>
      <PanelText variant="label" tone="quiet" style={styles.label}>
        {label}
      </PanelText>
      <View style={styles.track}>
        <Animated.View testID="level" style={[styles.bar, renderHints.movingLayer, filling]} />
      </View>
      <Animated.View testID="clip light" style={[styles.light, glowing]} />
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { width: 26 },
  // No `overflow: 'hidden'`: Chromium rebuilds a rounded clip's mask layer on every animated frame.
  track: { flex: 1, borderRadius: THICKNESS / 2, backgroundColor: colors.ground },
  bar: {
    height: THICKNESS,
    borderRadius: THICKNESS / 2,
    backgroundColor: colors.text,
    transformOrigin: 'left',
  },
  light: { width: THICKNESS, height: THICKNESS, borderRadius: THICKNESS / 2, backgroundColor: colors.danger },
});

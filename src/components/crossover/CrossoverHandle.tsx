import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue, type SharedValue } from 'react-native-reanimated';
import { Readout } from '../Readout';
import { renderHints } from '../renderHints';
import { Slider } from '../slider/Slider';
import type { SliderControl } from '../slider/SliderControl';
import { colors } from '../theme';
import { AXIS_HEIGHT, LABEL } from './crossoverGeometry';

const LINE_WIDTH = 1;
const LEADER_TOP = LABEL.top + LABEL.height - 1;
const LEADER_HEIGHT = 10;
/** How far from a label's middle its lower edge is still straight. */
const FLAT_REACH = (LABEL.width - LABEL.height) / 2;

interface Props {
  control: SliderControl;
  index: number;
  position: SharedValue<number>;
  trackLength: number;
  offsets: DerivedValue<{ splitXs: number[]; labelXs: number[] }>;
}

/** A line at the split, under a label that steps aside for its neighbours and keeps a leader to it. */
export function CrossoverHandle({ control, index, position, trackLength, offsets }: Props) {
  const line = useAnimatedStyle(() => ({ transform: [{ translateX: offsets.get().splitXs[index] ?? 0 }] }));
  const label = useAnimatedStyle(() => ({ transform: [{ translateX: offsets.get().labelXs[index] ?? 0 }] }));
  const leader = useAnimatedStyle(() => {
    const aside = (offsets.get().labelXs[index] ?? 0) - (offsets.get().splitXs[index] ?? 0);
    const lean = Math.sign(aside) * Math.max(0, Math.abs(aside) - FLAT_REACH);
    const stretch = Math.hypot(lean, LEADER_HEIGHT) / LEADER_HEIGHT;
    return { transform: [{ rotate: `${Math.atan2(lean, LEADER_HEIGHT)}rad` }, { scaleY: stretch }] };
  });

  return (
    <>
      <Animated.View style={[styles.line, renderHints.movingLayer, line]}>
        <Animated.View style={[styles.leader, leader]} />
      </Animated.View>
      <Animated.View style={[styles.column, renderHints.movingLayer, label]}>
        <Slider control={control} position={position} trackLength={trackLength} style={styles.grip}>
          <View style={styles.label}>
            <Readout variant="control" tone="ground" style={styles.figure}>
              {control.valueText}
            </Readout>
          </View>
        </Slider>
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    top: LEADER_TOP + LEADER_HEIGHT,
    bottom: AXIS_HEIGHT,
    left: 0,
    width: LINE_WIDTH,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
  leader: {
    top: -LEADER_HEIGHT,
    height: LEADER_HEIGHT,
    backgroundColor: colors.text,
    transformOrigin: 'bottom',
  },
  column: {
    position: 'absolute',
    top: 3,
    bottom: AXIS_HEIGHT,
    left: -LABEL.width / 2,
    width: LABEL.width,
  },
  grip: { flex: 1, paddingTop: LABEL.top - 3 },
  label: {
    justifyContent: 'center',
    height: LABEL.height,
    borderRadius: LABEL.height / 2,
    backgroundColor: colors.text,
  },
  figure: { fontSize: 12, textAlign: 'center' },
});

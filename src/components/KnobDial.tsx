import { memo, useId } from 'react';
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { arcPath, pointAt } from './arcPath';
import { renderHints } from './renderHints';
import { colors } from './theme';

const SWEEP_DEGREES = 270;
const ARC_RADIUS = 24;
const TRACK = arcPath(ARC_RADIUS, -SWEEP_DEGREES / 2, SWEEP_DEGREES / 2);
const CAP = { top: '#3B3940', bottom: '#252328', rim: '#434148' };

const AnimatedPath = Animated.createAnimatedComponent(Path);

function degreesAt(position: number): number {
  'worklet';
  return (position - 0.5) * SWEEP_DEGREES;
}

interface Props {
  size: number;
  color: string;
  position: SharedValue<number>;
  /** The position that the lit arc grows from. */
  origin: number;
}

export const KnobDial = memo(function KnobDial({ size, color, position, origin }: Props) {
  const capId = useId();
  const arc = useAnimatedProps(() => {
    const from = degreesAt(Math.min(origin, position.get()));
    const to = degreesAt(Math.max(origin, position.get()));
    // An arc of no length would not be drawn, and this one should show as a dot.
    return { d: arcPath(ARC_RADIUS, from - 0.1, to + 0.1) };
  });
  const pointer = useAnimatedProps(() => {
    const degrees = degreesAt(position.get());
    return { d: `M${pointAt(7.5, degrees)}L${pointAt(14, degrees)}` };
  });

  return (
    <Svg
      width={size}
      height={size}
      viewBox="-26 -27.5 52 52"
      fill="none"
      strokeLinecap="round"
      style={[renderHints.centredBlock, renderHints.unclipped]}
      aria-hidden
    >
      <Defs>
        <LinearGradient id={capId} x2={0} y2={1}>
          <Stop offset={0} stopColor={CAP.top} />
          <Stop offset={1} stopColor={CAP.bottom} />
        </LinearGradient>
      </Defs>
      <Path d={TRACK} stroke={colors.line} strokeWidth={3.6} />
      <AnimatedPath animatedProps={arc} stroke={color} strokeWidth={3.6} />
      <Circle r={17} fill={`url(#${capId})`} stroke={CAP.rim} strokeWidth={0.8} />
      <AnimatedPath animatedProps={pointer} stroke={colors.text} strokeWidth={2.4} />
    </Svg>
  );
});

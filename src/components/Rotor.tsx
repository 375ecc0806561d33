import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { arcPath, pointAt } from './arcPath';
import { renderHints } from './renderHints';
import { colors } from './theme';

const VIEW_BOX = '-68 -68 136 136';
const SHORTEST_HORN = 31;
const LONGEST_HORN = 62;
const MOUTH_DEGREES = 19;

// Two trails fade in one after the other, so that speed lengthens the trail without a new path.
const TRAILS = [
  { degrees: 70, fadeInHz: [0, 1.5], opacity: 0.35 },
  { degrees: 150, fadeInHz: [1.5, 10], opacity: 0.45 },
];

interface Props {
  label: string;
  size: number;
  color: string;
  /** From 0 for the shortest horn to 1 for the longest. */
  hornShare: number;
  isDimmed: boolean;
  /** Clockwise from the tick at the top, which is the front. */
  angleRad: SharedValue<number>;
  speedHz: SharedValue<number>;
}

function hornPath(length: number): string {
  const flare = -0.68 * length;
  const mouth = `A${length} ${length} 0 0 1 ${pointAt(length, MOUTH_DEGREES)}`;
  return `M-3 -7Q-3.5 ${flare} ${pointAt(length, -MOUTH_DEGREES)}${mouth}Q3.5 ${flare} 3 -7z`;
}

export function Rotor({ label, size, color, hornShare, isDimmed, angleRad, speedHz }: Props) {
  const length = SHORTEST_HORN + (LONGEST_HORN - SHORTEST_HORN) * hornShare;
  const turning = useAnimatedStyle(() => ({ transform: [{ rotate: `${angleRad.get().toFixed(4)}rad` }] }));
  return (
    <View role="img" aria-label={label} style={[styles.rotor, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox={VIEW_BOX} style={renderHints.unclipped}>
        <Circle r={67} fill={colors.ground} stroke={colors.line} strokeWidth={1.4} />
        <Path d="M0 -66.5v7" stroke={colors.quiet} strokeWidth={2} />
      </Svg>
      <Animated.View
        style={[StyleSheet.absoluteFill, renderHints.movingLayer, isDimmed && styles.dimmed, turning]}
      >
        {TRAILS.map((trail) => (
          <Trail key={trail.degrees} {...trail} radius={length - 3.5} color={color} speedHz={speedHz} />
        ))}
        <Svg
          width={size}
          height={size}
          viewBox={VIEW_BOX}
          style={[StyleSheet.absoluteFill, renderHints.unclipped]}
        >
          <Path
            d={`M0 0V${0.42 * length}`}
            stroke={color}
            strokeOpacity={0.4}
            strokeWidth={7}
            strokeLinecap="round"
          />
          <Path d={hornPath(length)} fill={color} />
          <Circle r={8.3} fill={colors.ground} stroke={color} strokeWidth={2.8} />
        </Svg>
      </Animated.View>
    </View>
  );
}

type TrailProps = (typeof TRAILS)[number] & Pick<Props, 'color' | 'speedHz'> & { radius: number };

function Trail({ degrees, fadeInHz, opacity, radius, color, speedHz }: TrailProps) {
  const id = useId();
  // Rounded to 1%, so that a small change of speed updates no style.
  const fading = useAnimatedStyle(() => ({
    opacity: Math.round(100 * interpolate(speedHz.get(), fadeInHz, [0, opacity], 'clamp')) / 100,
  }));
  const tailRad = (degrees * Math.PI) / 180;
  return (
    <Animated.View style={[StyleSheet.absoluteFill, fading]}>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX} style={renderHints.unclipped}>
        <Defs>
          <LinearGradient
            id={id}
            gradientUnits="userSpaceOnUse"
            x1={0}
            y1={-radius}
            x2={-radius * Math.sin(tailRad)}
            y2={-radius * Math.cos(tailRad)}
          >
            <Stop offset={0} stopColor={color} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Path d={arcPath(radius, -degrees, 0)} stroke={`url(#${id})`} strokeWidth={7} fill="none" />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  // The corners of the turning square would otherwise reach over the controls around it.
  rotor: { overflow: 'hidden', pointerEvents: 'none' },
  dimmed: { opacity: 0.25 },
});

import { memo } from 'react';
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { createBandPath } from './crossoverGeometry';

const AnimatedPath = Animated.createAnimatedComponent(Path);

export interface BandShape {
  width: number;
  height: number;
  color: string;
  /** The positions of the band's two handles. The outer bands lack one. */
  lowPosition: SharedValue<number> | undefined;
  highPosition: SharedValue<number> | undefined;
}

/** A band's frequency response inside an Svg, as a line or as the area under it. */
export const BandCurve = memo(function BandCurve({
  width,
  height,
  color,
  lowPosition,
  highPosition,
  isFilled = false,
}: BandShape & { isFilled?: boolean }) {
  const animatedProps = useAnimatedProps(() => {
    const path = createBandPath(width, height, lowPosition?.get(), highPosition?.get());
    return { d: isFilled ? `${path}V${height}H0z` : path };
  });
  return isFilled ? (
    <AnimatedPath animatedProps={animatedProps} fill={color} fillOpacity={0.32} />
  ) : (
    <AnimatedPath animatedProps={animatedProps} fill="none" stroke={color} strokeWidth={1.5} />
  );
});

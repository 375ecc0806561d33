import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { renderHints } from '../renderHints';
import { BandCurve, type BandShape } from './BandCurve';

interface Props extends BandShape {
  level: SharedValue<number>;
}

/** The area under a band's curve, which rises and falls with the band's level. */
export const BandRegion = memo(function BandRegion({ level, ...shape }: Props) {
  const rising = useAnimatedStyle(() => ({ transform: [{ scaleY: level.get() }] }));
  return (
    <Animated.View style={[styles.region, renderHints.movingLayer, rising]}>
      <Svg width={shape.width} height={shape.height} style={[StyleSheet.absoluteFill, renderHints.unclipped]}>
        <BandCurve {...shape} isFilled />
      </Svg>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  region: { position: 'absolute', inset: 0, transformOrigin: 'bottom' },
});

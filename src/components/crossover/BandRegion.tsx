import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

interface Props {
  curve: string;
  width: number;
  height: number;
  color: string;
  level: SharedValue<number>;
}

/** The area under a band's curve, which rises and falls with the band's level. */
export const BandRegion = memo(function BandRegion({ curve, width, height, color, level }: Props) {
  const rising = useAnimatedStyle(() => ({ transform: [{ scaleY: level.get() }] }));
  return (
    <Animated.View style={[styles.region, rising]}>
      <Svg width={width} height={height}>
        <Path d={`${curve}V${height}H0z`} fill={color} fillOpacity={0.32} />
      </Svg>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  region: { position: 'absolute', inset: 0, transformOrigin: 'bottom', willChange: 'transform' },
});

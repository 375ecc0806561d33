import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { makeMutable, useDerivedValue, type SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { BANDS, type Band } from '../../services/patch/parameters';
import { GLOBAL_ROWS } from '../../services/patch/parameterTable';
import { positionOf } from '../../services/patch/taper';
import { Panel } from '../Panel';
import type { SliderControl } from '../slider/SliderControl';
import { bandColors } from '../theme';
import { BandRegion } from './BandRegion';
import { AXIS_HEIGHT, axisShareOf, bandCurve, LABEL, spreadLabels } from './crossoverGeometry';
import { CrossoverHandle } from './CrossoverHandle';
import { FrequencyAxis } from './FrequencyAxis';

const PLOT_TOP = LABEL.top + LABEL.height + 1;
// The axis and the handles' taper are both logarithmic, so a handle's travel is a stretch of the axis.
const TRACK_START = axisShareOf(GLOBAL_ROWS.crossover1Hz.min);
const TRACK_SPAN = axisShareOf(GLOBAL_ROWS.crossover1Hz.max) - TRACK_START;

interface Props {
  /** The three splits, from low to high. */
  splits: readonly SliderControl[];
  meters: Record<Band, { level: SharedValue<number> }>;
  style?: StyleProp<ViewStyle>;
}

export function CrossoverDisplay({ splits, meters, style }: Props) {
  const [{ width, height }, setPlot] = useState({ width: 0, height: 0 });
  const [positions] = useState(() => splits.map(({ row, value }) => makeMutable(positionOf(row, value))));
  const places = useDerivedValue(() => {
    const splitXs = positions.map((position) =>
      Math.round(width * (TRACK_START + TRACK_SPAN * position.get())),
    );
    return { splitXs, labelXs: spreadLabels(splitXs, width).map(Math.round) };
  });
  const regions = BANDS.map((band) => ({
    band,
    curve: bandCurve(width, height, splits[band - 2]?.value, splits[band - 1]?.value),
  }));

  return (
    <Panel style={[styles.display, width === 0 && styles.unmeasured, style]}>
      <FrequencyAxis />
      <View style={styles.plot} aria-hidden onLayout={({ nativeEvent }) => setPlot(nativeEvent.layout)}>
        {regions.map(({ band, curve }) => (
          <BandRegion
            key={band}
            curve={curve}
            width={width}
            height={height}
            color={bandColors[band]}
            level={meters[band].level}
          />
        ))}
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          {regions.map(({ band, curve }) => (
            <Path key={band} d={curve} stroke={bandColors[band]} strokeWidth={1.5} fill="none" />
          ))}
        </Svg>
      </View>
      {positions.map(
        (position, index) =>
          splits[index] && (
            <CrossoverHandle
              key={index}
              index={index}
              control={splits[index]}
              position={position}
              trackLength={width * TRACK_SPAN}
              places={places}
            />
          ),
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  display: { minHeight: 88 },
  unmeasured: { opacity: 0 },
  plot: { position: 'absolute', top: PLOT_TOP, bottom: AXIS_HEIGHT, left: 0, right: 0 },
});

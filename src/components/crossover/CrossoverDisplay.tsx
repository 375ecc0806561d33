import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { makeMutable, useDerivedValue, type SharedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { BANDS, type Band } from '../../services/patch/parameters';
import { positionOf } from '../../services/patch/taper';
import { Panel } from '../Panel';
import type { SliderControl } from '../slider/SliderControl';
import { bandColors } from '../theme';
import { BandCurve } from './BandCurve';
import { BandRegion } from './BandRegion';
import { AXIS_HEIGHT, getSplitX, LABEL, spreadLabels, TRACK_SPAN } from './crossoverGeometry';
import { CrossoverHandle } from './CrossoverHandle';
import { FrequencyAxis } from './FrequencyAxis';

const PLOT_TOP = LABEL.top + LABEL.height + 1;

interface Props {
  /** The three splits, from low to high. */
  splits: readonly SliderControl[];
  meters: Record<Band, { level: SharedValue<number> }>;
  style?: StyleProp<ViewStyle>;
}

export function CrossoverDisplay({ splits, meters, style }: Props) {
  const [{ width, height }, setPlot] = useState({ width: 0, height: 0 });
  const [positions] = useState(() => splits.map(({ row, value }) => makeMutable(positionOf(row, value))));
  const offsets = useDerivedValue(() => {
    const splitXs = positions.map((position) => getSplitX(width, position.get()));
    return { splitXs, labelXs: spreadLabels(splitXs, width).map(Math.round) };
  });
  const drawnBands = width === 0 ? [] : BANDS;
  const getShape = (band: Band) => ({
    width,
    height,
    color: bandColors[band],
    lowPosition: positions[band - 2],
    highPosition: positions[band - 1],
  });

  return (
    <Panel style={[styles.display, width === 0 && styles.unmeasured, style]}>
      <FrequencyAxis />
      <View style={styles.plot} aria-hidden onLayout={({ nativeEvent }) => setPlot(nativeEvent.layout)}>
        {drawnBands.map((band) => (
          <BandRegion key={band} {...getShape(band)} level={meters[band].level} />
        ))}
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          {drawnBands.map((band) => (
            <BandCurve key={band} {...getShape(band)} />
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
              offsets={offsets}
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

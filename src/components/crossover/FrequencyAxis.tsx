import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { PanelText } from '../PanelText';
import { colors } from '../theme';
import { AXIS_HEIGHT, getAxisFraction } from './crossoverGeometry';

const MARKS_HZ = [50, 100, 200, 500, 1000, 2000, 5000, 10_000];
const MARK_WIDTH = 30;

export const FrequencyAxis = memo(function FrequencyAxis() {
  return (
    <View style={StyleSheet.absoluteFill} aria-hidden>
      {MARKS_HZ.map((markHz) => (
        <View key={markHz} style={[styles.mark, { left: `${100 * getAxisFraction(markHz)}%` }]}>
          <View style={styles.gridLine} />
          <PanelText tone="quiet" style={styles.figure}>
            {markHz < 1000 ? markHz : `${markHz / 1000}k`}
          </PanelText>
        </View>
      ))}
      <View style={styles.baseline} />
    </View>
  );
});

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    alignItems: 'center',
    width: MARK_WIDTH,
    marginLeft: -MARK_WIDTH / 2,
  },
  gridLine: { flex: 1, width: 1, backgroundColor: colors.raised },
  figure: { height: AXIS_HEIGHT, fontSize: 11, lineHeight: AXIS_HEIGHT },
  baseline: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: AXIS_HEIGHT - 1,
    height: 1,
    backgroundColor: colors.line,
  },
});

import { StyleSheet, View } from 'react-native';
import { renderHints } from '../../../components/renderHints';
import { space } from '../../../components/theme';
import type { Band, BandField } from '../../../services/patch/parameters';
import { useAppSelector } from '../../../services/store/hooks';
import { useMainLayout } from '../MainLayout';
import { ParameterKnob } from '../ParameterKnob';

export function BandKnobs({ band }: { band: Band }) {
  const { bandKnobSize } = useMainLayout();
  const isSynced = useAppSelector((state) => state.patch.values.sync === 1);
  const knobs = (...fields: BandField[]) =>
    fields.map((field) => (
      <ParameterKnob key={`${band}${field}`} id={`band${band}.${field}`} size={bandKnobSize} />
    ));
  return (
    <View style={[styles.knobs, renderHints.cachedLayer]}>
      <View style={styles.row}>
        {knobs('sizePct', 'modPct')}
        {isSynced ? knobs('slowNote', 'fastNote') : knobs('slowHz', 'fastHz')}
      </View>
      <View style={styles.row}>{knobs('accelS', 'decelS', 'velocityPct', 'levelDb')}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  knobs: {
    flexGrow: 1,
    justifyContent: 'space-evenly',
    gap: 10,
    paddingVertical: 10,
    paddingHorizontal: space.xs / 2,
  },
  row: { flexDirection: 'row' },
});

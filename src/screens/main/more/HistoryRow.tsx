import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Segmented } from '../../../components/Segmented';
import { colors, space, TOUCH_TARGET } from '../../../components/theme';
import {
  copyRequested,
  otherSideRequested,
  SIDES,
  stepRequested,
} from '../../../services/history/historySlice';
import { useAppDispatch, useAppSelector } from '../../../services/store/hooks';

const SIDE_OPTIONS = SIDES.map((side) => ({ value: side, label: side }));

/** Undo, redo and A/B. */
export function HistoryRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { side, stacks } = useAppSelector((state) => state.history);
  const otherSide = side === 'A' ? 'B' : 'A';
  return (
    <View style={styles.row}>
      {(['undo', 'redo'] as const).map((direction) => (
        <IconButton
          key={direction}
          icon={direction}
          label={t(`main.${direction}`)}
          disabled={stacks[direction].length === 0}
          onPress={() => dispatch(stepRequested(direction))}
          style={styles.step}
        />
      ))}
      <Segmented
        label={t('main.compare')}
        options={SIDE_OPTIONS}
        value={side}
        onChange={(chosen) => chosen === otherSide && dispatch(otherSideRequested())}
        style={styles.sides}
      />
      <Button
        label={t('main.copy', { from: side, to: otherSide })}
        onPress={() => dispatch(copyRequested())}
        style={styles.copy}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  step: { backgroundColor: colors.line },
  sides: { flexGrow: 1, minWidth: 2 * TOUCH_TARGET + 2 },
  copy: { flexGrow: 1 },
});

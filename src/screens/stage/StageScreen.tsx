import clamp from 'lodash-es/clamp';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { colors, space } from '../../components/theme';
import { BANDS } from '../../services/patch/parameters';
import { stepPreset } from '../../services/presets/loadPreset';
import { selectCurrentPreset } from '../../services/presets/selectCurrentPreset';
import { useAppDispatch, useAppSelector } from '../../services/store/hooks';
import type { ScreenProps } from '../routes';
import { BandRotor } from '../shared/BandRotor';
import { LiveScope } from '../shared/LiveScope';
import { SpeedSwitch } from '../shared/SpeedSwitch';
import { useStageKeys } from './useStageKeys';

export function StageScreen({ navigation }: ScreenProps<'Stage'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const presetName = useAppSelector((state) => selectCurrentPreset(state).name);
  const { width, height } = useWindowDimensions();
  useStageKeys();

  // Everything grows with the rotors, which leave over half of the window to the switch.
  const rotorSize = Math.min(width / 5, height / 5);
  const stepStyle = [styles.step, { width: rotorSize * 0.8 }];

  return (
    <View style={styles.stage}>
      <View style={[styles.row, { height: rotorSize * 0.8 }]}>
        <IconButton
          icon="back"
          label={t('stage.previous')}
          style={stepStyle}
          onPress={() => void dispatch(stepPreset(-1))}
        />
        <Text
          role="heading"
          aria-level={1}
          aria-live="polite"
          variant="title"
          numberOfLines={2}
          style={[styles.name, { fontSize: clamp(width / 24, 20, rotorSize / 3) }]}
        >
          {presetName}
        </Text>
        <IconButton
          icon="forward"
          label={t('stage.next')}
          style={stepStyle}
          onPress={() => void dispatch(stepPreset(1))}
        />
        <IconButton icon="close" label={t('stage.leave')} onPress={() => navigation.goBack()} />
      </View>
      <LiveScope>
        <View style={styles.row}>
          {BANDS.map((band) => (
            <BandRotor key={band} band={band} size={rotorSize} />
          ))}
        </View>
      </LiveScope>
      <SpeedSwitch style={[styles.switch, height > width && styles.upright]} fontSize={rotorSize / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, gap: space.m, padding: space.m },
  row: { flexDirection: 'row', justifyContent: 'space-evenly', gap: space.xs },
  step: { backgroundColor: colors.panel },
  name: { flex: 1, alignSelf: 'center', textAlign: 'center' },
  switch: { flex: 1 },
  upright: { flexDirection: 'column' },
});

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { RowLabel, rowStyle } from '../../../components/RowLabel';
import { Text } from '../../../components/Text';
import { space } from '../../../components/theme';
import { createTapTempo } from '../../../services/patch/createTapTempo';
import { parameterEdited } from '../../../services/patch/patchSlice';
import { useAppDispatch, useAppSelector } from '../../../services/store/hooks';
import { useParameterText } from '../../shared/useParameterText';
import { useOpenEntry } from '../ControlArea';
import { useMainLayout } from '../MainLayout';
import { ParameterKnob } from '../ParameterKnob';
import { ParameterSwitch } from '../ParameterSwitch';

/** Tempo sync, and the tempo: the host's where it gives one, and otherwise turned, typed or tapped. */
export function TempoRows() {
  const { t } = useTranslation();
  const { textOf } = useParameterText();
  const hostTempoBpm = useAppSelector((state) => state.connection.hostTempoBpm);
  return (
    <View style={styles.rows}>
      <ParameterSwitch id="sync" note={t('main.syncNote')} onLongPress={useOpenEntry('sync')} />
      {hostTempoBpm === null ? (
        <OwnTempo />
      ) : (
        <View style={rowStyle}>
          <RowLabel label={t('main.hostTempo')} />
          <Text variant="item">{textOf('tempoBpm', hostTempoBpm)}</Text>
        </View>
      )}
    </View>
  );
}

function OwnTempo() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { knobSize } = useMainLayout();
  const [tempoAfterTap] = useState(createTapTempo);

  function tap(): void {
    const value = tempoAfterTap(performance.now());
    if (value !== null) dispatch(parameterEdited({ id: 'tempoBpm', value }));
  }

  return (
    <View style={styles.tempo}>
      <ParameterKnob id="tempoBpm" size={knobSize} style={styles.knob} />
      <Button label={t('main.typeTempo')} onPress={useOpenEntry('tempoBpm')} style={styles.button} />
      <Button label={t('main.tapTempo')} onPress={tap} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: space.xs, paddingVertical: space.s },
  tempo: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  knob: { width: '20%', minWidth: 68 },
  button: { flex: 1, minHeight: 52, paddingHorizontal: space.s },
});

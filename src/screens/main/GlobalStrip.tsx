import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Meter } from '../../components/Meter';
import { Panel } from '../../components/Panel';
import { renderHints } from '../../components/renderHints';
import { space } from '../../components/theme';
import { useLive } from '../shared/LiveScope';
import { SpeedSwitch } from '../shared/SpeedSwitch';
import { useOpenEntry } from './ControlArea';
import { useMainLayout } from './MainLayout';
import { ParameterKnob } from './ParameterKnob';

export function GlobalStrip({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const { bands, knobSize } = useMainLayout();
  const live = useLive();
  const openSpeedEntry = useOpenEntry('speedMode');
  const isCompact = bands === 'tabs';
  const knob = { size: knobSize, style: isCompact ? styles.narrowKnob : styles.knob };
  return (
    <Panel style={[styles.strip, renderHints.cachedLayer, !isCompact && styles.airy, style]}>
      {bands === 'row' && <SpeedSwitch style={styles.speed} onLongPress={openSpeedEntry} />}
      <ParameterKnob id="inputDb" {...knob} />
      <View style={[styles.meters, !isCompact && styles.airyMeters]}>
        {(['input', 'output'] as const).map((side) => (
          <Meter
            key={side}
            label={t(`main.meters.${side}.label`)}
            name={t(`main.meters.${side}.name`)}
            level={live[side].level}
            isClipping={live[side].isClipping}
          />
        ))}
      </View>
      <ParameterKnob id="widthPct" {...knob} />
      <ParameterKnob id="outputDb" {...knob} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center', paddingVertical: 6, paddingHorizontal: space.xs },
  airy: { paddingVertical: 9 },
  speed: { width: '34%', maxWidth: 480, marginHorizontal: space.m },
  knob: { width: 80 },
  narrowKnob: { width: 59 },
  meters: { flex: 1, gap: 10, paddingHorizontal: space.xs },
  airyMeters: { paddingHorizontal: space.m },
});

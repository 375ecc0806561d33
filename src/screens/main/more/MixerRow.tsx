import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PanelText } from '../../../components/PanelText';
import { bandColors, space } from '../../../components/theme';
import { BANDS } from '../../../services/patch/parameters';
import { SoloButton } from '../bands/SoloButton';
import { useMainLayout } from '../MainLayout';
import { ParameterKnob } from '../ParameterKnob';

/** Blend, and each band's Pan and Solo. */
export function MixerRow() {
  const { t } = useTranslation();
  const { knobSize } = useMainLayout();
  return (
    <View style={styles.row}>
      <View style={styles.channel}>
        <PanelText variant="value" style={styles.title}>
          {t('main.all')}
        </PanelText>
        <ParameterKnob id="blendPct" size={knobSize} style={null} />
      </View>
      {BANDS.map((band) => (
        <View key={band} style={styles.channel}>
          <PanelText variant="value" style={[styles.title, { color: bandColors[band] }]}>
            {t('parameters.band', { band })}
          </PanelText>
          <ParameterKnob id={`band${band}.panPct`} size={knobSize} style={null} />
          <SoloButton band={band} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingTop: space.m, paddingBottom: space.xs },
  channel: { flex: 1 },
  title: { marginBottom: space.xs, textAlign: 'center' },
});

import chunk from 'lodash-es/chunk';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Panel } from '../../../components/Panel';
import { PanelText } from '../../../components/PanelText';
import { Readout } from '../../../components/Readout';
import { renderHints } from '../../../components/renderHints';
import { bandColors, space } from '../../../components/theme';
import { BANDS, type Band } from '../../../services/patch/parameters';
import { BandRotor } from '../../shared/BandRotor';
import { RotorSpeed } from '../../shared/RotorSpeed';
import { useMainLayout } from '../MainLayout';
import { BandKnobs } from './BandKnobs';
import { BandRange } from './BandRange';
import { useIsSoloed } from './SoloBadge';
import { SoloButton } from './SoloButton';

/** All four bands at once. */
export function BandPanels() {
  const { bands, gap } = useMainLayout();
  return chunk(BANDS, bands === 'row' ? 4 : 2).map((row) => (
    <View key={row[0]} style={[styles.row, { gap }]}>
      {row.map((band) => (
        <BandPanel key={band} band={band} />
      ))}
    </View>
  ));
}

function BandPanel({ band }: { band: Band }) {
  const { t } = useTranslation();
  const { rotorSize } = useMainLayout();
  return (
    <Panel style={[styles.panel, renderHints.cachedLayer]}>
      <View style={styles.head}>
        <View style={[styles.words, { height: rotorSize }]}>
          <View>
            <PanelText role="heading" aria-level={2} variant="heading" style={{ color: bandColors[band] }}>
              {t('parameters.band', { band })}
            </PanelText>
            <BandRange band={band} />
          </View>
          <Readout variant="display" testID={`band${band}-speed`} lineHeight={40}>
            <RotorSpeed band={band} />
            <PanelText variant="value" tone="quiet">
              {'\u2002Hz'}
            </PanelText>
          </Readout>
        </View>
        <View>
          <BandRotor band={band} size={rotorSize} />
          {useIsSoloed(band) && <SoloButton band={band} style={styles.solo} />}
        </View>
      </View>
      <BandKnobs band={band} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexGrow: 1 },
  panel: { flex: 1 },
  head: {
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    paddingTop: space.m,
    paddingHorizontal: space.l,
  },
  words: { flex: 1, justifyContent: 'space-evenly', maxHeight: 160 },
  solo: { position: 'absolute', bottom: -space.l, alignSelf: 'center' },
});

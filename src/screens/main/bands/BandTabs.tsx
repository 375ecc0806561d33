import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Panel } from '../../../components/Panel';
import { Readout } from '../../../components/Readout';
import { renderHints } from '../../../components/renderHints';
import { bandColors, colors, radius, space } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { BANDS, type Band } from '../../../services/patch/parameters';
import { BandRotor } from '../../shared/BandRotor';
import { RotorSpeed } from '../../shared/RotorSpeed';
import { useMainLayout } from '../MainLayout';
import { BandKnobs } from './BandKnobs';
import { SoloBadge, useIsSoloed } from './SoloBadge';

/** The four rotors as tabs, and the knobs of the chosen band. */
export function BandTabs() {
  const { t } = useTranslation();
  const { isSideways } = useMainLayout();
  const [chosen, choose] = useState<Band>(1);
  return (
    <Panel style={[styles.panel, renderHints.cachedLayer, isSideways && styles.sideways]}>
      <View role="tablist" aria-label={t('main.bands')} style={[styles.tabs, isSideways && styles.half]}>
        {BANDS.map((band) => (
          <BandTab key={band} band={band} isChosen={band === chosen} onPress={() => choose(band)} />
        ))}
      </View>
      <View
        role="tabpanel"
        aria-label={t('parameters.band', { band: chosen })}
        style={isSideways ? styles.half : styles.panel}
      >
        <BandKnobs band={chosen} />
      </View>
    </Panel>
  );
}

function BandTab({ band, isChosen, onPress }: { band: Band; isChosen: boolean; onPress: () => void }) {
  const { t } = useTranslation();
  const { rotorSize } = useMainLayout();
  const isSoloed = useIsSoloed(band);
  const color = bandColors[band];
  return (
    <Touchable
      role="tab"
      aria-label={t(isSoloed ? 'parameters.ofBand' : 'parameters.band', { band, name: t('main.solo') })}
      aria-selected={isChosen}
      onPress={onPress}
      style={[styles.tab, isChosen && { borderColor: color, backgroundColor: colors.raised }]}
    >
      <BandRotor band={band} size={rotorSize} />
      <Readout variant="value" testID={`band${band}-speed`} lineHeight={18} style={[styles.speed, { color }]}>
        {`${band}\u2009·\u2009`}
        <RotorSpeed band={band} />
        {'\u2009Hz'}
      </Readout>
      {isSoloed && (
        <View style={styles.solo}>
          <SoloBadge band={band} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1 },
  sideways: { flexDirection: 'row' },
  half: { flex: 1 },
  tabs: { flexDirection: 'row', alignItems: 'center', padding: 6, paddingBottom: 0 },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 3,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.control,
  },
  speed: { textAlign: 'center' },
  solo: { position: 'absolute', bottom: space.xl },
});

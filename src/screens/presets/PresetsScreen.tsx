import { useCallback, useDeferredValue, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { ScreenFrame } from '../../components/ScreenFrame';
import { SearchField } from '../../components/SearchField';
import { exportAllPresets } from '../../services/presets/exportPresets';
import { importPresets } from '../../services/presets/importPresets';
import { listPresets } from '../../services/presets/listPresets';
import { loadPreset } from '../../services/presets/loadPreset';
import type { PresetSummary } from '../../services/presets/preset';
import { useAppDispatch, useAppSelector } from '../../services/store/hooks';
import type { ScreenProps } from '../routes';
import { PresetActions } from './PresetActions';
import { PresetList } from './PresetList';
import { SaveBar } from './SaveBar';

export function PresetsScreen({ navigation }: ScreenProps<'Presets'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());
  const [chosen, setChosen] = useState<PresetSummary | null>(null);
  const hasPresets = useAppSelector(({ presets }) => Boolean(presets.listing?.presets.length));

  // Another window may have saved while this screen was closed or hidden.
  const isVisible = useAppSelector((state) => state.connection.isVisible);
  useEffect(() => {
    if (isVisible) void dispatch(listPresets());
  }, [dispatch, isVisible]);

  const load = useCallback(
    (preset: PresetSummary) => {
      setChosen(null);
      void dispatch(loadPreset(preset)).then((isLoaded) => {
        if (isLoaded && navigation.isFocused()) navigation.popTo('Main');
      });
    },
    [dispatch, navigation],
  );

  const clearSearch = () => setTyped('');
  const importFile = () => void dispatch(importPresets()).then(clearSearch);
  const exportAll = () => void dispatch(exportAllPresets());
  return (
    <ScreenFrame
      title={t('presets.title')}
      onBack={() => navigation.goBack()}
      scrolls={false}
      actions={
        <>
          <IconButton icon="import" label={t('presets.import')} onPress={importFile} />
          <IconButton
            icon="export"
            label={t('presets.exportAll')}
            disabled={!hasPresets}
            onPress={exportAll}
          />
        </>
      }
    >
      <View style={styles.reversed}>
        <SaveBar onSaved={clearSearch} />
        <View style={styles.fill}>
          <SearchField label={t('presets.search')} query={typed} onChange={setTyped} />
          <PresetList query={query} onLoad={load} onShowActions={setChosen} />
        </View>
      </View>
      {chosen && <PresetActions preset={chosen} onLoad={load} onClose={() => setChosen(null)} />}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // SaveBar is drawn below the list but comes first in focus order.
  reversed: { flex: 1, flexDirection: 'column-reverse' },
});

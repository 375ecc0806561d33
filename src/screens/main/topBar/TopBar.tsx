import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { PanelText } from '../../../components/PanelText';
import { space } from '../../../components/theme';
import { useServices } from '../../../services/Services';
import { useAppNavigation } from '../../shared/useAppNavigation';
import { useMainLayout } from '../MainLayout';
import { MoreButton } from '../more/MoreButton';
import { BypassButton } from './BypassButton';
import { PresetButton } from './PresetButton';
import { Transport } from './Transport';

export function TopBar({ onOpenMore }: { onOpenMore: () => void }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isStandalone = useServices().standalone !== null;
  const { bands, isRoomy, isNarrow, margin, gap } = useMainLayout();
  const isCentred = bands === 'row';
  return (
    <View style={[styles.bar, { paddingHorizontal: margin, paddingVertical: gap - 2 }]}>
      {isRoomy && (
        <PanelText
          role="heading"
          aria-level={1}
          variant="title"
          style={[styles.name, isCentred && styles.side]}
        >
          Gyrefold
        </PanelText>
      )}
      <PresetButton style={isCentred ? styles.centredPreset : styles.preset} />
      <View style={[styles.buttons, isCentred && [styles.side, styles.atEnd]]}>
        {isStandalone && <Transport showsSource={isCentred} />}
        {isStandalone && <BypassButton />}
        <IconButton icon="help" label={t('main.help')} onPress={() => navigation.navigate('Documentation')} />
        {isStandalone && (
          <IconButton
            icon="settings"
            label={t('main.settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        )}
        {!isNarrow && <MoreButton onPress={onOpenMore} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // On the narrowest phones the buttons take a line of their own, to leave the preset's name readable.
  bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  name: { paddingRight: space.l, letterSpacing: 3.4, textTransform: 'uppercase' },
  side: { flexGrow: 1, flexBasis: 0, paddingRight: 0 },
  preset: { flexGrow: 1000, flexBasis: 116 },
  centredPreset: { width: '26%' },
  buttons: { flexDirection: 'row', flexGrow: 1, justifyContent: 'space-between' },
  atEnd: { justifyContent: 'flex-end' },
});

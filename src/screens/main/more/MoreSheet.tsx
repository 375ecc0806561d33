import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Sheet } from '../../../components/Sheet';
import { colors } from '../../../components/theme';
import { useAppNavigation } from '../../shared/useAppNavigation';
import { ControlArea } from '../ControlArea';
import { HistoryRow } from './HistoryRow';
import { MixerRow } from './MixerRow';
import { TempoRows } from './TempoRows';

/** What is used less than once a song. */
export function MoreSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  function leaveFor(route: 'Stage' | 'Midi'): void {
    onClose();
    navigation.navigate(route);
  }

  return (
    <Sheet title={t('main.more')} onClose={onClose}>
      <HistoryRow />
      <ControlArea>
        <View style={styles.rule} />
        <MixerRow />
        <View style={styles.rule} />
        <TempoRows />
        <View style={styles.rule} />
      </ControlArea>
      <ButtonRow>
        <Button icon="stage" label={t('main.stage')} onPress={() => leaveFor('Stage')} />
        <Button icon="midi" label={t('midi.title')} onPress={() => leaveFor('Midi')} />
      </ButtonRow>
    </Sheet>
  );
}

const styles = StyleSheet.create({ rule: { height: 1, backgroundColor: colors.line } });

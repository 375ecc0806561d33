import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LinkRow } from '../../../components/LinkRow';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { PARAMETERS, type ParameterId } from '../../../services/patch/parameters';
import { MidiLearnRow } from '../../midi/MidiLearnRow';
import { useAppNavigation } from '../../shared/useAppNavigation';
import { useParameterText } from '../../shared/useParameterText';
import { ParameterSwitch } from '../ParameterSwitch';
import { chapterOf } from './chapterOf';
import { ChoiceGrid } from './ChoiceGrid';
import { ValueForm } from './ValueForm';

/** One control up close: what it does, its exact value, its MIDI controller and its chapter. */
export function NumericEntrySheet({ id, onClose }: { id: ParameterId; onClose: () => void }) {
  const { t } = useTranslation();
  const { nameOf, hintOf } = useParameterText();
  const navigation = useAppNavigation();
  const parameter = PARAMETERS[id];

  function openChapter(): void {
    onClose();
    navigation.navigate('Chapter', { chapterId: chapterOf(id) });
  }

  return (
    <Sheet title={nameOf(id)} onClose={onClose}>
      <Text tone="quiet">{hintOf(id)}</Text>
      {parameter.kind === 'range' && <ValueForm id={id} row={parameter} onDone={onClose} />}
      {parameter.kind === 'choice' && <ChoiceGrid id={id} />}
      {parameter.kind === 'toggle' && <ParameterSwitch id={id} />}
      <View>
        <MidiLearnRow target={id} />
        <LinkRow label={t('main.entry.readMore')} onPress={openChapter} />
      </View>
    </Sheet>
  );
}

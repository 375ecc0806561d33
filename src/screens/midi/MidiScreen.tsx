import range from 'lodash-es/range';
import { useTranslation } from 'react-i18next';
import { ChoiceList } from '../../components/ChoiceList';
import { ScreenFrame } from '../../components/ScreenFrame';
import { Section } from '../../components/Section';
import { SelectRow } from '../../components/SelectRow';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { ANY_CHANNEL, CHANNEL_COUNT, PEDAL_MODES } from '../../services/midi/midiSettings';
import { midiSettingsChanged } from '../../services/midi/midiSlice';
import { isParameterId } from '../../services/patch/parameters';
import { useServices } from '../../services/Services';
import { useAppDispatch, useAppSelector } from '../../services/store/hooks';
import type { ScreenProps } from '../routes';
import { useParameterText } from '../shared/useParameterText';
import { MidiAccess } from './MidiAccess';
import { MidiLearnRow } from './MidiLearnRow';

export function MidiScreen({ navigation }: ScreenProps<'Midi'>) {
  const { t } = useTranslation();
  const { nameOf } = useParameterText();
  const { standalone } = useServices();
  const dispatch = useAppDispatch();
  const settings = useAppSelector((state) => state.midi.settings);
  const mappedIds = settings.mappings.map(({ target }) => target).filter(isParameterId);

  return (
    <ScreenFrame title={t('midi.title')} onBack={() => navigation.goBack()}>
      <Section title={t('midi.input')}>
        {standalone ? <MidiAccess /> : <Text tone="quiet">{t('midi.fromHost')}</Text>}
        <SelectRow
          label={t('midi.channel')}
          options={range(CHANNEL_COUNT + 1).map((number) => ({
            value: number,
            label: number === ANY_CHANNEL ? t('midi.anyChannel') : t('midi.channelNumber', { number }),
          }))}
          value={settings.channel}
          onChange={(channel) => dispatch(midiSettingsChanged({ channel }))}
        />
      </Section>

      <Section title={t('midi.pedal')}>
        <ChoiceList
          label={t('midi.pedalMode')}
          options={PEDAL_MODES.map((mode) => ({
            value: mode,
            label: t(`midi.modes.${mode}`),
            note: t(`midi.modeNotes.${mode}`),
          }))}
          value={settings.pedalMode}
          onChange={(pedalMode) => dispatch(midiSettingsChanged({ pedalMode }))}
        />
        <SwitchRow
          label={t('midi.reversed')}
          note={t('midi.reversedNote')}
          isOn={settings.pedalReversed}
          onChange={(pedalReversed) => dispatch(midiSettingsChanged({ pedalReversed }))}
        />
      </Section>

      <Section title={t('midi.mappings')}>
        <MidiLearnRow target="pedal" name={t('midi.pedal')} />
        <MidiLearnRow target="brake" name={t('midi.brake')} />
        {mappedIds.map((id) => (
          <MidiLearnRow key={id} target={id} name={nameOf(id)} />
        ))}
        <Text variant="note" tone="quiet">
          {t('midi.mappingsNote')}
        </Text>
      </Section>
    </ScreenFrame>
  );
}

import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { SwitchRow } from '../../components/SwitchRow';
import { midiSettingsChanged, selectMidiRefusal } from '../../services/midi/midiSlice';
import { useAppDispatch, useAppSelector } from '../../services/store/hooks';

/** The standalone app's MIDI switch, with the devices it found or the reason it found none. */
export function MidiAccess() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isEnabled = useAppSelector((state) => state.midi.settings.enabled);
  const names = useAppSelector((state) => state.midi.devices?.names.join(', '));
  const refusal = useAppSelector(selectMidiRefusal);
  const found = names ? t('midi.connected', { names }) : t('midi.noDevices');
  return (
    <>
      <SwitchRow
        label={t('midi.enabled')}
        note={isEnabled ? found : t('midi.enabledNote')}
        isOn={isEnabled}
        onChange={(enabled) => dispatch(midiSettingsChanged({ enabled }))}
      />
      {refusal && <Banner tone="error" message={t(`midi.${refusal}`)} />}
    </>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ChoiceList } from '../../components/ChoiceList';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { LinkRow } from '../../components/LinkRow';
import { ScreenFrame } from '../../components/ScreenFrame';
import { Section } from '../../components/Section';
import { Segmented } from '../../components/Segmented';
import { Text } from '../../components/Text';
import { firstSpokenLanguage, LANGUAGE_NAMES, LANGUAGES } from '../../services/language/languages';
import { useServices } from '../../services/Services';
import { resetToDefaults } from '../../services/settings/resetToDefaults';
import { KNOB_SENSITIVITIES, preferencesChanged } from '../../services/settings/settingsSlice';
import { useAppDispatch, useAppSelector } from '../../services/store/hooks';
import type { ScreenProps } from '../routes';
import { AboutSection } from './AboutSection';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  return (
    <ScreenFrame title={t('settings.title')} onBack={() => navigation.goBack()}>
      <LanguageSection />
      <SensitivitySection />
      <Section title={t('settings.controllers')}>
        <LinkRow
          label={t('settings.midi')}
          note={t('settings.midiNote')}
          onPress={() => navigation.navigate('Midi')}
        />
      </Section>
      <ResetSection />
      <AboutSection onShowLicences={() => navigation.navigate('Licences')} />
    </ScreenFrame>
  );
}

function LanguageSection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const chosen = useAppSelector((state) => state.settings.language);
  const deviceLanguage = firstSpokenLanguage(useServices().deviceLanguages);
  return (
    <Section title={t('settings.language')}>
      <ChoiceList<typeof chosen>
        label={t('settings.language')}
        options={[
          { value: 'device', label: t('settings.deviceLanguage'), note: LANGUAGE_NAMES[deviceLanguage] },
          ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
        ]}
        value={chosen}
        onChange={(language) => dispatch(preferencesChanged({ language }))}
      />
    </Section>
  );
}

function SensitivitySection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const chosen = useAppSelector((state) => state.settings.knobSensitivity);
  return (
    <Section title={t('settings.knobSensitivity')}>
      <Segmented
        label={t('settings.knobSensitivity')}
        options={KNOB_SENSITIVITIES.map((value) => ({ value, label: t(`settings.sensitivity.${value}`) }))}
        value={chosen}
        onChange={(knobSensitivity) => dispatch(preferencesChanged({ knobSensitivity }))}
      />
      <Text variant="note" tone="quiet">
        {t('settings.knobSensitivityNote')}
      </Text>
    </Section>
  );
}

function ResetSection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isAsking, setAsking] = useState(false);

  function reset(): void {
    setAsking(false);
    dispatch(resetToDefaults());
  }

  return (
    <Section title={t('settings.startOver')}>
      <Button icon="undo" label={t('settings.reset')} onPress={() => setAsking(true)} />
      {isAsking && (
        <ConfirmSheet
          title={t('settings.resetTitle')}
          message={t('settings.resetMessage')}
          confirmLabel={t('settings.resetConfirm')}
          onConfirm={reset}
          onCancel={() => setAsking(false)}
        />
      )}
    </Section>
  );
}

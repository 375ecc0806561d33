import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { version } from '../../../package.json';
import { LinkRow } from '../../components/LinkRow';
import { RowLabel, rowStyle } from '../../components/RowLabel';
import { Section } from '../../components/Section';

export function AboutSection({ onShowLicences }: { onShowLicences: () => void }) {
  const { t } = useTranslation();
  const facts = [
    { label: 'Gyrefold', note: t('settings.version', { version }) },
    { label: t('settings.privacy'), note: t('settings.privacyStatement') },
    { label: t('settings.translations'), note: t('settings.translationsNote') },
  ];
  return (
    <Section title={t('settings.about')}>
      {facts.map((fact) => (
        <View key={fact.label} style={rowStyle}>
          <RowLabel {...fact} />
        </View>
      ))}
      <LinkRow label={t('settings.licences')} note={t('settings.licencesNote')} onPress={onShowLicences} />
    </Section>
  );
}

import compact from 'lodash-es/compact';
import memoize from 'lodash-es/memoize';
import { useTranslation } from 'react-i18next';
import { GLOBAL_ROWS } from '../../services/patch/parameterTable';
import { BANDS } from '../../services/patch/parameters';
import { findFactoryPreset } from '../../services/presets/factoryPresets';
import type { PresetSummary } from '../../services/presets/preset';
import { useServices } from '../../services/Services';

const timeFormatOf = memoize(
  (locale: string) =>
    new Intl.DateTimeFormat(locale, {
      year: 'numeric',
      month: 'short',
      day: 'numeric',
      hour: 'numeric',
      minute: '2-digit',
    }),
);

/** The app's language in the device's region, which decides the order of day and month. */
const localeFor = (language: string, deviceLanguages: readonly string[]) =>
  deviceLanguages.find((tag) => new RegExp(`^${language}-[A-Z]{2}$`).test(tag)) ?? language;

/** The line under a preset's name: when the user last changed it, or what marks a factory sound out. */
export function usePresetNote({ id, updatedAt }: PresetSummary): string {
  const { t, i18n } = useTranslation();
  const { deviceLanguages } = useServices();
  const values = findFactoryPreset(id)?.values;
  if (!values) return timeFormatOf(localeFor(i18n.language, deviceLanguages)).format(new Date(updatedAt));
  const speed = GLOBAL_ROWS.speedMode.choices[values.speedMode];
  const amp = GLOBAL_ROWS['amp.type'].choices[values['amp.type']];
  const bandTraits = (['velocityPct', 'panPct'] as const).filter((field) =>
    BANDS.some((band) => values[`band${band}.${field}`] !== 0),
  );
  return [
    ...compact([speed, amp]).map((choice) => t(`parameters.choices.${choice}`)),
    ...(values.sync ? [t('parameters.fields.sync.label')] : []),
    ...bandTraits.map((field) => t(`parameters.fields.${field}.label`)),
  ].join(' · ');
}

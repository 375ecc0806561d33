import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { foldForSearch, splitSearchTerms } from '../../services/language/foldForSearch';
import { FACTORY_GROUPS, FACTORY_PRESETS } from '../../services/presets/factoryPresets';
import type { PresetSummary } from '../../services/presets/preset';
import { useAppSelector } from '../../services/store/hooks';

export type Row =
  | { kind: 'heading'; title: string; note: string }
  | { kind: 'message'; message: string }
  | { kind: 'preset'; preset: PresetSummary; isFirst: boolean; isLast: boolean };

function section(heading: Row, presets: readonly PresetSummary[]): Row[] {
  const rows = presets.map((preset, index): Row => ({
    kind: 'preset',
    preset,
    isFirst: index === 0,
    isLast: index === presets.length - 1,
  }));
  return rows.length > 0 ? [heading, ...rows] : [];
}

/** The user's presets and then the factory's groups, narrowed to those that have every word of the query. */
export function usePresetRows(query: string): Row[] {
  const { t } = useTranslation();
  const saved = useAppSelector((state) => state.presets.listing?.presets);
  return useMemo(() => {
    const terms = splitSearchTerms(query);
    const matches = (text: string) => terms.every((term) => foldForSearch(text).includes(term));

    const found = saved?.filter(({ name }) => matches(name)) ?? [];
    const note = found.length > 0 ? String(found.length) : '';
    const yours: Row = { kind: 'heading', title: t('presets.yours'), note };
    const userRows: Row[] =
      saved?.length === 0 && terms.length === 0
        ? [yours, { kind: 'message', message: t('presets.empty') }]
        : section(yours, found);

    const factoryRows = FACTORY_GROUPS.flatMap((group) => {
      const title = t(`presets.groups.${group}`);
      const members = FACTORY_PRESETS.filter(
        (preset) => preset.group === group && matches(`${preset.name} ${title}`),
      );
      return section({ kind: 'heading', title, note: t('presets.factory') }, members);
    });
    return [...userRows, ...factoryRows];
  }, [query, saved, t]);
}

import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { listPresets } from '../../services/presets/listPresets';
import { useAppDispatch, useAppSelector } from '../../services/store/hooks';

/** Says what is stored but missing from the list. */
export function ListProblems() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasFailed = useAppSelector(({ presets }) => presets.hasListingFailed);
  const counts = useAppSelector(({ presets }) => presets.listing?.unreadableCounts);
  if (hasFailed) {
    const retry = { label: t('common.retry'), onPress: () => void dispatch(listPresets()) };
    return <Banner tone="error" message={t('presets.readFailed')} action={retry} />;
  }
  return (['damaged', 'newer'] as const).map((reason) => {
    const count = counts?.[reason] ?? 0;
    return (
      count > 0 && (
        <Banner key={reason} tone="warning" message={t(`presets.unreadable.${reason}`, { count })} />
      )
    );
  });
}

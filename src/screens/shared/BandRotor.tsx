import { useTranslation } from 'react-i18next';
import { Rotor } from '../../components/Rotor';
import { bandColors } from '../../components/theme';
import type { Band } from '../../services/patch/parameters';
import { useAppSelector } from '../../services/store/hooks';
import { useLive } from './LiveScope';

/** A band's rotor, dimmed while a solo, its Level or the bypass keeps it from being heard. */
export function BandRotor({ band, size }: { band: Band; size: number }) {
  const { t } = useTranslation();
  const { shownRad, speedHz } = useLive().rotors[band];
  const sizePct = useAppSelector((state) => state.patch.values[`band${band}.sizePct`]);
  const isSilent = useAppSelector(
    ({ patch: { soloBands, values } }) =>
      (soloBands.length > 0 && !soloBands.includes(band)) ||
      values[`band${band}.levelDb`] === -Infinity ||
      values.bypass === 1,
  );
  return (
    <Rotor
      label={t('main.rotor', { band })}
      size={size}
      color={bandColors[band]}
      hornShare={sizePct / 100}
      isDimmed={isSilent}
      angleRad={shownRad}
      speedHz={speedHz}
    />
  );
}

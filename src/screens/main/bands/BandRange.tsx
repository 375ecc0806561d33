import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { Readout } from '../../../components/Readout';
import { CROSSOVER_IDS, limitCrossovers } from '../../../services/patch/crossovers';
import { roundAsShown } from '../../../services/patch/formatValue';
import type { Band } from '../../../services/patch/parameters';
import { GLOBAL_ROWS } from '../../../services/patch/parameterTable';
import { useAppSelector } from '../../../services/store/hooks';
import { useParameterText } from '../../shared/useParameterText';

/** The frequencies that a band covers, in few characters: "200 Hz – 1 kHz", "1 – 4 kHz". */
export function BandRange({ band }: { band: Band }) {
  const { t } = useTranslation();
  const { typeset } = useParameterText();
  const edgesHz = useAppSelector((state) => {
    const crossovers = limitCrossovers(state.patch.values);
    return [CROSSOVER_IDS[band - 2], CROSSOVER_IDS[band - 1]].map((id) => id && crossovers[id]);
  }, shallowEqual);

  const [low, high] = edgesHz.map((edgeHz) => {
    if (edgeHz === undefined) return null;
    const shownHz = roundAsShown(GLOBAL_ROWS.crossover1Hz, edgeHz);
    const [figures, unit] = shownHz < 1000 ? [shownHz, 'Hz'] : [shownHz / 1000, 'kHz'];
    return { figures: typeset(String(figures)), unit, text: typeset(`${figures} ${unit}`) };
  });

  function describe(): string {
    if (!low) return t('main.below', { frequency: high?.text });
    if (!high) return t('main.above', { frequency: low.text });
    return `${low.unit === high.unit ? low.figures : low.text} – ${high.text}`;
  }

  return (
    <Readout variant="value" tone="quiet">
      {describe()}
    </Readout>
  );
}

import type { Band } from '../../services/patch/parameters';
import { useSpeedText } from './LiveScope';
import { useParameterText } from './useParameterText';

/** A rotor's live speed in hertz, as bare figures to put inside a Text. */
export function RotorSpeed({ band }: { band: Band }) {
  return useParameterText().typeset(useSpeedText(band));
}

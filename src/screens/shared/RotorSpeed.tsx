import { useIsFocused } from '@react-navigation/native';
import { getBandItem, type Band } from '../../services/patch/parameters';
import { useAppSelector } from '../../services/store/hooks';
import { useParameterText } from './useParameterText';

/** A rotor's live speed in hertz, as a string to put inside a Text. A covered screen keeps its last value. */
export function RotorSpeed({ band }: { band: Band }) {
  const isFocused = useIsFocused();
  const speedText = useAppSelector(
    ({ live }) => getBandItem(live.rotors, band).currentHz.toFixed(2),
    (previous, next) => previous === next || !isFocused,
  );
  return useParameterText().typeset(speedText);
}

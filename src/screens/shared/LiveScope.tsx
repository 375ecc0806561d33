import { useIsFocused } from '@react-navigation/native';
import { createContext, use, type ReactNode } from 'react';
import type { LiveValues } from '../../services/live/createLiveValues';
import { useLiveValues } from '../../services/live/useLiveValues';
import type { Band } from '../../services/patch/parameters';

const ValuesContext = createContext<LiveValues | null>(null);
const SpeedTextsContext = createContext<readonly string[]>([]);

/** Feeds the meters and rotors inside it, for as long as no other screen covers theirs. */
export function LiveScope({ children }: { children: ReactNode }) {
  const { values, speedTexts } = useLiveValues(useIsFocused());
  return (
    <ValuesContext value={values}>
      <SpeedTextsContext value={speedTexts}>{children}</SpeedTextsContext>
    </ValuesContext>
  );
}

export function useLive(): LiveValues {
  const values = use(ValuesContext);
  if (values === null) throw new Error('useLive needs a LiveScope above it.');
  return values;
}

export function useSpeedText(band: Band): string {
  return use(SpeedTextsContext)[band - 1] ?? '';
}

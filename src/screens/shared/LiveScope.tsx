import { useIsFocused } from '@react-navigation/native';
import { createContext, use, type ReactNode } from 'react';
import type { LiveValues } from '../../services/live/createLiveValues';
import { useLiveValues } from '../../services/live/useLiveValues';

const LiveContext = createContext<LiveValues | null>(null);

/** Drives the meters and rotors inside it while their screen is focused. */
export function LiveScope({ children }: { children: ReactNode }) {
  return <LiveContext value={useLiveValues(useIsFocused())}>{children}</LiveContext>;
}

export function useLive(): LiveValues {
  const values = use(LiveContext);
  if (values === null) throw new Error('useLive must be called inside a LiveScope.');
  return values;
}

import { useIsFocused } from '@react-navigation/native';
import { createContext, use, useState, type ReactNode } from 'react';
import { DragArea } from '../../components/slider/DragArea';
import type { ParameterId } from '../../services/patch/parameters';
import type { KnobSensitivity } from '../../services/settings/settingsSlice';
import { useAppSelector } from '../../services/store/hooks';
import { NumericEntrySheet } from './entry/NumericEntrySheet';

const KNOB_TRAVEL: Record<KnobSensitivity, number> = { low: 400, normal: 200, high: 100 };

const OpenEntryContext = createContext<((id: ParameterId) => void) | null>(null);

/** Gives the controls inside it their feel, and their Numeric Entry sheet. */
export function ControlArea({ zoom = 1, children }: { zoom?: number; children: ReactNode }) {
  const sensitivity = useAppSelector((state) => state.settings.knobSensitivity);
  const [entryId, setEntryId] = useState<ParameterId | null>(null);
  const isFocused = useIsFocused();
  return (
    <OpenEntryContext value={setEntryId}>
      <DragArea knobTravel={KNOB_TRAVEL[sensitivity]} zoom={zoom}>
        {children}
      </DragArea>
      {entryId !== null && isFocused && <NumericEntrySheet id={entryId} onClose={() => setEntryId(null)} />}
    </OpenEntryContext>
  );
}

export function useOpenEntry(id: ParameterId): () => void {
  const open = use(OpenEntryContext);
  return () => open?.(id);
}

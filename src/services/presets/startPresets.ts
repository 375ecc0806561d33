import { presetLabelled } from '../patch/patchSlice';
import type { ServiceContext } from '../store/ServiceContext';
import { findFactoryPreset } from './factoryPresets';
import { loadProgram } from './loadPreset';
import { labelOf } from './preset';
import { readRecord } from './presetRecords';
import { baselineSet } from './presetsSlice';
import { selectCurrentPreset } from './selectCurrentPreset';

/** Keeps track of the sound's preset, however the sound arrived, and answers MIDI program changes. */
export function startPresets({ services, dispatch, getState, onChange, onEngine }: ServiceContext): void {
  const hasBaseline = (id: string) => Object.hasOwn(getState().presets.baselines, id);

  async function readBaseline(id: string): Promise<void> {
    if (findFactoryPreset(id) || hasBaseline(id)) return;
    const reading = await readRecord(services.presetStorage, id).catch(() => 'missing' as const);
    if (!hasBaseline(id))
      dispatch(baselineSet({ id, values: typeof reading === 'string' ? null : reading.values }));
  }

  // Another window may have renamed the preset, and undo may bring an old name back.
  function followName(): void {
    const { patch, presets } = getState();
    const listed = presets.listing?.presets.find(({ id }) => id === patch.preset?.id);
    if (listed && listed.name !== patch.preset?.name) dispatch(presetLabelled(labelOf(listed)));
  }

  onChange((state) => selectCurrentPreset(state).id, readBaseline);
  onChange((state) => state.presets.listing, followName);
  // MIDI counts programs from 0, and the keyboards that send them from 1.
  if (services.standalone)
    onEngine('programChange', ({ program }) => void dispatch(loadProgram(program + 1)));
}

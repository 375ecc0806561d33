import memoize from 'lodash-es/memoize';
import records from '../../../assets/presets/factory.json';
import { fromPatch } from '../patch/nestedPatch';
import { summaryOf, type Preset } from './preset';

export const FACTORY_GROUPS = ['organ', 'guitar', 'keys', 'voice', 'rhythm', 'experimental'] as const;

interface FactoryPreset extends Preset {
  group: (typeof FACTORY_GROUPS)[number];
}

/** Decoded on first use, because start-up needs only one. */
const decodePatch = memoize((patch: object) => fromPatch(patch).values);

/** A preset's position in the file is its program number, so new ones go at the end. */
export const FACTORY_PRESETS = records.map((record, index) => ({
  ...summaryOf({ ...record, program: index + 1 }),
  group: record.group,
  get values() {
    return decodePatch(record.patch);
  },
})) as [FactoryPreset, ...FactoryPreset[]];

export const [DEFAULT_PRESET] = FACTORY_PRESETS;

const BY_ID = new Map(FACTORY_PRESETS.map((preset) => [preset.id, preset]));

export const findFactoryPreset = (id: string): Preset | undefined => BY_ID.get(id);

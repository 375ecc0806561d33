import * as z from 'zod/mini';
import { PARAMETER_LIST } from '../patch/parameters';
import { ANY_CHANNEL, CHANNEL_COUNT, PEDAL_MODES, type MidiSettings } from './midiSettings';

const LAST_CONTROLLER = 119;

export const midiSettingsSchema = z.object({
  enabled: z.boolean(),
  channel: z.int().check(z.gte(ANY_CHANNEL), z.lte(CHANNEL_COUNT)),
  pedalMode: z.enum(PEDAL_MODES),
  pedalReversed: z.boolean(),
  mappings: z.array(
    z.object({
      controller: z.int().check(z.gte(0), z.lte(LAST_CONTROLLER)),
      target: z.enum(['pedal', 'brake', ...PARAMETER_LIST.map(({ id }) => id)]),
    }),
  ),
}) satisfies z.ZodMiniType<MidiSettings>;

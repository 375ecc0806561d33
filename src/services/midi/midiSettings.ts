import type { ParameterId } from '../patch/parameters';

/** What the speed pedal does, in the order of the engine's `PedalMode`. */
export const PEDAL_MODES = ['toggle', 'momentary', 'brake'] as const;
export type PedalMode = (typeof PEDAL_MODES)[number];

export type MidiTarget = 'pedal' | 'brake' | ParameterId;

export interface MidiMapping {
  /** 0 to 119. A controller moves one target. */
  controller: number;
  target: MidiTarget;
}

export const ANY_CHANNEL = 0;
export const CHANNEL_COUNT = 16;

export interface MidiSettings {
  /** Whether a standalone shell opens the MIDI devices. A plugin always hears its host. */
  enabled: boolean;
  /** `ANY_CHANNEL`, or 1 to 16. */
  channel: number;
  pedalMode: PedalMode;
  pedalReversed: boolean;
  mappings: MidiMapping[];
}

export const DEFAULT_MIDI_SETTINGS: MidiSettings = {
  enabled: true,
  channel: ANY_CHANNEL,
  pedalMode: 'toggle',
  pedalReversed: false,
  mappings: [
    { controller: 1, target: 'speedMode' },
    { controller: 64, target: 'pedal' },
  ],
};

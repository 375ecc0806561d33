import { Text } from 'react-native';
import type { Services } from '../../src/services/Services';
import { createMemoryStorage } from './createMemoryStorage';
import { createStandInEngine } from './createStandInEngine';

/** A standalone shell in which the user grants everything and cancels every dialog. */
export function createStandInServices(overrides: Partial<Services> = {}) {
  return {
    engine: createStandInEngine(),
    settingsStorage: createMemoryStorage(),
    presetStorage: createMemoryStorage(),
    userFiles: { openText: async () => null, saveText: async () => false },
    keyboard: { onKeyPress: () => () => undefined },
    deviceLanguages: ['en-GB'],
    HtmlView: ({ html, title }) => <Text aria-label={title}>{html}</Text>,
    standalone: {
      audioFiles: { pick: async () => null, discard: async () => undefined, saveExport: async () => false },
      microphone: { request: async () => 'granted', openSettings: null },
      midiNeedsPermission: false,
    },
    ...overrides,
  } satisfies Services;
}

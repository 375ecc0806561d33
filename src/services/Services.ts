import { createContext, use, type ComponentType } from 'react';
import type { AudioEngine } from './engine/AudioEngine';
import type { HtmlViewProps } from './manual/HtmlViewProps';
import type { HardwareKeyboard } from './platform/HardwareKeyboard';
import type { UserFiles } from './platform/UserFiles';
import type { StandaloneServices } from './playback/StandaloneServices';
import type { KeyValueStorage, SettingsStorage } from './storage/KeyValueStorage';

/** Everything that differs between shells. An entry point builds these and hands them to `App`. */
export interface Services {
  engine: AudioEngine;
  settingsStorage: SettingsStorage;
  /** Other windows and plugin instances may write to this at any time. */
  presetStorage: KeyValueStorage;
  userFiles: UserFiles;
  keyboard: HardwareKeyboard;
  /** BCP 47 tags, in order of preference. */
  deviceLanguages: readonly string[];
  HtmlView: ComponentType<HtmlViewProps>;
  /** Null inside a plugin host. */
  standalone: StandaloneServices | null;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (services === null) throw new Error('useServices needs a ServicesContext above it.');
  return services;
}

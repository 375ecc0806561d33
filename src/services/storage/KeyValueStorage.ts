import type { AsyncStorage } from '@react-native-async-storage/async-storage';

/** The part of async-storage that the plugin's folder of files offers too. Each write is atomic. */
export type KeyValueStorage = Pick<AsyncStorage, 'getMany' | 'setMany' | 'removeMany' | 'getAllKeys'>;

export type SettingsStorage = Pick<KeyValueStorage, 'getMany' | 'setMany'>;

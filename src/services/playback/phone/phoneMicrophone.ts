import { Platform } from 'react-native';
import { openSettings, PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type { Microphone } from '../StandaloneServices';

const PERMISSION = Platform.OS === 'ios' ? PERMISSIONS.IOS.MICROPHONE : PERMISSIONS.ANDROID.RECORD_AUDIO;

export const phoneMicrophone: Microphone = {
  request: async () => ((await request(PERMISSION)) === RESULTS.GRANTED ? 'granted' : 'denied'),
  openSettings: () => openSettings('application'),
};

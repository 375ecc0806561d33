import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { getLocales } from 'react-native-localize';
import { createAudioEngine } from '../../engine/createAudioEngine';
import { connectToModule } from '../../engine/phone/connectToModule';
import NativeGyrefold from '../../engine/phone/specs/NativeGyrefold';
import { PhoneHtmlView } from '../../manual/phone/PhoneHtmlView';
import { createPhoneAudioFiles } from '../../playback/phone/createPhoneAudioFiles';
import { phoneMicrophone } from '../../playback/phone/phoneMicrophone';
import type { Services } from '../../Services';
import { createShellStorage } from '../../storage/native/createShellStorage';
import { createPhoneKeyboard } from './createPhoneKeyboard';
import { createPhoneUserFiles } from './createPhoneUserFiles';

export function createPhoneServices(): Services {
  const { transport, request } = connectToModule(NativeGyrefold);
  const storage = createAsyncStorage('gyrefold');
  return {
    engine: createAudioEngine(transport),
    settingsStorage: storage,
    // The AUv3 extension cannot read async-storage's database, so iOS keeps presets in the App Group.
    presetStorage: Platform.OS === 'ios' ? createShellStorage(request, 'presets') : storage,
    userFiles: createPhoneUserFiles(request),
    keyboard: createPhoneKeyboard(NativeGyrefold),
    deviceLanguages: getLocales().map(({ languageTag }) => languageTag),
    HtmlView: PhoneHtmlView,
    standalone: {
      audioFiles: createPhoneAudioFiles(request),
      microphone: phoneMicrophone,
      midiNeedsPermission: false,
    },
  };
}

import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createAudioEngine } from '../src/services/engine/createAudioEngine';
import type { EngineTransport } from '../src/services/engine/protocol';
import { FrameHtmlView } from '../src/services/manual/browser/FrameHtmlView';
import { browserUserFiles } from '../src/services/platform/browser/browserUserFiles';
import { pageKeyboard } from '../src/services/platform/browser/pageKeyboard';
import { browserAudioFiles } from '../src/services/playback/browser/browserAudioFiles';
import { browserMicrophone } from '../src/services/playback/browser/browserMicrophone';
import type { Services } from '../src/services/Services';
import { localSettingsStorage } from '../src/services/storage/browser/localSettingsStorage';

export function createBrowserServices(transport: EngineTransport) {
  return {
    engine: createAudioEngine(transport),
    settingsStorage: localSettingsStorage,
    presetStorage: createAsyncStorage('gyrefold'),
    userFiles: browserUserFiles,
    keyboard: pageKeyboard,
    deviceLanguages: navigator.languages,
    HtmlView: FrameHtmlView,
    standalone: { audioFiles: browserAudioFiles, microphone: browserMicrophone, midiNeedsPermission: true },
  } satisfies Services;
}

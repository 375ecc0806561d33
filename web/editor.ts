// The page inside the plugin's editor and the desktop app.
import { createAudioEngine } from '../src/services/engine/createAudioEngine';
import { connectToShell } from '../src/services/engine/native/connectToShell';
import type { ViewBridge } from '../src/services/engine/editor/ViewBridge';
import { FrameHtmlView } from '../src/services/manual/browser/FrameHtmlView';
import { pageKeyboard } from '../src/services/platform/browser/pageKeyboard';
import { createShellUserFiles } from '../src/services/platform/editor/createShellUserFiles';
import { leaveSpaceToHost } from '../src/services/platform/editor/leaveSpaceToHost';
import { createDesktopServices } from '../src/services/playback/editor/createDesktopServices';
import { createShellStorage } from '../src/services/storage/native/createShellStorage';
import { mountApp } from './mountApp';

declare const gyrefoldView: ViewBridge;

const { transport, request } = connectToShell({
  sendCommand: gyrefoldView.send,
  sendRequest: gyrefoldView.send,
  setListener: gyrefoldView.listen,
});

void request('describeShell', {}).then(({ standalone }) => {
  if (!standalone) leaveSpaceToHost(gyrefoldView);
  mountApp({
    engine: createAudioEngine(transport),
    settingsStorage: createShellStorage(request, 'settings'),
    presetStorage: createShellStorage(request, 'presets'),
    userFiles: createShellUserFiles(request),
    keyboard: pageKeyboard,
    deviceLanguages: navigator.languages,
    HtmlView: FrameHtmlView,
    standalone: standalone ? createDesktopServices(request) : null,
  });
});

import type { PickedTextFile } from '../../platform/UserFiles';
import type { AudioFile } from '../../playback/StandaloneServices';

export type StoreName = 'presets' | 'settings';

/** What the page can ask of the C++ around it. engine/control/PageServices.h holds the other half. */
interface ShellMethods {
  describeShell: (params: object) => { standalone: boolean };
  'storage.getMany': (params: { store: StoreName; keys: string[] }) => Record<string, string | null>;
  'storage.setMany': (params: { store: StoreName; entries: Record<string, string> }) => void;
  'storage.removeMany': (params: { store: StoreName; keys: string[] }) => void;
  'storage.getAllKeys': (params: { store: StoreName }) => string[];
  'userFiles.openText': (params: { maxBytes: number }) => PickedTextFile | null;
  'userFiles.saveText': (params: { fileName: string; text: string }) => boolean;
  'audioFiles.pick': (params: object) => AudioFile | null;
  'audioFiles.saveExport': (params: { fileName: string; uri: string }) => boolean;
}

/** Rejects with the shell's reason when it fails. */
export type ShellRequest = <Method extends keyof ShellMethods>(
  method: Method,
  params: Parameters<ShellMethods[Method]>[0],
) => Promise<ReturnType<ShellMethods[Method]>>;

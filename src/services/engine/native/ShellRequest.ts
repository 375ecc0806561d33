import type { PickedTextFile } from '../../platform/UserFiles';
import type { AudioFile } from '../../playback/StandaloneServices';

export type StoreName = 'presets' | 'settings';

/** The requests that engine/control/PageServices.h and engine/turbomodule/PhoneFiles.h serve. */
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
  'phoneFiles.readText': (params: { uri: string; maxBytes: number }) => string | null;
  'phoneFiles.stageText': (params: { fileName: string; text: string }) => string;
  'phoneFiles.stageExport': (params: { fileName: string; uri: string }) => string;
  'phoneFiles.remove': (params: { uri: string }) => void;
}

/** Rejects with the shell's reason when it fails. */
export type ShellRequest = <Method extends keyof ShellMethods>(
  method: Method,
  params: Parameters<ShellMethods[Method]>[0],
) => Promise<ReturnType<ShellMethods[Method]>>;

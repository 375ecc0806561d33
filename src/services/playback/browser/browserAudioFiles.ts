import { chooseFile, download } from '../../platform/browser/fileDialogs';
import type { AudioFiles } from '../StandaloneServices';
import { inspectAudioFile } from './inspectAudioFile';

// A page cannot open the user's file again by itself, so it keeps a copy.
const openCopies = () => caches.open('gyrefold-picked-files');
const isCopy = (uri: string) => !uri.startsWith('blob:');

export async function readPickedFile(uri: string): Promise<Blob> {
  const response = await (isCopy(uri) ? (await openCopies()).match(uri) : fetch(uri));
  if (response === undefined) throw new Error('The copy of the file is gone.');
  return response.blob();
}

async function keep(file: File): Promise<string> {
  try {
    await inspectAudioFile(file);
  } catch {
    // The engine will refuse it and say why, so gigabytes need not be copied first.
    return URL.createObjectURL(file);
  }
  const uri = `/picked/${crypto.randomUUID()}`;
  await (await openCopies()).put(uri, new Response(file));
  return uri;
}

export const browserAudioFiles: AudioFiles = {
  async pick() {
    // A filter would hide files whose extension is wrong or missing.
    const file = await chooseFile();
    return file && { name: file.name, uri: await keep(file) };
  },
  async discard(uri) {
    if (isCopy(uri)) await (await openCopies()).delete(uri);
    else URL.revokeObjectURL(uri);
  },
  saveExport(fileName, uri) {
    download(fileName, uri);
    return Promise.resolve(true);
  },
};

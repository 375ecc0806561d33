import { chooseFile, download } from '../../platform/browser/fileDialogs';
import type { AudioFiles } from '../StandaloneServices';

export const browserAudioFiles: AudioFiles = {
  async pick() {
    const file = await chooseFile();
    return file && { name: file.name, uri: URL.createObjectURL(file) };
  },
  discard: (uri) => Promise.resolve(URL.revokeObjectURL(uri)),
  saveExport(fileName, uri) {
    download(fileName, uri);
    return Promise.resolve(true);
  },
};

import type { ShellRequest } from '../../engine/native/ShellRequest';
import { copyDocument, pickDocument, saveStagedFile } from '../../platform/phone/documentDialogs';
import type { AudioFiles } from '../StandaloneServices';

/** `documents:<subdirectory>/<file>`, which stays valid when an iOS update moves the app's container. */
const toDocumentsUri = (localUri: string) => `documents:${localUri.split('/').slice(-2).join('/')}`;

export function createPhoneAudioFiles(request: ShellRequest): AudioFiles {
  return {
    async pick() {
      const document = await pickDocument();
      if (!document) return null;
      const { uri, name, sizeBytes } = document;
      // The picker fails to copy an empty file on Android. The player reports the original URI as unplayable.
      if (sizeBytes === 0) return { uri, name };
      return { uri: toDocumentsUri(await copyDocument(uri, 'documentDirectory')), name };
    },

    discard: (uri) => request('phoneFiles.remove', { uri }),

    async saveExport(fileName, exportUri) {
      const uri = await request('phoneFiles.stageExport', { fileName, uri: exportUri });
      return saveStagedFile(request, { uri, fileName, mimeType: 'audio/x-wav' });
    },
  };
}

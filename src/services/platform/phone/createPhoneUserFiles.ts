import type { ShellRequest } from '../../engine/native/ShellRequest';
import type { UserFiles } from '../UserFiles';
import { copyDocument, pickDocument, saveStagedFile } from './documentDialogs';

export function createPhoneUserFiles(request: ShellRequest): UserFiles {
  return {
    async openText(maxBytes) {
      const document = await pickDocument();
      if (!document) return null;
      const { name, sizeBytes } = document;
      // The picker fails to copy an empty file on Android.
      if (sizeBytes === 0) return { name, text: '' };
      if (sizeBytes !== null && sizeBytes > maxBytes) return { name, text: null };

      const uri = await copyDocument(document.uri, 'cachesDirectory');
      try {
        return { name, text: await request('phoneFiles.readText', { uri, maxBytes }) };
      } finally {
        await request('phoneFiles.remove', { uri });
      }
    },

    async saveText(fileName, text) {
      const uri = await request('phoneFiles.stageText', { fileName, text });
      return saveStagedFile(request, { uri, fileName, mimeType: 'application/json' });
    },
  };
}

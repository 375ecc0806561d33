import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
  type KeepLocalCopyOptions,
} from '@react-native-documents/picker';
import type { ShellRequest } from '../../engine/native/ShellRequest';

/** The picker rejects when the user cancels. */
function ignoreCancellation(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
  throw error;
}

/** Offers every file type, because extensions and MIME types are often wrong. Null if the user cancels. */
export async function pickDocument() {
  const [document] = (await pick().catch(ignoreCancellation)) ?? [];
  return document ? { uri: document.uri, name: document.name ?? '', sizeBytes: document.size } : null;
}

/** Copies a picked file, whose own URI expires, into a new subdirectory of `destination`. Returns its URI. */
export async function copyDocument(uri: string, destination: KeepLocalCopyOptions['destination']) {
  const [copy] = await keepLocalCopy({ files: [{ uri, fileName: 'copy' }], destination });
  if (copy.status === 'error') throw new Error(copy.copyError);
  return copy.localUri;
}

/** Shows the save dialog for a staged file, then deletes that file. False if the user cancels. */
export async function saveStagedFile(
  request: ShellRequest,
  { uri, fileName, mimeType }: { uri: string; fileName: string; mimeType: string },
): Promise<boolean> {
  try {
    const dialog = saveDocuments({ sourceUris: [uri], fileName, mimeType, copy: true });
    const [saved] = (await dialog.catch(ignoreCancellation)) ?? [];
    if (saved?.error) throw new Error(saved.error);
    return saved !== undefined;
  } finally {
    await request('phoneFiles.remove', { uri });
  }
}

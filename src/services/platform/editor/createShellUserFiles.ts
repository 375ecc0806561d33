import type { ShellRequest } from '../../engine/native/ShellRequest';
import type { UserFiles } from '../UserFiles';

export function createShellUserFiles(request: ShellRequest): UserFiles {
  return {
    openText: (maxBytes) => request('userFiles.openText', { maxBytes }),
    saveText: (fileName, text) => request('userFiles.saveText', { fileName, text }),
  };
}

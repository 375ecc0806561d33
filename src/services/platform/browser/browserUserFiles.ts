import type { UserFiles } from '../UserFiles';
import { chooseFile, download } from './fileDialogs';

export const browserUserFiles: UserFiles = {
  async openText(maxBytes) {
    const file = await chooseFile('.json,application/json,text/plain');
    return file && { name: file.name, text: file.size > maxBytes ? null : await file.text() };
  },
  saveText(fileName, text) {
    download(fileName, URL.createObjectURL(new Blob([text], { type: 'application/json' })));
    return Promise.resolve(true);
  },
};

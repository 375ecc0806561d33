import { noticeDismissed, noticeShown } from '../notices/noticesSlice';
import type { AppThunk } from '../store/createStore';
import { filePicked } from './playbackSlice';

/** Lets the user choose a file, which becomes the source. */
export function pickFile(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { standalone }) => {
    try {
      const file = await standalone?.audioFiles.pick();
      if (!file) return;
      dispatch(noticeDismissed('source.fileNotKept'));
      dispatch(filePicked(file));
    } catch {
      dispatch(noticeShown({ tone: 'error', messageKey: 'source.fileNotKept' }));
    }
  };
}

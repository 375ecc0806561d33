import { noticeDismissed, noticeShown, type Notice } from '../notices/noticesSlice';
import type { Services } from '../Services';
import type { AppThunk } from '../store/createStore';

/** Resolves to whether it was done. If not, the user has been told why. */
export type PresetTask = AppThunk<Promise<boolean>>;

const lastTasks = new WeakMap<Services, Promise<unknown>>();

/** Runs a task after this window's earlier ones, so that each sees what the last one left. */
export function inTurn(failureKey: Notice['messageKey'], task: PresetTask): PresetTask {
  return (dispatch, _getState, services) => {
    const outcome = Promise.resolve(lastTasks.get(services)).then(async () => {
      try {
        const isDone = await dispatch(task);
        dispatch(noticeDismissed(failureKey));
        return isDone;
      } catch {
        dispatch(noticeShown({ tone: 'error', messageKey: failureKey }));
        return false;
      }
    });
    lastTasks.set(services, outcome);
    return outcome;
  };
}

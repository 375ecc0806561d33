import { noticeDismissed, noticeShown, type Notice } from '../notices/noticesSlice';
import type { Services } from '../Services';
import type { AppThunk } from '../store/createStore';

/** Resolves to whether it was done. */
export type PresetTask = AppThunk<Promise<boolean>>;

const lastTasks = new WeakMap<Services, Promise<unknown>>();

/** Runs a task after this window's earlier ones, so that each sees what the last one left. */
export function inTurn(task: PresetTask): PresetTask {
  return (dispatch, _getState, services) => {
    const run = () => dispatch(task);
    const outcome = Promise.resolve(lastTasks.get(services)).then(run, run);
    lastTasks.set(services, outcome);
    return outcome;
  };
}

/** Shows an error if the task fails, and takes it away once such a task works again. */
export function orReport(messageKey: Notice['messageKey'], task: PresetTask): PresetTask {
  return async (dispatch) => {
    try {
      const isDone = await dispatch(task);
      if (isDone) dispatch(noticeDismissed(messageKey));
      return isDone;
    } catch {
      dispatch(noticeShown({ tone: 'error', messageKey }));
      return false;
    }
  };
}

export const storageTask: typeof orReport = (failureKey, task) => orReport(failureKey, inTurn(task));

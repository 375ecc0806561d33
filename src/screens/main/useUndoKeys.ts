import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { stepRequested } from '../../services/history/historySlice';
import { useServices } from '../../services/Services';
import { useAppDispatch } from '../../services/store/hooks';

/** Ctrl or Cmd with Z undoes, and with Shift+Z or Y redoes, while the result can be seen. */
export function useUndoKeys(): void {
  const { keyboard } = useServices();
  const dispatch = useAppDispatch();
  useFocusEffect(
    useCallback(
      () =>
        keyboard.onKeyPress(({ key, withCommand, withShift }) => {
          const letter = key.toLowerCase();
          if (!withCommand || (letter !== 'z' && letter !== 'y')) return false;
          dispatch(stepRequested(letter === 'y' || withShift ? 'redo' : 'undo'));
          return true;
        }),
      [dispatch, keyboard],
    ),
  );
}

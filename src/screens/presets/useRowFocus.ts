import { useCallback, useRef, useState, type KeyboardEvent } from 'react';
import type { View } from 'react-native';
import type { TouchableProps } from '../../components/Touchable';
import type { Row } from './usePresetRows';

type Column = 'load' | 'actions';

export type GetFocusProps = (
  rowIndex: number,
  column: Column,
) => Pick<TouchableProps, 'ref' | 'onFocus' | 'onBlur' | 'onKeyDown'>;

/** Returns null for a key that keeps the focus in the same row. */
function getFocusMove({ key, shiftKey }: KeyboardEvent, column: Column) {
  if (key === 'ArrowDown') return { rowOffset: 1, column };
  if (key === 'ArrowUp') return { rowOffset: -1, column };
  if (key === 'Tab' && column === 'actions' && !shiftKey) return { rowOffset: 1, column: 'load' };
  if (key === 'Tab' && column === 'load' && shiftKey) return { rowOffset: -1, column: 'actions' };
  return null;
}

/** Moves keyboard focus in row order. FlashList recycles cells, so DOM order differs from it. */
export function useRowFocus(rows: readonly Row[]) {
  const buttons = useRef(new Map<string, View | null>());
  const [focusedIndex, setFocusedIndex] = useState<number | null>(null);

  const getFocusProps = useCallback<GetFocusProps>(
    (rowIndex, column) => ({
      ref: (button) => {
        buttons.current.set(`${rowIndex} ${column}`, button);
        return () => void buttons.current.delete(`${rowIndex} ${column}`);
      },
      onFocus: () => setFocusedIndex(rowIndex),
      onBlur: () => setFocusedIndex(null),
      onKeyDown: (event) => {
        const move = getFocusMove(event, column);
        if (!move) return;
        let nextIndex = rowIndex + move.rowOffset;
        while (rows[nextIndex]?.kind === 'heading') nextIndex += move.rowOffset;
        if (rows[nextIndex]?.kind !== 'preset') return;
        event.preventDefault();
        buttons.current.get(`${nextIndex} ${move.column}`)?.focus();
      },
    }),
    [rows],
  );

  // While a row has the focus it is the only tab stop, so Tab exits the list at its first and last row.
  const isTabStop = (rowIndex: number) => focusedIndex === null || focusedIndex === rowIndex;
  return { getFocusProps, isTabStop };
}

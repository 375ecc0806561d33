import { useCallback, useLayoutEffect, useRef } from 'react';

/** One lasting function that calls the newest callback, so that a render rebuilds no gesture. */
export function useLatest<Args extends unknown[]>(callback: (...args: Args) => void) {
  const latest = useRef(callback);
  useLayoutEffect(() => {
    latest.current = callback;
  });
  return useCallback((...args: Args) => latest.current(...args), []);
}

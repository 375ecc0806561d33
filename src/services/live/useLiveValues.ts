import { useCallback, useEffect, useState } from 'react';
import { useFrameCallback, type FrameInfo } from 'react-native-reanimated';
import { selectIsReporting } from '../engine/connectionSlice';
import { useServices } from '../Services';
import { useAppSelector, useAppStore } from '../store/hooks';
import { createLiveValues, type LiveValues } from './createLiveValues';
import { advanceRotor } from './rotorMotion';

function useRotorAnimation({ rotors }: LiveValues, isActive: boolean): void {
  const advanceRotors = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      for (const rotor of Object.values(rotors)) advanceRotor(rotor, (timeSincePreviousFrame ?? 0) / 1000);
    },
    [rotors],
  );
  const frameCallback = useFrameCallback(advanceRotors, false);
  useEffect(() => frameCallback.setActive(isActive), [frameCallback, isActive]);
}

/** Meters and rotors as shared values. They start from the store, and follow the engine while `isVisible`. */
export function useLiveValues(isVisible: boolean): LiveValues {
  const { engine } = useServices();
  const store = useAppStore();
  const isRunning = useAppSelector((state) => state.connection.isRunning);
  const [values] = useState(() => createLiveValues(store.getState().live));
  useRotorAnimation(values, useAppSelector(selectIsReporting) && isVisible);

  useEffect(() => {
    if (isVisible) values.resetTo(store.getState().live);
    if (!isVisible || !isRunning) return undefined;
    // The store notifies in batches, which would skip reports and the clips in them.
    const unsubscribeMeters = engine.on('meters', values.showMeters);
    const unsubscribeRotors = engine.on('rotors', ({ rotors }) => values.showRotors(rotors));
    return () => {
      unsubscribeMeters();
      unsubscribeRotors();
    };
  }, [engine, isRunning, isVisible, store, values]);

  return values;
}

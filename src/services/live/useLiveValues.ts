import isEqual from 'lodash-es/isEqual';
import throttle from 'lodash-es/throttle';
import { useCallback, useEffect, useState } from 'react';
import { useFrameCallback, type FrameInfo } from 'react-native-reanimated';
import { selectIsReporting } from '../engine/connectionSlice';
import { useAppSelector, useAppStore } from '../store/hooks';
import { createLiveValues, type LiveValues } from './createLiveValues';
import type { LiveState } from './liveSlice';
import { advanceRotor } from './rotorMotion';

/** Figures that change faster than this cannot be read. */
const READ_OUT_MS = 100;

const speedTextsOf = ({ rotors }: LiveState) => rotors.map(({ currentHz }) => currentHz.toFixed(2));

function useTurningRotors({ rotors }: LiveValues, isTurning: boolean): void {
  const turn = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      for (const rotor of Object.values(rotors)) advanceRotor(rotor, (timeSincePreviousFrame ?? 0) / 1000);
    },
    [rotors],
  );
  const frames = useFrameCallback(turn, false);
  useEffect(() => frames.setActive(isTurning), [frames, isTurning]);
}

/** The one subscriber that copies meters and rotors out of the store. Unless shown, it does nothing. */
export function useLiveValues(isShown: boolean) {
  const store = useAppStore();
  const [values] = useState(() => createLiveValues(store.getState().live));
  const [speedTexts, setSpeedTexts] = useState(() => speedTextsOf(store.getState().live));
  useTurningRotors(values, useAppSelector(selectIsReporting) && isShown);

  useEffect(() => {
    if (!isShown) return undefined;
    let copied: LiveState | undefined;
    let written: string[] = [];

    const writeSpeeds = throttle(() => {
      const texts = speedTextsOf(store.getState().live);
      if (!isEqual(texts, written)) setSpeedTexts(texts);
      written = texts;
    }, READ_OUT_MS);

    function copy(): void {
      const { live, connection } = store.getState();
      if (live.meters !== copied?.meters) {
        values.showMeters(live.meters, connection.isRunning && copied !== undefined);
      }
      if (live.rotors !== copied?.rotors) {
        values.showRotors(live.rotors);
        writeSpeeds();
      }
      copied = live;
    }

    copy();
    const unsubscribe = store.subscribe(copy);
    return () => {
      unsubscribe();
      writeSpeeds.cancel();
    };
  }, [isShown, store, values]);

  return { values, speedTexts };
}

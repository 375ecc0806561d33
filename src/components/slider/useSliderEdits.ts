import clamp from 'lodash-es/clamp';
import debounce from 'lodash-es/debounce';
import { useEffect, useMemo, useRef, useState } from 'react';
import { roundAsShown } from '../../services/patch/formatValue';
import { stepValue } from '../../services/patch/stepValue';
import { valueAt } from '../../services/patch/taper';
import type { SliderControl } from './SliderControl';
import { useLatest } from './useLatest';

/** Steps that follow each other within this time are one gesture. It outlasts a key's repeat delay. */
const BURST_MS = 600;

/** Turns positions and steps into values as they are shown, and brackets them in gestures. */
export function useSliderEdits({
  row,
  value,
  limits,
  onChange,
  onDrag,
  onGestureBegin,
  onGestureEnd,
}: SliderControl) {
  const { min, max } = limits ?? { min: valueAt(row, 0), max: valueAt(row, 1) };
  const [isDragging, setDragging] = useState(false);
  const isInGesture = useRef(false);

  const setInGesture = useLatest((isOpen: boolean) => {
    if (isInGesture.current === isOpen) return;
    isInGesture.current = isOpen;
    (isOpen ? onGestureBegin : onGestureEnd)();
  });
  const endBurst = useMemo(() => debounce(() => setInGesture(false), BURST_MS), [setInGesture]);
  // A host must never be left waiting for the end of a gesture.
  useEffect(
    () => () => {
      endBurst.cancel();
      setInGesture(false);
    },
    [endBurst, setInGesture],
  );

  const change = (target: number) => onChange(clamp(target, min, max));

  return {
    min,
    max,
    isDragging,
    endBurst: () => endBurst.flush(),
    jumpTo: (target: number) => {
      endBurst.flush();
      change(target);
    },
    step: useLatest((steps: number, isFine: boolean) => {
      if (isDragging) return;
      setInGesture(true);
      change(stepValue(row, value, steps, isFine));
      endBurst();
    }),
    onDragChange: useLatest((isOn: boolean) => {
      endBurst.flush();
      setInGesture(isOn);
      setDragging(isOn);
    }),
    onDrag: useLatest((position: number) => {
      const exact = valueAt(row, position);
      onDrag(clamp(row.kind === 'range' ? roundAsShown(row, exact) : exact, min, max));
    }),
  };
}

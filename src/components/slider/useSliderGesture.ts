import { useMemo } from 'react';
import {
  PointerType,
  useLongPressGesture,
  usePanGesture,
  useSimultaneousGestures,
  useTapGesture,
  type LongPressGestureConfig,
  type PanGestureConfig,
  type TapGestureConfig,
} from 'react-native-gesture-handler';
import { clamp, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useDragArea } from './DragArea';

const FINE_RATIO = 0.1;
/** Less than a scroll view waits for, so that a drag on a control never scrolls. */
const DRAG_SLOP = 5;
const TAP_SLOP = 24;
const DOUBLE_TAP_MS = 300;

interface Options {
  position: SharedValue<number>;
  /** The lowest and highest positions that a drag can reach. */
  reach: SharedValue<readonly [number, number]>;
  /** A handle follows the finger along a track of this length. A knob has none, and takes any direction. */
  trackLength: number | undefined;
  onDragChange: (isDragging: boolean) => void;
  onDrag: (position: number) => void;
  onDoubleTap: () => void;
  onLongPress: () => void;
}

/** Drag, double tap and long press. The drag moves `position` on the UI thread, and then reports it. */
export function useSliderGesture(options: Options) {
  const { position, reach, trackLength, onDragChange, onDrag, onDoubleTap, onLongPress } = options;
  const { knobTravel, zoom, fingerCount, isShiftHeld, counting } = useDragArea();
  const stage = useSharedValue<'pressed' | 'dragged' | 'held'>('pressed');
  // The pan's own translation averages all fingers, so a second one would halve the movement.
  const finger = useSharedValue<{ id: number; absoluteX: number; absoluteY: number } | null>(null);
  const wanted = useSharedValue(0);

  const drag = useMemo<PanGestureConfig>(
    () => ({
      minDistance: DRAG_SLOP,
      simultaneousWith: counting,
      onTouchesDown: ({ changedTouches: [touch] }) => {
        'worklet';
        if (finger.get() || !touch) return;
        finger.set(touch);
        stage.set('pressed');
      },
      onActivate: () => {
        'worklet';
        if (stage.get() === 'held') return;
        stage.set('dragged');
        wanted.set(position.get());
        scheduleOnRN(onDragChange, true);
      },
      onTouchesMove: ({ changedTouches }) => {
        'worklet';
        const last = finger.get();
        const touch = changedTouches.find(({ id }) => id === last?.id);
        if (!last || !touch) return;
        finger.set(touch);
        if (stage.get() !== 'dragged') return;
        const right = touch.absoluteX - last.absoluteX;
        const up = last.absoluteY - touch.absoluteY;
        const ratio = fingerCount.get() > 1 || isShiftHeld.get() ? FINE_RATIO : 1;
        // Past its stop a handle waits for the finger to come back, while a knob turns back at once.
        if (trackLength === undefined) wanted.set(position.get() + (ratio * (right + up)) / knobTravel);
        else wanted.set(wanted.get() + (ratio * right) / (trackLength * zoom));
        position.set(clamp(wanted.get(), reach.get()[0], reach.get()[1]));
        scheduleOnRN(onDrag, position.get());
      },
      onFinalize: () => {
        'worklet';
        finger.set(null);
        if (stage.get() === 'dragged') scheduleOnRN(onDragChange, false);
      },
    }),
    [
      counting,
      finger,
      fingerCount,
      isShiftHeld,
      knobTravel,
      onDrag,
      onDragChange,
      position,
      reach,
      stage,
      trackLength,
      wanted,
      zoom,
    ],
  );

  // In a browser, Enter and Space arrive as presses too, and Space belongs to the host's transport.
  const doubleTap = useMemo<TapGestureConfig>(
    () => ({
      numberOfTaps: 2,
      maxDelay: DOUBLE_TAP_MS,
      maxDistance: TAP_SLOP,
      simultaneousWith: counting,
      onActivate: ({ pointerType }) => {
        'worklet';
        if (pointerType !== PointerType.KEY && stage.get() === 'pressed') scheduleOnRN(onDoubleTap);
      },
    }),
    [counting, onDoubleTap, stage],
  );

  const longPress = useMemo<LongPressGestureConfig>(
    () => ({
      simultaneousWith: counting,
      onActivate: ({ pointerType }) => {
        'worklet';
        if (pointerType === PointerType.KEY || stage.get() !== 'pressed' || fingerCount.get() > 1) return;
        stage.set('held');
        scheduleOnRN(onLongPress);
      },
    }),
    [counting, fingerCount, onLongPress, stage],
  );

  return useSimultaneousGestures(
    usePanGesture(drag),
    useTapGesture(doubleTap),
    useLongPressGesture(longPress),
  );
}

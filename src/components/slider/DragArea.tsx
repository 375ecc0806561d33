import { createContext, use, useMemo, type ReactNode } from 'react';
import { StyleSheet, View, type PointerEvent } from 'react-native';
import {
  GestureDetector,
  GestureStateManager,
  useManualGesture,
  type ManualGesture,
  type ManualGestureConfig,
} from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

interface DragSettings {
  /** How far a finger moves to turn a knob from end to end. */
  knobTravel: number;
  /** How much a transform enlarges the controls inside. */
  zoom: number;
}

interface DragState extends DragSettings {
  fingerCount: SharedValue<number>;
  isShiftHeld: SharedValue<boolean>;
  counting: ManualGesture;
}

const DragContext = createContext<DragState | null>(null);

/** Notices Shift, or a second finger anywhere inside it, which no slider could see for itself. */
export function DragArea({ knobTravel, zoom, children }: DragSettings & { children: ReactNode }) {
  const fingerCount = useSharedValue(0);
  const isShiftHeld = useSharedValue(false);
  const counting = useManualGesture(
    useMemo<ManualGestureConfig>(
      () => ({
        onTouchesDown: ({ numberOfTouches }) => {
          'worklet';
          fingerCount.set(numberOfTouches);
        },
        onTouchesUp: ({ numberOfTouches, handlerTag }) => {
          'worklet';
          fingerCount.set(numberOfTouches);
          if (numberOfTouches === 0) GestureStateManager.fail(handlerTag);
        },
        onFinalize: () => {
          'worklet';
          fingerCount.set(0);
        },
      }),
      [fingerCount],
    ),
  );
  const state = useMemo(
    () => ({ knobTravel, zoom, fingerCount, isShiftHeld, counting }),
    [knobTravel, zoom, fingerCount, isShiftHeld, counting],
  );
  const noteShift = (event: PointerEvent) => isShiftHeld.set(event.nativeEvent.shiftKey);

  return (
    <DragContext value={state}>
      <GestureDetector gesture={counting} touchAction="pan-y">
        <View style={styles.area} collapsable={false} onPointerDown={noteShift} onPointerMove={noteShift}>
          {children}
        </View>
      </GestureDetector>
    </DragContext>
  );
}

export function useDragArea(): DragState {
  const state = use(DragContext);
  if (state === null) throw new Error('A slider needs a DragArea above it.');
  return state;
}

const styles = StyleSheet.create({ area: { flexGrow: 1, flexShrink: 1 } });

import { useEffect, useRef, type KeyboardEvent, type ReactNode } from 'react';
import {
  Platform,
  StyleSheet,
  View,
  type AccessibilityActionEvent,
  type StyleProp,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { positionOf } from '../../services/patch/taper';
import { radius, TOUCH_TARGET } from '../theme';
import type { SliderControl } from './SliderControl';
import { useLatest } from './useLatest';
import { useSliderEdits } from './useSliderEdits';
import { useSliderGesture } from './useSliderGesture';
import { useWheel } from './useWheel';

const STEPS_OF_KEY: Partial<Record<string, number>> = {
  ArrowUp: 1,
  ArrowRight: 1,
  ArrowDown: -1,
  ArrowLeft: -1,
  PageUp: 10,
  PageDown: -10,
};

const SCREEN_READER_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }, { name: 'activate' }];

/** iOS adjusts only an "adjustable", and both phone systems refuse fractions, so they get the text alone. */
function roleProps({ row, value }: SliderControl, min: number, max: number): ViewProps {
  if (Platform.OS !== 'web') return { accessibilityRole: 'adjustable' };
  // Silence has no number, and gets the lowest.
  const finite = (number: number) => (row.kind === 'range' ? Math.max(number, row.min) : number);
  return {
    role: 'slider',
    'aria-valuemin': finite(min),
    'aria-valuemax': max,
    'aria-valuenow': finite(value),
  };
}

interface Props {
  control: SliderControl;
  /** From 0 to 1. The slider keeps it up to date, and its children draw it. */
  position: SharedValue<number>;
  trackLength?: number;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** How a knob or a handle answers fingers, mouse, keys and screen readers, without its look. */
export function Slider({ control, position, trackLength, style, children }: Props) {
  const { row, value, onOpenEntry } = control;
  const { min, max, isDragging, endBurst, jumpTo, step, onDragChange, onDrag } = useSliderEdits(control);
  const view = useRef<View>(null);
  const reach = useSharedValue<readonly [number, number]>([0, 1]);
  const onDoubleTap = useLatest(() => jumpTo(row.defaultValue));
  const onLongPress = useLatest(onOpenEntry);
  const gesture = useSliderGesture({
    position,
    reach,
    trackLength,
    onDragChange,
    onDrag,
    onDoubleTap,
    onLongPress,
  });
  useWheel(view, step);

  useEffect(() => reach.set([positionOf(row, min), positionOf(row, max)]), [reach, row, min, max]);
  useEffect(() => {
    if (!isDragging) position.set(positionOf(row, value));
  }, [isDragging, position, row, value]);

  function handleKey(event: KeyboardEvent): void {
    if (event.ctrlKey || event.metaKey || event.altKey) return;
    if (!event.repeat) endBurst();
    const steps = STEPS_OF_KEY[event.key];
    if (steps !== undefined) step(steps, event.shiftKey);
    else if (event.key === 'Home') jumpTo(min);
    else if (event.key === 'End') jumpTo(max);
    else if (event.key === 'Delete' || event.key === 'Backspace') jumpTo(row.defaultValue);
    else if (event.key === 'Enter' || event.key === 'F2') onOpenEntry();
    else return;
    event.preventDefault();
  }

  function handleAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    if (actionName === 'activate') onOpenEntry();
    else step(actionName === 'increment' ? 1 : -1, false);
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        ref={view}
        accessible
        {...roleProps(control, min, max)}
        aria-label={control.name}
        aria-valuetext={control.valueText}
        accessibilityActions={SCREEN_READER_ACTIONS}
        onAccessibilityAction={handleAction}
        tabIndex={0}
        onKeyDown={handleKey}
        style={[styles.slider, style]}
      >
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, borderRadius: radius.inner, cursor: 'pointer' },
});

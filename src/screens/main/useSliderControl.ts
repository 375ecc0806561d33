import type { SliderControl } from '../../components/slider/SliderControl';
import { PARAMETERS, type ParameterId } from '../../services/patch/parameters';
import { gestureBegan, gestureEnded, parameterEdited } from '../../services/patch/patchSlice';
import { batchRender } from '../../services/store/batchRender';
import { useAppDispatch } from '../../services/store/hooks';
import { useParameterText } from '../shared/useParameterText';
import { useOpenEntry } from './ControlArea';
import { useSetting } from './useSetting';

/** Connects a knob or a handle to a parameter. */
export function useSliderControl(id: ParameterId): SliderControl {
  const dispatch = useAppDispatch();
  const { nameOf, textOf } = useParameterText();
  const { value, limits } = useSetting(id);
  return {
    name: nameOf(id),
    row: PARAMETERS[id],
    value,
    valueText: textOf(id, value),
    limits,
    onChange: (edited) => dispatch(parameterEdited({ id, value: edited })),
    onDrag: (edited) => dispatch(batchRender(parameterEdited({ id, value: edited }))),
    onGestureBegin: () => dispatch(gestureBegan(id)),
    onGestureEnd: () => dispatch(gestureEnded(id)),
    onOpenEntry: useOpenEntry(id),
  };
}

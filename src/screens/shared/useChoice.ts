import type { ChoiceProps } from '../../components/RadioGroup';
import { PARAMETERS, type ParameterId } from '../../services/patch/parameters';
import { parameterEdited } from '../../services/patch/patchSlice';
import { useAppDispatch, useAppSelector } from '../../services/store/hooks';
import { useParameterText } from './useParameterText';

/** Connects a set of radios, or a switch, to a parameter. */
export function useChoice(id: ParameterId): ChoiceProps<number> {
  const dispatch = useAppDispatch();
  const { nameOf, textOf } = useParameterText();
  const parameter = PARAMETERS[id];
  const choices = parameter.kind === 'choice' ? parameter.choices : [];
  return {
    label: nameOf(id),
    options: choices.map((_name, value) => ({ value, label: textOf(id, value) })),
    value: useAppSelector((state) => state.patch.values[id]),
    onChange: (value) => void dispatch(parameterEdited({ id, value })),
  };
}

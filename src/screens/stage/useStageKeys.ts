import { useEffect } from 'react';
import { choiceValue, type ChoiceOf } from '../../services/patch/parameters';
import { parameterEdited } from '../../services/patch/patchSlice';
import { stepPreset } from '../../services/presets/loadPreset';
import { useServices } from '../../services/Services';
import { useAppStore } from '../../services/store/hooks';
import { useAppNavigation } from '../shared/useAppNavigation';

/** Page-turner pedals send arrows, page keys or Space. In a plugin, those keys are the host's. */
export function useStageKeys(): void {
  const { keyboard, standalone } = useServices();
  const store = useAppStore();
  const navigation = useAppNavigation();

  useEffect(() => {
    if (!standalone) return undefined;
    const isFast = () => store.getState().patch.values.speedMode === choiceValue('speedMode', 'fast');
    const choose = (speed: ChoiceOf<'speedMode'>) =>
      store.dispatch(parameterEdited({ id: 'speedMode', value: choiceValue('speedMode', speed) }));
    const previous = () => store.dispatch(stepPreset(-1));
    const next = () => store.dispatch(stepPreset(1));

    const actionOfKey: Partial<Record<string, () => unknown>> = {
      ' ': () => choose(isFast() ? 'slow' : 'fast'),
      1: () => choose('slow'),
      2: () => choose('fast'),
      3: () => choose('off'),
      ArrowDown: () => choose('slow'),
      ArrowUp: () => choose('fast'),
      ArrowLeft: previous,
      ArrowRight: next,
      PageUp: previous,
      PageDown: next,
      Escape: () => navigation.goBack(),
    };
    return keyboard.onKeyPress(({ key, withCommand }) => {
      const action = withCommand ? undefined : actionOfKey[key];
      action?.();
      return action !== undefined;
    }, Object.keys(actionOfKey));
  }, [keyboard, navigation, standalone, store]);
}

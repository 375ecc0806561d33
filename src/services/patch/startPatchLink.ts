import { stringifyEngineState } from '../engine/engineState';
import type { ServiceContext } from '../store/ServiceContext';
import { DEFAULT_VALUES, type ParameterId } from './parameters';
import {
  gestureBegan,
  gestureEnded,
  hostRestored,
  parameterEdited,
  parametersFollowed,
  presetLabelled,
  soundLoaded,
  soundRecalled,
} from './patchSlice';
import { decodeValues, encodeValues } from './storedValues';

/** Sends the user's changes to the engine, and follows the engine's own without echoing them. */
export function startPatchLink({
  services,
  dispatch,
  getState,
  onAction,
  onChange,
  onEngine,
}: ServiceContext): void {
  const { engine } = services;
  const openGestures = new Set<ParameterId>();

  function sendSound(): void {
    const { values, preset } = getState().patch;
    engine.setState(stringifyEngineState(encodeValues(values)));
    engine.setPreset(preset);
  }

  onAction(gestureBegan, (id) => {
    if (!openGestures.has(id)) engine.beginGesture(id);
    openGestures.add(id);
  });
  onAction(gestureEnded, (id) => {
    if (openGestures.delete(id)) engine.endGesture(id);
  });
  onAction(parameterEdited, ({ id }, before) => {
    const value = getState().patch.values[id];
    if (value === before.patch.values[id]) return;
    // Hosts record automation only inside a gesture.
    const standsAlone = !openGestures.has(id);
    if (standsAlone) engine.beginGesture(id);
    engine.setParam(id, value);
    if (standsAlone) engine.endGesture(id);
  });
  onAction(soundLoaded, sendSound);
  onAction(soundRecalled, sendSound);
  onAction(presetLabelled, engine.setPreset);
  onChange((state) => state.patch.soloBands, engine.setSolo);

  onEngine('ready', () => {
    // In a plugin the host's state wins, and has already arrived.
    if (services.standalone) sendSound();
    engine.setSolo(getState().patch.soloBands);
  });
  onEngine('paramsChanged', ({ values }) => dispatch(parametersFollowed(decodeValues(values))));
  onEngine('restored', ({ values, preset }) => {
    dispatch(hostRestored({ values: { ...DEFAULT_VALUES, ...decodeValues(values) }, preset }));
  });
}

import { addListener, type PayloadAction } from '@reduxjs/toolkit';
import type { AudioEngine } from '../engine/AudioEngine';
import type { Services } from '../Services';
import type { AppDispatch, AppStore, RootState } from './createStore';

/** What a long-running service works with. Whatever it listens to here ends when the app does. */
export interface ServiceContext {
  services: Services;
  dispatch: AppDispatch;
  getState: () => RootState;
  /** The effect runs straight after the reducer, and also gets the state from before it. */
  onAction: <Payload>(
    creator: { match: (action: unknown) => action is PayloadAction<Payload> },
    effect: (payload: Payload, before: RootState) => unknown,
  ) => void;
  onChange: <Value>(select: (state: RootState) => Value, effect: (value: Value) => unknown) => void;
  onEngine: AudioEngine['on'];
  onStop: (cleanUp: () => void) => void;
}

const listen = addListener.withTypes<RootState, AppDispatch>();

export function createServiceContext(
  store: AppStore,
  services: Services,
): ServiceContext & { stop: () => void } {
  const cleanUps: (() => void)[] = [];
  const { dispatch } = store;

  function onStop(cleanUp: () => void): () => void {
    cleanUps.push(cleanUp);
    return cleanUp;
  }

  return {
    services,
    dispatch,
    getState: () => store.getState(),
    onAction: ({ match }, effect) =>
      onStop(
        dispatch(
          listen({
            matcher: match,
            effect: ({ payload }, api) => void effect(payload, api.getOriginalState()),
          }),
        ),
      ),
    onChange: (select, effect) =>
      onStop(
        dispatch(
          listen({
            predicate: (_action, now, before) => !Object.is(select(now), select(before)),
            effect: (_action, api) => void effect(select(api.getState())),
          }),
        ),
      ),
    onEngine: (type, listener) => onStop(services.engine.on(type, listener)),
    onStop,
    stop: () => cleanUps.splice(0).forEach((cleanUp) => cleanUp()),
  };
}

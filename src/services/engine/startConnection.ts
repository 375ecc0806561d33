import debounce from 'lodash-es/debounce';
import { AppState } from 'react-native';
import type { ServiceContext } from '../store/ServiceContext';
import {
  connectionRequested,
  engineAnswered,
  engineFailed,
  engineStalled,
  hostTempoChanged,
  runningChanged,
  selectIsReporting,
  visibilityChanged,
} from './connectionSlice';

const CONNECT_TIMEOUT_MS = 15_000;
const REPORT_TIMEOUT_MS = 3000;

/** Connects to the engine, and notices when it fails or goes quiet. */
export function startConnection(context: ServiceContext): void {
  const { services, dispatch, getState, onAction, onChange, onEngine, onStop } = context;
  const { engine } = services;
  const awaitReady = debounce(() => dispatch(engineFailed()), CONNECT_TIMEOUT_MS);
  const awaitReport = debounce(() => dispatch(engineStalled()), REPORT_TIMEOUT_MS);

  onAction(connectionRequested, () => {
    awaitReady();
    engine.connect();
  });
  onEngine('ready', () => {
    awaitReady.cancel();
    dispatch(engineAnswered());
    engine.setReporting(getState().connection.isVisible);
  });
  onEngine('failed', ({ message }) => {
    awaitReady.cancel();
    console.warn(`The audio engine failed: ${message}`);
    dispatch(engineFailed());
  });
  onEngine('running', ({ on }) => dispatch(runningChanged(on)));
  onEngine('hostTempo', ({ tempoBpm }) => dispatch(hostTempoChanged(tempoBpm)));

  onChange(selectIsReporting, (isReporting) => (isReporting ? awaitReport() : awaitReport.cancel()));
  onEngine('meters', () => {
    if (selectIsReporting(getState())) awaitReport();
    else if (getState().connection.status === 'stalled') dispatch(engineAnswered());
  });

  const appState = AppState.addEventListener('change', (next) =>
    dispatch(visibilityChanged(next !== 'background')),
  );
  onChange((state) => state.connection.isVisible, engine.setReporting);

  onStop(() => {
    appState.remove();
    awaitReady.cancel();
    awaitReport.cancel();
  });
  dispatch(connectionRequested());
}

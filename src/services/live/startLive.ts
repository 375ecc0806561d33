import { batchRender } from '../store/batchRender';
import type { ServiceContext } from '../store/ServiceContext';
import { metersReported, rotorsReported } from './liveSlice';

/** Keeps the engine's latest meters and rotors in the store. */
export function startLive({ dispatch, getState, onEngine }: ServiceContext): void {
  // A report that was on its way when the sound stopped would leave the meters standing.
  const isRunning = () => getState().connection.isRunning;
  onEngine('meters', ({ inputDb, outputDb, bandsDb }) => {
    if (isRunning()) dispatch(batchRender(metersReported({ inputDb, outputDb, bandsDb })));
  });
  onEngine('rotors', ({ rotors }) => {
    if (isRunning()) dispatch(batchRender(rotorsReported(rotors)));
  });
}

import { createStore } from '../../src/services/store/createStore';
import { startServices } from '../../src/services/store/startServices';
import { createStandInServices } from './createStandInServices';

const stops = [];
afterEach(() => stops.splice(0).forEach((stop) => stop()));

/** The app's running services without its screens. */
export async function startStore(overrides = {}) {
  const services = createStandInServices(overrides);
  const store = createStore(services);
  const stop = startServices(store, services);
  stops.push(stop);
  await jest.advanceTimersByTimeAsync(0);
  return { ...services, ...store, stop };
}

import { act, render } from '@testing-library/react-native';
import { App } from '../../src/App';
import { createStandInServices } from './createStandInServices';

/** Lets timers and promises run for a while. */
export const pass = (milliseconds = 0) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

export async function renderApp(overrides = {}) {
  const services = createStandInServices(overrides);
  const view = render(<App services={services} />);
  await pass();
  return { ...services, unmount: view.unmount };
}

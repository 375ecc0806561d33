import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../src/App';
import { createStandInServices } from './createStandInServices';

/** Lets timers and promises run for a while. */
export const advanceTime = (milliseconds = 0) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

/** Presses a control, and waits for any screen transition to end. */
export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(1000);
}

export async function renderApp(overrides = {}) {
  const services = createStandInServices(overrides);
  const view = render(<App services={services} />);
  await advanceTime();
  return { ...services, unmount: view.unmount };
}

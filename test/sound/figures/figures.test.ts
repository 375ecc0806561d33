import { RIGS } from '../support/rig';
import { FIGURES } from './figures';

describe.each(RIGS)('at $rateHz Hz', (rig) => {
  test.each(FIGURES)('$name', ({ measure, min, max }) => {
    const measured = measure(rig);
    expect(measured).toBeGreaterThanOrEqual(min);
    expect(measured).toBeLessThanOrEqual(max);
  });
});

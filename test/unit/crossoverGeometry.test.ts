import fc from 'fast-check';
import sortBy from 'lodash-es/sortBy';
import { createBandPath, LABEL, spreadLabels } from '../../src/components/crossover/crossoverGeometry';
import { GLOBAL_ROWS } from '../../src/services/patch/parameterTable';
import { positionOf } from '../../src/services/patch/taper';

test("a band's curve is the Linkwitz-Riley response on an axis from 20 Hz to 20 kHz", () => {
  const [width, height] = [3000, 1001];
  const splitHz = fc.integer({ min: 40, max: 16_000 });
  const property = fc.property(splitHz, splitHz, (...splitsHz) => {
    const [lowHz, highHz] = sortBy(splitsHz);
    const positions = [lowHz, highHz].map((hz) => positionOf(GLOBAL_ROWS.crossover1Hz, hz));
    const points = [...createBandPath(width, height, ...positions).matchAll(/[ML](\S+) ([\d.]+)/g)];
    const errors = points.map(([, x, y]) => {
      const hz = 20 * 1000 ** (x / width);
      const expectedGain = 1 / (1 + (lowHz / hz) ** 4) / (1 + (hz / highHz) ** 4);
      return Math.abs((height - y) / 1000 - expectedGain);
    });
    expect(errors).toHaveLength(65);
    expect(Math.max(...errors)).toBeLessThan(0.005);
  });
  fc.assert(property, { seed: 12 });
});

test('crossover labels never overlap or leave the display', () => {
  const width = 300;
  const splitX = fc.nat(width);
  const property = fc.property(splitX, splitX, splitX, (...splitXs) => {
    const [low, middle, high] = spreadLabels(sortBy(splitXs), width);
    const availableWidths = [2 * low, middle - low, high - middle, 2 * (width - high)];
    expect(Math.min(...availableWidths)).toBeGreaterThanOrEqual(LABEL.width);
  });
  fc.assert(property, { seed: 13 });
});

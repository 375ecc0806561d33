export function expectNear(measured, expected, tolerance) {
  expect(measured).toBeGreaterThanOrEqual(expected - tolerance);
  expect(measured).toBeLessThanOrEqual(expected + tolerance);
}

export const expectWithinPct = (measured, expected, pct) =>
  expectNear(measured, expected, (Math.abs(expected) * pct) / 100);

import which from 'which';
import { fail } from './tools';

const USUAL_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The browser that tests and benchmarks drive: the one that CHROMIUM names, or the first on PATH. */
export function findChromium(): string {
  const names = process.env.CHROMIUM ? [process.env.CHROMIUM] : USUAL_NAMES;
  return (
    names.map((name) => which.sync(name, { nothrow: true })).find((path) => path !== null) ??
    fail(`Chromium was not found as ${names.join(', ')}. Install it, or set CHROMIUM to its path.`)
  );
}

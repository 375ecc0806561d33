// Runs TypeScript in the JSI host of engine/tests/phone, for the tests and the benchmark.
import { execFile } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { REPOSITORY } from './tools';

const TIMEOUT_MS = 120_000;

/** Bundles `entry` into `dataDirectory`. Returns a function that runs the bundle and parses its JSON result. */
export async function preparePhoneHost(hostProgram: string, entry: string, dataDirectory: string) {
  const { build } = await import('vite');
  await build({
    root: REPOSITORY,
    configFile: false,
    logLevel: 'error',
    build: {
      outDir: dataDirectory,
      emptyOutDir: false,
      minify: false,
      lib: { entry, name: 'bundle', formats: ['iife'], fileName: () => 'bundle.js' },
    },
  });
  for (const name of ['documents', 'caches']) mkdirSync(join(dataDirectory, name), { recursive: true });

  return async (options: object): Promise<unknown> => {
    const hostArguments = [join(dataDirectory, 'bundle.js'), dataDirectory, JSON.stringify(options)];
    const { stdout } = await promisify(execFile)(hostProgram, hostArguments, { timeout: TIMEOUT_MS });
    return JSON.parse(stdout);
  };
}

import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { REPOSITORY } from './tools';

export const SCRIPT_BUDGET_KB = 600;

/** Every script of the built browser app, those that load late or in a worker included. */
export function readWebScripts() {
  const folder = join(REPOSITORY, 'dist/web');
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.js'))
    .map((name) => {
      const text = readFileSync(join(folder, name), 'utf8');
      return { name, text, gzippedKb: gzipSync(text).length / 1000 };
    });
}

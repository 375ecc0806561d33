import { spawnSync, type SpawnSyncOptions } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import which from 'which';

export const REPOSITORY = join(__dirname, '..');

export function fail(message: string): never {
  console.error(message);
  process.exit(1);
}

/** Creates a directory that is removed when the process exits. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), 'gyrefold-'));
  process.on('exit', () => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/** The full path of a program on PATH. */
export function findTool(name: string): string {
  return (
    which.sync(name, { nothrow: true }) ?? fail(`${name} is not on PATH. The README lists what to install.`)
  );
}

/** Runs a program in the repository's root, and ends this one if it fails. */
export function runTool(name: string, args: readonly string[], options: SpawnSyncOptions = {}): void {
  const { status } = spawnSync(findTool(name), args, { cwd: REPOSITORY, stdio: 'inherit', ...options });
  if (status !== 0) fail(`Failed: ${[name, ...args].join(' ')}`);
}

// What goes into the WebAssembly engine, for the script that builds it and the test that it is current.
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join, posix, sep } from 'node:path';
import { REPOSITORY } from './tools';

export const DIGEST_SECTION = 'gyrefold.sources';

export const COMPILER_FLAGS = [
  ...['--target=wasm32-wasi', '-mexec-model=reactor', '-std=c++20', '-Iengine'],
  ...['-msimd128', '-mbulk-memory', '-mnontrapping-fptoint', '-msign-ext'],
  ...['-O3', '-DNDEBUG', '-fno-math-errno', '-fno-exceptions', '-fno-rtti', '-fno-c++-static-destructors'],
  // Loop strength reduction prevents constant offsets from being folded into WebAssembly's loads.
  ...['-mllvm', '-disable-lsr'],
  ...['-Wall', '-Wextra', '-Wshadow', '-Wl,--strip-debug'],
];

// Data starts at address 1024, which lets wasm-opt fold more constant offsets into loads and stores.
export const OPTIMISER_FLAGS = ['-O3', '--low-memory-unused', '--strip-producers'];

const FOLDERS = ['bounce', 'dsp', 'midi', 'parameters', 'wasm'].map((name) => `engine/${name}`);

/** Headers and translation units, relative to the repository. */
export function engineSources(): string[] {
  return FOLDERS.flatMap((folder) =>
    readdirSync(join(REPOSITORY, folder), { recursive: true, encoding: 'utf8' })
      .filter((file) => /\.(h|cpp)$/.test(file))
      .map((file) => posix.join(folder, ...file.split(sep))),
  ).sort();
}

/** Writes the parameter table under an include folder, and returns its text. */
export function generateParameterTable(includeFolder: string): string {
  const header = join(includeFolder, 'parameters/ParameterTable.h');
  execFileSync(process.execPath, ['--import', 'tsx', 'scripts/generateParameterTable.ts', header], {
    cwd: REPOSITORY,
  });
  return readFileSync(header, 'utf8');
}

/** Compilers differ in what they emit, so the module is matched to its sources by this instead. */
export function digestSources(parameterTable: string): string {
  // Git may check text out with CRLF.
  const read = (file: string) => readFileSync(join(REPOSITORY, file), 'utf8').replaceAll('\r\n', '\n');
  return createHash('sha256')
    .update(JSON.stringify([COMPILER_FLAGS, OPTIMISER_FLAGS, parameterTable, engineSources().map(read)]))
    .digest('hex');
}

// Compiles the engine to WebAssembly. The result is committed, so that Node alone runs the app.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join, relative } from 'node:path';
import { ENGINE_PATH } from './engineModule';
import {
  COMPILER_FLAGS,
  DIGEST_SECTION,
  digestSources,
  engineSources,
  generateParameterTable,
  OPTIMISER_FLAGS,
} from './engineSources';
import { REPOSITORY, runTool } from './tools';

/** A custom section, which runtimes ignore. Each length takes one byte while it is under 128. */
function customSection(name: string, text: string): Buffer {
  const content = Buffer.concat([Buffer.of(name.length), Buffer.from(name + text)]);
  return Buffer.concat([Buffer.of(0, content.length), content]);
}

const buildFolder = join(REPOSITORY, 'build/wasm');
const linked = join(buildFolder, 'gyrefold.wasm');
const digest = digestSources(generateParameterTable(buildFolder));
const units = engineSources().filter((file) => file.endsWith('.cpp'));
runTool('clang++', [...COMPILER_FLAGS, `-I${buildFolder}`, ...units, '-o', linked]);
runTool('wasm-opt', [...OPTIMISER_FLAGS, linked, '-o', linked]);

const bytes = Buffer.concat([readFileSync(linked), customSection(DIGEST_SECTION, digest)]);
mkdirSync(dirname(ENGINE_PATH), { recursive: true });
writeFileSync(ENGINE_PATH, bytes);
console.log(`Wrote ${relative(REPOSITORY, ENGINE_PATH)}, ${bytes.length} bytes.`);

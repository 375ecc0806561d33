import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { REPOSITORY } from './tools';

export const ENGINE_PATH = join(REPOSITORY, 'assets/engine/gyrefold.wasm');

/** The committed engine, compiled for Node. */
export const loadEngineModule = () => new WebAssembly.Module(readFileSync(ENGINE_PATH));

import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { findTool, REPOSITORY, runTool } from './tools';

/** Both presets of CMakePresets.json build here, so neither compiles what the other already has. */
export const NATIVE_BUILD = join(REPOSITORY, 'build/native');

export const JOB_COUNT = Number(process.env.CMAKE_BUILD_PARALLEL_LEVEL ?? availableParallelism());

type Preset = 'plugin' | 'native';

/** Configures a preset, then builds the given targets, or else all that the preset names. */
export function buildNative(preset: Preset, targets: readonly string[] = []): void {
  findTool('ninja');
  runTool('cmake', ['--preset', preset, '--log-level=WARNING']);
  const chosen = targets.flatMap((target) => ['--target', target]);
  runTool('cmake', ['--build', '--preset', preset, '--parallel', String(JOB_COUNT), ...chosen]);
}

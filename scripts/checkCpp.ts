// Checks the format of every C++ file, and runs clang-tidy on each of our translation units.
import { execFileSync } from 'node:child_process';
import escapeRegExp from 'lodash-es/escapeRegExp';
import { buildNative, JOB_COUNT, NATIVE_BUILD } from './nativeBuild';
import { REPOSITORY, runTool } from './tools';

const sourcePaths = execFileSync('git', ['ls-files', '*.h', '*.cpp', '*.mm'], {
  cwd: REPOSITORY,
  encoding: 'utf8',
});
runTool('clang-format', ['--dry-run', '--Werror', ...sourcePaths.trim().split('\n')]);

buildNative('native', ['gyrefold_parameters', 'module_header']);
// Unity sources are generated in the build directory. Page.cpp and DemoLoops.cpp contain only data.
const ownUnitPattern = `^${escapeRegExp(REPOSITORY)}/(engine/|plugin/|build/.*/(?!react_native)[^/]*/Unity/)`;
runTool('run-clang-tidy', ['-quiet', '-j', String(JOB_COUNT), '-p', NATIVE_BUILD, ownUnitPattern]);

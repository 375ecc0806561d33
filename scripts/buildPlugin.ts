// Builds the plugin's formats and the desktop app into dist/plugin.
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { buildNative, NATIVE_BUILD } from './nativeBuild';
import { REPOSITORY, runTool } from './tools';

buildNative('plugin');
rmSync(join(REPOSITORY, 'dist/plugin'), { recursive: true, force: true });
runTool('cmake', ['--install', NATIVE_BUILD, '--component', 'products']);

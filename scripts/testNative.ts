// Builds and runs the native tests. Arguments go to CTest: `npm run test:native -- -R plugin`.
import { buildNative, JOB_COUNT } from './nativeBuild';
import { runTool } from './tools';

buildNative('native');
runTool('ctest', ['--preset', 'native', '--parallel', String(JOB_COUNT), ...process.argv.slice(2)]);

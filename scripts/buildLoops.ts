// Synthesises the demo loops. FLAC keeps their exact length, so every decoder loops them without a gap.
import { LOOP_RATE_HZ } from './loops/score';
import { LOOPS, synthesiseLoop } from './loops/synthesiseLoop';
import { runTool } from './tools';

const RAW_FORMAT = ['--force-raw-format', '--endian=little', '--sign=signed', '--channels=1', '--bps=16'];
const ENCODING = ['--best', '--exhaustive-model-search', '--no-padding', '--silent', '--force'];

for (const [name, loop] of Object.entries(LOOPS)) {
  const input = synthesiseLoop(loop);
  const stream = [`--sample-rate=${LOOP_RATE_HZ}`, `--input-size=${input.byteLength}`];
  runTool('flac', [...RAW_FORMAT, ...stream, ...ENCODING, '-o', `assets/loops/${name}.flac`, '-'], {
    input,
    stdio: ['pipe', 'inherit', 'inherit'],
  });
}

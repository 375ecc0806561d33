import { pipeline } from 'node:stream/promises';
import { parseArgs } from 'node:util';
import { WasmEngine } from '../src/services/engine/wasm/WasmEngine';
import { PARAMETERS } from '../src/services/patch/parameters';
import { clampValue } from '../src/services/patch/taper';
import { loadEngineModule } from './engineModule';
import { describeValues, parseCue, parseDecimal, type Cue } from './rendering/parseCue';
import { Renderer } from './rendering/Renderer';
import { renderStream } from './rendering/renderStream';

const USAGE = `Usage: npm run -s render -- [--rate R] [--block N] [id=value]... [seconds@id=value]...

Filters raw interleaved stereo float32 from stdin to stdout, as many frames out as in.

  --rate R             The sample rate in Hz (48000).
  --block N            Frames in each call to the engine (128).
  id=value             Holds from the first sample: speedMode=fast band2.levelDb=-inf sync=1
  seconds@id=value     Changes at that time: 2.5@band1.fastNote=1/8T
  seconds@midi=hex     Sends one MIDI message: 1@midi=B0407F`;

const OPTIONS = {
  rate: { type: 'string', default: '48000' },
  block: { type: 'string', default: '128' },
  help: { type: 'boolean', short: 'h' },
} as const;

function wholeNumber(option: string, text: string, min: number, max: number): number {
  const value = parseDecimal(text) ?? NaN;
  if (Number.isInteger(value) && value >= min && value <= max) return value;
  throw new Error(`${option} takes a whole number from ${min} to ${max}, not "${text}".`);
}

function warnIfClamped(cue: Cue): void {
  if ('midi' in cue) return;
  const parameter = PARAMETERS[cue.id];
  const legal = clampValue(parameter, cue.value);
  if (legal !== cue.value) console.warn(`${cue.id} takes ${describeValues(parameter)}: using ${legal}.`);
}

async function render(): Promise<void> {
  const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  if (values.help) {
    console.log(USAGE);
    return;
  }

  const engine = new WasmEngine(loadEngineModule(), wholeNumber('--rate', values.rate, 8000, 384_000));
  const blockFrames = wholeNumber('--block', values.block, 1, engine.maxBlockFrames);
  const cues = positionals.map(parseCue);
  cues.forEach(warnIfClamped);
  if (process.stdin.isTTY || process.stdout.isTTY)
    throw new Error(`Redirect both stdin and stdout.\n\n${USAGE}`);

  await pipeline(renderStream(process.stdin, new Renderer(engine, cues, blockFrames)), process.stdout);
}

render().catch((error: unknown) => {
  if (!(error instanceof Error)) throw error;
  // A reader such as `head` may stop early.
  if ('code' in error && error.code === 'EPIPE') return;
  console.error(error.message);
  process.exitCode = 1;
});

import once from 'lodash-es/once';
import { loadEngineModule } from '../../../scripts/engineModule';
import { parseCue } from '../../../scripts/rendering/parseCue';
import { Renderer } from '../../../scripts/rendering/Renderer';
import { seededRandom } from '../../../scripts/seededRandom';
import { WasmEngine } from '../../../src/services/engine/wasm/WasmEngine';
import { BANDS } from '../../../src/services/patch/parameters';
import { fromDb } from './levels';

export const DRY_AMP_AND_ROOM = 'amp.driveDb=0 room.mixPct=0';
export const STILL = `${DRY_AMP_AND_ROOM} band*.modPct=0 band*.sizePct=0`;

export interface Stereo {
  left: Float32Array;
  right: Float32Array;
}

export interface RenderOptions {
  blockFrames?: number;
  /** Acts as a host or a screen would, between blocks. */
  beforeBlock?: (engine: WasmEngine, seconds: number) => void;
}

const engineModule = once(loadEngineModule);

/** Settings are the render command's arguments, with `band*` for all four bands. */
function parseSettings(settings: string) {
  const words = settings.split(/\s+/).filter(Boolean);
  const forEachBand = (word: string) => BANDS.map((band) => word.replace('*', String(band)));
  return words.flatMap((word) => (word.includes('*') ? forEachBand(word) : word)).map(parseCue);
}

/** Test signals and the committed engine, at one sample rate. */
export function rigAt(rateHz: number) {
  const frames = (seconds: number) => Math.round(seconds * rateHz);
  const silence = (seconds: number) => new Float32Array(frames(seconds));
  const createEngine = () => new WasmEngine(engineModule(), rateHz);

  function sine(hz: number, seconds: number, levelDb = -12, phaseRad = 0) {
    const amplitude = fromDb(levelDb);
    const samples = silence(seconds);
    for (let frame = 0; frame < samples.length; frame++) {
      samples[frame] = amplitude * Math.sin((2 * Math.PI * hz * frame) / rateHz + phaseRad);
    }
    return samples;
  }

  function noise(seconds: number, peakDb = -12, seed = 1) {
    const amplitude = fromDb(peakDb);
    const random = seededRandom(seed);
    return silence(seconds).map(() => amplitude * (2 * random() - 1));
  }

  function render(input: Float32Array | Stereo, settings = '', options: RenderOptions = {}) {
    const { blockFrames = 512, beforeBlock } = options;
    const left = ('left' in input ? input.left : input).slice();
    const right = ('right' in input ? input.right : input).slice();
    const engine = createEngine();
    const renderer = new Renderer(engine, parseSettings(settings), blockFrames);
    for (let start = 0; start < left.length; start += blockFrames) {
      beforeBlock?.(engine, start / rateHz);
      renderer.process(left.subarray(start, start + blockFrames), right.subarray(start, start + blockFrames));
    }
    return { left, right, engine };
  }

  const between = (samples: Float32Array, fromS: number, toS = Infinity) =>
    samples.subarray(frames(fromS), frames(toS));

  return { rateHz, frames, silence, sine, noise, between, createEngine, render };
}

export const RIGS = [44100, 48000, 96000].map(rigAt);
export const RIG = rigAt(48000);

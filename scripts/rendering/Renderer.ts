import type { WasmEngine } from '../../src/services/engine/wasm/WasmEngine';
import type { Cue } from './parseCue';

/** Feeds the engine in blocks as a host would, and cuts a block where a cue falls, to the frame. */
export class Renderer {
  private readonly cues: Cue[];
  private nextCue = 0;
  private position = 0;

  constructor(
    private readonly engine: WasmEngine,
    cues: readonly Cue[],
    readonly blockFrames: number,
  ) {
    this.cues = cues.toSorted((first, second) => first.seconds - second.seconds);
  }

  /** Filters the next stretch of the stream in place. */
  process(left: Float32Array, right: Float32Array): void {
    for (let start = 0; start < left.length;) {
      const framesToCue = this.applyDueCues();
      const framesToBlock = this.blockFrames - (this.position % this.blockFrames);
      const end = Math.min(left.length, start + framesToCue, start + framesToBlock);
      const blockLeft = left.subarray(start, end);
      const blockRight = right.subarray(start, end);
      this.engine.process(blockLeft, blockRight, blockLeft, blockRight);
      this.position += end - start;
      start = end;
    }
  }

  /** Returns how many frames remain before the next cue. */
  private applyDueCues(): number {
    for (let cue = this.cues[this.nextCue]; cue; cue = this.cues[++this.nextCue]) {
      const framesToCue = Math.round(cue.seconds * this.engine.sampleRateHz) - this.position;
      if (framesToCue > 0) return framesToCue;
      const change = 'midi' in cue ? this.engine.handleMidi(cue.midi) : cue;
      if (change && 'id' in change) this.engine.setParameter(change.id, change.value);
    }
    return Infinity;
  }
}

import { expect } from '@playwright/test';

/** Runs in the page: copies whatever reaches the loudspeaker to a recorder on the audio thread. */
function installTap() {
  const recorder = `registerProcessor('tap', class extends AudioWorkletProcessor {
    blocks = [];
    constructor() {
      super();
      this.port.onmessage = () => this.port.postMessage(this.blocks.splice(0));
    }
    process([sides]) {
      this.blocks.push([0, 1].map((side) => sides[side]?.slice() ?? new Float32Array(128)));
      return true;
    }
  })`;
  const { connect } = AudioNode.prototype;
  const { addModule } = AudioWorklet.prototype;
  const url = URL.createObjectURL(new Blob([recorder], { type: 'text/javascript' }));
  const taps = new WeakMap();
  const tapOf = (context) => {
    if (!taps.has(context)) taps.set(context, new GainNode(context));
    return taps.get(context);
  };
  let context;
  let port;

  AudioNode.prototype.connect = function (target, ...rest) {
    if (target === this.context.destination && this.context instanceof AudioContext) {
      context = this.context;
      connect.call(this, tapOf(context));
    }
    return connect.call(this, target, ...rest);
  };
  // The app waits for this, so the recorder misses nothing.
  AudioWorklet.prototype.addModule = async function (...module) {
    await Promise.all([addModule.apply(this, module), addModule.call(this, url)]);
    if (context.audioWorklet === this)
      port = tapOf(context).connect(new AudioWorkletNode(context, 'tap')).port;
  };

  window.outputTap = {
    context: () => context,
    async drain() {
      if (!port || context.state === 'closed') return { sampleRateHz: NaN, sides: ['', ''] };
      port.postMessage('drain');
      const { data: blocks } = await new Promise((resolve) => (port.onmessage = resolve));
      const pack = async (side) => {
        const reader = new FileReader();
        reader.readAsDataURL(new Blob(blocks.map((block) => block[side])));
        await new Promise((resolve) => (reader.onload = resolve));
        return reader.result.split(',')[1] ?? '';
      };
      return { sampleRateHz: context.sampleRate, sides: await Promise.all([0, 1].map(pack)) };
    },
  };
}

const toSamples = (parts) => new Float32Array(Uint8Array.from(Buffer.concat(parts)).buffer);
const AUDIBLE = 0.003;

/** Call before the page opens. Lengths are on the audio clock, so a busy machine changes no result. */
export async function listen(page) {
  await page.addInitScript(installTap);

  /** All that sounded since the last call, after waiting until that is at least `seconds`. */
  async function take(seconds = 0) {
    const parts = [[], []];
    let sampleRateHz;
    async function secondsSoFar() {
      const drained = await page.evaluate(() => window.outputTap.drain());
      sampleRateHz = drained.sampleRateHz;
      drained.sides.forEach((side, index) => parts[index].push(Buffer.from(side, 'base64')));
      return Buffer.concat(parts[0]).length / 4 / sampleRateHz || 0;
    }
    await expect.poll(secondsSoFar, { intervals: [100] }).toBeGreaterThanOrEqual(seconds);
    return { left: toSamples(parts[0]), right: toSamples(parts[1]), sampleRateHz };
  }

  async function isSounding() {
    const { left, right } = await take();
    return [left, right].some((side) => side.subarray(-2048).some((sample) => Math.abs(sample) > AUDIBLE));
  }

  return {
    take,
    /** At least the next `seconds`, as `{ left, right, sampleRateHz }`. */
    record: (seconds) => take().then(() => take(seconds)),
    untilSounding: () => expect.poll(isSounding, { intervals: [100] }).toBe(true),
    /** Until the audio thread does no work at all. */
    untilAtRest: () =>
      expect.poll(() => page.evaluate(() => window.outputTap.context()?.state)).toBe('suspended'),
  };
}

import type { Renderer } from './Renderer';

const SAMPLE_BYTES = 4;
const FRAME_BYTES = 2 * SAMPLE_BYTES;

function renderInPlace(renderer: Renderer, bytes: Buffer): Buffer {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const left = new Float32Array(bytes.length / FRAME_BYTES);
  const right = new Float32Array(left.length);
  for (let frame = 0; frame < left.length; frame++) {
    left[frame] = view.getFloat32(frame * FRAME_BYTES, true);
    right[frame] = view.getFloat32(frame * FRAME_BYTES + SAMPLE_BYTES, true);
  }
  renderer.process(left, right);
  for (let frame = 0; frame < left.length; frame++) {
    view.setFloat32(frame * FRAME_BYTES, left[frame] ?? 0, true);
    view.setFloat32(frame * FRAME_BYTES + SAMPLE_BYTES, right[frame] ?? 0, true);
  }
  return bytes;
}

/** Filters interleaved stereo float32, in whole blocks however the pipe cuts it up. */
export async function* renderStream(
  source: AsyncIterable<Buffer>,
  renderer: Renderer,
): AsyncGenerator<Buffer> {
  let pending = Buffer.alloc(0);
  function takeWhole(unitBytes: number): Buffer {
    const whole = pending.subarray(0, pending.length - (pending.length % unitBytes));
    pending = pending.subarray(whole.length);
    return whole;
  }

  for await (const chunk of source) {
    pending = Buffer.concat([pending, chunk]);
    yield renderInPlace(renderer, takeWhole(renderer.blockFrames * FRAME_BYTES));
  }
  yield renderInPlace(renderer, takeWhole(FRAME_BYTES));
  if (pending.length > 0) {
    throw new Error(`The input ends ${pending.length} bytes into a frame. It must be raw stereo float32.`);
  }
}

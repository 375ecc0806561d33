import sortBy from 'lodash-es/sortBy';
import { expectNear } from './support/expectNear';
import { differenceDb, fromDb, peakDb, scale } from './support/levels';
import { RIG, RIGS } from './support/rig';

const HEADER_BYTES = 44;

function bounce(engine, input) {
  const read = (firstFrame, left, right) => {
    left.set(input.left.subarray(firstFrame, firstFrame + left.length));
    right.set(input.right.subarray(firstFrame, firstFrame + right.length));
  };
  const chunks = Array.from(engine.bounce({ frameCount: input.left.length, read }), (chunk) => ({
    ...chunk,
    bytes: chunk.bytes.slice(),
  }));
  const file = Buffer.concat(
    chunks.slice(chunks.findLastIndex(({ startsFile }) => startsFile)).map(({ bytes }) => bytes),
  );
  const side = (offset) =>
    new Float32Array((file.length - HEADER_BYTES) / 6).map(
      (_, frame) => file.readIntLE(HEADER_BYTES + 6 * frame + offset, 3) / 2 ** 23,
    );
  return {
    file,
    left: side(0),
    right: side(3),
    gainDb: chunks.at(-1).gainDb,
    progress: chunks.map(({ progress }) => progress),
  };
}

/** Holds the export against a plain render of the input and its tail, without the latency. */
function expectBounceEqualsRender(rig, input, settings) {
  const padded = { left: rig.silence(9), right: rig.silence(9) };
  padded.left.set(input.left);
  padded.right.set(input.right);
  const { engine, ...rendered } = rig.render(padded, settings);
  engine.setParameter('bypass', 1);
  engine.setSolo([2]);

  const exported = bounce(engine, input);
  expect(exported.left).toHaveLength(input.left.length + Math.ceil(engine.tailSeconds * rig.rateHz));
  for (const side of ['left', 'right']) {
    const expected = scale(rendered[side].subarray(engine.latencyFrames), fromDb(exported.gainDb));
    expect(differenceDb(exported[side], expected)).toBeLessThan(-100);
  }
  expect(exported.progress).toEqual(sortBy(exported.progress));
  expect(exported.progress.indexOf(1)).toBe(exported.progress.length - 1);
  return exported;
}

test.each(RIGS)('an export at $rateHz Hz is the aligned render with its tail, as 24-bit WAV', (rig) => {
  const input = { left: rig.noise(1.5, -12, 1), right: rig.noise(1.5, -12, 2) };
  const { file, gainDb, left } = expectBounceEqualsRender(rig, input, 'speedMode=fast room.size=big');
  expect(gainDb).toBe(0);
  expect(peakDb(left.subarray(-100))).toBeLessThan(-75);

  expect([0, 8, 12, 36].map((offset) => file.toString('ascii', offset, offset + 4))).toEqual([
    'RIFF',
    'WAVE',
    'fmt ',
    'data',
  ]);
  expect([4, 16, 24, 28, 40].map((offset) => file.readUInt32LE(offset))).toEqual([
    file.length - 8,
    16,
    rig.rateHz,
    6 * rig.rateHz,
    file.length - HEADER_BYTES,
  ]);
  expect([20, 22, 32, 34].map((offset) => file.readUInt16LE(offset))).toEqual([1, 2, 6, 24]);
});

test('an export that would clip, however late and on either side, is brought down as a whole', () => {
  const right = RIG.sine(440, 3, -30);
  right.set(RIG.sine(440, 0.2, -3), RIG.frames(2.4));
  const exported = expectBounceEqualsRender(RIG, { left: RIG.sine(220, 3, -30), right }, 'outputDb=12');
  expect(exported.gainDb).toBeLessThan(-3);
  expectNear(peakDb(exported.right), -0.1, 0.001);
});

test.each([0, 1, 32768])('a recording of %d frames exports', (frameCount) => {
  const samples = RIG.noise(1).subarray(0, frameCount);
  expectBounceEqualsRender(RIG, { left: samples, right: samples }, 'room.mixPct=0');
});

test.each([5 * 3600 * 48000, 2 ** 40])('%d frames are refused before any is read', (frameCount) => {
  const read = jest.fn();
  expect(() => RIG.createEngine().bounce({ frameCount, read }).next()).toThrow('too long for a WAV file');
  expect(read).not.toHaveBeenCalled();
});

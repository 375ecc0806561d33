import { spawnSync } from 'node:child_process';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import fc from 'fast-check';
import chunk from 'lodash-es/chunk';
import zip from 'lodash-es/zip';
import { parseCue } from '../../scripts/rendering/parseCue';
import { Renderer } from '../../scripts/rendering/Renderer';
import { renderStream } from '../../scripts/rendering/renderStream';
import { REPOSITORY } from '../../scripts/tools';
import { PARAMETER_LIST } from '../../src/services/patch/parameters';
import { valueAt } from '../../src/services/patch/taper';
import { settingAt } from './support/patches';
import { RIG, rigAt } from './support/rig';

const interleave = ({ left, right }) => Buffer.from(Float32Array.from(zip(left, right).flat()).buffer);

function runRender(words, input = Buffer.alloc(0)) {
  const { status, stdout, stderr } = spawnSync('npm', ['run', '-s', 'render', '--', ...words.split(' ')], {
    cwd: REPOSITORY,
    input,
  });
  return { status, stdout, stderr: stderr.toString() };
}

test('the command filters stdin to stdout, and says when it clamps', () => {
  const rig = rigAt(44100);
  const input = { left: rig.noise(0.5, -12, 1), right: rig.noise(0.5, -12, 2) };
  const settings = 'sync=1 band1.fastNote=1/8T amp.driveDb=99 0.3@band2.levelDb=-inf 0.1@midi=B0407F';
  const { status, stdout, stderr } = runRender(`--rate 44100 --block 37 ${settings}`, interleave(input));
  expect(stderr).toBe('amp.driveDb takes a number from 0 to 36 (dB): using 36.\n');
  expect(status).toBe(0);
  expect(stdout.equals(interleave(rig.render(input, settings, { blockFrames: 37 })))).toBe(true);
});

test.each([
  ['band5.sizePct=1', 'Unknown parameter "band5.sizePct"'],
  ['--rate 0', '--rate takes a whole number from 8000'],
  ['--block 1.5', '--block takes a whole number from 1'],
])('the command refuses %s', (words, message) => {
  const { status, stdout, stderr } = runRender(words);
  expect([status, stdout.length]).toEqual([1, 0]);
  expect(stderr).toContain(message);
});

test.each([
  ['fast', 'neither id=value nor'],
  ['constructor=1', 'Unknown parameter'],
  ['inputDb=', 'takes a number from -24 to 12'],
  ['inputDb=NaN', 'takes a number'],
  ['inputDb=0x10', 'takes a number'],
  ['speedMode=quick', 'one of slow, fast, off'],
  ['band1.fastNote=1/7', '1/8T'],
  ['sync=2', '0 or 1'],
  ['soon@sync=1', 'number of seconds'],
  ['-1@sync=1', 'number of seconds'],
  ['1@midi=B040', 'one whole message'],
  ['1@midi=B040FF', 'one whole message'],
])('%s gets a message that names the cause', (argument, message) => {
  expect(() => parseCue(argument)).toThrow(message);
});

test('every value of every parameter reads back', () => {
  const positions = fc.integer({ min: 0, max: 1000 }).map((step) => step / 1000);
  fc.assert(
    fc.property(fc.constantFrom(...PARAMETER_LIST), positions, (parameter, position) => {
      expect(parseCue(`1.5@${settingAt(parameter, position)}`)).toEqual({
        seconds: 1.5,
        id: parameter.id,
        value: valueAt(parameter, position),
      });
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a cue falls on its own frame, inside a block', () => {
  const engine = RIG.createEngine();
  const process = jest.spyOn(engine, 'process');
  new Renderer(engine, [parseCue('0.003125@sync=1')], 128).process(
    new Float32Array(300),
    new Float32Array(300),
  );
  expect(process.mock.calls.map(([left]) => left.length)).toEqual([128, 22, 106, 44]);
});

describe('a stream cut in the middle of samples', () => {
  const input = { left: RIG.noise(0.02, -12, 1), right: RIG.noise(0.02, -12, 2) };
  const renderPieces = (bytes) =>
    buffer(
      renderStream(
        Readable.from(chunk(bytes, 13).map((piece) => Buffer.from(piece))),
        new Renderer(RIG.createEngine(), [], 512),
      ),
    );

  test('gives the same output', async () => {
    expect((await renderPieces(interleave(input))).equals(interleave(RIG.render(input)))).toBe(true);
  });

  test('is an error if it also ends there', async () => {
    await expect(renderPieces(interleave(input).subarray(0, -3))).rejects.toThrow(
      'ends 5 bytes into a frame',
    );
  });
});

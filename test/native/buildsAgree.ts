// Plays the same seeded patches through each build of the engine, and holds every pair to -80 dBFS.
// CTest passes the native program, the Arm emulator and the Arm program: see engine/tests/dsp.
import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import range from 'lodash-es/range';
import { seededRandom } from '../../scripts/seededRandom';
import { PARAMETER_LIST } from '../../src/services/patch/parameters';
import { valueAt } from '../../src/services/patch/taper';
import { differenceDb, rmsDb } from '../sound/support/levels';
import { RIGS } from '../sound/support/rig';

const FRAME_COUNT = 4001;
const BLOCKS_PER_PATCH = 4;
const PATCH_COUNT = 20;
const LIMIT_DB = -80;

const [nativeProgram, emulator, armProgram] = process.argv.slice(2);
const random = seededRandom(1);
const noise = () => new Float32Array(FRAME_COUNT).map(() => random() - 0.5);
const joinFloats = (parts) =>
  new Float32Array(Buffer.concat(parts.map((part) => new Uint8Array(part.buffer))).buffer);

const sessions = RIGS.map((rig) => ({
  rig,
  blocks: range(PATCH_COUNT).flatMap(() => {
    const values = Object.fromEntries(PARAMETER_LIST.map((row) => [row.id, valueAt(row, random())]));
    values.bypass = Number(random() < 0.1);
    return range(BLOCKS_PER_PATCH).map((block) => ({
      values,
      positionBeats: block / 4,
      sides: [noise(), noise()],
    }));
  }),
}));

function renderNatively(program, ...programArguments) {
  const records = sessions.flatMap(({ rig, blocks }) =>
    blocks.flatMap(({ values, positionBeats, sides }) => [
      Float32Array.of(rig.rateHz, positionBeats, ...Object.values(values)),
      ...sides,
    ]),
  );
  const { status, stdout, stderr } = spawnSync(program, programArguments, {
    input: joinFloats(records),
    maxBuffer: Infinity,
  });
  assert.equal(status, 0, `${program} failed: ${stderr}`);
  return { path: String(stderr), samples: new Float32Array(new Uint8Array(stdout).buffer) };
}

function renderAsWebAssembly() {
  const outputs = sessions.flatMap(({ rig, blocks }) => {
    const engine = rig.createEngine();
    return blocks.flatMap(({ values, positionBeats, sides }) => {
      const output = sides.map((side) => side.slice());
      engine.setParameters(values);
      engine.setTransport({ positionBeats });
      engine.process(...sides, ...output);
      return output;
    });
  });
  return { path: 'SIMD', samples: joinFloats(outputs) };
}

const builds = Object.entries({
  WebAssembly: renderAsWebAssembly(),
  [`${process.arch} plain`]: renderNatively(nativeProgram, 'baseline'),
  [`${process.arch} best`]: renderNatively(nativeProgram, 'best'),
  NEON: renderNatively(emulator, armProgram),
}).map(([name, { path, samples }]) => ({ name: `${name} (${path})`, samples }));

builds.forEach((build, index) => {
  assert.ok(rmsDb(build.samples) > -30, `${build.name} is silent.`);
  for (const other of builds.slice(0, index)) {
    const db = differenceDb(other.samples, build.samples);
    console.log(`${other.name} against ${build.name}: ${db.toFixed(1)} dBFS`);
    assert.ok(db < LIMIT_DB, `They must agree within ${LIMIT_DB} dBFS.`);
  }
});

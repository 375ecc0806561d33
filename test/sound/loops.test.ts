import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import sumBy from 'lodash-es/sumBy';
import { LOOP_FRAMES } from '../../scripts/loops/score';
import { LOOPS, synthesiseLoop } from '../../scripts/loops/synthesiseLoop';
import { REPOSITORY } from '../../scripts/tools';
import { highPass } from './support/filters';
import { peakDb, toDb } from './support/levels';
import { RIG } from './support/rig';

const fileOf = (name) => readFileSync(join(REPOSITORY, `assets/loops/${name}.flac`));

test('the loops are under 1.5 MB together', () => {
  expect(sumBy(Object.keys(LOOPS).map(fileOf), 'length')).toBeLessThan(1_500_000);
});

describe.each(Object.entries(LOOPS))('the %s loop', (name, loop) => {
  const pcm = synthesiseLoop(loop);
  const samples = new Float32Array(pcm).map((sample) => sample / 2 ** 15);

  test('is what the script makes (if not: npm run build:loops)', () => {
    // A FLAC file's first block ends with the MD5 of its samples.
    expect(fileOf(name).toString('hex', 26, 42)).toBe(createHash('md5').update(pcm).digest('hex'));
  });

  test('has eight bars of four beats in every part', () => {
    const beatsOf = (bar) => sumBy(bar.split(' '), (step) => Number(step.split(':')[1]));
    for (const { bars } of loop.parts) expect(bars.map(beatsOf)).toEqual(Array(8).fill(4));
  });

  test('has neither a click nor a gap where it repeats', () => {
    const seam = RIG.silence(0.2).map(
      (_, frame) => samples[(LOOP_FRAMES - RIG.frames(0.1) + frame) % LOOP_FRAMES],
    );
    expect(peakDb(RIG.between(highPass(seam, 18000, RIG.rateHz), 0.099, 0.101))).toBeLessThan(-70);
    expect(peakDb(RIG.between(seam, 0.095, 0.1))).toBeGreaterThan(-35);
    expect(peakDb(RIG.between(seam, 0.1, 0.105))).toBeGreaterThan(-35);
  });

  test('feeds all four bands', () => {
    expect(toDb(Math.min(...RIG.render(samples).engine.takeReadings().bandPeaks))).toBeGreaterThan(-30);
  });
});

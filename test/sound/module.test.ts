import { mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ENGINE_PATH, loadEngineModule } from '../../scripts/engineModule';
import { DIGEST_SECTION, digestSources, generateParameterTable } from '../../scripts/engineSources';
import { PARAMETER_LIST } from '../../src/services/patch/parameters';
import { clampValue } from '../../src/services/patch/taper';
import { RIG } from './support/rig';

test('the committed engine was built from the current sources (if not: npm run build:engine)', () => {
  const folder = mkdtempSync(join(tmpdir(), 'gyrefold-'));
  const digest = digestSources(generateParameterTable(folder));
  rmSync(folder, { recursive: true });
  const [section] = WebAssembly.Module.customSections(loadEngineModule(), DIGEST_SECTION);
  expect(Buffer.from(section).toString()).toBe(digest);
});

test('it is under 150 KB and imports nothing', () => {
  expect(statSync(ENGINE_PATH).size).toBeLessThan(150_000);
  expect(WebAssembly.Module.imports(loadEngineModule())).toEqual([]);
});

test('it has the defaults and ranges of the parameter table', () => {
  const engine = RIG.createEngine();
  for (const parameter of PARAMETER_LIST) {
    expect(engine.parameter(parameter.id)).toBe(Math.fround(parameter.defaultValue));
    for (const value of [-Infinity, -1e9, 1e9, NaN]) {
      engine.setParameter(parameter.id, value);
      expect([parameter.id, engine.parameter(parameter.id)]).toEqual([
        parameter.id,
        Math.fround(clampValue(parameter, value)),
      ]);
    }
  }
});

test('setting several parameters leaves the others alone', () => {
  const engine = RIG.createEngine();
  engine.setParameter('widthPct', 150);
  engine.setParameters({ 'band4.levelDb': -Infinity, inputDb: 3 });
  expect(['widthPct', 'band4.levelDb', 'inputDb'].map((id) => engine.parameter(id))).toEqual([
    150,
    -Infinity,
    3,
  ]);
});

test('a block larger than its buffers is refused', () => {
  const engine = RIG.createEngine();
  const block = new Float32Array(engine.maxBlockFrames + 1);
  expect(() => engine.process(block, block, block, block)).toThrow('at most 65536 frames');
});

// The app's adapter on the real TurboModule and player, with a dummy JACK device. CTest passes the JSI host.
import assert from 'node:assert/strict';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { before, test } from 'node:test';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { preparePhoneHost } from '../../scripts/phoneHost';
import { startJackServer } from '../../scripts/startJackServer';
import { createTemporaryDirectory } from '../../scripts/tools';
import { differenceDb } from '../sound/support/levels';
import { parseExport, renderSweep, SWEEP_WAV } from '../support/audioExport';
import { INVALID_FILES, ORDINARY_FILES } from '../support/audioFileSamples';
import { CONTRACT_CASES } from '../support/engineContract';
import { TONE_HZ } from '../support/wavFile';

const dataDirectory = createTemporaryDirectory();
let runInHost;

before(async () => {
  startJackServer('gyrefold-phone-test');
  runInHost = await preparePhoneHost(process.argv[2], 'test/native/phone/runCase.ts', dataDirectory);
});

/** Stores a file as the document picker does, and returns its URI. */
function addDocument({ name, buffer }) {
  mkdirSync(join(dataDirectory, 'documents', name), { recursive: true });
  writeFileSync(join(dataDirectory, 'documents', name, 'copy'), buffer);
  return `documents:${name}/copy`;
}

for (const caseName of CONTRACT_CASES) {
  test(`AudioEngine contract: ${caseName}`, () =>
    runInHost({ caseName, badFileUri: addDocument(INVALID_FILES[1]) }));
}

test('system audio', async (suite) => {
  for (const caseName of await runInHost({ caseName: 'listSystemAudioCases' })) {
    await suite.test(caseName, () => runInHost({ caseName }));
  }
});

test('ordinary files loop seamlessly at the right pitch on both channels', async () => {
  const uris = ORDINARY_FILES.map(addDocument);
  const measurements = await runInHost({ caseName: 'measureTones', uris, toneHz: TONE_HZ });
  const isClean = ({ pitchHz, level, purityDb }) =>
    Math.abs(pitchHz - TONE_HZ) < 0.5 && level > 0.1 && purityDb > 20;
  assert.equal(measurements.length, 2 * uris.length);
  assert.deepEqual(
    measurements.filter((measurement) => !isClean(measurement)),
    [],
  );
});

test('invalid files are rejected before any sample is output', async () => {
  const result = await runInHost({ caseName: 'playInvalidFiles', uris: INVALID_FILES.map(addDocument) });
  assert.deepEqual(result, { reasons: INVALID_FILES.map(() => 'unplayable'), outputPeak: 0 });
});

test('an export equals the render command', async () => {
  const uri = addDocument({ name: 'sweep', buffer: SWEEP_WAV });
  const stagedUri = await runInHost({ caseName: 'exportOnFastInBigRoom', uri, fileName: 'Sweep.wav' });
  const { samples } = parseExport(readFileSync(fileURLToPath(stagedUri)));
  assert.ok(differenceDb(samples, renderSweep(samples.length)) < -80);
});

test("a staged file's name cannot contain a path", async () => {
  const stagedUri = await runInHost({
    caseName: 'exportOnFastInBigRoom',
    uri: 'demo:organ',
    fileName: '../Órgano.wav',
  });
  assert.equal(basename(fileURLToPath(stagedUri)), '.._Órgano.wav');
});

test('preset storage round-trips text in any script', async () => {
  const entries = { 'presets/1': '{"name":"Órgano 🎹"}' };
  assert.deepEqual(await runInHost({ caseName: 'roundTripPresetStorage', entries }), entries);
});

test('a text file is read only up to maxBytes', async () => {
  assert.equal(await runInHost({ caseName: 'roundTripTextFile', text: '🎹', maxBytes: 4 }), '🎹');
  assert.equal(await runInHost({ caseName: 'roundTripTextFile', text: '🎹', maxBytes: 3 }), null);
});

test("removing the app's copy also removes its directory", async () => {
  await runInHost({ caseName: 'removeFile', uri: addDocument({ name: 'old', buffer: 'audio' }) });
  assert.equal(existsSync(join(dataDirectory, 'documents/old')), false);
});

test("a file outside the app's directories is never removed", async () => {
  const path = join(dataDirectory, 'original.wav');
  writeFileSync(path, 'audio');
  await assert.rejects(runInHost({ caseName: 'removeFile', uri: pathToFileURL(path) }), /is outside/);
  assert.ok(existsSync(path));
});

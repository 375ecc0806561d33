// The built VST3 in headless Ardour. CTest passes the bundle's path.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { before, test } from 'node:test';
import { createTemporaryDirectory, findTool } from '../../scripts/tools';
import { differenceDb } from '../sound/support/levels';
import { measureTremolo } from '../support/measureTremolo';
import { readLeftChannel } from './readLeftChannel';

const RATE_HZ = 48000;
const homeDirectory = createTemporaryDirectory();
const sessionDirectory = join(homeDirectory, 'session');
let sessionOutput;

before(() => {
  findTool('ardour');
  // Debian names Ardour's directories and tools after its major version, as in "ardour7".
  const versionedName = readdirSync('/usr/lib').find((name) => /^ardour\d+$/.test(name));
  const libraryDirectory = join('/usr/lib', versionedName);
  // Only the export formats are copied. Ardour aborts on exit if it is still loading its MIDI patch names.
  const dataDirectory = join(homeDirectory, 'data');
  cpSync(join('/usr/share', versionedName, 'export'), join(dataDirectory, 'export'), { recursive: true });
  const env = {
    PATH: process.env.PATH,
    HOME: homeDirectory,
    LD_LIBRARY_PATH: libraryDirectory,
    SESSION_DIRECTORY: sessionDirectory,
    ARDOUR_CONFIG_PATH: join('/etc', versionedName),
    ARDOUR_DATA_PATH: dataDirectory,
    ARDOUR_DLL_PATH: libraryDirectory,
    // Turns off Ardour's own SIMD mixing. On an AVX-512 CPU, Ardour 7 overruns its export buffer with it.
    ARDOUR_FPU_FLAGS: '0',
  };
  const options = { env, encoding: 'utf8', stdio: 'pipe', timeout: 300_000 };

  const bundlePath = join(homeDirectory, '.vst3/Gyrefold.vst3');
  // Ardour ignores a scan that is not newer than the binary.
  cpSync(process.argv[2], bundlePath, { recursive: true, preserveTimestamps: true });
  cpSync(
    join(__dirname, 'ardourTone.lua'),
    join(homeDirectory, '.config', versionedName, 'scripts/tone.lua'),
  );
  execFileSync(join(libraryDirectory, 'ardour-vst3-scanner'), ['-f', bundlePath], options);
  const script = join(__dirname, 'ardourSession.lua');
  const luaRunner = join(libraryDirectory, 'luasession');
  execFileSync(luaRunner, [script], options);
  for (const exportName of ['first', 'second']) {
    const exportOptions = { ...options, env: { ...env, EXPORT_NAME: exportName } };
    sessionOutput = execFileSync(luaRunner, [script], exportOptions);
    assert.match(sessionOutput, /^Export finished$/m);
  }
});

const readExport = (name) => readLeftChannel(join(sessionDirectory, `${name}.wav`));

test('Room reads Big and Mix reads 60 after the session is reopened', () => {
  assert.match(sessionOutput, /^Room Size=1\.000$/m);
  assert.match(sessionOutput, /^Room Mix=0\.600$/m);
});

test('rotors accelerate after Speed Mode is automated from Slow to Fast at 4 s', () => {
  const samples = readExport('first');
  const measureRateHz = (startS, endS) =>
    measureTremolo(samples.subarray(startS * RATE_HZ, endS * RATE_HZ), RATE_HZ).rateHz;
  assert.equal(measureRateHz(0.2, 4).toFixed(1), '0.8');
  assert.equal(measureRateHz(10, 12).toFixed(1), '6.5');
});

test('two exports of the same range are identical', () => {
  assert.equal(differenceDb(readExport('first'), readExport('second')), -Infinity);
});

// The built desktop app on an X server and a dummy JACK device. CTest passes the program's path.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { launchDesktopApp, pressPause, pressPlay } from '../../scripts/desktopApp';
import { JACK_RATE_HZ, startJackServer } from '../../scripts/startJackServer';
import { createTemporaryDirectory, findTool } from '../../scripts/tools';
import { createTrebleWav, measureTremolo } from '../support/measureTremolo';
import { readLeftChannel } from './readLeftChannel';

test('Play sends the stored file through the stored patch to the JACK device', async () => {
  const directory = createTemporaryDirectory();
  const sourcePath = join(directory, 'Órgano 100%.wav');
  const recordingPath = join(directory, 'recording.wav');
  writeFileSync(sourcePath, createTrebleWav(1));
  const uri = pathToFileURL(sourcePath);

  startJackServer('gyrefold-desktop-test');
  launchDesktopApp(process.argv[2], {
    fileUri: uri,
    pickedUri: uri,
    fileName: 'Organ loop',
    currentPatch: { speedMode: 'fast', room: { mixPct: 0 } },
  });
  await pressPlay();
  execFileSync(findTool('jack_rec'), ['-f', recordingPath, '-d', '2', '-B', '1000000', 'Gyrefold:out_1']);
  await pressPause();

  // The first 100 ms may precede the recorder's connection.
  const samples = readLeftChannel(recordingPath).subarray(JACK_RATE_HZ / 10);
  const { rateHz, minToMaxRatio } = measureTremolo(samples, JACK_RATE_HZ);
  assert.deepEqual([rateHz.toFixed(1), minToMaxRatio.toFixed(1)], ['6.5', '0.5']);
});

// Storage and file requests. Each returns a result that phoneModule.test.ts asserts on.
import { choiceValue } from '../../../src/services/patch/parameters';
import { createShellStorage } from '../../../src/services/storage/native/createShellStorage';
import { peakOf } from '../../sound/support/levels';
import { nextEvent } from '../../support/engineChecks';
import { levelAt, pitchHz, purityDb } from '../../support/toneMeasures';
import { host } from './host';
import { connectProbe, PROBE_RATE_HZ, recordOutput, recordSound, startPlayback } from './probe';

export const FILE_CASES = {
  async measureTones({ engine }, { uris, toneHz }) {
    connectProbe(engine);
    await startPlayback(engine);
    const measurements = [];
    for (const uri of uris) {
      // Lets the previous file fade out.
      engine.setSource('file', null);
      await recordOutput(0.1);
      engine.setSource('file', uri);
      const { durationS } = await nextEvent(engine, 'fileLoaded');
      // Longer than the file, so that the recording includes the loop's seam.
      const { left, right } = await recordSound(durationS + 0.2);
      for (const samples of [left, right]) {
        measurements.push({
          uri,
          pitchHz: pitchHz(samples, PROBE_RATE_HZ),
          level: levelAt(samples, PROBE_RATE_HZ, toneHz),
          // JSON has no Infinity.
          purityDb: Math.min(200, purityDb(samples, PROBE_RATE_HZ, toneHz)),
        });
      }
    }
    return measurements;
  },

  async playInvalidFiles({ engine }, { uris }) {
    connectProbe(engine);
    await startPlayback(engine);
    const reasons = [];
    for (const uri of uris) {
      engine.setSource('file', uri);
      reasons.push((await nextEvent(engine, 'fileError')).reason);
    }
    return { reasons, outputPeak: peakOf(host.takeRecording()[0]) };
  },

  async exportOnFastInBigRoom({ engine, request }, { uri, fileName }) {
    engine.setParam('speedMode', choiceValue('speedMode', 'fast'));
    engine.setParam('room.size', choiceValue('room.size', 'big'));
    engine.exportAudio(uri);
    const exported = await nextEvent(engine, 'exportFinished');
    return request('phoneFiles.stageExport', { fileName, uri: exported.uri });
  },

  async roundTripPresetStorage({ request }, { entries }) {
    const storage = createShellStorage(request, 'presets');
    await storage.setMany(entries);
    return storage.getMany(await storage.getAllKeys());
  },

  async roundTripTextFile({ request }, { text, maxBytes }) {
    const uri = await request('phoneFiles.stageText', { fileName: 'Órgano.json', text });
    return request('phoneFiles.readText', { uri, maxBytes });
  },

  removeFile: ({ request }, { uri }) => request('phoneFiles.remove', { uri }),
};

// What the interface counts on from every standalone engine: the stand-in, the browser's and the phone's.
import type { AudioEngine } from '../../src/services/engine/AudioEngine';
import { stringifyEngineState } from '../../src/services/engine/engineState';
import { METER_FLOOR_DB } from '../../src/services/engine/protocol';
import { choiceValue, DEFAULT_VALUES } from '../../src/services/patch/parameters';
import { encodeValues } from '../../src/services/patch/storedValues';
import { check, checkEqual, checkNoReports, eventsDuring, nextEvent, playFile } from './engineChecks';

export interface ContractFixtures {
  /** A file that this shell can find but cannot decode. */
  badFileUri: string;
}

const DEFAULTS = encodeValues(DEFAULT_VALUES);
const valuesOf = async (engine: AudioEngine) => JSON.parse(await engine.getState()).values;

const CASES: Record<string, (engine: AudioEngine, fixtures: ContractFixtures) => Promise<void>> = {
  async 'connects stopped, even while playing, and reports its devices'(engine) {
    await playFile(engine);
    engine.connect();
    const [, { report }] = await Promise.all([nextEvent(engine, 'ready'), nextEvent(engine, 'devices')]);
    check(Array.isArray(report.inputs) && Array.isArray(report.outputs), 'the report lists devices');
    await checkNoReports(engine);
  },

  async 'holds every parameter under its stable ID'(engine) {
    const values = await valuesOf(engine);
    checkEqual(Object.entries(values).sort(), Object.entries(DEFAULTS).sort());
  },

  async 'keeps numbers, choices, switches and silence, each within its range'(engine) {
    engine.setParam('band2.fastHz', 7.25);
    engine.setParam('speedMode', choiceValue('speedMode', 'off'));
    engine.setParam('sync', 1);
    engine.setParam('band3.levelDb', -Infinity);
    engine.setParam('amp.driveDb', 99);
    const values = await valuesOf(engine);
    const ids = ['band2.fastHz', 'speedMode', 'sync', 'band3.levelDb', 'amp.driveDb'];
    checkEqual(
      ids.map((id) => values[id]),
      [7.25, 'off', true, '-inf', 36],
    );
  },

  async 'restores a state at once, so no crossover stops at a stale neighbour'(engine) {
    const low = await engine.getState();
    engine.setState(stringifyEngineState({ crossover1Hz: 5000, crossover2Hz: 8000, crossover3Hz: 12000 }));
    const high = await valuesOf(engine);
    checkEqual([high.crossover1Hz, high.crossover2Hz, high.crossover3Hz], [5000, 8000, 12000]);
    engine.setState(low);
    checkEqual(await engine.getState(), low);
  },

  async 'plays a demo loop, and reports meters and rotors'(engine) {
    engine.setSource('file', 'demo:piano');
    const { uri, durationS } = await nextEvent(engine, 'fileLoaded');
    checkEqual(uri, 'demo:piano');
    check(durationS > 1, 'the loop has a length');
    engine.start();
    const { bandsDb } = await nextEvent(
      engine,
      'meters',
      (event) => event.inputDb > -40 && event.outputDb > -40,
    );
    checkEqual(bandsDb.filter((levelDb) => levelDb >= METER_FLOOR_DB).length, 4);
    const { rotors } = await nextEvent(engine, 'rotors');
    checkEqual(rotors.filter((rotor) => rotor.currentHz > 0 && Number.isFinite(rotor.phaseRad)).length, 4);
  },

  async 'goes quiet on stop'(engine) {
    await playFile(engine);
    engine.stop();
    await nextEvent(engine, 'running', ({ on }) => !on);
    await checkNoReports(engine);
  },

  async 'reports only while asked to'(engine) {
    await playFile(engine);
    engine.setReporting(false);
    await checkNoReports(engine);
    engine.setReporting(true);
    await nextEvent(engine, 'meters');
  },

  async "never echoes the interface's own edits"(engine) {
    await playFile(engine);
    const echoes = await eventsDuring(engine, 'paramsChanged', async () => {
      engine.beginGesture('widthPct');
      engine.setParam('widthPct', 150);
      engine.endGesture('widthPct');
      for (let report = 0; report < 3; report++) await nextEvent(engine, 'meters');
    });
    checkEqual(echoes, []);
  },

  async 'refuses a bad file, and then plays a good one'(engine, { badFileUri }) {
    engine.setSource('file', badFileUri);
    const { uri, reason } = await nextEvent(engine, 'fileError');
    checkEqual([uri, reason], [badFileUri, 'unplayable']);
    await playFile(engine, 'demo:guitar');
    await nextEvent(engine, 'meters', ({ outputDb }) => outputDb > -40);
  },
};

export const CONTRACT_CASES = Object.keys(CASES);

/** Connects, and resets the patch, so one engine can serve many cases. */
export async function resetEngine(engine: AudioEngine): Promise<void> {
  engine.connect();
  await nextEvent(engine, 'ready');
  engine.setState(stringifyEngineState(DEFAULTS));
}

/** Rejects with what the engine got wrong. */
export async function runContractCase(name: string, engine: AudioEngine, fixtures: ContractFixtures) {
  await resetEngine(engine);
  const runCase = () => CASES[name](engine, fixtures).finally(engine.stop);
  checkEqual(await eventsDuring(engine, 'failed', runCase), []);
}

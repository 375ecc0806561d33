import type { PerBand } from '../../patch/parameters';
import { METER_FLOOR_DB, type EngineEventOf } from '../protocol';
import type { Readings } from '../wasm/WasmEngine';

const toDb = (peak: number) => Math.max(METER_FLOOR_DB, 20 * Math.log10(peak));

function mapBands<From, To>(bands: PerBand<From>, convert: (item: From) => To): PerBand<To> {
  return [convert(bands[0]), convert(bands[1]), convert(bands[2]), convert(bands[3])];
}

export function toReportEvents(readings: Readings): EngineEventOf<'meters' | 'rotors'>[] {
  const { inputPeak, outputPeak, bandPeaks, rotors } = readings;
  return [
    {
      type: 'meters',
      inputDb: toDb(inputPeak),
      outputDb: toDb(outputPeak),
      bandsDb: mapBands(bandPeaks, toDb),
    },
    { type: 'rotors', rotors: mapBands(rotors, ({ currentHz, phaseRad }) => ({ currentHz, phaseRad })) },
  ];
}

import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import mapValues from 'lodash-es/mapValues';
import { limitCrossovers } from '../../src/services/patch/crossovers';
import { DEFAULT_VALUES, PARAMETERS } from '../../src/services/patch/parameters';
import { decodeValues } from '../../src/services/patch/storedValues';
import { valueAt } from '../../src/services/patch/taper';

/** What version 1 wrote. These files never change, and every later version must read them. */
export const version1 = (name) =>
  readFileSync(join(__dirname, '../fixtures/version1', `${name}.json`), 'utf8');

export const WIDE_ORGAN = { id: '6f1c2a9e-3b7d-4c58-9a41-0d5e8b7f2c13', name: 'Wide Organ' };

export const WIDE_ORGAN_VALUES = {
  ...DEFAULT_VALUES,
  ...decodeValues({
    speedMode: 'fast',
    widthPct: 160,
    sync: true,
    crossover2Hz: 800,
    'amp.type': 'hot',
    'room.size': 'big',
    'band1.sizePct': 80,
    'band3.fastNote': '1/8D',
    'band4.levelDb': '-inf',
  }),
};

const position = fc.double({ min: 0, max: 1, noNaN: true });

/** Any patch that the controls can make. */
export const anyValues = fc
  .record(mapValues(PARAMETERS, (row) => position.map((at) => valueAt(row, at))))
  .map((values) => ({ ...values, ...limitCrossovers(values), bypass: 0 }));

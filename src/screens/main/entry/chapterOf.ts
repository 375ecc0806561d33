import type { ChapterId } from '../../../services/manual/chapterIds';
import { PARAMETERS, type Parameter, type ParameterId } from '../../../services/patch/parameters';

const CHAPTER_OF_FIELD: Record<Parameter['field'], ChapterId> = {
  inputDb: 'overview',
  outputDb: 'overview',
  widthPct: 'overview',
  blendPct: 'overview',
  bypass: 'overview',
  sizePct: 'bands',
  modPct: 'bands',
  levelDb: 'bands',
  panPct: 'bands',
  speedMode: 'speed',
  slowHz: 'speed',
  fastHz: 'speed',
  accelS: 'speed',
  decelS: 'speed',
  velocityPct: 'speed',
  sync: 'speed',
  tempoBpm: 'speed',
  slowNote: 'speed',
  fastNote: 'speed',
  'amp.type': 'amp',
  'amp.driveDb': 'amp',
  'amp.lowDb': 'amp',
  'amp.midDb': 'amp',
  'amp.highDb': 'amp',
  'room.size': 'room',
  'room.mixPct': 'room',
  crossover1Hz: 'crossovers',
  crossover2Hz: 'crossovers',
  crossover3Hz: 'crossovers',
};

/** The chapter of the manual that explains a control. */
export const chapterOf = (id: ParameterId) => CHAPTER_OF_FIELD[PARAMETERS[id].field];

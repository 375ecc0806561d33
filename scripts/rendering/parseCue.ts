import {
  isParameterId,
  PARAMETER_LIST,
  PARAMETERS,
  type Parameter,
  type ParameterId,
} from '../../src/services/patch/parameters';

/** Something that happens at a time in a render. */
export type Cue = { seconds: number } & ({ id: ParameterId; value: number } | { midi: Uint8Array });

const DECIMAL = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;
// A status byte and the data bytes that it calls for.
const MIDI_MESSAGE = /^([89abe][\da-f]([0-7][\da-f]){2}|[cd][\da-f][0-7][\da-f]|f[\da-f]([\da-f]{2})*)$/i;
const SWITCH_VALUES = new Map(Object.entries({ 0: 0, off: 0, false: 0, 1: 1, on: 1, true: 1 }));

/** Stricter than `Number`, which also takes blanks and hexadecimal. */
export function parseDecimal(text: string): number | undefined {
  return DECIMAL.test(text) ? Number(text) : undefined;
}

function parseValue(parameter: Parameter, text: string): number | undefined {
  const word = text.toLowerCase();
  if (parameter.kind === 'toggle') return SWITCH_VALUES.get(word);
  if (parameter.kind === 'range') return word === '-inf' ? -Infinity : parseDecimal(word);
  const index = parameter.choices.findIndex((choice) => choice.toLowerCase() === word);
  return index < 0 ? undefined : index;
}

export function describeValues(parameter: Parameter): string {
  if (parameter.kind === 'toggle') return '0 or 1';
  if (parameter.kind === 'choice') return `one of ${parameter.choices.join(', ')}`;
  const { min, max, unit, taper } = parameter;
  return `a number from ${min} to ${max} (${unit})${taper === 'fader' ? ' or -inf' : ''}`;
}

/** Reads `id=value`, `seconds@id=value` or `seconds@midi=hex`. */
export function parseCue(argument: string): Cue {
  const [, time = '0', id, text] = /^(?:([^@=]*)@)?([^@=]+)=(.*)$/.exec(argument) ?? [];
  if (id === undefined || text === undefined) {
    throw new Error(`"${argument}" is neither id=value nor seconds@id=value.`);
  }

  const seconds = parseDecimal(time);
  if (seconds === undefined || seconds < 0) {
    throw new Error(`The time in "${argument}" must be a number of seconds, 0 or more.`);
  }

  if (id === 'midi') {
    if (MIDI_MESSAGE.test(text)) return { seconds, midi: Buffer.from(text, 'hex') };
    throw new Error(`midi takes one whole message in hexadecimal, such as B0407F, not "${text}".`);
  }

  if (!isParameterId(id)) {
    const ids = new Set(PARAMETER_LIST.map(({ band, field }) => (band ? `band<1-4>.${field}` : field)));
    throw new Error(`Unknown parameter "${id}". The IDs are: ${[...ids].join(', ')}.`);
  }
  const value = parseValue(PARAMETERS[id], text);
  if (value === undefined) throw new Error(`${id} takes ${describeValues(PARAMETERS[id])}, not "${text}".`);
  return { seconds, id, value };
}

import { BAND_ROWS, GLOBAL_ROWS, type ChoiceRow, type Row } from './parameterTable';

export const BANDS = [1, 2, 3, 4] as const;
export type Band = (typeof BANDS)[number];
export type BandField = keyof typeof BAND_ROWS;
export type PerBand<Item> = readonly [Item, Item, Item, Item];

const BAND_INDEXES = { 1: 0, 2: 1, 3: 2, 4: 3 } as const;
export const getBandItem = <Item>(items: PerBand<Item>, band: Band) => items[BAND_INDEXES[band]];

type GlobalRows = typeof GLOBAL_ROWS;
export type ParameterId = keyof GlobalRows | `band${Band}.${BandField}`;
export type ParameterValues = Record<ParameterId, number>;

export type Parameter = Row & {
  id: ParameterId;
  /** The row's key in the table: the ID without its band. */
  field: keyof GlobalRows | BandField;
  band: Band | null;
  patchPath: string | null;
};

function rowsOf<Field extends string>(table: Record<Field, Row>): [Field, Row][] {
  return Object.entries(table) as [Field, Row][];
}

/** Every parameter, in the order in which the engine indexes them. */
export const PARAMETER_LIST: readonly Parameter[] = [
  ...rowsOf(GLOBAL_ROWS).map(([id, row]) => ({ patchPath: id, ...row, id, field: id, band: null })),
  ...BANDS.flatMap((band) =>
    rowsOf(BAND_ROWS).map(([field, row]) => ({
      ...row,
      id: `band${band}.${field}` as const,
      name: `Band ${band} ${row.name}`,
      field,
      band,
      patchPath: `bands[${band - 1}].${field}`,
    })),
  ),
];

export const PARAMETERS = Object.fromEntries(PARAMETER_LIST.map((row) => [row.id, row])) as Record<
  ParameterId,
  Parameter
>;

export const DEFAULT_VALUES = Object.fromEntries(
  PARAMETER_LIST.map((row) => [row.id, row.defaultValue]),
) as Readonly<ParameterValues>;

export function isParameterId(text: string): text is ParameterId {
  return Object.hasOwn(PARAMETERS, text);
}

export type ChoiceId = {
  [Id in keyof GlobalRows]: GlobalRows[Id] extends ChoiceRow ? Id : never;
}[keyof GlobalRows];
export type ChoiceOf<Id extends ChoiceId> = GlobalRows[Id]['choices'][number];

/** The value that stands for a named choice: `choiceValue('speedMode', 'fast')`. */
export function choiceValue<Id extends ChoiceId>(id: Id, name: ChoiceOf<Id>): number {
  const choices: readonly string[] = GLOBAL_ROWS[id].choices;
  return choices.indexOf(name);
}

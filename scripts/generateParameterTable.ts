// Writes the parameter table as a C++ header. Usage: generateParameterTable.ts <header path>
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import camelCase from 'lodash-es/camelCase';
import upperFirst from 'lodash-es/upperFirst';
import { NOTE_VALUES } from '../src/services/patch/noteValues';
import { BANDS, PARAMETER_LIST, type Parameter } from '../src/services/patch/parameters';
import { BAND_ROWS, GLOBAL_ROWS, type Row } from '../src/services/patch/parameterTable';
import { clampValue, FADER_MUTE_TRAVEL } from '../src/services/patch/taper';

const float = (value: number) => `${Number.isInteger(value) ? value.toFixed(1) : value}F`;
const typeName = (field: string) => upperFirst(camelCase(field));
const choicesName = (field: string) => `k${typeName(field)}Choices`;

function enumeration(name: string, members: readonly string[]): string {
  return `enum class ${name} : std::uint8_t { ${members.map((member) => camelCase(member)).join(', ')} };`;
}

function array(type: string, name: string, items: readonly string[]): string {
  return `inline constexpr std::array<${type}, ${items.length}> ${name}{{\n  ${items.join(',\n  ')}}};`;
}

function choiceRows(table: Record<string, Row>): { field: string; choices: readonly string[] }[] {
  return Object.entries(table).flatMap(([field, row]) => (row.kind === 'choice' ? [{ field, ...row }] : []));
}

function initialiser(parameter: Parameter): string {
  const isRange = parameter.kind === 'range';
  const members = [
    JSON.stringify(parameter.id),
    JSON.stringify(parameter.name),
    JSON.stringify(isRange ? parameter.unit : ''),
    `ParameterKind::${parameter.kind}`,
    `Taper::${isRange ? parameter.taper : 'linear'}`,
    float(isRange ? parameter.min : 0),
    float(clampValue(parameter, Infinity)),
    float(parameter.defaultValue),
    parameter.kind === 'choice' ? choicesName(parameter.field) : '{}',
  ];
  return `{${members.join(', ')}}`;
}

const header = [
  '// Generated from src/services/patch/parameterTable.ts. Edit that file instead.',
  '#pragma once',
  '#include <array>',
  '#include "parameters/ParameterInfo.h"',
  'namespace gyrefold {',
  `inline constexpr std::size_t kBandCount = ${BANDS.length};`,
  `inline constexpr std::size_t kBandFieldCount = ${Object.keys(BAND_ROWS).length};`,
  `inline constexpr float kFaderMuteTravel = ${float(FADER_MUTE_TRAVEL)};`,
  enumeration(
    'ParameterId',
    PARAMETER_LIST.map(({ id }) => id),
  ),
  enumeration('BandField', Object.keys(BAND_ROWS)),
  ...choiceRows(GLOBAL_ROWS).map(({ field, choices }) => enumeration(typeName(field), choices)),
  ...choiceRows({ ...GLOBAL_ROWS, ...BAND_ROWS }).map(({ field, choices }) =>
    array(
      'std::string_view',
      choicesName(field),
      choices.map((name) => JSON.stringify(name)),
    ),
  ),
  array(
    'double',
    'kNoteBeats',
    NOTE_VALUES.map(({ beats }) => String(beats)),
  ),
  array('ParameterInfo', 'kParameters', PARAMETER_LIST.map(initialiser)),
  '}  // namespace gyrefold',
  '',
].join('\n');

const [headerPath] = process.argv.slice(2);
if (headerPath === undefined) throw new Error('Give the path of the header to write.');
mkdirSync(dirname(headerPath), { recursive: true });
writeFileSync(headerPath, header);

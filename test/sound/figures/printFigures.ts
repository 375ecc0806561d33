// Prints the table of docs/sound.md. Usage: npx tsx test/sound/figures/printFigures.ts
import { RIGS } from '../support/rig';
import { FIGURES } from './figures';

const printRow = (cells) => console.log(`| ${cells.join(' | ')} |`);
const format = (value) =>
  value === -Infinity ? 'none' : Number(value.toFixed(Math.abs(value) < 10 ? 3 : 0));

const heading = ['Figure', 'Limit', ...RIGS.map(({ rateHz }) => `${rateHz / 1000} kHz`)];
printRow(heading);
printRow(heading.map(() => '---'));
for (const { name, unit, min, max, measure } of FIGURES) {
  const limits = [min > -Infinity && `≥ ${format(min)}`, max < Infinity && `≤ ${format(max)}`].filter(
    Boolean,
  );
  printRow([name, `${limits.join(', ')} ${unit}`, ...RIGS.map((rig) => format(measure(rig)))]);
}

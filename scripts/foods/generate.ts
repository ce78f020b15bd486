import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { MICRO_KEYS, type BundledRow, type Nutrients } from '@/src/types/nutrition';
import { roundTo } from '@/src/utils/units';
import { selectFoods } from './selection';
import { readUsda } from './usda';

const packValues = ({ kcal, protein, carbs, fat, micros }: Nutrients): string =>
  [kcal, protein, carbs, fat, ...MICRO_KEYS.map((key) => micros[key] ?? null)]
    .map((value) => (value === null ? '' : roundTo(value, 3)))
    .join(',');

const rows = selectFoods(readUsda(process.argv[2]!), new Set()).map(
  ({ number, description, per100, portions }): BundledRow => [
    `usda:${number}`,
    description,
    '',
    '',
    '',
    0,
    packValues(per100),
    portions
      .filter(({ amount }) => amount === 1)
      .map(({ name, grams }) => `${name.replace(/[=|]/g, ' ')}=${grams}`)
      .join('|'),
  ],
);
writeFileSync(
  join(__dirname, '../../assets/foods.json'),
  `[\n${rows.map((row) => JSON.stringify(row)).join(',\n')}\n]\n`,
);

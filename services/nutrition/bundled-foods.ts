// Metro inlines this import, so the table is not touched before the first search.
import table from '@/assets/foods.json';
import { MICRO_KEYS, type BundledRow, type Food } from '@/src/types/nutrition';
import type { MatcherOptions } from '@/src/utils/search/matcher';

const MEASURED_PREFIX = 'usda:';
const TYPICAL_PREFIX = 'typical:';

export const bundledRows = (): BundledRow[] => table as BundledRow[];

export const BUNDLED_SEARCH: MatcherOptions<BundledRow> = {
  textsOf: (row) => (row[2] || row[3] ? [row[1], row[2], ...row[3].split('|')] : [row[1]]),
  keywordsOf: (row) => row[4],
  boostOf: (row) => row[5],
};

let rowsById: Map<string, BundledRow> | undefined;

export function bundledRow(id: string): BundledRow | undefined {
  if (!id.startsWith(MEASURED_PREFIX) && !id.startsWith(TYPICAL_PREFIX)) return undefined;
  rowsById ??= new Map(bundledRows().map((row) => [row[0], row]));
  return rowsById.get(id);
}

export function unpackFood([id, name, nameDe, , , , values, portions]: BundledRow): Food {
  const [kcal100 = null, protein100 = null, carbs100 = null, fat100 = null, ...micros] = values
    .split(',')
    .map((value) => (value ? Number(value) : null));
  return {
    id,
    name,
    nameDe: nameDe || null,
    brand: null,
    source: 'bundled',
    barcode: null,
    kcal100,
    protein100,
    carbs100,
    fat100,
    micros: Object.fromEntries(
      micros.flatMap((value, at) => (value === null ? [] : [[MICRO_KEYS[at], value]])),
    ),
    servingG: null,
    portions: portions
      .split('|')
      .filter(Boolean)
      .map((portion) => portion.split('='))
      .map(([label = '', grams]) => ({ name: label, grams: Number(grams) })),
    typicalValues: id.startsWith(TYPICAL_PREFIX),
    archived: false,
  };
}

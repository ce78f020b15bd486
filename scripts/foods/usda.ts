import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import Papa from 'papaparse';
import type { MicroKey, Nutrients } from '@/src/types/nutrition';
import { groupBy } from '@/src/utils/collections';

export interface UsdaPortion {
  amount: number;
  name: string;
  grams: number;
}

export interface UsdaFood {
  number: string;
  group: string;
  description: string;
  manufacturer: string;
  per100: Nutrients;
  portions: UsdaPortion[];
}

const SODIUM_COLUMN = 15;
const SALT_G_PER_SODIUM_MG = 2.5 / 1000;

/** Columns of ABBREV.txt. It has no caffeine, iodine or vitamin D. */
const MICRO_COLUMNS: Partial<Record<MicroKey, number>> = {
  fibreG: 8,
  sugarG: 9,
  calciumMg: 10,
  ironMg: 11,
  magnesiumMg: 12,
  phosphorusMg: 13,
  potassiumMg: 14,
  zincMg: 16,
  seleniumUg: 19,
  vitaminCMg: 20,
  thiaminMg: 21,
  riboflavinMg: 22,
  niacinMg: 23,
  vitaminB6Mg: 25,
  folateUg: 29,
  vitaminB12Ug: 31,
  vitaminAUg: 33,
  vitaminEMg: 40,
  vitaminKUg: 41,
  saturatedFatG: 42,
  cholesterolMg: 45,
};

function nutrientsOf(row: readonly string[]): Nutrients {
  const valueAt = (column: number): number | null => (row[column] ? Number(row[column]) : null);
  const known = Object.entries(MICRO_COLUMNS).filter(([, column]) => row[column]);
  const sodium = valueAt(SODIUM_COLUMN);
  return {
    kcal: valueAt(3),
    protein: valueAt(4),
    fat: valueAt(5),
    carbs: valueAt(7),
    micros: {
      ...Object.fromEntries(known.map(([key, column]) => [key, valueAt(column)])),
      ...(sodium !== null && { saltG: sodium * SALT_G_PER_SODIUM_MG }),
    },
  };
}

/** Reads the three text files of USDA Standard Reference. Foods without an energy value are left out. */
export function readUsda(folder: string): UsdaFood[] {
  const read = (file: string): string[][] =>
    Papa.parse<string[]>(readFileSync(join(folder, file), 'latin1'), {
      delimiter: '^',
      quoteChar: '~',
      skipEmptyLines: true,
    }).data;
  const values = new Map(read('ABBREV.txt').map((row) => [row[0], nutrientsOf(row)]));
  const weights = groupBy(read('WEIGHT.txt'), ([number]) => number);
  return read('FOOD_DES.txt').flatMap(
    ([number = '', group = '', description = '', , , manufacturer = '']) => {
      const per100 = values.get(number);
      if (!per100 || per100.kcal === null) return [];
      const portions = (weights.get(number) ?? []).map(([, , amount, name = '', grams]) => ({
        amount: Number(amount),
        name,
        grams: Number(grams),
      }));
      return [{ number, group, description, manufacturer, per100, portions }];
    },
  );
}

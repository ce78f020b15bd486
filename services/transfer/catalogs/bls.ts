import { eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { NAME_MAX_LENGTH } from '@/constants/limits';
import { foods } from '@/src/db/schema/foods';
import type { MicroKey, Micros, Nutrients } from '@/src/types/nutrition';
import { writeSettings } from '../../settings/settings';
import type { Catalog } from './catalog';

/** BLS has no caffeine or selenium. */
const MICRO_CODES = {
  fibreG: 'FIBT',
  sugarG: 'SUGAR',
  saturatedFatG: 'FASAT',
  saltG: 'NACL',
  cholesterolMg: 'CHORL',
  potassiumMg: 'K',
  calciumMg: 'CA',
  magnesiumMg: 'MG',
  phosphorusMg: 'P',
  ironMg: 'FE',
  zincMg: 'ZN',
  iodineUg: 'ID',
  vitaminAUg: 'VITA',
  thiaminMg: 'THIA',
  riboflavinMg: 'RIBF',
  niacinMg: 'NIA',
  vitaminB6Mg: 'VITB6',
  folateUg: 'FOL',
  vitaminB12Ug: 'VITB12',
  vitaminCMg: 'VITC',
  vitaminDUg: 'VITD',
  vitaminEMg: 'VITE',
  vitaminKUg: 'VITK',
} satisfies Partial<Record<MicroKey, string>>;
const MICROS = Object.entries(MICRO_CODES) as [MicroKey, string][];
const CODES = ['ENERCC', 'PROT625', 'CHO', 'FAT', ...Object.values(MICRO_CODES)];

const FOODS_PER_STATEMENT = 500;

/** A trace, or an amount too small to measure, is zero. No data is left out, and so stays unknown. */
const READ_FOODS = `
  select barcode, coalesce(nullif(name_en, ''), name_de), nullif(name_de, ''), amounts
  from products join (
    select barcode, json_group_object(component_code, coalesce(value_numeric, 0)) as amounts
    from food_nutrients
    where +component_code in (${CODES.map(() => '?').join()})
      and (value_numeric >= 0 or value_text = 'TR' or value_text like '<LO%')
    group by barcode
  ) using (barcode)`;

const name = z
  .string()
  .min(1)
  .transform((text) => text.slice(0, NAME_MAX_LENGTH));
/** The prefix keeps a file from overwriting any other food. */
const rowSchema = z.tuple([z.string().startsWith('bls:'), name, name.nullable(), z.string()]);

interface BlsFood extends Nutrients {
  id: string;
  name: string;
  nameDe: string | null;
}

function foodOf(row: unknown): BlsFood {
  const [id, name, nameDe, json] = rowSchema.parse(row);
  const amounts = JSON.parse(json) as Record<string, unknown>;
  const amountOf = (code: string): number | null =>
    Number.isFinite(amounts[code]) ? (amounts[code] as number) : null;
  const micros: Micros = {};
  for (const [key, code] of MICROS) {
    const amount = amountOf(code);
    // Vitamin B6 alone is published in another unit, µg.
    if (amount !== null) micros[key] = code === 'VITB6' ? amount / 1000 : amount;
  }
  return {
    id,
    name,
    nameDe,
    kcal: amountOf('ENERCC'),
    protein: amountOf('PROT625'),
    carbs: amountOf('CHO'),
    fat: amountOf('FAT'),
    micros,
  };
}

export const blsCatalog: Catalog<BlsFood> = {
  tables: ['products', 'food_nutrients'],

  read: async (file) => (await file.query(READ_FOODS, CODES)).map(foodOf),

  async store(tx, entries, advance) {
    // Entries and recipes may refer to a food that this version drops.
    await tx.update(foods).set({ archived: true }).where(eq(foods.source, 'bls'));
    for (let from = 0; from < entries.length; from += FOODS_PER_STATEMENT) {
      advance(from / entries.length);
      // One JSON parameter crosses to SQLite several times faster than thousands of single ones.
      await tx.run(sql`
        insert into ${foods} (id, name, name_de, source, kcal100, protein100, carbs100, fat100, micros, portions)
        select value ->> 'id', value ->> 'name', value ->> 'nameDe', 'bls', value ->> 'kcal', value ->> 'protein',
          value ->> 'carbs', value ->> 'fat', value -> 'micros', '[]'
        from json_each(${JSON.stringify(entries.slice(from, from + FOODS_PER_STATEMENT))}) where true
        on conflict (id) do update set name = excluded.name, name_de = excluded.name_de, kcal100 = excluded.kcal100,
          protein100 = excluded.protein100, carbs100 = excluded.carbs100, fat100 = excluded.fat100,
          micros = excluded.micros, archived = false`);
    }
    await writeSettings(tx, { blsDownloaded: true });
    advance(1);
  },
};

import { z } from 'zod';
import { NAME_MAX_LENGTH } from '@/constants/limits';
import type { MicroKey, Micros, Nutrients } from '@/src/types/nutrition';
import type { Product } from '@/src/types/products';
import { normaliseBarcode } from '@/src/utils/nutrition/barcode';
import { KJ_PER_KCAL } from '@/src/utils/units';

/** Open Food Facts states every one of these in grams. */
const MICRO_NAMES: Record<MicroKey, string> = {
  fibreG: 'fiber',
  sugarG: 'sugars',
  saturatedFatG: 'saturated-fat',
  saltG: 'salt',
  cholesterolMg: 'cholesterol',
  caffeineMg: 'caffeine',
  potassiumMg: 'potassium',
  calciumMg: 'calcium',
  magnesiumMg: 'magnesium',
  phosphorusMg: 'phosphorus',
  ironMg: 'iron',
  zincMg: 'zinc',
  iodineUg: 'iodine',
  seleniumUg: 'selenium',
  vitaminAUg: 'vitamin-a',
  thiaminMg: 'vitamin-b1',
  riboflavinMg: 'vitamin-b2',
  niacinMg: 'vitamin-pp',
  vitaminB6Mg: 'vitamin-b6',
  folateUg: 'vitamin-b9',
  vitaminB12Ug: 'vitamin-b12',
  vitaminCMg: 'vitamin-c',
  vitaminDUg: 'vitamin-d',
  vitaminEMg: 'vitamin-e',
  vitaminKUg: 'vitamin-k',
};

const unitsPerGram = (key: string): number => (key.endsWith('Ug') ? 1e6 : key.endsWith('Mg') ? 1e3 : 1);

/** Numbers often come as strings. Anything else is unknown. */
const amount = z
  .union([z.number(), z.string().trim().min(1).transform(Number)])
  .pipe(z.number().nonnegative())
  .nullable()
  .catch(null);

const words = z
  .string()
  .transform((text) => text.replace(/\s+/g, ' ').trim().slice(0, NAME_MAX_LENGTH))
  .catch('');

function nutrientsPer(basis: '100g' | 'serving', nutriments: Record<string, unknown>): Nutrients {
  const read = (name: string): number | null => amount.parse(nutriments[`${name}_${basis}`] ?? null);
  const kj = read('energy-kj') ?? read('energy');
  const micros: Micros = {};
  for (const [key, name] of Object.entries(MICRO_NAMES)) {
    const grams = read(name);
    if (grams !== null) micros[key as MicroKey] = grams * unitsPerGram(key);
  }
  return {
    kcal: read('energy-kcal') ?? (kj === null ? null : kj / KJ_PER_KCAL),
    protein: read('proteins'),
    carbs: read('carbohydrates'),
    fat: read('fat'),
    micros,
  };
}

const statedCount = ({ kcal, protein, carbs, fat }: Nutrients): number =>
  [kcal, protein, carbs, fat].filter((value) => value !== null).length;

const code = z
  .string()
  .regex(/^\d{1,24}$/)
  .transform(normaliseBarcode);

const details = z.object({
  product_name: words,
  // One string on a product, a list on a search hit.
  brands: z.union([z.array(words), words.transform((text) => text.split(','))]),
  serving_quantity: amount,
  nutriments: z.record(z.string(), z.unknown()).catch({}),
});

function productOf(barcode: string, raw: z.infer<typeof details>): Product {
  const per100 = nutrientsPer('100g', raw.nutriments);
  const perServing = nutrientsPer('serving', raw.nutriments);
  return {
    barcode,
    name: raw.product_name,
    brand: raw.brands[0]?.trim() || null,
    servingG: raw.serving_quantity || null,
    ...(statedCount(perServing) > statedCount(per100)
      ? { basis: 'perServing', nutrients: perServing }
      : { basis: 'per100', nutrients: per100 }),
  };
}

/** Null for an unknown or invalid barcode, whatever the HTTP status was. */
export const productReply: z.ZodType<Product | null> = z.union([
  z.object({ status: z.literal(0) }).transform(() => null),
  z.object({ code, product: details }).transform((reply) => productOf(reply.code, reply.product)),
]);

/** One unreadable hit does not spoil the page. */
const hits = z
  .array(details.extend({ code }).nullable().catch(null))
  .transform((found) => found.flatMap((hit) => (hit ? [productOf(hit.code, hit)] : [])));

export const searchReply: z.ZodType<Product[]> = z.union([
  z.object({ hits, timed_out: z.literal(false).optional() }).transform((reply) => reply.hits),
  z.object({ products: hits }).transform((reply) => reply.products),
]);

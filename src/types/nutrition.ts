export const MEALS = ['breakfast', 'lunch', 'dinner', 'snack'] as const;
export type Meal = (typeof MEALS)[number];

/** Each key ends in its unit. */
export const MICRO_KEYS = [
  'fibreG',
  'sugarG',
  'saturatedFatG',
  'saltG',
  'cholesterolMg',
  'caffeineMg',
  'potassiumMg',
  'calciumMg',
  'magnesiumMg',
  'phosphorusMg',
  'ironMg',
  'zincMg',
  'iodineUg',
  'seleniumUg',
  'vitaminAUg',
  'thiaminMg',
  'riboflavinMg',
  'niacinMg',
  'vitaminB6Mg',
  'folateUg',
  'vitaminB12Ug',
  'vitaminCMg',
  'vitaminDUg',
  'vitaminEMg',
  'vitaminKUg',
] as const;
export type MicroKey = (typeof MICRO_KEYS)[number];

/** An absent key is unknown, not zero. */
export type Micros = Partial<Record<MicroKey, number>>;

/** Null is unknown, not zero. */
export interface Nutrients {
  kcal: number | null;
  protein: number | null;
  carbs: number | null;
  fat: number | null;
  micros: Micros;
}

export interface Portion {
  name: string;
  grams: number;
}

export const FOOD_SOURCES = ['custom', 'off', 'bls', 'bundled'] as const;
export type FoodSource = (typeof FOOD_SOURCES)[number];

export interface Food {
  id: string;
  name: string;
  nameDe: string | null;
  brand: string | null;
  source: FoodSource;
  barcode: string | null;
  kcal100: number | null;
  protein100: number | null;
  carbs100: number | null;
  fat100: number | null;
  /** Per 100 g. */
  micros: Micros;
  servingG: number | null;
  portions: Portion[];
  /** The values stand for a kind of product and were not measured for one. */
  typicalValues: boolean;
  archived: boolean;
}

export type FoodHit = { kind: 'food'; food: Food } | { kind: 'recipe'; id: string; name: string };

/** A row of `assets/foods.json`. What search does not need stays packed in text until the food is shown. */
export type BundledRow = [
  id: string,
  name: string,
  nameDe: string,
  /** Separated by `|`. */
  otherNames: string,
  keywords: string,
  boost: number,
  /** kcal, protein, carbs, fat, then `MICRO_KEYS`, separated by commas. Empty is unknown. */
  values: string,
  /** `name=grams`, separated by `|`. */
  portions: string,
];

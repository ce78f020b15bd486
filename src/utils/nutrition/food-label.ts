import { MACROS } from '@/src/types/diary';
import type { Food, Nutrients } from '@/src/types/nutrition';
import type { FoodLabel, Product } from '@/src/types/products';
import { sumBy } from '../collections';
import { kcalOfMacros } from './macros';
import { scaleNutrients } from './nutrient-sums';

/** Pure fat, with room for a label's rounding. */
const MAX_KCAL_PER_100G = 905;
const TOLERATED_KCAL = 25;
const TOLERATED_SHARE = 0.25;
/** Some countries count fibre as carbohydrate and others do not, which shifts the sum either way. */
const KCAL_PER_GRAM_OF_FIBRE = 2;

/** Null for values per serving while the serving's weight is unknown. */
export function nutrientsPer100({ basis, servingG, nutrients }: FoodLabel): Nutrients | null {
  if (basis === 'per100') return nutrients;
  return servingG ? scaleNutrients(nutrients, 100 / servingG) : null;
}

export const macroGrams = (nutrients: Nutrients): number => sumBy(MACROS, (macro) => nutrients[macro] ?? 0);

export const macroEnergy = ({ protein, carbs, fat }: Nutrients): number =>
  kcalOfMacros({ protein: protein ?? 0, carbs: carbs ?? 0, fat: fat ?? 0 });

const lacksMacro = (nutrients: Nutrients): boolean => MACROS.some((macro) => nutrients[macro] === null);

export function energyDoubt(per100: Nutrients): 'tooDense' | 'mismatch' | null {
  const { kcal, micros } = per100;
  if (kcal === null) return null;
  if (kcal > MAX_KCAL_PER_100G) return 'tooDense';
  const fromMacros = macroEnergy(per100);
  // An unknown macro can explain energy to spare, but never a shortfall.
  const gap = lacksMacro(per100) ? fromMacros - kcal : Math.abs(fromMacros - kcal);
  const tolerated = Math.max(TOLERATED_KCAL, TOLERATED_SHARE * Math.max(kcal, fromMacros));
  return gap > tolerated + KCAL_PER_GRAM_OF_FIBRE * (micros.fibreG ?? 0) ? 'mismatch' : null;
}

/** Why a product must pass through the form before it is logged. */
export function reasonToReview(label: FoodLabel): 'incomplete' | 'doubtful' | null {
  const per100 = nutrientsPer100(label);
  if (label.name === '' || per100 === null || per100.kcal === null || lacksMacro(per100)) return 'incomplete';
  return energyDoubt(per100) ? 'doubtful' : null;
}

export type FoodIdentity = Pick<Food, 'id' | 'source'>;

export const identityOfProduct = ({ barcode }: Product): FoodIdentity => ({
  id: `off:${barcode}`,
  source: 'off',
});

export function foodOfLabel(label: FoodLabel, identity: FoodIdentity): Food {
  const per100 = nutrientsPer100(label);
  if (!per100) throw new RangeError('Values per serving need the weight of a serving');
  return {
    ...identity,
    name: label.name,
    nameDe: null,
    brand: label.brand,
    barcode: label.barcode,
    kcal100: per100.kcal,
    protein100: per100.protein,
    carbs100: per100.carbs,
    fat100: per100.fat,
    micros: per100.micros,
    servingG: label.servingG,
    portions: [],
    typicalValues: false,
    archived: false,
  };
}

export const labelOfFood = (food: Food): FoodLabel => ({
  name: food.name,
  brand: food.brand,
  barcode: food.barcode,
  basis: 'per100',
  servingG: food.servingG,
  nutrients: {
    kcal: food.kcal100,
    protein: food.protein100,
    carbs: food.carbs100,
    fat: food.fat100,
    micros: food.micros,
  },
});

export const blankLabel = (known: Partial<FoodLabel>): FoodLabel => ({
  name: '',
  brand: null,
  barcode: null,
  basis: 'per100',
  servingG: null,
  nutrients: { kcal: null, protein: null, carbs: null, fat: null, micros: {} },
  ...known,
});

/** Catalog foods are replaced by their catalog's updates, so only these can be edited. */
export const OWN_SOURCES: Food['source'][] = ['custom', 'off'];

import type { Amount, Edible, Helping, Ingredient, Quantity } from '@/src/types/diary';
import type { Food, Nutrients } from '@/src/types/nutrition';
import { GRAMS_PER_OUNCE, roundTo } from '../units';
import { foodName } from './food-name';
import { combineNutrients, scaleNutrients } from './nutrient-sums';

export const GRAM = 'g';
export const OUNCE = 'oz';
export const SERVING = 'serving';

export interface Measure {
  unit: string;
  /** The weight of one, where it is known. */
  grams: number | null;
  /** How many of it hold the basis's nutrients. */
  inBasis: number;
}

/** Nutrients, and every way to measure out a share of them. */
export interface Basis {
  nutrients: Nutrients;
  measures: Measure[];
}

export const isWeight = (unit: string): boolean => unit === GRAM || unit === OUNCE;

function basisFrom(nutrients: Nutrients, grams: number | null, counts: Quantity[]): Basis {
  const weights: Measure[] = grams
    ? [
        { unit: GRAM, grams: 1, inBasis: grams },
        { unit: OUNCE, grams: GRAMS_PER_OUNCE, inBasis: grams / GRAMS_PER_OUNCE },
      ]
    : [];
  const counted = counts.map(({ unit, count }) => ({
    unit,
    grams: grams && roundTo(grams / count, 6),
    inBasis: count,
  }));
  const measures = [...weights, ...counted].filter(
    ({ unit }, index, all) => all.findIndex((other) => other.unit === unit) === index,
  );
  return { nutrients, measures };
}

const per100g = (food: Food): Nutrients => ({
  kcal: food.kcal100,
  protein: food.protein100,
  carbs: food.carbs100,
  fat: food.fat100,
  micros: food.micros,
});

export const nutrientsOfIngredients = (ingredients: readonly Ingredient[]): Nutrients =>
  combineNutrients(ingredients.map(({ food, grams }) => scaleNutrients(per100g(food), grams / 100)));

export function basisOf(edible: Edible): Basis {
  if (edible.kind === 'recipe') {
    const { ingredients, cookedWeightG, servings } = edible.recipe;
    return basisFrom(nutrientsOfIngredients(ingredients), cookedWeightG, [
      { unit: SERVING, count: servings },
    ]);
  }
  const { servingG, portions } = edible.food;
  const sizes = servingG ? [{ name: SERVING, grams: servingG }, ...portions] : portions;
  return basisFrom(
    per100g(edible.food),
    100,
    sizes.map(({ name, grams }) => ({ unit: name, count: 100 / grams })),
  );
}

/** Null for a quick add, which has no amount. */
export function quantityOf({ grams, servings, portion }: Amount): Quantity | null {
  if (portion) return portion;
  if (servings !== null) return { count: servings, unit: SERVING };
  return grams === null ? null : { count: grams, unit: GRAM };
}

/** An entry is rescaled from its own snapshot, whatever has become of its food. */
export function basisOfEntry(entry: Helping): Basis {
  const quantity = quantityOf(entry);
  return basisFrom(entry, entry.grams, quantity ? [quantity] : []);
}

export const measureOf = ({ measures }: Basis, unit: string): Measure | undefined =>
  measures.find((measure) => measure.unit === unit);

export function helpingOf(basis: Basis, { count, unit }: Quantity): Helping {
  const measure = measureOf(basis, unit);
  if (!measure || !(count > 0)) throw new RangeError(`Cannot measure out ${count} ${unit}`);
  return {
    ...scaleNutrients(basis.nutrients, count / measure.inBasis),
    grams: measure.grams && measure.grams * count,
    servings: unit === SERVING ? count : null,
    portion: unit === SERVING || unit === GRAM ? null : { count, unit },
  };
}

/** The last amount if it can still be measured, else its weight, else one serving, else 100 g. */
export function usualQuantity(basis: Basis, last: Amount | null): Quantity {
  const candidates = [
    last && quantityOf(last),
    last?.grams ? { count: last.grams, unit: GRAM } : null,
    { count: 1, unit: SERVING },
  ];
  return (
    candidates.find((quantity) => quantity && measureOf(basis, quantity.unit)) ?? { count: 100, unit: GRAM }
  );
}

/** The count to show after a change of unit: the same weight in grams or ounces, and one of anything else. */
export function countInUnit(basis: Basis, quantity: Quantity, unit: string): number {
  const [from, to] = [measureOf(basis, quantity.unit), measureOf(basis, unit)];
  if (!isWeight(unit) || !from || !to) return 1;
  return roundTo((quantity.count * to.inBasis) / from.inBasis, unit === GRAM ? 1 : 2);
}

export const idOf = (edible: Edible): string => (edible.kind === 'food' ? edible.food.id : edible.recipe.id);

export const nameOf = (edible: Edible, locale: string): string =>
  edible.kind === 'food' ? foodName(edible.food, locale) : edible.recipe.name;

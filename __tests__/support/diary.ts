import type { Core } from '@/services/core';
import { logFoods } from '@/services/nutrition/diary-entries';
import { saveRecipe } from '@/services/nutrition/recipes';
import type { Edible, Recipe, RecipeDraft } from '@/src/types/diary';
import type { Food, Meal } from '@/src/types/nutrition';

export const aFood = (name: string, values: Partial<Food> = {}): Food => ({
  id: name,
  name,
  nameDe: null,
  brand: null,
  source: 'custom',
  barcode: null,
  kcal100: 200,
  protein100: 10,
  carbs100: 20,
  fat100: 5,
  micros: {},
  servingG: null,
  portions: [],
  typicalValues: false,
  archived: false,
  ...values,
});

/** 2,000 kcal in four servings and 1,000 g. */
export const saveStew = (core: Core, values: Partial<RecipeDraft> = {}) =>
  saveRecipe(core, {
    name: 'Stew',
    servings: 4,
    cookedWeightG: 1000,
    ingredients: [{ food: aFood('Lentils', { kcal100: 400 }), grams: 500 }],
    ...values,
  });

export async function eat(
  core: Core,
  date: string,
  meal: Meal,
  eaten: Food | Recipe,
  count: number,
  unit = 'g',
) {
  const edible: Edible =
    'ingredients' in eaten ? { kind: 'recipe', recipe: eaten } : { kind: 'food', food: eaten };
  const [entry] = await logFoods(core, {
    date,
    meal,
    origin: 'manual',
    locale: 'en',
    items: [{ edible, quantity: { count, unit } }],
  });
  return entry!;
}

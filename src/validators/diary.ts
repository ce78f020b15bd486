import { z } from 'zod';
import { NAME_MAX_LENGTH } from '@/constants/limits';
import type { NumberRange } from '@/src/types/core';
import { MAIN_NUTRIENTS, type Ingredient } from '@/src/types/diary';
import { MEALS } from '@/src/types/nutrition';
import { GRAM, OUNCE } from '@/src/utils/nutrition/helpings';
import { localDateField, nameField, optionalNumber, requiredNumber } from './fields';

const GRAM_LIMITS = { min: 0.1, max: 10_000 };
const OUNCE_LIMITS = { min: 0.01, max: 350 };
const PORTION_LIMITS = { min: 0.01, max: 200 };

export const countLimits = (unit: string): NumberRange =>
  unit === GRAM ? GRAM_LIMITS : unit === OUNCE ? OUNCE_LIMITS : PORTION_LIMITS;

/** A link with a missing or impossible value falls back to today, and to the meal of the hour. */
export const diaryRouteSchema = z.object({
  date: localDateField.optional().catch(undefined),
  meal: z.enum(MEALS).optional().catch(undefined),
  query: z
    .string()
    .transform((text) => text.slice(0, NAME_MAX_LENGTH))
    .catch(''),
});

const macroGrams = optionalNumber({ min: 0, max: 2000 });

export const quickAddSchema = z
  .object({
    name: z.union([z.string().trim().length(0), nameField]),
    kcal: optionalNumber({ min: 0, max: 20_000 }),
    protein: macroGrams,
    carbs: macroGrams,
    fat: macroGrams,
  })
  .refine((values) => MAIN_NUTRIENTS.some((key) => values[key] !== null), {
    path: ['kcal'],
    message: 'diary.quick.needsValue',
  });
export type QuickAdd = z.output<typeof quickAddSchema>;

const macroTarget = requiredNumber({ min: 0, max: 2000 });

export const targetsSchema = z.object({
  kcal: requiredNumber({ min: 500, max: 15_000 }),
  protein: macroTarget,
  carbs: macroTarget,
  fat: macroTarget,
});

export const recipeSchema = z.object({
  name: nameField,
  servings: requiredNumber({ min: 1, max: 200, step: 1 }),
  cookedWeightG: optionalNumber({ min: 5, max: 50_000 }),
  ingredients: z.array(z.custom<Ingredient>()).min(1, 'diary.recipes.needsIngredient'),
});
export type RecipeForm = z.input<typeof recipeSchema>;

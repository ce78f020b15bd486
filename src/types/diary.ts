import type { Instant, LocalDate } from './core';
import type { Food, Meal, Nutrients } from './nutrition';

export const MACROS = ['protein', 'carbs', 'fat'] as const;
export const MAIN_NUTRIENTS = ['kcal', ...MACROS] as const;
export type MainNutrient = (typeof MAIN_NUTRIENTS)[number];

/** A day's kcal, and its macros in grams. */
export type Targets = Record<MainNutrient, number>;

/** Sums of the known values; null where no entry of the day has one. */
export interface DailyTotal extends Record<MainNutrient, number | null> {
  date: LocalDate;
  entries: number;
  entriesWithoutKcal: number;
}

export interface Ingredient {
  food: Food;
  grams: number;
}

export interface Recipe {
  id: string;
  name: string;
  servings: number;
  cookedWeightG: number | null;
  ingredients: Ingredient[];
}

export type RecipeDraft = Omit<Recipe, 'id'> & { id?: string };

/** Something that can be logged. */
export type Edible = { kind: 'food'; food: Food } | { kind: 'recipe'; recipe: Recipe };

/** An amount as the user gives it. `unit` is `g`, `oz`, `serving` or the name of a portion. */
export interface Quantity {
  count: number;
  unit: string;
}

export interface Amount {
  grams: number | null;
  servings: number | null;
  /** Set when the amount was given in ounces or household portions. */
  portion: Quantity | null;
}

/** An amount with the nutrients in it. */
export type Helping = Amount & Nutrients;

export interface MealSlot {
  date: LocalDate;
  meal: Meal;
}

export type EntryOrigin = 'manual' | 'ai' | 'barcode';

/** A quick add has no food, recipe or amount. */
export interface FoodEntry extends Helping, MealSlot {
  id: string;
  foodId: string | null;
  recipeId: string | null;
  name: string;
  origin: EntryOrigin;
  createdAt: Instant;
}

export interface DiaryMeal {
  meal: Meal;
  entries: FoodEntry[];
  /** What an empty meal held on the day before. */
  dayBefore: { names: string[]; kcal: number | null } | null;
}

export interface DiaryDay {
  date: LocalDate;
  meals: DiaryMeal[];
  targets: Targets | null;
}

/** Something to log, at the amount that one tap logs. */
export interface Offer {
  edible: Edible;
  quantity: Quantity;
}

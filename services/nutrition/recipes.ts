import { and, eq, sql } from 'drizzle-orm';
import { insertAll, isOneOf } from '@/src/db/bulk';
import type { Tx } from '@/src/db/client';
import { recipeIngredients, recipes } from '@/src/db/schema/diary';
import { foods } from '@/src/db/schema/foods';
import type { MealSlot, Recipe, RecipeDraft } from '@/src/types/diary';
import { groupBy, unique } from '@/src/utils/collections';
import type { Core } from '../core';
import { readMeal } from './diary-day';
import { keepFood, readFoods } from './foods';

/** By name, without archived ones. Without ids, all of them. */
export async function readRecipes(tx: Tx, ids?: readonly string[]): Promise<Recipe[]> {
  if (ids?.length === 0) return [];
  const { id, name, servings, cookedWeightG } = recipes;
  const rows = await tx
    .select({ id, name, servings, cookedWeightG })
    .from(recipes)
    .where(and(eq(recipes.archived, false), ids && isOneOf(id, ids)))
    .orderBy(sql`${name} collate nocase`);
  const parts = await tx
    .select({ recipeId: recipeIngredients.recipeId, grams: recipeIngredients.grams, food: foods })
    .from(recipeIngredients)
    .innerJoin(foods, eq(foods.id, recipeIngredients.foodId))
    .where(
      isOneOf(
        recipeIngredients.recipeId,
        rows.map((row) => row.id),
      ),
    )
    .orderBy(recipeIngredients.position);
  const byRecipe = groupBy(parts, ({ recipeId }) => recipeId);
  return rows.map((row) => ({
    ...row,
    ingredients: (byRecipe.get(row.id) ?? []).map(({ food, grams }) => ({ food, grams })),
  }));
}

/** Adds the recipe, or replaces the one with its id. */
export async function writeRecipe(
  tx: Tx,
  { id, name, servings, cookedWeightG, ingredients }: Recipe,
): Promise<void> {
  const set = { name, servings, cookedWeightG };
  await tx
    .insert(recipes)
    .values({ id, ...set })
    .onConflictDoUpdate({ target: recipes.id, set });
  await tx.delete(recipeIngredients).where(eq(recipeIngredients.recipeId, id));
  for (const { food } of ingredients) await keepFood(tx, food);
  await insertAll(
    tx,
    recipeIngredients,
    ingredients.map(({ food, grams }, position) => ({ recipeId: id, position, foodId: food.id, grams })),
  );
}

export async function saveRecipe({ db, newId }: Core, draft: RecipeDraft): Promise<Recipe> {
  const recipe = { ...draft, id: draft.id ?? newId() };
  await db.write((tx) => writeRecipe(tx, recipe));
  return recipe;
}

/** Deleting archives, because entries may refer to the recipe. */
export async function setRecipeArchived({ db }: Core, id: string, archived: boolean): Promise<void> {
  await db.write((tx) => tx.update(recipes).set({ archived }).where(eq(recipes.id, id)));
}

export interface RecipeStart {
  draft: RecipeDraft;
  /** The names of entries that are neither a food nor a recipe. */
  leftOut: string[];
}

/** A meal as one serving. A recipe in it becomes the share of its ingredients that was eaten. */
export async function draftRecipeFromMeal(tx: Tx, slot: MealSlot): Promise<RecipeStart> {
  const entries = await readMeal(tx, slot);
  const found = await readFoods(
    tx,
    entries.flatMap(({ foodId }) => foodId ?? []),
  );
  const dishes = await readRecipes(tx, unique(entries.flatMap(({ recipeId }) => recipeId ?? [])));
  const parts = entries.map(({ foodId, recipeId, grams, servings }) => {
    const food = foodId && found[foodId];
    if (food && grams) return [{ food, grams }];
    const dish = dishes.find(({ id }) => id === recipeId);
    if (!dish) return [];
    const share = servings
      ? servings / dish.servings
      : grams && dish.cookedWeightG && grams / dish.cookedWeightG;
    return share ? dish.ingredients.map((part) => ({ food: part.food, grams: part.grams * share })) : [];
  });
  return {
    draft: { name: '', servings: 1, cookedWeightG: null, ingredients: parts.flat() },
    leftOut: entries.filter((_, index) => parts[index]!.length === 0).map(({ name }) => name),
  };
}

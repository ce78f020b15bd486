import { desc, eq, isNotNull, sql, type Column, type SQL } from 'drizzle-orm';
import type { Tx } from '@/src/db/client';
import { favouriteFoods, foodEntries, recipes } from '@/src/db/schema/diary';
import { foods } from '@/src/db/schema/foods';
import type { Amount, Edible, Offer } from '@/src/types/diary';
import type { Food, Meal } from '@/src/types/nutrition';
import { basisOf, idOf, usualQuantity } from '@/src/utils/nutrition/helpings';
import { rankHabits } from '@/src/utils/nutrition/usual-foods';
import type { Core } from '../core';
import { keepFood, readFoods } from './foods';
import { readRecipes } from './recipes';

/** Counted in entries, not days, so that a long break forgets nothing. */
const RECENT_ENTRIES = 500;
const USUAL_SHOWN = 30;

export interface Habits {
  usual: (Offer & { atThisMeal: boolean })[];
  /** By the id of a food or recipe. */
  lastAmounts: Record<string, Amount>;
}

const { foodId, recipeId, date, meal, grams, servings, portion, createdAt } = foodEntries;
const eatenId = sql<string>`coalesce(${foodId}, ${recipeId})`;

const newestOf = (column: Column, id: SQL): SQL =>
  sql`(select rowid from ${foodEntries} where ${column} = ${id} order by ${createdAt} desc limit 1)`;

/** The last amount of every favourite and recipe, however long ago it was eaten. */
function readShelfAmounts(tx: Tx): Promise<{ id: string; last: Amount }[]> {
  return tx
    .select({ id: eatenId, last: { grams, servings, portion } })
    .from(foodEntries)
    .where(
      sql`rowid in (select ${newestOf(foodId, sql`shelf.food_id`)} from ${favouriteFoods} shelf
      union all select ${newestOf(recipeId, sql`shelf.id`)} from ${recipes} shelf)`,
    );
}

export async function readHabits(tx: Tx, forMeal: Meal): Promise<Habits> {
  const uses = await tx
    .select({ id: eatenId, date, meal, grams, servings, portion })
    .from(foodEntries)
    .where(isNotNull(eatenId))
    .orderBy(desc(date), desc(createdAt))
    .limit(RECENT_ENTRIES);
  const habits = rankHabits(uses, forMeal);
  const shown = habits.slice(0, USUAL_SHOWN);
  const ids = shown.map(({ id }) => id);
  const found = await readFoods(tx, ids);
  const edibles: Edible[] = [
    ...Object.values(found)
      .filter(({ archived }) => !archived)
      .map((food) => ({ kind: 'food' as const, food })),
    ...(
      await readRecipes(
        tx,
        ids.filter((id) => !found[id]),
      )
    ).map((recipe) => ({ kind: 'recipe' as const, recipe })),
  ];
  return {
    usual: shown.flatMap(({ id, atThisMeal, last }) => {
      const edible = edibles.find((candidate) => idOf(candidate) === id);
      return edible ? [{ edible, atThisMeal, quantity: usualQuantity(basisOf(edible), last) }] : [];
    }),
    lastAmounts: Object.fromEntries(
      [...(await readShelfAmounts(tx)), ...habits].map(({ id, last }) => [id, last]),
    ),
  };
}

export async function readFavourites(tx: Tx): Promise<Food[]> {
  const rows = await tx
    .select({ food: foods })
    .from(favouriteFoods)
    .crossJoin(foods)
    .where(eq(foods.id, favouriteFoods.foodId))
    .orderBy(sql`${foods.name} collate nocase`);
  return rows.map(({ food }) => food).filter(({ archived }) => !archived);
}

export function setFavourite({ db }: Core, food: Food, favourite: boolean): Promise<void> {
  return db.write(async (tx) => {
    await tx.delete(favouriteFoods).where(eq(favouriteFoods.foodId, food.id));
    if (!favourite) return;
    await keepFood(tx, food);
    await tx.insert(favouriteFoods).values({ foodId: food.id });
  });
}

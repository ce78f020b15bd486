import { and, eq, inArray, ne, sql } from 'drizzle-orm';
import type { Tx } from '@/src/db/client';
import { favouriteFoods, foodEntries, recipeIngredients } from '@/src/db/schema/diary';
import { foods } from '@/src/db/schema/foods';
import type { Food } from '@/src/types/nutrition';
import type { FoodLabel } from '@/src/types/products';
import { UserError } from '@/src/utils/messages';
import { barcodeKeys } from '@/src/utils/nutrition/barcode';
import { foodOfLabel, OWN_SOURCES, type FoodIdentity } from '@/src/utils/nutrition/food-label';
import type { Core } from '../core';

const isOwn = inArray(foods.source, OWN_SOURCES);

export const listOwnFoods = (tx: Tx): Promise<Food[]> =>
  tx
    .select()
    .from(foods)
    .where(isOwn)
    .orderBy(sql`${foods.name} collate nocase`);

export async function findFoodByBarcode(tx: Tx, barcode: string): Promise<Food | null> {
  const [food] = await tx
    .select()
    .from(foods)
    .where(inArray(foods.barcode, barcodeKeys(barcode)))
    .orderBy(foods.archived, ne(foods.barcode, barcode))
    .limit(1);
  return food ?? null;
}

/** Creates a custom food, or writes the one named. Entries are snapshots, so they stay as they are. */
export function saveOwnFood(
  { db, newId }: Core,
  label: FoodLabel,
  identity: FoodIdentity | null,
): Promise<Food> {
  const { id, source } = identity ?? { id: newId(), source: 'custom' };
  const food = foodOfLabel(label, { id, source });
  const { portions, archived, ...changes } = food;
  return db.write(async (tx) => {
    const holder = food.barcode === null ? null : await findFoodByBarcode(tx, food.barcode);
    if (holder && holder.id !== id && !holder.archived) {
      throw new UserError('foods.form.barcodeTaken', { name: holder.name });
    }
    const [saved] = await tx
      .insert(foods)
      .values(food)
      .onConflictDoUpdate({ target: foods.id, set: changes, setWhere: isOwn })
      .returning();
    if (!saved) throw new UserError('foods.form.gone');
    return saved;
  });
}

export interface RemovedFood {
  food: Food;
  /** An entry or a recipe refers to it, so it was only hidden. */
  archived: boolean;
  wasFavourite: boolean;
}

export function removeOwnFood({ db }: Core, id: string): Promise<RemovedFood> {
  return db.write(async (tx) => {
    const [food] = await tx
      .select()
      .from(foods)
      .where(and(eq(foods.id, id), isOwn));
    if (!food) throw new UserError('foods.form.gone');
    const refersToIt = async (
      table: typeof foodEntries | typeof recipeIngredients | typeof favouriteFoods,
    ): Promise<boolean> =>
      (await tx.select({ id: table.foodId }).from(table).where(eq(table.foodId, id)).limit(1)).length > 0;
    const archived = (await refersToIt(foodEntries)) || (await refersToIt(recipeIngredients));
    const wasFavourite = await refersToIt(favouriteFoods);
    if (archived) await tx.update(foods).set({ archived }).where(eq(foods.id, id));
    else await tx.delete(foods).where(eq(foods.id, id));
    return { food, archived, wasFavourite };
  });
}

/** Brings back a deleted or an archived food. */
export function restoreOwnFood({ db }: Core, food: Food, asFavourite = false): Promise<void> {
  return db.write(async (tx) => {
    await tx
      .insert(foods)
      .values({ ...food, archived: false })
      .onConflictDoUpdate({ target: foods.id, set: { archived: false } });
    if (asFavourite) await tx.insert(favouriteFoods).values({ foodId: food.id }).onConflictDoNothing();
  });
}

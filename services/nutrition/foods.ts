import { isOneOf } from '@/src/db/bulk';
import type { Tx } from '@/src/db/client';
import { foods } from '@/src/db/schema/foods';
import type { Food } from '@/src/types/nutrition';
import { byId } from '@/src/utils/collections';
import { bundledRow, unpackFood } from './bundled-foods';

/** Foods of any source, bundled ones included. Unknown ids are left out. */
export async function readFoods(tx: Tx, ids: readonly string[]): Promise<Record<string, Food>> {
  const found = byId<Food>(await tx.select().from(foods).where(isOneOf(foods.id, ids)));
  for (const id of ids) {
    const row = !found[id] && bundledRow(id);
    if (row) found[id] = unpackFood(row);
  }
  return found;
}

/** Stores a bundled or looked-up food, so that an entry or ingredient can refer to it. Never overwrites. */
export async function keepFood(tx: Tx, food: Food): Promise<void> {
  await tx.insert(foods).values(food).onConflictDoNothing();
}

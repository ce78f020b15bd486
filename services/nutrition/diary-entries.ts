import { insertAll, isOneOf } from '@/src/db/bulk';
import type { Tx } from '@/src/db/client';
import { foodEntries } from '@/src/db/schema/diary';
import type { LocalDate } from '@/src/types/core';
import type { EntryOrigin, FoodEntry, MealSlot, Offer } from '@/src/types/diary';
import type { Meal } from '@/src/types/nutrition';
import { UserError } from '@/src/utils/messages';
import { basisOf, helpingOf, nameOf } from '@/src/utils/nutrition/helpings';
import type { QuickAdd } from '@/src/validators/diary';
import { markMaintenanceStale } from '../body/maintenance-cache';
import type { Core } from '../core';
import { readEntries } from './diary-day';
import { keepFood } from './foods';

/** Every change to the diary goes through here, so that the maintenance estimate follows. Returns what it removed. */
async function exchangeEntries(
  tx: Tx,
  removedIds: readonly string[],
  added: FoodEntry[],
): Promise<FoodEntry[]> {
  const removed =
    removedIds.length > 0
      ? await tx.delete(foodEntries).where(isOneOf(foodEntries.id, removedIds)).returning()
      : [];
  await insertAll(tx, foodEntries, added);
  const [earliest] = [...removed, ...added].map(({ date }) => date).sort();
  if (earliest) await markMaintenanceStale(tx, earliest);
  return removed;
}

async function addEntries(
  tx: Tx,
  { clock, newId }: Core,
  drafts: Omit<FoodEntry, 'id' | 'createdAt'>[],
): Promise<FoodEntry[]> {
  const now = clock.now();
  // A millisecond apart, so that entries added together keep their order.
  const entries = drafts.map((draft, index) => ({ ...draft, id: newId(), createdAt: now + index }));
  await exchangeEntries(tx, [], entries);
  return entries;
}

export interface FoodsToLog extends MealSlot {
  origin: EntryOrigin;
  /** Picks the name that the entries keep. */
  locale: string;
  items: readonly Offer[];
}

/** Logs all of the foods and recipes, or none. */
export function logFoods(
  core: Core,
  { date, meal, origin, locale, items }: FoodsToLog,
): Promise<FoodEntry[]> {
  return core.db.write(async (tx) => {
    for (const { edible } of items) if (edible.kind === 'food') await keepFood(tx, edible.food);
    const drafts = items.map(({ edible, quantity }) => ({
      ...helpingOf(basisOf(edible), quantity),
      date,
      meal,
      origin,
      name: nameOf(edible, locale),
      foodId: edible.kind === 'food' ? edible.food.id : null,
      recipeId: edible.kind === 'recipe' ? edible.recipe.id : null,
    }));
    return addEntries(tx, core, drafts);
  });
}

const NO_FOOD = { foodId: null, recipeId: null, grams: null, servings: null, portion: null, micros: {} };

export const logQuickAdd = (core: Core, slot: MealSlot, values: QuickAdd): Promise<FoodEntry[]> =>
  core.db.write((tx) => addEntries(tx, core, [{ ...slot, ...values, ...NO_FOOD, origin: 'manual' }]));

/** Without a meal, a whole day. */
export interface DiaryPart {
  date: LocalDate;
  meal?: Meal;
}

export function copyEntries(core: Core, from: DiaryPart, to: DiaryPart): Promise<FoodEntry[]> {
  return core.db.write(async (tx) => {
    const originals = (await readEntries(tx, from.date)).filter(
      ({ meal }) => !from.meal || meal === from.meal,
    );
    if (originals.length === 0) throw new UserError('diary.copy.nothing');
    return addEntries(
      tx,
      core,
      originals.map((entry) => ({ ...entry, date: to.date, meal: to.meal ?? entry.meal })),
    );
  });
}

/** Stores a changed amount, day or meal. Returns the entry as it was, which undoes the change when stored again. */
export function replaceEntry({ db }: Core, entry: FoodEntry): Promise<FoodEntry> {
  return db.write(async (tx) => {
    const [before] = await exchangeEntries(tx, [entry.id], [entry]);
    if (!before) throw new UserError('diary.entry.gone');
    return before;
  });
}

/** Returns what it deleted, for `restoreEntries`. */
export const deleteEntries = ({ db }: Core, entries: readonly { id: string }[]): Promise<FoodEntry[]> =>
  db.write((tx) =>
    exchangeEntries(
      tx,
      entries.map(({ id }) => id),
      [],
    ),
  );

export async function restoreEntries({ db }: Core, entries: FoodEntry[]): Promise<void> {
  await db.write((tx) => exchangeEntries(tx, [], entries));
}

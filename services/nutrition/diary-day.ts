import { between } from 'drizzle-orm';
import type { Tx } from '@/src/db/client';
import { foodEntries } from '@/src/db/schema/diary';
import type { LocalDate } from '@/src/types/core';
import type { DiaryDay, FoodEntry, MealSlot } from '@/src/types/diary';
import { MEALS } from '@/src/types/nutrition';
import { addDays } from '@/src/utils/local-day';
import { totalOf } from '@/src/utils/nutrition/nutrient-sums';
import { readTargets } from './targets';

/** In the order in which they were logged. Both ends are included. */
export function readEntries(tx: Tx, from: LocalDate, to: LocalDate = from): Promise<FoodEntry[]> {
  return tx
    .select()
    .from(foodEntries)
    .where(between(foodEntries.date, from, to))
    .orderBy(foodEntries.date, foodEntries.createdAt, foodEntries.id);
}

export const readMeal = async (tx: Tx, { date, meal }: MealSlot): Promise<FoodEntry[]> =>
  (await readEntries(tx, date)).filter((entry) => entry.meal === meal);

export async function readDiaryDay(tx: Tx, date: LocalDate): Promise<DiaryDay> {
  const twoDays = await readEntries(tx, addDays(date, -1), date);
  const meals = MEALS.map((meal) => {
    const ofMeal = twoDays.filter((entry) => entry.meal === meal);
    const entries = ofMeal.filter((entry) => entry.date === date);
    const before = ofMeal.filter((entry) => entry.date !== date);
    const repeatable = entries.length === 0 && before.length > 0;
    return {
      meal,
      entries,
      dayBefore: repeatable
        ? { names: before.map(({ name }) => name), kcal: totalOf(before, 'kcal').value }
        : null,
    };
  });
  return { date, meals, targets: await readTargets(tx, date) };
}

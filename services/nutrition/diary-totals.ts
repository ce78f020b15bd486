import { between, count, sql, type Column, type SQL } from 'drizzle-orm';
import type { Tx } from '@/src/db/client';
import { foodEntries } from '@/src/db/schema/diary';
import type { LocalDate } from '@/src/types/core';
import type { DailyTotal } from '@/src/types/diary';

const total = (column: Column): SQL<number | null> => sql`sum(${column})`;

/** One row for each day that has entries, oldest first. Both ends are included. */
export function readDailyTotals(tx: Tx, from: LocalDate, to: LocalDate): Promise<DailyTotal[]> {
  return tx
    .select({
      date: foodEntries.date,
      kcal: total(foodEntries.kcal),
      protein: total(foodEntries.protein),
      carbs: total(foodEntries.carbs),
      fat: total(foodEntries.fat),
      entries: count(),
      entriesWithoutKcal: sql<number>`count(*) - count(${foodEntries.kcal})`,
    })
    .from(foodEntries)
    .where(between(foodEntries.date, from, to))
    .groupBy(foodEntries.date)
    .orderBy(foodEntries.date);
}

import { between, eq } from 'drizzle-orm';
import type { Tx } from '@/src/db/client';
import { dayMarks } from '@/src/db/schema/bodyweight';
import type { FoodLog } from '@/src/types/body';
import type { LocalDate } from '@/src/types/core';
import { COMPARED_DAYS, intakeJudge, type DayIntake } from '@/src/utils/body/usable-intake';
import { addDays, daysBetween } from '@/src/utils/local-day';
import type { Core } from '../core';
import { readDailyTotals } from '../nutrition/diary-totals';
import { markMaintenanceStale } from './maintenance-cache';

/** What it takes to judge the days of a span. Days that are not over are compared with none. */
export async function readFoodLog(
  tx: Tx,
  from: LocalDate,
  to: LocalDate,
  today: LocalDate,
): Promise<FoodLog> {
  const margin = from < today ? COMPARED_DAYS : 0;
  const totals = await readDailyTotals(tx, addDays(from, -margin), addDays(to, margin));
  const marks = await tx
    .select()
    .from(dayMarks)
    .where(between(dayMarks.date, from, to));
  return {
    totals: totals.flatMap(({ date, kcal }) => (kcal === null ? [] : [{ date, value: kcal }])),
    marks: new Map(marks.map(({ date, complete }) => [date, complete])),
  };
}

/** Every day of the span, oldest first. */
export async function readDayIntakes(
  tx: Tx,
  from: LocalDate,
  to: LocalDate,
  today: LocalDate,
): Promise<DayIntake[]> {
  const judge = intakeJudge(await readFoodLog(tx, from, to, today), today);
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => judge(addDays(from, index)));
}

/** Null takes the mark back, which leaves the day to the half-logged rule. */
export function markDay({ db }: Core, date: LocalDate, complete: boolean | null): Promise<void> {
  return db.write(async (tx) => {
    await tx.delete(dayMarks).where(eq(dayMarks.date, date));
    if (complete !== null) await tx.insert(dayMarks).values({ date, complete });
    await markMaintenanceStale(tx, date);
  });
}

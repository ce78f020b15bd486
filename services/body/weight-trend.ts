import { and, desc, gte, lt, lte, min, sql } from 'drizzle-orm';
import { insertAll } from '@/src/db/bulk';
import type { Tx } from '@/src/db/client';
import { weighIns, weightTrend } from '@/src/db/schema/bodyweight';
import type { TrendPoint } from '@/src/types/body';
import type { LocalDate } from '@/src/types/core';
import { paceOf, RATE_DAYS, smooth, TYPO_WINDOW, withoutTypos } from '@/src/utils/body/trend';
import { addDays } from '@/src/utils/local-day';
import { markMaintenanceStale } from './maintenance-cache';

/** A weigh-in can change the verdict on this many before it, and each of those looks as far back again. */
const REACH = TYPO_WINDOW - 1;

/** Recomputes the trend after the weigh-ins changed on or after a date. */
export async function refreshTrend(tx: Tx, changedOn: LocalDate): Promise<void> {
  const earlier = await tx
    .selectDistinct({ date: weighIns.date })
    .from(weighIns)
    .where(lt(weighIns.date, changedOn))
    .orderBy(desc(weighIns.date))
    .limit(2 * REACH);
  const from = earlier[REACH - 1]?.date ?? '';
  // Beside min(), SQLite takes the other columns from the row that holds the minimum.
  const days = await tx
    .select({ date: weighIns.date, weightKg: weighIns.weightKg, first: min(weighIns.recordedAt) })
    .from(weighIns)
    .where(gte(weighIns.date, earlier.at(-1)?.date ?? ''))
    .groupBy(weighIns.date)
    .orderBy(weighIns.date);
  await tx.delete(weightTrend).where(gte(weightTrend.date, from));
  const [kept] = await tx.select().from(weightTrend).orderBy(desc(weightTrend.date)).limit(1);
  const accepted = withoutTypos(days.map(({ date, weightKg }) => ({ date, weightKg })));
  await insertAll(
    tx,
    weightTrend,
    smooth(
      accepted.filter(({ date }) => date >= from),
      kept,
    ),
  );
  // The first accepted weight can set the filter's starting value.
  await markMaintenanceStale(tx, kept && from);
}

/** From the point in force on the first date up to the last date. */
export function readTrend(tx: Tx, from: LocalDate, to: LocalDate): Promise<TrendPoint[]> {
  const inForce = sql`coalesce((select max(date) from ${weightTrend} where date <= ${from}), ${from})`;
  return tx
    .select()
    .from(weightTrend)
    .where(and(gte(weightTrend.date, inForce), lte(weightTrend.date, to)))
    .orderBy(weightTrend.date);
}

/** What `paceOf` needs; the last point is the trend on the date. */
export const readRecentTrend = (tx: Tx, date: LocalDate): Promise<TrendPoint[]> =>
  readTrend(tx, addDays(date, -RATE_DAYS), date);

export async function isCutting(tx: Tx, today: LocalDate): Promise<boolean> {
  return paceOf(await readRecentTrend(tx, today), today)?.cutting ?? false;
}

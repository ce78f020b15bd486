import { desc, eq, gte, min, sql } from 'drizzle-orm';
import type { Tx } from '@/src/db/client';
import { weighIns, weightTrend } from '@/src/db/schema/bodyweight';
import type { ListedWeighIn, TrendPoint, WeightHistory, WeightStatus } from '@/src/types/body';
import type { LocalDate, TimeRange } from '@/src/types/core';
import { paceOf } from '@/src/utils/body/trend';
import { chartDates } from '@/src/utils/chart-points';
import { rangeStart } from '@/src/utils/local-day';
import { readGoal } from './goals';
import { readRecentTrend } from './weight-trend';

export async function readWeightStatus(tx: Tx, date: LocalDate): Promise<WeightStatus> {
  const latest = await tx
    .select()
    .from(weighIns)
    .where(eq(weighIns.date, sql`(select max(date) from ${weighIns} where date <= ${date})`))
    .orderBy(weighIns.recordedAt);
  const recent = await readRecentTrend(tx, date);
  return { latest, trend: recent.at(-1) ?? null, pace: paceOf(recent, date) };
}

/** Seeks one row for each date that a chart can show, so ten years cost what three months do. */
export async function sampleTrend(tx: Tx, from: LocalDate, to: LocalDate): Promise<TrendPoint[]> {
  const [first] = await tx
    .select({ date: min(weightTrend.date) })
    .from(weightTrend)
    .where(gte(weightTrend.date, from));
  if (!first?.date) return [];
  return tx
    .select()
    .from(weightTrend)
    .where(
      sql`date in (select (select max(date) from ${weightTrend} where date <= value)
        from json_each(${JSON.stringify(chartDates(first.date, to))}))`,
    )
    .orderBy(weightTrend.date);
}

export async function readWeightHistory(tx: Tx, range: TimeRange, today: LocalDate): Promise<WeightHistory> {
  return {
    ...(await readWeightStatus(tx, today)),
    points: await sampleTrend(tx, rangeStart(range, today), today),
    goal: await readGoal(tx, today),
  };
}

/** Newest first. */
export async function listWeighIns(tx: Tx, limit: number): Promise<ListedWeighIn[]> {
  const rows = await tx
    .select({
      weighIn: weighIns,
      trendKg: weightTrend.trendKg,
      firstAt: sql<number>`(select min(recorded_at) from ${weighIns} as others where others.date = ${weighIns.date})`,
    })
    .from(weighIns)
    .leftJoin(weightTrend, eq(weightTrend.date, weighIns.date))
    .orderBy(desc(weighIns.date), desc(weighIns.recordedAt))
    .limit(limit);
  return rows.map(({ weighIn, trendKg, firstAt }) => ({
    ...weighIn,
    trendKg,
    use: weighIn.recordedAt > firstAt ? 'later' : trendKg === null ? 'typo' : 'counted',
  }));
}

import { and, desc, lte, sql } from 'drizzle-orm';
import { insertAll, isOneOf } from '@/src/db/bulk';
import type { Tx } from '@/src/db/client';
import { tdeeStates, weighIns, weightTrend } from '@/src/db/schema/bodyweight';
import { foodEntries } from '@/src/db/schema/diary';
import type { Maintenance, TdeeState } from '@/src/types/body';
import type { LocalDate, TimeRange } from '@/src/types/core';
import { DAYS_TO_ESTIMATE, runFilter, startingState, WINDOW_DAYS } from '@/src/utils/body/maintenance-filter';
import { chartDates } from '@/src/utils/chart-points';
import { addDays, rangeStart } from '@/src/utils/local-day';
import type { Core } from '../core';
import { readSettings } from '../settings/settings';
import { readFoodLog } from './day-marks';
import { settledBy } from './maintenance-cache';
import { readTrend } from './weight-trend';

/** The first dates with both a weigh-in and food, as many as the estimate needs. */
export async function readPairedDates(tx: Tx, today: LocalDate): Promise<LocalDate[]> {
  const rows = await tx.values<[LocalDate]>(sql`
    select distinct date from ${weighIns} as weighed
    where date between (select min(date) from ${foodEntries}) and ${today}
      and exists (select 1 from ${foodEntries} where date = weighed.date and kcal is not null)
    order by date limit ${DAYS_TO_ESTIMATE}`);
  return rows.map(([date]) => date);
}

async function readStartingState(tx: Tx): Promise<TdeeState> {
  const [row] = await tx.values<[LocalDate, number | null]>(sql`
    select min((select min(date) from ${weighIns}), (select min(date) from ${foodEntries})),
      (select weight_kg from ${weightTrend} order by date limit 1)`);
  return startingState(await readSettings(tx), ...row!);
}

/** Runs the filter on from the cache, stores the days that have settled, and returns the rest, today last. */
async function catchUp(tx: Tx, today: LocalDate): Promise<TdeeState[]> {
  const settled = settledBy(today);
  // Later rows exist only when the clock has gone back. They rest on days that are not over now.
  const [cached] = await tx
    .select()
    .from(tdeeStates)
    .where(lte(tdeeStates.date, settled))
    .orderBy(desc(tdeeStates.date))
    .limit(1);
  const start = cached ?? (await readStartingState(tx));
  const from = addDays(start.date, -WINDOW_DAYS);
  const states = [
    ...(cached ? [] : [start]),
    ...runFilter(start, await readTrend(tx, from, today), await readFoodLog(tx, from, today, today), today),
  ];
  await insertAll(
    tx,
    tdeeStates,
    states.filter(({ date }) => date <= settled),
  );
  return states.filter(({ date }) => date > settled);
}

/** Needs a write transaction, since it extends the cache. */
export async function updateMaintenance(tx: Tx, range: TimeRange, today: LocalDate): Promise<Maintenance> {
  const paired = await readPairedDates(tx, today);
  const readyOn = paired[DAYS_TO_ESTIMATE - 1];
  if (!readyOn) return { status: 'estimating', days: paired.length };
  const recent = await catchUp(tx, today);
  const start = rangeStart(range, today);
  const dates = chartDates(start > readyOn ? start : readyOn, today);
  const older = await tx
    .select()
    .from(tdeeStates)
    .where(and(isOneOf(tdeeStates.date, dates), lte(tdeeStates.date, settledBy(today))))
    .orderBy(tdeeStates.date);
  return {
    status: 'ready',
    current: recent.at(-1)!,
    history: [...older, ...recent.filter(({ date }) => dates.includes(date))],
  };
}

export const loadMaintenance = ({ db }: Core, range: TimeRange, today: LocalDate): Promise<Maintenance> =>
  db.write((tx) => updateMaintenance(tx, range, today));

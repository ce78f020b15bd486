import { and, eq, gte, lt, max, min, sql } from 'drizzle-orm';
import { insertAll, isOneOf } from '@/src/db/bulk';
import type { Tx } from '@/src/db/client';
import { weighIns } from '@/src/db/schema/bodyweight';
import { exercises } from '@/src/db/schema/exercises';
import { liftResults } from '@/src/db/schema/workouts';
import type { Instant, LocalDate } from '@/src/types/core';
import type { Bests, Workout } from '@/src/types/training';
import { groupBy, unique } from '@/src/utils/collections';
import { bestsOf, NO_BESTS } from '@/src/utils/training/records';
import { isWorkSet, setsOf, volumeKg } from '@/src/utils/training/volume';
import { readSettings } from '../settings/settings';
import { readExercises } from './exercises';
import { readWorkouts } from './read-workouts';

/** For each date, the latest weigh-in on or before it, else the start weight. */
export async function readBodyweights(
  tx: Tx,
  dates: readonly LocalDate[],
): Promise<Record<LocalDate, number | null>> {
  if (dates.length === 0) return {};
  const rows = await tx.values<[LocalDate, number | null]>(sql`
    select days.value, (
      select ${weighIns.weightKg} from ${weighIns} where ${weighIns.date} <= days.value
      order by ${weighIns.date} desc, ${weighIns.recordedAt} desc limit 1
    ) from json_each(${JSON.stringify(unique(dates))}) as days`);
  const fallback = rows.some(([, kg]) => kg === null) ? (await readSettings(tx)).startWeightKg : null;
  return Object.fromEntries(rows.map(([date, kg]) => [date, kg ?? fallback]));
}

/** Rewrites the cached results of these workouts. Call it in the transaction that changed them. */
export async function refreshLiftResults(tx: Tx, workouts: readonly Workout[]): Promise<void> {
  if (workouts.length === 0) return;
  await tx.delete(liftResults).where(
    isOneOf(
      liftResults.sessionId,
      workouts.map(({ id }) => id),
    ),
  );
  const finished = workouts.filter(({ status }) => status === 'finished');
  if (finished.length === 0) return;

  const known = await readExercises(
    tx,
    unique(finished.flatMap(({ lifts }) => lifts.map((lift) => lift.exerciseId))),
  );
  const weighed = finished.filter(({ lifts }) =>
    lifts.some((lift) => known[lift.exerciseId]!.liftsWholeBody),
  );
  const bodyweights = await readBodyweights(
    tx,
    weighed.map(({ date }) => date),
  );
  const rows = finished.flatMap(({ id, routineId, startedAt, date, lifts }) =>
    [...groupBy(lifts, (lift) => lift.exerciseId)].flatMap(([exerciseId, entries]) => {
      const sets = setsOf({ lifts: entries });
      if (!sets.some((set) => set.done)) return [];
      return {
        sessionId: id,
        exerciseId,
        routineId,
        startedAt,
        date,
        volumeKg: volumeKg(sets),
        workSets: sets.filter(isWorkSet).length,
        ...bestsOf(sets, known[exerciseId]!, bodyweights[date] ?? null),
      };
    }),
  );
  await insertAll(tx, liftResults, rows);
}

/**
 * Pull-ups and dips are scored with bodyweight. Call this in any transaction that changes a weigh-in
 * (with its date) or the start weight (without).
 */
export async function refreshBodyweightLifts(tx: Tx, from?: LocalDate): Promise<void> {
  const affected = await tx
    .selectDistinct({ id: liftResults.sessionId })
    .from(liftResults)
    // A cross join fixes the order, so that the date index narrows the search first.
    .crossJoin(exercises)
    .where(
      and(
        eq(exercises.id, liftResults.exerciseId),
        eq(exercises.liftsWholeBody, true),
        gte(liftResults.date, from ?? ''),
      ),
    );
  if (affected.length > 0)
    await refreshLiftResults(
      tx,
      await readWorkouts(
        tx,
        affected.map(({ id }) => id),
      ),
    );
}

/** Each exercise's bests over the finished workouts that started before the instant. */
export async function readBestsBefore(
  tx: Tx,
  exerciseIds: readonly string[],
  before: Instant,
): Promise<Record<string, Bests>> {
  const rows = await tx
    .select({
      exerciseId: liftResults.exerciseId,
      oneRepMaxKg: max(liftResults.oneRepMaxKg),
      topWeightKg: max(liftResults.topWeightKg),
      mostReps: max(liftResults.mostReps),
      leastAssistanceKg: min(liftResults.leastAssistanceKg),
      longestSec: max(liftResults.longestSec),
      farthestM: max(liftResults.farthestM),
    })
    .from(liftResults)
    .where(and(isOneOf(liftResults.exerciseId, exerciseIds), lt(liftResults.startedAt, before)))
    .groupBy(liftResults.exerciseId);
  return Object.fromEntries([
    ...exerciseIds.map((id) => [id, NO_BESTS] as const),
    ...rows.map(({ exerciseId, ...bests }) => [exerciseId, bests] as const),
  ]);
}

import { and, count, desc, eq, gte, lt, ne, sql } from 'drizzle-orm';
import { isOneOf } from '@/src/db/bulk';
import type { Tx } from '@/src/db/client';
import { exercises } from '@/src/db/schema/exercises';
import { liftResults, sessionExercises, sessions } from '@/src/db/schema/workouts';
import type { LocalDate } from '@/src/types/core';
import type { DateSpan, TrainedDay, TrainedYear, WorkoutOverview } from '@/src/types/history';
import { groupBy, sumBy } from '@/src/utils/collections';
import { addMonths } from '@/src/utils/local-day';

// Written as "not active" so that SQLite searches by date or exercise, not through every finished workout.
export const isFinished = ne(sessions.status, 'active');

interface HistoryPage extends DateSpan {
  limit: number;
  offset?: number;
}

/** Finished workouts, newest first. */
export async function readOverviews(
  tx: Tx,
  { from, before, limit, offset = 0 }: HistoryPage,
): Promise<WorkoutOverview[]> {
  const page = await tx
    .select()
    .from(sessions)
    .where(
      and(
        isFinished,
        from ? gte(sessions.date, from) : undefined,
        before ? lt(sessions.date, before) : undefined,
      ),
    )
    .orderBy(desc(sessions.date), desc(sessions.startedAt))
    .limit(limit)
    .offset(offset);
  if (page.length === 0) return [];
  const rows = await tx
    .select({
      sessionId: sessionExercises.sessionId,
      exercise: { id: exercises.id, name: exercises.name, nameDe: exercises.nameDe },
      volumeKg: liftResults.volumeKg,
      workSets: liftResults.workSets,
    })
    .from(sessionExercises)
    .innerJoin(exercises, eq(exercises.id, sessionExercises.exerciseId))
    // An exercise without a ticked set has no result, and is left out.
    .innerJoin(
      liftResults,
      and(eq(liftResults.sessionId, sessionExercises.sessionId), eq(liftResults.exerciseId, exercises.id)),
    )
    .where(
      isOneOf(
        sessionExercises.sessionId,
        page.map(({ id }) => id),
      ),
    )
    // An exercise that was done twice in a workout has one result.
    .groupBy(sessionExercises.sessionId, sessionExercises.exerciseId)
    .orderBy(sql`min(${sessionExercises.position})`);
  const results = groupBy(rows, (row) => row.sessionId);
  return page.map((workout) => {
    const own = results.get(workout.id) ?? [];
    return {
      ...workout,
      exercises: own.map((row) => row.exercise),
      volumeKg: sumBy(own, (row) => row.volumeKg),
      workSets: sumBy(own, (row) => row.workSets),
    };
  });
}

/** The days of a month that have finished workouts. */
export const readTrainedDays = (tx: Tx, month: LocalDate): Promise<TrainedDay[]> =>
  tx
    .select({ date: sessions.date, workouts: count() })
    .from(sessions)
    .where(and(isFinished, gte(sessions.date, month), lt(sessions.date, addMonths(month, 1))))
    .groupBy(sessions.date);

/** Newest first. */
export function readTrainedYears(tx: Tx): Promise<TrainedYear[]> {
  const year = sql`substr(${sessions.date}, 1, 4)`;
  return tx
    .select({ lastDate: sql<LocalDate>`max(${sessions.date})`, workouts: count() })
    .from(sessions)
    .where(isFinished)
    .groupBy(year)
    .orderBy(desc(year));
}

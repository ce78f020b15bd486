import { and, eq, gte } from 'drizzle-orm';
import type { Tx } from '@/src/db/client';
import { sessions } from '@/src/db/schema/workouts';
import type { LocalDate } from '@/src/types/core';
import type { WorkoutBundle } from '@/src/types/exports';
import { unique } from '@/src/utils/collections';
import { readExercises } from '../../training/exercises';
import { readWorkouts } from '../../training/read-workouts';

/** One workout, or all from a day on. */
export type WorkoutScope = { id: string } | { from: LocalDate };

export async function readBundle(tx: Tx, scope: WorkoutScope): Promise<WorkoutBundle> {
  const found = await tx
    .select({ id: sessions.id })
    .from(sessions)
    .where(
      and(
        eq(sessions.status, 'finished'),
        'id' in scope ? eq(sessions.id, scope.id) : gte(sessions.date, scope.from),
      ),
    )
    .orderBy(sessions.startedAt);
  const workouts = await readWorkouts(
    tx,
    found.map(({ id }) => id),
  );
  const exerciseIds = unique(workouts.flatMap(({ lifts }) => lifts.map((lift) => lift.exerciseId)));
  return { workouts, exercises: await readExercises(tx, exerciseIds) };
}

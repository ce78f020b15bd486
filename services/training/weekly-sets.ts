import { and, between } from 'drizzle-orm';
import type { Tx } from '@/src/db/client';
import { sessions } from '@/src/db/schema/workouts';
import type { LocalDate } from '@/src/types/core';
import { addDays } from '@/src/utils/local-day';
import { hardSetsPerMuscle, type MuscleSets } from '@/src/utils/training/muscle-sets';
import { readExercises } from './exercises';
import { readLifts } from './read-workouts';
import { isFinished } from './workout-history';

export type WeeklySets = MuscleSets & { workouts: number };

/** The hard sets of the finished workouts in the seven days from `weekStart`. */
export async function readWeeklySets(tx: Tx, weekStart: LocalDate): Promise<WeeklySets> {
  const workouts = await tx
    .select({ id: sessions.id })
    .from(sessions)
    .where(and(isFinished, between(sessions.date, weekStart, addDays(weekStart, 6))));
  const lifts = [
    ...(
      await readLifts(
        tx,
        workouts.map(({ id }) => id),
      )
    ).values(),
  ].flat();
  const exercises = await readExercises(
    tx,
    lifts.map((lift) => lift.exerciseId),
  );
  return { ...hardSetsPerMuscle(lifts, exercises), workouts: workouts.length };
}

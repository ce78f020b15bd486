import { sql, type SQL } from 'drizzle-orm';
import type { Tx } from '@/src/db/client';
import { liftResults } from '@/src/db/schema/workouts';
import type { Instant, LocalDate } from '@/src/types/core';
import type { Workout } from '@/src/types/training';
import { unique } from '@/src/utils/collections';
import { HISTORY_DEPTH } from '@/src/utils/training/progression';
import type { ExerciseBackground, WorkoutContext } from '@/src/utils/training/workout-context';
import { isCutting } from '../body/weight-trend';
import { readExercises } from './exercises';
import { readBestsBefore, readBodyweights } from './lift-results';
import { readLifts } from './read-workouts';
import { readRoutine } from './routines';

export type Occasion = Pick<Workout, 'routineId' | 'startedAt' | 'date'>;

type Visit = [startedAt: Instant, workoutId: string, date: LocalDate];

/** Each exercise's latest workouts: those of the same routine if it has any, else those of any. */
async function readVisits(tx: Tx, exerciseIds: readonly string[], { routineId, startedAt }: Occasion) {
  const latest = (condition: SQL): SQL => sql`(
    select json_group_array(json_array(started_at, session_id, date)) from (
      select started_at, session_id, date from ${liftResults}
      where exercise_id = wanted.value and started_at < ${startedAt} and work_sets > 0 and ${condition}
      order by started_at desc limit ${HISTORY_DEPTH}))`;
  const rows = await tx.values<[string, string, string]>(sql`
    select wanted.value, ${latest(sql`routine_id = ${routineId}`)}, ${latest(sql`true`)}
    from json_each(${JSON.stringify(exerciseIds)}) as wanted`);
  return rows.map(([exerciseId, ...lists]) => {
    const [inRoutine = [], anywhere = []] = lists.map((list) =>
      (JSON.parse(list) as Visit[]).sort((a, b) => b[0] - a[0]),
    );
    return {
      exerciseId,
      visits: inRoutine.length > 0 ? inRoutine : anywhere,
      lastTrained: anywhere[0]?.[2] ?? null,
    };
  });
}

export async function readBackgrounds(
  tx: Tx,
  ids: readonly string[],
  occasion: Occasion,
): Promise<Record<string, ExerciseBackground>> {
  const exerciseIds = unique(ids);
  const exercises = await readExercises(tx, exerciseIds);
  const bests = await readBestsBefore(tx, exerciseIds, occasion.startedAt);
  const found = await readVisits(tx, exerciseIds, occasion);
  const lifts = await readLifts(
    tx,
    unique(found.flatMap(({ visits }) => visits.map(([, workoutId]) => workoutId))),
    exerciseIds,
  );
  return Object.fromEntries(
    found.map(({ exerciseId, visits, lastTrained }) => {
      const workouts = visits.map(([, workoutId, date]) => ({
        date,
        lifts: lifts
          .get(workoutId)!
          .filter((lift) => lift.exerciseId === exerciseId)
          .map(({ sets }) => sets.filter(({ done }) => done))
          .filter((sets) => sets.length > 0),
      }));
      return [
        exerciseId,
        { exercise: exercises[exerciseId]!, workouts, lastTrained, bests: bests[exerciseId]! },
      ];
    }),
  );
}

export async function readWorkoutContext(
  tx: Tx,
  exerciseIds: readonly string[],
  occasion: Occasion,
): Promise<WorkoutContext> {
  return {
    backgrounds: await readBackgrounds(tx, exerciseIds, occasion),
    bodyweightKg: (await readBodyweights(tx, [occasion.date]))[occasion.date] ?? null,
    cutting: await isCutting(tx, occasion.date),
    routine: occasion.routineId === null ? null : await readRoutine(tx, occasion.routineId),
  };
}

import type { Tx } from '@/src/db/client';
import type { WorkoutDetail } from '@/src/types/history';
import { groupBy } from '@/src/utils/collections';
import { recordAmong } from '@/src/utils/training/record-sources';
import { bestsOf, recordsBroken } from '@/src/utils/training/records';
import { setsOf } from '@/src/utils/training/volume';
import { readExercises } from './exercises';
import { readBestsBefore, readBodyweights } from './lift-results';
import { readWorkout } from './read-workouts';

/** A workout with the records that it broke at the time. */
export async function readWorkoutDetail(tx: Tx, workoutId: string): Promise<WorkoutDetail> {
  const workout = await readWorkout(tx, workoutId);
  const { date, startedAt } = workout;
  const byExercise = groupBy(workout.lifts, (lift) => lift.exerciseId);
  const exerciseIds = [...byExercise.keys()];
  const exercises = await readExercises(tx, exerciseIds);
  const before = await readBestsBefore(tx, exerciseIds, startedAt);
  const bodyweightKg = (await readBodyweights(tx, [date]))[date] ?? null;

  const records = [...byExercise].flatMap(([exerciseId, lifts]) => {
    const [exercise, held, sets] = [exercises[exerciseId]!, before[exerciseId]!, setsOf({ lifts })];
    const candidates = sets.map((set) => ({ workoutId, date, set }));
    return recordsBroken(bestsOf(sets, exercise, bodyweightKg), held).map((kind) => ({
      ...recordAmong(kind, candidates, exercise, bodyweightKg),
      exerciseId,
      previous: held[kind]!,
    }));
  });
  return { workout, exercises, records };
}

import type { Tx } from '@/src/db/client';
import type { WorkoutDetail } from '@/src/types/history';
import type { Lift, Routine, WorkoutSet } from '@/src/types/training';
import { unitOf } from '@/src/utils/training/exercise-rules';
import type { Verdict } from '@/src/utils/training/last-time';
import type { Suggestion } from '@/src/utils/training/progression';
import { isWorkSet } from '@/src/utils/training/volume';
import { lastTimeOf, occurrenceOf, suggestionFor } from '@/src/utils/training/workout-context';
import { compareLifts, routineAsDone } from '@/src/utils/training/workout-review';
import { readSettings } from '../settings/settings';
import { readBackgrounds, readWorkoutContext } from './workout-context';
import { readWorkoutDetail } from './workout-detail';

export interface LiftReview {
  lift: Lift;
  lastTime: WorkoutSet[];
  verdict: Verdict | null;
  next: Suggestion | null;
}

export interface WorkoutSummary extends WorkoutDetail {
  reviews: LiftReview[];
  /** The routine rewritten to match, when the workout differed from it. */
  revisedRoutine: Routine | null;
}

export async function readWorkoutSummary(tx: Tx, id: string): Promise<WorkoutSummary> {
  const detail = await readWorkoutDetail(tx, id);
  const { workout, exercises } = detail;
  const { units } = await readSettings(tx);
  const before = await readBackgrounds(tx, Object.keys(exercises), workout);
  const after = await readWorkoutContext(tx, Object.keys(exercises), {
    ...workout,
    startedAt: workout.startedAt + 1,
  });

  const done = workout.lifts.filter(({ sets }) => sets.some((set) => set.done));
  const reviews = done.flatMap((lift, index) => {
    if (!lift.sets.some(isWorkSet)) return [];
    const exercise = exercises[lift.exerciseId]!;
    const occasion = {
      date: workout.date,
      unit: unitOf(exercise, units),
      cutting: after.cutting,
      occurrence: occurrenceOf(done, index),
    };
    const lastTime = lastTimeOf(before[exercise.id]!, occasion.occurrence);
    return {
      lift,
      lastTime,
      verdict: compareLifts(lift, lastTime, exercise),
      next: suggestionFor(lift, after.backgrounds[exercise.id]!, occasion),
    };
  });
  return { ...detail, reviews, revisedRoutine: after.routine && routineAsDone(after.routine, workout) };
}

import type { Lift, RoutineItem, Workout, WorkoutSet } from '@/src/types/training';
import { isMainSet } from './progression';
import { DEFAULT_TARGET_REPS } from './rep-range';

function repRangeOf(sets: readonly WorkoutSet[]): string {
  const reps = sets.flatMap((set) => (set.reps ? [set.reps] : []));
  if (reps.length === 0) return DEFAULT_TARGET_REPS;
  const [fewest, most] = [Math.min(...reps), Math.max(...reps)];
  return fewest === most ? String(most) : `${fewest}-${most}`;
}

function itemFrom({ exerciseId, targetReps, restSec, supersetGroup, sets }: Lift): RoutineItem {
  const planned = sets.filter(isMainSet);
  return {
    exerciseId,
    targetSets: Math.max(1, planned.length),
    targetReps: targetReps ?? repRangeOf(planned),
    restSec,
    supersetGroup,
    // A lift's note is about that day.
    note: null,
  };
}

/** The routine that would lead to this workout again. */
export const routineItemsFrom = (workout: Pick<Workout, 'lifts'>): RoutineItem[] =>
  workout.lifts.map(itemFrom);

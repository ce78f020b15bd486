import type { Exercise, Lift, Routine, RoutineItem, Workout, WorkoutSet } from '@/src/types/training';
import { compareSets, counterpartsOf, type Verdict } from './last-time';
import { repRangeOf } from './rep-range';
import { routineItemsFrom } from './routine-from-workout';
import { tidySupersets } from './supersets';
import { isWorkSet } from './volume';
import { occurrenceOf } from './workout-context';

const SCORES: Record<Verdict, number> = { better: 1, same: 0, worse: -1 };

/** Set against set; a set more or fewer counts as one gained or lost. Null the first time. */
export function compareLifts(
  lift: Lift,
  lastTime: readonly WorkoutSet[],
  exercise: Exercise,
): Verdict | null {
  const [sets, before] = [lift.sets.filter(isWorkSet), lastTime.filter(isWorkSet)];
  if (before.length === 0) return null;
  const balance = counterpartsOf(sets, before).reduce(
    (total, last, index) =>
      total + (last ? SCORES[compareSets(sets[index]!, last, exercise, repRangeOf(lift.targetReps))] : 0),
    sets.length - before.length,
  );
  return balance === 0 ? 'same' : balance > 0 ? 'better' : 'worse';
}

const outline = (items: readonly RoutineItem[]): string =>
  JSON.stringify(
    tidySupersets(items).map(({ exerciseId, targetSets, supersetGroup }) => [
      exerciseId,
      targetSets,
      supersetGroup,
    ]),
  );

/** The routine as this workout went, or null when its exercises, order, set counts and supersets were kept. */
export function routineAsDone(routine: Routine, workout: Workout): Routine | null {
  const items = routineItemsFrom(workout).map((item, index, all) => {
    const planned = routine.items.filter(({ exerciseId }) => exerciseId === item.exerciseId)[
      occurrenceOf(all, index)
    ];
    return planned ? { ...planned, targetSets: item.targetSets, supersetGroup: item.supersetGroup } : item;
  });
  return outline(items) === outline(routine.items) ? null : { ...routine, items };
}

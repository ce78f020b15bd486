import type { Exercise, Lift, Prescription, SetType, SetValues, WorkoutSet } from '@/src/types/training';
import { countsReps } from './exercise-rules';
import { isMainSet } from './progression';
import { parseRepRange } from './rep-range';
import { isWithinLimits } from './volume';

const NO_VALUES: SetValues = {
  weightKg: null,
  assistanceKg: null,
  reps: null,
  durationSec: null,
  distanceM: null,
};
const DEFAULT_SET_COUNT = 3;

/** An unticked set. Only the measured values are taken over, never the effort. */
export function plannedSet(id: string, type: SetType, values: Partial<SetValues> = {}): WorkoutSet {
  const { weightKg, assistanceKg, reps, durationSec, distanceM } = { ...NO_VALUES, ...values };
  return {
    id,
    type,
    weightKg,
    assistanceKg,
    reps,
    durationSec,
    distanceM,
    rpe: null,
    rir: null,
    done: false,
    completedAt: null,
  };
}

/** Last time's sets, warm-ups and drop sets included, cut or extended to the planned number of working sets. */
export function prefilledLift(
  plan: Prescription,
  exercise: Exercise,
  lastTime: readonly WorkoutSet[],
  newId: () => string,
): Lift {
  const usable = lastTime.filter(isWithinLimits);
  const main = usable.filter(isMainSet);
  const wanted =
    plan.targetSets ?? (main.length || (exercise.tracking === 'distance' ? 1 : DEFAULT_SET_COUNT));
  const firstSurplus = main[wanted];
  const kept = firstSurplus ? usable.slice(0, usable.indexOf(firstSurplus)) : usable;

  const filler = main.at(-1) ?? {
    reps: (countsReps(exercise) && parseRepRange(plan.targetReps ?? '')?.min) || null,
  };
  const sets = [
    ...kept.map((set) => plannedSet(newId(), set.type, set)),
    ...Array.from({ length: Math.max(0, wanted - main.length) }, () =>
      plannedSet(newId(), 'working', filler),
    ),
  ];
  const { exerciseId, targetSets, targetReps, restSec, supersetGroup } = plan;
  return { id: newId(), exerciseId, targetSets, targetReps, restSec, supersetGroup, note: null, sets };
}

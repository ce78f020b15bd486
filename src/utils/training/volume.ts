import { setLimits } from '@/constants/limits';
import type { SetValues, Workout, WorkoutSet } from '@/src/types/training';
import { sumBy } from '../collections';

const within = (value: number | null, { min, max }: { min: number; max: number }): boolean =>
  value === null || (value >= min && value <= max);

/** Only an import can hold a set outside the limits. It is kept, flagged, and never counted. */
export const isWithinLimits = (set: SetValues): boolean =>
  within(set.weightKg, setLimits.weightKg) &&
  within(set.assistanceKg, setLimits.weightKg) &&
  within(set.reps, setLimits.reps);

/** The sets that volume and records are made of. */
export const isWorkSet = (set: WorkoutSet): boolean =>
  set.done && set.type !== 'warmup' && isWithinLimits(set);

export const volumeKg = (sets: readonly WorkoutSet[]): number =>
  sumBy(sets.filter(isWorkSet), (set) => (set.weightKg ?? 0) * (set.reps ?? 0));

export const setsOf = (workout: Pick<Workout, 'lifts'>): WorkoutSet[] =>
  workout.lifts.flatMap((lift) => lift.sets);

import { MUSCLE_GROUPS, muscleGroupsOf, type MuscleGroup } from '@/constants/muscles';
import type { Exercise, Lift, WorkoutSet } from '@/src/types/training';
import { sumBy } from '../collections';
import { isWorkSet } from './volume';

type Muscles = Pick<Exercise, 'primaryMuscles' | 'secondaryMuscles'>;

const DROP_SET_LOAD = 0.5;
const SECONDARY_SHARE = 0.5;

/** Counts sets and not kilograms, so that push-ups, raises and squats compare fairly. */
export function setLoad(set: WorkoutSet): number {
  if (!isWorkSet(set) || set.reps === 0) return 0;
  return set.type === 'drop' ? DROP_SET_LOAD : 1;
}

/** How much of a set each muscle group takes. A group that is listed twice counts once, as primary. */
export const muscleShares = ({ primaryMuscles, secondaryMuscles }: Muscles): Map<MuscleGroup, number> =>
  new Map([
    ...muscleGroupsOf(secondaryMuscles).map((group) => [group, SECONDARY_SHARE] as const),
    ...muscleGroupsOf(primaryMuscles).map((group) => [group, 1] as const),
  ]);

export interface MuscleSets {
  /** All hard sets, each counted once. */
  total: number;
  /** Every group, the most trained first. */
  groups: { group: MuscleGroup; sets: number }[];
}

export function hardSetsPerMuscle(lifts: readonly Lift[], exercises: Record<string, Muscles>): MuscleSets {
  const loads = lifts.map(({ exerciseId, sets }) => ({
    load: sumBy(sets, setLoad),
    shares: muscleShares(exercises[exerciseId]!),
  }));
  const groups = MUSCLE_GROUPS.map((group) => ({
    group,
    sets: sumBy(loads, ({ load, shares }) => load * (shares.get(group) ?? 0)),
  }));
  return { total: sumBy(loads, ({ load }) => load), groups: groups.sort((a, b) => b.sets - a.sets) };
}

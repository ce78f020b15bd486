import type { LocalDate, WeightUnit } from '@/src/types/core';
import type { Bests, Exercise, Lift, WorkoutSet } from '@/src/types/training';
import { daysBetween } from '../local-day';
import { suggestNext, type PastLift, type Suggestion } from './progression';

/** What was known about an exercise when a workout began. */
export interface ExerciseBackground {
  exercise: Exercise;
  /** Newest first, each with the ticked sets of every time that the exercise came up in it. */
  workouts: { date: LocalDate; lifts: WorkoutSet[][] }[];
  /** In any routine. */
  lastTrained: LocalDate | null;
  bests: Bests;
}

export interface WorkoutContext {
  backgrounds: Record<string, ExerciseBackground>;
  bodyweightKg: number | null;
  cutting: boolean;
}

/** How often the lift's exercise has come up before it: a second entry has its own history. */
export const occurrenceOf = (lifts: readonly Pick<Lift, 'exerciseId'>[], index: number): number =>
  lifts.slice(0, index).filter(({ exerciseId }) => exerciseId === lifts[index]!.exerciseId).length;

export const historyOf = ({ workouts }: ExerciseBackground, occurrence: number): PastLift[] =>
  workouts.map(({ date, lifts }) => ({ date, sets: lifts[occurrence] ?? lifts[0]! }));

export const lastTimeOf = (background: ExerciseBackground, occurrence: number): WorkoutSet[] =>
  historyOf(background, occurrence)[0]?.sets ?? [];

interface Occasion {
  date: LocalDate;
  unit: WeightUnit;
  cutting: boolean;
  occurrence: number;
}

export function suggestionFor(
  { targetSets, targetReps }: Pick<Lift, 'targetSets' | 'targetReps'>,
  background: ExerciseBackground,
  { date, unit, cutting, occurrence }: Occasion,
): Suggestion | null {
  const { exercise, lastTrained } = background;
  const daysOff = lastTrained === null ? 0 : daysBetween(lastTrained, date);
  return suggestNext({
    exercise,
    unit,
    history: historyOf(background, occurrence),
    daysOff,
    targetSets,
    targetReps,
    cutting,
  });
}

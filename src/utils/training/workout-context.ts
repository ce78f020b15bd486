import type { LocalDate, WeightUnit } from '@/src/types/core';
import type { Bests, Exercise, Lift, Routine, Workout, WorkoutSet } from '@/src/types/training';
import { byId } from '../collections';
import { daysBetween } from '../local-day';
import { unitOf } from './exercise-rules';
import { isMainSet, suggestNext, type PastLift, type Suggestion } from './progression';
import { bestsOf, mergeBests } from './records';
import { withSuggestion } from './set-edits';
import { setsOf } from './volume';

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
  routine: Routine | null;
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

/** What stood before the lift: earlier workouts, and earlier entries of its exercise in this one. */
export function bestsBeforeLift(lifts: readonly Lift[], index: number, context: WorkoutContext): Bests {
  const { exercise, bests } = context.backgrounds[lifts[index]!.exerciseId]!;
  const earlier = lifts.slice(0, index).filter(({ exerciseId }) => exerciseId === exercise.id);
  return earlier.length > 0
    ? mergeBests(bests, bestsOf(setsOf({ lifts: earlier }), exercise, context.bodyweightKg))
    : bests;
}

/** The suggestions that would change a lift whose working sets have not begun, each with the changed lift. */
export function openSuggestions(
  { lifts, date }: Workout,
  { backgrounds, cutting }: WorkoutContext,
  units: WeightUnit,
): { suggestion: Suggestion; applied: Lift }[] {
  return lifts.flatMap((lift, index) => {
    const background = backgrounds[lift.exerciseId];
    if (!background || lift.sets.some((set) => set.done && isMainSet(set))) return [];
    const unit = unitOf(background.exercise, units);
    const suggestion = suggestionFor(lift, background, {
      date,
      unit,
      cutting,
      occurrence: occurrenceOf(lifts, index),
    });
    const applied = suggestion && withSuggestion(lift, suggestion, background.exercise, unit);
    return applied && applied !== lift ? { suggestion, applied } : [];
  });
}

export function withAllSuggestions(workout: Workout, context: WorkoutContext, units: WeightUnit): Workout {
  const changed = byId(openSuggestions(workout, context, units).map(({ applied }) => applied));
  return { ...workout, lifts: workout.lifts.map((lift) => changed[lift.id] ?? lift) };
}

import type { MuscleId } from '@/constants/muscles';
import type { Exercise } from './training';

/** Names an exercise's equipment together with how it is tracked. */
export type Setup =
  | Exercise['equipment']
  | 'wholeBody'
  | 'wholeBodyAssisted'
  | 'assisted'
  | 'hold'
  | 'timed'
  | 'timedMachine'
  | 'distance'
  | 'distanceMachine';

/** Exercises that train the same muscles. Logged workouts refer to the ids, so an id never changes. */
export interface Movement {
  primary: MuscleId[];
  secondary: MuscleId[];
  variants: [id: string, setup: Setup, name: string, nameDe: string, ...aliases: string[]][];
}

/** What an exercise is, apart from what the user prefers about it. */
export type ExerciseFacts = Pick<
  Exercise,
  'name' | 'primaryMuscles' | 'secondaryMuscles' | 'equipment' | 'tracking' | 'liftsWholeBody'
>;

export type ExercisePreferences = Pick<
  Exercise,
  'note' | 'restSec' | 'unit' | 'stepKg' | 'stepLb' | 'suggestsProgression'
>;

export interface CatalogExercise extends ExerciseFacts {
  id: string;
  nameDe: string;
  aliases: string[];
}

/** An exercise as the picker searches it. */
export interface ListedExercise extends Exercise {
  aliases: string[];
}

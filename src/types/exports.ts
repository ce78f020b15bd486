import type { Exercise, Workout } from './training';

export const CSV_EXPORTS = ['workouts', 'food', 'intake', 'weighIns'] as const;
export type CsvExport = (typeof CSV_EXPORTS)[number];

export type WorkoutFormat = 'txt' | 'json';

/** Finished workouts, oldest first, with the exercises that they use. */
export interface WorkoutBundle {
  workouts: Workout[];
  exercises: Record<string, Exercise>;
}

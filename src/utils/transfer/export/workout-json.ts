import type { WorkoutBundle } from '@/src/types/exports';
import type { Workout } from '@/src/types/training';
import { clockText, durationSecOf, wallClockOf } from './wall-clock';

export const WORKOUT_JSON = { format: 'gym-log-workouts', version: 1 } as const;

/** The key that opens each kind of object, and how far its line is indented. */
const INDENTS: Record<string, number> = { id: 2, start: 2, exercise: 4, type: 6 };

const workoutObject = (workout: Workout): object => ({
  start: `${wallClockOf(workout)}${workout.utcOffsetMin < 0 ? '-' : '+'}${clockText(Math.abs(workout.utcOffsetMin))}`,
  durationSec: durationSecOf(workout),
  name: workout.name,
  note: workout.note,
  lifts: workout.lifts.map(({ id: _id, exerciseId, sets, ...plan }) => ({
    exercise: exerciseId,
    ...plan,
    sets: sets.map(({ id: _setId, type, done, completedAt, ...values }) => ({
      type,
      ...values,
      done: done ? null : false,
      atSec: completedAt === null ? null : (completedAt - workout.startedAt) / 1000,
    })),
  })),
});

/** One line per set and no empty fields, so that an error can name its line and years fit the size limit. */
export function workoutJson({ workouts, exercises }: WorkoutBundle): string {
  const content = {
    ...WORKOUT_JSON,
    exercises: Object.values(exercises).map(
      ({ id, name, source, primaryMuscles, secondaryMuscles, equipment, tracking, liftsWholeBody }) => ({
        id,
        name,
        source,
        primaryMuscles,
        secondaryMuscles,
        equipment,
        tracking,
        liftsWholeBody,
      }),
    ),
    workouts: workouts.map(workoutObject),
  };
  return JSON.stringify(content, (_key, value: unknown) => value ?? undefined).replace(
    /\{"(id|start|exercise|type)":/g,
    (opening, key: string) => `\n${' '.repeat(INDENTS[key]!)}${opening}`,
  );
}

import { randomUUID } from 'node:crypto';
import type { Exercise, Lift, Routine, Workout, WorkoutSet } from '@/src/types/training';
import { HOUR_MS, localDateOf, utcOffsetAt } from '@/src/utils/local-day';
import { TEST_NOW } from './core';

export const BENCH = 'bench-press-barbell';

export const anExercise = (changes: Partial<Exercise> = {}): Exercise => ({
  id: randomUUID(),
  name: 'Test lift',
  nameDe: null,
  primaryMuscles: ['pectoralis_major'],
  secondaryMuscles: [],
  equipment: 'barbell',
  tracking: 'weight',
  liftsWholeBody: false,
  source: 'custom',
  note: null,
  restSec: null,
  unit: null,
  stepKg: null,
  stepLb: null,
  suggestsProgression: true,
  archived: false,
  ...changes,
});

/** A ticked working set. */
export const aSet = (
  weightKg: number | null,
  reps: number | null,
  changes: Partial<WorkoutSet> = {},
): WorkoutSet => ({
  id: randomUUID(),
  type: 'working',
  weightKg,
  reps,
  assistanceKg: null,
  durationSec: null,
  distanceM: null,
  rpe: null,
  rir: null,
  done: true,
  completedAt: null,
  ...changes,
});

export const aLift = (exerciseId: string, sets: WorkoutSet[], changes: Partial<Lift> = {}): Lift => ({
  id: randomUUID(),
  exerciseId,
  note: null,
  targetSets: null,
  targetReps: null,
  restSec: null,
  supersetGroup: null,
  sets,
  ...changes,
});

/** A finished workout of one hour. */
export function aWorkout(lifts: Lift[], changes: Partial<Workout> = {}): Workout {
  const startedAt = changes.startedAt ?? TEST_NOW - 24 * HOUR_MS;
  return {
    id: randomUUID(),
    name: null,
    routineId: null,
    note: null,
    status: 'finished',
    source: 'manual',
    startedAt,
    utcOffsetMin: utcOffsetAt(startedAt),
    date: localDateOf(startedAt),
    endedAt: startedAt + HOUR_MS,
    restStartedAt: null,
    restEndsAt: null,
    stopwatchStartedAt: null,
    lifts,
    ...changes,
  };
}

/** Each exercise as 3 × 8–12. */
export const aRoutine = (exerciseIds: string[], changes: Partial<Routine> = {}): Routine => ({
  id: randomUUID(),
  name: 'Upper',
  note: null,
  createdAt: TEST_NOW,
  items: exerciseIds.map((exerciseId) => ({
    exerciseId,
    targetSets: 3,
    targetReps: '8-12',
    restSec: null,
    supersetGroup: null,
    note: null,
  })),
  ...changes,
});

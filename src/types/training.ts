import type { Instant, LocalDate, WeightUnit } from './core';

export const SET_TYPES = ['warmup', 'working', 'failure', 'drop'] as const;
export type SetType = (typeof SET_TYPES)[number];

export const TRACKING_KINDS = ['weight', 'bodyweight', 'assisted', 'time', 'distance'] as const;
export type Tracking = (typeof TRACKING_KINDS)[number];

export const EQUIPMENT_KINDS = [
  'barbell',
  'ezBar',
  'smith',
  'dumbbell',
  'kettlebell',
  'cable',
  'machine',
  'bodyweight',
  'band',
  'other',
] as const;
export type Equipment = (typeof EQUIPMENT_KINDS)[number];

export interface Exercise {
  id: string;
  name: string;
  nameDe: string | null;
  /** Muscle ids from OpenExerciseDB's vocabulary. */
  primaryMuscles: string[];
  secondaryMuscles: string[];
  equipment: Equipment;
  tracking: Tracking;
  /** Pull-ups, chin-ups and dips: bodyweight counts towards the estimated 1RM. */
  liftsWholeBody: boolean;
  source: 'catalog' | 'custom';
  note: string | null;
  /** The next four are the user's overrides; null means the default. */
  restSec: number | null;
  unit: WeightUnit | null;
  stepKg: number | null;
  stepLb: number | null;
  suggestsProgression: boolean;
  archived: boolean;
}

/** What a set measured. Null is "not entered", which differs from zero. */
export interface SetValues {
  /** For bodyweight lifts, the added load only. */
  weightKg: number | null;
  assistanceKg: number | null;
  reps: number | null;
  durationSec: number | null;
  distanceM: number | null;
}

export interface WorkoutSet extends SetValues {
  id: string;
  type: SetType;
  rpe: number | null;
  rir: number | null;
  done: boolean;
  completedAt: Instant | null;
}

/** How an exercise is meant to be done, in a routine or in a workout started from one. */
export interface Prescription {
  exerciseId: string;
  targetSets: number | null;
  targetReps: string | null;
  restSec: number | null;
  /** Neighbours with the same number form a superset. */
  supersetGroup: number | null;
}

/** One exercise within one workout. */
export interface Lift extends Prescription {
  id: string;
  note: string | null;
  sets: WorkoutSet[];
}

export interface Workout {
  id: string;
  name: string | null;
  routineId: string | null;
  note: string | null;
  status: 'active' | 'finished';
  source: 'manual' | 'import';
  startedAt: Instant;
  /** Minutes east of UTC where the workout started. */
  utcOffsetMin: number;
  /** The local day it started on. */
  date: LocalDate;
  endedAt: Instant | null;
  restStartedAt: Instant | null;
  restEndsAt: Instant | null;
  /** When the stopwatch of a timed set was started, while it runs. */
  stopwatchStartedAt: Instant | null;
  lifts: Lift[];
}

export interface RoutineItem extends Prescription {
  targetSets: number;
  targetReps: string;
  note: string | null;
}

export interface Routine {
  id: string;
  name: string;
  note: string | null;
  createdAt: Instant;
  items: RoutineItem[];
}

export const RECORD_KINDS = [
  'oneRepMaxKg',
  'topWeightKg',
  'mostReps',
  'leastAssistanceKg',
  'longestSec',
  'farthestM',
] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

/** The best value of each kind; null where the kind does not apply or nothing was logged. */
export type Bests = Record<RecordKind, number | null>;

/** A barbell and its plates, all in one unit. */
export interface BarAndPlates {
  bar: number;
  /** `pairs` is how many of that weight the user has for each side. */
  plates: { weight: number; pairs: number }[];
}

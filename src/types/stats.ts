import type { MuscleGroup } from '@/constants/muscles';
import type { Instant, LocalDate } from './core';
import type { PersonalRecord } from './history';
import type { Exercise, WorkoutSet } from './training';

/** In the order of a fresh install. */
export const STATS_CARDS = [
  'recovery',
  'insights',
  'records',
  'volume',
  'consistency',
  'weight',
  'maintenance',
  'measurements',
  'vitals',
] as const;
export type StatsCardId = (typeof STATS_CARDS)[number];

export interface PlacedCard {
  card: StatsCardId;
  shown: boolean;
}

export interface TrainingWeek {
  /** A Monday. */
  start: LocalDate;
  workouts: number;
  volumeKg: number;
}

export type WeeklyMetric = 'workouts' | 'volumeKg';

export interface ExerciseRecords {
  exercise: Exercise;
  /** The most telling one first. */
  records: PersonalRecord[];
}

/** One exercise in one workout, with the sets that still tire its muscles. */
export interface TiringLift {
  id: string;
  date: LocalDate;
  exercise: Exercise;
  sets: (WorkoutSet & { completedAt: Instant })[];
}

export interface MuscleRecovery {
  group: MuscleGroup;
  /** A whole percentage. */
  readiness: number;
  /** Newest first. */
  lifts: (TiringLift & { secondary: boolean })[];
}

export interface Recovery {
  /** Every group, the least ready first. */
  muscles: MuscleRecovery[];
  /** The night that ended today; null when it is not recorded. */
  sleepMin: number | null;
}

export type Insight =
  | { kind: 'protein' | 'kcal'; average: number; target: number; days: number }
  | { kind: 'tired'; routine: string; muscles: MuscleRecovery[] }
  | { kind: 'ready'; routine: string; lowest: number }
  | { kind: 'sleep'; minutes: number };

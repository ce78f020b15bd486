import type { DatedValue, Instant, LocalDate } from './core';

export interface WeighIn {
  id: string;
  date: LocalDate;
  weightKg: number;
  /** Orders the weigh-ins of one day. */
  recordedAt: Instant;
}

/** A day's first weigh-in. */
export type DayWeight = Pick<WeighIn, 'date' | 'weightKg'>;

export interface TrendPoint extends DayWeight {
  trendKg: number;
  /** The day this trend began, and its weigh-ins since. */
  startedOn: LocalDate;
  count: number;
}

export interface TdeeState {
  date: LocalDate;
  estimateKcal: number;
  variance: number;
  /** How many observations it rests on. */
  updates: number;
}

export interface FoodLog {
  /** The kcal of each day that has any. */
  totals: DatedValue[];
  /** Days that the user marked complete (true) or incomplete (false). */
  marks: Map<LocalDate, boolean>;
}

export const GOAL_KINDS = ['lose', 'hold', 'gain'] as const;
export type GoalKind = (typeof GOAL_KINDS)[number];

/** Holds from its date until the next goal's. */
export interface Goal {
  fromDate: LocalDate;
  kind: GoalKind;
  /** Negative when losing. */
  kgPerWeek: number;
  targetKg: number | null;
}

export interface ListedWeighIn extends WeighIn {
  /** What the trend makes of it: only a day's first counts, and not a likely typo. */
  use: 'counted' | 'typo' | 'later';
  trendKg: number | null;
}

export interface Pace {
  kgPerWeek: number;
  /** Down at least 0.25% a week over three full weeks. */
  cutting: boolean;
}

/** Where the weight stands on a date. */
export interface WeightStatus {
  /** The latest day with weigh-ins, up to the date. */
  latest: WeighIn[];
  trend: TrendPoint | null;
  pace: Pace | null;
}

export interface WeightHistory extends WeightStatus {
  points: TrendPoint[];
  goal: Goal | null;
}

export type Maintenance =
  { status: 'estimating'; days: number } | { status: 'ready'; current: TdeeState; history: TdeeState[] };

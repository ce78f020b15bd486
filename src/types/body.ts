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

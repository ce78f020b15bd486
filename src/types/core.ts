/** A calendar day, `YYYY-MM-DD`, in no time zone. */
export type LocalDate = string;

/** Milliseconds since the Unix epoch. */
export type Instant = number;

export type WeightUnit = 'kg' | 'lb';

export interface Clock {
  now(): Instant;
}

/** Text that is translated where it is shown. */
export interface Message {
  key: string;
  values?: Record<string, string | number>;
}

export interface NumberRange {
  min: number;
  max: number;
  /** Values must be a multiple of this; 1 allows whole numbers only. */
  step?: number;
}

export interface Profile {
  sex: 'male' | 'female' | null;
  birthYear: number | null;
  heightCm: number | null;
  startWeightKg: number | null;
}

export const TIME_RANGES = ['month', 'quarter', 'halfYear', 'year', 'all'] as const;
export type TimeRange = (typeof TIME_RANGES)[number];

export interface DatedValue {
  date: LocalDate;
  value: number;
}

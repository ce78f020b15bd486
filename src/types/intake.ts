import type { LocalDate } from './core';

export const INTAKE_UNITS = ['g', 'mg', 'ug', 'iu', 'ml', 'capsule'] as const;
export type IntakeUnit = (typeof INTAKE_UNITS)[number];

export const SCHEDULES = ['daily', 'weekdays', 'training', 'asNeeded'] as const;
export type Schedule = (typeof SCHEDULES)[number];

/** Each is a supplement's id, and the kind of its entries. */
export const BUILT_IN_SUPPLEMENTS = ['creatine', 'caffeine'] as const;
export type BuiltInSupplement = (typeof BUILT_IN_SUPPLEMENTS)[number];

export const DRINK_KINDS = ['water', 'caffeine'] as const;
export type DrinkKind = (typeof DRINK_KINDS)[number];

export type TargetKind = 'goal' | 'limit';

export interface Quantity {
  amount: number;
  unit: IntakeUnit;
}

export interface IntakeEntry extends Quantity {
  id: string;
  date: LocalDate;
  kind: DrinkKind | BuiltInSupplement | 'supplement';
  supplementId: string | null;
  supplementName: string | null;
  /** Wall-clock time, which travel never shifts. Null when unknown. */
  minute: number | null;
  createdAt: number;
}

export interface SupplementDetails {
  /** Null for a built-in supplement, whose name is translated. */
  name: string | null;
  dose: number;
  unit: IntakeUnit;
  minute: number;
  schedule: Schedule;
  /** 0 is Monday. */
  weekdays: number[];
  targetKind: TargetKind;
  target: number | null;
}

/** A supplement as it is from one date until its next plan's. */
export interface SupplementPlan extends SupplementDetails {
  supplementId: string;
  fromDate: LocalDate;
  archived: boolean;
}

export interface ChecklistItem {
  plan: SupplementPlan;
  due: boolean;
  entries: IntakeEntry[];
}

export interface DrinkSettings {
  /** A goal for water, a limit for caffeine. */
  target: number | null;
  /** The first is the one on the Nutrition day. */
  quickAmounts: number[];
}

export interface DrinkDay extends DrinkSettings {
  kind: DrinkKind;
  total: number;
  entries: IntakeEntry[];
  /** Diary entries that count towards the total. */
  foods: { id: string; name: string; amount: number }[];
}

export interface IntakeDay extends Record<DrinkKind, DrinkDay> {
  date: LocalDate;
  checklist: ChecklistItem[];
}

/** `open` is today's dose while it can still be taken; `extra` is one that was not scheduled. */
export type DoseStatus = 'taken' | 'missed' | 'open' | 'extra';

export interface Adherence {
  taken: number;
  scheduled: number;
}

/** The doses that are still to be taken at one time. */
export interface Reminder {
  date: LocalDate;
  minute: number;
  plans: SupplementPlan[];
}

export interface SupplementMonth {
  month: LocalDate;
  statuses: Record<LocalDate, DoseStatus>;
  inMonth: Adherence;
  /** The 30 days that end today. */
  recent: Adherence;
}

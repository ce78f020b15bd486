import type { LocalDate } from '@/src/types/core';
import {
  BUILT_IN_SUPPLEMENTS,
  type BuiltInSupplement,
  type ChecklistItem,
  type IntakeEntry,
  type SupplementPlan,
} from '@/src/types/intake';
import { groupBy } from '../collections';
import { weekdayOf } from '../local-day';

export const builtInOf = (id: string): BuiltInSupplement | undefined =>
  BUILT_IN_SUPPLEMENTS.find((builtIn) => builtIn === id);

export const oldestFirst = <T extends { fromDate: LocalDate }>(rows: readonly T[]): T[] =>
  [...rows].sort((a, b) => (a.fromDate < b.fromDate ? -1 : 1));

/** The row that holds on a date, from rows that are oldest first. */
export const inForceOn = <T extends { fromDate: LocalDate }>(
  rows: readonly T[],
  date: LocalDate,
): T | undefined => rows.filter(({ fromDate }) => fromDate <= date).at(-1);

/** Each supplement's plans, oldest first. */
export const timelinesOf = (plans: readonly SupplementPlan[]): SupplementPlan[][] => [
  ...groupBy(oldestFirst(plans), (plan) => plan.supplementId).values(),
];

export const byTimeOfDay = (a: SupplementPlan, b: SupplementPlan): number =>
  a.minute - b.minute || (a.name ?? a.supplementId).localeCompare(b.name ?? b.supplementId);

export function isDue(timeline: readonly SupplementPlan[], date: LocalDate, trained: boolean): boolean {
  const plan = inForceOn(timeline, date);
  if (!plan || plan.archived) return false;
  if (plan.schedule === 'weekdays') return plan.weekdays.includes(weekdayOf(date));
  return plan.schedule === 'daily' || (plan.schedule === 'training' && trained);
}

/** What is due comes first. Before its first plan a supplement is never due, but can be filled in. */
export function checklistOn(
  date: LocalDate,
  plans: readonly SupplementPlan[],
  dayEntries: readonly IntakeEntry[],
  trained: boolean,
): ChecklistItem[] {
  return timelinesOf(plans)
    .map((timeline) => {
      const plan = inForceOn(timeline, date) ?? timeline.at(-1)!;
      const entries = dayEntries.filter(({ supplementId }) => supplementId === plan.supplementId);
      return { plan, due: isDue(timeline, date, trained), entries };
    })
    .filter(({ plan, entries }) => !plan.archived || entries.length > 0)
    .sort((a, b) => Number(b.due) - Number(a.due) || byTimeOfDay(a.plan, b.plan));
}

export const isOutstanding = ({ due, entries }: ChecklistItem): boolean => due && entries.length === 0;

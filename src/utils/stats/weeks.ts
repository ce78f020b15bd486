import type { LocalDate } from '@/src/types/core';
import type { TrainingWeek, WeeklyMetric } from '@/src/types/stats';
import { sumBy } from '../collections';
import { addDays, daysBetween } from '../local-day';

/** Every week from the first Monday to the last, since a week without training counts too. */
export function everyWeek(
  trained: readonly TrainingWeek[],
  first: LocalDate,
  last: LocalDate,
): TrainingWeek[] {
  const byStart = new Map(trained.map((week) => [week.start, week]));
  return Array.from({ length: daysBetween(first, last) / 7 + 1 }, (_, index) => {
    const start = addDays(first, 7 * index);
    return byStart.get(start) ?? { start, workouts: 0, volumeKg: 0 };
  });
}

export const totalOf = (weeks: readonly TrainingWeek[], metric: WeeklyMetric): number =>
  sumBy(weeks, (week) => week[metric]);

/** All but the last, which is still running. */
export const finishedWeeks = (weeks: readonly TrainingWeek[]): TrainingWeek[] => weeks.slice(0, -1);

/** Null until a week is over. */
export function weeklyAverage(weeks: readonly TrainingWeek[], metric: WeeklyMetric): number | null {
  const finished = finishedWeeks(weeks);
  return finished.length > 0 ? totalOf(finished, metric) / finished.length : null;
}

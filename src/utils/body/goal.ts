import type { Goal, Pace } from '@/src/types/body';
import type { LocalDate } from '@/src/types/core';
import { addDays } from '../local-day';

/** A date further off than this would be a guess. */
const LONGEST_FORECAST_DAYS = 3 * 365;

export const hasReached = ({ targetKg, kgPerWeek }: Goal, trendKg: number): boolean =>
  targetKg !== null && (targetKg - trendKg) * kgPerWeek <= 0;

export type Forecast =
  { status: 'reached' | 'unknown' | 'notHeading' } | { status: 'heading'; date: LocalDate };

/** When the current trend, not the planned rate, would reach the target. Null without a target. */
export function forecastGoal(
  goal: Goal,
  trendKg: number | null,
  pace: Pace | null,
  today: LocalDate,
): Forecast | null {
  if (goal.targetKg === null) return null;
  if (trendKg !== null && hasReached(goal, trendKg)) return { status: 'reached' };
  if (trendKg === null || !pace) return { status: 'unknown' };
  const days = ((goal.targetKg - trendKg) / pace.kgPerWeek) * 7;
  return days > 0 && days <= LONGEST_FORECAST_DAYS
    ? { status: 'heading', date: addDays(today, Math.ceil(days)) }
    : { status: 'notHeading' };
}

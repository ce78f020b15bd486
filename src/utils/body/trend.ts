import type { DayWeight, Pace, TrendPoint } from '@/src/types/body';
import type { LocalDate } from '@/src/types/core';
import { daysBetween } from '../local-day';
import { clamp } from '../units';
import { median } from './averages';

export const TYPO_WINDOW = 5;
const TYPO_SHARE = 0.04;
const FEWEST_TO_JUDGE = 3;
const DAILY_MEMORY = 0.9;
const LONGEST_GAP_DAYS = 14;

/** The weekly rate looks back this far. */
export const RATE_DAYS = 21;
const FEWEST_RATE_DAYS = 7;
const CUT_SHARE_PER_WEEK = 0.0025;

const isFarFrom = (weightKg: number, usualKg: number): boolean =>
  Math.abs(weightKg - usualKg) > TYPO_SHARE * usualKg;

/** Worth a question before saving: far from every weight that is known, if any is. */
export const looksMistyped = (weightKg: number, knownKg: readonly number[]): boolean =>
  knownKg.length > 0 && knownKg.every((usualKg) => isFarFrom(weightKg, usualKg));

/** Drops each weight that lies far from the median of the five around it. */
export function withoutTypos(days: readonly DayWeight[]): DayWeight[] {
  if (days.length < FEWEST_TO_JUDGE) return [...days];
  const weights = days.map(({ weightKg }) => weightKg);
  const starts = { min: 0, max: Math.max(0, days.length - TYPO_WINDOW) };
  return days.filter(({ weightKg }, index) => {
    const start = clamp(index - Math.floor(TYPO_WINDOW / 2), starts);
    return !isFarFrom(weightKg, median(weights.slice(start, start + TYPO_WINDOW)));
  });
}

/** After a long gap, a trend no longer says anything about the date. */
export const hasLapsed = (point: DayWeight, date: LocalDate): boolean =>
  daysBetween(point.date, date) > LONGEST_GAP_DAYS;

function nextPoint(previous: TrendPoint | undefined, day: DayWeight): TrendPoint {
  if (!previous || hasLapsed(previous, day.date)) {
    return { ...day, trendKg: day.weightKg, startedOn: day.date, count: 1 };
  }
  const count = previous.count + 1;
  const pull = Math.max(1 / count, 1 - DAILY_MEMORY ** daysBetween(previous.date, day.date));
  const trendKg = previous.trendKg + pull * (day.weightKg - previous.trendKg);
  return { ...day, trendKg, startedOn: previous.startedOn, count };
}

/** The trend at each accepted weight, carrying on from an earlier point. */
export function smooth(accepted: readonly DayWeight[], from?: TrendPoint): TrendPoint[] {
  let point = from;
  return accepted.map((day) => (point = nextPoint(point, day)));
}

/**
 * How the trend has moved over the last three weeks, or since it began. Null under a week, and once it has
 * lapsed. `points` runs from the one in force three weeks ago up to today.
 */
export function paceOf(points: readonly TrendPoint[], today: LocalDate): Pace | null {
  const last = points.at(-1);
  if (!last || hasLapsed(last, today)) return null;
  const first = points.find(({ startedOn }) => startedOn === last.startedOn)!;
  if (daysBetween(first.date, last.date) < FEWEST_RATE_DAYS) return null;
  const kgPerWeek = ((last.trendKg - first.trendKg) / daysBetween(first.date, last.date)) * 7;
  return {
    kgPerWeek,
    cutting: daysBetween(first.date, today) >= RATE_DAYS && -kgPerWeek >= CUT_SHARE_PER_WEEK * first.trendKg,
  };
}

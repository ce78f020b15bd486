import type { DayWeight, FoodLog, TdeeState, TrendPoint } from '@/src/types/body';
import type { LocalDate, Profile } from '@/src/types/core';
import { dateOfDayNumber, dayNumber, daysBetween } from '../local-day';
import { mean } from './averages';
import { initialMaintenance } from './resting-energy';
import { smooth, withoutTypos } from './trend';
import { intakeJudge, usableKcal } from './usable-intake';

export const KCAL_PER_KG = 7700;
export const WINDOW_DAYS = 7;
/** The estimate is shown once this many dates have both a weigh-in and food. */
export const DAYS_TO_ESTIMATE = 14;
const DAILY_DRIFT = 50 ** 2;
/** Large, because overlapping windows repeat their evidence. */
const OBSERVATION_VARIANCE = 1000 ** 2;

/** The state on the first logged day. */
export function startingState(profile: Profile, firstDay: LocalDate, firstKg: number | null): TdeeState {
  const initial = initialMaintenance(profile, firstDay, profile.startWeightKg ?? firstKg);
  return { date: firstDay, ...initial, updates: 0 };
}

/** Half the width of the likely range. */
export const likelySpread = ({ variance, updates }: TdeeState): number =>
  Math.sqrt(variance) * Math.max(1.25, 1.96 - 0.03 * updates);

/** What one week says maintenance is. `intake` is the week before the date, `trend` that and the date. */
function observe(
  date: LocalDate,
  intake: readonly (number | null)[],
  trend: readonly (TrendPoint | undefined)[],
): number | null {
  const [before, now] = [trend[0], trend.at(-1)];
  if (intake.at(-1) === null || !before || !now) return null;
  if (daysBetween(now.startedOn, date) < WINDOW_DAYS || daysBetween(now.date, date) >= WINDOW_DAYS)
    return null;
  const eaten = mean(intake.filter((kcal) => kcal !== null))!;
  return eaten - ((now.trendKg - before.trendKg) * KCAL_PER_KG) / WINDOW_DAYS;
}

function step(previous: TdeeState, date: LocalDate, observed: number | null): TdeeState {
  const variance = previous.variance + DAILY_DRIFT;
  if (observed === null) return { ...previous, date, variance };
  const gain = variance / (variance + OBSERVATION_VARIANCE);
  return {
    date,
    estimateKcal: previous.estimateKcal + gain * (observed - previous.estimateKcal),
    variance: (1 - gain) * variance,
    updates: previous.updates + 1,
  };
}

/** The Kalman filter: one state for each day after `from`, up to today. */
export function runFilter(
  from: TdeeState,
  points: readonly TrendPoint[],
  food: FoodLog,
  today: LocalDate,
): TdeeState[] {
  const judge = intakeJudge(food, today);
  const states: TdeeState[] = [];
  const intake: (number | null)[] = [];
  const trend: (TrendPoint | undefined)[] = [];
  let reached = 0;
  for (let day = dayNumber(from.date) + 1 - WINDOW_DAYS; day <= dayNumber(today); day++) {
    const date = dateOfDayNumber(day);
    while (reached < points.length && points[reached]!.date <= date) reached++;
    trend.push(points[reached - 1]);
    if (date > from.date) {
      const observed = observe(date, intake.slice(-WINDOW_DAYS), trend.slice(-WINDOW_DAYS - 1));
      states.push(step(states.at(-1) ?? from, date, observed));
    }
    intake.push(usableKcal(judge(date)));
  }
  return states;
}

export interface BodyHistory {
  profile: Profile;
  firstDay: LocalDate;
  weights: DayWeight[];
  food: FoodLog;
}

/** Every day's state, with no cache. What the app shows always equals this. */
export function replayMaintenance(
  { profile, firstDay, weights, food }: BodyHistory,
  today: LocalDate,
): TdeeState[] {
  const points = smooth(withoutTypos(weights));
  const start = startingState(profile, firstDay, points[0]?.weightKg ?? null);
  return [start, ...runFilter(start, points, food, today)];
}

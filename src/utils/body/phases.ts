import type { Goal, TrendPoint } from '@/src/types/body';
import type { LocalDate } from '@/src/types/core';
import type { PersonalRecord } from '@/src/types/history';
import type { Exercise } from '@/src/types/training';
import { groupBy, sumBy } from '../collections';
import { addDays, dayNumber, daysBetween } from '../local-day';
import { holderOf } from '../training/record-sources';
import { hasLapsed } from './trend';

const SHORTEST_PHASE_DAYS = 21;
const MAIN_LIFTS = 5;
/** One bad day should not decide how a lift went. */
const WORKOUTS_AT_EACH_END = 2;

export interface Phase {
  kind: 'lose' | 'gain';
  from: LocalDate;
  to: LocalDate;
}

export interface TrendChange {
  fromKg: number;
  toKg: number;
  days: number;
  /** What the goals planned for the same days. */
  plannedKg: number;
}

export interface LiftEnd {
  record: PersonalRecord;
  trendKg: number | null;
}

export interface PhaseReport {
  phase: Phase;
  points: TrendPoint[];
  change: TrendChange | null;
  averageKcal: number | null;
  proteinPerKg: number | null;
  lifts: { exercise: Exercise; start: LiftEnd; end: LiftEnd }[];
  counts: { weighed: number; eaten: number; workouts: number };
}

export const lengthOf = ({ from, to }: Phase): number => daysBetween(from, to) + 1;

/** The cuts and bulks of three weeks or more. Changing the rate or the target does not end one. */
export function phasesOf(goals: readonly Goal[], today: LocalDate): Phase[] {
  const turns = goals.filter(
    ({ kind, fromDate }, index) => fromDate <= today && kind !== goals[index - 1]?.kind,
  );
  return turns
    .flatMap(({ kind, fromDate }, index) => {
      const next = turns[index + 1];
      return kind === 'hold' ? [] : { kind, from: fromDate, to: next ? addDays(next.fromDate, -1) : today };
    })
    .filter((phase) => lengthOf(phase) >= SHORTEST_PHASE_DAYS);
}

export function trendOn(points: readonly TrendPoint[], date: LocalDate): number | null {
  const point = points.filter((candidate) => candidate.date <= date).at(-1);
  return point && !hasLapsed(point, date) ? point.trendKg : null;
}

/** From a phase's first weigh-in to its last. */
export function trendChangeOf(points: readonly TrendPoint[], goals: readonly Goal[]): TrendChange | null {
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last || first === last) return null;
  const planned = goals.map(({ fromDate, kgPerWeek }, index) => {
    const from = Math.max(dayNumber(fromDate), dayNumber(first.date));
    const to = Math.min(dayNumber(goals[index + 1]?.fromDate ?? last.date), dayNumber(last.date));
    return (Math.max(0, to - from) * kgPerWeek) / 7;
  });
  return {
    fromKg: first.trendKg,
    toKg: last.trendKg,
    days: daysBetween(first.date, last.date),
    plannedKg: sumBy(planned, (kg) => kg),
  };
}

/** The lifts trained most often, each with its best result early and late. Results come oldest first. */
export function mainLiftsOf<T extends { exerciseId: string; oneRepMaxKg: number | null }>(
  results: readonly T[],
): { start: T; end: T }[] {
  const best = (some: T[]): T => holderOf('oneRepMaxKg', some, ({ oneRepMaxKg }) => oneRepMaxKg)!;
  const estimated = results.filter(({ oneRepMaxKg }) => oneRepMaxKg !== null);
  return [...groupBy(estimated, ({ exerciseId }) => exerciseId).values()]
    .filter((done) => done.length > 1)
    .sort((a, b) => b.length - a.length || best(b).oneRepMaxKg! - best(a).oneRepMaxKg!)
    .slice(0, MAIN_LIFTS)
    .map((done) => {
      const count = Math.min(WORKOUTS_AT_EACH_END, Math.floor(done.length / 2));
      return { start: best(done.slice(0, count)), end: best(done.slice(-count)) };
    });
}

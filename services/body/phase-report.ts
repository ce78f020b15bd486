import { and, between } from 'drizzle-orm';
import type { Tx } from '@/src/db/client';
import { liftResults, sessions } from '@/src/db/schema/workouts';
import type { TrendPoint } from '@/src/types/body';
import type { LocalDate } from '@/src/types/core';
import { mean } from '@/src/utils/body/averages';
import {
  mainLiftsOf,
  phasesOf,
  trendChangeOf,
  trendOn,
  type LiftEnd,
  type Phase,
  type PhaseReport,
} from '@/src/utils/body/phases';
import { usableKcal } from '@/src/utils/body/usable-intake';
import { recordAmong } from '@/src/utils/training/record-sources';
import { setsOf } from '@/src/utils/training/volume';
import { readDailyTotals } from '../nutrition/diary-totals';
import { readExercises } from '../training/exercises';
import { readBodyweights } from '../training/lift-results';
import { readLifts } from '../training/read-workouts';
import { isFinished } from '../training/workout-history';
import { readDayIntakes } from './day-marks';
import { readGoals } from './goals';
import { readTrend } from './weight-trend';

async function readMainLifts(
  tx: Tx,
  { from, to }: Phase,
  trend: TrendPoint[],
): Promise<PhaseReport['lifts']> {
  const { sessionId, exerciseId, date, oneRepMaxKg } = liftResults;
  const main = mainLiftsOf(
    await tx
      .select({ workoutId: sessionId, exerciseId, date, oneRepMaxKg })
      .from(liftResults)
      .where(between(date, from, to))
      .orderBy(liftResults.startedAt),
  );
  const ends = main.flatMap(({ start, end }) => [start, end]);
  const exercises = await readExercises(
    tx,
    ends.map((end) => end.exerciseId),
  );
  const lifts = await readLifts(
    tx,
    ends.map((end) => end.workoutId),
  );
  const bodyweights = await readBodyweights(
    tx,
    ends.map((end) => end.date),
  );
  const withSource = (end: (typeof ends)[number]): LiftEnd => {
    const own = lifts.get(end.workoutId)!.filter((lift) => lift.exerciseId === end.exerciseId);
    const sets = setsOf({ lifts: own }).map((set) => ({ workoutId: end.workoutId, date: end.date, set }));
    return {
      record: recordAmong('oneRepMaxKg', sets, exercises[end.exerciseId]!, bodyweights[end.date] ?? null),
      trendKg: trendOn(trend, end.date),
    };
  };
  return main.map(({ start, end }) => ({
    exercise: exercises[start.exerciseId]!,
    start: withSource(start),
    end: withSource(end),
  }));
}

/** Null when no cut or bulk of three weeks starts on that date. */
export async function readPhaseReport(
  tx: Tx,
  from: LocalDate,
  today: LocalDate,
): Promise<PhaseReport | null> {
  const goals = await readGoals(tx);
  const phase = phasesOf(goals, today).find((candidate) => candidate.from === from);
  if (!phase) return null;
  const trend = await readTrend(tx, from, phase.to);
  const points = trend.filter(({ date }) => date >= from);
  const days = await readDayIntakes(tx, from, phase.to, today);
  const counted = days.filter((day) => day.date < today && usableKcal(day) !== null);
  const totals = new Map((await readDailyTotals(tx, from, phase.to)).map((day) => [day.date, day]));
  const protein = mean(
    counted.flatMap(({ date }) => (totals.has(date) ? (totals.get(date)!.protein ?? []) : 0)),
  );
  const weightKg = mean(points.map(({ trendKg }) => trendKg));
  return {
    phase,
    points,
    change: trendChangeOf(points, goals),
    averageKcal: mean(counted.map((day) => usableKcal(day)!)),
    proteinPerKg: protein === null || weightKg === null ? null : protein / weightKg,
    lifts: await readMainLifts(tx, phase, trend),
    counts: {
      weighed: points.length,
      eaten: counted.length,
      workouts: await tx.$count(sessions, and(isFinished, between(sessions.date, from, phase.to))),
    },
  };
}

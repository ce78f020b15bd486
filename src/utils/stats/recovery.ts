import { MUSCLE_GROUPS } from '@/constants/muscles';
import type { Instant } from '@/src/types/core';
import type { MuscleRecovery, Recovery, TiringLift } from '@/src/types/stats';
import type { Exercise, Workout, WorkoutSet } from '@/src/types/training';
import { sumBy } from '../collections';
import { HOUR_MS } from '../local-day';
import { repsInReserve } from '../training/effort';
import { muscleShares, setLoad } from '../training/muscle-sets';

// These constants are judgement, not measured physiology.
export const RECOVERY_WINDOW_MS = 168 * HOUR_MS;
const DECAY_MS = 48 * HOUR_MS;
const UNRATED_EFFORT = 0.7;
const HALF_READY_FATIGUE = 5;
const STEEPNESS = 1.5;
const FULL_NIGHT_MIN = 420;
const MINUTES_PER_POINT = 12;
const MAX_SLEEP_PENALTY = 10;

/** The lowest readiness of each band, from the top down. */
export const BAND_FLOORS = { ready: 80, recovering: 50, tired: 0 };
export type ReadinessBand = keyof typeof BAND_FLOORS;
export const READINESS_BANDS = Object.keys(BAND_FLOORS) as ReadinessBand[];

export const bandOf = (readiness: number): ReadinessBand =>
  READINESS_BANDS.find((band) => readiness >= BAND_FLOORS[band])!;

export const isRecovering = ({ readiness }: MuscleRecovery): boolean => readiness < BAND_FLOORS.ready;

const sleepPenalty = (sleepMin: number | null): number =>
  sleepMin === null
    ? 0
    : Math.min(MAX_SLEEP_PENALTY, Math.max(0, (FULL_NIGHT_MIN - sleepMin) / MINUTES_PER_POINT));

/** The penalty as it is shown. */
export const sleepPoints = (sleepMin: number): number => Math.round(sleepPenalty(sleepMin));

function effortOf(set: WorkoutSet): number {
  const reserve = repsInReserve(set);
  return reserve === null ? UNRATED_EFFORT : (10 - reserve) / 10;
}

/** Held within the workout, since a set that is entered afterwards was still done then. */
function timeOf({ completedAt }: WorkoutSet, { startedAt, endedAt }: Workout, now: Instant): Instant {
  return Math.min(Math.max(completedAt ?? endedAt ?? startedAt, startedAt), endedAt ?? now, now);
}

function tiringLifts(workout: Workout, exercises: Record<string, Exercise>, now: Instant): TiringLift[] {
  return workout.lifts.flatMap(({ id, exerciseId, sets }) => {
    const tiring = sets
      .map((set) => ({ ...set, completedAt: timeOf(set, workout, now) }))
      .filter((set) => setLoad(set) > 0 && now - set.completedAt < RECOVERY_WINDOW_MS);
    return tiring.length > 0
      ? { id, date: workout.date, exercise: exercises[exerciseId]!, sets: tiring }
      : [];
  });
}

const fatigueOf = ({ sets }: TiringLift, now: Instant): number =>
  sumBy(sets, (set) => setLoad(set) * effortOf(set) * Math.exp((set.completedAt - now) / DECAY_MS));

export function recoveryAt(
  now: Instant,
  workouts: readonly Workout[],
  exercises: Record<string, Exercise>,
  sleepMin: number | null,
): Recovery {
  const scored = workouts
    .filter(({ startedAt }) => startedAt <= now)
    .sort((a, b) => b.startedAt - a.startedAt)
    .flatMap((workout) => tiringLifts(workout, exercises, now))
    .map((lift) => ({ lift, fatigue: fatigueOf(lift, now), shares: muscleShares(lift.exercise) }));
  const muscles = MUSCLE_GROUPS.map((group): MuscleRecovery => {
    const own = scored.filter(({ shares }) => shares.has(group));
    const total = sumBy(own, ({ fatigue, shares }) => fatigue * shares.get(group)!);
    const rested = 100 / (1 + (total / HALF_READY_FATIGUE) ** STEEPNESS);
    return {
      group,
      readiness: Math.round(Math.max(0, rested - sleepPenalty(sleepMin))),
      lifts: own.map(({ lift, shares }) => ({ ...lift, secondary: shares.get(group)! < 1 })),
    };
  });
  return { muscles: muscles.sort((a, b) => a.readiness - b.readiness), sleepMin };
}

export const hasRecentTraining = ({ muscles }: Recovery): boolean =>
  muscles.some(({ lifts }) => lifts.length > 0);

import type { Instant } from '@/src/types/core';
import type { Lift, Prescription, Workout } from '@/src/types/training';
import { insertAt, moveItem } from '../collections';
import { HOUR_MS, localDateOf } from '../local-day';
import { isMainSet } from './progression';
import { changeSets } from './set-edits';
import { endsRound, setSequence } from './set-order';
import { tidySupersets } from './supersets';
import { setsOf } from './volume';

/** After this long without a set, a running workout was most likely forgotten. */
const FORGOTTEN_AFTER_MS = 3 * HOUR_MS;

export const NO_TIMERS = { restStartedAt: null, restEndsAt: null, stopwatchStartedAt: null };

export const changeLift = (workout: Workout, liftId: string, change: (lift: Lift) => Lift): Workout => ({
  ...workout,
  lifts: workout.lifts.map((lift) => (lift.id === liftId ? change(lift) : lift)),
});

const withLifts = (workout: Workout, lifts: Lift[]): Workout => ({ ...workout, lifts: tidySupersets(lifts) });

export const liftIndex = (workout: Workout, liftId: string): number =>
  workout.lifts.findIndex(({ id }) => id === liftId);

export const removeLift = (workout: Workout, liftId: string): Workout =>
  withLifts(
    workout,
    workout.lifts.filter(({ id }) => id !== liftId),
  );

export function moveLift(workout: Workout, liftId: string, by: 1 | -1): Workout {
  const from = liftIndex(workout, liftId);
  return withLifts(workout, moveItem(workout.lifts, from, from + by));
}

/** The other exercise takes over the working sets that are left. */
export function replacementPlan(old: Lift, exerciseId: string): Prescription {
  const left = old.sets.filter((set) => isMainSet(set) && !set.done).length;
  return { ...old, exerciseId, targetSets: left || old.targetSets };
}

/** Sets that are already ticked stay with the exercise they were done on. */
export function swapLift(workout: Workout, old: Lift, replacement: Lift): Workout {
  const done = old.sets.filter((set) => set.done);
  const lifts =
    done.length > 0 ? [{ ...old, sets: done }, replacement] : [{ ...replacement, note: old.note }];
  return withLifts(
    workout,
    insertAt(
      workout.lifts.filter(({ id }) => id !== old.id),
      liftIndex(workout, old.id),
      ...lifts,
    ),
  );
}

/** In a finished workout, a set counts as done when the workout ended. */
export function tickSet(
  workout: Workout,
  liftId: string,
  setId: string,
  now: Instant,
  restSec: number,
): Workout {
  const completedAt = workout.endedAt ?? now;
  const ticked = changeLift(workout, liftId, (lift) =>
    changeSets(lift, [setId], { done: true, completedAt }),
  );
  if (workout.status === 'finished') return ticked;
  const rests = restSec > 0 && endsRound(setSequence(ticked.lifts), setId);
  return { ...ticked, ...NO_TIMERS, ...(rests && { restStartedAt: now, restEndsAt: now + restSec * 1000 }) };
}

/** Unticking the set that started the rest also ends it. */
export function untickSet(workout: Workout, liftId: string, setId: string): Workout {
  const startedRest = setsOf(workout).some(
    ({ id, completedAt }) => id === setId && completedAt === workout.restStartedAt,
  );
  const unticked = changeLift(workout, liftId, (lift) =>
    changeSets(lift, [setId], { done: false, completedAt: null }),
  );
  return startedRest ? skipRest(unticked) : unticked;
}

export const skipRest = (workout: Workout): Workout => ({
  ...workout,
  restStartedAt: null,
  restEndsAt: null,
});

/** Time added to a rest that has run out counts from now. */
export function shiftRest(workout: Workout, seconds: number, now: Instant): Workout {
  if (workout.restEndsAt === null) return workout;
  return { ...workout, restEndsAt: Math.max(now, Math.max(now, workout.restEndsAt) + seconds * 1000) };
}

export const lastActivityOf = (workout: Workout): Instant =>
  Math.max(workout.startedAt, ...setsOf(workout).map(({ completedAt }) => completedAt ?? 0));

export const isForgotten = (lastActivity: Instant, now: Instant): boolean =>
  now - lastActivity >= FORGOTTEN_AFTER_MS;

/** Unticked sets stay, uncounted, so that resuming brings back the whole workout. */
export const finished = (workout: Workout, endedAt: Instant): Workout => ({
  ...workout,
  ...NO_TIMERS,
  status: 'finished',
  endedAt: Math.max(endedAt, workout.startedAt),
});

/** Sets move with the start, and never lie after the end. */
export function retimed(workout: Workout, startedAt: Instant, endedAt: Instant | null): Workout {
  const shift = workout.status === 'finished' ? startedAt - workout.startedAt : 0;
  const move = (at: Instant | null): Instant | null => at && Math.min(at + shift, endedAt ?? Infinity);
  return {
    ...workout,
    startedAt,
    endedAt,
    date: localDateOf(startedAt, workout.utcOffsetMin),
    lifts: workout.lifts.map((lift) => ({
      ...lift,
      sets: lift.sets.map((set) => ({ ...set, completedAt: move(set.completedAt) })),
    })),
  };
}

export const tickAll = (workout: Workout, setIds: readonly string[], completedAt: Instant): Workout => ({
  ...workout,
  lifts: workout.lifts.map((lift) => changeSets(lift, setIds, { done: true, completedAt })),
});

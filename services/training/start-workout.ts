import { eq } from 'drizzle-orm';
import type { Tx } from '@/src/db/client';
import { sessions } from '@/src/db/schema/workouts';
import type { Instant, LocalDate } from '@/src/types/core';
import type { Lift, Prescription, Workout } from '@/src/types/training';
import { HOUR_MS, instantOf, localDateOf, utcOffsetAt } from '@/src/utils/local-day';
import { UserError } from '@/src/utils/messages';
import { prefilledLift } from '@/src/utils/training/prefill';
import { isMainSet } from '@/src/utils/training/progression';
import { tidySupersets } from '@/src/utils/training/supersets';
import {
  lastTimeOf,
  occurrenceOf,
  type ExerciseBackground,
  type WorkoutContext,
} from '@/src/utils/training/workout-context';
import { NO_TIMERS } from '@/src/utils/training/workout-edits';
import type { Core } from '../core';
import { readPhotoRows } from './photos';
import { readActiveWorkoutId, readWorkout, readWorkouts } from './read-workouts';
import { readRoutine } from './routines';
import { readWorkoutContext } from './workout-context';
import { insertWorkouts, updateWorkout } from './write-workouts';

/** Neither field means an empty workout. */
export interface WorkoutSource {
  routineId?: string;
  repeatOf?: string;
}

export interface OpenedWorkout {
  workout: Workout;
  context: WorkoutContext;
}

const PAST_WORKOUT_START_MINUTE = 18 * 60;

interface Template extends Pick<Workout, 'name' | 'routineId'> {
  items: Prescription[];
}

async function readTemplate(tx: Tx, { routineId, repeatOf }: WorkoutSource): Promise<Template> {
  if (repeatOf) {
    const past = await readWorkout(tx, repeatOf);
    const items = past.lifts.map((lift) => ({
      ...lift,
      targetSets: lift.sets.filter(isMainSet).length || null,
    }));
    return { name: past.name, routineId: past.routineId, items };
  }
  if (!routineId) return { name: null, routineId: null, items: [] };
  const routine = await readRoutine(tx, routineId);
  if (!routine) throw new UserError('workout.routineGone');
  return { name: routine.name, routineId, items: routine.items };
}

/** Lifts to follow `existing`, each prefilled from its own history. */
export function prefilledLifts(
  existing: readonly Lift[],
  items: readonly Prescription[],
  backgrounds: Record<string, ExerciseBackground>,
  newId: () => string,
): Lift[] {
  return items.map((item, index) => {
    const background = backgrounds[item.exerciseId]!;
    const occurrence = occurrenceOf([...existing, ...items], existing.length + index);
    return prefilledLift(item, background.exercise, lastTimeOf(background, occurrence), newId);
  });
}

async function create(
  { newId }: Core,
  tx: Tx,
  source: WorkoutSource,
  startedAt: Instant,
  endedAt: Instant | null,
): Promise<OpenedWorkout> {
  const { items, name, routineId } = await readTemplate(tx, source);
  const occasion = { routineId, startedAt, date: localDateOf(startedAt) };
  const context = await readWorkoutContext(
    tx,
    items.map(({ exerciseId }) => exerciseId),
    occasion,
  );
  const workout: Workout = {
    id: newId(),
    name,
    note: null,
    source: 'manual',
    endedAt,
    ...occasion,
    ...NO_TIMERS,
    status: endedAt === null ? 'active' : 'finished',
    utcOffsetMin: utcOffsetAt(startedAt),
    lifts: tidySupersets(prefilledLifts([], items, context.backgrounds, newId)),
  };
  await insertWorkouts(tx, [workout]);
  return { workout, context };
}

async function refuseSecondActive(tx: Tx): Promise<void> {
  if (await readActiveWorkoutId(tx)) throw new UserError('workout.alreadyActive');
}

export function startWorkout(core: Core, source: WorkoutSource): Promise<OpenedWorkout> {
  return core.db.write(async (tx) => {
    await refuseSecondActive(tx);
    return create(core, tx, source, core.clock.now(), null);
  });
}

/** A finished workout of one hour on that evening, or just now, to be filled in afterwards. */
export function addPastWorkout(core: Core, date: LocalDate): Promise<OpenedWorkout> {
  const startedAt = Math.min(
    instantOf(date, PAST_WORKOUT_START_MINUTE),
    Math.max(instantOf(date, 0), core.clock.now() - HOUR_MS),
  );
  if (startedAt > core.clock.now()) return Promise.reject(new UserError('workout.times.future'));
  return core.db.write((tx) =>
    create(core, tx, {}, startedAt, Math.min(startedAt + HOUR_MS, core.clock.now())),
  );
}

export function resumeWorkout({ db }: Core, id: string): Promise<Workout> {
  return db.write(async (tx) => {
    await refuseSecondActive(tx);
    const stored = await readWorkout(tx, id);
    const resumed: Workout = { ...stored, status: 'active', endedAt: null };
    await updateWorkout(tx, stored, resumed);
    return resumed;
  });
}

/** Deletes a finished workout only if it holds nothing at all. */
export function deleteIfBlank({ db }: Core, id: string): Promise<void> {
  return db.write(async (tx) => {
    const [workout] = await readWorkouts(tx, [id]);
    if (workout?.status !== 'finished' || workout.lifts.length > 0 || workout.name || workout.note) return;
    if ((await readPhotoRows(tx, id)).length === 0) await tx.delete(sessions).where(eq(sessions.id, id));
  });
}

import { and, eq, sql } from 'drizzle-orm';
import { isOneOf } from '@/src/db/bulk';
import type { Tx } from '@/src/db/client';
import { sessionExercises, sessions, sets } from '@/src/db/schema/workouts';
import type { Lift, Workout } from '@/src/types/training';
import { byId, groupBy } from '@/src/utils/collections';
import { UserError } from '@/src/utils/messages';

/** The lifts of each workout, in order, with their sets; optionally only those of some exercises. */
export async function readLifts(
  tx: Tx,
  workoutIds: readonly string[],
  exerciseIds?: readonly string[],
): Promise<Map<string, Lift[]>> {
  const rows = await tx
    .select({ lift: sessionExercises, set: sets })
    .from(sessionExercises)
    .leftJoin(sets, eq(sets.sessionExerciseId, sessionExercises.id))
    .where(
      and(
        isOneOf(sessionExercises.sessionId, workoutIds),
        // The unary plus keeps SQLite off the exercise index, which would walk that exercise's whole history.
        exerciseIds && isOneOf(sql`+${sessionExercises.exerciseId}`, exerciseIds),
      ),
    )
    .orderBy(sessionExercises.position, sets.position);

  const lifts = new Map<string, Lift[]>(workoutIds.map((id) => [id, []]));
  for (const group of groupBy(rows, (row) => row.lift.id).values()) {
    const { sessionId, position: _liftPosition, ...lift } = group[0]!.lift;
    const liftSets = group.flatMap(({ set }) => {
      if (!set) return [];
      const { sessionExerciseId: _liftId, position: _setPosition, ...values } = set;
      return [values];
    });
    lifts.get(sessionId)!.push({ ...lift, sets: liftSets });
  }
  return lifts;
}

/** Whole workouts in the order of `ids`; unknown ids are left out. */
export async function readWorkouts(tx: Tx, ids: readonly string[]): Promise<Workout[]> {
  const found = byId(await tx.select().from(sessions).where(isOneOf(sessions.id, ids)));
  const lifts = await readLifts(tx, ids);
  return ids.flatMap((id) => (found[id] ? [{ ...found[id], lifts: lifts.get(id)! }] : []));
}

export async function readWorkout(tx: Tx, id: string): Promise<Workout> {
  const [workout] = await readWorkouts(tx, [id]);
  if (!workout) throw new UserError('workout.notFound');
  return workout;
}

export async function readActiveWorkoutId(tx: Tx): Promise<string | null> {
  const row = await tx.select({ id: sessions.id }).from(sessions).where(eq(sessions.status, 'active')).get();
  return row?.id ?? null;
}

export async function readActiveWorkout(tx: Tx): Promise<Workout | null> {
  const id = await readActiveWorkoutId(tx);
  return id === null ? null : readWorkout(tx, id);
}

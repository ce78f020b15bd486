import { eq } from 'drizzle-orm';
import { insertAll, isOneOf } from '@/src/db/bulk';
import type { Tx } from '@/src/db/client';
import { sessionExercises, sessions, sets } from '@/src/db/schema/workouts';
import type { Workout } from '@/src/types/training';
import { byId } from '@/src/utils/collections';
import { refreshLiftResults } from './lift-results';

type Table = typeof sessions | typeof sessionExercises | typeof sets;
type Row<T extends Table> = T['$inferInsert'] & { id: string };

const sessionRows = ({ lifts: _lifts, ...session }: Workout): Row<typeof sessions>[] => [session];

const liftRows = (workout: Workout): Row<typeof sessionExercises>[] =>
  workout.lifts.map(({ sets: _sets, ...lift }, position) => ({ ...lift, sessionId: workout.id, position }));

const setRows = (workout: Workout): Row<typeof sets>[] =>
  workout.lifts.flatMap((lift) =>
    lift.sets.map((set, position) => ({ ...set, sessionExerciseId: lift.id, position })),
  );

export async function insertWorkouts(tx: Tx, workouts: readonly Workout[]): Promise<void> {
  await insertAll(tx, sessions, workouts.flatMap(sessionRows));
  await insertAll(tx, sessionExercises, workouts.flatMap(liftRows));
  await insertAll(tx, sets, workouts.flatMap(setRows));
  await refreshLiftResults(
    tx,
    workouts.filter(({ status }) => status === 'finished'),
  );
}

async function writeDifference<T extends Table>(
  tx: Tx,
  table: T,
  before: Row<T>[],
  after: Row<T>[],
): Promise<void> {
  const [stored, wanted] = [byId(before), byId(after)];
  const removed = before.filter(({ id }) => !wanted[id]).map(({ id }) => id);
  if (removed.length > 0) await tx.delete(table).where(isOneOf(table.id, removed));
  await insertAll(
    tx,
    table,
    after.filter(({ id }) => !stored[id]),
  );
  for (const row of after) {
    const old: Record<string, unknown> | undefined = stored[row.id];
    const changes = old ? Object.entries(row).filter(([column, value]) => old[column] !== value) : [];
    if (changes.length > 0)
      await tx.update<Table>(table).set(Object.fromEntries(changes)).where(eq(table.id, row.id));
  }
}

/** Stores an edit by writing only the columns that differ. */
export async function updateWorkout(tx: Tx, before: Workout, after: Workout): Promise<void> {
  await writeDifference(tx, sessions, sessionRows(before), sessionRows(after));
  await writeDifference(tx, sessionExercises, liftRows(before), liftRows(after));
  await writeDifference(tx, sets, setRows(before), setRows(after));
  if (before.status === 'finished' || after.status === 'finished') await refreshLiftResults(tx, [after]);
}

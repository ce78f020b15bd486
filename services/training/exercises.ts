import { eq, getTableColumns, sql } from 'drizzle-orm';
import { isOneOf } from '@/src/db/bulk';
import type { Tx } from '@/src/db/client';
import { exercises } from '@/src/db/schema/exercises';
import { routineItems } from '@/src/db/schema/routines';
import { liftResults, sessionExercises } from '@/src/db/schema/workouts';
import type { Instant } from '@/src/types/core';
import type { ExerciseFacts, ExercisePreferences, ListedExercise } from '@/src/types/exercise-catalog';
import type { Exercise } from '@/src/types/training';
import { byId } from '@/src/utils/collections';
import { UserError } from '@/src/utils/messages';
import type { Core } from '../core';

const { aliases, instructions, externalId, ...columns } = getTableColumns(exercises);

/** The columns of an `Exercise`, without the long texts that few screens need. */
export const exerciseColumns = columns;

export async function readExercises(tx: Tx, ids: readonly string[]): Promise<Record<string, Exercise>> {
  return byId(await tx.select(exerciseColumns).from(exercises).where(isOneOf(exercises.id, ids)));
}

export const listExercises = (tx: Tx): Promise<ListedExercise[]> =>
  tx.select({ ...exerciseColumns, aliases }).from(exercises);

/** When each exercise was last trained. One index lookup each, however long the history. */
export async function readLastTrained(tx: Tx): Promise<Record<string, Instant>> {
  return Object.fromEntries(
    await tx.values<[string, Instant]>(sql`
      select id, latest from (
        select id, (select max(started_at) from ${liftResults} where exercise_id = known.id) as latest
        from ${exercises} as known)
      where latest is not null`),
  );
}

async function isListedIn(
  tx: Tx,
  table: typeof sessionExercises | typeof routineItems,
  id: string,
): Promise<boolean> {
  const rows = await tx.select({ id: table.exerciseId }).from(table).where(eq(table.exerciseId, id)).limit(1);
  return rows.length > 0;
}

export interface EditedExercise extends Exercise {
  /** Sets in a workout depend on how it is tracked, so that can no longer change. */
  logged: boolean;
}

export async function readCustomExercise(tx: Tx, id: string): Promise<EditedExercise> {
  const exercise = (await readExercises(tx, [id]))[id];
  if (exercise?.source !== 'custom') throw new UserError('exercises.notCustom');
  return { ...exercise, logged: await isListedIn(tx, sessionExercises, id) };
}

/** Creates an exercise, or edits the one with this id. Returns its id. */
export function saveCustomExercise({ db, newId }: Core, facts: ExerciseFacts, id?: string): Promise<string> {
  return db.write(async (tx) => {
    if (!id) {
      const created = { ...facts, id: newId(), source: 'custom' as const };
      await tx.insert(exercises).values(created);
      return created.id;
    }
    const stored = await readCustomExercise(tx, id);
    if (
      stored.logged &&
      (stored.tracking !== facts.tracking || stored.liftsWholeBody !== facts.liftsWholeBody)
    )
      throw new UserError('exercises.form.trackingLocked');
    await tx.update(exercises).set(facts).where(eq(exercises.id, id));
    return id;
  });
}

export async function updateExercise(
  { db }: Core,
  id: string,
  changes: Partial<ExercisePreferences & Pick<Exercise, 'archived'>>,
): Promise<void> {
  await db.write((tx) => tx.update(exercises).set(changes).where(eq(exercises.id, id)));
}

/** A custom exercise that a workout or routine uses is archived instead. */
export function removeCustomExercise({ db }: Core, id: string): Promise<'deleted' | 'archived'> {
  return db.write(async (tx) => {
    const used = (await readCustomExercise(tx, id)).logged || (await isListedIn(tx, routineItems, id));
    if (used) await tx.update(exercises).set({ archived: true }).where(eq(exercises.id, id));
    else await tx.delete(exercises).where(eq(exercises.id, id));
    return used ? 'archived' : 'deleted';
  });
}

import { eq, sql, type SQL } from 'drizzle-orm';
import { insertAll } from '@/src/db/bulk';
import type { Tx } from '@/src/db/client';
import { routineItems, routines } from '@/src/db/schema/routines';
import type { RoutineDraft } from '@/src/types/routines';
import type { Routine } from '@/src/types/training';
import { groupBy } from '@/src/utils/collections';
import type { Core } from '../core';

/** Oldest first. */
export async function readRoutines(tx: Tx, where?: SQL): Promise<Routine[]> {
  const rows = await tx
    .select()
    .from(routines)
    .leftJoin(routineItems, eq(routineItems.routineId, routines.id))
    .where(where)
    .orderBy(routines.createdAt, sql`${routines}.rowid`, routineItems.position);
  return [...groupBy(rows, (row) => row.routines.id).values()].map((group) => ({
    ...group[0]!.routines,
    items: group.flatMap(({ routine_items: row }) => {
      if (!row) return [];
      const { routineId, position, ...item } = row;
      return item;
    }),
  }));
}

export async function readRoutine(tx: Tx, id: string): Promise<Routine | null> {
  return (await readRoutines(tx, eq(routines.id, id)))[0] ?? null;
}

/** Inserts or replaces. The row is updated in place, so workouts and plans stay linked to it. */
export async function writeRoutine(tx: Tx, { id, name, note, createdAt, items }: Routine): Promise<void> {
  await tx
    .insert(routines)
    .values({ id, name, note, createdAt })
    .onConflictDoUpdate({ target: routines.id, set: { name, note } });
  await tx.delete(routineItems).where(eq(routineItems.routineId, id));
  await insertAll(
    tx,
    routineItems,
    items.map((item, position) => ({ ...item, routineId: id, position })),
  );
}

/** Creates a routine, or replaces the one with this id. */
export function saveRoutine({ db, clock, newId }: Core, draft: RoutineDraft, id = newId()): Promise<void> {
  return db.write((tx) => writeRoutine(tx, { ...draft, id, createdAt: clock.now() }));
}

/** It leaves its plans; its workouts stay. */
export async function deleteRoutine({ db }: Core, id: string): Promise<void> {
  await db.write((tx) => tx.delete(routines).where(eq(routines.id, id)));
}

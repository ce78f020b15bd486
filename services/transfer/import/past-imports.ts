import { and, desc, eq, notInArray } from 'drizzle-orm';
import { isOneOf } from '@/src/db/bulk';
import type { Tx } from '@/src/db/client';
import { weighIns } from '@/src/db/schema/bodyweight';
import { exercises } from '@/src/db/schema/exercises';
import { imports } from '@/src/db/schema/imports';
import { measurements } from '@/src/db/schema/measurements';
import { routineItems } from '@/src/db/schema/routines';
import { sessionExercises, sessionPhotos, sessions } from '@/src/db/schema/workouts';
import type { Files } from '@/src/types/files';
import type { ImportRecord } from '@/src/types/imports';
import { UserError } from '@/src/utils/messages';
import { refreshTrend } from '../../body/weight-trend';
import type { Core } from '../../core';
import { refreshBodyweightLifts } from '../../training/lift-results';
import { removePhotoFiles } from '../../training/photos';
import { readActiveWorkoutId } from '../../training/read-workouts';

export const recordOf = ({
  workoutIds,
  exerciseIds,
  weighInIds,
  measurementIds,
  sets,
  ...row
}: typeof imports.$inferSelect): ImportRecord => ({
  ...row,
  added: {
    workouts: workoutIds.length,
    sets,
    exercises: exerciseIds.length,
    weighIns: weighInIds.length,
    measurements: measurementIds.length,
  },
});

export async function readPastImports(tx: Tx): Promise<ImportRecord[]> {
  return (await tx.select().from(imports).orderBy(desc(imports.importedAt))).map(recordOf);
}

async function removeWeighIns(tx: Tx, ids: readonly string[]): Promise<void> {
  const removed = await tx
    .delete(weighIns)
    .where(isOneOf(weighIns.id, ids))
    .returning({ date: weighIns.date });
  const [earliest] = removed.map(({ date }) => date).sort();
  if (!earliest) return;
  await refreshTrend(tx, earliest);
  await refreshBodyweightLifts(tx, earliest);
}

/** Removes what an import added. A custom exercise stays if another workout or a routine uses it by now. */
export async function undoImport({ db, files }: Core & { files: Files }, id: string): Promise<void> {
  const photos = await db.write(async (tx) => {
    const [added] = await tx.delete(imports).where(eq(imports.id, id)).returning();
    if (!added) return [];
    const activeId = await readActiveWorkoutId(tx);
    if (activeId !== null && added.workoutIds.includes(activeId)) throw new UserError('imports.undo.running');
    const photoRows = await tx
      .select()
      .from(sessionPhotos)
      .where(isOneOf(sessionPhotos.sessionId, added.workoutIds));
    await tx.delete(sessions).where(isOneOf(sessions.id, added.workoutIds));
    await tx
      .delete(exercises)
      .where(
        and(
          isOneOf(exercises.id, added.exerciseIds),
          notInArray(exercises.id, tx.select({ id: sessionExercises.exerciseId }).from(sessionExercises)),
          notInArray(exercises.id, tx.select({ id: routineItems.exerciseId }).from(routineItems)),
        ),
      );
    await tx.delete(measurements).where(isOneOf(measurements.id, added.measurementIds));
    await removeWeighIns(tx, added.weighInIds);
    return photoRows;
  });
  await removePhotoFiles(files, photos);
}

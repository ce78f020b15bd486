import { eq } from 'drizzle-orm';
import { sessions } from '@/src/db/schema/workouts';
import type { Files } from '@/src/types/files';
import type { Core } from '../core';
import { readPhotoRows, removePhotoFiles } from './photos';

/** Deletes an active or finished workout. Its photo files go only once that is committed. */
export async function deleteWorkout({ db, files }: Core & { files: Files }, id: string): Promise<void> {
  const photos = await db.write(async (tx) => {
    const rows = await readPhotoRows(tx, id);
    await tx.delete(sessions).where(eq(sessions.id, id));
    return rows;
  });
  await removePhotoFiles(files, photos);
}

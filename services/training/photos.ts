import { eq, sql } from 'drizzle-orm';
import { MAX_PHOTOS_PER_WORKOUT } from '@/constants/limits';
import type { Tx } from '@/src/db/client';
import { sessionPhotos } from '@/src/db/schema/workouts';
import type { Files } from '@/src/types/files';
import type { Photo } from '@/src/types/history';
import type { Images, ImageSource } from '@/src/types/images';
import { UserError } from '@/src/utils/messages';
import type { Core } from '../core';

type PhotoCore = Core & { files: Files; images: Images };

const LONGEST_EDGE = 1600;

export const PHOTO_FOLDER = 'photos';
export const photoPathOf = (name: string): string => `${PHOTO_FOLDER}/${name}.jpg`;

export const readPhotoRows = (tx: Tx, workoutId: string): Promise<{ id: string; filePath: string }[]> =>
  tx
    .select({ id: sessionPhotos.id, filePath: sessionPhotos.filePath })
    .from(sessionPhotos)
    .where(eq(sessionPhotos.sessionId, workoutId))
    .orderBy(sessionPhotos.createdAt, sql`rowid`);

export async function loadPhotos(
  { db, files }: Core & { files: Files },
  workoutId: string,
): Promise<Photo[]> {
  const rows = await db.read((tx) => readPhotoRows(tx, workoutId));
  return Promise.all(rows.map(async ({ id, filePath }) => ({ id, uri: await files.uriOf(filePath) })));
}

/** For files that no row points to. One that cannot be removed wastes space, but fails no action. */
export async function removePhotoFiles(files: Files, rows: readonly { filePath: string }[]): Promise<void> {
  await Promise.allSettled(rows.map(({ filePath }) => files.remove(filePath)));
}

/** How many more photos fit; refuses when fewer than `wanted` do. */
async function requireRoom(tx: Tx, workoutId: string, wanted: number): Promise<number> {
  const room = MAX_PHOTOS_PER_WORKOUT - (await readPhotoRows(tx, workoutId)).length;
  if (room < wanted) throw new UserError('history.photos.limit', { max: MAX_PHOTOS_PER_WORKOUT });
  return room;
}

/** All or none. Files are written before their rows, so a row never points to nothing. */
async function storePhotos(core: PhotoCore, workoutId: string, uris: readonly string[]): Promise<void> {
  const rows: (typeof sessionPhotos.$inferInsert)[] = [];
  try {
    for (const uri of uris) {
      const jpeg = await core.images.shrink(uri, LONGEST_EDGE).catch((cause: unknown) => {
        throw new UserError('history.photos.unreadable', undefined, { cause });
      });
      const id = core.newId();
      const filePath = photoPathOf(id);
      rows.push({ id, sessionId: workoutId, filePath, createdAt: core.clock.now() });
      await core.files.writeBase64(filePath, jpeg);
    }
    await core.db.write(async (tx) => {
      await requireRoom(tx, workoutId, rows.length);
      await tx.insert(sessionPhotos).values(rows);
    });
  } catch (error) {
    await removePhotoFiles(core.files, rows);
    throw error;
  }
}

export async function addPhotos(
  core: PhotoCore,
  workoutId: string,
  source: ImageSource,
): Promise<'added' | 'cancelled' | 'denied'> {
  const room = await core.db.read((tx) => requireRoom(tx, workoutId, 1));
  const picked = await core.images.pick(source, room);
  if (picked === 'denied') return picked;
  if (picked.length === 0) return 'cancelled';
  // Not every picker keeps to the limit it is given.
  await core.db.read((tx) => requireRoom(tx, workoutId, picked.length));
  await storePhotos(core, workoutId, picked);
  return 'added';
}

export async function deletePhoto({ db, files }: Core & { files: Files }, id: string): Promise<void> {
  const removed = await db.write((tx) =>
    tx.delete(sessionPhotos).where(eq(sessionPhotos.id, id)).returning(),
  );
  await removePhotoFiles(files, removed);
}

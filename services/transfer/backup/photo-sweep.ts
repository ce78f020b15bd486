import type { Tx } from '@/src/db/client';
import { sessionPhotos } from '@/src/db/schema/workouts';
import type { FileStore } from '@/src/types/files';
import { unique } from '@/src/utils/collections';
import type { Core } from '../../core';
import { PHOTO_FOLDER } from '../../training/photos';
import { tidyUp } from './host';

type SweepHost = Core & { files: FileStore };

/** Exists while photos without a row may be lying about, so that an ordinary start lists no folder. */
const SWEEP_DUE = 'photo-sweep-due';

export const readPhotoPaths = async (tx: Tx): Promise<string[]> =>
  unique((await tx.select({ path: sessionPhotos.filePath }).from(sessionPhotos)).map(({ path }) => path));

/** Removes the photos that no row refers to. It never fails: what is left is tried again at the next start. */
export function sweepPhotos({ db, files }: SweepHost): Promise<void> {
  return tidyUp(async () => {
    if (!(await files.read(SWEEP_DUE))) return;
    const stored = await files.list(PHOTO_FOLDER);
    const inUse = new Set(await db.read(readPhotoPaths));
    for (const path of stored) if (!inUse.has(path)) await files.remove(path);
    await files.remove(SWEEP_DUE);
  });
}

/** However `work` ends, even with the app's death, only the photos of the live database remain. */
export async function withPhotoSweep(host: SweepHost, work: () => Promise<void>): Promise<void> {
  try {
    await host.files.write(SWEEP_DUE, new Uint8Array(1));
    await work();
  } finally {
    await sweepPhotos(host);
  }
}

import { createDatabase } from '@/src/db/client';
import { migrate } from '@/src/db/migrate';
import type { SqlConnection } from '@/src/types/sql';
import { installExerciseCatalog } from '../../training/exercise-catalog';
import { readPragma, tidyUp, withScratch, withSmallCache, type BackupHost } from './host';
import { withPhotoSweep } from './photo-sweep';

/** The one step that changes the user's data. SQLite commits all of it or none. */
export async function overwrite(host: BackupHost, live: SqlConnection, staged: SqlConnection): Promise<void> {
  const pageSize = await readPragma(live, 'page_size');
  if (pageSize !== (await readPragma(staged, 'page_size'))) {
    // A database with a write-ahead log takes only pages of its own size.
    await staged.exec(`PRAGMA journal_mode = DELETE; PRAGMA page_size = ${Number(pageSize)}; VACUUM`);
  }
  await withSmallCache(live, () => withSmallCache(staged, () => host.copyDatabase(staged, live)));
  // The replaced pages stay readable until the log has been written back.
  await tidyUp(() => live.exec('PRAGMA wal_checkpoint(TRUNCATE)'));
}

/** Leaves what a fresh install has. */
export function deleteAllData(host: BackupHost): Promise<void> {
  return withScratch(host, async (fresh) => {
    await migrate(fresh);
    await installExerciseCatalog({ ...host, db: createDatabase(fresh) });
    await withPhotoSweep(host, () => host.db.exclusively((live) => overwrite(host, live, fresh)));
  });
}

import type { CopyDatabase, Cryptography, ScratchDatabase } from '@/src/types/backup';
import type { FileStore } from '@/src/types/files';
import type { SqlConnection } from '@/src/types/sql';
import type { Core } from '../../core';

export interface BackupHost extends Core {
  files: FileStore;
  cryptography: Cryptography;
  stageDatabase(name: string): ScratchDatabase;
  copyDatabase: CopyDatabase;
}

/** For steps after a commit, which must not make it look like a failure. */
export async function tidyUp(work: () => Promise<unknown>): Promise<void> {
  try {
    await work();
  } catch (error) {
    console.warn(error);
  }
}

/** Lends a database apart from the user's, empty unless `fill` writes a file into it. One at a time. */
export async function withScratch<T>(
  host: BackupHost,
  work: (connection: SqlConnection, scratch: ScratchDatabase) => Promise<T>,
  fill?: (scratch: ScratchDatabase) => Promise<void>,
): Promise<T> {
  const scratch = host.stageDatabase('backup');
  let connection: SqlConnection | undefined;
  try {
    await fill?.(scratch);
    return await work((connection = await scratch.open()), scratch);
  } finally {
    await tidyUp(async () => {
      await connection?.close();
      scratch.discard();
    });
  }
}

export const readPragma = async (connection: SqlConnection, pragma: string): Promise<unknown> =>
  (await connection.query(`PRAGMA ${pragma}`, []))[0]?.[0];

/** One pass over a whole database gains nothing from a cache, and would fill it with tens of megabytes. */
export async function withSmallCache<T>(connection: SqlConnection, work: () => Promise<T>): Promise<T> {
  const usual = Number(await readPragma(connection, 'cache_size'));
  await connection.exec('PRAGMA cache_size = -2000');
  try {
    return await work();
  } finally {
    await tidyUp(() => connection.exec(`PRAGMA cache_size = ${usual}`));
  }
}

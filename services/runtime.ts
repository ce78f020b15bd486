import { createDatabase } from '@/src/db/client';
import { migrate } from '@/src/db/migrate';
import type { Files } from '@/src/types/files';
import type { Images } from '@/src/types/images';
import type { Notifications } from '@/src/types/notifications';
import type { Core } from './core';
import { files } from './device/files';
import { randomId } from './device/ids';
import { images } from './device/images';
import { notifications } from './device/notifications';
import { claimDatabase } from './device/single-instance';
import { openConnection } from './device/sqlite';
import { installExerciseCatalog } from './training/exercise-catalog';

export interface Runtime extends Core {
  notifications: Notifications;
  files: Files;
  images: Images;
}

const DATABASE_NAME = 'gym-log.db';

let runtime: Runtime | null = null;

/** Opens the database and assembles the adapters. Call it again after a failure to retry. */
export async function startRuntime(): Promise<Runtime> {
  if (runtime) return runtime;
  await claimDatabase();
  const connection = await openConnection(DATABASE_NAME);
  try {
    await migrate(connection);
    const started: Runtime = {
      db: createDatabase(connection),
      clock: { now: () => Date.now() },
      newId: randomId,
      notifications,
      files,
      images,
    };
    await installExerciseCatalog(started);
    return (runtime = started);
  } catch (error) {
    await connection.close();
    throw error;
  }
}

export function getRuntime(): Runtime {
  if (!runtime) throw new Error('The runtime has not been started');
  return runtime;
}

import { createDatabase } from '@/src/db/client';
import { migrate } from '@/src/db/migrate';
import type { OutgoingFile } from '@/src/types/backup';
import type { Images } from '@/src/types/images';
import type { Notifications } from '@/src/types/notifications';
import type { ProductCatalog } from '@/src/types/products';
import type { PickedFile } from '@/src/types/streams';
import type { UsageEndpoint } from '@/src/types/usage';
import { cryptography } from './device/cryptography';
import { files } from './device/files';
import { health } from './device/health';
import { randomId } from './device/ids';
import { images } from './device/images';
import { notifications } from './device/notifications';
import { createOutgoingFile } from './device/outgoing-file';
import { pickFile } from './device/pick-file';
import { claimDatabase } from './device/single-instance';
import { copyDatabase, openConnection } from './device/sqlite';
import { stageDatabase } from './device/staged-database';
import { OPEN_FOOD_FACTS, USAGE_URL } from './remote/config';
import { createOpenFoodFacts } from './remote/open-food-facts';
import { createUsageEndpoint } from './remote/usage';
import { installExerciseCatalog } from './training/exercise-catalog';
import type { BackupHost } from './transfer/backup/host';
import { sweepPhotos } from './transfer/backup/photo-sweep';
import type { HealthHost } from './transfer/health/sync';

export interface Runtime extends BackupHost, HealthHost {
  notifications: Notifications;
  images: Images;
  /** One client serves the whole app, since it counts the requests. */
  products: ProductCatalog;
  usage: UsageEndpoint | null;
  pickFile(): Promise<PickedFile | null>;
  createOutgoingFile(name: string): Promise<OutgoingFile | null>;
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
    const clock = { now: () => Date.now() };
    const started: Runtime = {
      db: createDatabase(connection),
      clock,
      newId: randomId,
      notifications,
      files,
      images,
      health,
      products: createOpenFoodFacts({ ...OPEN_FOOD_FACTS, clock }),
      usage: createUsageEndpoint(USAGE_URL),
      cryptography,
      stageDatabase,
      copyDatabase,
      pickFile,
      createOutgoingFile,
    };
    await installExerciseCatalog(started);
    await sweepPhotos(started);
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

/** Services key their in-memory indexes by `db`, so a new object starts them afresh. */
export function forgetIndexes(): void {
  const current = getRuntime();
  runtime = { ...current, db: { ...current.db } };
}

import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { createDatabase, type Database, type Tx } from '@/src/db/client';
import { migrate, MIGRATIONS } from '@/src/db/migrate';
import { weighIns } from '@/src/db/schema/bodyweight';
import { foodEntries } from '@/src/db/schema/diary';
import { foods } from '@/src/db/schema/foods';
import { intakeEntries } from '@/src/db/schema/intake';
import { routines } from '@/src/db/schema/routines';
import { sessionPhotos, sessions } from '@/src/db/schema/workouts';
import type { BackupCounts } from '@/src/types/backup';
import type { Instant } from '@/src/types/core';
import type { SqlConnection } from '@/src/types/sql';
import { UserError } from '@/src/utils/messages';
import { writeSettings } from '../../settings/settings';
import { installExerciseCatalog } from '../../training/exercise-catalog';
import { PHOTO_FOLDER } from '../../training/photos';
import { countInstalled } from '../catalogs/install';
import { readLastBackup } from './device-settings';
import { damaged } from './header';
import { readPragma, withSmallCache, type BackupHost } from './host';
import { readPhotoPaths } from './photo-sweep';

const PHOTO_PATH = new RegExp(`^${PHOTO_FOLDER}/[\\w-]{1,100}\\.jpg$`);

const SHAPE = `
  select item.type, item.name, field.name from sqlite_master as item
  left join pragma_table_info(item.name) as field on item.type = 'table'
  where item.name not glob 'sqlite_*' order by 1, 2, 3`;

const shapeOf = async (connection: SqlConnection): Promise<string> =>
  JSON.stringify(await connection.query(SHAPE, []));

export async function countContents(tx: Tx): Promise<BackupCounts> {
  const rowsOf = (table: SQLiteTable, where: SQL = sql`1`): Promise<number> => tx.$count(table, where);
  return {
    workouts: await rowsOf(sessions),
    photos: await rowsOf(sessionPhotos),
    routines: await rowsOf(routines),
    foodEntries: await rowsOf(foodEntries),
    foods: await rowsOf(foods, and(inArray(foods.source, ['custom', 'off']), eq(foods.archived, false))),
    intakes: await rowsOf(intakeEntries),
    weighIns: await rowsOf(weighIns),
  };
}

export interface Prepared {
  db: Database;
  createdAt: Instant;
  photoPaths: string[];
}

async function checkAndUpdate(host: BackupHost, staged: SqlConnection): Promise<Prepared> {
  if (Number(await readPragma(staged, 'user_version')) > MIGRATIONS.length)
    throw new UserError('backup.errors.newer');
  if ((await readPragma(staged, 'integrity_check(1)')) !== 'ok') throw damaged();
  await migrate(staged);
  if ((await shapeOf(staged)) !== (await host.db.exclusively(shapeOf))) throw damaged();
  if (await readPragma(staged, 'foreign_key_check')) throw damaged();
  const db = createDatabase(staged);
  const createdAt = await db.read(readLastBackup);
  if (createdAt === null || Number.isNaN(new Date(createdAt).getTime())) throw damaged();
  const photoPaths = await db.read(readPhotoPaths);
  if (!photoPaths.every((path) => PHOTO_PATH.test(path))) throw new UserError('backup.errors.photoPath');
  await installExerciseCatalog({ ...host, db });
  await db.write(async (tx) => writeSettings(tx, { blsDownloaded: (await countInstalled(tx)).bls > 0 }));
  return { db, createdAt, photoPaths };
}

/** Refuses a database that this version could not run on, and brings any other up to date. */
export const prepareStaged = (host: BackupHost, staged: SqlConnection): Promise<Prepared> =>
  withSmallCache(staged, () => checkAndUpdate(host, staged)).catch((cause: unknown) => {
    const explained = cause instanceof UserError && cause.detail.key.startsWith('backup.');
    throw explained ? cause : new UserError('backup.errors.unusable', undefined, { cause });
  });

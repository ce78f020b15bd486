import { cpSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { DATABASE_FILE, type NodeDevice } from '@/scripts/support/node-device';
import { readEntries } from '@/services/nutrition/diary-day';
import { listOwnFoods } from '@/services/nutrition/own-foods';
import { readSettings } from '@/services/settings/settings';
import { readWorkouts } from '@/services/training/read-workouts';
import { readPhotoPaths } from '@/services/transfer/backup/photo-sweep';
import { aDevice, aFolder, restore, tablesOf } from '../../support/backup';

const FOLDER = join(__dirname, '../../fixtures/release-1');
const fixture = (name: string) => readFileSync(join(FOLDER, name));
const written = new Sqlite(fixture(DATABASE_FILE));

/** A restore renames photos, and a newer catalog may reword its exercises. These are compared by key. */
const KEYS_ONLY = { session_photos: 'id', exercises: 'id', settings: 'key' };

async function expectWhole({ db, sqlite, files }: NodeDevice) {
  for (const table of tablesOf(written)) {
    const all = written
      .prepare(`select * from ${table}`)
      .columns()
      .map(({ name }) => `"${name}"`);
    const rowsIn = (database: Sqlite.Database) =>
      database
        .prepare(`select json_array(${KEYS_ONLY[table] ?? all}) from ${table}`)
        .pluck()
        .all();
    const present = new Set(rowsIn(sqlite));
    expect([table, rowsIn(written).filter((row) => !present.has(row))]).toEqual([table, []]);
  }
  const ids = written.prepare('select id from sessions').pluck().all() as string[];
  const sets = (await db.read((tx) => readWorkouts(tx, ids)))
    .flatMap(({ lifts }) => lifts)
    .flatMap(({ sets }) => sets);
  expect(ids).toHaveLength(16);
  expect(sets).toHaveLength(written.prepare('select count(*) from sets').pluck().get() as number);
  expect(await db.read((tx) => readEntries(tx, '2026-01-04'))).toHaveLength(10);
  expect(await db.read(listOwnFoods)).toMatchObject([{ name: 'Müsli', kcal100: 400, fat100: null }]);
  expect(await db.read(readSettings)).toMatchObject({ disclaimerAccepted: true, heightCm: 175 });
  const photos = await Promise.all((await db.read(readPhotoPaths)).map(files.read));
  expect(photos).toEqual([fixture('photos/first.jpg')]);
}

test("the first release's database opens whole", async () => {
  const folder = aFolder();
  cpSync(FOLDER, folder, { recursive: true });
  await expectWhole(await aDevice(folder));
});

test.each([
  ['plain', null],
  ['encrypted', 'release one'],
])("the first release's %s backup restores whole", async (name, passphrase) => {
  const device = await aDevice();
  await restore(device, fixture(`${name}.gymbackup`), { passphrase });
  await expectWhole(device);
});

import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import fc from 'fast-check';
import { DATABASE_FILE, fileToWrite } from '@/scripts/support/node-device';
import { readSettings, writeSettings } from '@/services/settings/settings';
import { createBackup } from '@/services/transfer/backup/create';
import { readLastBackup } from '@/services/transfer/backup/device-settings';
import { deleteAllData } from '@/services/transfer/backup/replace';
import { CATALOG_VERSION } from '@/src/utils/training/exercise-catalog';
import type { Settings } from '@/src/validators/settings';
import {
  addWorkout,
  aDevice,
  aFolder,
  aUsedDevice,
  backUp,
  contentsOf,
  report,
  restore,
} from '../../support/backup';
import { eat } from '../../support/body';
import { TEST_NOW } from '../../support/core';
import { aLift, aSet, aWorkout, BENCH } from '../../support/training';

const CONSENT = {
  installId: 'id-of-this-install',
  installIdsToErase: ['id-to-erase'],
  statsOptIn: true,
  aiEnabled: true,
  aiProvider: 'keyed',
  healthRead: true,
  healthWrite: true,
  supplementReminders: true,
} satisfies Partial<Settings>;

test('backup then restore returns every row and every photo byte', async () => {
  const target = await aUsedDevice(2);
  // Sizes around a chunk's, and an empty file.
  const photo = fc
    .tuple(fc.constantFrom(0, 1, 5000, 262_143, 262_144, 262_145, 600_000), fc.uint8Array({ minLength: 1 }))
    .map(([size, pattern]) => Buffer.alloc(size, pattern));
  const workout = fc.record({
    note: fc.string({ unit: 'grapheme' }),
    sets: fc.array(fc.tuple(fc.double({ min: 0, max: 1000, noNaN: true }), fc.nat(999)), { maxLength: 5 }),
    photos: fc.array(photo, { maxLength: 2 }),
  });
  const passphrase = fc.option(fc.string({ unit: 'grapheme', minLength: 1 }), { freq: 2 });
  await fc.assert(
    fc.asyncProperty(fc.array(workout, { maxLength: 3 }), passphrase, async (workouts, passphrase) => {
      const source = await aDevice();
      for (const { note, sets, photos } of workouts) {
        await addWorkout(
          source,
          photos,
          aWorkout(
            [
              aLift(
                BENCH,
                sets.map(([kg, reps]) => aSet(kg, reps)),
              ),
            ],
            { note },
          ),
        );
      }
      expect(await restore(target, await backUp(source, passphrase), { passphrase })).toBe(true);
      expect(await contentsOf(target)).toBe(await contentsOf(source));
    }),
    { seed: 11, numRuns: 12 },
  );
});

test('a backup holds no install id or consent, not even an id that was replaced', async () => {
  const device = await aUsedDevice(1);
  await device.db.write((tx) => writeSettings(tx, { installId: 'an-earlier-id '.repeat(2000) }));
  await device.db.write((tx) => writeSettings(tx, CONSENT));
  const backup = await backUp(device);
  expect(backup.includes('defaultRestSec')).toBe(true);
  for (const secret of ['an-earlier-id', CONSENT.installId, ...Object.keys(CONSENT)]) {
    expect([secret, backup.includes(secret)]).toEqual([secret, false]);
  }
  expect(await device.db.read(readSettings)).toMatchObject(CONSENT);
});

test('a passphrase hides the contents, however its letters are composed', async () => {
  const backup = await backUp(await aUsedDevice(1), 'gr\u00fcner Apfel');
  expect(backup.includes('SQLite') || backup.includes('photos/')).toBe(false);
  expect(await restore(await aDevice(), backup, { passphrase: 'gru\u0308ner Apfel' })).toBe(true);
});

test("restore keeps this device's consent, rechecks BLS and updates the exercise catalog", async () => {
  const [source, target] = [await aUsedDevice(1), await aUsedDevice(2)];
  await source.db.write((tx) => writeSettings(tx, { blsDownloaded: true, exerciseCatalogVersion: 'old' }));
  source.sqlite.exec("delete from exercises where id like 'squat%'");
  await target.db.write((tx) => writeSettings(tx, CONSENT));
  const exercises = target.sqlite.prepare('select count(*) from exercises').pluck();
  const bundled = exercises.get();
  await restore(target, await backUp(source));
  expect(await target.db.read(readSettings)).toMatchObject({
    ...CONSENT,
    defaultRestSec: 1,
    blsDownloaded: false,
    exerciseCatalogVersion: CATALOG_VERSION,
  });
  expect(exercises.get()).toBe(bundled);
});

test('the preview counts both sides, and declining changes nothing', async () => {
  const [source, target] = [await aUsedDevice(1), await aDevice()];
  const before = await contentsOf(target);
  const confirm = jest.fn(async () => false);
  expect(await restore(target, await backUp(source), { confirm })).toBe(false);
  expect(confirm).toHaveBeenCalledWith({
    createdAt: TEST_NOW,
    inFile: expect.objectContaining({ workouts: 1, photos: 2, foodEntries: 1, weighIns: 0 }),
    onDevice: expect.objectContaining({ workouts: 0, photos: 0, foodEntries: 0 }),
  });
  expect(await contentsOf(target)).toBe(before);
  expect(readdirSync(join(target.folder, 'cache'))).toEqual([]);
});

test('a backup is a snapshot: what is logged while it is written stays out', async () => {
  const [source, target, path] = [await aUsedDevice(1), await aDevice(), join(aFolder(), 'backup')];
  const before = await contentsOf(source);
  const meals: Promise<unknown>[] = [];
  await createBackup(source, fileToWrite(path), {
    passphrase: null,
    report: () => void meals.push(eat(source, '2024-01-10', 5)),
  });
  expect((await Promise.all(meals)).length).toBeGreaterThan(1);
  await restore(target, readFileSync(path));
  expect(await contentsOf(target)).toBe(before);
});

test('a database with another page size is restored', async () => {
  const folder = aFolder();
  new Sqlite(join(folder, DATABASE_FILE)).exec('pragma page_size = 8192; vacuum').close();
  const [source, target] = [await aDevice(folder), await aUsedDevice(2)];
  expect(source.sqlite.pragma('page_size')).not.toEqual(target.sqlite.pragma('page_size'));
  await restore(target, await backUp(source));
  expect(await contentsOf(target)).toBe(await contentsOf(source));
});

test('a photo whose file is gone is reported, and the rest is backed up', async () => {
  const [source, target, path] = [await aUsedDevice(1), await aDevice(), join(aFolder(), 'backup')];
  await source.files.remove((await source.files.list('photos'))[0]!);
  expect(await createBackup(source, fileToWrite(path), { passphrase: null, report })).toEqual({
    missingPhotos: 1,
  });
  await restore(target, readFileSync(path));
  expect(await contentsOf(target)).toBe(await contentsOf(source));
});

test('only a finished backup counts as the last one, and a failed one leaves no file', async () => {
  const [device, path] = [await aUsedDevice(1), join(aFolder(), 'backup')];
  const failing = {
    ...device,
    files: { ...device.files, read: () => Promise.reject(new Error('unreadable')) },
  };
  await expect(createBackup(failing, fileToWrite(path), { passphrase: null, report })).rejects.toThrow(
    'unreadable',
  );
  expect(existsSync(path)).toBe(false);
  expect(await device.db.read(readLastBackup)).toBeNull();
  await backUp(device);
  expect(await device.db.read(readLastBackup)).toBe(TEST_NOW);
});

test('deleting all data leaves a fresh install, and nothing readable in its files', async () => {
  const device = await aUsedDevice(1);
  await device.db.write((tx) => writeSettings(tx, CONSENT));
  await deleteAllData(device);
  expect(await contentsOf(device)).toBe(await contentsOf(await aDevice()));
  for (const name of [DATABASE_FILE, `${DATABASE_FILE}-wal`]) {
    expect(readFileSync(join(device.folder, name)).includes(CONSENT.installId)).toBe(false);
  }
});

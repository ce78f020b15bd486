import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileToRead, fileToWrite, openNodeDevice, type NodeDevice } from '@/scripts/support/node-device';
import { writeSettings } from '@/services/settings/settings';
import { insertWorkouts } from '@/services/training/write-workouts';
import { createBackup } from '@/services/transfer/backup/create';
import { restoreBackup, type RestoreOptions } from '@/services/transfer/backup/restore';
import { sessionPhotos } from '@/src/db/schema/workouts';
import { eat } from './body';
import { TEST_NOW } from './core';
import { aLift, aSet, aWorkout, BENCH } from './training';

const root = mkdtempSync(join(tmpdir(), 'backup-'));
afterAll(() => rmSync(root, { recursive: true }));

export const CHEAP_KEY = { memoryKiB: 8, passes: 1 };
export const report = () => undefined;

export const aFolder = () => mkdtempSync(join(root, 'device-'));

export async function aDevice(folder = aFolder()) {
  return { ...(await openNodeDevice(folder, { now: () => TEST_NOW })), folder };
}

export async function addWorkout(
  device: NodeDevice,
  photos: Uint8Array[],
  workout = aWorkout([aLift(BENCH, [aSet(100, 5)])]),
) {
  await device.db.write((tx) => insertWorkouts(tx, [workout]));
  for (const photo of photos) {
    const id = device.newId();
    const row = { id, sessionId: workout.id, filePath: `photos/${id}.jpg`, createdAt: 0 };
    await device.files.write(row.filePath, photo);
    await device.db.write((tx) => tx.insert(sessionPhotos).values(row));
  }
}

/** A workout with two photos, a meal and a setting, all marked with `mark`. */
export async function aUsedDevice(mark: number) {
  const device = await aDevice();
  await addWorkout(device, [Buffer.alloc(300, mark), Buffer.alloc(500, mark)]);
  await eat(device, '2024-01-09', mark);
  await device.db.write((tx) => writeSettings(tx, { disclaimerAccepted: true, defaultRestSec: mark }));
  return device;
}

export async function backUp(device: NodeDevice, passphrase: string | null = null) {
  const path = join(aFolder(), 'backup');
  await createBackup(device, fileToWrite(path), { passphrase, report, keyCost: CHEAP_KEY });
  return readFileSync(path);
}

export function restore(device: NodeDevice, bytes: Uint8Array, options: Partial<RestoreOptions> = {}) {
  const path = join(root, 'picked');
  writeFileSync(path, bytes);
  return restoreBackup(device, fileToRead(path), {
    passphrase: null,
    report,
    confirm: async () => true,
    ...options,
  });
}

export const tablesOf = (sqlite: NodeDevice['sqlite']) =>
  sqlite.prepare("select name from sqlite_master where type = 'table'").pluck().all() as string[];

/** Every row of every table, with a photo's bytes in place of its name, and how many photo files exist. */
export async function contentsOf({ sqlite, files }: NodeDevice) {
  const rowsOf = (table: string) =>
    sqlite.prepare(`select * from ${table}`).all() as Record<string, string>[];
  const tables = Object.fromEntries(tablesOf(sqlite).map((table) => [table, rowsOf(table)]));
  for (const row of tables.session_photos!) {
    row.file_path = Buffer.from((await files.read(row.file_path!)) ?? 'missing').toString('base64');
  }
  // A restore writes these two itself.
  const settings = tables.settings!.filter(({ key }) => key !== 'lastBackupAt' && key !== 'blsDownloaded');
  return JSON.stringify({ ...tables, settings, photoFiles: (await files.list('photos')).length });
}

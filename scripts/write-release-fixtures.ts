// Writes the database and the backups that every later release must still open:
//   npx tsx --require ./scripts/support/sql-imports.cjs scripts/write-release-fixtures.ts
// Once a release is out, its files never change.
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { saveOwnFood } from '@/services/nutrition/own-foods';
import { writeSettings } from '@/services/settings/settings';
import { photoPathOf } from '@/services/training/photos';
import { createBackup } from '@/services/transfer/backup/create';
import { sessionPhotos, sessions } from '@/src/db/schema/workouts';
import { addDays, instantOf } from '@/src/utils/local-day';
import type { Seed, Years } from './bench/histories';
import { modulesIn } from './support/modules-in';
import { DATABASE_FILE, fileToWrite, openNodeDevice, type NodeDevice } from './support/node-device';
import { seededRandom } from './support/random';

const FOLDER = join(__dirname, '../__tests__/fixtures/release-1');
const PASSPHRASE = 'release one';
const TODAY = '2026-01-05';
const WEEKS = 4;
const PHOTO = readFileSync(join(__dirname, '../assets/images/favicon.png'));

async function fill(device: NodeDevice): Promise<void> {
  const { db, files, clock } = device;
  await db.write((tx) =>
    writeSettings(tx, {
      disclaimerAccepted: true,
      sex: 'female',
      birthYear: 1994,
      heightCm: 175,
      startWeightKg: 82,
    }),
  );
  const days = Array.from({ length: WEEKS * 7 }, (_, index) => addDays(TODAY, index - WEEKS * 7));
  // The benchmark's histories scale to a part of a year.
  const span = { years: (WEEKS / 52) as Years, days, random: seededRandom(1) };
  for (const load of modulesIn<{ seed: Seed }>(join(__dirname, 'bench/history')).values()) {
    await load().seed(device, span);
  }
  const nutrients = { kcal: 400, protein: 12, carbs: 60, fat: null, micros: { fibreG: 10 } };
  await saveOwnFood(
    device,
    { name: 'Müsli', brand: null, barcode: null, basis: 'per100', servingG: 60, nutrients },
    null,
  );
  const filePath = photoPathOf('first');
  await files.write(filePath, PHOTO);
  await db.write(async (tx) => {
    const [workout] = await tx.select().from(sessions).limit(1);
    await tx
      .insert(sessionPhotos)
      .values({ id: 'first', sessionId: workout!.id, filePath, createdAt: clock.now() });
  });
}

async function main(): Promise<void> {
  const home = mkdtempSync(join(tmpdir(), 'release-'));
  const device = await openNodeDevice(home, { now: () => instantOf(TODAY, 12 * 60) });
  await fill(device);
  rmSync(FOLDER, { recursive: true, force: true });
  for (const [name, passphrase] of Object.entries({ plain: null, encrypted: PASSPHRASE })) {
    await createBackup(device, fileToWrite(join(FOLDER, `${name}.gymbackup`)), {
      passphrase,
      report: () => undefined,
    });
  }
  device.sqlite.prepare('vacuum into ?').run(join(FOLDER, DATABASE_FILE));
  fileToWrite(join(FOLDER, photoPathOf('first'))).append(PHOTO);
  device.sqlite.close();
  rmSync(home, { recursive: true });
}

void main();

import { utf8ToBytes } from '@noble/hashes/utils.js';
import { createDatabase } from '@/src/db/client';
import type { OutgoingFile, ReportProgress } from '@/src/types/backup';
import type { Instant } from '@/src/types/core';
import { byteReader } from '@/src/utils/byte-reader';
import { localDateOf } from '@/src/utils/local-day';
import { CHUNK_BYTES, startArchive, type ArchiveWriter } from './archive';
import { replaceDeviceSettings, writeLastBackup } from './device-settings';
import { KEY_COST, type KeyCost } from './header';
import { readPragma, tidyUp, withScratch, withSmallCache, type BackupHost } from './host';
import { readPhotoPaths } from './photo-sweep';

export interface BackupOptions {
  passphrase: string | null;
  report: ReportProgress;
  keyCost?: KeyCost;
}

/** With the local time to the second, so that a second backup never meets the name of the first. */
export const backupFileName = (at: Instant): string =>
  `gym-log-${localDateOf(at)}-${new Date(at).toTimeString().slice(0, 8).replaceAll(':', '')}.gymbackup`;

/** Resolves to the photos that the snapshot refers to. */
function writeDatabase(
  host: BackupHost,
  archive: ArchiveWriter,
  at: Instant,
  report: ReportProgress,
): Promise<string[]> {
  return withScratch(host, async (snapshot, scratch) => {
    await host.db.exclusively((live) => withSmallCache(live, () => host.copyDatabase(live, snapshot)));
    await snapshot.exec('PRAGMA journal_mode = DELETE');
    const photos = await createDatabase(snapshot).write(async (tx) => {
      await replaceDeviceSettings(tx, []);
      await writeLastBackup(tx, at);
      return readPhotoPaths(tx);
    });
    // Deleted rows stay readable in the file until it is rebuilt.
    await withSmallCache(snapshot, () => snapshot.exec('VACUUM'));
    const size =
      Number(await readPragma(snapshot, 'page_count')) * Number(await readPragma(snapshot, 'page_size'));
    const reader = byteReader(await scratch.stream());
    try {
      for (let done = 0; done < size; done += CHUNK_BYTES) {
        report({ step: 'database', share: done / size });
        await archive.write(await reader.take(CHUNK_BYTES));
      }
    } finally {
      await reader.close();
    }
    await archive.endPart();
    return photos;
  });
}

/** Resolves to how many photos had no file. A backup that fails leaves no file behind. */
export async function createBackup(
  host: BackupHost,
  file: OutgoingFile,
  { passphrase, report, keyCost = KEY_COST }: BackupOptions,
): Promise<{ missingPhotos: number }> {
  const at = host.clock.now();
  let missingPhotos = 0;
  try {
    const archive = await startArchive(
      file.append,
      { cryptography: host.cryptography, passphrase, report },
      keyCost,
    );
    const paths = await writeDatabase(host, archive, at, report);
    for (const [index, path] of paths.entries()) {
      report({ step: 'photos', share: index / paths.length });
      const photo = await host.files.read(path);
      if (!photo) missingPhotos++;
      for (const part of photo ? [utf8ToBytes(path), photo] : []) {
        await archive.write(part);
        await archive.endPart();
      }
    }
    // An empty path ends the file.
    await archive.endPart();
    file.finish();
  } catch (error) {
    file.abandon();
    throw error;
  }
  // The backup is safe even where a full disk keeps its date from being stored.
  await tidyUp(() => host.db.write((tx) => writeLastBackup(tx, at)));
  return { missingPhotos };
}

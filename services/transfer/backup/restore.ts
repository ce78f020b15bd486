import { concatBytes } from '@noble/hashes/utils.js';
import { eq } from 'drizzle-orm';
import { strFromU8 } from 'fflate';
import { createDatabase } from '@/src/db/client';
import { sessionPhotos } from '@/src/db/schema/workouts';
import type { BackupPreview, ReportProgress } from '@/src/types/backup';
import type { SqlConnection } from '@/src/types/sql';
import type { PickedFile } from '@/src/types/streams';
import { byteReader, type ByteReader } from '@/src/utils/byte-reader';
import { UserError } from '@/src/utils/messages';
import { photoPathOf } from '../../training/photos';
import { openArchive, refuseAboveLimit, type ArchiveReader } from './archive';
import { readDeviceSettings, replaceDeviceSettings } from './device-settings';
import { damaged, readHeader } from './header';
import { withScratch, type BackupHost } from './host';
import { countContents, prepareStaged, type Prepared } from './inspect';
import { withPhotoSweep } from './photo-sweep';
import { overwrite } from './replace';

/** Many times what a stored photo of 1,600 pixels takes. */
const PHOTO_LIMIT_BYTES = 20e6;

type BackupFile = Pick<PickedFile, 'size' | 'stream'>;

export interface RestoreOptions {
  passphrase: string | null;
  report: ReportProgress;
  confirm(preview: BackupPreview): Promise<boolean>;
}

async function reading<T>(file: BackupFile, work: (reader: ByteReader) => Promise<T>): Promise<T> {
  refuseAboveLimit(file.size);
  const reader = byteReader(file.stream());
  try {
    return await work(reader);
  } finally {
    await reader.close();
  }
}

export const needsPassphrase = (file: BackupFile): Promise<boolean> =>
  reading(file, async (reader) => (await readHeader(reader)).cost !== null);

async function readWholePart(archive: ArchiveReader): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  await archive.readPart((bytes) => {
    if ((size += bytes.length) > PHOTO_LIMIT_BYTES) throw damaged();
    chunks.push(bytes);
  });
  return chunks.length === 1 ? chunks[0]! : concatBytes(...chunks);
}

/** Each photo gets a new name, known only to the staged database, so no present photo is touched. */
async function stagePhotos(
  host: BackupHost,
  archive: ArchiveReader,
  { db, photoPaths }: Prepared,
  report: ReportProgress,
): Promise<void> {
  const expected = new Set(photoPaths);
  const renamed = new Map<string, string>();
  for (let name = await readWholePart(archive); name.length > 0; name = await readWholePart(archive)) {
    report({ step: 'photos', share: renamed.size / photoPaths.length });
    const path = strFromU8(name);
    if (!expected.delete(path)) throw new UserError('backup.errors.photoPath');
    renamed.set(path, photoPathOf(host.newId()));
    await host.files.write(renamed.get(path)!, await readWholePart(archive));
  }
  await archive.expectEnd();
  await db.write(async (tx) => {
    for (const { id, filePath } of await tx.select().from(sessionPhotos)) {
      await tx
        .update(sessionPhotos)
        .set({ filePath: renamed.get(filePath) ?? filePath })
        .where(eq(sessionPhotos.id, id));
    }
  });
}

/** Replaces all data once `confirm` agrees, and resolves to whether it did. Any failure changes nothing. */
export function restoreBackup(
  host: BackupHost,
  file: BackupFile,
  { passphrase, report, confirm }: RestoreOptions,
): Promise<boolean> {
  return reading(file, async (reader) => {
    const archive = await openArchive(reader, { cryptography: host.cryptography, passphrase, report });

    const restoreFrom = async (staged: SqlConnection): Promise<boolean> => {
      const prepared = await prepareStaged(host, staged);
      const inFile = await prepared.db.read(countContents);
      const onDevice = await host.db.read(countContents);
      if (!(await confirm({ createdAt: prepared.createdAt, inFile, onDevice }))) return false;
      await withPhotoSweep(host, async () => {
        await stagePhotos(host, archive, prepared, report);
        report({ step: 'switching', share: 1 });
        await host.db.exclusively(async (live) => {
          const own = await createDatabase(live).read(readDeviceSettings);
          await prepared.db.write((tx) => replaceDeviceSettings(tx, own));
          await overwrite(host, live, staged);
        });
      });
      return true;
    };

    let received = 0;
    return withScratch(host, restoreFrom, (scratch) =>
      archive.readPart((bytes) => {
        report({ step: 'database', share: (received += bytes.length) / file.size });
        scratch.append(bytes);
      }),
    );
  });
}

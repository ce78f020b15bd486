import { eq, inArray } from 'drizzle-orm';
import { insertAll } from '@/src/db/bulk';
import type { Tx } from '@/src/db/client';
import { settings } from '@/src/db/schema/settings';
import type { Instant } from '@/src/types/core';

type Row = typeof settings.$inferSelect;

/** Consent is given on one device, and an id names one install. Neither travels. */
const DEVICE_KEYS = /^(statsOptIn|supplementReminders)$|^(ai|health)[A-Z]|[iI]nstallId/;

const LAST_BACKUP = 'lastBackupAt';

export const readDeviceSettings = async (tx: Tx): Promise<Row[]> =>
  (await tx.select().from(settings)).filter(({ key }) => DEVICE_KEYS.test(key));

export async function replaceDeviceSettings(tx: Tx, rows: Row[]): Promise<void> {
  const keys = (await readDeviceSettings(tx)).map(({ key }) => key);
  await tx.delete(settings).where(inArray(settings.key, keys));
  await insertAll(tx, settings, rows);
}

/** In a backup's own database, this is when that backup was made. */
export async function readLastBackup(tx: Tx): Promise<Instant | null> {
  const [row] = await tx.select().from(settings).where(eq(settings.key, LAST_BACKUP));
  return row ? Number(row.value) : null;
}

export async function writeLastBackup(tx: Tx, at: Instant): Promise<void> {
  const value = JSON.stringify(at);
  await tx
    .insert(settings)
    .values({ key: LAST_BACKUP, value })
    .onConflictDoUpdate({ target: settings.key, set: { value } });
}

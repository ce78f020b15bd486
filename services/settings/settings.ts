import { sql } from 'drizzle-orm';
import type { Tx } from '@/src/db/client';
import { settings } from '@/src/db/schema/settings';
import { settingsSchema, type Settings } from '@/src/validators/settings';

export async function readSettings(tx: Tx): Promise<Settings> {
  const rows = await tx.select().from(settings);
  return settingsSchema.parse(Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)])));
}

export async function writeSettings(tx: Tx, changes: Partial<Settings>): Promise<void> {
  const rows = Object.entries(changes).map(([key, value]) => ({ key, value: JSON.stringify(value) }));
  if (rows.length === 0) return;
  await tx
    .insert(settings)
    .values(rows)
    .onConflictDoUpdate({ target: settings.key, set: { value: sql`excluded.value` } });
}

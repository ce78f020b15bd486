import type { UsageCounts, UsageEndpoint } from '@/src/types/usage';
import type { Core } from '../core';
import { readSettings, writeSettings } from './settings';

export type UsageCore = Core & { usage: UsageEndpoint | null };

/** The id is made only once someone opts in. */
export function setUsageConsent({ db, newId }: Core, statsOptIn: boolean): Promise<void> {
  return db.write(async (tx) => {
    const { installId } = await readSettings(tx);
    await writeSettings(tx, { statsOptIn, installId: installId ?? (statsOptIn ? newId() : null) });
  });
}

/** Counts that cannot be delivered are dropped. */
export async function reportUsage({ db, usage }: UsageCore, counts: UsageCounts): Promise<void> {
  if (!usage || Object.keys(counts).length === 0) return;
  const { statsOptIn, installId } = await db.read(readSettings);
  if (statsOptIn && installId) await usage.report(installId, counts);
}

/** Sends each id that still awaits erasure, once. Resolves to whether all are confirmed now. */
export async function retryErasure({ db, usage }: UsageCore): Promise<boolean> {
  const erased: string[] = [];
  for (const id of (await db.read(readSettings)).installIdsToErase) {
    // With no endpoint, nothing was ever sent under the id.
    if (!usage || (await usage.erase(id))) erased.push(id);
  }
  return db.write(async (tx) => {
    const left = (await readSettings(tx)).installIdsToErase.filter((id) => !erased.includes(id));
    await writeSettings(tx, { installIdsToErase: left });
    return left.length === 0;
  });
}

/** The old id is stored as unconfirmed before it is sent, since nothing else could ever erase its data. */
export async function requestErasure(core: UsageCore): Promise<boolean> {
  await core.db.write(async (tx) => {
    const { installId, installIdsToErase } = await readSettings(tx);
    if (installId)
      await writeSettings(tx, {
        installId: core.newId(),
        installIdsToErase: [...installIdsToErase, installId],
      });
  });
  return retryErasure(core);
}

import type { Profile } from '@/src/types/core';
import type { Settings } from '@/src/validators/settings';
import type { Core } from '../core';
import { writeSettings } from '../settings/settings';
import { refreshBodyweightLifts } from '../training/lift-results';
import { markMaintenanceStale } from './maintenance-cache';

/** Stores the profile, with any settings chosen beside it, and corrects what is derived from it. */
export function saveProfile({ db }: Core, profile: Profile & Partial<Settings>): Promise<void> {
  return db.write(async (tx) => {
    await writeSettings(tx, profile);
    await refreshBodyweightLifts(tx);
    await markMaintenanceStale(tx);
  });
}

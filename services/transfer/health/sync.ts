import type { Core } from '@/services/core';
import { readSettings, writeSettings } from '@/services/settings/settings';
import {
  HEALTH_RECORD_KINDS,
  type HealthDirection,
  type HealthReport,
  type HealthStore,
} from '@/src/types/health';
import { addDays, localDateOf } from '@/src/utils/local-day';
import { readVitalsFrom } from './read-vitals';
import { writeRecordsTo } from './write-records';

export interface HealthHost extends Core {
  health: HealthStore | null;
}

/** Health Connect shows no more than this without a further permission. */
const SYNC_DAYS = 30;

export const HEALTH_SWITCHES = { read: 'healthRead', write: 'healthWrite' } as const;

/** Runs the directions that are on. `turningOn` runs only that one, and switches it on once access is given. */
export async function syncHealth(host: HealthHost, turningOn?: HealthDirection): Promise<HealthReport> {
  const { db, clock, health } = host;
  const report: HealthReport = { read: null, written: null, problems: [] };
  const settings = await db.read(readSettings);
  const directions = turningOn
    ? [turningOn]
    : (['read', 'write'] as const).filter((direction) => settings[HEALTH_SWITCHES[direction]]);
  if (directions.length === 0) return report;
  if (!health || !(await health.isAvailable())) return { ...report, problems: ['unavailable'] };

  const from = addDays(localDateOf(clock.now()), 1 - SYNC_DAYS);
  for (const direction of directions) {
    if (!(await health.requestAccess(direction))) {
      report.problems.push(`${direction}Refused`);
      continue;
    }
    if (turningOn) await db.write((tx) => writeSettings(tx, { [HEALTH_SWITCHES[direction]]: true }));
    if (direction === 'read') {
      report.read = await readVitalsFrom(host, health, from);
      if (report.read === 0) report.problems.push('noData');
    } else {
      const kinds = await health.writableKinds();
      report.written = await writeRecordsTo(host, health, kinds, from);
      if (kinds.length < HEALTH_RECORD_KINDS.length) report.problems.push('partlyWritten');
    }
  }
  return report;
}

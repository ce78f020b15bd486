import { gt } from 'drizzle-orm';
import type { Tx } from '@/src/db/client';
import { checkIns } from '@/src/db/schema/bodyweight';
import type { LocalDate } from '@/src/types/core';
import type { Targets } from '@/src/types/diary';
import { CHECK_IN_EVERY_DAYS, proposeTargets, type Proposal } from '@/src/utils/body/check-in';
import { DAYS_TO_ESTIMATE } from '@/src/utils/body/maintenance-filter';
import { restingKcal } from '@/src/utils/body/resting-energy';
import { hasLapsed } from '@/src/utils/body/trend';
import { addDays } from '@/src/utils/local-day';
import type { Core } from '../core';
import { readTargets, writeTargets } from '../nutrition/targets';
import { readSettings } from '../settings/settings';
import { readGoal } from './goals';
import { readPairedDates, updateMaintenance } from './maintenance';
import { readTrend } from './weight-trend';

export type CheckIn =
  | { status: 'estimating'; days: number }
  | { status: 'needsWeighIn' }
  | { status: 'ready'; proposal: Proposal; current: Targets | null };

async function readLiveTrendKg(tx: Tx, today: LocalDate): Promise<number | null> {
  const [point] = await readTrend(tx, today, today);
  return point && !hasLapsed(point, today) ? point.trendKg : null;
}

export async function isCheckInDue(tx: Tx, today: LocalDate): Promise<boolean> {
  const recent = await tx
    .select()
    .from(checkIns)
    .where(gt(checkIns.date, addDays(today, -CHECK_IN_EVERY_DAYS)));
  return (
    recent.length === 0 &&
    (await readPairedDates(tx, today)).length === DAYS_TO_ESTIMATE &&
    (await readLiveTrendKg(tx, today)) !== null
  );
}

/** Works out a proposal. Targets change only through `answerCheckIn`. */
export function loadCheckIn({ db }: Core, today: LocalDate): Promise<CheckIn> {
  return db.write(async (tx) => {
    const maintenance = await updateMaintenance(tx, 'month', today);
    if (maintenance.status === 'estimating') return maintenance;
    const trendKg = await readLiveTrendKg(tx, today);
    if (trendKg === null) return { status: 'needsWeighIn' };
    const proposal = proposeTargets({
      estimateKcal: maintenance.current.estimateKcal,
      restingKcal: restingKcal(await readSettings(tx), today, trendKg),
      trendKg,
      goal: await readGoal(tx, today),
    });
    return { status: 'ready', proposal, current: await readTargets(tx, today) };
  });
}

/** Null keeps the targets as they are. Either way the next check-in is a week off. */
export function answerCheckIn({ db }: Core, today: LocalDate, accepted: Targets | null): Promise<void> {
  return db.write(async (tx) => {
    if (accepted) await writeTargets(tx, today, accepted);
    await tx.insert(checkIns).values({ date: today }).onConflictDoNothing();
  });
}

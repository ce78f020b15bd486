import { and, eq, gte } from 'drizzle-orm';
import type { Core } from '@/services/core';
import type { Tx } from '@/src/db/client';
import { intakeEntries, supplementPlans } from '@/src/db/schema/intake';
import type { SupplementDetails, SupplementPlan } from '@/src/types/intake';
import { addDays, localDateOf } from '@/src/utils/local-day';
import { UserError } from '@/src/utils/messages';
import { byTimeOfDay, timelinesOf } from '@/src/utils/nutrition/supplement-schedule';

/** Each supplement's latest plan, archived ones included. */
export async function readSupplements(tx: Tx): Promise<SupplementPlan[]> {
  const timelines = timelinesOf(await tx.select().from(supplementPlans));
  return timelines.map((timeline) => timeline.at(-1)!).sort(byTimeOfDay);
}

/** It replaces later plans too: after travelling west, an earlier change can be dated tomorrow. */
async function startPlan(tx: Tx, plan: SupplementPlan): Promise<void> {
  await tx
    .delete(supplementPlans)
    .where(
      and(eq(supplementPlans.supplementId, plan.supplementId), gte(supplementPlans.fromDate, plan.fromDate)),
    );
  await tx.insert(supplementPlans).values(plan);
}

/** Applies from today. Without an id it adds a supplement. */
export function saveSupplement(
  { db, clock, newId }: Core,
  details: SupplementDetails,
  id?: string,
): Promise<string> {
  const supplementId = id ?? newId();
  return db.write(async (tx) => {
    await startPlan(tx, { ...details, supplementId, fromDate: localDateOf(clock.now()), archived: false });
    return supplementId;
  });
}

export function setArchived({ db, clock }: Core, id: string, archived: boolean): Promise<void> {
  const today = localDateOf(clock.now());
  return db.write(async (tx) => {
    const latest = (await readSupplements(tx)).find(({ supplementId }) => supplementId === id);
    if (!latest) throw new UserError('intake.detail.missing');
    const takenToday = await tx
      .select({ id: intakeEntries.id })
      .from(intakeEntries)
      .where(and(eq(intakeEntries.supplementId, id), eq(intakeEntries.date, today)));
    // A dose that was taken today stays a scheduled dose.
    const fromDate = archived && takenToday.length > 0 ? addDays(today, 1) : today;
    await startPlan(tx, { ...latest, fromDate, archived });
  });
}

import { gt } from 'drizzle-orm';
import type { Tx } from '@/src/db/client';
import { tdeeStates } from '@/src/db/schema/bodyweight';
import type { LocalDate } from '@/src/types/core';
import { COMPARED_DAYS } from '@/src/utils/body/usable-intake';
import { addDays } from '@/src/utils/local-day';

/** The last day whose state nothing logged on or after the date can change. */
export const settledBy = (date: LocalDate): LocalDate => addDays(date, -COMPARED_DAYS);

/**
 * Call this in any transaction that changes food entries, with the earliest date changed; without a date,
 * everything is replayed. The last two weeks are never cached, so for today's food it deletes nothing.
 */
export async function markMaintenanceStale(tx: Tx, fromDate?: LocalDate): Promise<void> {
  await tx.delete(tdeeStates).where(fromDate ? gt(tdeeStates.date, settledBy(fromDate)) : undefined);
}

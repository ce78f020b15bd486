import { and, between, eq, or, type Column, type SQL } from 'drizzle-orm';
import type { Tx } from '@/src/db/client';
import { intakeEntries, supplementPlans } from '@/src/db/schema/intake';
import { sessions } from '@/src/db/schema/workouts';
import type { LocalDate } from '@/src/types/core';
import type { SupplementMonth } from '@/src/types/intake';
import { addDays, addMonths, rangeStart } from '@/src/utils/local-day';
import { adherenceOf, doseStatuses } from '@/src/utils/nutrition/adherence';
import { oldestFirst } from '@/src/utils/nutrition/supplement-schedule';

const datesOf = (rows: { date: LocalDate }[]): Set<LocalDate> => new Set(rows.map(({ date }) => date));

/** A running workout counts, on the day it began. */
export const readTrainingDays = async (tx: Tx, where: SQL | undefined): Promise<Set<LocalDate>> =>
  datesOf(await tx.select({ date: sessions.date }).from(sessions).where(where));

export async function readSupplementMonth(
  tx: Tx,
  id: string,
  month: LocalDate,
  today: LocalDate,
): Promise<SupplementMonth> {
  const monthEnd = addDays(addMonths(month, 1), -1);
  const recentStart = rangeStart('month', today);
  const shown = (date: Column): SQL | undefined =>
    or(between(date, month, monthEnd), between(date, recentStart, today));
  const record = {
    timeline: oldestFirst(
      await tx.select().from(supplementPlans).where(eq(supplementPlans.supplementId, id)),
    ),
    takenOn: datesOf(
      await tx
        .select({ date: intakeEntries.date })
        .from(intakeEntries)
        .where(and(eq(intakeEntries.supplementId, id), shown(intakeEntries.date))),
    ),
    trainedOn: await readTrainingDays(tx, shown(sessions.date)),
  };
  const statuses = doseStatuses(record, month, monthEnd, today);
  const recent = adherenceOf(doseStatuses(record, recentStart, today, today));
  return { month, statuses, inMonth: adherenceOf(statuses), recent };
}

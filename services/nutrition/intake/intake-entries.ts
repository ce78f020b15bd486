import { eq } from 'drizzle-orm';
import type { Core } from '@/services/core';
import { insertAll, isOneOf } from '@/src/db/bulk';
import { intakeEntries } from '@/src/db/schema/intake';
import type { LocalDate } from '@/src/types/core';
import type { ChecklistItem, DrinkKind, IntakeEntry, SupplementPlan } from '@/src/types/intake';
import { localDateOf, minuteOfDay } from '@/src/utils/local-day';
import { DRINKS } from '@/src/utils/nutrition/intake-amounts';
import { builtInOf, isOutstanding } from '@/src/utils/nutrition/supplement-schedule';
import { readIntakeDay } from './intake-day';

export type EntryValues = Pick<IntakeEntry, 'amount' | 'minute'>;

/** The present time belongs to today alone; an entry for another day gets its usual time. */
function stamp(
  { clock, newId }: Core,
  date: LocalDate,
  usualMinute: number | null,
): Pick<IntakeEntry, 'id' | 'date' | 'minute' | 'createdAt'> {
  const now = clock.now();
  return {
    id: newId(),
    date,
    minute: date === localDateOf(now) ? minuteOfDay(now) : usualMinute,
    createdAt: now,
  };
}

export const doseEntry = (core: Core, date: LocalDate, plan: SupplementPlan): IntakeEntry => ({
  ...stamp(core, date, plan.minute),
  kind: builtInOf(plan.supplementId) ?? 'supplement',
  supplementId: plan.supplementId,
  supplementName: plan.name,
  amount: plan.dose,
  unit: plan.unit,
});

export const drinkEntry = (core: Core, date: LocalDate, kind: DrinkKind, amount: number): IntakeEntry => ({
  ...stamp(core, date, null),
  kind,
  supplementId: null,
  supplementName: null,
  amount,
  unit: DRINKS[kind].unit,
});

export async function addEntries({ db }: Core, entries: IntakeEntry[]): Promise<IntakeEntry[]> {
  await db.write((tx) => insertAll(tx, intakeEntries, entries));
  return entries;
}

export const logDrink = (
  core: Core,
  date: LocalDate,
  kind: DrinkKind,
  amount: number,
): Promise<IntakeEntry[]> => addEntries(core, [drinkEntry(core, date, kind, amount)]);

/** One more dose, whatever has been taken already. */
export const logDose = (
  core: Core,
  date: LocalDate,
  plan: SupplementPlan,
  amount: number,
): Promise<IntakeEntry[]> => addEntries(core, [{ ...doseEntry(core, date, plan), amount }]);

/** Ticks what is due and untaken: everything, or one supplement. It decides inside the transaction, so nothing doubles. */
export function tickDoses(core: Core, date: LocalDate, supplementId?: string): Promise<IntakeEntry[]> {
  const isMeant = ({ plan }: ChecklistItem): boolean => !supplementId || plan.supplementId === supplementId;
  return core.db.write(async (tx) => {
    const { checklist } = await readIntakeDay(tx, date);
    const entries = checklist
      .filter((item) => isOutstanding(item) && isMeant(item))
      .map(({ plan }) => doseEntry(core, date, plan));
    await insertAll(tx, intakeEntries, entries);
    return entries;
  });
}

export async function changeEntry({ db }: Core, id: string, values: EntryValues): Promise<void> {
  await db.write(async (tx) => tx.update(intakeEntries).set(values).where(eq(intakeEntries.id, id)));
}

/** Returns what it deleted, for `addEntries` to put back. */
export function deleteEntries({ db }: Core, entries: Pick<IntakeEntry, 'id'>[]): Promise<IntakeEntry[]> {
  const ids = entries.map(({ id }) => id);
  return db.write(async (tx) => tx.delete(intakeEntries).where(isOneOf(intakeEntries.id, ids)).returning());
}

import { eq, max } from 'drizzle-orm';
import { insertAll } from '@/src/db/bulk';
import type { Tx } from '@/src/db/client';
import { weighIns } from '@/src/db/schema/bodyweight';
import type { DayWeight, WeighIn } from '@/src/types/body';
import type { LocalDate } from '@/src/types/core';
import type { Core } from '../core';
import { refreshBodyweightLifts } from '../training/lift-results';
import { refreshTrend } from './weight-trend';

async function refreshDerived(tx: Tx, changed: readonly { date: LocalDate }[]): Promise<void> {
  const [earliest] = changed.map(({ date }) => date).sort();
  if (!earliest) return;
  await refreshTrend(tx, earliest);
  await refreshBodyweightLifts(tx, earliest);
}

/** Stores any number, in any order, and corrects what is derived from them. Changes `weighIns` and `workouts`. */
export async function addWeighIns(tx: Tx, added: WeighIn[]): Promise<void> {
  await insertAll(tx, weighIns, added);
  await refreshDerived(tx, added);
}

/** Adds one after the day's others, or changes the one with that id. */
export function saveWeighIn(
  { db, clock, newId }: Core,
  { id, date, weightKg }: DayWeight & { id?: string },
): Promise<void> {
  return db.write(async (tx) => {
    const [old] = id ? await tx.delete(weighIns).where(eq(weighIns.id, id)).returning() : [];
    const afterOthers = async (): Promise<number> => {
      const [day] = await tx
        .select({ last: max(weighIns.recordedAt) })
        .from(weighIns)
        .where(eq(weighIns.date, date));
      // The clock may have been set back since.
      return Math.max(clock.now(), (day?.last ?? 0) + 1);
    };
    const recordedAt = old?.date === date ? old.recordedAt : await afterOthers();
    await tx.insert(weighIns).values({ id: id ?? newId(), date, weightKg, recordedAt });
    await refreshDerived(tx, old ? [old, { date }] : [{ date }]);
  });
}

/** Returns what it deleted, for `addWeighIns` to undo. */
export function deleteWeighIn({ db }: Core, id: string): Promise<WeighIn[]> {
  return db.write(async (tx) => {
    const deleted = await tx.delete(weighIns).where(eq(weighIns.id, id)).returning();
    await refreshDerived(tx, deleted);
    return deleted;
  });
}

import { and, avg, between, count, desc, eq, gte, inArray, sql } from 'drizzle-orm';
import { insertAll } from '@/src/db/bulk';
import type { Tx } from '@/src/db/client';
import { vitals } from '@/src/db/schema/measurements';
import type { DatedValue, LocalDate } from '@/src/types/core';
import { VITAL_KINDS, type Reading, type VitalKind, type VitalSummary } from '@/src/types/readings';
import type { Core } from '../core';

export type Vital = typeof vitals.$inferSelect;

const { id, kind, date, value, source } = vitals;

/** A manual value hides the health store's for that day. */
const counts = sql`(vitals.source = 'manual' or not exists (
  select 1 from vitals as own where own.kind = vitals.kind and own.date = vitals.date and own.source = 'manual'
))`;

/** Sleep in the night that ended on that day, or null when there is no record. */
export async function readSleepMinutes(tx: Tx, day: LocalDate): Promise<number | null> {
  const [night] = await tx
    .select({ value })
    .from(vitals)
    .where(and(eq(kind, 'sleepMin'), eq(date, day), counts));
  return night?.value ?? null;
}

/** The kinds that have a value in the range. */
export async function readVitalSummaries(tx: Tx, from: LocalDate, to: LocalDate): Promise<VitalSummary[]> {
  const rows = await tx
    .select({ kind, average: avg(value).mapWith(Number), days: count() })
    .from(vitals)
    .where(and(inArray(kind, VITAL_KINDS), between(date, from, to), counts))
    .groupBy(kind);
  return VITAL_KINDS.flatMap((wanted) => rows.filter((row) => row.kind === wanted));
}

/** Oldest first. */
export const readVitalPoints = (tx: Tx, of: VitalKind, from: LocalDate): Promise<DatedValue[]> =>
  tx
    .select({ date, value })
    .from(vitals)
    .where(and(eq(kind, of), gte(date, from), counts))
    .orderBy(date);

/** The value that counts on each day, newest first. */
export const listVitals = (tx: Tx, of: VitalKind, limit: number, offset: number): Promise<Reading[]> =>
  tx
    .select({ id, date, value, source })
    .from(vitals)
    .where(and(eq(kind, of), counts))
    .orderBy(desc(date))
    .limit(limit)
    .offset(offset);

/** What a save or delete did, for `undoVitalChange`. */
export interface VitalChange {
  removed: Vital[];
  addedId?: string;
}

/** Sets the day's manual value. `id` names the manual value that is being changed. */
export function saveVital(
  { db, newId }: Core,
  entry: DatedValue & { kind: VitalKind; id?: string },
): Promise<VitalChange> {
  return db.write(async (tx) => {
    const addedId = entry.id ?? newId();
    const removed = await tx
      .delete(vitals)
      .where(
        sql`${id} = ${addedId} or (${kind} = ${entry.kind} and ${date} = ${entry.date} and ${source} = 'manual')`,
      )
      .returning();
    await tx.insert(vitals).values({ ...entry, id: addedId, source: 'manual' });
    return { removed, addedId };
  });
}

export const deleteVital = ({ db }: Core, deletedId: string): Promise<VitalChange> =>
  db.write(async (tx) => ({ removed: await tx.delete(vitals).where(eq(id, deletedId)).returning() }));

export const undoVitalChange = ({ db }: Core, { removed, addedId }: VitalChange): Promise<void> =>
  db.write(async (tx) => {
    if (addedId) await tx.delete(vitals).where(eq(id, addedId));
    await insertAll(tx, vitals, removed);
  });

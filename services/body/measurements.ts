import { and, desc, eq, gte, max, sql } from 'drizzle-orm';
import { MEASUREMENT_SITES } from '@/constants/measurement-sites';
import { insertAll } from '@/src/db/bulk';
import type { Tx } from '@/src/db/client';
import { measurements } from '@/src/db/schema/measurements';
import type { DatedValue, LocalDate } from '@/src/types/core';
import type { Reading, SiteSummary } from '@/src/types/readings';
import type { Core } from '../core';

export type Measurement = typeof measurements.$inferSelect;

const { id, site, date, cm } = measurements;

function placeOf(name: string): number {
  const index = (MEASUREMENT_SITES as readonly string[]).indexOf(name);
  return index < 0 ? MEASUREMENT_SITES.length : index;
}

/** Every site ever measured, from head to foot and then the custom ones. */
export async function readSiteSummaries(tx: Tx, from: LocalDate): Promise<SiteSummary[]> {
  // SQLite takes the bare columns from the row that holds the maximum.
  const rows = await tx
    .select({
      site,
      date: max(date),
      cm,
      firstCm: sql<number | null>`(
        select first.cm from measurements as first
        where first.site = measurements.site and first.date >= ${from} order by first.date limit 1
      )`,
      inRange: sql<number>`sum(${date} >= ${from})`,
    })
    .from(measurements)
    .groupBy(site)
    .orderBy(site);
  return rows
    .map((row) => ({
      site: row.site,
      latest: { date: row.date!, value: row.cm },
      changeCm: row.inRange > 1 ? row.cm - row.firstCm! : null,
    }))
    .sort((a, b) => placeOf(a.site) - placeOf(b.site));
}

/** Oldest first. */
export const readSitePoints = (tx: Tx, name: string, from: LocalDate): Promise<DatedValue[]> =>
  tx
    .select({ date, value: cm })
    .from(measurements)
    .where(and(eq(site, name), gte(date, from)))
    .orderBy(date);

/** Newest first. */
export const listMeasurements = (tx: Tx, name: string, limit: number, offset: number): Promise<Reading[]> =>
  tx
    .select({ id, date, value: cm, source: sql<'manual'>`'manual'` })
    .from(measurements)
    .where(eq(site, name))
    .orderBy(desc(date), desc(sql`rowid`))
    .limit(limit)
    .offset(offset);

/** What a save or delete did, for `undoMeasurementChange`. */
export interface MeasurementChange {
  removed: Measurement[];
  addedId?: string;
}

/** Adds one, or changes the one with that id. It replaces what that site already has on that day. */
export function saveMeasurement(
  { db, newId }: Core,
  entry: Omit<Measurement, 'id'> & { id?: string },
): Promise<MeasurementChange> {
  return db.write(async (tx) => {
    const addedId = entry.id ?? newId();
    const removed = await tx
      .delete(measurements)
      .where(sql`${id} = ${addedId} or (${site} = ${entry.site} and ${date} = ${entry.date})`)
      .returning();
    await tx.insert(measurements).values({ ...entry, id: addedId });
    return { removed, addedId };
  });
}

export const deleteMeasurement = ({ db }: Core, deletedId: string): Promise<MeasurementChange> =>
  db.write(async (tx) => ({ removed: await tx.delete(measurements).where(eq(id, deletedId)).returning() }));

export const undoMeasurementChange = ({ db }: Core, { removed, addedId }: MeasurementChange): Promise<void> =>
  db.write(async (tx) => {
    if (addedId) await tx.delete(measurements).where(eq(id, addedId));
    await insertAll(tx, measurements, removed);
  });

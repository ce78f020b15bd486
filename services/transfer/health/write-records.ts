import { and, between, eq, gt, gte } from 'drizzle-orm';
import { listWeighIns } from '@/services/body/weight-history';
import type { Core } from '@/services/core';
import { readDailyTotals } from '@/services/nutrition/diary-totals';
import { readSettings, writeSettings } from '@/services/settings/settings';
import type { Tx } from '@/src/db/client';
import { weighIns } from '@/src/db/schema/bodyweight';
import { sessions } from '@/src/db/schema/workouts';
import type { Instant, LocalDate } from '@/src/types/core';
import type { HealthRecord, HealthRecordKind, HealthStore } from '@/src/types/health';
import { instantOf, localDateOf } from '@/src/utils/local-day';

const NOON = 12 * 60;
const LAST_MINUTE = 24 * 60 - 1;

type DatedRecord = HealthRecord & { date: LocalDate };

async function collectRecords(tx: Tx, from: LocalDate, now: Instant): Promise<DatedRecord[]> {
  const today = localDateOf(now);
  const weights = await listWeighIns(tx, await tx.$count(weighIns, gte(weighIns.date, from)));
  // The app that an imported workout came from may have written it already.
  const workouts = await tx
    .select()
    .from(sessions)
    .where(
      and(
        between(sessions.date, from, today),
        eq(sessions.status, 'finished'),
        eq(sessions.source, 'manual'),
        gt(sessions.endedAt, sessions.startedAt),
      ),
    );
  const days = await readDailyTotals(tx, from, today);
  const records = [
    ...weights
      .filter(({ use }) => use !== 'typo')
      .map(({ id, date, weightKg, recordedAt }): DatedRecord => {
        const at = localDateOf(recordedAt) === date ? recordedAt : instantOf(date, NOON);
        return { kind: 'weight', id, date, start: at, end: at, kg: weightKg };
      }),
    ...workouts.map(({ id, date, name, startedAt, endedAt }): DatedRecord => ({
      kind: 'workout',
      id,
      date,
      start: startedAt,
      end: endedAt!,
      name,
    })),
    ...days.map(({ date, kcal, protein, carbs, fat }): DatedRecord => {
      const span = { start: instantOf(date, 0), end: Math.min(instantOf(date, LAST_MINUTE), now) };
      return { kind: 'nutrition', id: `nutrition-${date}`, date, ...span, kcal, protein, carbs, fat };
    }),
  ];
  // Health Connect refuses what has not begun.
  return records.filter(({ start }) => start <= now);
}

/** Brings the store in line with the log from that day on, and returns how many records that covers. */
export async function writeRecordsTo(
  { db, clock }: Core,
  store: HealthStore,
  kinds: HealthRecordKind[],
  from: LocalDate,
): Promise<number> {
  const { records, known, version } = await db.write(async (tx) => {
    const { healthWritten, healthVersion } = await readSettings(tx);
    const records = (await collectRecords(tx, from, clock.now())).filter(({ kind }) => kinds.includes(kind));
    const current = records.map(({ id, kind, date }) => ({ id, kind, date }));
    const earlier = healthWritten.filter(
      ({ id, date }) => date >= from && !records.some((record) => record.id === id),
    );
    // Noted before sending, so that an interrupted sync leaves nothing behind that is unknown here.
    const version = Math.max(Math.floor(clock.now() / 1000), healthVersion + 1);
    await writeSettings(tx, { healthWritten: [...current, ...earlier], healthVersion: version });
    return { records, known: { current, earlier }, version };
  });
  for (const record of records) await store.save(record, version);
  const deleted = known.earlier.filter(({ kind }) => kinds.includes(kind));
  for (const { kind, id } of deleted) await store.remove(kind, id);
  const healthWritten = [...known.current, ...known.earlier.filter((record) => !deleted.includes(record))];
  await db.write((tx) => writeSettings(tx, { healthWritten }));
  return records.length;
}

import { and, between, count, desc, eq, gt, max, or, sql } from 'drizzle-orm';
import type { Tx } from '@/src/db/client';
import { liftResults } from '@/src/db/schema/workouts';
import type { LocalDate, TimeRange } from '@/src/types/core';
import type { ExerciseRecords } from '@/src/types/stats';
import type { Bests, RecordKind } from '@/src/types/training';
import { unique } from '@/src/utils/collections';
import { rangeStart } from '@/src/utils/local-day';
import { holderOf, recordAmong } from '@/src/utils/training/record-sources';
import { setsOf } from '@/src/utils/training/volume';
import { readExercises } from '../training/exercises';
import { readBestsBefore, readBodyweights } from '../training/lift-results';
import { readLifts } from '../training/read-workouts';

const MOST_TELLING_FIRST: RecordKind[] = [
  'oneRepMaxKg',
  'leastAssistanceKg',
  'mostReps',
  'longestSec',
  'farthestM',
  'topWeightKg',
];

/** Wider than a tie, so that `holderOf` sees every result that could hold the record. */
const NEAR_BEST = 0.01;

interface RecordsPage {
  limit: number;
  offset?: number;
  /** How many records of each exercise; all when left out. */
  kinds?: number;
}

interface Holder {
  exerciseId: string;
  kind: RecordKind;
  workoutId: string;
  date: LocalDate;
}

async function readMostTrained(tx: Tx, from: LocalDate, to: LocalDate, page: RecordsPage): Promise<string[]> {
  const rows = await tx
    .select({ id: liftResults.exerciseId })
    .from(liftResults)
    .where(and(between(liftResults.date, from, to), gt(liftResults.workSets, 0)))
    // The plus keeps SQLite on the date index.
    .groupBy(sql`+${liftResults.exerciseId}`)
    .orderBy(desc(count()), desc(max(liftResults.oneRepMaxKg)), liftResults.exerciseId)
    .limit(page.limit)
    .offset(page.offset ?? 0);
  return rows.map(({ id }) => id);
}

/** The workout in which each best was first reached. */
async function readHolders(tx: Tx, bests: Record<string, Bests>, kinds?: number): Promise<Holder[]> {
  const wanted = Object.entries(bests).flatMap(([exerciseId, own]) =>
    MOST_TELLING_FIRST.filter((kind) => own[kind] !== null)
      .slice(0, kinds)
      .map((kind) => ({ exerciseId, kind, best: own[kind]! })),
  );
  if (wanted.length === 0) return [];
  const isNearBest = wanted.map(({ exerciseId, kind, best }) =>
    and(
      eq(liftResults.exerciseId, exerciseId),
      between(liftResults[kind], best - NEAR_BEST, best + NEAR_BEST),
    ),
  );
  const results = await tx
    .select()
    .from(liftResults)
    .where(or(...isNearBest))
    .orderBy(liftResults.startedAt);
  return wanted.map(({ exerciseId, kind }) => {
    const holder = holderOf(kind, results, (result) =>
      result.exerciseId === exerciseId ? result[kind] : null,
    )!;
    return { exerciseId, kind, workoutId: holder.sessionId, date: holder.date };
  });
}

/** The all-time records of the exercises trained in the range, the most often trained first. */
export async function readStandingRecords(
  tx: Tx,
  range: TimeRange,
  today: LocalDate,
  page: RecordsPage,
): Promise<ExerciseRecords[]> {
  const ids = await readMostTrained(tx, rangeStart(range, today), today, page);
  if (ids.length === 0) return [];
  const exercises = await readExercises(tx, ids);
  const holders = await readHolders(tx, await readBestsBefore(tx, ids, Number.MAX_SAFE_INTEGER), page.kinds);
  const lifts = await readLifts(tx, unique(holders.map(({ workoutId }) => workoutId)), ids);
  const bodyweights = await readBodyweights(
    tx,
    holders.filter(({ exerciseId }) => exercises[exerciseId]!.liftsWholeBody).map(({ date }) => date),
  );
  return ids.map((id) => {
    const exercise = exercises[id]!;
    const records = holders
      .filter(({ exerciseId }) => exerciseId === id)
      .map(({ kind, workoutId, date }) => {
        const own = lifts.get(workoutId)!.filter(({ exerciseId }) => exerciseId === id);
        const sets = setsOf({ lifts: own }).map((set) => ({ workoutId, date, set }));
        return recordAmong(kind, sets, exercise, bodyweights[date] ?? null);
      });
    return { exercise, records };
  });
}

/** One record for each of the few most trained exercises. */
export const readLeadingRecords = (tx: Tx, range: TimeRange, today: LocalDate): Promise<ExerciseRecords[]> =>
  readStandingRecords(tx, range, today, { limit: 4, kinds: 1 });

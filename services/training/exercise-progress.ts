import { and, desc, eq, getTableColumns, min } from 'drizzle-orm';
import type { Tx } from '@/src/db/client';
import { exercises } from '@/src/db/schema/exercises';
import { liftResults, sessionExercises, sessions, sets } from '@/src/db/schema/workouts';
import type {
  DatedSet,
  DescribedExercise,
  ExerciseProgress,
  LiftResult,
  PersonalRecord,
} from '@/src/types/history';
import { RECORD_KINDS, type Exercise, type Workout } from '@/src/types/training';
import { unique } from '@/src/utils/collections';
import { UserError } from '@/src/utils/messages';
import { holderOf, recordAmong, repBestsOf } from '@/src/utils/training/record-sources';
import { setsOf } from '@/src/utils/training/volume';
import { readBodyweights } from './lift-results';
import { readLifts } from './read-workouts';
import { isFinished } from './workout-history';

function readResults(tx: Tx, exerciseId: string): Promise<LiftResult[]> {
  const { sessionId: workoutId, ...columns } = getTableColumns(liftResults);
  return tx
    .select({ workoutId, ...columns })
    .from(liftResults)
    .where(eq(liftResults.exerciseId, exerciseId))
    .orderBy(liftResults.startedAt);
}

/** The cached results say which workout holds each record, so only those workouts' sets are read. */
async function readRecords(
  tx: Tx,
  exercise: Exercise,
  results: readonly LiftResult[],
): Promise<PersonalRecord[]> {
  const holders = RECORD_KINDS.flatMap((kind) => {
    const result = holderOf(kind, results, (candidate) => candidate[kind]);
    return result ? { kind, workoutId: result.workoutId, date: result.date } : [];
  });
  const lifts = await readLifts(tx, unique(holders.map(({ workoutId }) => workoutId)), [exercise.id]);
  const bodyweights = await readBodyweights(
    tx,
    holders.map(({ date }) => date),
  );
  return holders.map(({ kind, workoutId, date }) => {
    const candidates = setsOf({ lifts: lifts.get(workoutId)! }).map((set) => ({ workoutId, date, set }));
    return recordAmong(kind, candidates, exercise, bodyweights[date] ?? null);
  });
}

/** Each different ticked set, the first time that it was done. */
function readDistinctSets(tx: Tx, exerciseId: string): Promise<DatedSet[]> {
  // SQLite takes the other columns from the row that has the minimum.
  const firstDone = min(sessions.startedAt);
  return tx
    .select({ workoutId: sessions.id, date: sessions.date, set: sets, firstDone })
    .from(sessionExercises)
    .innerJoin(sessions, eq(sessions.id, sessionExercises.sessionId))
    .innerJoin(sets, eq(sets.sessionExerciseId, sessionExercises.id))
    .where(and(eq(sessionExercises.exerciseId, exerciseId), isFinished, eq(sets.done, true)))
    .groupBy(sets.type, sets.reps, sets.weightKg, sets.assistanceKg)
    .orderBy(firstDone);
}

export async function readExerciseProgress(tx: Tx, exercise: Exercise): Promise<ExerciseProgress> {
  const results = await readResults(tx, exercise.id);
  return {
    results,
    records: await readRecords(tx, exercise, results),
    repBests: repBestsOf(await readDistinctSets(tx, exercise.id)),
  };
}

/** The finished workouts in which an exercise was done, newest first, with that exercise's lifts alone. */
export async function readPastLifts(
  tx: Tx,
  exerciseId: string,
  limit: number,
  offset = 0,
): Promise<Workout[]> {
  const page = await tx
    .select(getTableColumns(sessions))
    .from(liftResults)
    .innerJoin(sessions, eq(sessions.id, liftResults.sessionId))
    .where(eq(liftResults.exerciseId, exerciseId))
    .orderBy(desc(liftResults.startedAt))
    .limit(limit)
    .offset(offset);
  const lifts = await readLifts(
    tx,
    page.map(({ id }) => id),
    [exerciseId],
  );
  return page.map((workout) => ({ ...workout, lifts: lifts.get(workout.id)! }));
}

export async function readDescribedExercise(tx: Tx, id: string): Promise<DescribedExercise> {
  const exercise = await tx.select().from(exercises).where(eq(exercises.id, id)).get();
  if (!exercise) throw new UserError('history.exercise.notFound');
  return exercise;
}

import { insertAll, isOneOf } from '@/src/db/bulk';
import type { Tx } from '@/src/db/client';
import { exercises } from '@/src/db/schema/exercises';
import { importedNames, imports } from '@/src/db/schema/imports';
import { measurements } from '@/src/db/schema/measurements';
import type { DraftItem, DraftWorkout, ImportPlan, ImportRecord, NameMatch } from '@/src/types/imports';
import { groupBy, sumBy } from '@/src/utils/collections';
import { UserError } from '@/src/utils/messages';
import {
  buildWorkout,
  describeExercise,
  type ExerciseTargets,
} from '@/src/utils/transfer/import/build-workouts';
import { placeInTime } from '@/src/utils/transfer/import/dates';
import { workoutsIn } from '@/src/utils/transfer/import/draft';
import { liftKey } from '@/src/utils/transfer/import/match-names';
import { draftSetsOf } from '@/src/utils/transfer/import/review';
import { addWeighIns } from '../../body/weigh-ins';
import type { Core } from '../../core';
import { insertWorkouts } from '../../training/write-workouts';
import { recordOf } from './past-imports';

const WORKOUTS_PER_STEP = 50;

/** Creates the custom exercises that the workouts need, and remembers those and the user's picks. */
async function settleExercises(
  tx: Tx,
  newId: Core['newId'],
  workouts: readonly DraftWorkout[],
  matches: readonly NameMatch[],
): Promise<{ targets: ExerciseTargets; createdIds: string[] }> {
  const liftsByKey = groupBy(
    workouts.flatMap(({ lifts }) => lifts),
    liftKey,
  );
  const settled = matches
    .filter(({ key }) => liftsByKey.has(key))
    .map(({ key, exercise, chosen }) => {
      const created = exercise
        ? null
        : { ...describeExercise(liftsByKey.get(key)!), id: newId(), source: 'custom' as const };
      return { key, created, target: exercise ?? created!, isRemembered: chosen || !exercise };
    });
  const created = settled.flatMap((name) => name.created ?? []);
  await insertAll(tx, exercises, created);
  const remembered = settled
    .filter(({ isRemembered }) => isRemembered)
    .map(({ key, target }) => ({ key, exerciseId: target.id }));
  await tx.delete(importedNames).where(
    isOneOf(
      importedNames.key,
      remembered.map(({ key }) => key),
    ),
  );
  await insertAll(tx, importedNames, remembered);
  return {
    targets: new Map(settled.map(({ key, target }) => [key, target])),
    createdIds: created.map(({ id }) => id),
  };
}

async function addReadings(
  tx: Tx,
  newId: Core['newId'],
  items: readonly DraftItem[],
): Promise<{ weighInIds: string[]; measurementIds: string[] }> {
  const readings = items.filter((item) => item.kind === 'reading');
  const weights = readings
    .filter(({ site }) => site === 'weight')
    // The index keeps the file's order where it gives no times.
    .map(({ start, value }, index) => ({
      id: newId(),
      date: start!.date,
      weightKg: value,
      recordedAt: placeInTime(start!).startedAt + index,
    }));
  const girths = readings
    .filter(({ site }) => site !== 'weight')
    .map(({ start, site, value }) => ({ id: newId(), date: start!.date, site, cm: value }));
  await addWeighIns(tx, weights);
  await insertAll(tx, measurements, girths);
  return { weighInIds: weights.map(({ id }) => id), measurementIds: girths.map(({ id }) => id) };
}

/** Adds all of the plan's items or, on any failure, none. `onProgress` gets the share that is written. */
export function commitImport(
  { db, clock, newId }: Core,
  { fileName, items, matches }: ImportPlan,
  onProgress?: (share: number) => void,
): Promise<ImportRecord> {
  return db.write(async (tx) => {
    if (items.some(({ start }) => !start)) throw new UserError('validation.date');
    const drafts = workoutsIn(items);
    const { targets, createdIds } = await settleExercises(tx, newId, drafts, matches);
    const workoutIds: string[] = [];
    for (let from = 0; from < drafts.length; from += WORKOUTS_PER_STEP) {
      const workouts = drafts
        .slice(from, from + WORKOUTS_PER_STEP)
        .map((draft) => buildWorkout(draft, targets, newId));
      await insertWorkouts(tx, workouts);
      workoutIds.push(...workouts.map(({ id }) => id));
      onProgress?.(workoutIds.length / drafts.length);
    }
    const row = {
      id: newId(),
      fileName,
      importedAt: clock.now(),
      sets: sumBy(drafts, (draft) => draftSetsOf(draft).length),
      workoutIds,
      exerciseIds: createdIds,
      ...(await addReadings(tx, newId, items)),
    };
    await tx.insert(imports).values(row);
    return recordOf(row);
  });
}

import { momentText, probe } from '@/scripts/probe/kinds/export';
import { readBundle } from '@/services/transfer/export/read-bundle';
import { sumBy } from '@/src/utils/collections';
import { setsOf, volumeKg } from '@/src/utils/training/volume';
import { workoutsIn } from '@/src/utils/transfer/import/draft';
import { draftSetsOf } from '@/src/utils/transfer/import/review';
import { fromKg } from '@/src/utils/units';
import { testCore } from '../../../support/core';
import { draftOf, importText, sample, samplePath } from '../../../support/imports';

const samples = Object.entries<ReturnType<typeof JSON.parse>>(JSON.parse(sample('expected.json')));
const ofKind = (kind: string) => samples.filter(([, expected]) => expected.kind === kind);

describe.each(ofKind('workouts'))('%s', (name, expected) => {
  const answers = { weightUnit: expected.assumedUnit ?? undefined };

  test('is probed as expected', async () => {
    const { workouts, sets, volumeKg, firstStart, lastStart, duplicates, invalidDates, outOfRange } =
      expected;
    expect(await probe(samplePath(name), { unit: answers.weightUnit })).toEqual({
      workouts,
      sets,
      volumeKg,
      firstStart,
      lastStart,
      duplicates,
      invalidDates,
      outOfRange,
      matchedSets: expect.any(Number),
    });
  });

  test('keeps times, names and notes, and asks only for a missing unit', async () => {
    const { items, questions } = await draftOf(sample(name), answers);
    const workouts = workoutsIn(items);
    const names = [...new Set(workouts.flatMap(({ lifts }) => lifts.map((lift) => lift.name)))];
    const notes = Object.fromEntries(
      workouts
        .flatMap(({ note, lifts }, index) => [
          [`workout ${index + 1}`, note],
          ...lifts.map((lift) => [`workout ${index + 1}, ${lift.name}`, lift.note]),
        ])
        .filter(([, note]) => note),
    );
    expect(Object.keys(questions).filter((key) => key !== 'distanceUnit')).toEqual(
      expected.assumedUnit ? ['weightUnit'] : [],
    );
    expect(workouts.map(({ start }) => start && momentText(start))).toEqual(expected.starts);
    expect(workouts.map(({ durationSec }) => durationSec)).toEqual(expected.durationsSec);
    expect(names).toHaveLength(expected.distinctExercises);
    expect(names).toEqual(expect.arrayContaining(expected.exerciseNames ?? []));
    expect(notes).toMatchObject(expected.notes ?? {});
    expect(workouts.flatMap(draftSetsOf).map((set) => fromKg(set.weightKg ?? 0, 'lb'))).toEqual(
      expect.arrayContaining(expected.weightsShownInLb ?? []),
    );
  });

  test('adds what is not flagged, and nothing the second time', async () => {
    const core = await testCore();
    const totals = expected.withoutFlagged ?? expected;
    await importText(core, sample(name), answers);
    expect(await importText(core, sample(name), answers)).toMatchObject({ workouts: 0, exercises: 0 });

    const { workouts } = await core.db.read((tx) => readBundle(tx, { from: '' }));
    const sets = workouts.flatMap(setsOf);
    const assistedKg = sumBy(sets, (set) => (set.assistanceKg ?? 0) * (set.reps ?? 0));
    expect(workouts).toHaveLength(totals.workouts);
    expect(sets).toHaveLength(sumBy(Object.values(totals.sets), Number));
    expect(volumeKg(sets) + assistedKg).toBeCloseTo(totals.volumeKg, 1);
  });
});

test.each(ofKind('body'))('%s is stored once', async (name, expected) => {
  const { weighIns, girthValues, firstWeighIn, lastWeighIn } = expected;
  expect(await probe(samplePath(name), {})).toMatchObject({ workouts: 0, weighIns, girthValues });

  const core = await testCore();
  expect(await importText(core, sample(name))).toMatchObject({ weighIns, measurements: girthValues });
  expect(await importText(core, sample(name))).toMatchObject({ weighIns: 0, measurements: 0 });
  const column = (query: string) => core.sqlite.prepare(query).pluck().all();
  const weights = column('select round(weight_kg, 2) from weigh_ins order by date, recorded_at');
  expect([weights[0], weights.at(-1)]).toEqual([firstWeighIn.kg, lastWeighIn.kg]);
  expect(column('select count(distinct date) from weigh_ins')).toEqual([expected.weighInDays]);
  expect(column('select round(total(cm), 2) from measurements')).toEqual([expected.girthSumCm]);
});

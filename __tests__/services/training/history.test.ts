import { readExerciseProgress, readPastLifts } from '@/services/training/exercise-progress';
import { readExercises } from '@/services/training/exercises';
import { readWeeklySets } from '@/services/training/weekly-sets';
import { readWorkoutDetail } from '@/services/training/workout-detail';
import { readOverviews, readTrainedDays, readTrainedYears } from '@/services/training/workout-history';
import { insertWorkouts } from '@/services/training/write-workouts';
import { exercises } from '@/src/db/schema/exercises';
import type { Lift, Workout } from '@/src/types/training';
import { instantOf } from '@/src/utils/local-day';
import { testCore } from '../../support/core';
import { aLift, anExercise, aSet, aWorkout, BENCH } from '../../support/training';

const PRESS = anExercise({
  primaryMuscles: ['pectoralis_major'],
  secondaryMuscles: ['pecs_clavicular', 'triceps_brachii'],
});

const on = (date: string, lifts: Lift[], changes: Partial<Workout> = {}) =>
  aWorkout(lifts, { startedAt: instantOf(date, 600), name: date, ...changes });

const bench = (...sets: Lift['sets']) => [aLift(BENCH, sets)];

async function logged(...workouts: Workout[]) {
  const { db } = await testCore();
  await db.write(async (tx) => {
    await tx.insert(exercises).values(PRESS);
    await insertWorkouts(tx, workouts);
  });
  return db;
}

test('an overview counts an exercise done twice once, and leaves out a skipped one', async () => {
  const db = await logged(
    on('2024-01-08', [
      aLift(PRESS.id, [aSet(60, 10, { type: 'warmup' }), aSet(100, 5)]),
      aLift(BENCH, [aSet(80, 5, { done: false })]),
      aLift(PRESS.id, [aSet(50, 10, { type: 'drop' })]),
    ]),
  );
  expect(await db.read((tx) => readOverviews(tx, { limit: 5 }))).toMatchObject([
    { volumeKg: 1000, workSets: 2, exercises: [{ id: PRESS.id }] },
  ]);
});

test('pages, days and years leave out the running workout', async () => {
  const db = await logged(
    ...['2023-12-31', '2024-01-31', '2024-01-01', '2024-02-01'].map((date) => on(date, [])),
    on('2024-01-20', [], { status: 'active', endedAt: null }),
  );
  const dates = async (page: Parameters<typeof readOverviews>[1]) =>
    (await db.read((tx) => readOverviews(tx, page))).map(({ date }) => date);
  expect(await dates({ before: '2024-02-01', limit: 2 })).toEqual(['2024-01-31', '2024-01-01']);
  expect(await dates({ before: '2024-02-01', limit: 2, offset: 2 })).toEqual(['2023-12-31']);
  expect(await db.read((tx) => readTrainedDays(tx, '2024-01-01'))).toEqual([
    { date: '2024-01-01', workouts: 1 },
    { date: '2024-01-31', workouts: 1 },
  ]);
  expect(await db.read(readTrainedYears)).toEqual([
    { lastDate: '2024-02-01', workouts: 3 },
    { lastDate: '2023-12-31', workouts: 1 },
  ]);
});

test('a record belongs to the first set that reached it', async () => {
  const db = await logged(
    on('2024-01-05', bench(aSet(100, 5), aSet(110, 1), aSet(140, 0))),
    on('2024-01-01', bench(aSet(150, 5, { type: 'warmup' }), aSet(100, 5), aSet(2000, 5))),
    on('2024-01-09', bench(aSet(200, 5)), { status: 'active', endedAt: null }),
  );
  const { records, repBests } = await db.read(async (tx) =>
    readExerciseProgress(tx, (await readExercises(tx, [BENCH]))[BENCH]!),
  );
  expect(records).toMatchObject([
    {
      kind: 'oneRepMaxKg',
      value: expect.closeTo(116.67),
      date: '2024-01-01',
      set: { weightKg: 100, reps: 5 },
    },
    { kind: 'topWeightKg', value: 110, date: '2024-01-05', set: { reps: 1 } },
  ]);
  expect(repBests).toMatchObject([
    { date: '2024-01-05', set: { reps: 1, weightKg: 110 } },
    { date: '2024-01-01', set: { reps: 5, weightKg: 100 } },
  ]);
});

test('a workout shows the records it broke at the time; a first result and a tie are none', async () => {
  const workouts = [
    on('2024-01-01', bench(aSet(100, 5))),
    on('2024-01-03', bench(aSet(100, 5), aSet(100, 6))),
    on('2024-01-05', bench(aSet(100, 6))),
    on('2024-01-07', bench(aSet(130, 6))),
  ];
  const db = await logged(...workouts);
  const recordsOf = async (index: number) =>
    (await db.read((tx) => readWorkoutDetail(tx, workouts[index]!.id))).records;
  expect([await recordsOf(0), await recordsOf(2)]).toEqual([[], []]);
  expect(await recordsOf(1)).toMatchObject([
    { kind: 'oneRepMaxKg', value: 120, previous: expect.closeTo(116.67), set: { reps: 6 } },
  ]);
});

test('past lifts come newest first, without the other exercises', async () => {
  const both = () => [...bench(aSet(100, 5)), aLift(PRESS.id, [aSet(50, 5)])];
  const db = await logged(
    on('2024-01-01', both()),
    on('2024-01-03', both()),
    on('2024-01-05', bench(aSet(90, 5))),
  );
  expect(await db.read((tx) => readPastLifts(tx, PRESS.id, 1))).toMatchObject([
    { date: '2024-01-03', lifts: [{ exerciseId: PRESS.id }] },
  ]);
});

test('a week counts drop sets and secondary muscles half, and a muscle listed twice once', async () => {
  const press = (...sets: Lift['sets']) => [aLift(PRESS.id, sets)];
  const db = await logged(
    on('2024-01-07', press(aSet(100, 5))),
    on(
      '2024-01-08',
      press(aSet(60, 5, { type: 'warmup' }), aSet(100, 5), aSet(100, 0), aSet(100, 5, { done: false })),
    ),
    on('2024-01-14', press(aSet(100, 5, { type: 'failure' }), aSet(70, 8, { type: 'drop' }))),
    on('2024-01-15', press(aSet(100, 5))),
  );
  const week = await db.read((tx) => readWeeklySets(tx, '2024-01-08'));
  expect(week).toMatchObject({ total: 2.5, workouts: 2 });
  expect(week.groups.filter(({ sets }) => sets > 0)).toEqual([
    { group: 'chest', sets: 2.5 },
    { group: 'triceps', sets: 1.25 },
  ]);
});

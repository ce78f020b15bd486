import { eat } from '../../support/body';
import { breakWrites, TEST_NOW, testCore, type TestCore } from '../../support/core';
import { aLift, aSet, aWorkout, BENCH } from '../../support/training';
import { buildHistory } from '@/scripts/bench/histories';
import { writeTargets } from '@/services/nutrition/targets';
import { readNutritionInsights } from '@/services/stats/insights';
import { moveCard, readLayout, showCard } from '@/services/stats/layout';
import { readStandingRecords } from '@/services/stats/records';
import { readRecovery } from '@/services/stats/recovery';
import { readTrainingWeeks } from '@/services/stats/training-weeks';
import { readExerciseProgress } from '@/services/training/exercise-progress';
import { addPlanWithRoutines, readProgramme } from '@/services/training/plans';
import { insertWorkouts } from '@/services/training/write-workouts';
import { vitals } from '@/src/db/schema/measurements';
import { STATS_CARDS } from '@/src/types/stats';
import { addDays, DAY_MS, HOUR_MS, localDateOf } from '@/src/utils/local-day';
import { recoveryInsights } from '@/src/utils/stats/insights';
import { weeklyAverage } from '@/src/utils/stats/weeks';

const TODAY = '2024-01-10';
const SQUAT = 'squat-barbell';

let core: TestCore;
beforeEach(async () => {
  core = await testCore();
});

const train = (daysAgo, exerciseId, sets, changes = {}) =>
  core.db.write((tx) =>
    insertWorkouts(tx, [
      aWorkout([aLift(exerciseId, sets)], { startedAt: TEST_NOW - HOUR_MS - daysAgo * DAY_MS, ...changes }),
    ]),
  );
const fiveSets = (changes = {}) => Array.from({ length: 5 }, () => aSet(80, 8, changes));
const recovery = () => core.db.read((tx) => readRecovery(tx, TEST_NOW));
const sleep = (date, value, source) =>
  core.db.write((tx) =>
    tx.insert(vitals).values({ id: core.newId(), kind: 'sleepMin', date, value, source }),
  );

describe('layout', () => {
  const layout = () => core.db.read(readLayout);

  test('quick changes all apply, and a card cannot leave the list', async () => {
    const [first, second, third, ...rest] = STATS_CARDS;
    await Promise.all([
      moveCard(core, first, -1),
      moveCard(core, third, -1),
      moveCard(core, third, -1),
      showCard(core, second, false),
    ]);
    expect(await layout()).toEqual(
      [third, first, second, ...rest].map((card) => ({ card, shown: card !== second })),
    );
  });

  test('an unknown card is left out and one without a row is shown last', async () => {
    core.sqlite.exec(`insert into stats_cards values ('retired', 0, 1), ('volume', 1, 0)`);
    const others = STATS_CARDS.filter((card) => card !== 'volume').map((card) => ({ card, shown: true }));
    expect(await layout()).toEqual([{ card: 'volume', shown: false }, ...others]);
  });

  test('a failed change keeps the layout', async () => {
    await showCard(core, 'volume', false);
    const before = await layout();
    breakWrites(core, 'stats_cards');
    await expect(moveCard(core, 'volume', 1)).rejects.toThrow();
    expect(await layout()).toEqual(before);
  });
});

describe('recovery', () => {
  test('takes the last seven days and the running workout, however long it has been open', async () => {
    await train(7, SQUAT, fiveSets());
    await train(6.9, 'bicep-curl-barbell', fiveSets());
    await train(30, BENCH, fiveSets({ completedAt: TEST_NOW }), { status: 'active', endedAt: null });
    const { muscles } = await recovery();
    const setsOf = (group) =>
      muscles.find((muscle) => muscle.group === group).lifts.flatMap(({ sets }) => sets);
    expect(muscles[0]).toMatchObject({ group: 'chest', readiness: 63 });
    expect(['chest', 'biceps', 'quads'].map((group) => setsOf(group).length)).toEqual([5, 5, 0]);
  });

  test('only the night that ended today counts, and a manual value wins', async () => {
    const lowest = async () => (await recovery()).muscles[0].readiness;
    await sleep(addDays(TODAY, -1), 200, 'manual');
    expect(await lowest()).toBe(100);
    await sleep(TODAY, 240, 'health');
    expect(await lowest()).toBe(90);
    await sleep(TODAY, 360, 'manual');
    expect(await lowest()).toBe(95);
  });
});

describe('weeks', () => {
  const weeks = (range) => core.db.read((tx) => readTrainingWeeks(tx, range, TODAY));

  test('start with the first workout, run from Monday, and count gaps but not the running week', async () => {
    await train(17, BENCH, [aSet(100, 5), aSet(60, 10, { type: 'warmup' })]);
    await train(16, BENCH, [aSet(100, 10)]);
    await train(15, BENCH, []);
    await train(2, BENCH, [aSet(50, 2)]);
    await train(0, BENCH, [aSet(50, 2)], { status: 'active', endedAt: null });
    const found = await weeks('year');
    expect(found).toEqual([
      { start: '2023-12-18', workouts: 1, volumeKg: 500 },
      { start: '2023-12-25', workouts: 2, volumeKg: 1000 },
      { start: '2024-01-01', workouts: 0, volumeKg: 0 },
      { start: '2024-01-08', workouts: 1, volumeKg: 100 },
    ]);
    expect(weeklyAverage(found, 'volumeKg')).toBe(500);
    expect(weeklyAverage(found.slice(-1), 'workouts')).toBeNull();
  });

  test('a break at the start of the range counts', async () => {
    await train(200, BENCH, [aSet(100, 5)]);
    expect(await weeks('month')).toEqual([]);
    await train(1, BENCH, [aSet(100, 5)]);
    expect((await weeks('month')).map(({ workouts }) => workouts)).toEqual([0, 0, 0, 0, 1]);
  });
});

describe('records', () => {
  test('are all-time, go to the first to reach them, and list the most trained exercise first', async () => {
    await train(300, BENCH, [aSet(100, 5)]);
    await train(200, 'deadlift-barbell', [aSet(200, 5)]);
    await train(9, BENCH, [aSet(100, 5), aSet(140, 5, { type: 'warmup' })]);
    await train(5, BENCH, [aSet(105, 1)]);
    await train(3, 'push-up', [aSet(null, 30)]);
    const found = await core.db.read((tx) => readStandingRecords(tx, 'month', TODAY, { limit: 9 }));
    expect(
      found.map(({ exercise, records }) => [
        exercise.id,
        ...records.map(({ kind, date, set }) => [kind, date, set.reps]),
      ]),
    ).toEqual([
      [BENCH, ['oneRepMaxKg', addDays(TODAY, -300), 5], ['topWeightKg', addDays(TODAY, -5), 1]],
      ['push-up', ['mostReps', addDays(TODAY, -3), 30]],
    ]);
  });

  test("equal those on each exercise's own page over a year", async () => {
    const { db, clock } = await buildHistory(1);
    const found = await db.read((tx) =>
      readStandingRecords(tx, 'all', localDateOf(clock.now()), { limit: 50 }),
    );
    expect(found.length).toBeGreaterThan(20);
    for (const { exercise, records } of found) {
      expect(records).toEqual((await db.read((tx) => readExerciseProgress(tx, exercise))).records);
    }
  });
});

describe('insights', () => {
  const nutrition = () => core.db.read((tx) => readNutritionInsights(tx, TODAY));
  const aim = (daysAgo, protein) =>
    core.db.write((tx) =>
      writeTargets(tx, addDays(TODAY, -daysAgo), { kcal: 2500, protein, carbs: 0, fat: 0 }),
    );
  const training = async () => recoveryInsights(await recovery(), await core.db.read(readProgramme));

  test("nutrition needs three whole days, each held against that day's target", async () => {
    await aim(90, 100);
    await aim(30, 150);
    await aim(1, 180);
    await eat(core, TODAY, 2400, 10);
    await eat(core, addDays(TODAY, -1), 2400, 160);
    await eat(core, addDays(TODAY, -2), 300, 10);
    await eat(core, addDays(TODAY, -7), 2400, 140);
    await eat(core, addDays(TODAY, -8), 2400, 10);
    expect(await nutrition()).toEqual([]);
    await eat(core, addDays(TODAY, -3), 2700, null);
    expect(await nutrition()).toEqual([{ kind: 'kcal', average: 2500, target: 2500, days: 3 }]);
    await eat(core, addDays(TODAY, -4), 2500, 150);
    expect(await nutrition()).toContainEqual({ kind: 'protein', average: 150, target: 160, days: 3 });
  });

  test("the next routine's muscles are judged once there is recent training", async () => {
    const item = {
      exerciseId: BENCH,
      targetSets: 3,
      targetReps: '5',
      restSec: null,
      supersetGroup: null,
      note: null,
    };
    await addPlanWithRoutines(core, 'Plan', [{ name: 'Push', note: null, items: [item] }]);
    expect(await training()).toEqual([]);
    await train(0, SQUAT, fiveSets());
    expect(await training()).toEqual([{ kind: 'ready', routine: 'Push', lowest: 100 }]);
    await train(0, BENCH, fiveSets());
    await sleep(TODAY, 360, 'manual');
    expect(await training()).toMatchObject([
      { kind: 'tired', routine: 'Push', muscles: [{ group: 'chest', readiness: 58 }] },
      { kind: 'sleep', minutes: 360 },
    ]);
  });
});

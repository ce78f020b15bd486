import {
  listExercises,
  readCustomExercise,
  readLastTrained,
  removeCustomExercise,
  saveCustomExercise,
  updateExercise,
} from '@/services/training/exercises';
import { saveRoutine } from '@/services/training/routines';
import { insertWorkouts } from '@/services/training/write-workouts';
import type { ExerciseFacts } from '@/src/types/exercise-catalog';
import type { Workout } from '@/src/types/training';
import { createExerciseSearch, NO_FILTER, type ExerciseFilter } from '@/src/utils/training/exercise-search';
import { aRoutineItem } from '../../support/routines';
import { TEST_NOW, testCore, type TestCore } from '../../support/core';
import { aLift, aSet, aWorkout, BENCH } from '../../support/training';

const FACTS: ExerciseFacts = {
  name: 'Viking Press',
  primaryMuscles: ['shoulders'],
  secondaryMuscles: ['triceps'],
  equipment: 'machine',
  tracking: 'weight',
  liftsWholeBody: false,
};

let core: TestCore;
beforeEach(async () => {
  core = await testCore();
});

const log = (...workouts: Workout[]) => core.db.write((tx) => insertWorkouts(tx, workouts));
const train = (id: string, startedAt = TEST_NOW) => log(aWorkout([aLift(id, [aSet(50, 5)])], { startedAt }));
const stored = (id: string) => core.db.read((tx) => readCustomExercise(tx, id));

async function find(filter: Partial<ExerciseFilter>, replacingId?: string) {
  const exercises = await core.db.read(listExercises);
  const search = createExerciseSearch(
    { exercises, lastTrained: await core.db.read(readLastTrained) },
    { locale: 'en', keywordsOf: () => '', replacing: exercises.find(({ id }) => id === replacingId) },
  );
  return search({ ...NO_FILTER, ...filter }).map(({ id }) => id);
}

test.each([
  ['RDL', /^romanian-deadlift/],
  ['ohp', /^overhead-press/],
  ['bnech press barbell', /^bench-press-barbell$/],
  ['pullup', /^pull-up$/],
  ['Kniebeuge', /^squat/],
])('searching "%s" finds it first', async (query, id) => {
  expect((await find({ query }))[0]).toMatch(id);
});

test('"Trained before" holds finished, ticked lifts only, the latest first', async () => {
  await train(BENCH, TEST_NOW - 2);
  await train('pull-up', TEST_NOW - 1);
  await log(
    aWorkout([aLift('plank', [aSet(null, null, { done: false })])]),
    aWorkout([aLift('squat-barbell', [aSet(100, 5)])], { status: 'active', endedAt: null }),
  );
  expect(await find({ trainedOnly: true })).toEqual(['pull-up', BENCH]);
  expect(await find({ trainedOnly: true, muscle: 'chest' })).toEqual([BENCH]);
  expect(await find({ trainedOnly: true, equipment: 'bodyweight' })).toEqual(['pull-up']);
});

test('the variant that the user trains leads a search', async () => {
  await train('lateral-raise-cable');
  expect((await find({ query: 'lateral raise' }))[0]).toBe('lateral-raise-cable');
});

test('a swap offers trained exercises for the same muscle first, and never the same one', async () => {
  await train('incline-bench-press-dumbbell', TEST_NOW - 1);
  await train('squat-barbell');
  const chest = await find({ muscle: 'chest' }, BENCH);
  const offered = await find({}, BENCH);
  expect(offered[0]).toBe('incline-bench-press-dumbbell');
  expect(offered.slice(0, chest.length + 1)).toEqual([...chest, 'squat-barbell']);
  expect(offered).not.toContain(BENCH);
});

test('a swap offers the same movement on other equipment before other untrained exercises', async () => {
  const offered = await find({}, BENCH);
  expect(offered.slice(0, 4)).toContain('bench-press-dumbbell');
});

test('tracking can change until a workout uses the exercise; its name always can', async () => {
  const id = await saveCustomExercise(core, { ...FACTS, tracking: 'time' });
  await saveCustomExercise(core, FACTS, id);
  await train(id);
  await expect(saveCustomExercise(core, { ...FACTS, tracking: 'time' }, id)).rejects.toThrow(
    'trackingLocked',
  );
  await saveCustomExercise(core, { ...FACTS, name: 'Lever Press' }, id);
  expect(await stored(id)).toMatchObject({ name: 'Lever Press', tracking: 'weight', logged: true });
});

test('editing an exercise keeps its preferences', async () => {
  const id = await saveCustomExercise(core, FACTS);
  const preferences = {
    note: 'Seat 4',
    restSec: 0,
    unit: 'lb',
    stepLb: 2.5,
    suggestsProgression: false,
  } as const;
  await updateExercise(core, id, preferences);
  await saveCustomExercise(core, { ...FACTS, equipment: 'other' }, id);
  expect(await stored(id)).toMatchObject({ ...preferences, equipment: 'other' });
});

test('an unused exercise is deleted, and a used one archived', async () => {
  const [unused, trained, planned] = await Promise.all([1, 2, 3].map(() => saveCustomExercise(core, FACTS)));
  await train(trained!);
  await saveRoutine(core, { name: 'Push', note: null, items: [aRoutineItem(planned!)] });
  expect(await removeCustomExercise(core, unused!)).toBe('deleted');
  expect(await removeCustomExercise(core, trained!)).toBe('archived');
  expect(await removeCustomExercise(core, planned!)).toBe('archived');
  expect(await find({ archived: true })).toEqual([trained, planned]);
  expect((await find({})).filter((id) => [unused, trained, planned].includes(id))).toEqual([]);
});

test('a catalog exercise can be neither edited nor deleted', async () => {
  await expect(saveCustomExercise(core, FACTS, BENCH)).rejects.toThrow('notCustom');
  await expect(removeCustomExercise(core, BENCH)).rejects.toThrow('notCustom');
});

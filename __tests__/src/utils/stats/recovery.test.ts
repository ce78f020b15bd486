import { aLift, anExercise, aSet, aWorkout } from '../../../support/training';
import { TEST_NOW } from '../../../support/core';
import { HOUR_MS } from '@/src/utils/local-day';
import { recoveryAt } from '@/src/utils/stats/recovery';

const press = anExercise({ secondaryMuscles: ['triceps_brachii'] });
const times = (count, changes = {}, weightKg = 80) =>
  Array.from({ length: count }, () => aSet(weightKg, 8, changes));

function readiness(
  sets,
  { hours = 0, group = 'chest', sleepMin = null, exercise = press, workout = {} } = {},
) {
  const done = aWorkout([aLift(exercise.id, sets)], { startedAt: TEST_NOW - HOUR_MS, ...workout });
  const { muscles } = recoveryAt(TEST_NOW + hours * HOUR_MS, [done], { [exercise.id]: exercise }, sleepMin);
  return muscles.find((muscle) => muscle.group === group).readiness;
}

test.each([
  ['10 sets at RPE 9', times(10, { rpe: 9 }), {}, [29, 47, 65, 80, 89, 100]],
  ['the same for a secondary muscle', times(10, { rpe: 9 }), { group: 'triceps' }, [54, 71, 84, 92, 96, 100]],
  ['the same after 6 h of sleep', times(10, { rpe: 9 }), { sleepMin: 360 }, [24, 42, 60, 75, 84, 95]],
  ['3 unloaded sets at RIR 2', times(3, { rir: 2 }, null), {}, [75, 86, 93, 97, 98, 100]],
  ['3 heavy sets at RIR 2', times(3, { rir: 2 }, 180), {}, [75, 86, 93, 97, 98, 100]],
  ['5 unrated sets', times(5), {}, [63, 78, 88, 94, 97, 100]],
  [
    '3 sets and 2 drops at RPE 10',
    [...times(3, { rpe: 10 }), ...times(2, { rpe: 10, type: 'drop' })],
    {},
    [58, 75, 86, 93, 97, 100],
  ],
  ['20 sets at RPE 10', times(20, { rpe: 10 }), {}, [11, 21, 36, 54, 72, 100]],
  ['warm-ups after 4 h of sleep', times(3, { type: 'warmup' }), { sleepMin: 240 }, [90, 90, 90, 90, 90, 90]],
])('%s, after 0, 24, 48, 72, 96 and 168 hours', (_name, sets, options, expected) => {
  expect([0, 24, 48, 72, 96, 168].map((hours) => readiness(sets, { ...options, hours }))).toEqual(expected);
});

test('unticked and zero-rep sets tire nothing, and a long night adds nothing', () => {
  expect(readiness([...times(5, { done: false }), aSet(80, 0)], { sleepMin: 600 })).toBe(100);
});

test('a muscle that is listed twice counts once, as primary', () => {
  const exercise = anExercise({
    primaryMuscles: ['chest', 'pecs_clavicular'],
    secondaryMuscles: ['pectoralis_minor'],
  });
  expect(readiness(times(5), { exercise })).toBe(63);
});

test('readiness stops at zero', () => {
  expect(readiness(times(60, { rpe: 10 }), { sleepMin: 0 })).toBe(0);
});

test("a set counts from its own time, else the workout's end, else its start", () => {
  const startedAt = TEST_NOW - 48 * HOUR_MS;
  const workout = { startedAt, endedAt: TEST_NOW };
  expect(readiness(times(5, { completedAt: TEST_NOW - 24 * HOUR_MS }), { workout })).toBe(78);
  expect(readiness(times(5), { workout })).toBe(63);
  expect(readiness(times(5), { workout: { startedAt, endedAt: null } })).toBe(88);
});

test('sets entered today for an earlier workout count from that workout', () => {
  const workout = { startedAt: TEST_NOW - 49 * HOUR_MS };
  expect(readiness(times(5, { completedAt: TEST_NOW }), { workout })).toBe(88);
});

test('a workout dated in the future tires nothing yet', () => {
  expect(readiness(times(5), { hours: -24 })).toBe(100);
});

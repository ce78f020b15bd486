import { compareSets, counterpartsOf } from '@/src/utils/training/last-time';
import { recordFlags } from '@/src/utils/training/live-records';
import { loadBar } from '@/src/utils/training/plates';
import { prefilledLift } from '@/src/utils/training/prefill';
import { NO_BESTS } from '@/src/utils/training/records';
import { changeType, followersOf, withWarmUps } from '@/src/utils/training/set-edits';
import { nextSlot, setSequence } from '@/src/utils/training/set-order';
import { leaveSuperset, linkWithNext, supersetLabels } from '@/src/utils/training/supersets';
import { shiftRest, swapLift, tickSet, untickSet } from '@/src/utils/training/workout-edits';
import { settingsSchema } from '@/src/validators/settings';
import { aLift, anExercise, aSet, aWorkout } from '../../../support/training';

const open = (id, type = 'working', kg = 60) => aSet(kg, 8, { id, type, done: false });
const running = (...lifts) => aWorkout(lifts, { status: 'active', endedAt: null });
const shown = ({ sets }) => sets.map(({ type, weightKg, reps }) => `${type} ${weightKg}×${reps}`);
const GYM = settingsSchema.shape.platesKg.parse(undefined);
let ids = 0;
const newId = () => `id${ids++}`;

describe('the dock', () => {
  /** Logs every set that the dock offers; a bar marks each rest. */
  function logAll(workout, firstSetId?) {
    const order = [];
    let slot =
      setSequence(workout.lifts).find(({ set }) => set.id === firstSetId) ??
      nextSlot(setSequence(workout.lifts));
    for (let now = 1; slot; now++, slot = nextSlot(setSequence(workout.lifts))) {
      workout = tickSet(workout, slot.lift.id, slot.set.id, now, 90);
      order.push(slot.set.id + (workout.restEndsAt ? ' |' : ''));
    }
    return order.join(' ');
  }

  test('alternates in a superset, and rests after the round but not before a drop', () => {
    const first = aLift('a', [open('aw', 'warmup'), open('a1'), open('a2'), open('ad', 'drop')], {
      supersetGroup: 1,
    });
    const second = aLift('b', [open('b1'), open('b2'), open('b3')], { supersetGroup: 1 });
    const alone = aLift('c', [open('c1'), open('cd', 'drop')]);
    expect(logAll(running(first, second, alone))).toBe('aw | a1 b1 | a2 ad b2 | b3 | c1 cd |');
  });

  test('stays with an exercise taken out of order, and leaves a skipped warm-up to the end', () => {
    const workout = running(
      aLift('a', [open('a1')]),
      aLift('b', [open('bw', 'warmup'), open('b1'), open('b2')]),
    );
    expect(logAll(workout, 'b1')).toBe('b1 | b2 | a1 | bw |');
  });

  test('a rest can be moved, and ends when its set is unticked', () => {
    const lift = aLift('a', [open('a1')]);
    const resting = tickSet(running(lift), lift.id, 'a1', 1000, 60);
    expect(shiftRest(resting, 15, 2000).restEndsAt).toBe(76_000);
    expect(shiftRest(resting, -15, 55_000).restEndsAt).toBe(55_000);
    expect(untickSet(resting, lift.id, 'a1').restEndsAt).toBeNull();
  });
});

describe('prefill', () => {
  const lastTime = [
    aSet(40, 10, { type: 'warmup' }),
    aSet(80, 10, { rpe: 8 }),
    aSet(60, 6, { type: 'drop' }),
    aSet(80, 9, { rir: 1 }),
  ];
  const prefill = (targetSets, past) =>
    prefilledLift(
      { exerciseId: 'a', targetSets, targetReps: '6-10', restSec: null, supersetGroup: null },
      anExercise(),
      past,
      newId,
    );

  test('follows last time set by set, to the planned count, without its effort', () => {
    expect(shown(prefill(3, lastTime))).toEqual([
      'warmup 40×10',
      'working 80×10',
      'drop 60×6',
      'working 80×9',
      'working 80×9',
    ]);
    expect(shown(prefill(1, lastTime))).toEqual(['warmup 40×10', 'working 80×10', 'drop 60×6']);
    expect(prefill(3, lastTime).sets.filter(({ rpe, rir, done }) => rpe ?? rir ?? done)).toEqual([]);
  });

  test('starts at the bottom of the range the first time', () => {
    expect(shown(prefill(2, []))).toEqual(['working null×6', 'working null×6']);
  });

  test('an added warm-up does not shift the comparison', () => {
    const today = [open('w1', 'warmup'), open('w2', 'warmup'), open('1', 'failure')];
    expect(counterpartsOf(today, lastTime)).toEqual([lastTime[0], undefined, lastTime[1]]);
  });
});

test('a weight carries to later unticked sets that had the same one', () => {
  const sets = [open('earlier'), open('leader'), aSet(60, 8), open('backOff', 'working', 50), open('same')];
  expect(followersOf(aLift('a', sets), sets[1], 'weightKg')).toEqual(['same']);
});

test('failure fills in RIR 0 only on an unrated set', () => {
  const failed = (set) => changeType(aLift('a', [set]), set, 'failure').sets[0];
  expect(failed(aSet(60, 8))).toMatchObject({ rir: 0, rpe: null });
  expect(failed(aSet(60, 8, { rpe: 9.5 }))).toMatchObject({ rir: null, rpe: 9.5 });
});

test('a swap leaves ticked sets with the exercise they were done on', () => {
  const old = aLift('old', [aSet(60, 8), open('2')]);
  const { lifts } = swapLift(running(old), old, aLift('new', [open('n')]));
  expect(lifts.map(({ exerciseId, sets }) => [exerciseId, sets.length])).toEqual([
    ['old', 1],
    ['new', 1],
  ]);
});

test('supersets are linked, labelled and dissolved', () => {
  const linked = linkWithNext(linkWithNext(Array(4).fill({ supersetGroup: null }), 0), 2);
  expect(supersetLabels(linked)).toEqual(['A1', 'A2', 'B1', 'B2']);
  expect(supersetLabels(leaveSuperset(linked, 0))).toEqual([null, null, 'A1', 'A2']);
});

test.each([
  [[60, 12], 'same'],
  [[60, 13], 'better'],
  [[60, 11], 'worse'],
  [[62.5, 8], 'better'],
  [[62.5, 5], 'worse'],
  [[57.5, 12], 'worse'],
  [[57.5, 16], 'better'],
])('%j against 60 × 12 in 8–12 is %s', ([kg, reps], verdict) => {
  expect(compareSets(aSet(kg, reps), aSet(60, 12), anExercise(), { min: 8, max: 12 })).toBe(verdict);
});

test('a record is marked once, and never on a tie, a warm-up or the first workout', () => {
  const sets = [aSet(120, 1, { type: 'warmup' }), aSet(100, 5), aSet(102.5, 5), aSet(102.5, 5)];
  const before = { ...NO_BESTS, topWeightKg: 100, oneRepMaxKg: 100 * (1 + 5 / 30) };
  expect(recordFlags(sets, anExercise(), null, before)).toEqual([false, false, true, false]);
  expect(recordFlags(sets, anExercise(), null, NO_BESTS)).not.toContain(true);
});

describe('plates', () => {
  test('the heaviest plates that make the weight', () => {
    expect(loadBar(80, GYM)).toEqual({ total: 80, perSide: [25, 5] });
    expect(loadBar(142.5, GYM).perSide).toEqual([25, 25, 10, 1.25]);
  });

  test('a home gym gets an exact match where one exists, else the nearest', () => {
    const home = {
      bar: 20,
      plates: [
        { weight: 20, pairs: 1 },
        { weight: 15, pairs: 2 },
      ],
    };
    expect(loadBar(80, home).perSide).toEqual([15, 15]);
    expect([10, 70, 76, 500].map((kg) => loadBar(kg, home).total)).toEqual([20, 60, 80, 120]);
  });

  test('warm-ups are loadable, and replace unticked ones', () => {
    const lift = aLift('a', [open('old', 'warmup', 33), open('1', 'working', 102.5)]);
    expect(shown(withWarmUps(lift, anExercise(), 'kg', GYM, newId))).toEqual([
      'warmup 20×10',
      'warmup 50×6',
      'warmup 72.5×4',
      'warmup 87.5×2',
      'working 102.5×8',
    ]);
    expect(() => withWarmUps(aLift('a', [open('1', 'working', 20)]), anExercise(), 'kg', GYM, newId)).toThrow(
      'tooLightToWarmUp',
    );
  });
});

import fc from 'fast-check';
import { EQUIPMENT_KINDS } from '@/src/types/training';
import { stepOf } from '@/src/utils/training/exercise-rules';
import { suggestNext } from '@/src/utils/training/progression';
import { toKg } from '@/src/utils/units';
import { anExercise, aSet } from '../../../support/training';

const sets = (kg, reps, changes = {}) => reps.map((count) => aSet(kg, count, changes));

function suggest(history, { exercise = {}, ...input } = {}) {
  return suggestNext({
    exercise: anExercise(exercise),
    unit: 'kg',
    daysOff: 3,
    targetSets: 3,
    targetReps: '8-12',
    cutting: false,
    history: history.map((past) => ({ date: '2024-01-01', sets: past })),
    ...input,
  });
}

const written = (suggestion) => suggestion.sets.map(({ load, reps }) => `${load}×${reps}`).join(' ');
const thrice = (set) => [set, set, set].join(' ');
const TOP = [12, 12, 12];
const STALLED = Array(4).fill(sets(100, [10, 9, 8]));
const ASSISTED = { exercise: { tracking: 'assisted', equipment: 'machine' } };

test.each([
  ['reps rise inside the range', [sets(60, [10, 9, 8])], {}, '60×11 60×10 60×9'],
  ['the top of the range adds a step', [sets(60, TOP, { rir: 2 })], {}, thrice('62.5×8')],
  ['pounds step in pounds', [sets(toKg(135, 'lb'), TOP)], { unit: 'lb' }, thrice('140×8')],
  ['easy sets add two steps', [sets(100, TOP, { rir: 4 })], {}, thrice('105×8')],
  ['nothing in reserve repeats', [sets(60, TOP, { rir: 0 })], {}, thrice('60×12')],
  ['a skipped set repeats', [sets(60, [12, 12])], {}, '60×12 60×12'],
  ['one miss aims for the range', [sets(80, [8, 7, 6])], {}, '80×9 80×8 80×8'],
  ['two misses step back', [sets(80, [8, 7, 6]), sets(80, [8, 7, 6])], {}, thrice('72.5×8')],
  ['a stall steps back', STALLED, {}, thrice('90×8')],
  ['a month off steps back', [sets(100, TOP)], { daysOff: 30 }, thrice('90×8')],
  [
    'a big dumbbell step needs more reps',
    [sets(10, TOP)],
    { exercise: { equipment: 'dumbbell' } },
    thrice('10×13'),
  ],
  [
    'bodyweight gains a load',
    [sets(null, TOP)],
    { exercise: { tracking: 'bodyweight', equipment: 'bodyweight' } },
    thrice('2.5×8'),
  ],
  ['assistance falls', [sets(null, TOP, { assistanceKg: 30 })], ASSISTED, thrice('25×8')],
  [
    'ramp and back-off sets keep their ratio',
    [[aSet(120, 5), aSet(140, 5), aSet(110, 8)]],
    { targetReps: '3-5' },
    '122.5×5 142.5×3 112.5×8',
  ],
  ['kilograms convert to a step in pounds', [sets(100, TOP)], { unit: 'lb' }, thrice('225×8')],

  ['two weeks off repeat', [sets(100, TOP)], { daysOff: 14 }, thrice('100×12')],
  ['eight weeks off step back further', [sets(100, TOP)], { daysOff: 56 }, thrice('80×8')],
  ['RPE 10 twice still increases', [sets(60, TOP, { rpe: 10 }), sets(60, TOP)], {}, thrice('62.5×8')],
  ['a stall in a cut holds', STALLED, { cutting: true }, '100×10 100×9 100×8'],
  ['a second miss with more reps holds', [sets(80, [8, 8, 7]), sets(80, [8, 7, 6])], {}, '80×9 80×9 80×8'],
  ['nothing goes below the empty bar', [sets(20, TOP)], { daysOff: 60 }, thrice('20×8')],
  [
    'a layoff adds one step of assistance',
    [sets(null, TOP, { assistanceKg: 30 })],
    { ...ASSISTED, daysOff: 60 },
    thrice('35×8'),
  ],
  ["the exercise's own step is used", [sets(60, TOP)], { exercise: { stepKg: 1 } }, thrice('61×8')],
  [
    'warm-ups and drops are ignored',
    [[aSet(40, 5, { type: 'warmup' }), ...sets(60, TOP), aSet(40, 6, { type: 'drop' })]],
    {},
    thrice('62.5×8'),
  ],
])('%s', (_name, history, input, expected) => {
  expect(written(suggest(history, input))).toBe(expected);
});

test('there is no suggestion without history, or when it is switched off', () => {
  expect(suggest([])).toBeNull();
  expect(suggest([sets(60, TOP)], { exercise: { suggestsProgression: false } })).toBeNull();
});

test('a changed weight is a multiple of the step, and everything stays within the limits', () => {
  const load = fc.oneof(
    fc.constantFrom(0, 20, 60, 1000),
    fc.integer({ min: 0, max: 100_000 }).map((value) => value / 100),
  );
  const session = fc.array(
    fc.record({ load, reps: fc.constantFrom(0, 5, 8, 12, 15, 999), rir: fc.constantFrom(null, 0, 5) }),
    { minLength: 1, maxLength: 4 },
  );
  const step = fc.constantFrom(null, 0.5, 1.25, 3, 7.5);
  const exercise = fc.record({
    tracking: fc.constantFrom('weight', 'bodyweight', 'assisted'),
    equipment: fc.constantFrom(...EQUIPMENT_KINDS),
    stepKg: step,
    stepLb: step,
  });
  const input = fc.record({
    exercise,
    unit: fc.constantFrom('kg', 'lb'),
    daysOff: fc.constantFrom(3, 3, 20, 30, 90),
    targetSets: fc.constant(1),
  });
  fc.assert(
    fc.property(session, fc.integer({ min: 1, max: 4 }), input, (past, times, options) => {
      const history = Array(times).fill(
        past.map(({ load: kg, reps, rir }) => aSet(kg, reps, { assistanceKg: kg, rir })),
      );
      const unchanged = suggest(history, { ...options, daysOff: 14 }).sets;
      suggest(history, options).sets.forEach((target, index) => {
        const steps = target.load / stepOf(anExercise(options.exercise), options.unit);
        if (target.load !== unchanged[index].load) expect(steps).toBeCloseTo(Math.round(steps), 6);
        expect(target.load).toBeGreaterThanOrEqual(0);
        expect(toKg(target.load, options.unit)).toBeLessThanOrEqual(1000);
        expect(target.reps).toBeLessThanOrEqual(999);
      });
    }),
    { seed: 3, numRuns: 2000 },
  );
});

import fc from 'fast-check';
import { MUSCLE_GROUPS } from '@/constants/muscles';
import type { ExerciseFacts } from '@/src/types/exercise-catalog';
import { MICRO_KEYS } from '@/src/types/nutrition';
import { EQUIPMENT_KINDS, TRACKING_KINDS } from '@/src/types/training';

export const SLED: ExerciseFacts = {
  name: 'Sled Drag',
  primaryMuscles: ['quads', 'glutes'],
  secondaryMuscles: [],
  equipment: 'other',
  tracking: 'distance',
  liftsWholeBody: false,
};

const awkward = fc.constantFrom(
  '{"a": 1}',
  '[A] Push',
  '=1+1',
  'a\n> b',
  'gymlog://transfer/receive?data=x.y',
  '__proto__',
);
const words = fc
  .oneof(awkward, fc.string({ unit: 'grapheme', minLength: 1, maxLength: 12 }))
  .map((text) => text.replaceAll('\0', '').trim() || 'x');
const amount = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const plain = { noNullPrototype: true };
const muscles = fc.uniqueArray(fc.constantFrom(...MUSCLE_GROUPS), { maxLength: 3 });

export const anyExerciseFacts = fc.record(
  {
    name: words,
    primaryMuscles: muscles,
    secondaryMuscles: muscles,
    equipment: fc.constantFrom(...EQUIPMENT_KINDS),
    tracking: fc.constantFrom(...TRACKING_KINDS),
    liftsWholeBody: fc.constant(false),
  },
  plain,
);

/** `pick` chooses among the exercises that the test has. */
export const anyRoutine = fc.record({
  name: words,
  note: fc.option(words),
  items: fc.array(
    fc.record({
      pick: fc.nat(),
      targetSets: fc.integer({ min: 1, max: 50 }),
      targetReps: fc.constantFrom('', '5', '8-12', 'AMRAP'),
      restSec: fc.option(fc.nat(3600)),
      supersetGroup: fc.option(fc.nat(1), { freq: 2 }),
      note: fc.option(words),
    }),
    { minLength: 1, maxLength: 6 },
  ),
});

const anyFoodValues = fc.record({
  name: words,
  brand: fc.option(words),
  kcal100: fc.option(amount(0, 900)),
  protein100: fc.option(amount(0, 40)),
  carbs100: fc.option(amount(0, 40)),
  fat100: fc.option(amount(0, 20)),
  micros: fc.dictionary(fc.constantFrom(...MICRO_KEYS), amount(0, 5000), { maxKeys: 4, ...plain }),
  servingG: fc.option(amount(0.1, 5000)),
  portions: fc.array(fc.record({ name: words, grams: amount(1, 500) }, plain), { maxLength: 2 }),
});

export const anyRecipe = fc.record({
  name: words,
  servings: fc.integer({ min: 1, max: 200 }),
  cookedWeightG: fc.option(amount(5, 50_000)),
  ingredients: fc.uniqueArray(fc.record({ values: anyFoodValues, grams: amount(0.1, 10_000) }), {
    minLength: 1,
    maxLength: 5,
    selector: ({ values }) => values.name.toLowerCase(),
  }),
});

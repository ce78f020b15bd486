import fc from 'fast-check';
import {
  basisOf,
  basisOfEntry,
  countInUnit,
  helpingOf,
  nutrientsOfIngredients,
} from '@/src/utils/nutrition/helpings';
import { dailyAverageOf, totalOf } from '@/src/utils/nutrition/nutrient-sums';
import { mealAt } from '@/src/utils/nutrition/usual-foods';
import { aFood } from '../../support/diary';

const food = aFood('Bread', { fat100: null, servingG: 60, portions: [{ name: 'slice', grams: 35 }] });
const basis = basisOf({ kind: 'food', food });

test.each([
  ['g', 2],
  ['oz', 56.699],
  ['serving', 120],
  ['slice', 70],
])('two of %s weigh %d g, and an unknown nutrient stays unknown', (unit, grams) => {
  const helping = helpingOf(basis, { count: 2, unit });
  expect(helping.grams).toBeCloseTo(grams, 3);
  expect(helping.kcal).toBeCloseTo(2 * grams, 2);
  expect(helping.fat).toBeNull();
});

test('rescaling an entry gives what logging the new amount would', () => {
  const count = fc.double({ min: 0.1, max: 200, noNaN: true });
  fc.assert(
    fc.property(count, count, fc.constantFrom('g', 'oz', 'serving', 'slice'), (first, second, unit) => {
      const rescaled = helpingOf(basisOfEntry(helpingOf(basis, { count: first, unit })), {
        count: second,
        unit,
      });
      const direct = helpingOf(basis, { count: second, unit });
      expect(rescaled.kcal).toBeCloseTo(direct.kcal, 4);
      expect(rescaled.grams).toBeCloseTo(direct.grams, 4);
    }),
    { seed: 4 },
  );
});

test('a change of unit keeps the weight, or starts at one portion', () => {
  expect(countInUnit(basis, { count: 2, unit: 'slice' }, 'g')).toBe(70);
  expect(countInUnit(basis, { count: 100, unit: 'g' }, 'oz')).toBe(3.53);
  expect(countInUnit(basis, { count: 100, unit: 'g' }, 'slice')).toBe(1);
});

test("a recipe's nutrient is unknown when one ingredient lacks it, except caffeine", () => {
  const coffee = aFood('Coffee', { micros: { caffeineMg: 40, ironMg: 1 } });
  expect(
    nutrientsOfIngredients([
      { food, grams: 100 },
      { food: coffee, grams: 200 },
    ]),
  ).toEqual({ kcal: 600, protein: 30, carbs: 60, fat: null, micros: { caffeineMg: 80 } });
});

test('totals count what is missing, and averages leave out days without entries', () => {
  const entry = (date, kcal) => ({ date, kcal, protein: null, carbs: null, fat: null, micros: {} });
  const entries = [entry('2024-01-08', 300), entry('2024-01-08', null), entry('2024-01-11', 500)];
  expect(totalOf(entries, 'kcal')).toEqual({ value: 800, missing: 1 });
  expect(totalOf(entries, 'fibreG')).toEqual({ value: null, missing: 3 });
  expect(dailyAverageOf(entries, 'kcal')).toEqual({ value: 400, missing: 1 });
});

test('the hour suggests the meal', () => {
  expect([1, 7, 12, 16, 19].map((hour) => mealAt(hour * 60))).toEqual([
    'snack',
    'breakfast',
    'lunch',
    'snack',
    'dinner',
  ]);
});

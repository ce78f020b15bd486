import fc from 'fast-check';
import { editedKg, fromKg, limitsIn, toKg } from '@/src/utils/units';

const typed = fc.integer({ min: 0, max: 220_000 }).map((hundredths) => hundredths / 100);
const unit = fc.constantFrom('kg', 'lb');

test('a typed weight reads back as typed', () => {
  expect(fromKg(toKg(225, 'lb'), 'lb')).toBe(225);
  fc.assert(
    fc.property(typed, unit, (value, typedIn) => fromKg(toKg(value, typedIn), typedIn) === value),
    { seed: 1, numRuns: 2000 },
  );
});

test('saving an untouched field, in any run of units, never moves the stored weight', () => {
  fc.assert(
    fc.property(typed, unit, fc.array(unit), (value, typedIn, switches) => {
      const stored = toKg(value, typedIn);
      return switches.reduce((kg, shownIn) => editedKg(fromKg(kg, shownIn), shownIn, kg), stored) === stored;
    }),
    { seed: 2 },
  );
});

test('the heaviest weight in pounds is within the limit in kilograms', () => {
  expect(limitsIn({ min: 0, max: 1000 }, 'lb')).toEqual({ min: 0, max: 2204.62 });
});

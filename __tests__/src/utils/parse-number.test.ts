import { parseNumber } from '@/src/utils/parse-number';

const WEIGHT = { min: 0, max: 1000 };
const KCAL = { min: 500, max: 20_000 };

test.each([
  ['82,5', WEIGHT, 82.5],
  ['82.5', WEIGHT, 82.5],
  [' 82, ', WEIGHT, 82],
  [',5', WEIGHT, 0.5],
  ['0', WEIGHT, 0],
  ['', WEIGHT, null],
  ['102.058', WEIGHT, 102.058],
  ['2,500', KCAL, 2500],
  ['2.500', KCAL, 2500],
  ['2 500', KCAL, 2500],
  ['1.234,5', KCAL, 1234.5],
  ['1,234.5', KCAL, 1234.5],
])('%j in %j is %j', (text, range, value) => {
  expect(parseNumber(text, range)).toEqual({ value });
});

test.each([
  ['abc', WEIGHT, 'notANumber'],
  ['1e3', WEIGHT, 'notANumber'],
  ['8.2.5', WEIGHT, 'notANumber'],
  ['-1', WEIGHT, 'range'],
  ['1000.1', WEIGHT, 'range'],
  ['1,000', WEIGHT, 'ambiguousNumber'],
  ['8.5', { ...WEIGHT, step: 1 }, 'wholeNumber'],
  ['8.2', { min: 1, max: 10, step: 0.5 }, 'step'],
])('%j in %j is refused: %s', (text, range, reason) => {
  expect(parseNumber(text, range).error?.key).toBe(`validation.${reason}`);
});

import { formatterFor } from '@/src/utils/format';
import { blankLabel, energyDoubt, foodOfLabel, reasonToReview } from '@/src/utils/nutrition/food-label';
import { formOfLabel, labelSchema } from '@/src/validators/food-label';

const nutrients = (kcal, protein, carbs, fat, micros = {}) => ({ kcal, protein, carbs, fat, micros });
const submit = (typed, initial = blankLabel({ name: 'Bar' })) =>
  labelSchema(initial).safeParse({ ...formOfLabel(initial, formatterFor('de').editable), ...typed });

test('a label per serving in kJ is stored per 100 g in kcal, and empty stays unknown', () => {
  const { data } = submit({
    basis: 'perServing',
    serving: '50',
    energyUnit: 'kJ',
    energy: '836,8',
    protein: '20',
    fat: '0',
    saltG: '0,025',
    barcode: '042100005264',
  });
  const food = foodOfLabel(data, { id: 'a', source: 'custom' });
  expect(food).toMatchObject({
    kcal100: expect.closeTo(400),
    protein100: 40,
    carbs100: null,
    fat100: 0,
    servingG: 50,
    brand: null,
    barcode: '0042100005264',
  });
  expect(food.micros).toEqual({ saltG: 0.05 });
});

test('saving untouched fields rewrites nothing', () => {
  const initial = blankLabel({
    name: 'Corn',
    servingG: 21.666,
    nutrients: nutrients(22.13193, 1.485, 3.7, 0, { saltG: 0.004 }),
  });
  expect(submit({}, initial).data).toEqual(initial);
});

test.each([
  [{ name: ' ' }, 'name'],
  [{ barcode: '123' }, 'barcode'],
  [{ basis: 'perServing' }, 'serving'],
  [{ serving: '0' }, 'serving'],
  [{ energy: '1550' }, 'energy'],
  [{ protein: '13', carbs: '590' }, 'carbs'],
  [{ fat: '-1' }, 'fat'],
])('%j is refused beside %s', (typed, field) => {
  expect(submit(typed).error.issues.map(({ path }) => path[0])).toEqual([field]);
});

test.each([
  ['oats', nutrients(370, 13, 59, 7), null],
  ['bran, with fibre counted as carbs', nutrients(216, 16, 65, 4, { fibreG: 43 }), null],
  ['a diet drink', nutrients(1, 0, 0, 0), null],
  ['energy that an unknown macro explains', nutrients(400, 10, null, 2), null],
  ['too little energy', nutrients(197, 7, 67, 19), 'mismatch'],
  ['too little for the known macros alone', nutrients(50, null, 60, null), 'mismatch'],
  ['kJ typed as kcal', nutrients(286, 3.4, 4.7, 4), 'mismatch'],
  ['more than fat', nutrients(950, 0, 0, 100), 'tooDense'],
])('energy check: %s', (_, per100, doubt) => expect(energyDoubt(per100)).toBe(doubt));

test('only a complete, plausible product skips the form', () => {
  const oats = blankLabel({ name: 'Oats', nutrients: nutrients(370, 13, 59, 7) });
  const changes = [
    {},
    { name: '' },
    { basis: 'perServing' },
    { nutrients: nutrients(370, null, 59, 7) },
    { nutrients: nutrients(90, 13, 59, 7) },
  ];
  expect(changes.map((change) => reasonToReview({ ...oats, ...change }))).toEqual([
    null,
    'incomplete',
    'incomplete',
    'incomplete',
    'doubtful',
  ]);
});

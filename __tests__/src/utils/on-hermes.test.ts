import { runOnHermes } from '@/scripts/support/hermes';
import { addDays, HOUR_MS } from '@/src/utils/local-day';
import { settingsSchema } from '@/src/validators/settings';
import { people } from '../../fixtures/maintenance.json';
import { TEST_NOW } from '../../support/core';
import { run } from '../../support/formula-calls';
import { aLift, anExercise, aSet, aWorkout } from '../../support/training';

const exercise = anExercise();
const lifts = [1, 1, null].map((supersetGroup) =>
  aLift(
    exercise.id,
    Array.from({ length: 12 }, (_, index) =>
      aSet(60 + index, 8, { rpe: 8, type: index % 3 === 2 ? 'drop' : 'working' }),
    ),
    { supersetGroup },
  ),
);
const dated = (values, field) =>
  values.flatMap((value, day) =>
    value === null ? [] : { date: addDays('2024-01-01', day), [field]: value },
  );

const progressions = ['barbell', 'dumbbell', 'machine'].flatMap((equipment) =>
  [
    [12, 12, 12],
    [8, 7, 6],
    [10, 9, 8],
  ].flatMap((reps) =>
    [
      ['kg', 3],
      ['lb', 3],
      ['kg', 30],
    ].map(([unit, daysOff]) => {
      const history = Array(4).fill({ date: '2024-01-01', sets: reps.map((count) => aSet(80, count)) });
      return [
        'suggestNext',
        {
          exercise: { ...exercise, equipment },
          unit,
          daysOff,
          history,
          targetSets: 3,
          targetReps: '8–12',
          cutting: false,
        },
      ];
    }),
  ),
);

const calls = [
  ...progressions,
  ...['82,5', '1.234,5', '2\u00a0500', '1,000', '1e3', ''].map((text) => [
    'parseNumber',
    text,
    { min: 0, max: 5000 },
  ]),
  ...['2024-13-40', '2023-02-29', '2024-02-29'].map((date) => ['isLocalDate', date]),
  ['addDays', '2024-02-28', 2],
  ['weekStartOf', '2023-01-01'],
  ['localDateOf', Date.UTC(2024, 2, 9, 23, 30), 60],
  ['loadBar', 143, settingsSchema.parse({}).platesKg],
  ['setSequence', lifts],
  ['bestsOf', lifts[0].sets, exercise, null],
  ['recoveryAt', TEST_NOW + 24 * HOUR_MS, [aWorkout(lifts)], { [exercise.id]: exercise }, 360],
  ...people.slice(0, 10).map(({ weight, kcal }) => [
    'maintenance',
    {
      profile: { sex: 'male', birthYear: 1990, heightCm: 180, startWeightKg: null },
      firstDay: '2024-01-01',
      weights: dated(weight, 'weightKg'),
      totals: dated(kcal, 'value'),
    },
    '2024-04-30',
  ]),
];

// The Hermes VM on npm is built for x86-64 only.
(process.arch === 'x64' ? test : test.skip)("the formulas give Node's results on Hermes", () => {
  expect(runOnHermes('__tests__/support/formula-calls.ts', calls)).toEqual(run(calls));
});

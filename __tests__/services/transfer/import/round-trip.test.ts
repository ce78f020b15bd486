import fc from 'fast-check';
import type { Core } from '@/services/core';
import { insertWorkouts } from '@/services/training/write-workouts';
import { exportCsv, exportWorkouts } from '@/services/transfer/export/export-files';
import { readBundle } from '@/services/transfer/export/read-bundle';
import { SET_TYPES } from '@/src/types/training';
import { DAY_MS, localDateOf } from '@/src/utils/local-day';
import { workoutJson } from '@/src/utils/transfer/export/workout-json';
import { toKg } from '@/src/utils/units';
import { TEST_NOW, testCore } from '../../../support/core';
import { importText } from '../../../support/imports';
import { aLift, aSet, aWorkout, BENCH } from '../../../support/training';

const optional = <T>(value: fc.Arbitrary<T>) => fc.option(value, { freq: 3 });
const pieces = fc.constantFrom(
  '=SUM(A1)',
  '+',
  '-',
  '@',
  "'",
  '"',
  ',',
  ';',
  ' ',
  '\n',
  '\\n',
  'Übung',
  '重',
  '{"id":',
  '1,5',
);
const text = optional(
  fc.array(pieces, { minLength: 1, maxLength: 5 }).map((parts) => parts.join('').trim() || '=1'),
);
const weight = fc
  .tuple(fc.integer({ min: 0, max: 1600 }), fc.constantFrom('kg', 'lb'))
  .map(([quarters, unit]) => toKg(quarters / 4, unit));
const reps = fc.integer({ min: 0, max: 999 });
const effort = fc.constantFrom({}, { rpe: 8.5 }, { rpe: 10 }, { rir: 0 }, { rir: 3 });
const seconds = fc.integer({ min: 1, max: 7200 });

const liftOf = (exerciseId: string, values: fc.Arbitrary<object>) =>
  fc
    .tuple(
      fc.array(fc.tuple(values, effort, fc.constantFrom(...SET_TYPES)), { minLength: 1, maxLength: 4 }),
      text,
      optional(fc.constantFrom(0, 90, 180)),
    )
    .map(([sets, note, restSec]) =>
      aLift(
        exerciseId,
        sets.map(([amounts, felt, type]) => aSet(null, null, { ...amounts, ...felt, type })),
        { note, restSec },
      ),
    );
const lift = fc.oneof(
  liftOf(BENCH, fc.record({ weightKg: weight, reps })),
  liftOf('pull-up', fc.record({ weightKg: fc.constantFrom(null, 12.5), reps })),
  liftOf('pull-up-assisted', fc.record({ assistanceKg: weight, reps })),
  liftOf('plank', fc.record({ durationSec: seconds })),
  liftOf('treadmill', fc.record({ durationSec: seconds, distanceM: fc.constantFrom(400, 1609.344) })),
);
const history = fc
  .array(
    fc.record({
      lifts: fc.array(lift, { minLength: 1, maxLength: 4 }),
      name: text,
      note: text,
      second: seconds,
      utcOffsetMin: fc.constantFrom(-480, 0, 345),
    }),
    { minLength: 1, maxLength: 4 },
  )
  .map((workouts) =>
    workouts.map(({ lifts, second, ...fields }, day) => {
      const startedAt = TEST_NOW - (day + 1) * DAY_MS + second * 1000;
      return aWorkout(lifts, { ...fields, startedAt, date: localDateOf(startedAt, fields.utcOffsetMin) });
    }),
  );

async function contentOf({ db }: Core, unkept: string[]) {
  const { workouts } = await db.read((tx) => readBundle(tx, { from: '' }));
  return JSON.parse(
    JSON.stringify(workouts, (key, value) => (['id', 'source', ...unkept].includes(key) ? undefined : value)),
  );
}

const FORMATS = [
  { format: 'CSV', write: (core: Core) => exportCsv(core, 'workouts', ''), unkept: ['completedAt'] },
  {
    format: 'JSON',
    write: (core: Core) => exportWorkouts(core, { from: '' }, 'json', workoutJson),
    unkept: [],
  },
];

test.each(FORMATS)(
  'workouts come back from $format unchanged, and only once',
  ({ write, unkept }) =>
    fc.assert(
      fc.asyncProperty(history, async (workouts) => {
        const [source, target] = [await testCore(), await testCore()];
        await source.db.write((tx) => insertWorkouts(tx, workouts));
        const file = await write(source);
        await importText(target, file.text);
        expect(await contentOf(target, unkept)).toEqual(await contentOf(source, unkept));
        for (const core of [source, target])
          expect(await importText(core, file.text)).toMatchObject({ workouts: 0, sets: 0, exercises: 0 });
      }),
      { seed: 11, numRuns: 20, endOnFailure: true },
    ),
  30_000,
);

test('a name or note that starts with = is guarded in the CSV, and comes back as it was', async () => {
  const [source, target] = [await testCore(), await testCore()];
  await importText(source, 'date,workout,exercise,kg,reps,notes\n2024-03-04,=A1,=B1,80,5,=C1');
  const file = await exportCsv(source, 'workouts', '');
  expect(file.text.match(/.=\w1/g)).toEqual(["'=A1", "'=B1", "'=C1"]);

  await importText(target, file.text);
  const { workouts, exercises } = await target.db.read((tx) => readBundle(tx, { from: '' }));
  expect(workouts).toMatchObject([{ name: '=A1', lifts: [{ note: '=C1' }] }]);
  expect(Object.values(exercises)).toMatchObject([{ name: '=B1' }]);
});

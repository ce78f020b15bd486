import fc from 'fast-check';
import { startWorkout } from '@/services/training/start-workout';
import { exportWorkouts } from '@/services/transfer/export/export-files';
import { openImportFile } from '@/services/transfer/import/open-file';
import { readStoredLog } from '@/services/transfer/import/stored-log';
import { saveRoutine } from '@/services/training/routines';
import { UserError } from '@/src/utils/messages';
import { workoutJson } from '@/src/utils/transfer/export/workout-json';
import { readDraft } from '@/src/utils/transfer/import/draft';
import { matchNames } from '@/src/utils/transfer/import/match-names';
import { flagsOf, isTickedByDefault, reviewItems } from '@/src/utils/transfer/import/review';
import { MEGABYTE } from '@/src/utils/transfer/read-json';
import { testCore } from '../../../support/core';
import { draftOf, importText, openText, sample } from '../../../support/imports';
import { aRoutine, BENCH } from '../../../support/training';

const junk = fc.oneof(
  fc.uint8Array({ maxLength: 3 }),
  fc
    .constantFrom('"', ',', ';', '\n', '-', '99', '1e999', '{', ']', 'null', '\0')
    .map((text) => Buffer.from(text)),
);
const edits = fc.array(fc.record({ at: fc.nat(), cut: fc.constantFrom(0, 1, 9, 9999), junk }), {
  minLength: 1,
  maxLength: 3,
});

test('a mangled file is refused or previewed with its bad dates flagged, and nothing is stored', async () => {
  const core = await testCore();
  await importText(core, sample('hevy-kg.csv'));
  const json = await exportWorkouts(core, { from: '' }, 'json', workoutJson);
  const files = [
    json.text,
    ...['hevy-kg', 'strong-comma', 'fitnotes-unit-column', 'body-hevy-inches'].map((name) =>
      sample(`${name}.csv`),
    ),
  ];
  const log = await core.db.read(readStoredLog);
  const seen = new Set<string>();

  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...files), edits, async (file, changes) => {
      const bytes = changes.reduce((content, { at, cut, junk: inserted }) => {
        const from = at % (content.length + 1);
        return Buffer.concat([content.subarray(0, from), inserted, content.subarray(from + cut)]);
      }, Buffer.from(file));
      const source = await openText(bytes).catch((error) => {
        expect(error).toBeInstanceOf(UserError);
        seen.add('refused');
      });
      const draft =
        source?.kind === 'json'
          ? source.draft
          : source?.kind === 'table' &&
            source.columns &&
            readDraft(source.table, source.columns, { weightUnit: 'kg' });
      if (!draft) return;
      for (const row of reviewItems(draft.items, matchNames(draft.items, log), log)) {
        const flags = flagsOf(row);
        for (const flag of flags) seen.add(flag);
        if (!row.item.start)
          expect([flags.includes('invalidDate'), isTickedByDefault(row)]).toEqual([true, false]);
        JSON.stringify(row.item, (_key, value) => {
          if (typeof value === 'number' && !Number.isFinite(value)) throw new Error(`Read ${value}`);
          return value;
        });
      }
    }),
    { seed: 8, numRuns: 400 },
  );
  expect([...seen]).toEqual(expect.arrayContaining(['refused', 'invalidDate', 'duplicate']));
  expect(await core.db.read(readStoredLog)).toEqual(log);
});

test.each([
  ['export.csv', 25, 'imports.refusal.tooLarge'],
  ['export.json', 2, 'imports.json.tooLarge'],
])('%s over %d MB is refused without being read', async (name, megabytes, key) => {
  const bytes = jest.fn();
  await expect(openImportFile({ name, size: megabytes * MEGABYTE + 1, bytes })).rejects.toMatchObject({
    detail: { key },
  });
  expect(bytes).not.toHaveBeenCalled();
});

test('the first workout after an import is prefilled from its latest sets', async () => {
  const core = await testCore();
  await importText(
    core,
    [
      'date,exercise,kg,reps',
      '2024-01-08,Bench Press,82.5,6',
      '2024-01-08,Bench Press,80,7',
      '2024-01-08,Bench Press,77.5,8',
      '2024-01-01,Bench Press,70,5',
    ].join('\n'),
  );
  const routine = aRoutine([BENCH]);
  await saveRoutine(core, routine, routine.id);

  const { workout } = await startWorkout(core, { routineId: routine.id });
  expect(workout.lifts[0]!.sets).toMatchObject([
    { weightKg: 82.5, reps: 6, done: false },
    { weightKg: 80, reps: 7, done: false },
    { weightKg: 77.5, reps: 8, done: false },
  ]);
});

test('full-width letters and digits are read as plain ones', async () => {
  const { items } = await draftOf('date,exercise,ｋｇ,reps\n2024-03-04,Squat,８２.５,５');
  expect(items).toMatchObject([{ lifts: [{ sets: [{ weightKg: 82.5, reps: 5 }] }] }]);
});

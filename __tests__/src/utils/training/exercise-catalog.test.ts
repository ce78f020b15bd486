import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { MUSCLE_GROUPS, muscleGroupsOf } from '@/constants/muscles';
import { CATALOG_VERSION, catalogExercises } from '@/src/utils/training/exercise-catalog';
import { findCatalogExercise } from '@/src/utils/training/find-catalog-exercise';

const catalog = catalogExercises();

test('the version is the fingerprint of the data', () => {
  expect(CATALOG_VERSION).toBe(
    createHash('sha256').update(JSON.stringify(catalog)).digest('hex').slice(0, 8),
  );
});

test('there are at least 300 exercises, with distinct ids, for every muscle group', () => {
  expect(catalog.length).toBeGreaterThanOrEqual(300);
  expect(new Set(catalog.map(({ id }) => id)).size).toBe(catalog.length);
  const trained = muscleGroupsOf(catalog.flatMap(({ primaryMuscles }) => primaryMuscles));
  expect(trained.sort()).toEqual([...MUSCLE_GROUPS].sort());
});

test('every name and alias leads back to its own exercise', () => {
  const strays = catalog.flatMap(({ id, name, nameDe, aliases }) =>
    [name, nameDe, ...aliases].filter((known) => findCatalogExercise(known)?.id !== id),
  );
  expect(strays).toEqual([]);
});

test('the most logged Hevy and Strong names are all known', () => {
  const names = readFileSync('__tests__/fixtures/exercise-names.txt', 'utf8')
    .split('\n')
    .flatMap((line) => (/^\d/.test(line) ? line.split('\t')[3] : []));
  expect(names).toHaveLength(150);
  expect(names.filter((name) => !findCatalogExercise(name))).toEqual([]);
});

test.each([
  ['  barbell BENCH-press ', 'bench-press-barbell'],
  ['Bankdrücken (Langhantel)', 'bench-press-barbell'],
  ['pullups', 'pull-up'],
  ['Pull Up (Weighted)', 'pull-up'],
  ['Pull Up (Assisted)', 'pull-up-assisted'],
  ['DB Biceps Curls', 'bicep-curl-dumbbell'],
  ['RDL', 'romanian-deadlift-barbell'],
  ['Bench Press with chains', undefined],
  ['Bench Press 窄距', undefined],
  ['', undefined],
])('"%s" is %s', (name, id) => {
  expect(findCatalogExercise(name)?.id).toBe(id);
});

test('pull-ups and dips lift the whole body, with or without help', () => {
  expect(findCatalogExercise('Chest Dip')).toMatchObject({ tracking: 'bodyweight', liftsWholeBody: true });
  expect(findCatalogExercise('Chin Up (Assisted)')).toMatchObject({
    tracking: 'assisted',
    liftsWholeBody: true,
  });
  expect(findCatalogExercise('Push Up')).toMatchObject({ tracking: 'bodyweight', liftsWholeBody: false });
});

import fc from 'fast-check';
import { bundledRows, unpackFood } from '@/services/nutrition/bundled-foods';
import { keepFood } from '@/services/nutrition/foods';
import { readRecipes, saveRecipe } from '@/services/nutrition/recipes';
import { saveCustomExercise, updateExercise } from '@/services/training/exercises';
import { addPlanWithRoutines, readPlans } from '@/services/training/plans';
import { readRoutines, saveRoutine } from '@/services/training/routines';
import { readShare, writeShare } from '@/services/transfer/share/forms';
import { addShare, previewShare } from '@/services/transfer/share/receive';
import { contentOf, readParcel } from '@/services/transfer/share/send';
import { SHARE_FORMS } from '@/src/types/share';
import { tidySupersets } from '@/src/utils/training/supersets';
import { breakWrites, testCore } from '../../support/core';
import { aFood, saveStew } from '../../support/diary';
import { aRoutineDraft, aRoutineItem } from '../../support/routines';
import { anyExerciseFacts, anyRecipe, anyRoutine, SLED } from '../../support/share';
import { BENCH } from '../../support/training';

const RUNS = { seed: 6, numRuns: 15 };
const anyForm = fc.constantFrom(...SHARE_FORMS);

const contentIn = async (core, kind, id, locale = 'en') =>
  contentOf(await core.db.read((tx) => readParcel(tx, kind, id)), locale);
const idsIn = (core, table) => core.sqlite.prepare(`select id from ${table} order by rowid`).pluck().all();
const customNames = (core, table) =>
  core.sqlite.prepare(`select name from ${table} where source = 'custom' order by name`).pluck().all();
const deliver = (content, form = 'link') => readShare(writeShare(content, form, content.name));

async function sledRoutine() {
  const sender = await testCore();
  const sled = await saveCustomExercise(sender, SLED);
  await updateExercise(sender, sled, { note: 'Left knee hurts' });
  const items = [aRoutineItem(BENCH), aRoutineItem(sled), aRoutineItem(sled)];
  await saveRoutine(sender, aRoutineDraft('Legs', items), 'legs');
  return { sender, sled, content: await contentIn(sender, 'routine', 'legs') };
}

async function stewOf(...foods) {
  const sender = await testCore();
  const { id } = await saveStew(sender, { ingredients: foods.map((food) => ({ food, grams: 100 })) });
  return deliver(await contentIn(sender, 'recipe', id));
}

test('any plan or routine arrives as it was sent, in every form', () =>
  fc.assert(
    fc.asyncProperty(
      fc.uniqueArray(anyExerciseFacts, { maxLength: 3, selector: ({ name }) => name.toLowerCase() }),
      fc.array(anyRoutine, { minLength: 1, maxLength: 3 }),
      fc.constantFrom('routine', 'plan'),
      anyForm,
      async (customs, routines, kind, form) => {
        const [sender, receiver] = [await testCore(), await testCore()];
        const ids = [BENCH, 'pull-up'];
        for (const facts of customs) ids.push(await saveCustomExercise(sender, facts));
        const drafts = routines.map((routine) => ({
          ...routine,
          items: tidySupersets(
            routine.items.map(({ pick, ...item }) => ({ ...item, exerciseId: ids[pick % ids.length] })),
          ),
        }));
        await addPlanWithRoutines(sender, routines[0].name, drafts);
        const sent = await contentIn(sender, kind, idsIn(sender, `${kind}s`)[0]);
        await addShare(receiver, deliver(sent, form));

        expect(await contentIn(receiver, kind, idsIn(receiver, `${kind}s`)[0])).toEqual(sent);
        expect(await receiver.db.read(readRoutines)).toMatchObject(
          drafts.slice(0, kind === 'plan' ? undefined : 1).map(({ name, note, items }) => ({
            name,
            note,
            items: items.map(({ exerciseId, ...targets }) => targets),
          })),
        );
      },
    ),
    RUNS,
  ));

test('any recipe arrives with every digit, and unknown values stay unknown', () =>
  fc.assert(
    fc.asyncProperty(anyRecipe, anyForm, async (recipe, form) => {
      const [sender, receiver] = [await testCore(), await testCore()];
      const ingredients = recipe.ingredients.map(({ values, grams }, at) => ({
        food: aFood(`own-${at}`, values),
        grams,
      }));
      const { id } = await saveRecipe(sender, { ...recipe, ingredients });
      await addShare(receiver, deliver(await contentIn(sender, 'recipe', id), form));
      expect(await receiver.db.read((tx) => readRecipes(tx))).toEqual([
        {
          ...recipe,
          id: expect.any(String),
          ingredients: ingredients.map(({ food, grams }) => ({
            food: { ...food, id: expect.not.stringMatching(/^own-/) },
            grams,
          })),
        },
      ]);
    }),
    RUNS,
  ));

test("the sender's ids and own exercise notes stay on their device", async () => {
  const { sled, content } = await sledRoutine();
  expect(writeShare(content, 'json', '')).not.toMatch(new RegExp(`${sled}|"legs"|knee|createdAt`));
});

test('a preview writes nothing, and receiving twice adds the custom exercise once', async () => {
  const { content } = await sledRoutine();
  const receiver = await testCore();
  const before = receiver.sqlite.serialize();
  const preview = await previewShare(receiver, content);
  expect([preview.newIds.size, preview.nameTaken]).toEqual([1, false]);
  expect(receiver.sqlite.serialize().equals(before)).toBe(true);

  await addShare(receiver, content);
  expect(await previewShare(receiver, content)).toMatchObject({ newIds: new Set(), nameTaken: true });
  await addShare(receiver, content);
  const [first, second] = await receiver.db.read(readRoutines);
  expect(second.items).toEqual(first.items);
  expect(first.items[0].exerciseId).toBe(BENCH);
  expect(customNames(receiver, 'exercises')).toEqual(['Sled Drag']);
});

test('a custom exercise is reused only when it is identical', async () => {
  const { content } = await sledRoutine();
  const receiver = await testCore();
  await saveCustomExercise(receiver, { ...SLED, tracking: 'time' });
  expect((await previewShare(receiver, content)).newIds.size).toBe(1);
  const twin = await saveCustomExercise(receiver, {
    ...SLED,
    name: 'sled drag',
    primaryMuscles: ['glutes', 'quads'],
  });
  expect(Object.keys((await previewShare(receiver, content)).parcel.exercises)).toEqual([BENCH, twin]);
});

test('a catalog exercise is found across languages, and one that the receiver lacks becomes custom', async () => {
  const { sender, sled } = await sledRoutine();
  sender.sqlite.prepare("update exercises set source = 'catalog' where id = ?").run(sled);
  const receiver = await testCore();
  await addShare(receiver, deliver(await contentIn(sender, 'routine', 'legs', 'de-DE')));
  expect(customNames(receiver, 'exercises')).toEqual(['Sled Drag']);
  expect((await receiver.db.read(readRoutines))[0].items[0].exerciseId).toBe(BENCH);
});

test('a received plan leaves the followed one followed, and a failed write leaves nothing', async () => {
  const content = { kind: 'plan', name: 'Theirs', routines: [(await sledRoutine()).content] };
  const receiver = await testCore();
  await addPlanWithRoutines(receiver, 'Mine', [aRoutineDraft('Push')]);
  const repair = breakWrites(receiver, 'plan_routines');
  await expect(addShare(receiver, content)).rejects.toThrow();
  expect([idsIn(receiver, 'routines').length, customNames(receiver, 'exercises')]).toEqual([1, []]);
  repair();
  await addShare(receiver, content);
  expect(await receiver.db.read(readPlans)).toMatchObject([
    { name: 'Mine', active: true },
    { name: 'Theirs', active: false },
  ]);
});

test('bundled and identical foods are reused, and foods with other values are added beside them', async () => {
  const bundled = unpackFood(bundledRows()[0]);
  const yoghurt = aFood('Yoghurt', { id: 'off:4000000000006', source: 'off', barcode: '4000000000006' });
  const content = await stewOf(
    bundled,
    aFood('Lentils'),
    yoghurt,
    aFood('Rye', { id: 'bls:1', source: 'bls' }),
  );
  const receiver = await testCore();
  await receiver.db.write(async (tx) => {
    await keepFood(tx, aFood('Lentils', { id: 'mine' }));
    await keepFood(tx, { ...yoghurt, kcal100: 60 });
  });
  await addShare(receiver, content);
  await addShare(receiver, content);
  const [stew] = await receiver.db.read((tx) => readRecipes(tx));
  expect(stew.ingredients.map(({ food }) => food)).toMatchObject([
    bundled,
    { id: 'mine' },
    { source: 'off', kcal100: 200, barcode: null },
    { source: 'custom', name: 'Rye' },
  ]);
  expect(idsIn(receiver, 'foods')).toHaveLength(5);
});

test('every bundled food can be shared', () => {
  const ingredients = bundledRows().map((row) => ({ food: unpackFood(row), grams: 1 }));
  for (let from = 0; from < ingredients.length; from += 1000) {
    const some = ingredients.slice(from, from + 1000);
    const parcel = { kind: 'recipe', name: 'All', servings: 1, cookedWeightG: null, ingredients: some };
    expect(deliver(contentOf(parcel, 'en')).ingredients).toHaveLength(some.length);
  }
});

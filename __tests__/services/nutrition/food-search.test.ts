import cases from '@/__tests__/fixtures/food-search.json';
import { testCore } from '@/__tests__/support/core';
import { bundledRows, unpackFood } from '@/services/nutrition/bundled-foods';
import { searchFoods } from '@/services/nutrition/food-search';
import { keepFood, readFoods } from '@/services/nutrition/foods';
import { foodEntries, recipes } from '@/src/db/schema/diary';

const BANANA = 'usda:09040';
const read = async (core, id) => (await core.db.read((tx) => readFoods(tx, [id])))[id];
const names = async (core, query) =>
  (await searchFoods(core, query)).map((hit) => (hit.kind === 'food' ? hit.food.name : hit.name));
const keep = async (core, changes) => {
  const banana = await read(core, BANANA);
  await core.db.write((tx) => keepFood(tx, { ...banana, nameDe: null, ...changes }));
};

test.each(cases)(
  '"$query" has a right food in the first three',
  async ({ query, name, kcal: [min, max] }) => {
    const hits = await searchFoods(await testCore(), query, 3);
    expect(
      hits.some(
        ({ food }) => new RegExp(name, 'i').test(food.name) && food.kcal100 >= min && food.kcal100 <= max,
      ),
    ).toBe(true);
  },
);

test.each([
  ['Haferflocken', 'Oats, rolled, dry'],
  ['Magerquark', 'Quark, low fat'],
  ['Hähnchenbrust', 'Chicken breast, raw'],
  ['courgette', 'Zucchini (squash), raw'],
  ['2 eggs', 'Egg, whole, raw'],
])('"%s" finds %s', async (query, name) => {
  expect((await names(await testCore(), query))[0]).toBe(name);
});

test('own foods and recipes come first until they are archived', async () => {
  const core = await testCore();
  expect((await names(core, 'egg'))[0]).toBe('Egg, whole, raw');
  await keep(core, { id: 'own', source: 'custom', name: 'Egg bites' });
  await core.db.write((tx) =>
    tx.insert(recipes).values({ id: 'recipe', name: 'Rice with egg', servings: 2 }),
  );
  expect((await names(core, 'egg')).slice(0, 3)).toEqual(['Egg bites', 'Rice with egg', 'Egg, whole, raw']);
  core.sqlite.exec('update foods set archived = 1; update recipes set archived = 1');
  expect((await names(core, 'egg'))[0]).toBe('Egg, whole, raw');
});

test('a food eaten lately comes first, and only once', async () => {
  const core = await testCore();
  const skim = await read(core, 'usda:01085');
  await core.db.write(async (tx) => {
    await keepFood(tx, skim);
    await tx.insert(foodEntries).values({
      id: 'entry',
      date: '2024-01-09',
      meal: 'lunch',
      foodId: skim.id,
      name: skim.name,
      micros: {},
      origin: 'manual',
      createdAt: 0,
    });
  });
  const found = await names(core, 'milk');
  expect(found.lastIndexOf(skim.name)).toBe(0);
});

test('BLS is searched in both languages while it is installed', async () => {
  const core = await testCore();
  expect(await names(core, 'Labskaus')).toEqual([]);
  await keep(core, { id: 'bls:X123456', source: 'bls', name: 'Lobscouse', nameDe: 'Labskaus' });
  expect(await names(core, 'Labskaus')).toEqual(['Lobscouse']);
  expect((await names(core, 'lobscouse'))[0]).toBe('Lobscouse');
  core.sqlite.exec('delete from foods');
  expect(await names(core, 'Labskaus')).toEqual([]);
});

test('a bundled food has its values and portions, and keeping it again never overwrites', async () => {
  const core = await testCore();
  const banana = await read(core, BANANA);
  expect(banana).toMatchObject({
    kcal100: 89,
    protein100: 1.09,
    carbs100: 22.84,
    fat100: 0.33,
    typicalValues: false,
  });
  expect(banana.portions[0]).toEqual({ name: 'medium', grams: 118 });
  expect(banana.micros).not.toHaveProperty('vitaminDUg');
  await keep(core, { kcal100: 90 });
  await keep(core, { kcal100: 91 });
  expect((await read(core, BANANA)).kcal100).toBe(90);
});

test('bundled ids are unique, and typical values agree with their energy', () => {
  const foods = bundledRows().map(unpackFood);
  expect(new Set(foods.map(({ id }) => id)).size).toBe(foods.length);
  const disagreeing = foods.filter(
    ({ typicalValues, kcal100, protein100, carbs100, fat100 }) =>
      typicalValues && Math.abs(4 * (protein100 + carbs100) + 9 * fat100 - kcal100) > 5 + kcal100 * 0.1,
  );
  expect(disagreeing.map(({ name }) => name)).toEqual([]);
});

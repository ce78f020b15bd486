import { readDiaryDay, readEntries } from '@/services/nutrition/diary-day';
import {
  copyEntries,
  deleteEntries,
  logFoods,
  logQuickAdd,
  replaceEntry,
  restoreEntries,
} from '@/services/nutrition/diary-entries';
import { readDailyTotals } from '@/services/nutrition/diary-totals';
import { readFavourites, readHabits, setFavourite } from '@/services/nutrition/offers';
import { draftRecipeFromMeal, readRecipes, setRecipeArchived } from '@/services/nutrition/recipes';
import { proposeTargets } from '@/services/nutrition/target-proposal';
import { readTargets, writeTargets } from '@/services/nutrition/targets';
import { writeSettings } from '@/services/settings/settings';
import { addDays } from '@/src/utils/local-day';
import { basisOfEntry, helpingOf, nameOf } from '@/src/utils/nutrition/helpings';
import { breakWrites, testCore, type TestCore } from '../../support/core';
import { aFood, eat, saveStew } from '../../support/diary';

const [YESTERDAY, TODAY] = ['2024-01-09', '2024-01-10'];
const oats = aFood('Oats', { kcal100: 380, micros: { fibreG: 10 }, portions: [{ name: 'cup', grams: 80 }] });
const rice = aFood('Rice');

let core: TestCore;
beforeEach(async () => {
  core = await testCore();
});

const entriesOn = (date = TODAY) => core.db.read((tx) => readEntries(tx, date));
const habitsAt = (meal) => core.db.read((tx) => readHabits(tx, meal));
const usualAt = async (meal) =>
  (await habitsAt(meal)).usual.map(
    ({ edible, quantity }) => `${nameOf(edible, 'en')} ${quantity.count} ${quantity.unit}`,
  );

describe('entries', () => {
  test('keep their name and nutrients when the food changes, and rescale from them', async () => {
    await eat(core, TODAY, 'breakfast', oats, 1, 'cup');
    core.sqlite.exec(`update foods set name = 'Other', kcal100 = 1`);
    const [entry] = await entriesOn();
    expect(entry).toMatchObject({ name: 'Oats', grams: 80, kcal: 304, micros: { fibreG: 8 } });
    await replaceEntry(core, { ...entry, ...helpingOf(basisOfEntry(entry), { count: 40, unit: 'g' }) });
    expect(await entriesOn()).toMatchObject([{ grams: 40, portion: null, kcal: 152, micros: { fibreG: 4 } }]);
  });

  test('several foods are logged together in order, or not at all', async () => {
    const items = [rice, oats].map((food) => ({
      edible: { kind: 'food' as const, food },
      quantity: { count: 50, unit: 'g' },
    }));
    const log = () => logFoods(core, { date: TODAY, meal: 'lunch', origin: 'ai', locale: 'en', items });
    const repair = breakWrites(core, 'food_entries');
    await expect(log()).rejects.toThrow();
    expect(core.sqlite.prepare('select id from foods').all()).toEqual([]);
    repair();
    await log();
    expect(await entriesOn()).toMatchObject([
      { name: 'Rice', origin: 'ai' },
      { name: 'Oats', origin: 'ai' },
    ]);
  });

  test('a move and a deletion can be taken back, and a deleted entry cannot be edited back in', async () => {
    const entry = await eat(core, TODAY, 'breakfast', oats, 2, 'oz');
    const before = await replaceEntry(core, { ...entry, date: YESTERDAY, meal: 'dinner' });
    expect(await entriesOn()).toEqual([]);
    await replaceEntry(core, before);
    const deleted = await deleteEntries(core, [entry]);
    await expect(replaceEntry(core, entry)).rejects.toThrow('diary.entry.gone');
    expect(await entriesOn()).toEqual([]);
    await restoreEntries(core, deleted);
    expect(await entriesOn()).toEqual([entry]);
  });

  test('unknown values stay unknown in the totals', async () => {
    await logQuickAdd(
      core,
      { date: TODAY, meal: 'snack' },
      { name: 'Shake', kcal: null, protein: 30, carbs: 0, fat: null },
    );
    expect(await core.db.read((tx) => readDailyTotals(tx, YESTERDAY, TODAY))).toEqual([
      { date: TODAY, kcal: null, protein: 30, carbs: 0, fat: null, entries: 1, entriesWithoutKcal: 1 },
    ]);
  });

  test('an empty meal offers the day before, and a meal or day copies to any other', async () => {
    await eat(core, YESTERDAY, 'breakfast', oats, 100);
    await eat(core, YESTERDAY, 'lunch', rice, 100);
    await copyEntries(core, { date: YESTERDAY, meal: 'lunch' }, { date: TODAY, meal: 'dinner' });
    const { meals } = await core.db.read((tx) => readDiaryDay(tx, TODAY));
    expect(meals.map(({ dayBefore }) => dayBefore?.kcal)).toEqual([380, 200, undefined, undefined]);
    await copyEntries(core, { date: YESTERDAY }, { date: TODAY });
    expect((await entriesOn()).map(({ meal, name }) => `${meal} ${name}`).sort()).toEqual([
      'breakfast Oats',
      'dinner Rice',
      'lunch Rice',
    ]);
    await expect(copyEntries(core, { date: '2020-01-01' }, { date: TODAY })).rejects.toThrow(
      'diary.copy.nothing',
    );
  });
});

describe('usual foods', () => {
  test("this meal's come first, the most frequent on top, at the amount last eaten at this meal", async () => {
    await eat(core, '2024-01-07', 'lunch', rice, 150);
    await eat(core, '2024-01-08', 'lunch', rice, 180);
    await eat(core, YESTERDAY, 'lunch', aFood('Beans'), 90);
    await eat(core, YESTERDAY, 'dinner', rice, 300);
    await eat(core, TODAY, 'breakfast', oats, 1.5, 'cup');
    expect(await usualAt('lunch')).toEqual(['Rice 180 g', 'Beans 90 g', 'Oats 1.5 cup']);
    core.sqlite.exec(`update foods set archived = 1 where id = 'Beans'; update foods set portions = '[]'`);
    expect(await usualAt('lunch')).toEqual(['Rice 180 g', 'Oats 120 g']);
  });

  test('a favourite or recipe keeps its last amount after hundreds of other entries', async () => {
    const stew = await saveStew(core);
    await setFavourite(core, oats, true);
    await eat(core, '2020-01-01', 'lunch', oats, 55);
    core.clock.time += 1000;
    await eat(core, '2020-01-02', 'lunch', oats, 65);
    await eat(core, '2020-01-02', 'lunch', stew, 2, 'serving');
    for (let day = 0; day < 500; day++) await eat(core, addDays(TODAY, -day), 'lunch', rice, 100);
    expect((await habitsAt('lunch')).lastAmounts).toMatchObject({
      Oats: { grams: 65 },
      [stew.id]: { servings: 2 },
    });
    expect(await core.db.read(readFavourites)).toEqual([oats]);
    await setFavourite(core, oats, false);
    expect(await core.db.read(readFavourites)).toEqual([]);
  });
});

describe('recipes', () => {
  test('are logged by cooked weight or by serving, and later edits leave the entries alone', async () => {
    const stew = await saveStew(core);
    await eat(core, TODAY, 'lunch', stew, 250);
    core.clock.time += 1000;
    await eat(core, TODAY, 'dinner', stew, 1.5, 'serving');
    await saveStew(core, { id: stew.id, name: 'Soup', ingredients: [{ food: rice, grams: 10 }] });
    await setRecipeArchived(core, stew.id, true);
    expect(await entriesOn()).toMatchObject([
      { name: 'Stew', kcal: 500, grams: 250 },
      { name: 'Stew', kcal: 750, grams: 375, servings: 1.5 },
    ]);
    expect(await core.db.read((tx) => readRecipes(tx))).toEqual([]);
  });

  test('without a cooked weight, only servings can be logged', async () => {
    const stew = await saveStew(core, { cookedWeightG: null });
    await expect(eat(core, TODAY, 'lunch', stew, 250)).rejects.toThrow(RangeError);
    expect(await eat(core, TODAY, 'lunch', stew, 1, 'serving')).toMatchObject({ kcal: 500, grams: null });
  });

  test('a meal becomes a recipe of what was eaten, and names what it cannot hold', async () => {
    const slot = { date: TODAY, meal: 'lunch' } as const;
    await eat(core, TODAY, 'lunch', await saveStew(core), 250);
    await logQuickAdd(core, slot, { name: 'Sauce', kcal: 90, protein: null, carbs: null, fat: null });
    expect(await core.db.read((tx) => draftRecipeFromMeal(tx, slot))).toMatchObject({
      draft: { servings: 1, ingredients: [{ food: { name: 'Lentils' }, grams: 125 }] },
      leftOut: ['Sauce'],
    });
  });
});

describe('targets', () => {
  test('a change leaves earlier days alone', async () => {
    const macros = { protein: 160, carbs: 300, fat: 70 };
    await core.db.write((tx) => writeTargets(tx, '2024-01-01', { kcal: 2500, ...macros }));
    await core.db.write((tx) => writeTargets(tx, TODAY, { kcal: 2200, ...macros }));
    const kcalOn = async (date) => (await core.db.read((tx) => readTargets(tx, date)))?.kcal;
    expect(await Promise.all(['2023-12-31', YESTERDAY, TODAY].map(kcalOn))).toEqual([undefined, 2500, 2200]);
  });

  test('a suggestion without any bodyweight says that it assumes one', async () => {
    expect(await core.db.read((tx) => proposeTargets(tx, TODAY))).toMatchObject({ weightAssumed: true });
  });

  test('the first suggestion is Mifflin-St Jeor × 1.5, with 2 g of protein per kg', async () => {
    await core.db.write((tx) =>
      writeSettings(tx, { sex: 'male', birthYear: 1994, heightCm: 180, startWeightKg: 80 }),
    );
    expect(await core.db.read((tx) => proposeTargets(tx, TODAY))).toMatchObject({
      suggested: true,
      weightAssumed: false,
      targets: { kcal: 2670, protein: 160, fat: 74, carbs: 341 },
    });
  });
});

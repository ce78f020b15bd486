import type { Page } from '@playwright/test';
import { keepFood } from '@/services/nutrition/foods';
import { writeTargets } from '@/services/nutrition/targets';
import { addDays, instantOf, localDateOf } from '@/src/utils/local-day';
import { aFood, eat } from '../support/diary';
import { button, expect, expectStored, field, openApp, openAppWith, tab, test, text } from './support/app';

const today = localDateOf(Date.now());
const yesterday = addDays(today, -1);
const ENTRIES =
  'select date, meal, round(grams) as grams, round(kcal) as kcal from food_entries order by date, meal';
const muesli = aFood('House muesli', { kcal100: 400, micros: { fibreG: 10 } });

const meal = (page: Page, name: string) => page.getByTestId(`meal-${name}`);
const totals = (page: Page, date = today) => page.getByTestId(`day-totals-${date}`);
const openAfterBreakfast = (page: Page, date: string, path = '/nutrition') =>
  openAppWith(
    page,
    async (core) => {
      await eat(core, date, 'breakfast', muesli, 80);
      await core.db.write((tx) =>
        writeTargets(tx, yesterday, { kcal: 2500, protein: 160, carbs: 300, fat: 70 }),
      );
    },
    path,
  );

test('check 9: 250 g of a recipe of 1,000 g cooked and 2,000 kcal shows 500 kcal', async ({ page }) => {
  await openAppWith(page, ({ db }) => db.write((tx) => keepFood(tx, muesli)), '/nutrition');
  await button(page, 'Add food to Dinner').click();
  await button(page, 'New recipe').click();
  await field(page, 'Name').fill('Bake');
  await field(page, 'Servings').fill('5');
  await field(page, 'Cooked weight (g)').fill('1,000');
  await button(page, 'Save').click();
  await expect(text(page, 'Add at least one ingredient')).toBeVisible();
  await button(page, 'Add ingredient').click();
  await page.getByRole('dialog').getByLabel('Search foods').fill('house muesli');
  await button(page, 'House muesli, choose amount').click();
  await field(page, 'Amount').fill('500');
  await button(page, 'Done').click();
  await expect(text(page, 'Whole recipe: 2,000 kcal')).toBeVisible();
  await button(page, 'Save').click();
  await page.getByRole('radio', { name: 'Recipes' }).click();
  await button(page, 'Bake, choose amount').click();
  await page.getByRole('checkbox', { name: 'g', exact: true }).click();
  await field(page, 'Amount').fill('250');
  await button(page, 'Save').click();
  await button(page, 'Done').click();
  await expect(button(page, /^Bake, 250\sg, 500\skcal$/)).toBeVisible();
  await expectStored(page, ENTRIES, [{ date: today, meal: 'dinner', grams: 250, kcal: 500 }]);
});

test('a fresh install finds a food offline, previews portions, refuses bad amounts and remembers the last one', async ({
  page,
  context,
}) => {
  await openApp(page);
  await tab(page, 'Nutrition').click();
  await expect(text(page, 'Nothing logged today')).toBeVisible();
  await context.setOffline(true);
  await button(page, 'Add food to Breakfast').click();
  await field(page, 'Search foods').fill('eggs');
  await button(page, 'Egg, whole, raw, choose amount').click();
  for (const bad of ['', '0', 'two', '99999']) {
    await field(page, 'Amount').fill(bad);
    await expect(button(page, 'Save')).toBeDisabled();
  }
  await page.getByRole('checkbox', { name: /^large/ }).click();
  await field(page, 'Amount').fill('3');
  await expect(page.getByTestId('nutrient-preview')).toContainText('215');
  await page.getByRole('checkbox', { name: 'Favourite' }).click();
  await button(page, 'Save').click();
  await button(page, 'Done').click();
  await button(page, 'Add food to Lunch').click();
  await page.getByRole('radio', { name: 'Favourites' }).click();
  await expect(button(page, /^Log Egg, whole, raw, 3 × large/)).toBeVisible();
});

test('a usual food takes one tap, a double tap logs it once, and undo takes it back', async ({ page }) => {
  await openAfterBreakfast(page, yesterday, '/food/add?meal=breakfast&date=2024-13-40');
  await button(page, /^Log House muesli, 80\sg/).dblclick();
  await expect(page.getByRole('img', { name: 'logged' })).toBeVisible();
  await expectStored(page, `select count(*) as count from food_entries where date = '${today}'`, [
    { count: 1 },
  ]);
  await button(page, 'Undo').click();
  await expectStored(page, ENTRIES, [{ date: yesterday, meal: 'breakfast', grams: 80, kcal: 320 }]);
});

test('logging a search hit leaves the rows where they are', async ({ page }) => {
  await openAfterBreakfast(page, yesterday, '/food/add?meal=lunch&query=egg');
  const white = button(page, /^Log Egg white, raw/);
  await white.hover();
  const before = await white.boundingBox();
  for (const kcal of ['48', '96', '144']) {
    await expect(white).toBeEnabled();
    await page.mouse.down();
    await page.mouse.up();
    await expect(page.getByTestId('meal-tally')).toContainText(kcal);
  }
  expect(await white.boundingBox()).toEqual(before);
});

test("yesterday's meal is repeated, then edited, moved, deleted and brought back", async ({ page }) => {
  await openAfterBreakfast(page, yesterday);
  await button(page, /^Same as yesterday: Breakfast/).click();
  await expect(totals(page)).toContainText('2,180');
  await button(page, /^House muesli, 80/).click();
  await field(page, 'Amount').fill('120,5');
  await page.getByRole('radio', { name: 'Snacks' }).click();
  await button(page, 'Save').click();
  await expect(meal(page, 'snack')).toContainText('482');
  await button(page, /^House muesli, 120/).click();
  await button(page, 'Delete').click();
  await expect(text(page, 'Nothing logged today')).toBeVisible();
  await button(page, 'Undo').click();
  await expectStored(page, ENTRIES, [
    { date: yesterday, meal: 'breakfast', grams: 80, kcal: 320 },
    { date: today, meal: 'snack', grams: 121, kcal: 482 },
  ]);
});

test('a day is copied, and a meal saved as a recipe', async ({ page }) => {
  await openAfterBreakfast(page, today);
  await button(page, 'Options for Nutrition').click();
  await button(page, 'Copy day').click();
  await button(page, 'Copy').click();
  await expect(text(page, '1 entry copied')).toBeVisible();
  await button(page, /choose a day$/).click();
  await button(page, 'Go to today').click();
  await button(page, 'Options for Breakfast').click();
  await button(page, 'Save as recipe').click();
  await field(page, 'Name').fill('Morning bowl');
  await button(page, 'Save').click();
  await button(page, 'Next day').click();
  await expect(totals(page, addDays(today, 1))).toContainText('320 / 2,500');
  await expectStored(page, 'select name, grams from recipes join recipe_ingredients', [
    { name: 'Morning bowl', grams: 80 },
  ]);
});

test('a quick add without calories asks first, and the details show what is unknown', async ({ page }) => {
  await openAfterBreakfast(page, today);
  await button(page, 'Add food to Snacks').click();
  await button(page, 'Quick add').click();
  await button(page, 'Save').click();
  await expect(text(page, 'Enter calories or a macro')).toBeVisible();
  await field(page, 'Protein').fill('30');
  await button(page, 'Save').click();
  await button(page, 'Save anyway').click();
  await button(page, 'Done').click();
  await expect(totals(page)).toContainText('1 entry has unknown calories');
  await button(page, /Nutrient details$/).click();
  await expect(text(page, /^≥\s8\sg$/)).toBeVisible();
  await expect(text(page, /^Iron$/).locator('..')).toContainText('Unknown');
});

test('new targets leave yesterday alone', async ({ page }) => {
  await openAfterBreakfast(page, yesterday);
  await button(page, 'Options for Nutrition').click();
  await button(page, 'Targets').click();
  await field(page, 'Calories (kcal)').fill('2000');
  await button(page, 'Fit macros to calories').click();
  await expect(field(page, 'Protein (g)')).toHaveValue('150');
  await button(page, 'Save').click();
  await expect(totals(page)).toContainText('0 / 2,000');
  await button(page, 'Previous day').click();
  await expect(totals(page, yesterday)).toContainText('320 / 2,500');
});

test('the tab follows midnight, while an open add screen keeps its day', async ({ page }) => {
  await page.clock.install({ time: instantOf(today, 23 * 60 + 50) });
  await openAfterBreakfast(page, yesterday);
  await button(page, 'Add food to Snacks').click();
  await page.clock.fastForward('20:00');
  await button(page, /^Log House muesli/).click();
  await button(page, 'Done').click();
  await expect(totals(page, addDays(today, 1))).toContainText('Nothing logged today');
  await expectStored(page, `select date from food_entries where meal = 'snack'`, [{ date: today }]);
});

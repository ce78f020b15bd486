import type { Page } from '@playwright/test';
import { offProduct } from '../support/remote-stand-in';
import { button, expect, expectStored, field, openAppWith, text } from './support/app';
import { test } from './support/remote';

const OATS = '4000000000013';
const search = (page: Page) => page.getByLabel(/^Search foods/).filter({ visible: true });
const entries = 'select name, origin, kcal from food_entries';

test('check 12: a refused camera shows a Settings link, and manual search works', async ({ page }) => {
  await openAppWith(page, async () => {}, '/food/scan');
  await expect(button(page, 'Open Settings')).toBeVisible();
  await button(page, 'Search by name').click();
  await search(page).fill('banana');
  await button(page, /^Banana/)
    .first()
    .click();
  await button(page, 'Save').click();
  await expectStored(page, "select origin from food_entries where name like 'Banana%'", [
    { origin: 'manual' },
  ]);
});

test('a typed barcode of an incomplete product is completed, then logged', async ({ page, remote }) => {
  remote.products = [offProduct(OATS, 'Rolled oats', { nutriments: { proteins_100g: 13 } })];
  await openAppWith(page, async () => {}, '/food/scan');
  await field(page, 'Type the barcode').fill(OATS);
  await button(page, 'Look up').click();
  await expect(field(page, 'Protein (g)')).toHaveValue('13');
  await field(page, 'Energy (kcal)').fill('370');
  await button(page, 'Save and continue').click();
  await button(page, 'Save').click();
  await expectStored(page, entries, [{ name: 'Rolled oats', origin: 'barcode', kcal: 148 }]);
  await expectStored(page, "select fat100 from foods where source = 'off'", [{ fat100: null }]);
});

test('a food created from the search is logged at once', async ({ page }) => {
  await openAppWith(page, async () => {}, '/food/add?query=Zzbar');
  await button(page, /^Create/).click();
  await field(page, 'Energy (kcal)').fill('400');
  await button(page, 'Save and continue').click();
  await button(page, 'Save').click();
  await expect(search(page)).toBeVisible();
  await expectStored(page, entries, [{ name: 'Zzbar', origin: 'manual', kcal: 400 }]);
});

test('an online result is fetched on request and reviewed before it is saved', async ({ page, remote }) => {
  remote.products = [offProduct(OATS, 'Zzflakes')];
  await openAppWith(page, async () => {}, '/food/add');
  await search(page).fill('zzflakes');
  await expect(button(page, 'Search online')).toBeVisible();
  expect(remote.requests).toEqual([]);
  await button(page, 'Search online').click();
  await button(page, 'Check and edit Zzflakes').click();
  await field(page, 'Energy (kcal)').fill('360');
  await expectStored(page, "select name from foods where source = 'off'", []);
  await button(page, 'Save and continue').click();
  await button(page, 'Save').click();
  await expectStored(page, entries, [{ name: 'Zzflakes', origin: 'manual', kcal: 144 }]);
});

test('online search says when the service fails, is busy or the phone is offline', async ({
  page,
  context,
  remote,
}) => {
  await openAppWith(page, async () => {}, '/food/add?query=zzflakes');
  remote.trouble = 'html';
  await button(page, 'Search online').click();
  await expect(text(page, /is not answering properly/)).toBeVisible();
  remote.trouble = 429;
  await button(page, 'Search online').click();
  await expect(text(page, /is busy. Try again in a minute/)).toBeVisible();
  await context.setOffline(true);
  await expect(text(page, /You are offline/)).toBeVisible();
  await expect(button(page, 'Search online')).toBeDisabled();
});

test('a label per serving becomes a custom food, and deleting it can be undone', async ({ page }) => {
  await openAppWith(page, async () => {}, '/food/mine');
  await button(page, 'New food').click();
  await field(page, 'Name').fill('Bar');
  await page.getByRole('radio', { name: 'Per serving' }).click();
  await field(page, 'One serving (g or ml)').fill('50');
  await field(page, 'Energy (kcal)').fill('200');
  await button(page, 'Save').click();
  await button(page, 'Remove Bar').click();
  await button(page, 'Undo').click();
  await expect(text(page, '400 kcal per 100 g')).toBeVisible();
});

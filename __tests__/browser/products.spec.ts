import { offProduct } from '../support/remote-stand-in';
import { button, expect, expectStored, field, openAppWith, text } from './support/app';
import { test } from './support/remote';

test('check 12: a refused camera shows a Settings link, and a typed barcode still works', async ({
  page,
  remote,
}) => {
  remote.products = [offProduct('4000000000013', 'Rolled oats', { nutriments: { proteins_100g: 13 } })];
  await openAppWith(page, async () => {}, '/food/scan');
  await expect(button(page, 'Open Settings')).toBeVisible();
  await field(page, 'Type the barcode').fill('4000000000013');
  await button(page, 'Look up').click();
  await expect(field(page, 'Protein (g)')).toHaveValue('13');
  await field(page, 'Energy (kcal)').fill('370');
  await button(page, 'Save and continue').click();
  await expect(text(page, '370 kcal per 100 g')).toBeVisible();
  await expectStored(page, "select name, fat100 from foods where source = 'off'", [
    { name: 'Rolled oats', fat100: null },
  ]);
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

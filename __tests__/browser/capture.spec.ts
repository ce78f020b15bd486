import type { Page } from '@playwright/test';
import { GOOD_KEY } from '../support/provider-stand-in';
import { offProduct } from '../support/remote-stand-in';
import { button, expect, expectStored, field, openAppWith, text } from './support/app';
import { testWithCamera } from './support/camera';

const test = testWithCamera();
const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });
const search = (page: Page) => page.getByLabel('Search foods').filter({ visible: true });

/** The key lives in memory here, so the way from its form to the camera has no reload. */
async function openKeyForm(page: Page, key: string) {
  await openAppWith(page, async () => {}, '/settings/ai');
  await page.getByRole('switch', { name: 'Recognise meals with AI' }).click();
  await page.getByLabel('API key').fill(key);
}

async function saveAndOpenCamera(page: Page) {
  await button(page, 'Save').click();
  await expect(page.getByPlaceholder('Saved')).toBeVisible();
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Nutrition' }).click();
  await button(page, /^Add .*Lunch/i).click();
  await button(page, 'Scan barcode').click();
  await page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
}

async function openCamera(page: Page, key: string) {
  await openKeyForm(page, key);
  await field(page, 'Model').fill('vision-small');
  await saveAndOpenCamera(page);
}

async function describeMeal(page: Page, description: string) {
  await button(page, 'Describe').click();
  await expect(text(page, /cannot recognise speech offline/)).toBeVisible();
  await field(page, 'What did you eat?').fill(description);
  await button(page, 'Analyse').click();
  await button(page, 'Agree and send').click();
}

test('check 6: a photographed plate lists suggestions, and nothing is logged until Save', async ({
  page,
  provider,
  remote,
}) => {
  remote.trouble = 'silence';
  await openKeyForm(page, GOOD_KEY);
  await button(page, 'Test key').click();
  await button(page, 'Choose model').click();
  await button(page, 'vision-small').click();
  await saveAndOpenCamera(page);

  await button(page, 'Take photo').click();
  await expect(text(page, 'Send meals to api.openai.com?')).toBeVisible();
  expect(provider.requests.map(({ path }) => path)).toEqual(['/v1/models']);
  await button(page, 'Agree and send').click();
  await expect(heading(page, 'White rice, cooked')).toBeVisible();
  const sent = JSON.stringify(provider.requests[1]!.body);
  expect(sent).toContain('"model":"vision-small"');
  expect(sent).toContain('data:image/jpeg;base64,/9j/');

  await page.getByRole('radio', { name: /^Turkey/ }).click();
  await field(page, 'Amount (g) of Chicken breast, cooked').fill('120');
  await button(page, 'Remove White rice, cooked').click();
  await expectStored(page, 'select id from food_entries union select id from foods', []);
  await button(page, 'Save').click();
  await expect(search(page)).toBeVisible();
  await expectStored(
    page,
    `select meal, origin, grams, e.name like 'Turkey%' as turkey, round(kcal / kcal100, 3) as share
     from food_entries e join foods on foods.id = food_id`,
    [{ meal: 'lunch', origin: 'ai', grams: 120, turkey: 1, share: 1.2 }],
  );
  await expectStored(page, `select key from settings where value like '%${GOOD_KEY}%'`, []);
  expect(await page.evaluate(() => JSON.stringify([localStorage, sessionStorage]))).not.toContain(GOOD_KEY);
});

test('check 7: a rejected key shows the failure, and manual search opens', async ({ page, provider }) => {
  await openCamera(page, 'revoked-key');
  await button(page, 'Take photo').click();
  await button(page, 'Agree and send').click();
  await expect(
    text(page, /Analysis failed, add foods manually. The provider rejected the key/),
  ).toBeVisible();
  await expect(search(page)).toHaveValue('');
  expect(provider.requests).toHaveLength(1);
});

test('a failed description prefills the search', async ({ page, provider }) => {
  provider.script = [[500, {}]];
  await openCamera(page, GOOD_KEY);
  await describeMeal(page, 'banana');
  await expect(text(page, /Analysis failed, add foods manually/)).toBeVisible();
  await expect(search(page)).toHaveValue('banana');
});

test('an item without a local match must be chosen, and one online search offers it', async ({
  page,
  provider,
  remote,
}) => {
  provider.items = [{ name: 'Qwzzle', grams: 50, alternatives: [] }];
  remote.products = [offProduct('4000000000013', 'Qwzzle original')];
  await openCamera(page, GOOD_KEY);
  await describeMeal(page, 'a Qwzzle');
  await button(page, 'Save').click();
  await expect(text(page, 'Choose a food, or remove this item')).toBeVisible();
  await page.getByRole('radio', { name: /^Qwzzle original/ }).click();
  await button(page, 'Save').click();
  await expectStored(page, 'select name, kcal from food_entries', [{ name: 'Qwzzle original', kcal: 185 }]);
  expect(remote.requests).toHaveLength(1);
});

test('without a key or an on-device model, capture offers barcodes only', async ({ page }) => {
  await openKeyForm(page, '');
  await page.getByRole('radio', { name: 'On this phone' }).click();
  await expect(text(page, /no model ready/)).toBeVisible();
  await page.goto('/food/scan');
  await expect(text(page, /Barcodes only/)).toBeVisible();
  await expect(field(page, 'Type the barcode')).toBeVisible();
  await expect(button(page, /Take photo|Describe/)).toHaveCount(0);
});

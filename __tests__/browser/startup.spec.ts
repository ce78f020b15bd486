import { button, expect, expectStored, field, openApp, openAppWith, tab, test, text } from './support/app';

test('onboarding: every field can be skipped, and the disclaimer shows once', async ({ page }) => {
  await page.goto('/settings');
  await expect(text(page, 'Not a medical app')).toBeVisible();
  await expect(tab(page, 'Train')).toBeHidden();
  await button(page, 'I understand').click();
  await expect(tab(page, 'Train')).toBeVisible();
  await page.reload();
  await expect(tab(page, 'Train')).toBeVisible();
  await expect(text(page, 'Not a medical app')).toBeHidden();
});

test('onboarding: a profile in pounds reads back as typed, and a bad field keeps the rest', async ({
  page,
}) => {
  await page.goto('/');
  await page.getByRole('radio', { name: 'lb' }).click();
  await field(page, 'Birth year').fill('94');
  await field(page, 'Start weight (lb)').fill('182,5');
  await button(page, 'I understand').click();
  await expect(page.getByRole('alert')).toHaveText(/Enter \d{4} to \d{4}/);
  await field(page, 'Birth year').fill('1994');
  await button(page, 'I understand').click();
  await tab(page, 'Settings').click();
  await button(page, 'Profile').click();
  await expect(field(page, 'Start weight (lb)')).toHaveValue('182.5');

  await field(page, 'Height (in)').fill('70');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(tab(page, 'Settings')).toBeVisible();
  await expectStored(page, "select round(value, 1) as cm from settings where key = 'heightCm'", [
    { cm: 177.8 },
  ]);
});

test('the language can be changed, and stays', async ({ page }) => {
  await openApp(page);
  await tab(page, 'Settings').click();
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await expect(tab(page, 'Ernährung')).toBeVisible();
  await page.reload();
  await expect(tab(page, 'Ernährung')).toBeVisible();
});

test('a second tab says that the app is open elsewhere, and takes over once it is not', async ({
  page,
  context,
}) => {
  await openApp(page);
  const second = await context.newPage();
  await second.goto('/');
  await expect(text(second, 'open in another tab')).toBeVisible();
  await page.close();
  await button(second, 'Try again').click();
  await expect(tab(second, 'Train')).toBeVisible();
});

test('a failed migration says so and leaves the data untouched', async ({ page }) => {
  await openAppWith(page, async ({ sqlite }) => sqlite.pragma('user_version = 0'));
  await expect(text(page, 'Your data is untouched')).toBeVisible();
  await expectStored(page, "select value from settings where key = 'disclaimerAccepted'", [
    { value: 'true' },
  ]);
});

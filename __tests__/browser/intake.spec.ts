import type { Page } from '@playwright/test';
import { saveSupplement } from '@/services/nutrition/intake/supplements';
import { addDays, DAY_MS, localDateOf } from '@/src/utils/local-day';
import { aSupplement } from '../support/intake';
import { button, expect, expectStored, field, openAppWith, test, text } from './support/app';

const DAY = '/nutrition';
const nothing = async () => undefined;
const tick = (page: Page, name: string) => page.getByRole('checkbox', { name, exact: true });
const sheet = (page: Page, name: RegExp) => page.getByRole('dialog', { name });

/** Two daily supplements, saved at that instant. */
const stackSince = (time: number) => async (core) => {
  const then = { ...core, clock: { now: () => time } };
  await saveSupplement(then, aSupplement(), 'magnesium');
  await saveSupplement(then, aSupplement({ name: null, dose: 5, unit: 'g', target: 5 }), 'creatine');
};

test('a supplement is set up, ticked and corrected', async ({ page }) => {
  await openAppWith(page, nothing, DAY);
  await button(page, 'Set up supplements').click();
  await button(page, 'Add supplement').click();
  await field(page, 'Name').fill('Vitamin D');
  await page.getByRole('radio', { name: 'µg' }).click();
  await button(page, 'Save').click();
  await expect(text(page, 'Required')).toBeVisible();
  await field(page, 'Dose (micrograms)').fill('12,5');
  await button(page, 'Save').click();
  await expect(button(page, /^Vitamin D, 12.5\sµg/)).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Supplements, 0 of 1').click();
  await tick(page, 'Vitamin D').click();
  await expect(button(page, 'Supplements, 1 of 1')).toBeVisible();
  await button(page, /^Vitamin D,/).click();
  await button(page, /^12.5\sµg/).click();
  const editor = sheet(page, /^Edit entry/);
  await editor.getByLabel('Amount').fill('25');
  await editor.getByLabel('Time').fill('06:30');
  await button(page, 'Save').click();
  await expectStored(page, 'select supplement_name as name, amount, unit, minute from intake_entries', [
    { name: 'Vitamin D', amount: 25, unit: 'ug', minute: 390 },
  ]);
});

test('"Take all" fills the totals, and can be undone', async ({ page }) => {
  await openAppWith(page, stackSince(Date.now()), DAY);
  await button(page, 'Take all').click();
  await expect(button(page, 'Supplements, 2 of 2')).toBeVisible();
  await expect(text(page, /^Creatine 5\s\/\s5\sg/)).toBeVisible();
  await button(page, 'Undo').click();
  await expect(button(page, 'Supplements, 0 of 2')).toBeVisible();
  await expectStored(page, 'select id from intake_entries', []);
});

test('caffeine has editable one-tap amounts, a limit and a list of entries', async ({ page }) => {
  await openAppWith(page, nothing, DAY);
  await button(page, /^Caffeine, 0/).click();
  await button(page, 'Caffeine limit and amounts').click();
  await field(page, 'Daily limit (mg)').fill('100');
  await field(page, 'Amount 1').fill('63');
  await button(page, 'Save').click();
  await field(page, 'Amount (mg)').fill('50');
  await button(page, 'Add').click();
  await expect(button(page, /^50\smg/)).toBeVisible();
  await button(page, 'Close').click();
  await button(page, /^Add 63\smg/).click();
  await button(page, /^Caffeine, 113\s\/\s100\smg, Over the limit/).click();
  await button(page, /^50\smg/).click();
  await button(page, 'Delete').click();
  await expectStored(page, 'select amount from intake_entries', [{ amount: 63 }]);
});

test('a missed day is filled in from the calendar, and archiving keeps the share', async ({ page }) => {
  const now = Date.UTC(2024, 0, 10, 12);
  await page.clock.install({ time: now });
  await openAppWith(page, stackSince(now - 2 * DAY_MS), '/supplements/magnesium');
  await expect(text(page, '0 of 2 doses')).toHaveCount(2);
  await button(page, /, Missed$/)
    .last()
    .click();
  await expect(page.getByRole('heading', { name: /9 Jan/ })).toBeVisible();
  await tick(page, 'Magnesium').click();
  await button(page, 'Archive').click();
  await expect(button(page, 'Restore')).toBeVisible();
  await expect(text(page, '1 of 2 doses')).toHaveCount(2);
  await expectStored(page, 'select date from intake_entries', [{ date: addDays(localDateOf(now), -1) }]);
});

test('the checklist follows midnight and a change of zone, and entries keep their day and time', async ({
  page,
}) => {
  const device = await page.context().newCDPSession(page);
  await device.send('Emulation.setTimezoneOverride', { timezoneId: 'Europe/Berlin' });
  // 23:50 on the day that the clocks went forward.
  const now = Date.UTC(2024, 2, 31, 21, 50);
  await page.clock.install({ time: now });
  await openAppWith(page, stackSince(now - 3 * DAY_MS), '/supplements/magnesium');
  await tick(page, 'Magnesium').click();
  await expect(tick(page, 'Magnesium')).toBeChecked();

  await page.clock.fastForward('15:00');
  await expect(page.getByRole('heading', { name: /1 Apr/ })).toBeVisible();
  await expect(tick(page, 'Magnesium')).not.toBeChecked();

  await device.send('Emulation.setTimezoneOverride', { timezoneId: 'America/New_York' });
  await page.clock.fastForward('01:00');
  await expect(tick(page, 'Magnesium')).toBeChecked();
  await expect(button(page, /^Magnesium, .*23:50/)).toBeVisible();
  await expectStored(page, 'select date from intake_entries', [{ date: '2024-03-31' }]);
});

test('reminders start off, and a browser says that it has none', async ({ page }) => {
  await openAppWith(page, nothing, '/supplements');
  const reminders = page.getByRole('switch', { name: 'Reminders' });
  await reminders.click();
  await expect(text(page, 'Reminders need the phone app')).toBeVisible();
  await expect(reminders).not.toBeChecked();
});

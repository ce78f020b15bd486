import type { Page } from '@playwright/test';
import { writeSettings } from '@/services/settings/settings';
import { addDays, localDateOf } from '@/src/utils/local-day';
import { logDays } from '../support/body';
import { button, expect, expectStored, field, openAppWith, tab, test, text } from './support/app';

const today = localDateOf(Date.now());
const WEIGH_INS = 'select date, weight_kg as kg from weigh_ins order by date desc';

const openWithDays = (page: Page, count: number, path: string) =>
  openAppWith(page, (core) => logDays(core, today, count, { kg: () => 82.4 }), path);

test('check 10: with only 5 days of data the TDEE card reads "estimating"', async ({ page }) => {
  await openWithDays(page, 5, '/');
  await tab(page, 'Stats').click();
  const card = button(page, /^Maintenance calories/);
  await expect(card).toContainText(/estimating/i);
  await expect(card).toContainText('5 of 14 days');
  await expect(card).not.toContainText('kcal');
});

test('the card starts at the last weight, refuses nonsense, queries a typo and then shows the trend', async ({
  page,
}) => {
  await openWithDays(page, 1, '/nutrition');
  await expect(field(page, 'Weight')).toHaveValue('82.4');
  await field(page, 'Weight').fill('824');
  await button(page, 'Save weight').click();
  await expect(text(page, 'Enter 20 to 500')).toBeVisible();
  await field(page, 'Weight').fill('28,1');
  await button(page, 'Save weight').click();
  await button(page, 'Correct it').click();
  await field(page, 'Weight').fill('82,1');
  await button(page, 'Decrease Weight').click();
  await button(page, 'Save weight').click();
  await expect(page.getByTestId('weighed')).toContainText('Trend 82.2');
  await expectStored(page, WEIGH_INS, [
    { date: today, kg: 82 },
    { date: addDays(today, -1), kg: 82.4 },
  ]);
});

test('Body backdates, edits without rounding in pounds, deletes and undoes', async ({ page }) => {
  await openAppWith(
    page,
    async (core) => {
      await logDays(core, today, 1, { kg: () => 82.4 });
      await core.db.write((tx) => writeSettings(tx, { units: 'lb' }));
    },
    '/body',
  );
  await button(page, /181\.66/).click();
  await page.getByLabel('Date').fill(addDays(today, -3));
  await button(page, 'Save').click();
  const moved = [{ date: addDays(today, -3), kg: 82.4 }];
  await expectStored(page, WEIGH_INS, moved);
  await button(page, /181\.66/).click();
  await button(page, 'Delete').click();
  await expect(text(page, 'No weigh-ins yet')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(button(page, /181\.66/)).toBeVisible();
  await expectStored(page, WEIGH_INS, moved);
});

test('a goal leads to a check-in that changes the targets only when accepted', async ({ page }) => {
  await openWithDays(page, 30, '/body');
  await button(page, 'Set a goal').click();
  await field(page, 'Per week (kg)').fill('0,5');
  await field(page, 'Target (kg)').fill('90');
  await button(page, 'Save').click();
  await expect(text(page, 'Must be below your trend weight')).toBeVisible();
  await field(page, 'Target (kg)').fill('78');
  await button(page, 'Save').click();
  await button(page, /^Weekly check-in/).click();
  await expect(text(page, /−550\skcal/)).toBeVisible();
  const targets = 'select from_date as date from nutrition_targets';
  await expectStored(page, targets, []);
  await button(page, 'Use from today').click();
  await expectStored(page, targets, [{ date: today }]);
});

test.describe('in Berlin, on the night before the clocks go forward', () => {
  test.use({ timezoneId: 'Europe/Berlin' });

  test('a weigh-in goes to the local day on either side of midnight', async ({ page }) => {
    const weighAt = async (utc: number, kg: string) => {
      await page.clock.setFixedTime(utc);
      await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
      await button(page, 'Add weigh-in').click();
      await field(page, 'Weight').fill(kg);
      await button(page, 'Save').click();
      await expect(button(page, new RegExp(`, ${kg}\\skg, `))).toBeVisible();
    };
    await openAppWith(page, async () => undefined, '/body');
    await weighAt(Date.UTC(2024, 2, 30, 22, 59), '80');
    await weighAt(Date.UTC(2024, 2, 30, 23, 1), '81');
    await weighAt(Date.UTC(2024, 2, 31, 22, 1), '82');
    await expectStored(page, WEIGH_INS, [
      { date: '2024-04-01', kg: 82 },
      { date: '2024-03-31', kg: 81 },
      { date: '2024-03-30', kg: 80 },
    ]);
  });
});

test('flying west over the date line moves today, and no stored day', async ({ page }) => {
  const session = await page.context().newCDPSession(page);
  const flyTo = (timezoneId: string) => session.send('Emulation.setTimezoneOverride', { timezoneId });
  await page.clock.setFixedTime(Date.UTC(2024, 5, 10, 2));
  await flyTo('Pacific/Auckland');
  await openAppWith(page, (core) => logDays(core, '2024-06-11', 1), '/body');
  await flyTo('Pacific/Honolulu');
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await button(page, 'Add weigh-in').click();
  await field(page, 'Weight').fill('81');
  await button(page, 'Save').click();
  await expectStored(page, WEIGH_INS, [
    { date: '2024-06-10', kg: 80 },
    { date: '2024-06-09', kg: 81 },
  ]);
});

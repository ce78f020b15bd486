import { writeSettings } from '@/services/settings/settings';
import { vitals } from '@/src/db/schema/measurements';
import { localDateOf } from '@/src/utils/local-day';
import { button, expect, expectStored, field, openAppWith, test, text } from './support/app';

test('measurements and vitals are added, charted, edited, deleted and brought back', async ({ page }) => {
  const date = localDateOf(Date.now());
  await openAppWith(
    page,
    ({ db }) =>
      db.write(async (tx) => {
        await writeSettings(tx, { units: 'lb' });
        await tx.insert(vitals).values({ id: 'night', date, kind: 'sleepMin', value: 400, source: 'health' });
      }),
    '/body',
  );
  await button(page, /^Measurements/).click();
  await button(page, 'Add measurement').click();
  await field(page, 'Measurement (in)').fill('700');
  await page.getByRole('checkbox', { name: 'New site' }).click();
  await field(page, 'Name of the site').fill('Wrist');
  await button(page, 'Save').click();
  await expect(text(page, 'Enter 1 to 118')).toBeVisible();
  await field(page, 'Measurement (in)').fill('7');
  await button(page, 'Save').click();
  await expect(page.getByText(/^7\sin on /)).toBeVisible();
  await button(page, /7\sin, Wrist/).click();
  await field(page, 'Measurement (in)').fill('7,5');
  await button(page, 'Save').click();
  await button(page, /7\.5\sin, Wrist/).click();
  await button(page, 'Delete').click();
  await expect(text(page, 'No measurements yet')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(button(page, /7\.5\sin, Wrist/)).toBeVisible();

  await button(page, 'Back').click();
  await button(page, /^Vitals/).click();
  await button(page, 'Add steps').click();
  await field(page, 'Steps').fill('9000');
  await button(page, 'Save').click();
  await expect(page.getByText(/^9,000 on /)).toBeVisible();
  await page.getByRole('radio', { name: 'Sleep' }).click();
  await button(page, /From the health store/).click();
  await field(page, 'Hours').fill('24');
  await button(page, 'Save').click();
  await expect(text(page, 'At most 24 hours')).toBeVisible();
  await field(page, 'Hours').fill('7');
  await button(page, 'Save').click();
  await expect(button(page, /From the health store/)).toHaveCount(0);
  await button(page, /7\sh 40\smin, Entered by you/).click();
  await button(page, 'Delete').click();
  await expect(button(page, /6\sh 40\smin, From the health store/)).toBeVisible();
  await expectStored(
    page,
    'select site as name, round(cm, 2) as value from measurements union all select kind, value from vitals order by name',
    [
      { name: 'Wrist', value: 19.05 },
      { name: 'sleepMin', value: 400 },
      { name: 'steps', value: 9000 },
    ],
  );
});

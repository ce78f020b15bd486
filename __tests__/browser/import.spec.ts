import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { insertWorkouts } from '@/services/training/write-workouts';
import { aLift, aSet, aWorkout, BENCH } from '../support/training';
import { button, expect, expectStored, openAppWith, test, text } from './support/app';

const sample = (name: string) => readFileSync(join(__dirname, '../fixtures/imports', name), 'utf8');
const openImport = (page: Page) => openAppWith(page, async () => undefined, '/transfer/import');
const row = (page: Page, name: RegExp) => page.getByRole('checkbox', { name });

async function choose(page: Page, content: string, name = 'export.csv') {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (await chooser).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
}

async function download(page: Page, name: RegExp) {
  const started = page.waitForEvent('download');
  await button(page, name).click();
  return readFileSync(await (await started).path(), 'utf8');
}

const TOTALS = `select (select count(*) from sessions) as workouts, (select count(*) from sets) as sets,
  (select total(volume_kg) from lift_results) as volume`;

for (const source of ['generic', 'strong']) {
  test(`check 8: a repeated workout and 2024-13-40 are flagged, and only ticked rows are added (${source})`, async ({
    page,
  }) => {
    await openImport(page);
    await choose(page, sample(`check-8-${source}.csv`));
    if (source === 'strong') {
      await expect(button(page, 'Confirm')).toBeDisabled();
      await page.getByRole('radio', { name: 'kg' }).click();
    }
    await expect(text(page, '2 of 4 ticked')).toBeVisible();
    await row(page, /Only flagged/).click();
    await expect(row(page, /^Legs.*Duplicate/)).not.toBeChecked();
    await expect(row(page, /2024-13-40.*Invalid date/)).not.toBeChecked();
    await button(page, 'Confirm').click();

    await expect(text(page, '2 workouts, 3 sets')).toBeVisible();
    await expect(text(page, '1 duplicate, 1 with an invalid date')).toBeVisible();
    await expectStored(page, TOTALS, [{ workouts: 2, sets: 3, volume: 1060 }]);
  });
}

test('a corrected date is imported, an unticked workout is not, and the import can be undone later', async ({
  page,
}) => {
  await openImport(page);
  await choose(page, sample('check-8-generic.csv'));
  await row(page, /^Push/).click();
  await button(page, 'Correct the date').click();
  await page.getByLabel('Date', { exact: true }).fill('2024-05-10');
  await button(page, 'Save').click();
  await button(page, 'Confirm').click();
  await expectStored(page, 'select date from sessions order by date', [
    { date: '2024-05-06' },
    { date: '2024-05-10' },
  ]);

  await page.goto('/transfer/import');
  await button(page, 'Undo the import of export.csv').click();
  await button(page, 'Remove').click();
  await expectStored(page, TOTALS, [{ workouts: 0, sets: 0, volume: 0 }]);
});

test('unknown columns, the date order and an unknown name are settled by the user', async ({ page }) => {
  await openImport(page);
  await choose(page, 'When,What,kg,Count\n03/04/2024,Big push,80,5\n');
  for (const [column, title] of [
    ['Date', 'When'],
    ['Exercise', 'What'],
    ['Reps', 'Count'],
  ]) {
    await button(page, `${column}, Not in the file`).click();
    await button(page, new RegExp(`^${title},`)).click();
  }
  await button(page, 'Preview').click();
  await page.getByRole('radio', { name: 'Month first' }).click();
  await button(page, /^Exercise names/).click();
  await button(page, /^Big push/).click();
  await page.getByPlaceholder(/Search/).fill('bench press barbell');
  await page.getByText('Bench Press (Barbell)', { exact: true }).click();
  await button(page, 'Close').click();
  await button(page, 'Confirm').click();
  await expectStored(page, 'select date, exercise_id as exercise, volume_kg as volume from lift_results', [
    { date: '2024-03-04', exercise: BENCH, volume: 400 },
  ]);
});

test('a workout exports as text, JSON and CSV, and its JSON is known again', async ({ page }) => {
  const workout = aWorkout([aLift(BENCH, [aSet(100, 5, { rpe: 8 })])], { name: '=Push' });
  await openAppWith(
    page,
    ({ db }) => db.write((tx) => insertWorkouts(tx, [workout])),
    `/history/${workout.id}`,
  );
  await button(page, 'Options for =Push').click();
  expect(await download(page, /^Export as text/)).toMatch(/Bench Press \(Barbell\)\n1: 100\skg × 5 · RPE\s8/);
  await button(page, 'Options for =Push').click();
  const json = await download(page, /^Export as JSON/);

  await page.goto('/transfer/export');
  expect(await download(page, /^Workouts/)).toContain(",'=Push,Bench Press (Barbell),1,working,100,kg,5,8,");
  await button(page, /^Food log/).click();
  await expect(text(page, 'Nothing was logged in this period.')).toBeVisible();

  await page.goto('/transfer/import');
  await choose(page, json.replace('"reps":5', '"reps":"five"'), 'workout.json');
  await expect(
    text(page, 'Line 5: the value of “workouts[0].lifts[0].sets[0].reps” is not allowed.'),
  ).toBeVisible();
  await choose(page, json, 'workout.json');
  await expect(row(page, /^=Push.*Duplicate/)).not.toBeChecked();
  await expect(button(page, 'Confirm')).toBeDisabled();
});

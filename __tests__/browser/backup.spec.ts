import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { keepFood } from '@/services/nutrition/foods';
import { writeSettings } from '@/services/settings/settings';
import { insertWorkouts } from '@/services/training/write-workouts';
import { localDateOf } from '@/src/utils/local-day';
import { aFood, eat } from '../support/diary';
import { aLift, aSet, aWorkout, BENCH } from '../support/training';
import { button, expect, expectStored, openAppWith, tab, test, text } from './support/app';

const SLOW = { timeout: 60_000 };
const RELEASE = '__tests__/fixtures/release-1';
const COUNTS = `select (select count(*) from sets) as sets, (select count(*) from session_photos) as photos,
  (select count(*) from food_entries) as entries, (select count(*) from foods) as foods`;

const passphraseField = (page: Page) => page.getByRole('dialog').getByLabel('Passphrase', { exact: true });

async function choose(page: Page, buttonName: string, buffer: Buffer, mimeType = 'application/octet-stream') {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, buttonName).click()]);
  await chooser.setFiles({ name: 'chosen', mimeType, buffer });
}

async function confirmRestore(page: Page) {
  await button(page, 'Replace all data').click(SLOW);
  await expect(text(page, 'Backup restored')).toBeVisible(SLOW);
}

const photoBytes = (page: Page) =>
  page.evaluate(async () => {
    const documents = await (await navigator.storage.getDirectory()).getDirectoryHandle('documents');
    const photos: string[] = [];
    for await (const handle of (await documents.getDirectoryHandle('photos')).values()) {
      photos.push(
        new Uint8Array(await (await (handle as FileSystemFileHandle).getFile()).arrayBuffer()).join(),
      );
    }
    return photos.sort();
  });

async function openBackupScreen(page: Page) {
  await tab(page, 'Settings').click();
  await button(page, /^Backup and restore/).click();
}

for (const passphrase of [null, 'grüner Apfel 7']) {
  test(`check 11: sessions, photos and foods return after deleting all data, ${passphrase ? 'with' : 'without'} a passphrase`, async ({
    page,
  }) => {
    test.slow();
    await openAppWith(
      page,
      async (core) => {
        await eat(core, localDateOf(Date.now()), 'breakfast', aFood('House muesli'), 80);
        await core.db.write(async (tx) => {
          await insertWorkouts(tx, [aWorkout([aLift(BENCH, [aSet(100, 5)])], { id: 'done' })]);
          await writeSettings(tx, { installId: 'id-of-this-install' });
        });
      },
      '/history/done',
    );
    for (const [index, name] of ['icon', 'mark'].entries()) {
      await choose(
        page,
        'Add photos from the library',
        readFileSync(`assets/images/${name}.png`),
        'image/png',
      );
      await expect(button(page, `Photo ${index + 1} of ${index + 1}`)).toBeVisible(SLOW);
    }
    const photos = await photoBytes(page);
    expect(photos).toHaveLength(2);

    await page.goto('/transfer/backup');
    await expect(text(page, 'None yet')).toBeVisible();
    if (passphrase) {
      await page.getByRole('switch', { name: 'Protect with a passphrase' }).click();
      await page.getByLabel('Passphrase', { exact: true }).fill(passphrase);
      await button(page, 'Back up now').click();
      await expect(text(page, 'The two passphrases differ')).toBeVisible();
      await page.getByLabel('Repeat the passphrase').fill(passphrase);
    }
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      button(page, 'Back up now').click(),
    ]);
    const backup = readFileSync(await download.path());
    expect(backup.includes('House muesli')).toBe(!passphrase);
    expect(backup.includes('id-of-this-install')).toBe(false);
    await expect(text(page, `Saved as ${download.suggestedFilename()}`)).toBeVisible();
    await expect(text(page, 'None yet')).toBeHidden();

    await button(page, 'Delete all data').click();
    await button(page, 'Delete everything').click();
    await expect(button(page, 'I understand')).toBeVisible(SLOW);
    await expectStored(page, COUNTS, [{ sets: 0, photos: 0, entries: 0, foods: 0 }]);
    expect(await photoBytes(page)).toEqual([]);
    await button(page, 'I understand').click();
    await tab(page, 'Nutrition').click();
    await expect(text(page, 'Nothing logged today')).toBeVisible();

    await openBackupScreen(page);
    await choose(page, 'Restore a backup', backup);
    if (passphrase) {
      await passphraseField(page).fill('another one');
      await button(page, 'Open backup').click();
      await expect(text(page, 'That passphrase does not open this backup')).toBeVisible(SLOW);
      await passphraseField(page).fill(passphrase);
      await button(page, 'Open backup').click();
    }
    await expect(page.getByLabel('Photos: 0 now, 2 in the backup')).toBeVisible(SLOW);
    await confirmRestore(page);
    await expectStored(page, COUNTS, [{ sets: 1, photos: 2, entries: 1, foods: 1 }]);
    expect(await photoBytes(page)).toEqual(photos);
    await button(page, 'Back').click();
    await tab(page, 'Nutrition').click();
    await expect(button(page, /^House muesli, 80\sg/)).toBeVisible();
    await page.goto('/history/done');
    await expect(button(page, 'Photo 2 of 2').locator('img')).not.toHaveJSProperty('naturalWidth', 0);
  });
}

test('a cut file or a declined preview changes nothing, and a restore renews the food search', async ({
  page,
}) => {
  const backup = readFileSync(`${RELEASE}/plain.gymbackup`);
  const search = async (query: string) => {
    await tab(page, 'Nutrition').click();
    await button(page, 'Add food to Lunch').click();
    await page.getByLabel('Search foods').fill(query);
  };
  await openAppWith(page, ({ db }) => db.write((tx) => keepFood(tx, aFood('House muesli'))));
  await search('house muesli');
  await expect(button(page, 'House muesli, choose amount')).toBeVisible();
  await button(page, 'Back').click();

  await openBackupScreen(page);
  await choose(page, 'Restore a backup', backup.subarray(0, 300_000));
  await expect(text(page, 'This backup is damaged or incomplete')).toBeVisible();
  await choose(page, 'Choose another file', backup);
  await expect(page.getByLabel('Workouts: 0 now, 16 in the backup')).toBeVisible(SLOW);
  await button(page, 'Close').click();
  await expectStored(page, COUNTS, [{ sets: 0, photos: 0, entries: 0, foods: 1 }]);

  await choose(page, 'Restore a backup', backup);
  await confirmRestore(page);
  await button(page, 'Back').click();
  await search('müsli');
  await expect(button(page, 'Müsli, choose amount')).toBeVisible();
});

test("onboarding restores a backup that Node's AES-GCM encrypted", async ({ page }) => {
  await page.goto('/');
  await choose(page, 'Restore a backup', readFileSync(`${RELEASE}/encrypted.gymbackup`));
  await passphraseField(page).fill('release one');
  await passphraseField(page).press('Enter');
  await confirmRestore(page);
  await expect(tab(page, 'Train')).toBeVisible();
  await expectStored(page, 'select count(*) as workouts from sessions', [{ workouts: 16 }]);
  expect(await photoBytes(page)).toEqual([readFileSync(`${RELEASE}/photos/first.jpg`).join()]);
});

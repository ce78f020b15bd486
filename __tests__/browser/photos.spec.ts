import type { Page } from '@playwright/test';
import { insertWorkouts } from '@/services/training/write-workouts';
import { aLift, aSet, aWorkout, BENCH } from '../support/training';
import { button, expect, expectStored, openAppWith, test, text } from './support/app';

const LIBRARY = 'Add photos from the library';
const LOCATION = 'GPSLatitude 52.5200 N';

const openFinished = (page: Page) =>
  openAppWith(
    page,
    ({ db }) =>
      db.write((tx) => insertWorkouts(tx, [aWorkout([aLift(BENCH, [aSet(100, 5)])], { id: 'done' })])),
    '/history/done',
  );

/** A JPEG of 2000 × 1000 with a location in its metadata. */
async function aPhoto(page: Page) {
  const address = await page.evaluate(() =>
    Object.assign(document.createElement('canvas'), { width: 2000, height: 1000 }).toDataURL('image/jpeg'),
  );
  const jpeg = Buffer.from(address.split(',')[1]!, 'base64');
  const metadata = Buffer.from(`http://ns.adobe.com/xap/1.0/\0${LOCATION}`);
  const marker = Buffer.from([0xff, 0xe1, 0, metadata.length + 2]);
  return Buffer.concat([jpeg.subarray(0, 2), marker, metadata, jpeg.subarray(2)]);
}

async function pick(page: Page, source: string, contents: Buffer[]) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, source).click()]);
  await chooser.setFiles(
    contents.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })),
  );
}

const storedPhotos = (page: Page) =>
  page.evaluate(async () => {
    const documents = await (await navigator.storage.getDirectory()).getDirectoryHandle('documents');
    const photos = [];
    for await (const handle of (await documents.getDirectoryHandle('photos')).values()) {
      const file = await (handle as FileSystemFileHandle).getFile();
      const { width, height } = await createImageBitmap(file);
      photos.push({ width, height, content: await file.text() });
    }
    return photos;
  });

test('check 2: a fifth photo is blocked with the limit', async ({ page }) => {
  await openFinished(page);
  const photo = await aPhoto(page);
  await pick(page, LIBRARY, [photo, photo, photo]);
  await expect(button(page, 'Photo 3 of 3')).toBeVisible({ timeout: 30_000 });
  await pick(page, 'Add a photo with the camera', [photo]);
  await expect(button(page, 'Photo 4 of 4')).toBeVisible({ timeout: 30_000 });
  await button(page, LIBRARY).click();
  await expect(text(page, 'A workout holds up to 4 photos')).toBeVisible();
  await expectStored(page, `select count(*) as n from session_photos where file_path like 'photos/%'`, [
    { n: 4 },
  ]);
});

test('a photo is shrunk, loses its location, survives a reload and can be removed', async ({ page }) => {
  await openFinished(page);
  await pick(page, LIBRARY, [await aPhoto(page)]);
  await expect(button(page, 'Photo 1 of 1')).toBeVisible({ timeout: 30_000 });
  expect(await storedPhotos(page)).toEqual([
    { width: 1600, height: 800, content: expect.not.stringContaining(LOCATION) },
  ]);
  await page.reload();
  await button(page, 'Photo 1 of 1').click();
  await expect(page.getByRole('dialog').getByRole('img', { name: 'Photo 1 of 1' })).toHaveJSProperty(
    'naturalWidth',
    1600,
  );
  await button(page, 'Remove photo').click();
  await button(page, 'Remove').click();
  await expect(text(page, '0 of 4')).toBeVisible();
  expect(await storedPhotos(page)).toEqual([]);
});

test('a file that is no picture is refused', async ({ page }) => {
  await openFinished(page);
  await pick(page, LIBRARY, [Buffer.from('plain text')]);
  await expect(text(page, 'could not be read as a picture')).toBeVisible();
});

import { blsFile, exerciseFile, publish } from '../support/catalog-files';
import { button, expect, expectStored, field, openAppWith, text } from './support/app';
import { test } from './support/remote';

const BLS_NAME = 'train_libre_base_foods.db.gz';
const DOWNLOADED = "select value from settings where key = 'blsDownloaded' and value = 'true'";

test.beforeEach(({ page }) => openAppWith(page, async () => {}, '/settings/catalogs'));

test('a failed BLS download changes nothing, and a retry installs it', async ({ page, remote }) => {
  publish(remote, BLS_NAME, blsFile(), { download_sha256: '0'.repeat(64) });
  await button(page, 'Download, BLS 4.0').click();
  await expect(text(page, 'does not match its checksum')).toBeVisible();
  await expectStored(page, DOWNLOADED, []);

  publish(remote, BLS_NAME, blsFile());
  await button(page, 'Try again, BLS 4.0').click();
  await expect(text(page, '2 foods')).toBeVisible();
  await expectStored(page, DOWNLOADED, [{ value: 'true' }]);
});

test('a download from another address shows its progress and can be cancelled', async ({ page, remote }) => {
  Object.assign(remote, { trouble: 'halfThenSilence', troubledPath: '.gz' });
  await button(page, 'Other address, BLS 4.0').click();
  await field(page, 'Address of the file').fill('nowhere');
  await button(page, 'Download').click();
  await expect(text(page, 'Enter an address')).toBeVisible();
  await field(page, 'Address of the file').fill(publish(remote, BLS_NAME, blsFile()));
  await button(page, 'Download').click();

  await expect(page.getByRole('progressbar', { name: /of .* MB|Starting/ })).toBeVisible();
  await button(page, 'Cancel').click();
  await expect(text(page, 'Cancelled. Nothing was changed.')).toBeVisible();
  await expect(button(page, 'Download, BLS 4.0')).toBeVisible();
  await expectStored(page, DOWNLOADED, []);
});

test('a picked file is checked before it is merged', async ({ page }) => {
  const choose = async (buffer: Buffer) => {
    const chooser = page.waitForEvent('filechooser');
    await button(page, 'Choose file, OpenExerciseDB').click();
    await (await chooser).setFiles({ name: 'catalog.db', mimeType: 'application/octet-stream', buffer });
  };
  await choose(Buffer.from('not a database'.repeat(100)));
  await expect(text(page, 'That file is not this catalog')).toBeVisible();

  await choose(
    exerciseFile([
      { id: '73', en: 'Bench Press', equipment: 'barbell' },
      { id: '80', en: 'Tyre Drag' },
    ]),
  );
  await expect(text(page, '2 exercises')).toBeVisible();
  await expectStored(page, 'select id from exercises where external_id is not null order by id', [
    { id: 'bench-press-barbell' },
    { id: 'oedb-80' },
  ]);
});

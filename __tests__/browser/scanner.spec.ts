import { offProduct } from '../support/remote-stand-in';
import { button, expect, expectStored, openAppWith } from './support/app';
import { testWithCamera } from './support/camera';

const BARCODE = '20000011';
const test = testWithCamera(BARCODE);

test('the bundled decoder reads a barcode from the camera, and the product is logged', async ({
  page,
  remote,
}) => {
  remote.products = [offProduct(BARCODE, 'Rolled oats')];
  await openAppWith(page, async () => {}, '/food/scan');
  await expect(page.getByRole('heading', { name: 'Rolled oats' })).toBeVisible();
  await expect(button(page, 'Take photo')).toBeHidden();
  await button(page, 'Save').click();
  await expectStored(page, 'select name, origin, kcal from food_entries', [
    { name: 'Rolled oats', origin: 'barcode', kcal: 148 },
  ]);
  expect(remote.requests).toHaveLength(1);
});

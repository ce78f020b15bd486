import { listOwnFoods, removeOwnFood, restoreOwnFood, saveOwnFood } from '@/services/nutrition/own-foods';
import { findByBarcode, findSearchHit, searchProducts } from '@/services/nutrition/products';
import { createOpenFoodFacts } from '@/services/remote/open-food-facts';
import { barcodeKeys, readBarcode } from '@/src/utils/nutrition/barcode';
import { blankLabel, identityOfProduct } from '@/src/utils/nutrition/food-label';
import { testCore } from '../../support/core';
import { offProduct, startRemote } from '../../support/remote-stand-in';

const OATS = '4000000000013';
let core;
let remote;
beforeEach(async () => {
  [core, remote] = [await testCore(), await startRemote()];
  core.products = createOpenFoodFacts({
    productUrl: remote.url,
    searchUrl: remote.url,
    userAgent: null,
    clock: core.clock,
  });
  remote.products = [offProduct(OATS, 'Rolled oats')];
});
afterEach(() => remote.close());

test('the UPC-A and EAN-13 forms of a code are one key', () => {
  expect(['042100005264', '0 042100 005264', '00042100005264'].map(readBarcode)).toEqual(
    Array(3).fill('0042100005264'),
  );
  expect(['', '1234567', '12345678x', '1'.repeat(15)].map(readBarcode)).toEqual([null, null, null, null]);
});

test.each([
  ['04252614', '0042100005264'],
  ['01234531', '0012300000451'],
  ['01234543', '0012340000053'],
  ['01234565', '0012345000065'],
])('UPC-E %s is also tried as %s', async (short, long) => {
  expect(barcodeKeys(short)).toEqual([short, long]);
  remote.products = [offProduct(long, 'Soda')];
  expect(await findByBarcode(core, short)).toMatchObject({ product: { barcode: long } });
});

test('a lookup saves nothing, and an edited product is found without a request', async () => {
  const { product } = await findByBarcode(core, OATS);
  expect(await core.db.read(listOwnFoods)).toEqual([]);
  await saveOwnFood(core, { ...product, name: 'My oats' }, identityOfProduct(product));

  const stored = { kind: 'stored', food: { name: 'My oats', source: 'off' } };
  expect(await findByBarcode(core, OATS)).toMatchObject(stored);
  expect(await findSearchHit(core, product)).toMatchObject(stored);
  expect(remote.requests).toHaveLength(1);
});

test('hits are ranked locally, and a chosen one gains its serving size when it can', async () => {
  remote.products.unshift(
    offProduct('4000000000020', 'Müsli'),
    offProduct('4000000000037', 'Chocolate bar with oats and raisins'),
  );
  const hits = await searchProducts(core.products, 'oats', 'en');
  expect(hits.map(({ name }) => name)).toEqual([
    'Rolled oats',
    'Chocolate bar with oats and raisins',
    'Müsli',
  ]);
  expect(await findSearchHit(core, hits[0])).toMatchObject({ product: { servingG: 40 } });
  remote.trouble = 503;
  expect(await findSearchHit(core, hits[0])).toEqual({ kind: 'online', product: hits[0] });
});

test('two foods cannot share a barcode', async () => {
  const first = await saveOwnFood(core, blankLabel({ name: 'First', barcode: OATS }), null);
  await expect(saveOwnFood(core, blankLabel({ name: 'Second', barcode: OATS }), null)).rejects.toThrow(
    'barcodeTaken',
  );
  expect(await saveOwnFood(core, blankLabel({ name: 'Renamed', barcode: OATS }), first)).toMatchObject({
    id: first.id,
    name: 'Renamed',
  });
});

test('an unused food is deleted, a logged one archived, and both come back', async () => {
  const logged = await saveOwnFood(core, blankLabel({ name: 'Logged' }), null);
  const unused = await saveOwnFood(core, blankLabel({ name: 'Unused' }), null);
  core.sqlite.prepare('insert into favourite_foods values (?)').run(unused.id);
  core.sqlite
    .prepare(
      "insert into food_entries (id, date, meal, food_id, name, micros, origin, created_at) values ('e', '2024-01-10', 'lunch', ?, 'Logged', '{}', 'manual', 0)",
    )
    .run(logged.id);

  const removed = [await removeOwnFood(core, logged.id), await removeOwnFood(core, unused.id)];
  expect(await core.db.read(listOwnFoods)).toEqual([{ ...logged, archived: true }]);
  for (const { food, wasFavourite } of removed) await restoreOwnFood(core, food, wasFavourite);
  expect(await core.db.read(listOwnFoods)).toEqual([logged, unused]);
  expect(core.sqlite.prepare('select * from favourite_foods').pluck().all()).toEqual([unused.id]);
});

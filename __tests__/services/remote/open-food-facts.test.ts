import { createOpenFoodFacts } from '@/services/remote/open-food-facts';
import { offProduct, startRemote, type Remote } from '../../support/remote-stand-in';

const OATS = '4000000000013';
const clock = { time: 1e12, now: () => clock.time };
let remote: Remote;
beforeEach(async () => {
  remote = await startRemote();
  remote.products = [offProduct(OATS, 'Rolled oats')];
});
afterEach(() => remote.close());

const client = (timeoutMs?) =>
  createOpenFoodFacts({
    productUrl: remote.url,
    searchUrl: remote.url,
    userAgent: 'app/1',
    clock,
    timeoutMs,
  });

test('a lookup names the app, and tells found from unknown and invalid', async () => {
  const off = client();
  expect(await off.lookUp(OATS)).toMatchObject({
    name: 'Rolled oats',
    brand: 'Testmill',
    servingG: 40,
    nutrients: { kcal: 370, protein: 13 },
  });
  expect(await off.lookUp('4000000000020')).toBeNull();
  expect(await off.lookUp('00000000')).toBeNull();
  expect(remote.requests[0].userAgent).toBe('app/1');
});

test.each([
  [
    'kJ as text',
    { energy_100g: '418.4', fat_100g: '', caffeine_100g: 0.032 },
    { basis: 'per100', nutrients: { kcal: expect.closeTo(100), fat: null, micros: { caffeineMg: 32 } } },
  ],
  [
    'values per serving only',
    { 'energy-kcal_serving': 1, fat_serving: 0 },
    { basis: 'perServing', nutrients: { kcal: 1, fat: 0, protein: null } },
  ],
  [
    'prepared values and nonsense',
    { 'energy-kcal_prepared_100g': 80, fat_100g: -1, proteins_100g: 'n/a' },
    { nutrients: { kcal: null, fat: null, protein: null } },
  ],
  ['no nutrients', undefined, { nutrients: { kcal: null } }],
])('reads a product with %s', async (_, nutriments, expected) => {
  remote.products = [{ code: OATS, serving_quantity: '0', nutriments }];
  expect(await client().lookUp(OATS)).toMatchObject({ name: '', brand: null, servingG: null, ...expected });
});

test('a search sends plain words in the body, and skips unreadable hits', async () => {
  remote.products.push({ code: '../x' });
  expect(await client().search('oats AND (brand:"x")*', 'de')).toMatchObject([
    { barcode: OATS, brand: 'Testmill' },
  ]);
  expect(remote.requests).toMatchObject([{ body: { q: 'oats and brand x', langs: ['de', 'en'] } }]);
  expect(remote.requests[0].url.search).toBe('');
});

test('a broken search falls back to the older one', async () => {
  Object.assign(remote, { trouble: 500, troubledPath: '/search' });
  expect(await client().search('oats', 'en')).toHaveLength(1);
  expect(remote.requests[1].url.searchParams.get('search_terms')).toBe('oats');
});

test.each([
  ['silence', 'slow'],
  ['hangUp', 'unreachable'],
  ['html', 'unreadable'],
] as const)('%s is reported as %s', async (trouble, reason) => {
  remote.trouble = trouble;
  const off = client(trouble === 'silence' ? 100 : undefined);
  await expect(off.lookUp(OATS)).rejects.toThrow(reason);
  await expect(off.search('oats', 'en')).rejects.toThrow(reason);
});

test.each([429, 503] as const)('after %d no search is sent for a minute', async (status) => {
  const off = client();
  remote.trouble = status;
  await expect(off.search('oats', 'en')).rejects.toThrow('paused');
  remote.trouble = null;
  await expect(off.search('oats', 'en')).rejects.toThrow('paused');
  expect(remote.requests).toHaveLength(1);
  clock.time += 60_000;
  expect(await off.search('oats', 'en')).toHaveLength(1);
});

test('at most 15 lookups and 10 searches go out in a minute', async () => {
  const off = client();
  await Promise.allSettled(
    Array.from({ length: 20 }, () => [off.lookUp(OATS), off.search('oats', 'en')]).flat(),
  );
  expect(remote.requests.filter(({ body }) => body)).toHaveLength(10);
  expect(remote.requests).toHaveLength(25);
});

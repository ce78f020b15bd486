import { forgetKey, readKey, saveConnection } from '@/services/nutrition/capture/ai-key';
import { analyzeMeal, chooseAnalyzer } from '@/services/nutrition/capture/analyzers';
import { rankWithProducts, suggestFoods } from '@/services/nutrition/capture/suggestions';
import { keepFood } from '@/services/nutrition/foods';
import { writeSettings } from '@/services/settings/settings';
import type { Keychain, LanguageModel, MealInput } from '@/src/types/capture';
import { blankLabel, foodOfLabel, identityOfProduct } from '@/src/utils/nutrition/food-label';
import type { Settings } from '@/src/validators/settings';
import { breakWrites, testCore } from '../../support/core';
import { GOOD_KEY, PLATE, startProvider, type Provider } from '../../support/provider-stand-in';

const TEXT: MealInput = { kind: 'text', description: 'chicken and rice' };
const NOTHING = { text: false, photo: false };
const request = (input: MealInput = TEXT, signal = new AbortController().signal) => ({
  input,
  locale: 'en',
  signal,
});
const modelThat = (generate: LanguageModel['generate'], available = true) => ({
  isAvailable: async () => available,
  generate,
});
const workingModel = modelThat(async () => JSON.stringify({ items: PLATE }));

let server: Provider;
beforeEach(async () => void (server = await startProvider()));
afterEach(() => server.close());

async function installWithKey(settings: Partial<Settings> = { aiEnabled: true, aiProvider: 'keyed' }) {
  let secret: string | null = null;
  const keychain: Keychain = {
    read: async () => secret,
    write: async (value) => void (secret = value),
    clear: async () => void (secret = null),
  };
  const store = { ...(await testCore()), keychain };
  await saveConnection(store, { provider: 'compatible', baseUrl: server.url, model: 'm' }, GOOD_KEY);
  await store.db.write((tx) => writeSettings(tx, settings));
  return store;
}

describe('the key', () => {
  test('is in the keychain alone, until it is removed', async () => {
    const store = await installWithKey();
    expect(await readKey(store)).toBe(GOOD_KEY);
    expect(store.sqlite.serialize().includes(GOOD_KEY)).toBe(false);
    await forgetKey(store);
    expect(await store.keychain.read()).toBeNull();
  });

  test('that outlived its database is deleted, not used', async () => {
    const { keychain } = await installWithKey();
    expect(await readKey({ ...(await testCore()), keychain })).toBeNull();
    expect(await keychain.read()).toBeNull();
  });

  test('is not used for another address', async () => {
    const store = await installWithKey();
    const aiConnection = { provider: 'compatible', baseUrl: `${server.url}/other`, model: 'm' } as const;
    await store.db.write((tx) => writeSettings(tx, { aiConnection }));
    expect(await readKey(store)).toBeNull();
  });

  test('stays as it was when a new one fails to save', async () => {
    const store = await installWithKey();
    breakWrites(store, 'settings');
    const connection = { provider: 'compatible', baseUrl: server.url, model: 'm' } as const;
    await expect(saveConnection(store, connection, 'new-key')).rejects.toThrow();
    expect(await readKey(store)).toBe(GOOD_KEY);
  });
});

describe('analysis', () => {
  test('with AI off, a saved key is not used', async () => {
    const analyzer = await chooseAnalyzer(await installWithKey({ aiProvider: 'keyed' }), workingModel);
    expect(analyzer.takes).toEqual(NOTHING);
  });

  test('on the device takes text only, and never falls back to the provider', async () => {
    const store = await installWithKey({ aiEnabled: true, aiProvider: 'ondevice' });
    const analyzer = await chooseAnalyzer(store, workingModel);
    expect(await analyzeMeal(analyzer, request())).toEqual(PLATE);
    const photo = request({ kind: 'photo', jpegBase64: 'AA==', frame: null });
    await expect(analyzeMeal(analyzer, photo)).rejects.toThrow('capture.errors.unsupported');
    const failing = await chooseAnalyzer(
      store,
      modelThat(() => Promise.reject(new Error('guardrail'))),
    );
    await expect(analyzeMeal(failing, request())).rejects.toThrow('guardrail');
    expect((await chooseAnalyzer(store, modelThat(workingModel.generate, false))).takes).toEqual(NOTHING);
    expect(server.requests).toEqual([]);
  });

  test.each(['keyed', 'ondevice'] as const)(
    '%s ends at the deadline, or when cancelled',
    async (aiProvider) => {
      server.script = ['silence', 'silence'];
      const store = await installWithKey({ aiEnabled: true, aiProvider });
      const analyzer = await chooseAnalyzer(
        store,
        modelThat(() => new Promise(() => {})),
      );
      await expect(analyzeMeal(analyzer, request(), 20)).rejects.toThrow('capture.errors.slow');
      await expect(analyzeMeal(analyzer, request(TEXT, AbortSignal.timeout(20)))).rejects.toThrow();
    },
  );

  test('that finds no food fails', async () => {
    server.items = [];
    const analyzer = await chooseAnalyzer(await installWithKey(), workingModel);
    await expect(analyzeMeal(analyzer, request())).rejects.toThrow('capture.errors.noFood');
  });
});

describe('candidates', () => {
  const nutrients = { kcal: 100, protein: 25, carbs: 0, fat: 0, micros: {} };
  const product = (barcode: string, name: string, changes = {}) => ({
    ...blankLabel({ name, nutrients, ...changes }),
    barcode,
  });

  test('start with the name’s best match, then the alternatives’', async () => {
    const [chicken] = await suggestFoods(await testCore(), PLATE);
    expect(chicken!.candidates[0]!.name).toMatch(/^Chicken breast/);
    expect(chicken!.candidates[1]!.name).toMatch(/^Turkey/);
  });

  test('gain complete online products, behind the first two local ones and with the user’s edits', async () => {
    const core = await testCore();
    const [banana] = await suggestFoods(core, [{ name: 'Banana', grams: 100, alternatives: [] }]);
    const edited = product('20000011', 'Banana');
    const stored = { ...foodOfLabel(edited, identityOfProduct(edited)), kcal100: 95 };
    await core.db.write((tx) => keepFood(tx, stored));
    const incomplete = product('20000028', 'Banana', { nutrients: { ...nutrients, kcal: null } });
    const ranked = await rankWithProducts(core, banana!, [edited, incomplete, product('20000035', 'Soap')]);
    expect(ranked.slice(0, 3)).toEqual([...banana!.candidates.slice(0, 2), stored]);
    expect(ranked.filter(({ source }) => source === 'off')).toEqual([stored]);
  });
});

import { gzipSync } from 'node:zlib';
import Sqlite from 'better-sqlite3';
import { connectTo } from '@/scripts/support/node-core';
import { readFoods } from '@/services/nutrition/foods';
import { downloadCatalog } from '@/services/remote/catalog-download';
import { readSettings } from '@/services/settings/settings';
import { countInstalled, installCatalog } from '@/services/transfer/catalogs/install';
import { BLS_ROWS, blsFile, exerciseFile, publish } from '../../support/catalog-files';
import { breakWrites, testCore, type TestCore } from '../../support/core';
import { startRemote, type Remote } from '../../support/remote-stand-in';

let core: TestCore;
let remote: Remote;
let staged: number;
beforeEach(async () => {
  [core, remote, staged] = [await testCore(), await startRemote(), 0];
});
afterEach(() => {
  remote.close();
  expect(staged).toBe(0);
});

function stageDatabase() {
  const parts: Buffer[] = [];
  staged++;
  return {
    append: (bytes) => void parts.push(Buffer.from(bytes)),
    open: async () => connectTo(new Sqlite(Buffer.concat(parts))),
    discard: () => void staged--,
  };
}

const install = (id, file, watcher = {}) =>
  installCatalog({ db: core.db, stageDatabase }, id, file, {
    signal: new AbortController().signal,
    onProgress() {},
    ...watcher,
  });
const picked = (bytes) => ({ stream: new Blob([bytes]).stream(), size: bytes.length });
const download = async (address, silenceMs?) =>
  install('bls', await downloadCatalog(address, new AbortController().signal, silenceMs));

async function expectRefusal(attempt: Promise<unknown>, reason: string) {
  await expect(attempt).rejects.toThrow(reason);
  expect(await core.db.read(countInstalled)).toEqual({ bls: 0, exercises: 0 });
  expect((await core.db.read(readSettings)).blsDownloaded).toBe(false);
}

describe('BLS', () => {
  test('a download brings names and nutrients; a trace is zero and no data is unknown', async () => {
    await download(publish(remote, 'foods.db.gz', blsFile()));
    const found = await core.db.read((tx) => readFoods(tx, ['bls:T000001', 'bls:T000002']));
    expect(found['bls:T000001']).toMatchObject({
      name: 'Spelt porridge',
      nameDe: 'Dinkelbrei',
      source: 'bls',
      barcode: null,
      kcal100: 90,
      protein100: 3.25,
      micros: { vitaminB6Mg: 0.25, ironMg: 1.5 },
    });
    expect(found['bls:T000002']).toMatchObject({ protein100: 0, fat100: null });
    expect(found['bls:T000002'].micros).toEqual({ vitaminDUg: 0 });
    expect((await core.db.read(readSettings)).blsDownloaded).toBe(true);
  });

  test('an update changes values in place and archives what it drops', async () => {
    await install('bls', picked(blsFile()));
    await install('bls', picked(gzipSync(blsFile([{ ...BLS_ROWS[0], nutrients: { ENERCC: 95 } }]))));
    expect(
      core.sqlite.prepare("select kcal100, archived from foods where source = 'bls' order by id").raw().all(),
    ).toEqual([
      [95, 0],
      [240, 1],
    ]);
  });

  test.each([
    ['hangUp', '.gz', 'unreachable'],
    ['silence', '.json', 'unreachable'],
    ['halfThenSilence', '.gz', 'unreachable'],
    [503, '.gz', 'refused'],
    ['html', '.json', 'noManifest'],
    ['html', '.gz', 'checksum'],
  ])('%s on %s changes nothing, and a retry works', async (trouble, troubledPath, reason) => {
    const address = publish(remote, 'foods.db.gz', blsFile());
    Object.assign(remote, { trouble, troubledPath });
    await expectRefusal(download(address, /ilence/.test(`${trouble}`) ? 300 : undefined), reason);
    remote.trouble = null;
    await download(address);
    expect((await core.db.read(countInstalled)).bls).toBe(2);
  });

  test('fewer foods than the manifest promises are refused', () =>
    expectRefusal(download(publish(remote, 'foods.db', blsFile(), { expected_food_count: 3 })), 'damaged'));

  test.each([
    ['text', () => Buffer.from('name,kcal\n'.repeat(100)), 'wrongFile'],
    ['nothing', () => Buffer.alloc(0), 'wrongFile'],
    ['the other catalog', () => exerciseFile([{ id: '1', en: 'Row' }]), 'wrongFile'],
    ['no foods', () => blsFile([]), 'wrongFile'],
    ['half a gzip', () => gzipSync(blsFile()).subarray(0, 300), 'damaged'],
  ])('a picked file with %s is refused', (_, bytes, reason) =>
    expectRefusal(install('bls', picked(bytes())), reason),
  );

  test('a file past the limit is refused at its first piece', () =>
    expectRefusal(install('bls', { ...picked(blsFile()), size: 251e6 }), 'tooLarge'));

  test('a failed write rolls the foods back', () => {
    breakWrites(core, 'settings');
    return expectRefusal(install('bls', picked(blsFile())), 'Failed query');
  });

  test.each(['receiving', 'checking', 'installing'])('cancelling while %s changes nothing', (when) => {
    const stop = new AbortController();
    const onProgress = ({ step }) => step === when && stop.abort();
    return expectRefusal(install('bls', picked(blsFile()), { signal: stop.signal, onProgress }), 'cancelled');
  });
});

describe('OpenExerciseDB', () => {
  const rows = [
    {
      id: '73',
      en: 'Bench Press',
      equipment: 'barbell',
      description: 'Lie down.',
      steps: ['Lower.', 'Press.'],
      primary: ['chest'],
    },
    { id: '74', en: 'Barbell bench press', equipment: 'barbell' },
    {
      id: '80',
      en: 'Tyre Drag',
      de: 'Reifenziehen',
      tracking: 'distance_time',
      primary: ['quadriceps', 'wings'],
      secondary: ['quadriceps', 'soleus'],
    },
    { id: '81', en: 'tyre drags' },
    { id: '82', en: 'Old Tyre Drag', mergedInto: '80' },
    { id: '90', en: 'Assisted Rope Climb', equipment: 'machine', loadMode: 'assisted' },
  ];
  const all = () => core.sqlite.prepare('select * from exercises order by id').all();
  const one = (id) => core.sqlite.prepare('select * from exercises where id = ?').get(id);

  test('merges without doubles, keeping ids, names and notes', async () => {
    core.sqlite.exec("update exercises set note = 'Pause' where id = 'bench-press-barbell'");
    const [bench, before] = [one('bench-press-barbell'), all().length];
    await install('exercises', picked(exerciseFile(rows)));

    expect(all()).toHaveLength(before + 2);
    expect(one('bench-press-barbell')).toEqual({
      ...bench,
      external_id: '73',
      instructions: 'Lie down.\n\n1. Lower.\n2. Press.\n\nOpenExerciseDB · test · CC-BY-SA-4.0',
    });
    expect(one('oedb-80')).toMatchObject({
      name_de: 'Reifenziehen',
      tracking: 'distance',
      primary_muscles: '["quadriceps"]',
      secondary_muscles: '["soleus"]',
    });
    expect(one('oedb-90')).toMatchObject({ tracking: 'assisted', equipment: 'machine' });

    const once = all();
    await install('exercises', picked(exerciseFile(rows)));
    expect(all()).toEqual(once);
  });

  test('an exercise that the publisher merges into another keeps its row', async () => {
    await install('exercises', picked(exerciseFile([{ id: '82', en: 'Old Tyre Drag' }])));
    await install('exercises', picked(exerciseFile(rows)));
    expect(one('oedb-82')).toMatchObject({ name: 'Tyre Drag', external_id: '80', tracking: 'weight' });
    expect(one('oedb-80')).toBeUndefined();
  });
});

import { listVitals, readSleepMinutes, saveVital } from '@/services/body/vitals';
import { deleteWeighIn, saveWeighIn } from '@/services/body/weigh-ins';
import { health as android } from '@/services/device/health.android';
import { health as ios } from '@/services/device/health.ios';
import { readSettings } from '@/services/settings/settings';
import { syncHealth } from '@/services/transfer/health/sync';
import { sessions } from '@/src/db/schema/workouts';
import type { VitalKind } from '@/src/types/readings';
import { instantOf } from '@/src/utils/local-day';
import { eat } from '../../support/body';
import { testCore } from '../../support/core';
import { phone, resetPhone } from '../../support/health';

jest.mock('react-native', () => ({}));
jest.mock('@kingstinct/react-native-healthkit', () => jest.requireActual('../../support/health').healthKit);
jest.mock('react-native-health-connect', () => jest.requireActual('../../support/health').healthConnect);

const TODAY = '2024-01-10';
const YESTERDAY = '2024-01-09';
const at = (hour: number) => instantOf(TODAY, hour * 60);
const written = () => [...phone.written.values()].flatMap(({ text }) => text.split(',')).sort();

beforeEach(resetPhone);

describe.each([
  ['HealthKit', ios],
  ['Health Connect', android],
])('%s', (_name, health) => {
  async function setUp() {
    const host = { ...(await testCore()), health };
    const stored = async (kind: VitalKind) =>
      (await host.db.read((tx) => listVitals(tx, kind, 9, 0))).map(({ date, value }) => [date, value]);
    return { host, stored };
  }

  test('nothing is asked while the switches are off, and a refused or missing store leaves them off', async () => {
    const { host } = await setUp();
    expect(await syncHealth(host)).toEqual({ read: null, written: null, problems: [] });
    expect(phone.granted.size).toBe(0);
    phone.available = false;
    expect((await syncHealth(host, 'read')).problems).toEqual(['unavailable']);
    Object.assign(phone, { available: true, allows: () => false });
    expect((await syncHealth(host, 'write')).problems).toEqual(['writeRefused']);
    expect(await host.db.read(readSettings)).toMatchObject({ healthRead: false, healthWrite: false });
    expect((await syncHealth(host, 'read')).problems).toEqual([health === ios ? 'noData' : 'readRefused']);
  });

  test('reading merges sleep, skips days without data, makes no doubles and yields to a manual value', async () => {
    const { host, stored } = await setUp();
    phone.steps = { [YESTERDAY]: null, [TODAY]: 4000 };
    phone.sleep = [
      { start: at(-2), end: at(-0.5), stage: 'asleep' },
      { start: at(-0.5), end: at(0.5), stage: 'awake' },
      { start: at(1), end: at(6), stage: 'unstaged' },
      { start: at(0.5), end: at(4), stage: 'asleep' },
      { start: at(2), end: at(3), stage: 'asleep' },
    ];
    phone.pulses = [
      { at: at(7), bpm: 50 },
      { at: at(8), bpm: 54 },
    ];
    expect(await syncHealth(host, 'read')).toEqual({ read: 3, written: null, problems: [] });
    expect(await stored('sleepMin')).toEqual([[TODAY, 420]]);
    await saveVital(host, { kind: 'sleepMin', date: TODAY, value: 300 });
    phone.steps[TODAY] = 9000;
    await syncHealth(host);
    expect(await stored('steps')).toEqual([[TODAY, 9000]]);
    expect(await stored('restingPulse')).toEqual([[TODAY, 52]]);
    expect(await host.db.read((tx) => readSleepMinutes(tx, TODAY))).toBe(300);
  });

  test('writing replaces on a repeat or edit, and carries a deletion past a failed sync', async () => {
    const { host } = await setUp();
    await saveWeighIn(host, { id: 'weighed', date: TODAY, weightKg: 80 });
    await eat(host, YESTERDAY, 600, 40);
    const workout = {
      date: TODAY,
      startedAt: at(9),
      endedAt: at(10),
      utcOffsetMin: 0,
      status: 'finished',
    } as const;
    await host.db.write(async (tx) => {
      await tx.insert(sessions).values([
        { ...workout, id: 'logged', source: 'manual' },
        { ...workout, id: 'imported', source: 'import' },
      ]);
    });
    expect(await syncHealth(host, 'write')).toEqual({ read: null, written: 3, problems: [] });
    await saveWeighIn(host, { id: 'weighed', date: TODAY, weightKg: 81 });
    await eat(host, YESTERDAY, 100);
    await syncHealth(host);
    expect(written()).toEqual(['40 g', '700 kcal', '81 kg', 'strength 60 min']);

    await deleteWeighIn(host, 'weighed');
    phone.failing = true;
    await expect(syncHealth(host)).rejects.toThrow('No access');
    phone.failing = false;
    await syncHealth(host);
    host.clock.time += 40 * 86_400_000;
    await syncHealth(host);
    expect(written()).toEqual(['40 g', '700 kcal', 'strength 60 min']);
  });

  test('with only some types allowed, those are read and written', async () => {
    const { host } = await setUp();
    Object.assign(phone, {
      allows: (type: string) => /Step|Weight|BodyMass/.test(type),
      steps: { [TODAY]: 10 },
    });
    await saveWeighIn(host, { date: YESTERDAY, weightKg: 80 });
    await eat(host, TODAY, 600);
    expect((await syncHealth(host, 'read')).read).toBe(1);
    expect((await syncHealth(host, 'write')).problems).toEqual(['partlyWritten']);
    expect(written()).toEqual(['80 kg']);
  });
});

import { runInThisContext } from 'node:vm';
import { breakWrites, recordingNotifications, testCore, type TestCore } from '@/__tests__/support/core';
import { aCoffee, aSupplement } from '@/__tests__/support/intake';
import { saveDrinkSettings } from '@/services/nutrition/intake/drink-settings';
import { readIntakeDay } from '@/services/nutrition/intake/intake-day';
import {
  addEntries,
  changeEntry,
  deleteEntries,
  logDose,
  logDrink,
  tickDoses,
} from '@/services/nutrition/intake/intake-entries';
import { readReminders, syncReminders, turnRemindersOn } from '@/services/nutrition/intake/reminders';
import { readSupplementMonth } from '@/services/nutrition/intake/supplement-history';
import { readSupplements, saveSupplement, setArchived } from '@/services/nutrition/intake/supplements';
import { readSettings } from '@/services/settings/settings';
import { foodEntries } from '@/src/db/schema/diary';
import { sessions } from '@/src/db/schema/workouts';
import { instantOf, localDateOf } from '@/src/utils/local-day';
import { exceedsLimit, totalsIn } from '@/src/utils/nutrition/intake-amounts';
import { MAX_REMINDERS } from '@/src/utils/nutrition/reminder-times';
import { drinkSettingsSchema, supplementSchema } from '@/src/validators/intake';

const [MON, TUE, WED, THU, FRI] = ['08', '09', '10', '11', '12'].map((day) => `2024-01-${day}`);

let core: TestCore;
beforeEach(async () => {
  core = await testCore();
});

const goTo = (date, minute = 12 * 60) => (core.clock.time = instantOf(date, minute));
const today = () => localDateOf(core.clock.time);
const day = (date) => core.db.read((tx) => readIntakeDay(tx, date));
const dueOn = async (date) =>
  (await day(date)).checklist.filter(({ due }) => due).map(({ plan }) => plan.name);
const january = (id) => core.db.read((tx) => readSupplementMonth(tx, id, '2024-01-01', today()));
const startWorkout = (date) =>
  core.db.write(async (tx) =>
    tx
      .insert(sessions)
      .values({ id: date, date, status: 'active', source: 'manual', startedAt: 0, utcOffsetMin: 0 }),
  );

describe('the checklist', () => {
  test('follows each kind of schedule, and real workouts', async () => {
    await saveSupplement(core, aSupplement({ name: 'A' }));
    await saveSupplement(core, aSupplement({ name: 'B', schedule: 'weekdays', weekdays: [3] }));
    await saveSupplement(core, aSupplement({ name: 'C', schedule: 'training' }));
    await saveSupplement(core, aSupplement({ name: 'D', schedule: 'asNeeded' }));
    expect([await dueOn(TUE), await dueOn(WED), await dueOn(THU)]).toEqual([[], ['A'], ['A', 'B']]);

    await startWorkout(WED);
    expect(await dueOn(WED)).toEqual(['A', 'C']);
    core.sqlite.exec('delete from sessions');
    expect(await dueOn(WED)).toEqual(['A']);
  });

  test('"Take all" logs each due dose once, and its undo spares earlier ticks', async () => {
    const first = await saveSupplement(core, aSupplement());
    await saveSupplement(core, aSupplement({ name: null, dose: 5, unit: 'g' }), 'creatine');
    await saveSupplement(core, aSupplement({ name: 'Zinc', schedule: 'asNeeded' }));
    await tickDoses(core, WED, first);

    const [taken, again] = await Promise.all([tickDoses(core, WED), tickDoses(core, WED)]);
    expect(taken).toMatchObject([{ kind: 'creatine', amount: 5, unit: 'g', minute: 720 }]);
    expect(again).toEqual([]);

    await deleteEntries(core, taken);
    expect((await day(WED)).checklist.flatMap(({ entries }) => entries)).toMatchObject([
      { supplementId: first },
    ]);
  });

  test('past midnight a tick goes to the day on screen, at its usual time', async () => {
    await saveSupplement(core, aSupplement());
    goTo(THU, 5);
    expect(await tickDoses(core, WED)).toMatchObject([{ date: WED, minute: 18 * 60 }]);
    expect((await day(THU)).checklist).toMatchObject([{ due: true, entries: [] }]);
  });

  test('a changed entry comes back unchanged after deleting and undoing', async () => {
    await saveSupplement(core, aSupplement());
    const [entry] = await tickDoses(core, WED);
    await changeEntry(core, entry.id, { amount: 150, minute: 400 });
    await addEntries(core, await deleteEntries(core, [entry]));
    expect((await day(WED)).checklist[0].entries).toEqual([{ ...entry, amount: 150, minute: 400 }]);
  });

  test('a limit holds across a change of unit', async () => {
    const id = await saveSupplement(core, aSupplement({ dose: 0.3, unit: 'g' }));
    await tickDoses(core, WED);
    await saveSupplement(core, aSupplement({ targetKind: 'limit', target: 400 }), id);
    const [before] = (await day(WED)).checklist;
    await logDose(core, WED, before.plan, 200);
    expect([before, ...(await day(WED)).checklist].map(exceedsLimit)).toEqual([false, true]);
    expect(totalsIn('capsule', before.entries)).toEqual([
      { amount: 0, unit: 'capsule' },
      { amount: 0.3, unit: 'g' },
    ]);
  });
});

describe('history', () => {
  test('editing and archiving leave earlier days as they were', async () => {
    goTo(MON);
    const id = await saveSupplement(core, aSupplement());
    await tickDoses(core, MON);
    goTo(WED);
    const before = [await day(MON), await day(TUE)];
    await saveSupplement(
      core,
      aSupplement({ name: 'Mg', dose: 1, unit: 'g', schedule: 'weekdays', weekdays: [2] }),
      id,
    );
    await tickDoses(core, WED);
    await setArchived(core, id, true);
    goTo(FRI);

    expect([await day(MON), await day(TUE)]).toEqual(before);
    expect((await day(THU)).checklist).toEqual([]);
    const { statuses, inMonth } = await january(id);
    expect(statuses).toEqual({ [MON]: 'taken', [TUE]: 'missed', [WED]: 'taken' });
    expect(inMonth).toEqual({ taken: 2, scheduled: 3 });
  });

  test('archived days, extra doses and an open dose today stay out of the share', async () => {
    goTo(TUE);
    const id = await saveSupplement(core, aSupplement());
    await logDose(core, MON, (await day(MON)).checklist[0].plan, 200);
    goTo(WED);
    await setArchived(core, id, true);
    goTo(FRI);
    await setArchived(core, id, false);
    const { statuses, recent } = await january(id);
    expect(statuses).toEqual({ [MON]: 'extra', [TUE]: 'missed', [FRI]: 'open' });
    expect(recent).toEqual({ taken: 0, scheduled: 1 });
  });

  test('the last edit wins when travel has moved the date back', async () => {
    goTo(THU, 30);
    const id = await saveSupplement(core, aSupplement());
    goTo(WED, 20 * 60);
    await saveSupplement(core, aSupplement({ dose: 100 }), id);
    expect((await day(THU)).checklist).toMatchObject([{ plan: { dose: 100 } }]);
  });

  test('a failed save keeps the old plan', async () => {
    const id = await saveSupplement(core, aSupplement());
    breakWrites(core, 'supplement_plans');
    await expect(saveSupplement(core, aSupplement({ dose: 1 }), id)).rejects.toThrow();
    expect(await core.db.read(readSupplements)).toMatchObject([{ dose: 200 }]);
  });
});

describe('water and caffeine', () => {
  test('caffeine from a tap, a supplement and a drink counts once each, and goes with the drink', async () => {
    await logDrink(core, WED, 'caffeine', 80);
    await saveSupplement(core, aSupplement({ name: null, dose: 100 }), 'caffeine');
    await tickDoses(core, WED);
    await core.db.write(async (tx) => tx.insert(foodEntries).values([aCoffee(WED), aCoffee(TUE)]));
    expect((await day(WED)).caffeine).toMatchObject({ total: 275, foods: [{ name: 'Coffee', amount: 95 }] });

    core.sqlite.exec('delete from food_entries');
    expect((await day(WED)).caffeine.total).toBe(180);
  });

  test('a food without caffeine leaves the day equal', async () => {
    const before = await day(WED);
    await core.db.write(async (tx) =>
      tx.insert(foodEntries).values({ ...aCoffee(WED), micros: { sugarG: 4 } }),
    );
    expect(await day(WED)).toEqual(before);
  });

  test('a target applies from today, and one-tap amounts on every day', async () => {
    await saveDrinkSettings(core, 'water', { target: 2000, quickAmounts: [250] });
    goTo(THU);
    await saveDrinkSettings(core, 'water', { target: 3000, quickAmounts: [330] });
    const days = await Promise.all([TUE, WED, THU].map(day));
    expect(days.map(({ water }) => water.target)).toEqual([null, 2000, 3000]);
    expect(days[0].water.quickAmounts).toEqual([330]);
    expect(days[2].caffeine.target).toBeNull();
  });
});

describe('forms', () => {
  const form = { ...aSupplement(), dose: '2,5', targetKind: 'none' as const, target: 'left over' };
  const parse = (values) => supplementSchema(values, false).safeParse(values);

  test('read a decimal comma and ignore a hidden target', () => {
    expect(parse(form).data).toMatchObject({ dose: 2.5, target: null });
    expect(
      drinkSettingsSchema('water').parse({ target: '2,500', first: '300', second: '', third: '300' }),
    ).toEqual({ target: 2500, quickAmounts: [300] });
  });

  test('name every bad field at once', () => {
    const { error } = parse({ ...form, name: ' ', dose: '0', schedule: 'weekdays', targetKind: 'limit' });
    expect(error.issues.map(({ path }) => path[0]).sort()).toEqual(['dose', 'name', 'target', 'weekdays']);
  });
});

describe('reminders', () => {
  const channel = { id: 'reminders', name: 'Reminders' } as const;
  const word = ({ plans }) => ({ title: 'Due', body: plans.map(({ name }) => name).join(), channel });
  let phone;
  beforeEach(() => {
    phone = recordingNotifications();
  });
  const sync = async () =>
    syncReminders({ ...core, ...phone }, await core.db.read((tx) => readReminders(tx, today())), word);
  const pendingOn = (date) =>
    [...phone.scheduled.values()].filter(({ at }) => localDateOf(at) === date).map(({ body }) => body);

  test('follow ticks, undo and a workout', async () => {
    const id = await saveSupplement(core, aSupplement({ name: 'A' }));
    await saveSupplement(core, aSupplement({ name: 'B', schedule: 'training' }));
    await saveSupplement(core, aSupplement({ name: 'Morning', minute: 8 * 60 }));
    await sync();
    expect(pendingOn(WED)).toEqual(['A']);
    await startWorkout(WED);
    await sync();
    expect(pendingOn(WED)).toEqual(['A,B']);
    await tickDoses(core, WED, id);
    const rest = await tickDoses(core, WED);
    await sync();
    expect([pendingOn(WED), pendingOn(THU)]).toEqual([[], ['Morning', 'A']]);
    await deleteEntries(core, rest);
    await sync();
    expect(pendingOn(WED)).toEqual(['B']);
  });

  test('keep their wall-clock time across a clock change and in a new zone', async () => {
    // Jest hands tests a copy of `process`, and only the real one can change the zone.
    const { env } = runInThisContext('process');
    const home = Intl.DateTimeFormat().resolvedOptions().timeZone;
    const nextTwo = () =>
      [...phone.scheduled.values()]
        .map(({ at }) => new Date(at).toISOString())
        .sort()
        .slice(0, 2);
    try {
      env.TZ = 'Europe/Berlin';
      goTo('2024-03-30');
      await saveSupplement(core, aSupplement());
      await sync();
      expect(nextTwo()).toEqual(['2024-03-30T17:00:00.000Z', '2024-03-31T16:00:00.000Z']);
      env.TZ = 'America/New_York';
      await sync();
      expect(nextTwo()).toEqual(['2024-03-30T22:00:00.000Z', '2024-03-31T22:00:00.000Z']);
    } finally {
      env.TZ = home;
    }
  });

  test('leave room for the rest timer, and touch only what differs', async () => {
    await phone.notifications.schedule({ id: 'rest', at: 0 });
    for (const hour of [13, 14, 15, 16]) await saveSupplement(core, aSupplement({ minute: hour * 60 }));
    await sync();
    expect(phone.scheduled.size).toBe(MAX_REMINDERS + 1);
    const schedule = jest.spyOn(phone.notifications, 'schedule');
    await sync();
    expect(schedule).not.toHaveBeenCalled();
    await syncReminders({ ...core, ...phone }, [], word);
    expect([...phone.scheduled.keys()]).toEqual(['rest']);
  });

  test.each([
    ['granted', true],
    ['denied', false],
    ['unavailable', false],
  ] as const)('with access %s, the setting becomes %s', async (access, on) => {
    expect(await turnRemindersOn({ ...core, ...recordingNotifications(access) })).toBe(access);
    expect((await core.db.read(readSettings)).supplementReminders).toBe(on);
  });
});

import fc from 'fast-check';
import { probe } from '@/scripts/probe/kinds/maintenance';
import { markDay, readDayIntakes, readFoodLog } from '@/services/body/day-marks';
import { loadMaintenance } from '@/services/body/maintenance';
import { markMaintenanceStale } from '@/services/body/maintenance-cache';
import { saveProfile } from '@/services/body/profile';
import { deleteWeighIn, saveWeighIn } from '@/services/body/weigh-ins';
import { readTrend } from '@/services/body/weight-trend';
import { readSettings } from '@/services/settings/settings';
import { replayMaintenance } from '@/src/utils/body/maintenance-filter';
import { smooth, withoutTypos } from '@/src/utils/body/trend';
import { groupBy } from '@/src/utils/collections';
import { addDays } from '@/src/utils/local-day';
import cases from '../../fixtures/maintenance.json';
import { eat, logDays } from '../../support/body';
import { testCore, type TestCore } from '../../support/core';

const TODAY = '2024-01-10';

test('the probe matches 40 simulated people within 0.5 kcal', async () => {
  const results = await probe('__tests__/fixtures/maintenance.json', {});
  expect(results).toEqual(
    cases.people.map(({ expected }) =>
      Object.fromEntries(
        Object.entries(expected).map(([day, pair]) => [day, pair.map((kcal) => expect.closeTo(kcal, 0))]),
      ),
    ),
  );
});

test('it is estimating until 14 dates have a weigh-in and food, today included', async () => {
  const core = await testCore();
  await logDays(core, addDays(TODAY, -5), 13);
  await eat(core, addDays(TODAY, -1), 2500);
  await saveWeighIn(core, { date: TODAY, weightKg: 80 });
  expect(await loadMaintenance(core, 'all', TODAY)).toEqual({ status: 'estimating', days: 13 });
  await eat(core, TODAY, 300);
  const ready = await loadMaintenance(core, 'all', TODAY);
  expect(ready.status).toBe('ready');
  await eat(core, TODAY, 5000);
  expect(await loadMaintenance(core, 'all', TODAY)).toEqual(ready);
});

test('a half-logged day is left out until it is marked complete, and unknown calories are not zero', async () => {
  const core = await testCore();
  await logDays(core, TODAY, 20, { kcal: (day) => (day === 19 ? 1400 : 2500) });
  const yesterday = addDays(TODAY, -1);
  const statusOn = async (date: string) =>
    (await core.db.read((tx) => readDayIntakes(tx, date, date, TODAY)))[0]!.status;
  const before = await loadMaintenance(core, 'all', TODAY);
  expect(await statusOn(yesterday)).toBe('halfLogged');
  await markDay(core, yesterday, true);
  expect(await loadMaintenance(core, 'all', TODAY)).not.toEqual(before);
  await markDay(core, yesterday, null);
  expect(await loadMaintenance(core, 'all', TODAY)).toEqual(before);
  await eat(core, '2023-01-01', null);
  expect(await statusOn('2023-01-01')).toBe('empty');
});

async function expectFullReplay(core: TestCore, today: string) {
  const all = core.sqlite
    .prepare('select date, weight_kg as weightKg from weigh_ins order by date, recorded_at')
    .all() as { date: string; weightKg: number }[];
  const weights = [...groupBy(all, ({ date }) => date).values()].map(([first]) => first!);
  expect(await core.db.read((tx) => readTrend(tx, '2000-01-01', '2100-01-01'))).toEqual(
    smooth(withoutTypos(weights)),
  );
  const food = await core.db.read((tx) => readFoodLog(tx, '2000-01-01', today, today));
  const firstDay = [weights[0]!.date, food.totals[0]!.date].sort()[0]!;
  const states = replayMaintenance(
    { profile: await core.db.read(readSettings), firstDay, weights, food },
    today,
  );
  const shown = await loadMaintenance(core, 'quarter', today);
  if (shown.status !== 'ready') throw new Error('Still estimating');
  expect(shown.history).toEqual(states.slice(-shown.history.length));
}

test('after any edits, and with the clock moving either way, the caches equal a full replay', async () => {
  const core = await testCore();
  const edit = fc.record({
    kind: fc.constantFrom('weigh', 'move', 'unweigh', 'eat', 'clear', 'mark', 'profile', 'travel'),
    date: fc.integer({ min: -90, max: 2 }).map((days) => addDays(TODAY, days)),
    weightKg: fc.constantFrom(79, 80.5, 83.3, 84, 28),
    size: fc.integer({ min: 0, max: 3000 }),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(edit, { minLength: 8, maxLength: 14 }), async (edits) => {
      for (const table of ['weigh_ins', 'weight_trend', 'tdee_states', 'food_entries', 'day_marks'])
        core.sqlite.exec(`delete from ${table}`);
      await logDays(core, TODAY, 60, {
        kg: (day) => 80 + (day % 5) * 0.7,
        kcal: (day) => 1250 + ((day * 577) % 1900),
      });
      let today = TODAY;
      for (const { kind, date, weightKg, size } of edits) {
        const ids = core.sqlite
          .prepare('select id from weigh_ins order by date, recorded_at')
          .pluck()
          .all() as string[];
        const id = ids[size % ids.length]!;
        if (kind === 'weigh') await saveWeighIn(core, { date, weightKg });
        if (kind === 'move') await saveWeighIn(core, { id, date, weightKg });
        if (kind === 'unweigh') await deleteWeighIn(core, id);
        if (kind === 'eat') await eat(core, date, size);
        if (kind === 'mark') await markDay(core, date, [true, false, null][size % 3]!);
        if (kind === 'travel') today = addDays(TODAY, (size % 30) - 10);
        if (kind === 'profile')
          await saveProfile(core, {
            sex: 'female',
            birthYear: 1990,
            heightCm: 150 + (size % 40),
            startWeightKg: size % 2 ? weightKg : null,
          });
        if (kind === 'clear') {
          core.sqlite.prepare('delete from food_entries where date = ?').run(date);
          await core.db.write((tx) => markMaintenanceStale(tx, date));
        }
        await expectFullReplay(core, today);
      }
    }),
    { seed: 1, numRuns: 25 },
  );
}, 60_000);

test('logging today leaves the cached past in place', async () => {
  const core = await testCore();
  await logDays(core, TODAY, 100);
  await loadMaintenance(core, 'month', TODAY);
  const cached = () => core.sqlite.prepare('select count(*) from tdee_states').pluck().get();
  await eat(core, TODAY, 500);
  expect(cached()).toBe(87);
  await saveWeighIn(core, { date: TODAY, weightKg: 80 });
  expect(cached()).toBe(83);
});

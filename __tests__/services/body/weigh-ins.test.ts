import { deleteWeighIn, saveWeighIn } from '@/services/body/weigh-ins';
import { listWeighIns, readWeightHistory } from '@/services/body/weight-history';
import { isCutting } from '@/services/body/weight-trend';
import { MAX_CHART_POINTS } from '@/src/utils/chart-points';
import { addDays } from '@/src/utils/local-day';
import { logDays } from '../../support/body';
import { breakWrites, testCore } from '../../support/core';

const TODAY = '2024-01-10';

test('a typo is kept and flagged, and only the first weigh-in of a day counts, even if the clock goes back', async () => {
  const core = await testCore();
  await logDays(core, TODAY, 4, { kg: (day) => (day === 3 ? 28 : 80) });
  await saveWeighIn(core, { date: TODAY, weightKg: 80 });
  core.clock.time -= 3_600_000;
  await saveWeighIn(core, { date: TODAY, weightKg: 79 });
  const listed = await core.db.read((tx) => listWeighIns(tx, 3));
  expect(listed).toMatchObject([
    { weightKg: 79, use: 'later' },
    { weightKg: 80, use: 'counted', trendKg: 80 },
    { weightKg: 28, use: 'typo' },
  ]);
  await deleteWeighIn(core, listed[1]!.id);
  expect(await core.db.read((tx) => listWeighIns(tx, 1))).toMatchObject([{ weightKg: 79, use: 'counted' }]);
});

test('a failed save changes nothing', async () => {
  const core = await testCore();
  await logDays(core, TODAY, 3);
  const before = await core.db.read((tx) => listWeighIns(tx, 9));
  breakWrites(core, 'weight_trend');
  await expect(saveWeighIn(core, { ...before[0]!, weightKg: 81 })).rejects.toThrow();
  expect(await core.db.read((tx) => listWeighIns(tx, 9))).toEqual(before);
});

test.each([
  ['0.4 kg a week', 60, 0.4, 0, true],
  ['0.15 kg a week', 60, 0.15, 0, false],
  ['a gain', 60, -0.4, 0, false],
  ['under three weeks', 18, 1, 0, false],
  ['a trend that has lapsed', 60, 0.8, 20, false],
])('a measured cut: %s', async (_, days, kgPerWeek, daysSince, expected) => {
  const core = await testCore();
  await logDays(core, TODAY, days, { kg: (day) => 85 - (day * kgPerWeek) / 7 });
  expect(await core.db.read((tx) => isCutting(tx, addDays(TODAY, daysSince)))).toBe(expected);
});

test('a long chart is sampled and keeps both ends', async () => {
  const core = await testCore();
  await logDays(core, TODAY, 400);
  const { points } = await core.db.read((tx) => readWeightHistory(tx, 'all', TODAY));
  expect(points).toHaveLength(MAX_CHART_POINTS);
  expect([points[0]!.date, points.at(-1)!.date]).toEqual([addDays(TODAY, -400), addDays(TODAY, -1)]);
});

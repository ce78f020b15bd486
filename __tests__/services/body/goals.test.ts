import { answerCheckIn, isCheckInDue, loadCheckIn } from '@/services/body/check-in';
import { saveGoal } from '@/services/body/goals';
import { readPhaseReport } from '@/services/body/phase-report';
import { readTargets } from '@/services/nutrition/targets';
import { insertWorkouts } from '@/services/training/write-workouts';
import type { Goal } from '@/src/types/body';
import { proposeTargets } from '@/src/utils/body/check-in';
import { forecastGoal } from '@/src/utils/body/goal';
import { addDays, DAY_MS } from '@/src/utils/local-day';
import { logDays } from '../../support/body';
import { TEST_NOW, testCore } from '../../support/core';
import { aLift, aSet, aWorkout, BENCH } from '../../support/training';

const TODAY = '2024-01-10';
const aGoal = (changes: Partial<Goal> = {}): Goal => ({
  fromDate: TODAY,
  kind: 'lose',
  kgPerWeek: -0.5,
  targetKg: null,
  ...changes,
});

test.each([
  ['the goal’s rate', 2800, aGoal(), 2250, null],
  ['a gain', 2800, aGoal({ kind: 'gain', kgPerWeek: 0.25 }), 3075, null],
  ['at most 1% a week', 3000, aGoal({ kgPerWeek: -1.5 }), 2120, 'capped'],
  ['at least the resting estimate', 2000, aGoal(), 1750, null],
  ['holding at the target', 2800, aGoal({ targetKg: 80.5 }), 2800, 'reached'],
  ['holding without a goal', 2800, null, 2800, 'noGoal'],
])('the check-in proposes %s', (_, estimateKcal, goal, kcal, reason) => {
  const proposal = proposeTargets({ estimateKcal, goal, restingKcal: 1749.2, trendKg: 80 });
  expect(proposal).toMatchObject({ targets: { kcal }, reason });
  expect(proposal.maintenanceKcal + proposal.forGoalKcal + proposal.raisedKcal).toBe(kcal);
});

test('a check-in changes nothing until accepted, and is due again after a week', async () => {
  const core = await testCore();
  const dueIn = (days: number) => core.db.read((tx) => isCheckInDue(tx, addDays(TODAY, days)));
  const targetsIn = (days: number) => core.db.read((tx) => readTargets(tx, addDays(TODAY, days)));
  expect(await dueIn(0)).toBe(false);
  await logDays(core, TODAY, 20);
  expect(await dueIn(0)).toBe(true);
  const checkIn = await loadCheckIn(core, TODAY);
  if (checkIn.status !== 'ready') throw new Error(checkIn.status);
  await answerCheckIn(core, TODAY, null);
  expect([await targetsIn(0), await dueIn(6), await dueIn(7), await dueIn(20)]).toEqual([
    null,
    false,
    true,
    false,
  ]);
  await answerCheckIn(core, TODAY, checkIn.proposal.targets);
  expect([await targetsIn(-1), await targetsIn(0)]).toEqual([null, checkIn.proposal.targets]);
});

test('the target date follows the trend, not the plan', () => {
  const at = (kgPerWeek: number) =>
    forecastGoal(aGoal({ targetKg: 78 }), 80, { kgPerWeek, cutting: false }, TODAY);
  expect(at(-0.25)).toEqual({ status: 'heading', date: addDays(TODAY, 56) });
  expect([at(0), at(0.2)]).toEqual([{ status: 'notHeading' }, { status: 'notHeading' }]);
});

test('a phase spans changes of rate, and reports on the days and workouts inside it', async () => {
  const core = await testCore();
  const from = addDays(TODAY, -40);
  await logDays(core, TODAY, 50, { kcal: (day) => (day === 20 ? 500 : 2200) });
  await saveGoal(core, aGoal({ fromDate: from }));
  await saveGoal(core, aGoal({ fromDate: addDays(from, 14), kgPerWeek: -0.25 }));
  await saveGoal(core, aGoal({ fromDate: addDays(from, 29), kind: 'gain', kgPerWeek: 0.25 }));
  await expect(saveGoal(core, aGoal({ fromDate: from }))).rejects.toThrow('dateTaken');
  const bench = (daysAgo: number, kg: number) =>
    aWorkout([aLift(BENCH, [aSet(kg, 6)])], { startedAt: TEST_NOW - daysAgo * DAY_MS });
  await core.db.write((tx) =>
    insertWorkouts(tx, [bench(45, 200), bench(38, 100), bench(15, 105), bench(2, 200)]),
  );

  expect(await core.db.read((tx) => readPhaseReport(tx, from, TODAY))).toMatchObject({
    phase: { kind: 'lose', to: addDays(from, 28) },
    change: { fromKg: 80, toKg: 80, plannedKg: -1.5 },
    averageKcal: 2200,
    proteinPerKg: 2,
    lifts: [{ start: { record: { value: 120 }, trendKg: 80 }, end: { record: { value: 126 } } }],
    counts: { weighed: 29, eaten: 28, workouts: 2 },
  });
  expect(await core.db.read((tx) => readPhaseReport(tx, addDays(from, 29), TODAY))).toBeNull();
});

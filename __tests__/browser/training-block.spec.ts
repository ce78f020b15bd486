import { writeRoutine } from '@/services/training/routines';
import { DAY_MS } from '@/src/utils/local-day';
import { aRoutine, BENCH } from '../support/training';
import { button, expect, expectStored, openAppWith, test, text } from './support/app';
import { chooseFromMenu, expectRow, logSet } from './support/workout';

const [PRESS, SQUAT, CURL, SWAPPED] = [
  'Bench Press (Barbell)',
  'Squat (Barbell)',
  'Bicep Curl (Barbell)',
  'Hammer Curl (Dumbbell)',
];

test('a six-week block with a missed target, a stall, a swap and a superset', async ({ page }) => {
  test.slow();
  const start = new Date(2025, 2, 3, 18).getTime();
  await page.clock.install({ time: start });
  const routine = aRoutine(['squat-barbell', BENCH, 'bicep-curl-barbell']);
  routine.items = routine.items.map((item) => ({ ...item, targetSets: 2 }));
  await openAppWith(page, ({ db }) => db.write((tx) => writeRoutine(tx, routine)));

  const beginWeek = async (week) => {
    await page.clock.setSystemTime(start + (week - 1) * 7 * DAY_MS);
    await button(page, 'Start Upper').click();
  };
  const logReps = async (...reps) => {
    for (const count of reps) await logSet(page, { Reps: String(count) });
  };
  const finish = async (...expected) => {
    await button(page, 'Finish workout').click();
    for (const line of expected) await expect(text(page, line)).toBeVisible();
    if (expected.includes('differed from Upper')) {
      await button(page, 'Update routine').click();
      await expect(text(page, 'differed from Upper')).toBeHidden();
    }
    await button(page, 'Done').click();
  };

  await beginWeek(1);
  for (const [Weight, first, second] of [
    ['100', 10, 9],
    ['77.5', 12, 12],
    ['30', 8, 8],
  ]) {
    await logSet(page, { Weight, Reps: String(first) });
    await logReps(second);
  }
  await finish(/Next: 80\skg × 8/, /Next: 100\skg × 11, 10/);

  // The press goes up and misses its range twice, while the squat stands still.
  await beginWeek(2);
  await button(page, 'Apply all').click();
  await expectRow(page, `${PRESS}, Set 2`, /2, 80\skg × 8/);
  await logReps(10, 9, 7, 6, 9, 9);
  await finish();
  await beginWeek(3);
  await logReps(10, 9, 7, 6, 10, 10);
  await finish('Under 8 reps twice running', /Next: 72\.5\skg × 8/);

  await beginWeek(4);
  await button(page, `Apply the suggestion for ${PRESS}`).click();
  await chooseFromMenu(page, CURL, 'Swap exercise');
  await page.getByRole('dialog').getByRole('textbox').fill('hamer curl dumbbell');
  await page.getByRole('dialog').getByText(SWAPPED, { exact: true }).click();
  await expect(page.getByRole('heading', { name: SWAPPED })).toBeVisible();
  await chooseFromMenu(page, PRESS, 'Superset with the next exercise');
  await logReps(10, 9, 10);
  await expect(button(page, /^Rest timer/)).toBeHidden();
  await logSet(page, { Weight: '14', Reps: '10' });
  await expect(button(page, /^Rest timer/)).toBeVisible();
  await logReps(10, 10);
  await finish('No gain in three workouts', /Next: 90\skg × 8/, 'differed from Upper');

  await beginWeek(5);
  await expect(text(page, 'Superset A2')).toBeVisible();
  await button(page, 'Apply all').click();
  await expectRow(page, `${SQUAT}, Set 1`, /1, 90\skg × 8/);
  await logReps(12, 12, 12, 12, 12, 12);
  await finish('The next step is big');

  await beginWeek(6);
  await button(page, 'Apply all').click();
  for (let set = 0; set < 6; set++) await logSet(page);
  await finish();

  const tops = (id) =>
    `select group_concat(top_weight_kg, ' ') as kg from (select * from lift_results where exercise_id = '${id}' order by started_at)`;
  await expectStored(page, tops(BENCH), [{ kg: '77.5 80.0 80.0 72.5 72.5 75.0' }]);
  await expectStored(page, tops('squat-barbell'), [{ kg: '100.0 100.0 100.0 100.0 90.0 92.5' }]);
  await expectStored(page, tops('hammer-curl-dumbbell'), [{ kg: '14.0 14.0 14.0' }]);
});

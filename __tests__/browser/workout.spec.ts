import { writeRoutine } from '@/services/training/routines';
import { insertWorkouts } from '@/services/training/write-workouts';
import { DAY_MS } from '@/src/utils/local-day';
import { aLift, aRoutine, aSet, aWorkout, BENCH } from '../support/training';
import { button, expect, expectStored, field, openApp, openAppWith, test, text } from './support/app';
import { chooseFromMenu, expectRow, logSet, pickExercises, row, tick } from './support/workout';

const NAME = 'Bench Press (Barbell)';
const [SET_1, SET_2, SET_3] = [1, 2, 3].map((number) => `${NAME}, Set ${number}`);

/** Starts a routine whose bench press was 80 × 10, 9 and 70 × 12 three days ago. */
async function startUpper(page, exerciseIds = [BENCH], sql = '') {
  await openAppWith(page, async ({ db, sqlite }) => {
    await db.write(async (tx) => {
      await writeRoutine(tx, aRoutine(exerciseIds, { id: 'upper' }));
      const sets = [aSet(80, 10, { rpe: 8 }), aSet(80, 9), aSet(70, 12)];
      await insertWorkouts(tx, [
        aWorkout([aLift(BENCH, sets)], { routineId: 'upper', startedAt: Date.now() - 3 * DAY_MS }),
      ]);
    });
    sqlite.exec(sql);
  });
  await button(page, 'Start Upper').click();
}

async function startBenchFromScratch(page) {
  await button(page, 'Start empty').click();
  await button(page, 'Add exercises').click();
  await pickExercises(page, NAME);
}

test('check 1: a fresh install in airplane mode logs three sets, which appear in History', async ({
  page,
  context,
}) => {
  await page.goto('/');
  await button(page, 'I understand').waitFor();
  await context.setOffline(true);
  await button(page, 'I understand').click();
  await expect(text(page, 'No workouts yet — start empty or create a routine')).toBeVisible();
  await startBenchFromScratch(page);
  await logSet(page, { Weight: '82,5', Reps: '8' });
  await logSet(page);
  await logSet(page);
  await button(page, 'Finish workout').click();
  await button(page, 'History').click();
  await page.getByRole('button', { name: /3 sets/ }).click();
  await expect(text(page, '82.5 kg × 8')).toHaveCount(3);
});

test('check 3: entering RIR 2 clears RPE 8', async ({ page }) => {
  await startUpper(page);
  await field(page, 'RPE').fill('8');
  await expectRow(page, SET_1, /RPE\s8/);
  await button(page, 'Switch to RIR').click();
  await field(page, 'RIR').fill('2');
  await expectRow(page, SET_1, /RIR\s2/);
  await expect(text(page, /RPE\s8/)).toBeHidden();
  await expectStored(page, 'select rpe, rir from sets where not done and position = 0', [
    { rpe: null, rir: 2 },
  ]);
});

test('check 4: a warm-up adds no volume', async ({ page }) => {
  await openApp(page);
  await startBenchFromScratch(page);
  await chooseFromMenu(page, SET_3, 'Remove set');
  await button(page, `Options for ${SET_1}`).click();
  await page.getByRole('radio', { name: 'Warm-up' }).click();
  await logSet(page, { Weight: '60', Reps: '10' });
  await logSet(page, { Weight: '100', Reps: '5' });
  await button(page, 'Finish workout').click();
  await expect(text(page, /^500\skg$/)).toBeVisible();
});

test('rows are prefilled without effort, and a changed weight carries to its like only', async ({ page }) => {
  await startUpper(page);
  await expect(text(page, /RPE\s8/)).toBeHidden();
  await expect(text(page, '25 + 5 a side')).toBeVisible();
  // Stepping down through 70 must not take the back-off set along.
  for (let step = 0; step < 5; step++) await button(page, 'Decrease Weight').click();
  await expectRow(page, SET_2, /67\.5\skg × 9/);
  await expectRow(page, SET_3, /3, 70\skg × 12/);
});

test('a number out of range is refused beside the field, and nothing of it is stored', async ({ page }) => {
  await startUpper(page);
  await field(page, 'Weight').click();
  await page.keyboard.type('1200');
  await expect(page.getByRole('alert')).toHaveText('Enter 0 to 1000');
  await button(page, 'Log set').click();
  await expectRow(page, SET_2, /2, 80\skg × 9/);
  await expect(tick(page, SET_1)).not.toBeChecked();
  await field(page, 'Weight').fill('85');
  await field(page, 'RPE').fill('8.2');
  await expect(page.getByRole('alert')).toHaveText('RPE: Use steps of 0.5');
});

test('reopening resumes the workout with its sets, note and rest', async ({ page }) => {
  await startUpper(page);
  await logSet(page, { Reps: '11' });
  await button(page, '15 seconds more').click();
  await field(page, 'Workout note').fill('Left shoulder is fine');
  await expectStored(
    page,
    "select note, rest_ends_at - rest_started_at as ms from sessions where status = 'active'",
    [{ note: 'Left shoulder is fine', ms: 135_000 }],
  );
  await page.goto('/');
  await expect(tick(page, SET_1)).toBeChecked();
  await expectRow(page, SET_1, /80\skg × 11.*Better, personal record/);
  await expect(field(page, 'Workout note')).toHaveValue('Left shoulder is fine');
  await expect(button(page, /^Rest timer, [12]:\d\d left/)).toBeVisible();
  await button(page, 'Skip rest').click();
  await expect(button(page, /^Rest timer/)).toBeHidden();
});

test('a double tap logs one set, and a removal can be undone', async ({ page }) => {
  await startUpper(page);
  await button(page, 'Log set').dblclick();
  await chooseFromMenu(page, NAME, 'Remove exercise');
  await expect(row(page, SET_1)).toBeHidden();
  await button(page, 'Undo').click();
  await expect(tick(page, SET_1)).toBeChecked();
  await expect(tick(page, SET_2)).not.toBeChecked();
});

test('a failed write is shown, ticks nothing and keeps what was typed', async ({ page }) => {
  await startUpper(
    page,
    [BENCH],
    "create trigger full before update on sets begin select raise(fail, 'disk full'); end",
  );
  await field(page, 'Weight').fill('90');
  await button(page, 'Log set').click();
  await expect(text(page, 'could not be saved')).toBeVisible();
  await expect(field(page, 'Weight')).toHaveValue('90');
  await expect(tick(page, SET_1)).not.toBeChecked();
});

test('finishing asks about unticked sets, and resuming brings them back', async ({ page }) => {
  await startUpper(page);
  await logSet(page);
  await button(page, 'Finish').click();
  await expect(text(page, '2 sets are not ticked')).toBeVisible();
  await button(page, 'Finish without them').click();
  await expect(text(page, /^800\skg$/)).toBeVisible();
  await button(page, 'Resume workout').click();
  await expect(tick(page, SET_3)).not.toBeChecked();

  await button(page, 'Back').click();
  await button(page, 'Start Upper').click();
  await expect(text(page, 'Upper is still running')).toBeVisible();
  await button(page, 'Resume it').click();
  await expect(tick(page, SET_1)).toBeChecked();
});

test('a workout left open overnight ends at its last set', async ({ page }) => {
  await page.clock.install();
  await startUpper(page);
  await page.clock.fastForward('20:00');
  for (let set = 0; set < 3; set++) await logSet(page);
  await page.clock.fastForward('14:00:00');
  await button(page, 'End at last set').click();
  await expect(text(page, /^20 min$/)).toBeVisible();
});

test('timed, assisted and distance sets are logged in their own terms', async ({ page }) => {
  await page.clock.install();
  await startUpper(page, ['plank', 'pull-up-assisted', 'treadmill']);
  await button(page, 'Start stopwatch').click();
  await expect(button(page, /^Stop at/)).toBeVisible();
  await page.clock.fastForward('01:10');
  await logSet(page);
  await expectRow(page, 'Plank, Set 1', /1:1\d/);

  await tick(page, 'Pull Up (Assisted), Set 1').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a number');
  await logSet(page, { Assistance: '20' });
  await row(page, 'Treadmill, Set 1').click();
  await logSet(page, { Distance: '2,5', Time: '12.5' });
  await expectStored(
    page,
    'select weight_kg as kg, assistance_kg as help, distance_m as m from sets where completed_at order by completed_at',
    [
      { kg: null, help: null, m: null },
      { kg: null, help: 20, m: null },
      { kg: null, help: null, m: 2500 },
    ],
  );
});

test('warm-ups use the plates that the user has, and an exercise keeps its own unit', async ({ page }) => {
  await startUpper(page, [BENCH], `update exercises set unit = 'lb' where id = '${BENCH}'`);
  await field(page, 'Weight').fill('225');
  await expect(text(page, '45 + 45 a side')).toBeVisible();
  await page.goto('/settings/plates?unit=lb');
  await field(page, 'Bar (lb)').fill('33');
  await button(page, 'Save').click();
  await expectStored(page, "select value ->> 'bar' as bar from settings where key = 'platesLb'", [
    { bar: 33 },
  ]);
  await page.goto('/');
  await expect(text(page, /Nearest 223\slb: 45 \+ 45 \+ 5 a side/)).toBeVisible();
  await button(page, `Add warm-up sets to ${NAME}`).click();
  await expectRow(page, `${NAME}, Warm-up 2`, /113\slb × 6/);
  await expectRow(page, SET_1, /225\slb × 10/);
});

test('a past workout is added, filled from a routine and given its times', async ({ page }) => {
  await startUpper(page);
  await page.goto('/history');
  await button(page, 'Add past workout').click();
  await button(page, 'Add').click();
  await button(page, 'Upper').click();
  await logSet(page);
  await button(page, /^Name and times/).click();
  await page.getByLabel('Start date').fill('2024-03-04');
  await page.getByLabel('Start', { exact: true }).fill('19:00');
  await page.getByLabel('End date').fill('2024-03-04');
  await page.getByLabel('End', { exact: true }).fill('18:00');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('The end is before the start');
  await page.getByLabel('End', { exact: true }).fill('20:15');
  await button(page, 'Save').click();
  await expectStored(page, "select volume_kg as kg from lift_results where date = '2024-03-04'", [
    { kg: 800 },
  ]);
});

test('a screen that crashes offers a way back', async ({ page }) => {
  await startUpper(page, [BENCH], `update exercises set tracking = 'unheard of' where id = '${BENCH}'`);
  await expect(text(page, 'Something went wrong')).toBeVisible();
  await button(page, 'Back to Train').click();
  await expect(button(page, 'Start empty')).toBeVisible();
});

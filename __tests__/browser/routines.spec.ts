import type { Page } from '@playwright/test';
import { saveCustomExercise } from '@/services/training/exercises';
import { saveRoutine } from '@/services/training/routines';
import { insertWorkouts } from '@/services/training/write-workouts';
import { aRoutineDraft, aRoutineItem } from '../support/routines';
import { aLift, anExercise, aSet, aWorkout, BENCH } from '../support/training';
import { button, expect, expectStored, field, openApp, openAppWith, test, text } from './support/app';

const BENCH_NAME = 'Bench Press (Barbell)';
const ITEMS =
  'select exercise_id id, target_sets sets, target_reps reps, rest_sec rest, superset_group superset, note from routine_items order by position';

const checkbox = (page: Page, name: string | RegExp) => page.getByRole('checkbox', { name, exact: true });
const chip = (page: Page, group: string, name: string) =>
  page.getByRole('group', { name: group }).getByRole('checkbox', { name, exact: true });
const cards = (page: Page) => page.getByTestId('routine-card');

async function choose(page: Page, owner: string, item: string) {
  await button(page, `Options for ${owner}`).click();
  await button(page, item).click();
}

async function tick(page: Page, query: string, name: RegExp) {
  await field(page, 'Search exercises').fill(query);
  await checkbox(page, name).click();
}

const openPush = (page: Page, path: string) =>
  openAppWith(
    page,
    (core) =>
      saveRoutine(core, aRoutineDraft('Push', [aRoutineItem(BENCH), aRoutineItem('pull-up')]), 'push'),
    path,
  );

test('a routine is built with targets, an order and a superset', async ({ page }) => {
  await openApp(page);
  await expect(text(page, 'No workouts yet — start empty or create a routine')).toBeVisible();
  await button(page, 'Create a routine').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText(['Required', 'Add at least one exercise']);

  await field(page, 'Name').fill('Upper A');
  await button(page, 'Add exercises').click();
  await tick(page, 'pullup', /^Pull Up,/);
  await tick(page, 'bnech press', /^Bench Press \(Barbell\)/);
  await button(page, 'Add 2 exercises').click();
  await field(page, `Sets, ${BENCH_NAME}`).fill('0');
  await field(page, `Reps, ${BENCH_NAME}`).fill('5-');
  await field(page, `Rest (s), ${BENCH_NAME}`).fill('180');
  await button(page, 'Save').click();
  await choose(page, BENCH_NAME, 'Move up');
  await expect(page.getByTestId('routine-item').first().getByRole('alert')).toHaveText([
    'Enter 1 to 50',
    'For example 5 or 8-12',
  ]);

  await field(page, `Sets, ${BENCH_NAME}`).fill('4');
  await field(page, `Reps, ${BENCH_NAME}`).fill('5-8');
  await choose(page, BENCH_NAME, 'Superset with the next exercise');
  await expect(text(page, 'Superset A2')).toBeVisible();
  await choose(page, 'Pull Up', 'Add a note');
  await field(page, 'Note, Pull Up').fill('Full hang');
  await button(page, 'Save').click();
  await expect(button(page, 'Start Upper A')).toContainText('7 sets');
  await expectStored(page, ITEMS, [
    { id: BENCH, sets: 4, reps: '5-8', rest: 180, superset: 1, note: null },
    { id: 'pull-up', sets: 3, reps: '8-12', rest: null, superset: 1, note: 'Full hang' },
  ]);
});

test('leaving the editor asks only after a change, and a removal can be undone', async ({ page }) => {
  await openPush(page, '/');
  await choose(page, 'Push', 'Edit');
  await expect(field(page, 'Sets, Pull Up')).toHaveValue('3');
  await button(page, 'Back').click();
  await choose(page, 'Push', 'Edit');
  await field(page, 'Sets, Pull Up').fill('5');
  await choose(page, 'Pull Up', 'Remove exercise');
  await button(page, 'Undo').click();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Sets, Pull Up')).toHaveValue('5');
  await field(page, 'Sets, Pull Up').fill('3');
  await choose(page, 'Pull Up', 'Move up');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(button(page, 'Start Push')).toContainText(`${BENCH_NAME}, Pull Up`);
});

test('undo restores a superset, and a swap takes a new exercise at once', async ({ page }) => {
  await openPush(page, '/routines/edit?id=push');
  await choose(page, BENCH_NAME, 'Superset with the next exercise');
  await choose(page, 'Pull Up', 'Remove exercise');
  await expect(text(page, 'Superset A1')).toBeHidden();
  await button(page, 'Undo').click();
  await choose(page, 'Pull Up', 'Swap exercise');
  await field(page, 'Search exercises').fill('Rafter Pull');
  await button(page, 'New custom exercise').click();
  await chip(page, 'Primary muscles', 'Back').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();
  await expect(page.getByTestId('routine-item').last()).toContainText('Superset A2Rafter Pull');
});

test('a routine is duplicated and deleted, and starts in one tap', async ({ page }) => {
  await openPush(page, '/');
  await choose(page, 'Push', 'Duplicate');
  await choose(page, 'Push', 'Delete');
  await button(page, 'Delete').click();
  await expect(cards(page)).toHaveText([/^Push \(copy\)/]);
  await button(page, 'Start Push (copy)').click();
  await expectStored(page, 'select name, status from sessions', [{ name: 'Push (copy)', status: 'active' }]);
  await page.goBack();
  await expect(button(page, 'Resume Push (copy)')).toContainText('0 of 6 sets logged');
});

test('the picker filters, and creates the exercise that a search lacks', async ({ page }) => {
  const workout = aWorkout([aLift(BENCH, [aSet(80, 8)]), aLift('squat-barbell', [aSet(100, 5)])]);
  await openAppWith(page, ({ db }) => db.write((tx) => insertWorkouts(tx, [workout])), '/routines/edit');
  await button(page, 'Add exercises').click();
  await checkbox(page, 'Trained before').click();
  await expect(checkbox(page, / · /)).toHaveCount(2);
  await checkbox(page, 'Muscle').click();
  await chip(page, 'Muscle', 'Chest').click();
  await expect(checkbox(page, / · /)).toHaveText([/^Bench Press/]);
  await checkbox(page, 'Muscle: Chest').click();

  await field(page, 'Search exercises').fill('Viking Thing');
  await button(page, 'New custom exercise').click();
  const save = page.getByRole('dialog').getByRole('button', { name: 'Save' });
  await save.click();
  await expect(text(page, 'Choose at least one muscle')).toBeVisible();
  await chip(page, 'Primary muscles', 'Shoulders').click();
  await chip(page, 'Secondary muscles', 'Triceps').click();
  await chip(page, 'Equipment', 'Machine').click();
  await save.click();
  await expect(checkbox(page, /^Viking Thing/)).toBeChecked();
  await button(page, 'Add 1 exercise').click();
  await expect(field(page, 'Sets, Viking Thing')).toHaveValue('3');
  await expectStored(
    page,
    "select primary_muscles, secondary_muscles, equipment from exercises where source = 'custom'",
    [{ primary_muscles: '["shoulders"]', secondary_muscles: '["triceps"]', equipment: 'machine' }],
  );
});

test('a trained custom exercise takes preferences, keeps its tracking and is archived', async ({ page }) => {
  await openAppWith(
    page,
    async (core) => {
      const { id, ...facts } = anExercise();
      const exerciseId = await saveCustomExercise(core, facts);
      await core.db.write((tx) => insertWorkouts(tx, [aWorkout([aLift(exerciseId, [aSet(50, 5)])])]));
    },
    '/exercises',
  );
  await button(page, /^Test lift,/).click();
  await choose(page, 'Test lift', 'Exercise note, rest and step');
  await field(page, 'Exercise note').fill('Seat 4');
  await field(page, 'Rest (seconds)').fill('0');
  await field(page, 'Step (kg)').fill('junk');
  await page.getByRole('radio', { name: 'lb', exact: true }).click();
  await field(page, 'Step (lb)').fill('2,5');
  await page.getByRole('switch').click();
  await button(page, 'Save').click();
  await expectStored(
    page,
    "select note, rest_sec, unit, step_kg, step_lb, suggests_progression from exercises where source = 'custom'",
    [{ note: 'Seat 4', rest_sec: 0, unit: 'lb', step_kg: null, step_lb: 2.5, suggests_progression: 0 }],
  );

  await choose(page, 'Test lift', 'Edit exercise');
  await expect(text(page, /how it is tracked cannot change/)).toBeVisible();
  await field(page, 'Name').fill('Lever Press');
  await button(page, 'Save').click();
  await choose(page, 'Lever Press', 'Delete');
  await button(page, 'Delete').click();
  await expect(text(page, 'Lever Press is archived. Its history stays.')).toBeVisible();
  await expect(button(page, /^Lever Press,/)).toBeHidden();
  await checkbox(page, 'Archived').click();
  await expect(button(page, /^Lever Press,/)).toBeVisible();
});

test('Train follows the order of the active plan', async ({ page }) => {
  await openAppWith(page, async (core) => {
    for (const name of ['Legs', 'Pull', 'Push']) await saveRoutine(core, aRoutineDraft(name), name);
    const workout = aWorkout([aLift(BENCH, [aSet(80, 8)])], { routineId: 'Push' });
    await core.db.write((tx) => insertWorkouts(tx, [workout]));
  });
  await button(page, 'Plans').click();
  await button(page, 'New plan').click();
  await field(page, 'Name').fill('Block 1');
  for (const name of ['Push', 'Legs', 'Pull']) await button(page, `Add ${name}`).click();
  await button(page, 'Move Pull up').click();
  await button(page, 'Save').click();
  await choose(page, 'Block 1', 'Delete');
  await button(page, 'Undo').click();
  await expect(page.getByRole('switch')).toBeChecked();
  await button(page, 'Back').click();
  await expect(text(page, 'Next in Block 1')).toBeVisible();
  await expect(cards(page)).toHaveText([/^Pull/, /^Legs/, /^Push/]);
});

test('a starter plan fills the empty screen', async ({ page }) => {
  await openApp(page);
  await button(page, 'Add Upper / Lower').click();
  await expect(text(page, 'Next in Upper / Lower')).toBeVisible();
  await expect(cards(page)).toHaveText([/^Upper/, /^Lower/]);
});

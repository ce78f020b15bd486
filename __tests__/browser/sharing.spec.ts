import type { Page } from '@playwright/test';
import { saveCustomExercise } from '@/services/training/exercises';
import { savePlan } from '@/services/training/plans';
import { saveRoutine } from '@/services/training/routines';
import { aRoutineDraft, aRoutineItem } from '../support/routines';
import { saveStew } from '../support/diary';
import { SLED } from '../support/share';
import { BENCH } from '../support/training';
import { button, expect, expectStored, field, openApp, openAppWith, test, text } from './support/app';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

const ITEMS = `select routines.name routine, exercises.name exercise, source, target_reps reps from routine_items
  join routines on routines.id = routine_id join exercises on exercises.id = exercise_id order by routines.rowid, position`;
const itemsOf = (routine: string) => [
  { routine, exercise: 'Bench Press (Barbell)', source: 'catalog', reps: '8-12' },
  { routine, exercise: 'Sled Drag', source: 'custom', reps: '20 m' },
];

async function fill(core) {
  const sled = await saveCustomExercise(core, SLED);
  const items = [
    aRoutineItem(BENCH, { targetSets: 3, targetReps: '8-12', restSec: 150, note: 'Pause on the chest' }),
    aRoutineItem(sled, { targetSets: 4, targetReps: '20 m' }),
  ];
  await saveRoutine(core, aRoutineDraft('Push', items), 'push');
  await savePlan(core, { name: 'Winter', active: true, routineIds: ['push'] });
  await saveStew(core);
}

async function openShareOf(page: Page, name: string, form: string) {
  await button(page, `Options for ${name}`).click();
  await button(page, 'Share').click();
  await page.getByRole('radio', { name: form }).click();
}

async function copied(page: Page, action: string) {
  await button(page, action).click();
  await expect(text(page, 'Copied')).toBeVisible();
  return page.evaluate(() => navigator.clipboard.readText());
}

test("a routine's link opens a preview on a fresh install, and adds only when asked", async ({
  page,
  browser,
  siteUrl,
}) => {
  await openAppWith(page, fill);
  await openShareOf(page, 'Push', 'Link');
  const link = await copied(page, 'Copy link');

  const friend = await browser.newPage({ baseURL: siteUrl });
  await friend.goto(link.replace('gymlog://', '/'));
  await button(friend, 'I understand').click();
  await expect(text(friend, '1 exercise is new and joins your own.')).toBeVisible();
  await expect(text(friend, 'Pause on the chest')).toBeVisible();
  await expectStored(friend, ITEMS, []);
  await button(friend, 'Add routine').dblclick();
  await expect(button(friend, 'Start Push')).toBeVisible();
  await expectStored(friend, ITEMS, itemsOf('Push'));
  await friend.close();
});

test("a plan's text is readable, and pasting it back works", async ({ page }) => {
  await openAppWith(page, fill, '/plans');
  await openShareOf(page, 'Winter', 'Text');
  const message = await copied(page, 'Copy text');
  expect(message).toContain(
    'Winter\nPlan · 1 routine\n\nPush\n- Bench Press (Barbell): 3 × 8–12 · Rest 2:30\n  Pause on the chest\n- Sled Drag: 4 × 20 m\n',
  );

  await page.goto('/');
  await button(page, 'Add a shared routine').click();
  await field(page, 'Link, text or JSON').fill(message.slice(0, -30));
  await button(page, 'Preview').click();
  await expect(text(page, 'The link is cut short or was changed')).toBeVisible();
  await field(page, 'Link, text or JSON').fill(message);
  await button(page, 'Preview').click();
  await expect(text(page, 'You already have one with this name')).toBeVisible();
  await button(page, 'Add plan').click();
  await expect(page.getByTestId('plan-card')).toHaveCount(2);
  await expectStored(page, ITEMS, [...itemsOf('Push'), ...itemsOf('Push')]);
  await expectStored(page, "select count(*) n from exercises where source = 'custom'", [{ n: 1 }]);
});

test("a recipe's JSON file is picked and added", async ({ page }) => {
  await openAppWith(page, fill, '/recipes');
  await openShareOf(page, 'Stew', 'JSON');
  const downloading = page.waitForEvent('download');
  await button(page, 'Share as a file').click();
  const file = await downloading;
  expect(file.suggestedFilename()).toBe('Stew.json');

  await button(page, 'Back').click();
  await button(page, 'Add a shared recipe').click();
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (await choosing).setFiles(await file.path());
  await expect(text(page, /^Recipe · 4 servings · 500\skcal/)).toBeVisible();
  await button(page, 'Add recipe').click();
  await expect(button(page, 'Options for Stew')).toHaveCount(2);
  await expectStored(page, 'select count(*) n from foods', [{ n: 1 }]);
});

test('sharing from the editor saves the changes first, and keeps long text flagged on arrival', async ({
  page,
}) => {
  await openAppWith(page, fill, '/routines/edit?id=push');
  await field(page, 'Name').fill('Push B');
  await button(page, 'Save and share').click();
  await page.getByRole('radio', { name: 'JSON' }).click();
  const json = await copied(page, 'Copy JSON');
  await expectStored(page, ITEMS, itemsOf('Push B'));
  await button(page, 'Back').click();
  await button(page, 'Back').click();

  await button(page, 'Add a shared routine').click();
  await field(page, 'Link, text or JSON').fill(json.replace('Push B', 'P'.repeat(201)));
  await button(page, 'Preview').click();
  await expect(text(page, 'A name is longer than 200 characters')).toBeVisible();
});

test('an empty Train tab offers Import, and a broken link says what is wrong', async ({ page }) => {
  await openApp(page);
  await button(page, 'Import').click();
  await expect(page).toHaveURL(/\/transfer\/import$/);
  await page.goto('/transfer/receive?data=abc');
  await expect(text(page, 'The link is cut short or was changed')).toBeVisible();
});

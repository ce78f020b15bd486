import type { Page } from '@playwright/test';
import { saveWeighIn } from '@/services/body/weigh-ins';
import { insertWorkouts } from '@/services/training/write-workouts';
import type { Lift, Workout } from '@/src/types/training';
import { addDays, instantOf, localDateOf } from '@/src/utils/local-day';
import { aLift, aSet, aWorkout, BENCH } from '../support/training';
import { button, expect, expectStored, field, openAppWith, test, text } from './support/app';

const TODAY = localDateOf(Date.now());

const logged = (name: string, daysAgo: number, lifts: Lift[], changes: Partial<Workout> = {}) =>
  aWorkout(lifts, { id: name, name, startedAt: instantOf(addDays(TODAY, -daysAgo), 0), ...changes });

const benchDays = () => [
  logged('Earlier', 10, [aLift(BENCH, [aSet(100, 5)])]),
  logged(
    'Latest',
    0,
    [aLift(BENCH, [aSet(60, 10, { type: 'warmup' }), aSet(105, 5, { rpe: 8 })], { note: 'Paused reps' })],
    { note: 'Slept badly' },
  ),
];

const open = (page: Page, workouts: Workout[], path: string) =>
  openAppWith(page, ({ db }) => db.write((tx) => insertWorkouts(tx, workouts)), path);

const segment = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });

async function choose(page: Page, item: string) {
  await button(page, /^Options for/).click();
  await button(page, item).click();
}

test('History filters by day, and its detail shows all that was logged', async ({ page }) => {
  await open(page, benchDays(), '/history');
  await expect(button(page, /^Earlier,/)).toBeVisible();
  await button(page, /, 1 workout$/)
    .last()
    .click();
  await expect(button(page, /^Earlier,/)).toBeHidden();
  await button(page, /^Latest,.*1 set · 525\skg/).click();
  for (const shown of [/60\skg × 10/, /RPE\s8/, 'Paused reps', 'Slept badly', /Before: 100\skg/]) {
    await expect(text(page, shown)).toBeVisible();
  }
});

test('History reaches old workouts by scrolling and by year', async ({ page }) => {
  const weekly = Array.from({ length: 120 }, (_, week) => logged(`Week ${week}`, week * 7, []));
  await open(page, weekly, '/history');
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(button(page, /^Week 119,/)).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0] });

  const lastYear = String(Number(TODAY.slice(0, 4)) - 1);
  await button(page, 'Go to year').click();
  await button(page, new RegExp(`^${lastYear}, `)).click();
  await expect(page.getByRole('heading', { name: `December ${lastYear}` }).first()).toBeInViewport();
});

test('deleting a workout asks first, and corrects the records', async ({ page }) => {
  await open(page, benchDays(), `/exercises/${BENCH}`);
  await button(page, /^Heaviest weight: 105\skg/).click();
  await choose(page, 'Delete workout');
  await button(page, 'Cancel').click();
  await expectStored(page, 'select count(*) as n from sessions', [{ n: 2 }]);
  await choose(page, 'Delete workout');
  await button(page, 'Delete').click();
  await expect(button(page, /^Heaviest weight: 100\skg/)).toBeVisible();
  await expectStored(page, 'select name from sessions', [{ name: 'Earlier' }]);
});

test('a workout is saved as a routine under a name of choice', async ({ page }) => {
  await open(page, benchDays(), '/history/Latest');
  await choose(page, 'Save as routine');
  await field(page, 'Name').fill(' ');
  await button(page, 'Save').click();
  await expect(text(page, 'Required')).toBeVisible();
  await field(page, 'Name').fill('Bench day');
  await button(page, 'Save').click();
  await expectStored(
    page,
    'select name, target_sets, target_reps from routines join routine_items on routine_id = id',
    [{ name: 'Bench day', target_sets: 1, target_reps: '5' }],
  );
});

test('a workout is repeated, and a past one is added on the chosen day', async ({ page }) => {
  await open(page, benchDays(), '/history/Latest');
  await button(page, 'Repeat').click();
  await expectStored(page, `select name from sessions where status = 'active'`, [{ name: 'Latest' }]);
  await page.goto('/history');
  await button(page, 'Add past workout').click();
  await page.getByLabel('Date', { exact: true }).fill('2021-03-04');
  await button(page, 'Add').click();
  await expectStored(page, `select status from sessions where date = '2021-03-04'`, [{ status: 'finished' }]);
});

test('the exercise page charts each measure and lists past workouts', async ({ page }) => {
  await open(page, benchDays(), `/exercises/${BENCH}`);
  await expect(text(page, /From 116.7\skg to 122.5\skg over 2 workouts/)).toBeVisible();
  await segment(page, 'Volume').click();
  await expect(text(page, /From 500\skg to 525\skg/)).toBeVisible();
  await segment(page, 'Workouts').click();
  await expect(text(page, 'Paused reps')).toBeVisible();
  await expect(text(page, /100\skg × 5/)).toBeVisible();
  await segment(page, 'About').click();
  await expect(text(page, /Rest 2:00 · Step 2.5\skg/)).toBeVisible();
});

test('a pull-up estimate names the bodyweight in it, and is rough above 12 reps', async ({ page }) => {
  await openAppWith(
    page,
    async (core) => {
      await saveWeighIn(core, { date: addDays(TODAY, -5), weightKg: 80 });
      await core.db.write((tx) =>
        insertWorkouts(tx, [logged('Pull', 1, [aLift('pull-up', [aSet(10, 15)])])]),
      );
    },
    '/exercises/pull-up',
  );
  await expect(
    button(page, /^Estimated 1RM: 135\skg, \+10\skg × 15, with 80\skg bodyweight, rough/),
  ).toBeVisible();
});

test("this week's hard sets are counted per muscle", async ({ page }) => {
  await open(page, benchDays(), '/history');
  await button(page, 'Sets per muscle').click();
  await expect(text(page, /^Chest1$/)).toBeVisible();
  await expect(text(page, /^Triceps0.5$/)).toBeVisible();
});

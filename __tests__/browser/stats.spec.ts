import type { Page } from '@playwright/test';
import { palettes } from '@/constants/colors';
import { writeTargets } from '@/services/nutrition/targets';
import { writeSettings } from '@/services/settings/settings';
import { insertWorkouts } from '@/services/training/write-workouts';
import { STATS_CARDS } from '@/src/types/stats';
import { addDays, DAY_MS, HOUR_MS, localDateOf } from '@/src/utils/local-day';
import { logDays } from '../support/body';
import { aLift, aSet, aWorkout, BENCH } from '../support/training';
import { button, expect, openApp, openAppWith, tab, test, text } from './support/app';
import { logSet, pickExercises } from './support/workout';

const card = (page: Page, id: string) => page.getByTestId(`card-${id}`);
const shownCards = (page: Page) =>
  page.getByTestId(/^card-/).evaluateAll((cards) => cards.map(({ dataset }) => dataset.testid!.slice(5)));

test('recovery: a chest workout colours the chest, which recovers as time passes', async ({ page }) => {
  const { success, accent } = palettes.light;
  const muscle = (id: string) => card(page, 'recovery').locator(`#${id}`).first();
  await page.clock.install();
  await openApp(page);
  await tab(page, 'Stats').click();
  await expect(muscle('chest')).toHaveAttribute('fill', success);
  await expect(card(page, 'recovery')).toContainText('not medical advice');

  await tab(page, 'Train').click();
  await button(page, /^Start empty/).click();
  await button(page, /^Add exercise/).click();
  await pickExercises(page, 'Bench Press (Barbell)');
  for (let set = 0; set < 3; set++) await logSet(page, { Weight: '80', Reps: '8' });
  await button(page, 'Finish').first().click();
  await button(page, 'Done').click();
  await page.goto('/stats');

  await expect(muscle('chest')).toHaveAttribute('fill', accent);
  await expect(muscle('quads')).toHaveAttribute('fill', success);
  await muscle('chest').click();
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText('79% Recovering');
  await expect(sheet).toContainText(/Bench Press \(Barbell\).*(\s80\skg × 8){3}/s);
  await button(page, 'Close').click();

  await page.clock.fastForward(24 * HOUR_MS);
  await expect(muscle('chest')).toHaveAttribute('fill', success);
  await button(page, /^Recovery/).click();
  await expect(button(page, /^Chest, Ready · 89%/)).toBeVisible();
  await page.clock.fastForward(7 * DAY_MS);
  await expect(button(page, 'Chest, Ready · 100%')).toBeVisible();
});

test('stats: hidden and reordered cards stay so after a reload', async ({ page }) => {
  await openApp(page);
  await tab(page, 'Stats').click();
  await expect.poll(() => shownCards(page)).toEqual(STATS_CARDS);
  await expect(card(page, 'volume')).toContainText('No finished workouts');
  await expect(card(page, 'insights')).toContainText('Nothing to report yet');

  await button(page, 'Customise cards').click();
  await page.getByRole('checkbox', { name: 'Insights' }).click();
  await button(page, 'Move Recovery down').click();
  await button(page, 'Move Volume up').click();
  await button(page, 'Back').click();
  const expected = ['recovery', 'volume', 'records', ...STATS_CARDS.slice(4)];
  await expect.poll(() => shownCards(page)).toEqual(expected);
  await page.reload();
  await expect.poll(() => shownCards(page)).toEqual(expected);
});

test('stats: the cards follow the range, in pounds, and open their details', async ({ page }) => {
  const today = localDateOf(Date.now());
  const benched = (daysAgo: number, kg: number) =>
    aWorkout([aLift(BENCH, [aSet(kg, 5)])], { startedAt: Date.now() - daysAgo * DAY_MS });
  await openAppWith(
    page,
    async (core) => {
      await logDays(core, today, 4);
      await core.db.write(async (tx) => {
        await writeSettings(tx, { units: 'lb' });
        await writeTargets(tx, addDays(today, -9), { kcal: 2600, protein: 180, carbs: 300, fat: 70 });
        await insertWorkouts(tx, [benched(60, 100), benched(2, 90)]);
      });
    },
    '/stats',
  );
  await expect(card(page, 'insights')).toContainText(
    '160 g of protein a day against a target of 180 g, on 4 of',
  );
  await expect(button(page, /^Volume, Total 2,094\slb/)).toBeVisible();
  await page.getByRole('radio', { name: '1M' }).click();
  await expect(button(page, /^Consistency, Workouts 1,/)).toBeVisible();

  await button(page, /^Volume, Total 992\slb/).click();
  await expect(page.getByRole('radio', { name: '1M' })).toBeChecked();
  await expect(text(page, 'Latest weeks')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Records').click();
  await button(page, /^Bench Press \(Barbell\), Estimated 1RM 257.2\slb, Heaviest weight 220.46\slb/).click();
  await expect(page).toHaveURL(new RegExp(BENCH));
});

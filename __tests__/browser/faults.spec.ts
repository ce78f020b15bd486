import { buildHistory } from '@/scripts/bench/histories';
import { installDatabase, queryStored } from '@/scripts/support/browser-database';
import { seededRandom } from '@/scripts/support/random';
import { startWorkout } from '@/services/training/start-workout';
import { localDateOf } from '@/src/utils/local-day';
import { button, expect, expectStored, tab, test, text } from './support/app';

const today = localDateOf(Date.now());
const chicken = (page) => button(page, /^Log Chicken breast, roasted/);

async function openYear(page, sql = '') {
  const core = await buildHistory(1);
  const routineId = core.sqlite.prepare("select id from routines where name = 'Thirty sets'").pluck().get();
  core.sqlite.exec(`update routine_items set target_sets = 7 where routine_id = '${routineId}'`);
  const { workout } = await startWorkout(core, { routineId });
  core.sqlite.exec(sql);
  await installDatabase(page, core.sqlite.serialize());
  return workout.id;
}

/** Each kind of entry: where it is logged, how many the screen shows as saved, and how many are stored. */
const kinds = (workoutId) => [
  {
    address: `/session/${workoutId}`,
    control: (page) => button(page, 'Log set'),
    shown: () => Math.round((document.querySelector('[aria-label="Sets logged"]').ariaValueNow / 100) * 42),
    stored: `select count(*) as n from sets join session_exercises lifts on lifts.id = session_exercise_id where done and session_id = '${workoutId}'`,
  },
  {
    address: `/food/add?date=${today}&meal=lunch`,
    control: chicken,
    shown: () =>
      Math.round(
        (document
          .querySelector('[data-testid=meal-tally]')
          ?.textContent.match(/([\d,]+)\skcal/)?.[1]
          .replace(',', '') ?? 0) / 297,
      ),
    stored: `select count(*) as n from food_entries where date = '${today}'`,
  },
  {
    address: '/nutrition',
    control: (page) => button(page, 'Save weight'),
    shown: () => document.querySelectorAll('[data-testid=weighed]').length,
    stored: `select count(*) as n from weigh_ins where date = '${today}'`,
  },
];

test('faults: after 100 reloads at random moments, every entry shown as saved is still there', async ({
  page,
}) => {
  test.setTimeout(1_200_000);
  const logged = kinds(await openYear(page));
  const random = seededRandom(9);
  const outcomes = new Set();
  const count = async (sql) => (await queryStored(page, sql))[0].n;

  for (let round = 0; round < 100; round++) {
    const { address, control, shown, stored } = logged[round % logged.length];
    await page.goto(address);
    await control(page).or(button(page, 'Edit weigh-in')).waitFor();
    if (await button(page, 'Edit weigh-in').isVisible()) {
      await button(page, 'Edit weigh-in').click();
      await button(page, 'Delete').click();
    }
    await control(page).waitFor();
    const before = await count(stored);

    // The page notes what it shows as it goes, which is the last that the user saw.
    await page.evaluate(`addEventListener('pagehide', () => sessionStorage.setItem('shown', (${shown})()))`);
    const reloaded = page.waitForEvent('load');
    await control(page).evaluate(
      (element, delay) => {
        element.click();
        setTimeout(() => location.reload(), delay);
      },
      random() ** 3 * 400,
    );
    await reloaded;
    await page.getByRole('heading').first().waitFor();

    const [seen, after] = [
      Number(await page.evaluate(() => sessionStorage.getItem('shown'))),
      await count(stored),
    ];
    expect(after, `round ${round}, ${address}`).toBeGreaterThanOrEqual(Math.max(seen, before));
    expect(after).toBeLessThanOrEqual(before + 1);
    outcomes.add(seen > before);
  }
  expect(outcomes, 'some entries were shown as saved before their reload').toContain(true);
  await expectStored(page, 'pragma integrity_check', [{ integrity_check: 'ok' }]);
  await expectStored(page, 'pragma foreign_key_check', []);
});

test('faults: a write that fails halfway is reported, and leaves nothing behind', async ({ page }) => {
  const fail = (table, when = 'true') =>
    `create trigger full_${table} before insert on ${table} when ${when} begin select raise(fail, 'disk full'); end;`;
  const secondFood = `exists (select 1 from food_entries where date = '${today}')`;
  await openYear(page, fail('food_entries', secondFood) + fail('weight_trend') + fail('lift_results'));
  const expectReported = async () => {
    await expect(text(page, 'could not be saved')).toBeVisible();
    await page.reload();
  };

  await page.goto('/nutrition');
  await button(page, /^Same as yesterday: Breakfast/).click();
  await expectReported();
  await button(page, 'Save weight').click();
  await expectReported();
  await page.goto('/');
  await button(page, 'Finish').click();
  await button(page, 'Tick them and finish').click();
  await expectReported();

  await button(page, 'Log set').waitFor();
  await expectStored(
    page,
    `select
    (select count(*) from food_entries where date = '${today}') as foods,
    (select count(*) from weigh_ins where date = '${today}') as weighIns,
    (select count(*) from sets where done and completed_at > ${Date.now() - 600_000}) as sets`,
    [{ foods: 0, weighIns: 0, sets: 0 }],
  );
});

test('faults: double taps add nothing twice', async ({ page }) => {
  await openYear(
    page,
    "delete from sets where not done; update sessions set status = 'finished', ended_at = started_at where status = 'active'",
  );
  await page.goto('/');
  await button(page, 'Start Five lifts').dblclick();
  await button(page, 'Log set').dblclick();
  await button(page, 'Back').click();
  await tab(page, 'Nutrition').click();
  await button(page, 'Save weight').dblclick();
  await button(page, /^Take all/).dblclick();
  await button(page, /^Same as yesterday: Breakfast/).dblclick();
  await button(page, 'Add food to Lunch').click();
  await chicken(page).dblclick();

  const countOn = (table) => `(select count(*) from ${table} where date = '${today}')`;
  await expectStored(
    page,
    `select ${countOn('weigh_ins')} as weighIns, ${countOn('intake_entries')} as doses, ${countOn('food_entries')} as foods,
    (select count(*) from sets where completed_at > ${Date.now() - 600_000}) as sets`,
    [{ weighIns: 1, doses: 4, foods: 4, sets: 1 }],
  );
});

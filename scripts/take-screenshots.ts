import type { Page } from '@playwright/test';
import { Bench } from './bench/bench';

const press = (page: Page, name: string | RegExp): Promise<void> =>
  page.getByRole('button', { name, exact: true }).click();
const openTab = (page: Page, name: string): Promise<void> => page.getByRole('tab', { name }).click();

async function shoot(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(1000);
  await page.getByRole('progressbar', { name: 'Loading' }).first().waitFor({ state: 'hidden' });
  await page.screenshot({ path: `docs/images/${name}.png` });
}

/** The README's pictures, from the web build on a seeded year. */
async function main(): Promise<void> {
  const bench = new Bench();
  const page = await bench.open(1);
  await page.emulateMedia({ colorScheme: 'dark' });
  await openTab(page, 'Stats');
  await shoot(page, 'stats');

  await page.emulateMedia({ colorScheme: 'light' });
  await openTab(page, 'Nutrition');
  await press(page, /^Same as yesterday: Breakfast/);
  await press(page, /^Same as yesterday: Lunch/);
  await press(page, 'Save weight');
  await page.getByTestId('weighed').waitFor();
  await page.reload();
  await page.getByTestId('weighed').waitFor();
  await shoot(page, 'nutrition');

  await openTab(page, 'Train');
  await press(page, 'Start Five lifts');
  await press(page, /^Apply the suggestion for Bench/);
  await press(page, 'Log set');
  await shoot(page, 'workout');
  await bench.close();
}

void main();

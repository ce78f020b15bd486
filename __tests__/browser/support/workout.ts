import type { Page } from '@playwright/test';
import { button, expect, field } from './app';

/** The part of a set's row that loads it into the dock. Its name holds the set's values. */
export const row = (page: Page, name: string) => page.getByRole('button', { name: `Edit ${name},` });
export const tick = (page: Page, name: string) => page.getByRole('checkbox', { name, exact: true });

export async function expectRow(page: Page, name: string, content: string | RegExp) {
  await expect(row(page, name)).toHaveAccessibleName(
    typeof content === 'string' ? new RegExp(content) : content,
  );
}

export async function pickExercises(page: Page, ...names: string[]) {
  for (const name of names) {
    await page.getByRole('dialog').getByRole('textbox').fill(name);
    await page.getByRole('dialog').locator(`[role=checkbox][aria-label^="${name}"]`).first().click();
  }
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Add \d/ })
    .click();
}

/** Logs the set in the dock, and waits until it is shown as saved. */
export async function logSet(page: Page, values: Record<string, string> = {}) {
  const progress = page.getByRole('progressbar', { name: 'Sets logged' });
  const before = (await progress.getAttribute('aria-valuenow'))!;
  for (const [name, value] of Object.entries(values)) await field(page, name).fill(value);
  await button(page, 'Log set').click();
  await expect(progress).not.toHaveAttribute('aria-valuenow', before);
}

export async function chooseFromMenu(page: Page, of: string, item: string) {
  await button(page, `Options for ${of}`).click();
  await button(page, item).click();
}

import type { Page } from '@playwright/test';
import { buildHistory } from '@/scripts/bench/histories';
import { installDatabase } from '@/scripts/support/browser-database';
import { addressesIn } from '../../support/routes';
import { expect } from './app';

/** Installs a year of history, and returns an address for every screen. */
export async function installYear(page: Page) {
  const { sqlite } = await buildHistory(1);
  await installDatabase(page, sqlite.serialize());
  const addresses = addressesIn(sqlite);
  expect(addresses.filter((address) => address.includes('['))).toEqual([]);
  return addresses;
}

/** Waits until the screen has loaded, and fails if it could not. */
export async function visit(page: Page, address: string) {
  await page.goto(address);
  await page.getByRole('heading').first().waitFor();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await expect(page.getByRole('heading', { name: /could not be loaded|went wrong/ }), address).toHaveCount(0);
}

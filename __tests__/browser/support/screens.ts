import { readdirSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { buildHistory } from '@/scripts/bench/histories';
import { installDatabase } from '@/scripts/support/browser-database';
import { localDateOf } from '@/src/utils/local-day';
import { expect } from './app';

/** Installs a year of history, and returns an address for every file in `app/`, so that no new screen is missed. */
export async function installYear(page: Page) {
  const { sqlite } = await buildHistory(1);
  await installDatabase(page, sqlite.serialize());
  const first = (sql) => sqlite.prepare(sql).pluck().get();
  const workout = first('select id from sessions order by started_at desc');
  const routine = first('select id from routines');
  const slot = `date=${localDateOf(Date.now())}&meal=lunch`;
  const filled = {
    '/body/phase/[from]': `/body/phase/${first('select from_date from weight_goals')}`,
    '/exercises/[id]': '/exercises/bench-press-barbell',
    '/food/add': `/food/add?${slot}`,
    '/history/[id]': `/history/${workout}`,
    '/routines/edit': `/routines/edit?id=${routine}`,
    '/session/[id]': `/session/${workout}`,
    '/session/summary': `/session/summary?id=${workout}`,
    '/supplements/[id]': `/supplements/${first('select supplement_id from intake_entries where supplement_id is not null')}`,
    '/transfer/share': `/transfer/share?kind=routine&id=${routine}`,
  };
  const addresses = (readdirSync('app', { recursive: true }) as string[])
    .filter((file) => file.endsWith('.tsx') && !file.includes('_layout'))
    .map((file) => `/${file.replace(/\(tabs\)\/|\/?index\.tsx|\.tsx/g, '')}`)
    .map((route) => filled[route] ?? route)
    .sort();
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

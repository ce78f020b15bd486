import { test as base, expect, type Page } from '@playwright/test';
import { serveBuild } from '@/scripts/support/browser';
import { installDatabase, queryStored } from '@/scripts/support/browser-database';
import { createNodeCore, type NodeCore } from '@/scripts/support/node-core';
import { writeSettings } from '@/services/settings/settings';

export { expect };

export const test = base.extend<{ outsideRequests: string[] }, { siteUrl: string }>({
  siteUrl: [
    async ({}, provide) => {
      const site = await serveBuild();
      await provide(site.url);
      site.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ siteUrl }, provide) => provide(siteUrl),
  // Every test fails on an uncaught error, or on a request that it has not routed to a stand-in.
  outsideRequests: [
    async ({ context }, provide) => {
      const requests: string[] = [];
      const errors: Error[] = [];
      context.on('weberror', (event) => errors.push(event.error()));
      await context.route(
        ({ hostname, protocol }) => protocol.startsWith('http') && hostname !== '127.0.0.1',
        (route) => {
          requests.push(route.request().url());
          return route.abort();
        },
      );
      await provide(requests);
      expect(errors).toEqual([]);
      expect(requests).toEqual([]);
    },
    { auto: true },
  ],
});

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
export const field = (page: Page, name: string | RegExp) => page.getByRole('textbox', { name, exact: true });
export const tab = (page: Page, name: string) => page.getByRole('tab', { name });
/** Covered screens stay in the document, so this looks at visible text only. */
export const text = (page: Page, content: string | RegExp) =>
  page.getByText(content).filter({ visible: true });

/** A fresh install, past onboarding. */
export async function openApp(page: Page) {
  await page.goto('/');
  await button(page, 'I understand').click();
  await expect(tab(page, 'Train')).toBeVisible();
}

/** An install whose data the app's own services have written. */
export async function openAppWith(page: Page, fill: (core: NodeCore) => Promise<unknown>, path = '/') {
  const core = await createNodeCore();
  await core.db.write((tx) => writeSettings(tx, { disclaimerAccepted: true }));
  await fill(core);
  await installDatabase(page, core.sqlite.serialize());
  await page.goto(path);
  await page.getByRole('heading').first().waitFor();
}

export async function expectStored(page: Page, sql: string, rows: unknown[]) {
  await expect(async () => expect(await queryStored(page, sql)).toEqual(rows)).toPass({ timeout: 15_000 });
}

import type { Page } from '@playwright/test';
import { startProvider, type Provider } from '../../support/provider-stand-in';
import { startRemote, type Remote } from '../../support/remote-stand-in';
import { test as base } from './app';

/** A fixture that answers the app's real addresses from a loopback stand-in. */
const standInFor =
  <T extends { url: string; close(): void }>(hosts: string[], start: () => Promise<T>) =>
  async ({ page }: { page: Page }, provide: (standIn: T) => Promise<void>) => {
    const standIn = await start();
    await page.route(
      ({ hostname }) => hosts.includes(hostname),
      async (route) => {
        const { pathname, search } = new URL(route.request().url());
        const response = await route.fetch({ url: standIn.url + pathname + search }).catch(() => null);
        await (response ? route.fulfill({ response }) : route.abort());
      },
    );
    await provide(standIn);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    standIn.close();
  };

export const test = base.extend<{ remote: Remote; provider: Provider }>({
  remote: standInFor(['world.openfoodfacts.org', 'search.openfoodfacts.org', 'github.com'], startRemote),
  provider: standInFor(['api.openai.com'], startProvider),
});

import { startRemote, type Remote } from '../../support/remote-stand-in';
import { test as base } from './app';

const HOSTS = ['world.openfoodfacts.org', 'search.openfoodfacts.org', 'github.com'];

/** Answers the app's real addresses from the loopback stand-in. */
export const test = base.extend<{ remote: Remote }>({
  remote: async ({ page }, provide) => {
    const remote = await startRemote();
    await page.route(
      ({ hostname }) => HOSTS.includes(hostname),
      async (route) => {
        const { pathname, search } = new URL(route.request().url());
        const response = await route.fetch({ url: remote.url + pathname + search }).catch(() => null);
        await (response ? route.fulfill({ response }) : route.abort());
      },
    );
    await provide(remote);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    remote.close();
  },
});

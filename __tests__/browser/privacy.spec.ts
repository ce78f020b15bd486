import { startUsageServer } from '../support/usage-server';
import { button, expect, expectStored, openApp, tab, test, text } from './support/app';
import { installYear, visit } from './support/screens';
import { logSet } from './support/workout';

const toggle = (page, name) => page.getByRole('switch', { name });

/** As an owner's build would have it: the address is the only difference. */
async function buildWithEndpoint(page, url) {
  await page.route('**/entry-*.js', async (route) => {
    const bundle = await (await route.fetch()).text();
    expect(bundle).toContain('usageUrl:""');
    await route.fulfill({
      contentType: 'text/javascript',
      body: bundle.replace('usageUrl:""', `usageUrl:"${url}"`),
    });
  });
}

async function logEverything(page) {
  await visit(page, '/');
  await button(page, 'Start Five lifts').click();
  await logSet(page);
  await button(page, 'Finish').click();
  await button(page, 'Finish without them').click();
  await button(page, 'Done').click();
  await tab(page, 'Nutrition').click();
  await button(page, /^Same as yesterday: Breakfast/).click();
  await button(page, 'Save weight').click();
  await expect(page.getByTestId('weighed')).toBeVisible();
}

test('check 5: usage statistics and AI are off on a fresh install', async ({ page }) => {
  await openApp(page);
  await tab(page, 'Settings').click();
  await expect(toggle(page, 'Usage statistics')).not.toBeChecked();
  await expect(text(page, 'no statistics address, so nothing is sent')).toBeVisible();
  await button(page, /^AI/).click();
  await expect(page.getByRole('switch').first()).not.toBeChecked();
});

test('privacy: on default settings no screen, workout, meal or weigh-in makes a request', async ({
  page,
  context,
  baseURL,
}) => {
  test.setTimeout(600_000);
  const server = await startUsageServer();
  const foreign = [];
  context.on(
    'request',
    (request) =>
      /^(blob|data):/.test(request.url()) || request.url().startsWith(baseURL) || foreign.push(request.url()),
  );
  await page.clock.install();
  await buildWithEndpoint(page, server.url);
  for (const address of await installYear(page)) await visit(page, address);
  await logEverything(page);
  await page.clock.fastForward('30:00');
  await tab(page, 'Stats').click();
  expect([foreign, server.calls]).toEqual([[], []]);
  server.close();
});

test('privacy: with statistics on, the bodies hold the id and the counts alone, and erasure sends the id', async ({
  page,
}) => {
  const server = await startUsageServer();
  await page.clock.install();
  await buildWithEndpoint(page, server.url);
  await installYear(page);
  await visit(page, '/settings');
  await toggle(page, 'Usage statistics').click();
  await expect(toggle(page, 'Usage statistics')).toBeChecked();
  await logEverything(page);
  await page.clock.fastForward('11:00');
  const installId = expect.stringMatching(/^[\da-f-]{36}$/);
  await expect
    .poll(() => server.calls.at(-1))
    .toEqual({
      path: '/events',
      body: { installId, counts: { app_opened: 1, train_opened: 2, nutrition_opened: 1 } },
    });
  const old = server.calls.at(-1).body.installId;

  server.status = 503;
  await tab(page, 'Settings').click();
  await button(page, 'Request erasure').click();
  await expect(text(page, 'Erasure is not confirmed')).toBeVisible();
  server.status = 204;
  await button(page, 'Try again').click();
  await expect(text(page, 'Erasure confirmed')).toBeVisible();
  expect(server.calls.slice(-2)).toEqual(Array(2).fill({ path: '/erase', body: { installId: old } }));
  await expectStored(page, `select key from settings where value like '%${old}%'`, []);
  server.close();
});

import { createUsageEndpoint } from '@/services/remote/usage';
import { readSettings } from '@/services/settings/settings';
import { reportUsage, requestErasure, retryErasure, setUsageConsent } from '@/services/settings/usage';
import { testCore } from '../../support/core';
import { startUsageServer } from '../../support/usage-server';

let server, core;
const installId = async () => (await core.db.read(readSettings)).installId;

beforeEach(async () => {
  server = await startUsageServer();
  core = { ...(await testCore()), usage: createUsageEndpoint(server.url) };
});
afterEach(() => server.close());

test('nothing is sent without consent, and then only the id and listed counts', async () => {
  await reportUsage(core, { app_opened: 1 });
  expect([server.calls, await installId()]).toEqual([[], null]);
  await setUsageConsent(core, true);
  await reportUsage(core, { app_opened: 2, weightKg: 82 });
  expect(server.calls).toEqual([
    { path: '/events', body: { installId: await installId(), counts: { app_opened: 2 } } },
  ]);
});

test('counts that fail are dropped, not sent again', async () => {
  await setUsageConsent(core, true);
  server.status = 503;
  await reportUsage(core, { app_opened: 1 });
  server.status = 204;
  await reportUsage(core, { stats_opened: 1 });
  expect(server.calls.map(({ body }) => body.counts)).toEqual([{ app_opened: 1 }, { stats_opened: 1 }]);
});

test('erasure works with statistics off, replaces the id, and keeps the old one until it is confirmed', async () => {
  await setUsageConsent(core, true);
  await setUsageConsent(core, false);
  const old = await installId();
  server.status = 500;
  expect(await requestErasure(core)).toBe(false);
  expect(await installId()).not.toBe(old);

  server.status = 204;
  expect(await retryErasure(core)).toBe(true);
  expect(server.calls).toEqual(Array(2).fill({ path: '/erase', body: { installId: old } }));
  expect(JSON.stringify(await core.db.read(readSettings))).not.toContain(old);
});

test('a build without an address has no endpoint', () => {
  expect(createUsageEndpoint('')).toBeNull();
});

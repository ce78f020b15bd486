import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { delimiter, join } from 'node:path';
import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import sirv from 'sirv';

const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function chromiumOptions(): LaunchOptions {
  const folders: string[] = (process.env.PATH ?? '').split(delimiter);
  const executablePath = BROWSER_NAMES.flatMap((name) => folders.map((folder) => join(folder, name))).find(
    existsSync,
  );
  if (!executablePath) throw new Error('No Chromium was found on PATH.');
  return {
    executablePath,
    args: ['--disable-quic', '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'],
  };
}

export const PHONE: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
};

export interface Site {
  url: string;
  close(): void;
}

/** Serves `dist/` on a free loopback port. */
export async function serveBuild(): Promise<Site> {
  if (!existsSync('dist/index.html')) throw new Error('There is no build. Run `npm run build:web` first.');
  const server = createServer(sirv('dist', { single: true, etag: true }));
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}

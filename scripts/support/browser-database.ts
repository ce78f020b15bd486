import type { Page } from '@playwright/test';
import Sqlite from 'better-sqlite3';

// expo-sqlite keeps each database in a randomly named file of the origin's private file system,
// behind a header that begins with the database's path.
const STORAGE = { folder: 'expo-sqlite', headerBytes: 4096, name: 'gym-log.db\0' };

async function findDatabaseFile(page: Page): Promise<string> {
  return page.evaluate(async ({ folder, name }) => {
    const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle(folder);
    for await (const handle of pool.values()) {
      const header = await (await (handle as FileSystemFileHandle).getFile()).slice(0, 512).text();
      if (header.includes(name)) return handle.name;
    }
    throw new Error('The app has not created its database');
  }, STORAGE);
}

/** Replaces the app's database. The app must be opened again afterwards. */
export async function installDatabase(page: Page, bytes: Buffer): Promise<void> {
  await page.goto('/');
  await page.getByRole('heading').first().waitFor();
  const file = await findDatabaseFile(page);
  await page.route('/closed', (route) => route.fulfill({ contentType: 'text/html', body: '' }), { times: 1 });
  await page.route('/database', (route) => route.fulfill({ body: bytes }), { times: 1 });
  await page.goto('/closed');
  await page.evaluate(
    async ({ folder, headerBytes, file }) => {
      const data = await (await fetch('/database')).arrayBuffer();
      const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle(folder);
      const handle = await pool.getFileHandle(file);
      for (let attempt = 0; ; attempt++) {
        try {
          const stream = await handle.createWritable({ keepExistingData: true });
          await stream.truncate(headerBytes);
          await stream.write({ type: 'write', position: headerBytes, data });
          return await stream.close();
        } catch (error) {
          // The closed page's worker lets go of the file a moment later.
          if (attempt === 100) throw error;
          await new Promise((resolve) => setTimeout(resolve, 100));
        }
      }
    },
    { ...STORAGE, file },
  );
}

/** Runs a query on a copy of what the app has really stored. Poll it: a write may be under way. */
export async function queryStored<Row>(page: Page, sql: string): Promise<Row[]> {
  const base64 = await page.evaluate(
    async ({ folder, headerBytes, file }) => {
      const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle(folder);
      for (let attempt = 0; ; attempt++) {
        const stored = (await (await pool.getFileHandle(file)).getFile()).slice(headerBytes);
        try {
          const bytes = new Uint8Array(await stored.arrayBuffer());
          return (bytes as Uint8Array & { toBase64(): string }).toBase64();
        } catch (error) {
          // A write while the copy is read makes it unreadable.
          if (attempt === 20) throw error;
        }
      }
    },
    { ...STORAGE, file: await findDatabaseFile(page) },
  );
  const copy = new Sqlite(Buffer.from(base64, 'base64'));
  try {
    return copy.prepare(sql).all() as Row[];
  } finally {
    copy.close();
  }
}

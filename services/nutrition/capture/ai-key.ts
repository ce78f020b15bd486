import type { Database } from '@/src/db/client';
import type { AiConnection, Endpoint, Keychain } from '@/src/types/capture';
import { readSettings, writeSettings } from '../../settings/settings';

export interface KeyStore {
  db: Database;
  keychain: Keychain;
}

/** The secret names its address, so a key reaches no other one even if the settings fail to save. */
const prefixOf = ({ baseUrl }: Endpoint): string => `${baseUrl} `;

/** The iOS keychain outlives an uninstall. A key that this database did not save is deleted, never used. */
export async function readKey({ db, keychain }: KeyStore): Promise<string | null> {
  const { aiConnection } = await db.read(readSettings);
  if (!aiConnection) {
    await keychain.clear();
    return null;
  }
  const [secret, prefix] = [await keychain.read(), prefixOf(aiConnection)];
  return secret?.startsWith(prefix) ? secret.slice(prefix.length) : null;
}

export async function saveConnection(
  { db, keychain }: KeyStore,
  connection: AiConnection,
  key: string,
): Promise<void> {
  await db.write(async (tx) => {
    await writeSettings(tx, { aiConnection: connection });
    await keychain.write(prefixOf(connection) + key);
  });
}

export async function forgetKey({ db, keychain }: KeyStore): Promise<void> {
  await db.write(async (tx) => {
    await writeSettings(tx, { aiConnection: null, aiConsent: null });
    await keychain.clear();
  });
}

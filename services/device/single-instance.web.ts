import { UserError } from '@/src/utils/messages';

/** Long enough for a page that is being reloaded to let go. */
const WAIT_MS = 1500;

let claimed = false;

/** Only one tab can hold the database file. The lock lasts until this tab closes. */
export function claimDatabase(): Promise<void> {
  if (claimed) return Promise.resolve();
  return new Promise((resolve, reject) => {
    navigator.locks
      .request('gym-log-database', { signal: AbortSignal.timeout(WAIT_MS) }, () => {
        claimed = true;
        // Asks the browser not to evict the database when the disk runs low.
        void navigator.storage.persist();
        resolve();
        return new Promise<never>(() => undefined);
      })
      .catch((cause: unknown) => reject(new UserError('startup.openElsewhere', undefined, { cause })));
  });
}

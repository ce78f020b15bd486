import { defineAction } from '@/hooks/data/action';
import { keychain } from '@/services/device/keychain';
import { outbox } from '@/services/device/outbox';
import { deleteAllData as emptyDatabase } from '@/services/transfer/backup/replace';
import { startAfresh } from './start-afresh';

/** `leave` runs once the data is gone, while the screens are still there. Onboarding then takes their place. */
export const deleteAllData = defineAction([], async (runtime, leave: () => void) => {
  await emptyDatabase(runtime);
  // A key that stays is never used, and is deleted when it is next looked for.
  await keychain.clear().catch(console.warn);
  outbox.clear();
  leave();
  await startAfresh();
});

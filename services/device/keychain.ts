import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';
import type { Keychain } from '@/src/types/capture';

const ENTRY = 'ai-key';

export const keychain: Keychain = {
  read: () => getItemAsync(ENTRY),
  // The default would let the key travel in a device backup.
  write: (secret) => setItemAsync(ENTRY, secret, { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY }),
  clear: () => deleteItemAsync(ENTRY),
};

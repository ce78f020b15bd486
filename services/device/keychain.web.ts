import type { Keychain } from '@/src/types/capture';

let held: string | null = null;

/** A browser has no keychain, so the secret lasts until the page is closed or reloaded. */
export const keychain: Keychain = {
  read: async () => held,
  write: async (secret) => void (held = secret),
  clear: async () => void (held = null),
};

import { createCipheriv, createDecipheriv, createHash, randomBytes } from 'node:crypto';
import type { Cryptography } from '@/src/types/backup';

const [NONCE_BYTES, TAG_BYTES] = [12, 16];

/** Node's own AES-GCM, in the layout that expo-crypto uses. */
export const nodeCryptography: Cryptography = {
  randomBytes,
  sha256: async (bytes) => createHash('sha256').update(bytes).digest(),
  aesGcm: async (key) => ({
    async seal(plain, context) {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(context);
      return Buffer.concat([nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
    },
    async open(sealed, context) {
      const cipher = createDecipheriv('aes-256-gcm', key, sealed.subarray(0, NONCE_BYTES), {
        authTagLength: TAG_BYTES,
      });
      cipher.setAAD(context).setAuthTag(sealed.subarray(-TAG_BYTES));
      const plain = cipher.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES));
      cipher.final();
      return plain;
    },
  }),
};

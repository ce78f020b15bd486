import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digest,
  getRandomValues,
} from 'expo-crypto';
import type { Cryptography } from '@/src/types/backup';

export const cryptography: Cryptography = {
  // getRandomBytes falls back to Math.random under a remote debugger.
  randomBytes: (count) => getRandomValues(new Uint8Array(count)),
  sha256: async (bytes) =>
    new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>)),
  async aesGcm(keyBytes) {
    const key = await AESEncryptionKey.import(keyBytes);
    return {
      seal: async (plain, additionalData) =>
        (await aesEncryptAsync(plain, key, { additionalData })).combined(),
      open: async (sealed, additionalData) =>
        aesDecryptAsync(AESSealedData.fromCombined(sealed), key, { additionalData }),
    };
  },
};

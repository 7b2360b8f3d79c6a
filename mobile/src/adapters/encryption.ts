import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  randomUUID,
} from 'expo-crypto';

import type { EncryptionAdapter } from '@/types/adapters';

/** The 12-byte IV at the start of a ciphertext, in base64 characters. */
const ENCODED_IV_LENGTH = 16;

export const encryption: EncryptionAdapter = {
  generateUuid: randomUUID,
  async generateKey() {
    return (await AESEncryptionKey.generate()).encoded('base64');
  },
  async encryptText(plaintext, key) {
    const sealedData = await aesEncryptAsync(
      new TextEncoder().encode(plaintext),
      await AESEncryptionKey.import(key, 'base64'),
    );
    return sealedData.combined('base64');
  },
  async decryptText(ciphertext, key) {
    // `fromCombined` is typed to accept base64, but its Android implementation takes only bytes.
    const sealedData = AESSealedData.fromParts(
      ciphertext.slice(0, ENCODED_IV_LENGTH),
      ciphertext.slice(ENCODED_IV_LENGTH),
    );
    const bytes = await aesDecryptAsync(sealedData, await AESEncryptionKey.import(key, 'base64'));
    return new TextDecoder().decode(bytes);
  },
};

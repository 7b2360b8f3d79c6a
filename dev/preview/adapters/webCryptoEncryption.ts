import type { EncryptionAdapter } from '@/types/adapters';

const KEY_LENGTH = 32;
const IV_LENGTH = 12;

function encodeBase64(bytes: Uint8Array): string {
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

function decodeBase64(text: string): Uint8Array<ArrayBuffer> {
  return Uint8Array.from(atob(text), (character) => character.charCodeAt(0));
}

function importKey(key: string): Promise<CryptoKey> {
  return crypto.subtle.importKey('raw', decodeBase64(key), 'AES-GCM', false, [
    'encrypt',
    'decrypt',
  ]);
}

/** Runs in browsers and in Node, so the jest tests use it too. */
export const webCryptoEncryption: EncryptionAdapter = {
  generateKey: async () => encodeBase64(crypto.getRandomValues(new Uint8Array(KEY_LENGTH))),
  generateUuid: () => crypto.randomUUID(),
  async encryptText(plaintext, key) {
    const iv = crypto.getRandomValues(new Uint8Array(IV_LENGTH));
    const ciphertext = await crypto.subtle.encrypt(
      { name: 'AES-GCM', iv },
      await importKey(key),
      new TextEncoder().encode(plaintext),
    );
    // The IV's length is a multiple of 3, so its base64 has no padding and the two concatenate.
    return encodeBase64(iv) + encodeBase64(new Uint8Array(ciphertext));
  },
  async decryptText(ciphertext, key) {
    const bytes = decodeBase64(ciphertext);
    const plaintext = await crypto.subtle.decrypt(
      { name: 'AES-GCM', iv: bytes.subarray(0, IV_LENGTH) },
      await importKey(key),
      bytes.subarray(IV_LENGTH),
    );
    return new TextDecoder().decode(Uint8Array.from(new Uint8Array(plaintext)));
  },
};

import * as SecureStore from 'expo-secure-store';

import { encryption } from '@/adapters/encryption';
import { secureStorage } from '@/adapters/secureStorage';

jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'thisDeviceOnly',
  setItemAsync: jest.fn(),
}));
// The library's own WebCrypto implementation stands in for its native module.
jest.mock('expo-crypto/build/aes/ExpoCryptoAES', () =>
  jest.requireActual('expo-crypto/build/aes/ExpoCryptoAES.web'),
);

const PLAINTEXT = 'Ngibone ibhaki elimhlophe ḓ 🚙';

test('text survives encryption and decryption', async () => {
  const key = await encryption.generateKey();

  const ciphertext = await encryption.encryptText(PLAINTEXT, key);

  expect(await encryption.decryptText(ciphertext, key)).toBe(PLAINTEXT);
});

test('equal texts have different ciphertexts', async () => {
  const key = await encryption.generateKey();

  expect(await encryption.encryptText(PLAINTEXT, key)).not.toBe(
    await encryption.encryptText(PLAINTEXT, key),
  );
});

test('decryption with another key is rejected', async () => {
  const ciphertext = await encryption.encryptText(PLAINTEXT, await encryption.generateKey());

  await expect(
    encryption.decryptText(ciphertext, await encryption.generateKey()),
  ).rejects.toBeDefined();
});

test('keychain entries cannot be restored to another phone', async () => {
  await secureStorage.setItem('key', 'value');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', {
    keychainAccessible: 'thisDeviceOnly',
  });
});

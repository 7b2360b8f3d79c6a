import AsyncStorage from '@react-native-async-storage/async-storage';

import { PrivateStorage } from '@/services/storage/PrivateStorage';

import { createFakeDevice, readDeviceStorage } from '../support/fakeDevice';

let device;
let storage;

beforeEach(async () => {
  device = createFakeDevice();
  storage = new PrivateStorage(device.adapters);
  await storage.writeDocument('document', 'private text');
  await storage.writeFile('file', 'private photo');
  await storage.writeSecret('submission-id', { pin: '482915' });
});

const reopenStorage = () => new PrivateStorage(device.adapters);

it('returns its values after a relaunch', async () => {
  const reopened = reopenStorage();

  expect(await reopened.readDocument('document')).toBe('private text');
  expect(await reopened.readFile('file')).toBe('private photo');
  expect(await reopened.readSecret('submission-id')).toEqual({ pin: '482915' });
});

it('keeps no plaintext outside the values of secure storage', async () => {
  const { asyncStorage, files, keychain } = await readDeviceStorage(device);

  const unprotectedText = JSON.stringify([asyncStorage, files, Object.keys(keychain)]);
  expect(unprotectedText).not.toMatch(/private text|private photo|482915|submission-id/);
});

it('clears the keychain entries of an earlier install', async () => {
  const earlierKey = device.keychain.get('encryptionKey');
  await AsyncStorage.clear();
  device.files.clear();

  await reopenStorage().readDocument('document');

  expect([...device.keychain.keys()]).toEqual(['encryptionKey']);
  expect(device.keychain.get('encryptionKey')).not.toBe(earlierKey);
});

it.each([
  ['AsyncStorage cannot be read', () => AsyncStorage.getItem.mockRejectedValueOnce(new Error())],
  [
    'the keychain is locked',
    () => device.adapters.secureStorage.getItem.mockRejectedValueOnce(new Error()),
  ],
  ['the key is missing', () => device.keychain.delete('encryptionKey')],
  ['the format version is unknown', () => AsyncStorage.setItem('privateFormatVersion', '2')],
])('refuses to write and changes nothing when %s', async (_name, causeFailure) => {
  await causeFailure();
  const contentsBefore = await readDeviceStorage(device);

  await expect(reopenStorage().writeDocument('document', 'replacement')).rejects.toThrow();

  expect(await readDeviceStorage(device)).toEqual(contentsBefore);
});

it('completes an interrupted erasure at the next launch', async () => {
  device.adapters.files.deleteFile.mockRejectedValueOnce(new Error('Interrupted'));
  await expect(storage.eraseAll()).rejects.toThrow('Interrupted');

  expect(await reopenStorage().readFile('file')).toBeUndefined();
  expect(device.files.size).toBe(0);
});

it('keeps a later secret when an earlier one is removed', async () => {
  await storage.writeSecret('later-id', { pin: '000001' });

  await storage.removeUnreferenced(new Set(['later-id']));

  expect(await reopenStorage().readSecret('later-id')).toEqual({ pin: '000001' });
  expect(await reopenStorage().readSecret('submission-id')).toBeUndefined();
});
